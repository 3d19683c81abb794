import type { Part } from '@mietfluss/types'
import type { Books } from '../books'
import { monthOf } from '../calendar'
import { flatMap, groupBy } from '../collections'
import type { Filing, Rent } from '../derived'
import { sumOf } from '../money'
import { leaseParts } from './leaseParts'

const joinParts = (parts: Part[]): Part[] =>
  (['rent', 'utilities'] as const)
    .map((category) => ({ category, amountCents: sumOf(parts, (part) => (part.category === category ? part.amountCents : 0)) }))
    .filter(({ amountCents }) => amountCents !== 0)

/** Notes on each lease payment the months that it pays, and divides it by their terms. What the owner chose or divided stays. */
export const applyRent = (books: Books, filings: Filing[], rent: Rent): Filing[] => {
  if (rent.periods.length === 0) {
    return filings
  }
  const terms = new Map(books.contracts.map((contract) => [contract.id, contract.terms]))
  const shares = flatMap(rent.periods, ({ contractId, month, payments }) =>
    payments.map(({ transactionId, amountCents }) => ({ transactionId, contractId, month, amountCents })))
  const paidMonths = groupBy(shares.filter(({ amountCents }) => amountCents !== 0), (share) => share.transactionId)

  return filings.map((filing, index) => {
    const booking = books.bookings[index]
    const paid = booking && paidMonths.get(booking.id)
    if (!paid) {
      return filing
    }
    const rentMonths = paid.map(({ month, amountCents }) => ({ month, amountCents }))
    if (filing.reason.split !== 'lease_ratio') {
      return { rentMonths, ...filing }
    }
    const carriedCents = booking.amountCents - sumOf(paid, ({ amountCents }) => amountCents)
    const carried = paid.slice(-1).map(({ contractId }) => ({ contractId, month: monthOf(booking.bookingDate), amountCents: carriedCents }))
    const parts = flatMap([...paid, ...carried], ({ contractId, month, amountCents }) => leaseParts(terms.get(contractId) ?? [], month, amountCents))
    return { rentMonths, ...filing, parts: joinParts(parts) }
  })
}
