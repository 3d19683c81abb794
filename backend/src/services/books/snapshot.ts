import type { Owner } from '../../database/Owner'
import type { Scoped } from '../../database/scoped'
import type { DerivedRow } from '../../models/derived'
import type { TransactionRow } from '../../models/Transaction'
import { type PackedList, packListAsync } from '../../utils/packedList'

export type RowDigest = [rowId: string, digest: string]

/** A booking with the digest of its stored filing. */
export type FiledBooking = Omit<TransactionRow, 'userId' | 'filing'>

/** What the derive step needs of an owner's stored rows at one revision. */
export interface Snapshot {
  /** A change appends to this list, so the last item for an id is the current one. */
  bookings: PackedList<FiledBooking>
  rowDigests: Record<'suggestions' | 'proposals' | 'rentPeriods' | 'monthTotals', PackedList<RowDigest>>
  /** The digest of the derive step's other inputs. Unknown for a snapshot that was loaded from the database. */
  inputDigest?: string
}

const queryRowDigests = async <Value>(collection: Scoped<DerivedRow<Value>>): Promise<PackedList<RowDigest>> => {
  const rows = await collection.find({}, { projection: { digest: 1 } })
  return packListAsync(rows.map(({ _id, digest }): RowDigest => [_id, digest]))
}

export const querySnapshot = async (owner: Owner): Promise<Snapshot> => {
  const bookings = await packListAsync(owner.transactions.stream({}, { sort: { bookingDate: 1, _id: 1 }, projection: { userId: 0, filing: 0 } }))
  const rowDigests = {
    suggestions: await queryRowDigests(owner.suggestions),
    proposals: await queryRowDigests(owner.proposals),
    rentPeriods: await queryRowDigests(owner.rentPeriods),
    monthTotals: await queryRowDigests(owner.monthTotals),
  }
  return { bookings, rowDigests }
}
