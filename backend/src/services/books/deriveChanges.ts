import { type Books, derive, type Filing } from '@mietfluss/core'
import { countOf, distinct, groupBy } from '@mietfluss/core/collections'
import type { AccountStatistics, BooksSummary } from '../../models/BooksHead'
import type { StoredBooking, StoredTransaction } from '../../models/TransactionBlock'
import { buildBlockRow, serializeBlocks } from '../blocks/blockFormat'
import { applyDraft, type PackedDraft } from './applyDraft'
import { diffRows, diffValues } from './diffRows'
import type { MergeResult } from './mergeReading'
import { groupMonthTotals } from './monthTotals'
import type { Snapshot } from './snapshot'

export interface DeriveRequest {
  books: Omit<Books, 'bookings'>
  /** Whether `snapshot` was derived from the same `books`. */
  areBooksUnchanged: boolean
  snapshot: Snapshot
  draft: PackedDraft
  maxBookings: number
}

const indexById = <Value extends { id: string }>(values: Value[]): Map<string, Value> => new Map(values.map((value) => [value.id, value]))

const computeAccountStatistics = (transactions: StoredTransaction[]): AccountStatistics[] =>
  [...groupBy(transactions, ({ booking }) => booking.accountId)].map(([accountId, group]) => ({
    accountId,
    transactionCount: group.length,
    categorisedCount: countOf(group, ({ filing }) => filing.category !== 'unassigned'),
    contractIds: distinct(group.map(({ filing }) => filing.contractId)),
  }))

const computeChanges = ({ books, snapshot: { rowDigests } }: DeriveRequest, bookings: StoredBooking[]) => {
  const { filings, suggestions, proposals, printedParts, rent, totals } = derive({ ...books, bookings })
  const transactions = bookings.map((booking, index) => ({ booking, filing: filings[index] as Filing }))
  const summary: Omit<BooksSummary, 'sample'> = {
    derivedOn: books.today,
    toReviewCount: countOf(filings, ({ toReview }) => toReview),
    otherCurrencies: distinct(books.accounts.map(({ currency }) => currency)).filter((currency) => currency !== 'EUR'),
    printedParts,
    credits: rent.credits,
    accounts: computeAccountStatistics(transactions),
  }
  return {
    summary,
    periodsInArrears: rent.periods.filter(({ arrearsCents }) => arrearsCents > 0),
    transactionBlocks: diffRows(rowDigests.transactionBlocks, serializeBlocks(transactions), buildBlockRow),
    suggestions: diffValues(rowDigests.suggestions, indexById(suggestions)),
    proposals: diffValues(rowDigests.proposals, indexById(proposals)),
    rentPeriods: diffValues(rowDigests.rentPeriods, indexById(rent.periods)),
    monthTotals: diffValues(rowDigests.monthTotals, groupMonthTotals(totals)),
  }
}

export type DerivedChanges = ReturnType<typeof computeChanges>

interface DeriveResult {
  mergeResults: MergeResult[]
  /** Null if the input of `derive` is unchanged. It is a pure function, so it was not run. */
  changes: DerivedChanges | null
}

/** Runs in a worker thread. Applies `draft` and returns what differs from `snapshot`, or null if there are more than `maxBookings` bookings. */
export const deriveChanges = (request: DeriveRequest): DeriveResult | null => {
  const { bookings, hasChanges, mergeResults } = applyDraft(request.snapshot.bookings, request.draft, request.books.rules)
  if (bookings.length > request.maxBookings) {
    return null
  }
  const isUnchanged = request.areBooksUnchanged && !hasChanges
  return { mergeResults, changes: isUnchanged ? null : computeChanges(request, bookings) }
}
