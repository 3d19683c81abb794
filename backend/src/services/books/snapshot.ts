import type { Owner } from '../../database/Owner'
import type { Scoped } from '../../database/scoped'
import type { DerivedRow } from '../../models/derived'
import { BOOKING_PROJECTION, type StoredBooking } from '../../models/Transaction'
import { packBlock, type PackedList, packListAsync, streamBlocks } from '../../utils/packedList'

export type RowDigest = [rowId: string, digest: string]

/** What the derive step needs of an owner's stored rows at one revision. */
export interface Snapshot {
  /** A change appends to this list and to `filingDigests`, so the last item for an id is the current one. */
  bookings: PackedList<StoredBooking>
  filingDigests: PackedList<RowDigest>
  rowDigests: Record<'suggestions' | 'proposals' | 'rentPeriods' | 'monthTotals', PackedList<RowDigest>>
  /** The digest of the derive step's other inputs. Unknown for a snapshot that was loaded from the database. */
  inputDigest?: string
}

const queryRowDigests = async <Value>(collection: Scoped<DerivedRow<Value>>): Promise<PackedList<RowDigest>> => {
  const rows = await collection.find({}, { projection: { digest: 1 } })
  return packListAsync(rows.map(({ _id, digest }): RowDigest => [_id, digest]))
}

export const querySnapshot = async (owner: Owner): Promise<Snapshot> => {
  const bookings: Snapshot['bookings'] = []
  const filingDigests: Snapshot['filingDigests'] = []
  const { filingDigest, ...projection } = BOOKING_PROJECTION
  for await (const rows of streamBlocks(owner.transactions.stream({}, { sort: { bookingDate: 1, _id: 1 }, projection }))) {
    bookings.push(packBlock(rows.map(({ filingDigest, ...booking }) => booking)))
    filingDigests.push(packBlock(rows.map(({ _id, filingDigest }): RowDigest => [_id, filingDigest])))
  }
  const rowDigests = {
    suggestions: await queryRowDigests(owner.suggestions),
    proposals: await queryRowDigests(owner.proposals),
    rentPeriods: await queryRowDigests(owner.rentPeriods),
    monthTotals: await queryRowDigests(owner.monthTotals),
  }
  return { bookings, filingDigests, rowDigests }
}
