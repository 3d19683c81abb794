import { type Books, derive, type Filing } from '@mietfluss/core'
import { distinct, groupBy, memoised } from '@mietfluss/core/collections'
import type { AccountStatistics, BooksSummary } from '../../models/BooksHead'
import type { DerivedRow } from '../../models/derived'
import type { StoredBooking, TransactionRow } from '../../models/Transaction'
import { digestOf } from '../../utils/digest'
import { packBlock, type PackedList, packList, splitIntoBlocks, unpackList } from '../../utils/packedList'
import { buildSearchBlocks } from '../search/searchBlocks'
import { searchTextOf } from '../search/searchText'
import type { FilingDigest } from './bookingCache'
import { groupMonthTotals } from './monthTotals'
import { type PackedDraft, unpackDraft } from './packedDraft'

type DerivedCollection = 'suggestions' | 'proposals' | 'rentPeriods' | 'monthTotals'

export type RowDigest = Pick<DerivedRow<unknown>, '_id' | 'digest'>

export interface DeriveRequest {
  books: Omit<Books, 'bookings'>
  draft: PackedDraft
  filingDigests: PackedList<FilingDigest>
  /** The digests of the rows that each derived collection holds. */
  rowDigests: Record<DerivedCollection, RowDigest[]>
  maxBookings: number
}

export interface RowChanges<Value> {
  added: PackedList<{ key: string, digest: string, value: Value }>
  removedIds: string[]
}

interface FiledBooking {
  booking: StoredBooking
  filing: Filing
  filingDigest: string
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

const toRow = ({ booking, filing, filingDigest }: FiledBooking, searchText: string): Omit<TransactionRow, 'userId'> => {
  const parts = filing.parts.map(({ propertyId = filing.propertyId, ...part }) => ({ propertyId, ...part }))
  return { filing: { ...filing, parts }, filingDigest, searchText, ...booking }
}

/** Builds the rows one block at a time, so that they never exist all at once. */
const packRows = (filedBookings: FiledBooking[], getSearchText: typeof searchTextOf): PackedList<Omit<TransactionRow, 'userId'>> =>
  splitIntoBlocks(filedBookings).map((block) => packBlock(block.map((filed) => toRow(filed, getSearchText(filed.booking)))))

const computeAccountStatistics = (filedBookings: FiledBooking[]): AccountStatistics[] =>
  [...groupBy(filedBookings, ({ booking }) => booking.accountId)].map(([accountId, group]) => ({
    accountId,
    transactionCount: group.length,
    categorisedCount: group.filter(({ filing }) => filing.category !== 'unassigned').length,
    contractIds: distinct(group.map(({ filing }) => filing.contractId)),
  }))

/** Runs in a worker thread. Returns what differs from the stored data, or null if there are more than `maxBookings` bookings. */
export const deriveChanges = ({ books, draft, filingDigests, rowDigests, maxBookings }: DeriveRequest) => {
  const unpackedDraft = unpackDraft(draft)
  const { bookings, changedIds } = unpackedDraft
  if (bookings.length > maxBookings) {
    return null
  }
  const { filings, suggestions, proposals, printedParts, rent, totals } = derive({
    ...books,
    bookings: bookings.map((booking) => ({ id: booking._id, ...booking })),
  })

  const storedDigests = new Map(unpackList(filingDigests))
  const filedBookings = filings.map((filing, index): FiledBooking => ({ booking: bookings[index] as StoredBooking, filing, filingDigest: digestOf(filing) }))
  const outdated = filedBookings.filter(({ booking, filingDigest }) => changedIds.has(booking._id) || storedDigests.get(booking._id) !== filingDigest)
  const getSearchText = memoised(searchTextOf)
  const summary: Omit<BooksSummary, 'sample'> = {
    derivedOn: books.today,
    toReviewCount: filings.filter(({ toReview }) => toReview).length,
    otherCurrencies: [...new Set(books.accounts.map(({ currency }) => currency))].filter((currency) => currency !== 'EUR'),
    printedParts,
    credits: rent.credits,
    accounts: computeAccountStatistics(filedBookings),
  }
  return {
    bookingCount: bookings.length,
    addedRows: packRows(outdated.filter(({ booking }) => !storedDigests.has(booking._id)), getSearchText),
    replacedRows: packRows(outdated.filter(({ booking }) => storedDigests.has(booking._id)), getSearchText),
    filingDigests: packList(outdated.map(({ booking, filingDigest }): FilingDigest => [booking._id, filingDigest])),
    searchBlocks: buildSearchBlocks(unpackedDraft, getSearchText),
    summary,
    periodsInArrears: rent.periods.filter(({ arrearsCents }) => arrearsCents > 0),
    suggestions: diffRows(rowDigests.suggestions, indexById(suggestions)),
    proposals: diffRows(rowDigests.proposals, indexById(proposals)),
    rentPeriods: diffRows(rowDigests.rentPeriods, indexById(rent.periods)),
    monthTotals: diffRows(rowDigests.monthTotals, groupMonthTotals(totals)),
  }
}

export type DerivedChanges = NonNullable<ReturnType<typeof deriveChanges>>
