import { readFileSync, writeFileSync } from 'node:fs'
import { stringify } from 'yaml'
import { openApiDocument } from './document'

const { version } = JSON.parse(readFileSync('package.json', 'utf8')) as { version: string }
writeFileSync('docs/openapi.yaml', stringify(openApiDocument(version), { aliasDuplicateObjects: false }))
