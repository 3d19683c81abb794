import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import getPort from 'get-port'
import { keptSecret } from '../../config/keptSecret'
import { findMongod } from './findMongod'
import { answers, becomePrimary, uriOf } from './replicaSet'
import { spawnMongod } from './spawnMongod'

const START_TIMEOUT_MS = 120_000
const ATTEMPTS = 5

export interface EmbeddedMongo {
  uri: string
  /** Settles when mongod has ended, whether it was asked to or not. */
  exited: Promise<unknown>
  stop(): Promise<void>
}

const portFileIn = (dataDir: string): string => join(dataDir, 'mongodb.port')
const lastPortIn = (dataDir: string): Promise<number> => readFile(portFileIn(dataDir), 'utf8').then(Number, () => 0)
const passwordIn = (dataDir: string): string => keptSecret(join(dataDir, 'secrets', 'mongodb-password'))

/** The address of the MongoDB that another process runs on this folder, if one does. */
export const runningMongoUri = async ({ dataDir }: { dataDir: string }): Promise<string | undefined> => {
  const port = await lastPortIn(dataDir)
  const uri = port ? uriOf(port, passwordIn(dataDir)) : undefined
  return uri && await answers(uri) ? uri : undefined
}

/** A single-member replica set on loopback, since transactions need one. Its files and password are kept in `dataDir`. */
export const startEmbeddedMongo = async ({ dataDir }: { dataDir: string }): Promise<EmbeddedMongo> => {
  const binary = await findMongod()
  const dbPath = join(dataDir, 'mongodb')
  const logFile = join(dataDir, 'mongodb.log')
  const keyFile = join(dataDir, 'secrets', 'mongodb-key')
  await mkdir(dbPath, { recursive: true, mode: 0o700 })
  keptSecret(keyFile)
  const password = passwordIn(dataDir)

  for (let attempt = 1; ; attempt++) {
    const port = await getPort({ host: '127.0.0.1', port: await lastPortIn(dataDir) })
    const mongod = spawnMongod({ binary, port, dbPath, keyFile, logFile })
    const waiting = new AbortController()
    const timeout = setTimeout(() => waiting.abort(), START_TIMEOUT_MS)
    void mongod.exited.then(() => waiting.abort())
    try {
      await becomePrimary(port, password, waiting.signal)
      await writeFile(portFileIn(dataDir), String(port))
      return { uri: uriOf(port, password), ...mongod }
    } catch (error) {
      await mongod.stop()
      // The mongod of a killed server needs a moment to let go of the folder, and a free port can be taken before it is used.
      const busy = /DBPathInUse|Address already in use/.exec(await readFile(logFile, 'utf8'))?.[0]
      if (!busy || attempt === ATTEMPTS) {
        throw new Error(busy === 'DBPathInUse'
          ? `Another Mietfluss is using ${dataDir}. Stop it, or set MIETFLUSS_DATA_DIR to another folder.`
          : `MongoDB did not start. Its log is ${logFile}.`, { cause: error })
      }
    } finally {
      clearTimeout(timeout)
    }
  }
}
