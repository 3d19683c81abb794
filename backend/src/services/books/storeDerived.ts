import type { Scoped } from '../../database/scoped'
import { tooManyBookings } from '../../lang/errors'
import type { DerivedRow } from '../../models/derived'
import { ApiError } from '../../utils/ApiError'
import { digestOf } from '../../utils/digest'
import { createId } from '../../utils/createId'
import { consumeBlocks } from '../../utils/packedList'
import { alertMissingRent } from '../alerts/missingRent'
import { writeSearchBlocks } from '../search/searchBlocks'
import { type BookingSnapshot, cacheSnapshot, evictSnapshot } from './bookingCache'
import type { DerivedChanges, DeriveRequest, RowChanges, RowDigest } from './deriveChanges'
import { loadBooks } from './loadBooks'
import type { LockedBooks } from './lockBooks'
import type { PackedDraft } from './packedDraft'

export const MAX_BOOKINGS = 100_000

const loadRowDigests = async (books: LockedBooks): Promise<DeriveRequest['rowDigests']> => {
  const loadDigests = <Value>(collection: Scoped<DerivedRow<Value>>): Promise<RowDigest[]> => collection.find({}, { projection: { digest: 1 } })
  return {
    suggestions: await loadDigests(books.suggestions),
    proposals: await loadDigests(books.proposals),
    rentPeriods: await loadDigests(books.rentPeriods),
    monthTotals: await loadDigests(books.monthTotals),
  }
}

const writeRows = async <Value>(collection: Scoped<DerivedRow<Value>>, { added, removedIds }: RowChanges<Value>): Promise<void> => {
  await collection.writeAll({ removedIds })
  await consumeBlocks(added, (rows) => collection.writeAll({ added: rows }))
}

const writeTransactions = async ({ transactions }: LockedBooks, { addedRows, replacedRows }: DerivedChanges, removedIds: string[]): Promise<void> => {
  await transactions.writeAll({ removedIds })
  await consumeBlocks(replacedRows, (replaced) => transactions.writeAll({ replaced }))
  await consumeBlocks(addedRows, (added) => transactions.writeAll({ added }))
}

/**
 * The derive step: runs the core on `draft` in a worker thread, writes what has changed, and updates the booking cache.
 * The core is a pure function, so the step is skipped if its input equals that of `snapshot`.
 */
export const storeDerived = async (books: LockedBooks, snapshot: BookingSnapshot, draft: PackedDraft): Promise<void> => {
  const accounts = await books.accounts.find({}, { sort: { _id: 1 } })
  const input = await loadBooks(books, accounts)
  const inputDigest = digestOf(input)
  if (inputDigest === snapshot.inputDigest && draft.changed.length === 0 && draft.removedIds.length === 0) {
    return
  }
  const changes = await books.context.workers.run('deriveChanges', {
    books: input,
    draft,
    filingDigests: snapshot.filingDigests,
    rowDigests: await loadRowDigests(books),
    maxBookings: MAX_BOOKINGS,
  })
  if (!changes) {
    throw new ApiError(400, 'too_many_bookings', tooManyBookings(MAX_BOOKINGS))
  }

  await writeTransactions(books, changes, draft.removedIds)
  await writeSearchBlocks(books, changes.searchBlocks)
  await writeRows(books.suggestions, changes.suggestions)
  await writeRows(books.proposals, changes.proposals)
  await alertMissingRent(books, changes.periodsInArrears)
  await writeRows(books.rentPeriods, changes.rentPeriods)
  await writeRows(books.monthTotals, changes.monthTotals)
  const revision = createId()
  await books.head.updateMany({}, { $set: { revision, summary: { ...changes.summary, sample: accounts.some(({ sample }) => sample) } } })

  if (draft.removedIds.length > 0) {
    evictSnapshot(books.userId)
  } else {
    // If the commit fails, the stored revision never matches this entry.
    const nextSnapshot = { bookings: [...draft.stored, ...draft.changed], filingDigests: [...snapshot.filingDigests, ...changes.filingDigests], inputDigest }
    cacheSnapshot(books.userId, revision, nextSnapshot, changes.bookingCount)
  }
}
