import type { Books } from '@mietfluss/core'
import { VERSION } from '../../config/version'
import type { Scoped } from '../../database/scoped'
import { tooManyBookings } from '../../lang/errors'
import type { DerivedRow } from '../../models/derived'
import { ApiError } from '../../utils/ApiError'
import { digestOf } from '../../utils/digest'
import { unpackBlock } from '../../utils/packedList'
import { alertMissingRent } from '../alerts/missingRent'
import { isDraftEmpty, type PackedDraft } from './applyDraft'
import type { DerivedChanges } from './deriveChanges'
import type { ValueChanges } from './diffRows'
import { loadBooks } from './loadBooks'
import type { LockedBooks } from './lockBooks'
import type { MergeResult } from './mergeReading'
import { loadSnapshot } from './snapshot'

export const MAX_BOOKINGS = 100_000
/** Other requests wait while the server thread serialises an insert. */
const TRANSACTION_BLOCKS_PER_INSERT = 64

const writeTransactionBlocks = async ({ transactionBlocks }: LockedBooks, changes: DerivedChanges['transactionBlocks']): Promise<void> => {
  await transactionBlocks.removeAll(changes.removedIds)
  await transactionBlocks.insertAll(changes.added, TRANSACTION_BLOCKS_PER_INSERT)
}

const writeValues = async <Value>(collection: Scoped<DerivedRow<Value>>, changes: ValueChanges<Value>): Promise<void> => {
  await collection.removeAll(changes.removedIds)
  for (const block of changes.added) {
    await collection.insertAll(unpackBlock(block))
  }
}

const writeChanges = async (books: LockedBooks, changes: DerivedChanges, contracts: Books['contracts']): Promise<void> => {
  await writeTransactionBlocks(books, changes.transactionBlocks)
  await writeValues(books.suggestions, changes.suggestions)
  await writeValues(books.proposals, changes.proposals)
  await alertMissingRent(books, changes.periodsInArrears, contracts)
  await writeValues(books.rentPeriods, changes.rentPeriods)
  await writeValues(books.monthTotals, changes.monthTotals)
}

/**
 * The derive step: applies `draft` and runs the core in a worker thread, and writes what has changed.
 * Call it after all other writes to the books. Returns one result for each of `draft.readings`.
 */
export const storeDerived = async (books: LockedBooks, draft: PackedDraft): Promise<MergeResult[]> => {
  const accounts = await books.accounts.find({}, { sort: { _id: 1 } })
  const input = await loadBooks(books, accounts)
  const inputDigest = digestOf([VERSION, input])
  const areBooksUnchanged = inputDigest === (await books.head.findOne({}, { projection: { inputDigest: 1 } }))?.inputDigest
  if (areBooksUnchanged && isDraftEmpty(draft)) {
    return []
  }

  const snapshot = await loadSnapshot(books)
  const result = await books.context.workers.run('deriveChanges', { books: input, areBooksUnchanged, snapshot, draft, maxBookings: MAX_BOOKINGS })
  if (!result) {
    throw new ApiError(400, 'too_many_bookings', tooManyBookings(MAX_BOOKINGS))
  }
  const { changes, mergeResults } = result
  if (changes) {
    await writeChanges(books, changes, input.contracts)
    await books.head.updateMany({}, { $set: { inputDigest, summary: { ...changes.summary, sample: accounts.some(({ sample }) => sample) } } })
  }
  return mergeResults
}
