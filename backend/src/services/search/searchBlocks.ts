import { monthOf } from '@mietfluss/core/calendar'
import { groupBy } from '@mietfluss/core/collections'
import type { NewRow } from '../../database/bulkWrites'
import type { Owner } from '../../database/Owner'
import type { SearchBlockRow } from '../../models/SearchBlock'
import type { StoredBooking } from '../../models/Transaction'
import { generateBlocks } from '../../utils/packedList'
import type { AppliedDraft } from '../books/applyDraft'
import { buildSearchText } from './searchText'

/** `rows` replace all stored blocks of `months`. */
export interface SearchBlockChanges {
  months: string[]
  rows: NewRow<SearchBlockRow>[]
}

export const buildSearchBlocks = (bookings: StoredBooking[]): NewRow<SearchBlockRow>[] =>
  [...groupBy(bookings, ({ bookingDate }) => monthOf(bookingDate))].flatMap(([month, monthBookings]) =>
    Array.from(generateBlocks(monthBookings), (block) => ({
      month,
      searchText: block.map(buildSearchText).join('\n'),
      bookingIds: block.map(({ _id }) => _id).join('\n'),
    })))

/** Rebuilds the blocks of each month in which a booking was added, changed or removed. */
export const computeSearchBlockChanges = ({ bookings, changedDates }: AppliedDraft): SearchBlockChanges => {
  const months = new Set(Array.from(changedDates, monthOf))
  return { months: [...months], rows: buildSearchBlocks(bookings.filter(({ bookingDate }) => months.has(monthOf(bookingDate)))) }
}

export const writeSearchBlocks = async ({ searchBlocks }: Owner, { months, rows }: SearchBlockChanges): Promise<void> => {
  if (months.length > 0) {
    await searchBlocks.remove({ month: { $in: months } })
    await searchBlocks.insertAll(rows)
  }
}
