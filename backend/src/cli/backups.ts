import mongoose, { type mongo } from 'mongoose'
import type { Settings } from '../config/settings'
import { restoreBackup, writeBackup } from '../database/backup'
import { connectDatabase } from '../database/connect'
import { runningMongoUri, startEmbeddedMongo } from '../database/embedded/startEmbeddedMongo'
import { migrate } from '../database/format'
import { createCipher } from '../utils/cipher'

/** Uses the embedded database of a running server, or else starts it for the while. */
const withDatabase = async <Result>(settings: Settings, work: (database: mongo.Db) => Promise<Result>): Promise<Result> => {
  const running = settings.databaseUri || await runningMongoUri(settings)
  const { uri, stop } = running ? { uri: running, stop: undefined } : await startEmbeddedMongo(settings)
  try {
    return await work(await connectDatabase({ ...settings, databaseUri: uri }))
  } finally {
    await mongoose.disconnect()
    await stop?.()
  }
}

export const backUp = async (settings: Settings, file: string): Promise<void> => {
  const rows = await withDatabase(settings, (database) => writeBackup(database, file, createCipher(settings.encryptionKey)))
  console.log(`Wrote ${rows} rows to ${file}. The encryption key is not in it: keep a copy of that elsewhere.`)
}

export const restore = async (settings: Settings, file: string): Promise<void> => {
  const { rows, sameKey } = await withDatabase(settings, async (database) => {
    const result = await restoreBackup(database, file, createCipher(settings.encryptionKey))
    // A server that is already running on this database would not migrate it, and would read no bookings of an older format.
    await migrate(database)
    return result
  })
  console.log(`Restored ${rows} rows from ${file}.`)
  if (!sameKey) {
    console.warn('The backup was made under another encryption key. Set MIETFLUSS_ENCRYPTION_KEY to that key, or owners must renew their bank connections.')
  }
}
