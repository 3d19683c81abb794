import { monthOf } from '@mietfluss/core/calendar'
import { distinct, groupBy } from '@mietfluss/core/collections'
import type { NewRow } from '../../database/bulkWrites'
import type { Owner } from '../../database/Owner'
import type { SearchBlockRow } from '../../models/SearchBlock'
import type { StoredBooking } from '../../models/Transaction'
import { generateBlocks } from '../../utils/packedList'
import type { AppliedDraft } from '../books/applyDraft'

/** `rows` replace all stored blocks of `months`. */
export interface SearchBlockChanges {
  months: string[]
  rows: NewRow<SearchBlockRow>[]
}

/** Builds the blocks of each month in which a booking was added, changed or removed. */
export const buildSearchBlocks = (draft: AppliedDraft, getSearchText: (booking: StoredBooking) => string): SearchBlockChanges => {
  const { bookings, changedIds, obsoleteBookings } = draft
  const changedBookings = bookings.filter(({ _id }) => changedIds.has(_id))
  const months = distinct([...changedBookings, ...obsoleteBookings].map(({ bookingDate }) => monthOf(bookingDate)))
  const bookingsByMonth = groupBy(bookings, ({ bookingDate }) => monthOf(bookingDate))
  const rows = months.flatMap((month) =>
    Array.from(generateBlocks(bookingsByMonth.get(month) ?? []), (block) => ({ month, searchText: block.map(getSearchText).join('\n') })))
  return { months, rows }
}

export const writeSearchBlocks = async ({ searchBlocks }: Owner, { months, rows }: SearchBlockChanges): Promise<void> => {
  if (months.length > 0) {
    await searchBlocks.remove({ month: { $in: months } })
    await searchBlocks.insertAll(rows)
  }
}

/** The months, oldest first, in which a booking may match all the patterns. */
export const monthsMatching = async (owner: Owner, patterns: RegExp[]): Promise<string[]> =>
  (await owner.searchBlocks.find({ searchText: { $all: patterns } }, { sort: { month: 1 }, projection: { month: 1 } })).map(({ month }) => month)
