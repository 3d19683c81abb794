import type { mongo } from 'mongoose'
import { migrateToFormat4 } from './migrateToFormat4'

/** Brings the data from one format to the next. After a crash it runs again, so it must be safe to repeat. */
export type Migration = (database: mongo.Db) => Promise<void>

/** Format 1 has a `searchText` in each transaction. Its search blocks and indexes differ too, and format 4 drops both. */
const migrateToFormat2: Migration = async (database) => {
  await database.collection('Transaction').updateMany({}, { $unset: { searchText: true } })
}

/** Format 2 stores a `providerTxId` that equals `_id`, a `bankId` of null, and a longer `filingDigest`. */
const migrateToFormat3: Migration = async (database) => {
  await database.collection('Transaction').updateMany({}, [{
    $set: {
      providerTxId: { $cond: [{ $eq: ['$providerTxId', '$_id'] }, '$$REMOVE', '$providerTxId'] },
      bankId: { $ifNull: ['$bankId', '$$REMOVE'] },
      filingDigest: { $substrBytes: ['$filingDigest', 0, 16] },
    },
  }])
}

/** Only ever added to. The first leads from format 1 to format 2. New indexes need none: they are made at each start. */
export const migrations: Migration[] = [migrateToFormat2, migrateToFormat3, migrateToFormat4]
