import type { RowBatch } from '../../database/bulkWrites'
import type { Scoped } from '../../database/scoped'
import { tooManyBookings } from '../../lang/errors'
import type { DerivedRow } from '../../models/derived'
import type { TransactionRow } from '../../models/Transaction'
import { ApiError } from '../../utils/ApiError'
import { digestOf } from '../../utils/digest'
import { createId } from '../../utils/createId'
import { compressList, type PackedBlock, unpackBlock } from '../../utils/packedList'
import { consumeTaskMessages } from '../../workers/consumeTaskMessages'
import { alertMissingRent } from '../alerts/missingRent'
import { writeSearchBlocks } from '../search/searchBlocks'
import { type BookingSnapshot, cacheSnapshot, evictSnapshot } from './bookingCache'
import type { DeriveRequest, RowChanges, RowDigest } from './deriveChanges'
import { loadBooks } from './loadBooks'
import type { LockedBooks } from './lockBooks'
import type { PackedDraft } from './packedDraft'
import type { TransactionWrite } from './transactionRows'

export const MAX_BOOKINGS = 100_000

type TransactionBlocks = AsyncIterable<PackedBlock<TransactionWrite>>

const loadRowDigests = async (books: LockedBooks): Promise<DeriveRequest['rowDigests']> => {
  const loadDigests = <Value>(collection: Scoped<DerivedRow<Value>>): Promise<RowDigest[]> => collection.find({}, { projection: { digest: 1 } })
  return {
    suggestions: await loadDigests(books.suggestions),
    proposals: await loadDigests(books.proposals),
    rentPeriods: await loadDigests(books.rentPeriods),
    monthTotals: await loadDigests(books.monthTotals),
  }
}

const unpackAddedRows = function* <Value>({ added }: RowChanges<Value>): Generator<RowBatch<DerivedRow<Value>>> {
  for (const block of added) {
    yield { added: unpackBlock(block) }
  }
}

const writeRows = async <Value>(collection: Scoped<DerivedRow<Value>>, changes: RowChanges<Value>): Promise<void> => {
  await collection.removeAll(changes.removedIds)
  await collection.writeBatches(unpackAddedRows(changes))
}

const unpackTransactions = async function* (blocks: TransactionBlocks): AsyncGenerator<RowBatch<TransactionRow>> {
  for await (const block of blocks) {
    const writes = unpackBlock(block)
    yield {
      added: writes.filter(({ isNew }) => isNew).map(({ row }) => row),
      replaced: writes.filter(({ isNew }) => !isNew).map(({ row }) => row),
    }
  }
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
  const request = { books: input, draft, filingDigests: snapshot.filingDigests, rowDigests: await loadRowDigests(books), maxBookings: MAX_BOOKINGS }
  // Started here, because this thread is idle while the worker derives.
  const compressedBookings = compressList(draft.changed)
  const changes = await consumeTaskMessages(
    (transactionPort) => books.context.workers.run('deriveChanges', { ...request, transactionPort }, [transactionPort]),
    (blocks: TransactionBlocks) => books.transactions.writeBatches(unpackTransactions(blocks)),
  )
  if (!changes) {
    throw new ApiError(400, 'too_many_bookings', tooManyBookings(MAX_BOOKINGS))
  }

  await books.transactions.removeAll(draft.removedIds)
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
    const bookings = [...snapshot.bookings, ...await compressedBookings]
    const filingDigests = [...snapshot.filingDigests, ...changes.filingDigests]
    cacheSnapshot(books.userId, revision, { bookings, filingDigests, inputDigest }, changes.bookingCount)
  }
}
