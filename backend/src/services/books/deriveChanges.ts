import { type Books, derive, type Filing } from '@mietfluss/core'
import { countOf, distinct, groupBy } from '@mietfluss/core/collections'
import type { AccountStatistics, BooksSummary } from '../../models/BooksHead'
import type { StoredBooking } from '../../models/Transaction'
import { postTaskMessage } from '../../workers/taskMessages'
import { computeSearchBlockChanges } from '../search/searchBlocks'
import { type AppliedDraft, applyDraft, type PackedDraft } from './applyDraft'
import { diffRows } from './diffRows'
import type { MergeResult } from './mergeReading'
import { groupMonthTotals } from './monthTotals'
import type { Snapshot } from './snapshot'
import { postChangedRows } from './transactionRows'

export interface DeriveRequest {
  books: Omit<Books, 'bookings'>
  /** Whether `snapshot` was derived from the same `books`. */
  areBooksUnchanged: boolean
  snapshot: Snapshot
  draft: PackedDraft
  maxBookings: number
  /** Receives the transactions to write, as `TransactionMessage`s. */
  channelId: string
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

const computeChanges = ({ books, snapshot, channelId }: DeriveRequest, draft: AppliedDraft) => {
  const { filings, suggestions, proposals, printedParts, rent, totals } = derive({
    ...books,
    bookings: draft.bookings.map((booking) => ({ id: booking._id, ...booking })),
  })

  const writtenBookings = postChangedRows(draft, filings, (payload) => postTaskMessage({ channelId, payload }))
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
    writtenBookings,
    searchBlocks: computeSearchBlockChanges(draft),
    summary,
    periodsInArrears: rent.periods.filter(({ arrearsCents }) => arrearsCents > 0),
    suggestions: diffRows(snapshot.rowDigests.suggestions, indexById(suggestions)),
    proposals: diffRows(snapshot.rowDigests.proposals, indexById(proposals)),
    rentPeriods: diffRows(snapshot.rowDigests.rentPeriods, indexById(rent.periods)),
    monthTotals: diffRows(snapshot.rowDigests.monthTotals, groupMonthTotals(totals)),
  }
}

export type DerivedChanges = ReturnType<typeof computeChanges>

interface DeriveResult {
  mergeResults: MergeResult[]
  /** Null if the input of `derive` is unchanged. It is a pure function, so it was not run. */
  changes: DerivedChanges | null
}

const computeResult = (request: DeriveRequest): DeriveResult | null => {
  const draft = applyDraft(request.snapshot.bookings, request.draft, request.books.rules)
  if (draft.bookings.length > request.maxBookings) {
    return null
  }
  const isUnchanged = request.areBooksUnchanged && draft.changedDates.size === 0
  return { mergeResults: draft.mergeResults, changes: isUnchanged ? null : computeChanges(request, draft) }
}

/**
 * Runs in a worker thread. Applies `draft`, posts the changed transactions to `channelId`, and returns all else that
 * differs from `snapshot`. Returns null if there are more than `maxBookings` bookings.
 */
export const deriveChanges = (request: DeriveRequest): DeriveResult | null => {
  const result = computeResult(request)
  postTaskMessage({ channelId: request.channelId, payload: null })
  return result
}
