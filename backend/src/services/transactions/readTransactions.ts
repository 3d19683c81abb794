import { countOf } from '@mietfluss/core/collections'
import type { Page, TransactionQuery } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { StoredTransaction } from '../../models/TransactionBlock'
import { invalid } from '../../utils/ApiError'
import { getSortKey } from '../blocks/blockFormat'
import * as filters from '../blocks/filters'
import { ANY_PROPERTY, NO_PROPERTY } from '../blocks/partKeys'
import { countByLikeness, findTransactions } from '../blocks/queries'
import { buildSearchPatterns } from '../blocks/searchText'
import { namedProperty, requireContract } from '../references'

const CURSOR_PATTERN = /^\d{4}-\d\d-\d\d_\w+$/

const buildFilter = (query: TransactionQuery): filters.TransactionFilter => {
  const { month, cursor, propertyId, category, flow, accountId, contractId, toReview, splitKnown, search = '' } = query
  if (cursor && !CURSOR_PATTERN.test(cursor)) {
    throw invalid({ cursor: 'invalid' })
  }
  const patterns = buildSearchPatterns(search)
  return filters.matchAll([
    month && filters.matchMonth(month),
    cursor && filters.matchBefore(cursor),
    (propertyId ?? category ?? flow) && filters.matchPart(query),
    propertyId && filters.IN_EUROS,
    accountId && filters.matchAccounts([accountId]),
    contractId && filters.matchContract(contractId),
    toReview && filters.TO_REVIEW,
    splitKnown && filters.matchSplitKnown(splitKnown === 'true'),
    patterns.length > 0 && filters.matchSearch(patterns),
  ].filter(Boolean) as filters.TransactionFilter[])
}

export const listTransactions = async (owner: Owner, query: TransactionQuery): Promise<Page<StoredTransaction>> => {
  const { propertyId, accountId, contractId, limit } = query
  await Promise.all([
    propertyId !== ANY_PROPERTY && propertyId !== NO_PROPERTY && namedProperty(owner, propertyId),
    accountId && owner.accounts.get({ _id: accountId }),
    requireContract(owner, contractId),
  ])
  const transactions = await findTransactions(owner, buildFilter(query), limit + 1)
  const last = transactions.length > limit ? transactions[limit - 1] : undefined
  return { items: transactions.slice(0, limit), nextCursor: last ? getSortKey(last) : null }
}

/** How many other bookings a rule made from this one would reach. One with a chosen category is beyond a rule. */
export const countSimilar = async (owner: Owner, { booking, filing: { likeness } }: StoredTransaction): Promise<number | null> => {
  if (!likeness) {
    return null
  }
  const [counts, transactionsWithChoice] = await Promise.all([
    countByLikeness(owner, [likeness]),
    findTransactions(owner, filters.matchAll([filters.HAS_CHOICE, filters.matchLikeness(likeness)])),
  ])
  const otherCount = (counts.get(likeness) ?? 1) - 1
  return otherCount - countOf(transactionsWithChoice, ({ booking: { id, choice } }) => id !== booking.id && Boolean(choice?.category ?? choice?.shares))
}
