import { setTimeout as sleep } from 'node:timers/promises'
import { mongo } from 'mongoose'
import { REPLICA_SET } from './spawnMongod'

const USER = 'mietfluss'
const AUTHENTICATION_FAILED = 18
const CONFIGURED_FOR_ANOTHER_PORT = 93
const NOT_YET_INITIALIZED = 94

export const uriOf = (port: number, password?: string): string =>
  `mongodb://${password ? `${USER}:${password}@` : ''}127.0.0.1:${port}/?directConnection=true`

const command = async (uri: string, document: mongo.Document): Promise<mongo.Document> => {
  const client = new mongo.MongoClient(uri, { serverSelectionTimeoutMS: 1_000, minHeartbeatFrequencyMS: 25 })
  try {
    return await client.db('admin').command(document)
  } finally {
    await client.close()
  }
}

export const answers = (uri: string): Promise<boolean> => command(uri, { ping: 1 }).then(() => true, () => false)

/** The code that the server refuses a command with, if it does. */
const refusalOf = (uri: string, document: mongo.Document): Promise<unknown> =>
  command(uri, document).then(() => undefined, (error) => error instanceof mongo.MongoServerError ? error.code : Promise.reject(error))

/** Looks at what is there and does what is missing, so a first start that was cut short is simply carried on. */
const advance = async (port: number, password: string): Promise<boolean> => {
  const hasUser = await refusalOf(uriOf(port, password), { ping: 1 }) !== AUTHENTICATION_FAILED
  // Until the first user exists, MongoDB lets loopback clients set the server up.
  const uri = uriOf(port, hasUser ? password : undefined)
  const config = { _id: REPLICA_SET, version: 1, members: [{ _id: 0, host: `127.0.0.1:${port}` }] }
  const refusal = await refusalOf(uri, { replSetGetStatus: 1 })
  if (refusal === NOT_YET_INITIALIZED) {
    await command(uri, { replSetInitiate: config })
  } else if (refusal === CONFIGURED_FOR_ANOTHER_PORT) {
    await command(uri, { replSetReconfig: config, force: true })
  }
  const { isWritablePrimary } = await command(uri, { hello: 1 })
  if (isWritablePrimary && !hasUser) {
    await command(uri, { createUser: USER, pwd: password, roles: ['root'] })
  }
  return isWritablePrimary
}

/** Makes a starting mongod the primary of its own replica set. It refuses commands in many ways until then, so all are retried. */
export const becomePrimary = async (port: number, password: string, signal: AbortSignal): Promise<void> => {
  while (!await advance(port, password).catch(() => false)) {
    await sleep(50, undefined, { signal })
  }
}
