import { type Books, derive, type Filing } from '@mietfluss/core'
import { groupBy } from '@mietfluss/core/collections'
import type { BooksSummary } from '../../models/BooksHead'
import type { StoredBooking } from '../../models/Transaction'
import { digestOf } from '../../utils/digest'
import { searchTextOf } from '../search/searchText'

export interface DeriveRequest {
  books: Omit<Books, 'bookings'>
  bookings: StoredBooking[]
  /** For each booking the digest of its stored filing, or null where its row must be written anyway. */
  filingDigests: (string | null)[]
}

/** The derived fields of the row of the booking at `index`. */
export interface Refiled {
  index: number
  filing: Filing
  filingDigest: string
  searchText: string
}

export interface Keyed<Value> {
  key: string
  digest: string
  value: Value
}

const keyed = <Value>(key: string, value: Value): Keyed<Value> => ({ key, digest: digestOf(value), value })
const byId = <Value extends { id: string }>(values: Value[]): Keyed<Value>[] => values.map((value) => keyed(value.id, value))

/** Runs in a worker thread, and gives back only the filings that differ from the stored ones. */
export const deriveChanges = ({ books, bookings, filingDigests }: DeriveRequest) => {
  const { filings, suggestions, proposals, printedParts, rent, totals } = derive({
    ...books,
    bookings: bookings.map((booking) => ({ id: booking._id, ...booking })),
  })

  const refiled = bookings.flatMap((booking, index): Refiled[] => {
    const filing = filings[index]
    const filingDigest = digestOf(filing)
    if (!filing || filingDigest === filingDigests[index]) {
      return []
    }
    const parts = filing.parts.map(({ propertyId = filing.propertyId, ...part }) => ({ propertyId, ...part }))
    return [{ index, filing: { ...filing, parts }, filingDigest, searchText: searchTextOf(booking) }]
  })
  const summary: Omit<BooksSummary, 'sample'> = {
    derivedOn: books.today,
    toReviewCount: filings.filter(({ toReview }) => toReview).length,
    otherCurrencies: [...new Set(books.accounts.map(({ currency }) => currency))].filter((currency) => currency !== 'EUR'),
    printedParts,
    credits: rent.credits,
  }
  return {
    refiled,
    summary,
    suggestions: byId(suggestions),
    proposals: byId(proposals),
    rentPeriods: byId(rent.periods),
    monthTotals: [...groupBy(totals, ({ month }) => month)].map(([month, rows]) => keyed(month, rows)),
  }
}
