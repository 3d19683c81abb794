import type { Books } from '@mietfluss/core'
import type { RowBatch } from '../../database/bulkWrites'
import type { Scoped } from '../../database/scoped'
import { tooManyBookings } from '../../lang/errors'
import type { DerivedRow } from '../../models/derived'
import type { TransactionRow } from '../../models/Transaction'
import { ApiError } from '../../utils/ApiError'
import { digestOf } from '../../utils/digest'
import { createId } from '../../utils/createId'
import { unpackBlock } from '../../utils/packedList'
import { consumeTaskMessages } from '../../workers/taskMessages'
import { alertMissingRent } from '../alerts/missingRent'
import { writeSearchBlocks } from '../search/searchBlocks'
import { isDraftEmpty, type PackedDraft } from './applyDraft'
import type { DerivedChanges } from './deriveChanges'
import type { RowChanges } from './diffRows'
import { loadBooks } from './loadBooks'
import type { LockedBooks } from './lockBooks'
import type { MergeResult } from './mergeReading'
import type { Snapshot } from './snapshot'
import { cacheSnapshot, evictSnapshot, loadSnapshot } from './snapshotCache'
import { decodeWrites, type TransactionMessage } from './transactionMessage'

export const MAX_BOOKINGS = 100_000

const unpackAddedRows = function* <Value>({ added }: RowChanges<Value>): Generator<RowBatch<DerivedRow<Value>>> {
  for (const block of added) {
    yield { added: unpackBlock(block) }
  }
}

const writeRows = async <Value>(collection: Scoped<DerivedRow<Value>>, changes: RowChanges<Value>): Promise<void> => {
  await collection.removeAll(changes.removedIds)
  await collection.writeBatches(unpackAddedRows(changes))
}

const decodeTransactions = async function* (messages: AsyncIterable<TransactionMessage>): AsyncGenerator<RowBatch<TransactionRow>> {
  for await (const message of messages) {
    yield decodeWrites(message)
  }
}

const writeDerivedRows = async (books: LockedBooks, changes: DerivedChanges, contracts: Books['contracts']): Promise<void> => {
  await writeSearchBlocks(books, changes.searchBlocks)
  await writeRows(books.suggestions, changes.suggestions)
  await writeRows(books.proposals, changes.proposals)
  await alertMissingRent(books, changes.periodsInArrears, contracts)
  await writeRows(books.rentPeriods, changes.rentPeriods)
  await writeRows(books.monthTotals, changes.monthTotals)
}

const buildNextSnapshot = (snapshot: Snapshot, changes: DerivedChanges, inputDigest: string): Snapshot => ({
  bookings: [...snapshot.bookings, ...changes.writtenBookings],
  rowDigests: {
    suggestions: changes.suggestions.digests,
    proposals: changes.proposals.digests,
    rentPeriods: changes.rentPeriods.digests,
    monthTotals: changes.monthTotals.digests,
  },
  inputDigest,
})

/**
 * The derive step: applies `draft` and runs the core in a worker thread, writes what has changed, and updates the snapshot cache.
 * Call it after all other writes to the books. A second call in the same transaction cannot use the snapshot cache.
 * Returns one result for each of `draft.readings`.
 */
export const storeDerived = async (books: LockedBooks, draft: PackedDraft): Promise<MergeResult[]> => {
  const snapshot = await loadSnapshot(books)
  const accounts = await books.accounts.find({}, { sort: { _id: 1 } })
  const input = await loadBooks(books, accounts)
  const inputDigest = digestOf(input)
  const areBooksUnchanged = inputDigest === snapshot.inputDigest
  if (areBooksUnchanged && isDraftEmpty(draft)) {
    return []
  }

  const request = { books: input, areBooksUnchanged, snapshot, draft, maxBookings: MAX_BOOKINGS }
  const result = await consumeTaskMessages(
    (channelId) => books.context.workers.run('deriveChanges', { ...request, channelId }),
    (messages: AsyncIterable<TransactionMessage>) => books.transactions.writeBatches(decodeTransactions(messages)),
  )
  if (!result) {
    throw new ApiError(400, 'too_many_bookings', tooManyBookings(MAX_BOOKINGS))
  }
  const { changes, mergeResults } = result
  if (!changes) {
    return mergeResults
  }

  await books.transactions.removeAll(draft.removedIds)
  await writeDerivedRows(books, changes, input.contracts)
  const revision = createId()
  await books.head.updateMany({}, { $set: { revision, summary: { ...changes.summary, sample: accounts.some(({ sample }) => sample) } } })
  if (draft.removedIds.length > 0) {
    evictSnapshot(books.userId)
  } else {
    // If the commit fails, the stored revision never matches this entry.
    cacheSnapshot(books.userId, revision, buildNextSnapshot(snapshot, changes, inputDigest), changes.bookingCount)
  }
  return mergeResults
}
