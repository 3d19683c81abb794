import type { Filing } from '@mietfluss/core'
import { dayIn, monthOf } from '@mietfluss/core/calendar'
import { distinct } from '@mietfluss/core/collections'
import type { mongo } from 'mongoose'
import { buildBlockRow, serializeBlocks } from '../services/blocks/blockFormat'
import { createId } from '../utils/createId'
import type { Owned } from './owned'
import type { StoredBooking, StoredTransaction, TransactionBlockRow } from './TransactionBlock'

/** Format 3 omits a filing's fields that have these values, and the `parts` of an undivided booking. */
const FILING_DEFAULTS = {
  categorySource: 'auto', propertyId: null, contractId: null, role: null, splitKnown: true, repair: false, toReview: false, ruleId: null,
} as const satisfies Partial<Filing>

interface Format3Row extends Owned, Omit<StoredBooking, 'id'> {
  filing: Partial<Filing> & Omit<Filing, keyof typeof FILING_DEFAULTS | 'parts'>
  filingDigest: string
}

const convertRow = ({ _id, userId, filing, filingDigest, ...booking }: Format3Row): StoredTransaction => ({
  booking: { id: _id, ...booking },
  filing: { ...FILING_DEFAULTS, parts: [{ category: filing.category, amountCents: booking.amountCents }], ...filing },
})

/** Format 3 has a row per transaction, and separate search blocks. The rows are dropped only after every owner's blocks are written. */
export const migrateToFormat4 = async (database: mongo.Db): Promise<void> => {
  const rows = database.collection<Format3Row>('Transaction')
  const blocks = database.collection<TransactionBlockRow>('TransactionBlock')
  // A restored backup has no indexes yet, and each owner's queries would scan the whole collection.
  await rows.createIndex({ userId: 1, bookingDate: 1, _id: 1 })
  await blocks.createIndex({ userId: 1, firstKey: 1 }, { unique: true })
  for (const userId of await rows.distinct('userId')) {
    await blocks.deleteMany({ userId })
    for (const month of distinct((await rows.distinct('bookingDate', { userId })).map(monthOf))) {
      const transactions = await rows.find({ userId, bookingDate: { $gte: dayIn(month, 1), $lte: dayIn(month, 31) } }).map(convertRow).toArray()
      await blocks.insertMany(Array.from(serializeBlocks(transactions), (block) => ({ ...buildBlockRow(block), _id: createId(), userId })))
    }
  }
  await rows.drop()
  await database.collection('SearchBlock').drop()
  await database.collection('BooksHead').updateMany({}, { $unset: { revision: true } })
}
