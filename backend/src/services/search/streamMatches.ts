import { distinct } from '@mietfluss/core/collections'
import type { QueryFilter } from 'mongoose'
import type { Owner } from '../../database/Owner'
import type { SearchBlockRow } from '../../models/SearchBlock'

const listMatchingIds = ({ searchText, bookingIds }: SearchBlockRow, patterns: RegExp[]): string[] => {
  const lines = searchText.split('\n')
  return bookingIds.split('\n').filter((_id, index) => patterns.every((pattern) => pattern.test(lines[index] ?? '')))
}

/**
 * Yields the ids of the bookings that match all `patterns`, in batches of whole months, latest first. Each batch has twice
 * as many months as the previous one, so a common word reads little and a rare word needs few queries.
 */
export const streamMatches = async function* (owner: Owner, patterns: RegExp[], blockFilter: QueryFilter<SearchBlockRow>): AsyncGenerator<string[]> {
  const textFilter = { searchText: { $all: patterns } }
  const candidates = await owner.searchBlocks.find({ ...blockFilter, ...textFilter }, { sort: { month: -1 }, projection: { month: 1 } })
  const remainingMonths = distinct(candidates.map(({ month }) => month))
  for (let monthCount = 1; remainingMonths.length > 0; monthCount *= 2) {
    const blocks = await owner.searchBlocks.find({ month: { $in: remainingMonths.splice(0, monthCount) }, ...textFilter })
    yield blocks.flatMap((block) => listMatchingIds(block, patterns))
  }
}
