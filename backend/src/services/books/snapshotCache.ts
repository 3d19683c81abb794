import { sumOf } from '@mietfluss/core/money'
import { LRUCache } from 'lru-cache'
import { countItems } from '../../utils/packedList'
import type { LockedBooks } from './lockBooks'
import { querySnapshot, type Snapshot } from './snapshot'

const MAX_CACHE_BYTES = 32 * 1024 * 1024
/** The approximate size of the objects around an entry or a block. */
const OVERHEAD_BYTES = 512
/** Above this many list items per booking, a snapshot is discarded, and the next change loads a compact one. */
const MAX_ITEMS_PER_BOOKING = 1.5

const getByteSize = ({ bookings, rowDigests }: Snapshot): number => {
  const blocks = [...bookings, ...Object.values(rowDigests).flat()]
  return OVERHEAD_BYTES + sumOf(blocks, ({ content }) => content.length + OVERHEAD_BYTES)
}

/** Keyed by user id. An entry is valid only while its revision is the stored one. */
const cache = new LRUCache<string, { revision: string, snapshot: Snapshot }>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ snapshot }) => getByteSize(snapshot),
  ttl: 10 * 60_000,
  ttlAutopurge: true,
})

export const loadSnapshot = async (books: LockedBooks): Promise<Snapshot> => {
  const entry = cache.get(books.userId)
  return entry && entry.revision === books.revision ? entry.snapshot : querySnapshot(books)
}

export const evictSnapshot = (userId: string): void => {
  cache.delete(userId)
}

export const cacheSnapshot = (userId: string, revision: string, snapshot: Snapshot, bookingCount: number): void => {
  if (countItems(snapshot.bookings) > bookingCount * MAX_ITEMS_PER_BOOKING) {
    evictSnapshot(userId)
  } else {
    cache.set(userId, { revision, snapshot })
  }
}
