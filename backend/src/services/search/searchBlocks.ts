import { monthOf } from '@mietfluss/core/calendar'
import { groupBy } from '@mietfluss/core/collections'
import type { Owner } from '../../database/Owner'
import type { StoredBooking } from '../../models/Transaction'
import type { OpenBooks } from '../books/changeBooks'
import { searchTextOf } from './searchText'

/** Keeps a block far below the size that MongoDB allows a document. */
const BOOKINGS_PER_BLOCK = 1000

/** Rewrites the blocks of each month in which a booking came, went or changed. `known` are texts that are made already. */
export const updateSearchBlocks = async ({ bookings, searchBlocks }: OpenBooks, known: Map<StoredBooking | undefined, string>): Promise<void> => {
  const all = bookings.all()
  const changed = all.filter((booking) => bookings.isChanged(booking))
  const formerly = changed.flatMap(({ _id }) => bookings.stored.get(_id)?.booking ?? [])
  const months = new Set([...changed, ...formerly, ...bookings.removed()].map(({ bookingDate }) => monthOf(bookingDate)))
  if (months.size === 0) {
    return
  }
  const byMonth = groupBy(all, ({ bookingDate }) => monthOf(bookingDate))
  const added = [...months].flatMap((month) => {
    const texts = (byMonth.get(month) ?? []).map((booking) => known.get(booking) ?? searchTextOf(booking))
    return Array.from({ length: Math.ceil(texts.length / BOOKINGS_PER_BLOCK) }, () => ({ month, searchText: texts.splice(0, BOOKINGS_PER_BLOCK).join('\n') }))
  })
  await searchBlocks.remove({ month: { $in: [...months] } })
  await searchBlocks.writeAll({ added })
}

/** The months, oldest first, in which a booking may match all the patterns. */
export const monthsMatching = async (owner: Owner, patterns: RegExp[]): Promise<string[]> =>
  (await owner.searchBlocks.find({ searchText: { $all: patterns } }, { sort: { month: 1 }, projection: { month: 1 } })).map(({ month }) => month)
