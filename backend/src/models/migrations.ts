import type { mongo } from 'mongoose'
import { buildSearchBlocks } from '../services/search/searchBlocks'
import { createId } from '../utils/createId'
import type { SearchBlockRow } from './SearchBlock'
import type { TransactionRow } from './Transaction'

/** Brings the data from one format to the next. After a crash it runs again, so it must be safe to repeat. */
export type Migration = (database: mongo.Db) => Promise<void>

const LIKENESS_INDEX_NAME = 'userId_1_filing.likeness_1'

/** Format 1 has a `searchText` in each transaction, no `bookingIds` in the search blocks, and an index on `filing.likeness`. */
const migrateToFormat2: Migration = async (database) => {
  const transactions = database.collection<TransactionRow>('Transaction')
  const searchBlocks = database.collection<SearchBlockRow>('SearchBlock')
  // A restored backup has no indexes yet, and each owner's queries would scan the whole collection.
  await transactions.createIndex({ userId: 1, bookingDate: 1, _id: 1 })
  await searchBlocks.createIndex({ userId: 1, month: 1 })
  if (await transactions.indexExists(LIKENESS_INDEX_NAME)) {
    await transactions.dropIndex(LIKENESS_INDEX_NAME)
  }
  for (const userId of await transactions.distinct('userId')) {
    const blocks = buildSearchBlocks(await transactions.find({ userId }, { projection: { filing: 0 } }).toArray())
    await searchBlocks.deleteMany({ userId })
    await searchBlocks.insertMany(blocks.map((block) => ({ ...block, _id: createId(), userId })))
    await transactions.updateMany({ userId }, { $unset: { searchText: true } })
  }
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
export const migrations: Migration[] = [migrateToFormat2, migrateToFormat3]
