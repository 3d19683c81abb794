import { readFileSync } from 'node:fs'
import { parse } from 'yaml'
import { openApiDocument } from '../../scripts/openapi/document'

test('docs/openapi.yaml is what `npm run openapi` makes of the schemas', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'))
  expect(parse(readFileSync('docs/openapi.yaml', 'utf8'))).toEqual(openApiDocument(version))
})
