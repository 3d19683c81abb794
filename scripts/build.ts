import { cp, rm } from 'node:fs/promises'
import { buildServer } from './buildServer'
import { buildWeb } from './buildWeb'

const webDir = await buildWeb()
await rm('dist', { recursive: true, force: true })
await buildServer('dist')
await cp(webDir, 'dist/web', { recursive: true })
