import { dayIn, monthOf } from '@mietfluss/core/calendar'
import type { Page, TransactionQuery } from '@mietfluss/types'
import type { QueryFilter } from 'mongoose'
import type { Owner } from '../../database/Owner'
import { buildPartFilter } from '../../models/storedFiling'
import type { TransactionRow } from '../../models/Transaction'
import { invalid } from '../../utils/ApiError'
import { namedProperty, requireContract } from '../references'
import { searchPatterns } from '../search/searchText'
import { streamMatches } from '../search/streamMatches'

type Filter = QueryFilter<TransactionRow>

/** The fields that the API shows. Decoding BSON is most of a page's time, and its cost is per field. */
const LISTED_FIELDS = [
  '_id', 'userId', 'accountId', 'providerTxId', 'bookingDate', 'amountCents', 'counterparty', 'counterpartyIban', 'remittance', 'choice', 'filing',
] as const

export type ListedTransaction = Pick<TransactionRow, typeof LISTED_FIELDS[number]>

const PROPERTY_WORDS = new Map([['any', { $ne: null }], ['none', { $eq: null }]])

const after = (cursor: string): Filter => {
  const [, day, id] = /^(\d{4}-\d\d-\d\d)_(\w+)$/.exec(cursor) ?? []
  if (!day || !id) {
    throw invalid({ cursor: 'invalid' })
  }
  return { bookingDate: { $lte: day }, $nor: [{ bookingDate: day, _id: { $gte: id } }] }
}

/** Property, category and flow must hold for the same part, as they do in the cash flow's figures. */
const toPartFilter = ({ propertyId, category, flow }: TransactionQuery): Filter => buildPartFilter({
  ...propertyId && { propertyId: PROPERTY_WORDS.get(propertyId) ?? propertyId },
  ...category && { category },
  ...flow && { amountCents: flow === 'income' ? { $gt: 0 } : { $lt: 0 } },
})

const filtersOf = (query: TransactionQuery): Filter[] => {
  const { month, cursor, propertyId, category, flow, accountId, contractId, toReview, splitKnown } = query
  return [
    month && { bookingDate: { $gte: dayIn(month, 1), $lte: dayIn(month, 31) } },
    cursor && after(cursor),
    (propertyId ?? category ?? flow) && toPartFilter(query),
    propertyId && { 'filing.reason.category': { $ne: 'foreign_currency' } },
    accountId && { accountId },
    contractId && { 'filing.contractId': contractId },
    toReview && { 'filing.toReview': true },
    splitKnown && { 'filing.splitKnown': splitKnown === 'true' ? { $ne: false } : false },
  ].filter(Boolean) as Filter[]
}

const findLatest = (owner: Owner, filters: Filter[], limit: number): Promise<ListedTransaction[]> =>
  owner.transactions.find(filters.length > 0 ? { $and: filters } : {}, { sort: { bookingDate: -1, _id: -1 }, limit, projection: LISTED_FIELDS.join(' ') })

/** Returns the latest `rowCount` transactions that match `query`. */
const queryTransactions = async (owner: Owner, query: TransactionQuery, rowCount: number): Promise<ListedTransaction[]> => {
  const { search = '', month, cursor } = query
  const filters = filtersOf(query)
  const patterns = searchPatterns(search)
  if (patterns.length === 0) {
    return findLatest(owner, filters, rowCount)
  }
  const blockFilter = { ...cursor && { month: { $lte: monthOf(cursor) } }, ...month && { month } }
  const rows: ListedTransaction[] = []
  for await (const ids of streamMatches(owner, patterns, blockFilter)) {
    rows.push(...await findLatest(owner, [...filters, { _id: { $in: ids } }], rowCount - rows.length))
    if (rows.length === rowCount) {
      break
    }
  }
  return rows
}

export const listTransactions = async (owner: Owner, query: TransactionQuery): Promise<Page<ListedTransaction>> => {
  const { propertyId = 'any', accountId, contractId, limit } = query
  await Promise.all([
    !PROPERTY_WORDS.has(propertyId) && namedProperty(owner, propertyId),
    accountId && owner.accounts.get({ _id: accountId }),
    requireContract(owner, contractId),
  ])
  const rows = await queryTransactions(owner, query, limit + 1)
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.bookingDate}_${last._id}` : null }
}

/** How many other bookings a rule made from this one would reach. One with a chosen category is beyond a rule. */
export const countSimilar = async (owner: Owner, { _id, filing: { likeness } }: TransactionRow): Promise<number | null> =>
  (likeness ? owner.transactions.count({ 'filing.likeness': likeness, _id: { $ne: _id }, 'choice.category': null, 'choice.shares': null }) : null)
