import type { DayRange } from '@mietfluss/types'
import type { BankAccount, Booking, Books, SavedContract } from '../books'
import { addDays, mergeRanges, monthOf } from '../calendar'
import { findPartitionIndex, memoised } from '../collections'
import type { Filing } from '../derived'
import type { Payment } from './payments'
import { getEarliestRentDay, rentDueIn } from './period'

/** For a month of a lease: the covered days of each account where its rent may arrive. */
export type CoverageIn = (month: string) => DayRange[][]

/** Where the bank data falls short of the days on which a month's rent may have come. Both are null if it does not. */
export interface DataLimits {
  dataFrom: string | null
  dataUntil: string | null
}

/** An account whose data ended this long before a lease says nothing about where its rent goes. */
const DISUSED_AFTER_DAYS = 180
/** So much of the rent in one month shows that no other account gets a share. */
const WHOLE_RENT_SHARE = 0.9

/** The data must reach past `lastDay`, because the last day that a sync or statement covers may not have been over. */
export const findDataLimits = (coverages: DayRange[][], firstDay: string, lastDay: string): DataLimits => {
  const limits: DataLimits = { dataFrom: null, dataUntil: null }
  for (const coverage of coverages) {
    const range = coverage.findLast(({ from }) => from <= lastDay) ?? coverage[0]
    if (range && range.from > firstDay) {
      limits.dataFrom = range.from
    }
    if (range && range.to <= lastDay) {
      limits.dataUntil = range.to
    }
  }
  return limits
}

/**
 * The accounts that a tenant has used since the rent last came whole, and in a month without a payment also the one used next.
 * So an account that the rent has left no longer matters, and one that it never reached does not either.
 */
const accountsPaidInto = (lease: SavedContract, payments: Payment[]): ((month: string) => string[]) => {
  const months: { month: string, cents: number, own: Set<string>, inUse: Set<string> }[] = []
  for (const { booking: { accountId, bookingDate }, cents } of payments) {
    if (!accountId || cents < 0) {
      continue
    }
    let latest = months.at(-1)
    if (latest?.month !== monthOf(bookingDate)) {
      latest = { month: monthOf(bookingDate), cents: 0, own: new Set(), inUse: new Set(latest?.inUse) }
      months.push(latest)
    }
    latest.cents += cents
    latest.own.add(accountId)
    latest.inUse = latest.cents >= rentDueIn(lease, latest.month) * WHOLE_RENT_SHARE ? latest.own : latest.inUse.add(accountId)
  }
  return (month) => {
    const nextIndex = findPartitionIndex(months, (paid) => paid.month < month)
    const next = months[nextIndex]
    const previous = next?.month === month ? next : months[nextIndex - 1]
    return [...previous?.inUse ?? [], ...next?.own ?? []]
  }
}

/** The latest rent that a bank booked for each property, and under null for any. */
const latestRents = ({ bookings }: Books, filings: Filing[]): Map<string | null, Booking> => {
  const latest = new Map<string | null, Booking>()
  bookings.forEach((booking, index) => {
    const filing = filings[index]
    for (const key of filing?.category === 'rent' && booking.accountId ? [filing.propertyId, null] : []) {
      const known = latest.get(key)
      if (!known || booking.bookingDate + booking.accountId > known.bookingDate + known.accountId) {
        latest.set(key, booking)
      }
    }
  })
  return latest
}

/** Tells for each lease which bank data could show that its rent is missing. */
export const leaseCoverage = (books: Books, filings: Filing[]): ((lease: SavedContract, payments: Payment[]) => CoverageIn) => {
  const accounts = books.accounts.filter(({ currency, coverage }) => currency === 'EUR' && coverage.length > 0)
  if (accounts.length === 1) {
    const coverages = accounts.map(({ coverage }) => coverage)
    return () => () => coverages
  }
  const latest = latestRents(books, filings)
  const selectAccounts = memoised((ids: string[]) => accounts.filter(({ id }) => ids.includes(id)), (ids) => ids.join())

  /** Where a tenant who has never paid would most likely pay. */
  const likelyAccounts = ({ propertyId, startDate, enteredOn }: SavedContract): BankAccount[] => {
    const usedSince = addDays(startDate > enteredOn ? startDate : enteredOn, -DISUSED_AFTER_DAYS)
    const inUse = accounts.filter(({ coverage }) => coverage.some(({ to }) => to >= usedSince))
    return [
      inUse.filter((account) => propertyId && account.id === latest.get(propertyId)?.accountId),
      inUse.filter((account) => propertyId && account.propertyId === propertyId),
      inUse.filter((account) => account.id === latest.get(null)?.accountId),
    ].find((found) => found.length > 0) ?? accounts
  }

  return (lease, payments) => {
    const presumed = accounts.length > 0
      ? mergeRanges(likelyAccounts(lease).flatMap(({ coverage }) => coverage))
      // Without any bank data the calendar decides, from the month in which the lease was entered.
      : [{ from: getEarliestRentDay(monthOf(lease.enteredOn)), to: books.today }]
    const paidInto = accountsPaidInto(lease, payments)
    return (month) => {
      const used = selectAccounts(paidInto(month))
      return used.length > 0 ? used.map(({ coverage }) => coverage) : [presumed]
    }
  }
}
