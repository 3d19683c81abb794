import { addDays, dayIn, lastDayOf, monthOf } from '@mietfluss/core/calendar'
import type { DayRange } from '@mietfluss/types'
import type { QueryFilter } from 'mongoose'
import type { StoredTransaction, TransactionBlockRow } from '../../models/TransactionBlock'
import { getSortKey } from './blockFormat'
import { buildPartKeyPattern, listPartKeys, type PartQuery } from './partKeys'
import { buildSearchText } from './searchText'

export interface TransactionFilter {
  /** Must match every block that has a matching transaction, and may match others. */
  blockFilter: QueryFilter<TransactionBlockRow>
  matches: (transaction: StoredTransaction) => boolean
}

export const matchAll = (filters: TransactionFilter[]): TransactionFilter => ({
  blockFilter: filters.length > 0 ? { $and: filters.map(({ blockFilter }) => blockFilter) } : {},
  matches: (transaction) => filters.every(({ matches }) => matches(transaction)),
})

export const matchEither = (first: TransactionFilter, second: TransactionFilter): TransactionFilter => ({
  blockFilter: { $or: [first.blockFilter, second.blockFilter] },
  matches: (transaction) => first.matches(transaction) || second.matches(transaction),
})

export const matchId = (id: string): TransactionFilter => ({
  blockFilter: { bookingIds: id },
  matches: ({ booking }) => booking.id === id,
})

export const matchBefore = (sortKey: string): TransactionFilter => ({
  blockFilter: { firstKey: { $lt: sortKey } },
  matches: (transaction) => getSortKey(transaction) < sortKey,
})

/** A block never spans two months, and a day or month sorts before the sort keys of its transactions. */
export const matchDays = ({ from, to }: DayRange): TransactionFilter => ({
  blockFilter: { firstKey: { $gte: monthOf(from), $lt: addDays(to, 1) } },
  matches: ({ booking }) => booking.bookingDate >= from && booking.bookingDate <= to,
})

export const matchMonth = (month: string): TransactionFilter => matchDays({ from: dayIn(month, 1), to: lastDayOf(month) })

export const matchAccounts = (accountIds: string[]): TransactionFilter => ({
  blockFilter: { accountIds: { $in: accountIds } },
  matches: ({ booking }) => booking.accountId !== null && accountIds.includes(booking.accountId),
})

export const matchContract = (contractId: string): TransactionFilter => ({
  blockFilter: { contractIds: contractId },
  matches: ({ filing }) => filing.contractId === contractId,
})

export const matchLikeness = (likeness: string): TransactionFilter => ({
  blockFilter: { likenesses: likeness },
  matches: ({ filing }) => filing.likeness === likeness,
})

export const matchSplitKnown = (splitKnown: boolean): TransactionFilter => ({
  blockFilter: splitKnown ? {} : { hasUnknownSplit: true },
  matches: ({ filing }) => filing.splitKnown === splitKnown,
})

export const HAS_CHOICE: TransactionFilter = { blockFilter: { hasChoice: true }, matches: ({ booking }) => Boolean(booking.choice) }
export const HAS_CONTRACT: TransactionFilter = { blockFilter: { contractIds: { $ne: [] } }, matches: ({ filing }) => filing.contractId !== null }
export const IN_EUROS: TransactionFilter = { blockFilter: {}, matches: ({ filing }) => filing.reason.category !== 'foreign_currency' }
export const TO_REVIEW: TransactionFilter = { blockFilter: { hasToReview: true }, matches: ({ filing }) => filing.toReview }

export const matchPart = (query: PartQuery): TransactionFilter => {
  const pattern = buildPartKeyPattern(query)
  return { blockFilter: { partKeys: pattern }, matches: ({ filing }) => listPartKeys(filing).some((key) => pattern.test(key)) }
}

/** Matches a text that has all `patterns` on the same line. */
const buildLinePattern = (patterns: RegExp[]): RegExp => new RegExp(`^${patterns.map(({ source }) => `(?=[^\\n]*(?:${source}))`).join('')}`, 'm')

/** `patterns` must not be empty. */
export const matchSearch = (patterns: RegExp[]): TransactionFilter => ({
  blockFilter: { searchText: { $all: patterns.length > 1 ? [...patterns, buildLinePattern(patterns)] : patterns } },
  matches: ({ booking }) => {
    const searchText = buildSearchText([booking])
    return patterns.every((pattern) => pattern.test(searchText))
  },
})
