import { randomUUID } from 'node:crypto'
import mongoose, { type mongo } from 'mongoose'
import type { Settings } from '../config/settings'

/** MongoDB reports each transaction with its client's `appName`. Every process that uses `databaseName` has this prefix. */
export const buildAppNamePrefix = (databaseName: string): string => `mietfluss/${databaseName}/`

/** These options take precedence over those in `databaseUri`. */
export const connectDatabase = async ({ databaseUri, databaseName }: Pick<Settings, 'databaseUri' | 'databaseName'>): Promise<mongo.Db> => {
  await mongoose.connect(databaseUri, {
    dbName: databaseName,
    appName: buildAppNamePrefix(databaseName) + randomUUID(),
    // An acknowledged write survives a failover, and the next read sees it.
    writeConcern: { w: 'majority' },
    readPreference: 'primary',
    // Mongoose's buffer times out after 10 s, and an election can take longer. Unbuffered, the driver waits for the new primary.
    bufferCommands: false,
    serverSelectionTimeoutMS: 20_000,
    // The driver takes a refused connection for overload. These retries last until it has noticed that the primary is gone.
    maxAdaptiveRetries: 5,
    // Their sum bounds how long an operation stays blocked on a primary that no longer responds.
    heartbeatFrequencyMS: 5000,
    connectTimeoutMS: 10_000,
    autoIndex: false,
    autoCreate: false,
  })
  return mongoose.connection.getClient().db(databaseName)
}

export const createIndexes = async (): Promise<void> => {
  await Promise.all(Object.values(mongoose.models).map((model) => model.createIndexes()))
}
