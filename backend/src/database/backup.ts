import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { mongo } from 'mongoose'
import split from 'split2'
import { z } from 'zod'
import { User } from '../models/User'
import type { Cipher } from '../utils/cipher'
import { formatOf, refuseNewer } from './format'

const { EJSON } = mongo.BSON
/** The length of text at which a line of rows ends. */
const LINE_LENGTH = 1_000_000
/** A starting server makes these anew. */
const LEFT_OUT = /^(Format|Heartbeat|Job|DailyPlan|RateLimit|system\..*)$/

/** A backup is gzipped lines of Extended JSON: a header, then batches. `keyCheck` opens only under the encryption key in use. */
const Header = z.object({ mietflussBackup: z.literal(1), formatVersion: z.int().min(1), keyCheck: z.string() })
const Batch = z.object({ collection: z.string(), rows: z.array(z.looseObject({})) })
type Header = z.infer<typeof Header>
type Batch = z.infer<typeof Batch>

const keptCollections = async (database: mongo.Db): Promise<mongo.Collection[]> =>
  (await database.collections()).filter(({ collectionName }) => !LEFT_OUT.test(collectionName))

/** Writes all collections as they stood at one instant, and answers the number of rows. */
export const writeBackup = async (database: mongo.Db, file: string, cipher: Cipher): Promise<number> => {
  if (existsSync(file)) {
    throw new Error(`${file} exists already. Name a new file.`)
  }
  const session = database.client.startSession({ snapshot: true })
  let count = 0
  const lines = async function* (): AsyncGenerator<string> {
    const format = await formatOf(database).findOne({ migratingUntil: { $exists: false }, restoring: { $exists: false } }, { session })
    if (!format) {
      throw new Error('There is nothing to back up: this database is empty, or in the middle of a migration or restore. Check the settings.')
    }
    yield `${JSON.stringify({ mietflussBackup: 1, formatVersion: format.version, keyCheck: await cipher.seal(true) } satisfies Header)}\n`
    for (const collection of await keptCollections(database)) {
      const cursor = collection.find({}, { session })
      let rows = ''
      for await (const row of cursor) {
        count += 1
        rows += `,${EJSON.stringify(row)}`
        if (rows.length > LINE_LENGTH || !await cursor.hasNext()) {
          yield `{"collection":${JSON.stringify(collection.collectionName)},"rows":[${rows.slice(1)}]}\n`
          rows = ''
        }
      }
    }
  }
  const draft = `${file}.part`
  try {
    await pipeline(lines, createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }))
    await rename(draft, file)
    return count
  } finally {
    await session.endSession()
    await rm(draft, { force: true })
  }
}

const readBackup = (file: string, onBatch?: (batch: Batch) => Promise<void>): Promise<Header> =>
  pipeline(createReadStream(file), createGunzip(), split(), async (lines: AsyncIterable<string>) => {
    let header: Header | undefined
    for await (const line of lines) {
      if (header) {
        const batch = Batch.parse(EJSON.parse(line))
        await onBatch?.(batch)
      } else {
        header = Header.parse(JSON.parse(line))
      }
    }
    return Header.parse(header)
  })

/** Checks the whole file before it writes anything, and never overwrites an owner's data. */
export const restoreBackup = async (database: mongo.Db, file: string, cipher: Cipher): Promise<{ rows: number, sameKey: boolean }> => {
  const { formatVersion: version, keyCheck } = await readBackup(file).catch((cause: NodeJS.ErrnoException) => {
    throw cause.syscall ? cause : new Error(`${file} is not a Mietfluss backup, or is damaged.`, { cause })
  })
  refuseNewer(version)
  const format = formatOf(database)
  if (await database.collection(User.collection.name).findOne() && !await format.findOne({ restoring: true })) {
    throw new Error('This database already has owners. Restore into an empty one: set MIETFLUSS_DATA_DIR or MIETFLUSS_DATABASE_NAME.')
  }

  await format.replaceOne({ _id: 'format' }, { version, restoring: true }, { upsert: true })
  for (const collection of await keptCollections(database)) {
    await collection.deleteMany()
  }
  let count = 0
  await readBackup(file, async ({ collection, rows }) => {
    count += (await database.collection(collection).insertMany(rows)).insertedCount
  })
  await format.replaceOne({ _id: 'format' }, { version })
  return { rows: count, sameKey: await cipher.open<boolean>(keyCheck).catch(() => false) }
}
