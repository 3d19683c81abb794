import { addMonths, daysBetween, monthRange, yearOf } from '@mietfluss/core/calendar'
import { groupBy } from '@mietfluss/core/collections'
import { sumOf } from '@mietfluss/core/money'
import type { Account, Part, Transaction } from '@mietfluss/types'
import { capitalised, formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { TransactionFilters } from '@/navigation/routes'
import { sliceName, sliceOfFilters } from './slices'

type PlacedPart = Part & { propertyId: string | null }

const PROPERTY_WORDS: Record<string, (id: string | null) => boolean> = { any: (id) => id !== null, none: (id) => id === null }

/** The parts of a booking that count towards the figure which these filters describe. */
export const matchingParts = (transaction: Transaction, { propertyId, category, flow }: TransactionFilters = {}): PlacedPart[] =>
  transaction.parts
    .map((part) => ({ propertyId: transaction.propertyId, ...part }))
    .filter((part) => !propertyId || (PROPERTY_WORDS[propertyId]?.(part.propertyId) ?? part.propertyId === propertyId))
    .filter((part) => !category || part.category === category)
    .filter((part) => !flow || (flow === 'income' ? part.amountCents > 0 : part.amountCents < 0))

export const centsOf = (parts: Pick<Part, 'amountCents'>[]): number => sumOf(parts, ({ amountCents }) => amountCents)

/** Other currencies are left out, as in every total. Null where that leaves nothing to add up. */
export const matchingSum = (transactions: Transaction[], filters: TransactionFilters): number | null => {
  const inEuros = transactions.filter(({ currency }) => currency === 'EUR')
  return inEuros.length > 0 ? sumOf(inEuros, (transaction) => centsOf(matchingParts(transaction, filters))) : null
}

export type FeedItem =
  | { kind: 'day', key: string, day: string, sumCents: number | null }
  | { kind: 'transaction', key: string, transaction: Transaction, first: boolean, last: boolean }

/** A heading and then the rows of each day. While the next page may add to the last day, it has no sum. */
export const feedOf = (transactions: Transaction[], filters: TransactionFilters, hasMore: boolean): FeedItem[] =>
  [...groupBy(transactions, ({ bookingDate }) => bookingDate)].flatMap(([day, own], dayIndex, days): FeedItem[] => {
    const whole = !hasMore || dayIndex < days.length - 1
    return [
      { kind: 'day', key: day, day, sumCents: whole ? matchingSum(own, filters) : null },
      ...own.map((transaction, index): FeedItem =>
        ({ kind: 'transaction', key: transaction.id, transaction, first: index === 0, last: index === own.length - 1 })),
    ]
  })

/** `Today, 10 December`, `Tuesday, 8 December`, or the whole date in another year. */
export const dayHeading = (day: string, today: string): string => {
  const near = [t('common.today'), t('common.yesterday')][daysBetween(day, today)]
  return near ? `${capitalised(near)}, ${formatDay(day, 'dayMonth')}` : formatDay(day, yearOf(day) === yearOf(today) ? 'weekday' : 'full')
}

/** Where the bank names nobody, its text says the most. */
export const partyName = ({ counterparty, remittance = '' }: { counterparty: string | null, remittance?: string }): string =>
  counterparty || remittance || t('transactions.unnamed')

/** The name of the figure that these filters describe. */
export const figureName = (filters: TransactionFilters): string => {
  const slice = sliceOfFilters(filters)
  if (slice) {
    return sliceName(slice)
  }
  if (filters.flow) {
    return t(`portfolio.${filters.flow}`)
  }
  if (filters.toReview) {
    return t('transactions.filter.toReview')
  }
  if (filters.propertyId) {
    return t(filters.propertyId === 'none' ? 'portfolio.notAssigned.short' : 'portfolio.netCashFlow')
  }
  return t('transactions.title')
}

/** `Rent account •••• 4417` */
export const accountName = ({ name, ibanMasked }: Account): string => `${name} ••••\u00A0${ibanMasked.replace(/\s/g, '').slice(-4)}`

/** The months that there is bank data for, newest first, and at least two years for payments entered by hand. */
export const filterMonths = (accounts: Pick<Account, 'dataFrom'>[], today: string): string[] => {
  const first = accounts.reduce((earliest, { dataFrom }) => (dataFrom && dataFrom < earliest ? dataFrom : earliest), addMonths(today, -23))
  return monthRange(first, today).reverse()
}
