import { LRUCache } from 'lru-cache'
import { BOOKING_PROJECTION, type StoredBooking } from '../../models/Transaction'
import { type CompressedBlock, countItems, packCompressedBlock, streamBlocks } from '../../utils/packedList'
import type { LockedBooks } from './lockBooks'

const MAX_CACHE_BYTES = 32 * 1024 * 1024
/** The approximate size of the objects around an entry or a block. */
const OVERHEAD_BYTES = 512
/** Above this many list items per booking, a snapshot is discarded, and the next change loads a compact one. */
const MAX_ITEMS_PER_BOOKING = 1.5

export type FilingDigest = [bookingId: string, digest: string]

/** An owner's stored bookings at one revision. A change appends to the lists, so the last item for an id is the current one. */
export interface BookingSnapshot {
  bookings: CompressedBlock<StoredBooking>[]
  filingDigests: CompressedBlock<FilingDigest>[]
  /** The digest of the derive step's other inputs. Unknown for a snapshot that was loaded from the database. */
  inputDigest?: string
}

const getByteSize = ({ bookings, filingDigests }: BookingSnapshot): number =>
  [...bookings, ...filingDigests].reduce((size, { content }) => size + content.byteLength + OVERHEAD_BYTES, OVERHEAD_BYTES)

/** Keyed by user id. An entry is valid only while its revision is the stored one. */
const cache = new LRUCache<string, { revision: string, snapshot: BookingSnapshot }>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ snapshot }) => getByteSize(snapshot),
  ttl: 10 * 60_000,
  ttlAutopurge: true,
})

const querySnapshot = async ({ transactions }: LockedBooks): Promise<BookingSnapshot> => {
  const snapshot: BookingSnapshot = { bookings: [], filingDigests: [] }
  const { filingDigest, ...projection } = BOOKING_PROJECTION
  for await (const rows of streamBlocks(transactions.stream({}, { sort: { bookingDate: 1, _id: 1 }, projection }))) {
    snapshot.bookings.push(packCompressedBlock(rows.map(({ filingDigest, ...booking }) => booking)))
    snapshot.filingDigests.push(packCompressedBlock(rows.map(({ _id, filingDigest }): FilingDigest => [_id, filingDigest])))
  }
  return snapshot
}

export const loadSnapshot = async (books: LockedBooks): Promise<BookingSnapshot> => {
  const entry = cache.get(books.userId)
  return entry && entry.revision === books.revision ? entry.snapshot : querySnapshot(books)
}

export const evictSnapshot = (userId: string): void => {
  cache.delete(userId)
}

export const cacheSnapshot = (userId: string, revision: string, snapshot: BookingSnapshot, bookingCount: number): void => {
  if (Math.max(countItems(snapshot.bookings), countItems(snapshot.filingDigests)) > bookingCount * MAX_ITEMS_PER_BOOKING) {
    evictSnapshot(userId)
  } else {
    cache.set(userId, { revision, snapshot })
  }
}
