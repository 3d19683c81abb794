import { addMonths, daysBetween, monthRange, yearOf } from '@mietfluss/core/calendar'
import { groupBy } from '@mietfluss/core/collections'
import type { Account, Transaction } from '@mietfluss/types'
import { capitalised, formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { TransactionFilters } from '@/navigation/routes'
import { sliceName, sliceOfFilters } from './slices'
import { sumFilteredParts } from './transactionParts'

export type FeedItem =
  | { kind: 'day', key: string, day: string, sumCents: number | null }
  | { kind: 'transaction', key: string, transaction: Transaction, first: boolean, last: boolean }

/** A heading and then the rows of each day. While the next page may add to the last day, it has no sum. */
export const feedOf = (transactions: Transaction[], filters: TransactionFilters, hasMore: boolean): FeedItem[] =>
  [...groupBy(transactions, ({ bookingDate }) => bookingDate)].flatMap(([day, own], dayIndex, days): FeedItem[] => {
    const whole = !hasMore || dayIndex < days.length - 1
    return [
      { kind: 'day', key: day, day, sumCents: whole ? sumFilteredParts(own, filters) : null },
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
