import type { MessagePort } from 'node:worker_threads'
import { type Books, derive, type Filing } from '@mietfluss/core'
import { countOf, distinct, groupBy } from '@mietfluss/core/collections'
import type { AccountStatistics, BooksSummary } from '../../models/BooksHead'
import type { DerivedRow } from '../../models/derived'
import type { StoredBooking } from '../../models/Transaction'
import { digestOf } from '../../utils/digest'
import { type PackedList, packList } from '../../utils/packedList'
import { buildSearchBlocks } from '../search/searchBlocks'
import type { FilingDigest } from './bookingCache'
import { groupMonthTotals } from './monthTotals'
import { type PackedDraft, unpackDraft } from './packedDraft'
import { sendChangedRows } from './transactionRows'

type DerivedCollection = 'suggestions' | 'proposals' | 'rentPeriods' | 'monthTotals'

export type RowDigest = Pick<DerivedRow<unknown>, '_id' | 'digest'>

export interface DeriveRequest {
  books: Omit<Books, 'bookings'>
  draft: PackedDraft
  filingDigests: PackedList<FilingDigest>
  /** The digests of the rows that each derived collection holds. */
  rowDigests: Record<DerivedCollection, RowDigest[]>
  maxBookings: number
  /** Receives the transactions to write, as a `PackedBlock<TransactionWrite>` per message. */
  transactionPort: MessagePort
}

export interface RowChanges<Value> {
  added: PackedList<{ key: string, digest: string, value: Value }>
  removedIds: string[]
}

const diffRows = <Value>(storedRows: RowDigest[], valuesByKey: Map<string, Value>): RowChanges<Value> => {
  const rows = [...valuesByKey].map(([key, value]) => ({ key, digest: digestOf(value), value }))
  const previousDigests = new Set(storedRows.map(({ digest }) => digest))
  const currentDigests = new Set(rows.map(({ digest }) => digest))
  return {
    added: packList(rows.filter(({ digest }) => !previousDigests.has(digest))),
    removedIds: storedRows.filter(({ digest }) => !currentDigests.has(digest)).map(({ _id }) => _id),
  }
}

const indexById = <Value extends { id: string }>(values: Value[]): Map<string, Value> => new Map(values.map((value) => [value.id, value]))

const computeAccountStatistics = (bookings: StoredBooking[], filings: Filing[]): AccountStatistics[] => {
  const entries = filings.map(({ category, contractId }, index) => ({ accountId: bookings[index]?.accountId, category, contractId }))
  return [...groupBy(entries, ({ accountId }) => accountId)].map(([accountId, group]) => ({
    accountId,
    transactionCount: group.length,
    categorisedCount: countOf(group, ({ category }) => category !== 'unassigned'),
    contractIds: distinct(group.map(({ contractId }) => contractId)),
  }))
}

const computeChanges = ({ books, draft: packedDraft, filingDigests: storedDigests, rowDigests, maxBookings, transactionPort }: DeriveRequest) => {
  const draft = unpackDraft(packedDraft)
  if (draft.bookings.length > maxBookings) {
    return null
  }
  const { filings, suggestions, proposals, printedParts, rent, totals } = derive({
    ...books,
    bookings: draft.bookings.map((booking) => ({ id: booking._id, ...booking })),
  })

  const filingDigests = sendChangedRows({ draft, filings, storedDigests }, (block) => transactionPort.postMessage(block))
  const summary: Omit<BooksSummary, 'sample'> = {
    derivedOn: books.today,
    toReviewCount: countOf(filings, ({ toReview }) => toReview),
    otherCurrencies: distinct(books.accounts.map(({ currency }) => currency)).filter((currency) => currency !== 'EUR'),
    printedParts,
    credits: rent.credits,
    accounts: computeAccountStatistics(draft.bookings, filings),
  }
  return {
    bookingCount: draft.bookings.length,
    filingDigests,
    searchBlocks: buildSearchBlocks(draft),
    summary,
    periodsInArrears: rent.periods.filter(({ arrearsCents }) => arrearsCents > 0),
    suggestions: diffRows(rowDigests.suggestions, indexById(suggestions)),
    proposals: diffRows(rowDigests.proposals, indexById(proposals)),
    rentPeriods: diffRows(rowDigests.rentPeriods, indexById(rent.periods)),
    monthTotals: diffRows(rowDigests.monthTotals, groupMonthTotals(totals)),
  }
}

export type DerivedChanges = NonNullable<ReturnType<typeof computeChanges>>

/**
 * Runs in a worker thread. Posts the changed transactions to `transactionPort`, and returns all else that differs from
 * the stored data. Returns null if there are more than `maxBookings` bookings.
 */
export const deriveChanges = (request: DeriveRequest): DerivedChanges | null => {
  const changes = computeChanges(request)
  request.transactionPort.close()
  return changes
}
