import type { Owner } from '../../database/Owner'
import type { StoredBooking } from '../../models/TransactionBlock'
import type { PackedList } from '../../utils/packedList'
import type { RowDigest } from './diffRows'

/** What the derive step needs of an owner's stored rows. */
export interface Snapshot {
  bookings: PackedList<StoredBooking>
  rowDigests: Record<'transactionBlocks' | 'suggestions' | 'proposals' | 'rentPeriods' | 'monthTotals', RowDigest[]>
}

const DIGEST_ONLY = { projection: { digest: 1 } }

export const loadSnapshot = async (owner: Owner): Promise<Snapshot> => {
  const blocks = await owner.transactionBlocks.find({}, { sort: { firstKey: 1 }, projection: { digest: 1, transactionCount: 1, bookings: 1 } })
  return {
    bookings: blocks.map(({ bookings, transactionCount }) => ({ content: bookings, itemCount: transactionCount })),
    rowDigests: {
      transactionBlocks: blocks.map(({ _id, digest }) => ({ _id, digest })),
      suggestions: await owner.suggestions.find({}, DIGEST_ONLY),
      proposals: await owner.proposals.find({}, DIGEST_ONLY),
      rentPeriods: await owner.rentPeriods.find({}, DIGEST_ONLY),
      monthTotals: await owner.monthTotals.find({}, DIGEST_ONLY),
    },
  }
}
