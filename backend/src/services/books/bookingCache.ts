import { LRUCache } from 'lru-cache'
import type { Owner } from '../../database/Owner'
import type { KeptBooking, KeptBookings } from './BookingDraft'

interface Entry {
  revision: string
  bookings: KeptBookings
}

/** Spares a run of corrections from loading all bookings each time. An entry counts only at the revision that it was made for. */
const cache = new LRUCache<string, Entry>({
  maxSize: 100_000,
  sizeCalculation: ({ bookings }) => Math.max(bookings.size, 100),
  ttl: 10 * 60_000,
  ttlAutopurge: true,
})

export const loadBookings = async (owner: Owner, revision: string | undefined): Promise<KeptBookings> => {
  const entry = cache.get(owner.userId)
  if (entry && entry.revision === revision) {
    return entry.bookings
  }
  const rows = await owner.transactions.find({}, { sort: { bookingDate: 1, _id: 1 }, projection: { userId: 0, filing: 0, searchText: 0 } })
  return new Map(rows.map((row): [string, KeptBooking] => [row._id, { booking: row, filingDigest: row.filingDigest }]))
}

export const keepBookings = (userId: string, revision: string, bookings: KeptBookings): void => {
  cache.set(userId, { revision, bookings })
}

export const forgetBookings = (userId: string): void => {
  cache.delete(userId)
}
