import { dayIn } from '@mietfluss/core/calendar'
import type { Page, TransactionQuery } from '@mietfluss/types'
import type { QueryFilter } from 'mongoose'
import type { Owner } from '../../database/Owner'
import type { TransactionRow } from '../../models/Transaction'
import { invalid } from '../../utils/ApiError'
import { namedProperty, requireContract } from '../references'
import { monthsMatching } from '../search/searchBlocks'
import { searchPatterns } from '../search/searchText'

type Filter = QueryFilter<TransactionRow>

/** The fields that the API shows. Decoding BSON is most of a page's time, and its cost is per field. */
const LISTED_FIELDS = [
  '_id', 'userId', 'accountId', 'providerTxId', 'bookingDate', 'amountCents', 'counterparty', 'counterpartyIban', 'remittance', 'choice', 'filing',
] as const

export type ListedTransaction = Pick<TransactionRow, typeof LISTED_FIELDS[number]>

const PROPERTY_WORDS = new Map([['any', { $ne: null }], ['none', { $eq: null }]])

const within = (firstMonth: string, lastMonth: string): Filter => ({ bookingDate: { $gte: dayIn(firstMonth, 1), $lte: dayIn(lastMonth, 31) } })

const after = (cursor: string): Filter => {
  const [, day, id] = /^(\d{4}-\d\d-\d\d)_(\w+)$/.exec(cursor) ?? []
  if (!day || !id) {
    throw invalid({ cursor: 'invalid' })
  }
  return { bookingDate: { $lte: day }, $nor: [{ bookingDate: day, _id: { $gte: id } }] }
}

/** Property, category and flow must hold for the same part, as they do in the cash flow's figures. */
const partFilter = ({ propertyId, category, flow }: TransactionQuery): Filter => ({
  'filing.parts': {
    $elemMatch: {
      ...propertyId && { propertyId: PROPERTY_WORDS.get(propertyId) ?? propertyId },
      ...category && { category },
      ...flow && { amountCents: flow === 'income' ? { $gt: 0 } : { $lt: 0 } },
    },
  },
})

const filtersOf = (query: TransactionQuery): Filter[] => {
  const { month, cursor, propertyId, category, flow, accountId, contractId, toReview, splitKnown } = query
  return [
    month && within(month, month),
    cursor && after(cursor),
    (propertyId ?? category ?? flow) && partFilter(query),
    propertyId && { 'filing.reason.category': { $ne: 'foreign_currency' } },
    accountId && { accountId },
    contractId && { 'filing.contractId': contractId },
    toReview && { 'filing.toReview': true },
    splitKnown && { 'filing.splitKnown': splitKnown === 'true' ? { $ne: false } : false },
  ].filter(Boolean) as Filter[]
}

export const listTransactions = async (owner: Owner, query: TransactionQuery): Promise<Page<ListedTransaction>> => {
  const { propertyId = 'any', accountId, contractId, search = '', limit } = query
  await Promise.all([
    !PROPERTY_WORDS.has(propertyId) && namedProperty(owner, propertyId),
    accountId && owner.accounts.get({ _id: accountId }),
    requireContract(owner, contractId),
  ])
  const filters = filtersOf(query)
  const patterns = searchPatterns(search)
  if (patterns.length > 0) {
    const [first, ...later] = await monthsMatching(owner, patterns)
    if (!first) {
      return { items: [], nextCursor: null }
    }
    filters.push(within(first, later.at(-1) ?? first), { searchText: { $all: patterns } })
  }

  const rows = await owner.transactions.find(
    filters.length > 0 ? { $and: filters } : {},
    { sort: { bookingDate: -1, _id: -1 }, limit: limit + 1, projection: LISTED_FIELDS.join(' ') },
  )
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.bookingDate}_${last._id}` : null }
}

/** How many other bookings a rule made from this one would reach. One with a chosen category is beyond a rule. */
export const countSimilar = async (owner: Owner, { _id, filing: { likeness } }: TransactionRow): Promise<number | null> =>
  (likeness ? owner.transactions.count({ 'filing.likeness': likeness, _id: { $ne: _id }, 'choice.category': null, 'choice.shares': null }) : null)
