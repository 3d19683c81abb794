import type { Scoped } from '../../database/scoped'
import { tooManyBookings } from '../../lang/errors'
import type { DerivedRow } from '../../models/derived'
import type { StoredBooking, TransactionRow } from '../../models/Transaction'
import { ApiError } from '../../utils/ApiError'
import { alertMissingRent } from '../alerts/missingRent'
import { updateSearchBlocks } from '../search/searchBlocks'
import type { KeptBookings } from './BookingDraft'
import type { OpenBooks } from './changeBooks'
import type { Keyed, Refiled } from './deriveChanges'
import { loadBooks } from './loadBooks'

export const MAX_BOOKINGS = 100_000

/** Makes a derived collection hold exactly these rows, writing only the difference. */
const mirror = async <Value>(collection: Scoped<DerivedRow<Value>>, rows: Keyed<Value>[]): Promise<void> => {
  const stored = await collection.find({}, { projection: { digest: 1 } })
  const [had, has] = [new Set(stored.map(({ digest }) => digest)), new Set(rows.map(({ digest }) => digest))]
  await collection.writeAll({
    removedIds: stored.filter(({ digest }) => !has.has(digest)).map(({ _id }) => _id),
    added: rows.filter(({ digest }) => !had.has(digest)),
  })
}

const writeTransactions = async ({ transactions, bookings: draft }: OpenBooks, bookings: StoredBooking[], refiled: Refiled[]): Promise<KeptBookings> => {
  const kept = new Map(draft.stored)
  const removedIds = draft.removed().map(({ _id }) => _id)
  removedIds.forEach((id) => kept.delete(id))
  const added: Omit<TransactionRow, 'userId'>[] = []
  const replaced: typeof added = []
  for (const { index, filing, filingDigest, searchText } of refiled) {
    const booking = bookings[index] as StoredBooking
    const rows = kept.has(booking._id) ? replaced : added
    rows.push({ ...booking, filing, filingDigest, searchText })
    kept.set(booking._id, { booking, filingDigest })
  }
  await transactions.writeAll({ added, replaced, removedIds })
  return kept
}

/** The derive step: hands the books to the core, and writes what has changed. Answers the bookings as they are now stored. */
export const storeDerived = async (books: OpenBooks): Promise<KeptBookings> => {
  const draft = books.bookings
  const bookings = draft.all()
  if (bookings.length > MAX_BOOKINGS) {
    throw new ApiError(400, 'too_many_bookings', tooManyBookings(MAX_BOOKINGS))
  }
  const accounts = await books.accounts.find({}, { sort: { _id: 1 } })
  const derived = await books.context.workers.run('deriveChanges', {
    books: await loadBooks(books, accounts),
    bookings,
    filingDigests: bookings.map((booking) => (draft.isChanged(booking) ? null : draft.stored.get(booking._id)?.filingDigest ?? null)),
  })

  const kept = await writeTransactions(books, bookings, derived.refiled)
  await updateSearchBlocks(books, new Map(derived.refiled.map(({ index, searchText }) => [bookings[index], searchText])))
  await mirror(books.suggestions, derived.suggestions)
  await mirror(books.proposals, derived.proposals)
  await alertMissingRent(books, derived.rentPeriods.map(({ value }) => value))
  await mirror(books.rentPeriods, derived.rentPeriods)
  await mirror(books.monthTotals, derived.monthTotals)
  await books.head.updateMany({}, { $set: { summary: { ...derived.summary, sample: accounts.some(({ sample }) => sample) } } })
  return kept
}
