import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { tsImport } from 'tsx/esm/api'

/** One MongoDB serves the whole run; each test file gets a database of its own. */
export default async () => {
  const { startEmbeddedMongo } = await tsImport('../../src/database/embedded/startEmbeddedMongo.ts', import.meta.url)
  const dataDir = await mkdtemp(join(tmpdir(), 'mietfluss-test-'))
  const mongo = await startEmbeddedMongo({ dataDir })
  process.env.TEST_DATABASE_URI = mongo.uri
  globalThis.stopDatabase = async () => {
    await mongo.stop()
    await rm(dataDir, { recursive: true, force: true })
  }
}
