import type { Part, Term } from '@mietfluss/types'
import type { Booking, Books } from '../books'
import { monthOf } from '../calendar'
import { addTo, lastOf, type Some } from '../collections'
import type { Filing, Rent } from '../derived'
import { sumOf } from '../money'
import { getUtilitiesCents, toLeaseParts } from './leaseParts'

/** The part of a booking that pays one month of the lease with these `terms`. */
interface Allocation {
  terms: Term[]
  month: string
  amountCents: number
}

/** The amount that no month has taken is divided by the terms of the booking's own month. */
const splitByAllocations = ({ amountCents, bookingDate }: Booking, allocations: Some<Allocation>): Part[] => {
  const carriedCents = amountCents - sumOf(allocations, (allocation) => allocation.amountCents)
  const utilitiesCents = sumOf(allocations, (allocation) => getUtilitiesCents(allocation.terms, allocation.month, allocation.amountCents))
    + getUtilitiesCents(lastOf(allocations).terms, monthOf(bookingDate), carriedCents)
  return toLeaseParts(amountCents, utilitiesCents)
}

/** Notes on each lease payment the months that it pays, and divides it by their terms. What the owner chose or divided stays. */
export const applyRent = (books: Books, filings: Filing[], rent: Rent): Filing[] => {
  if (rent.periods.length === 0) {
    return filings
  }
  const termsByContract = new Map(books.contracts.map((contract) => [contract.id, contract.terms]))
  const allocationsByBooking = new Map<string, Some<Allocation>>()
  rent.periods.forEach(({ contractId, month, payments }) => {
    for (const { transactionId, amountCents } of payments) {
      if (amountCents !== 0) {
        addTo(allocationsByBooking, transactionId, { terms: termsByContract.get(contractId) ?? [], month, amountCents })
      }
    }
  })

  return filings.map((filing, index) => {
    const booking = books.bookings[index]
    const allocations = booking && allocationsByBooking.get(booking.id)
    if (!allocations) {
      return filing
    }
    const rentMonths = allocations.map(({ month, amountCents }) => ({ month, amountCents }))
    return { rentMonths, ...filing, parts: filing.reason.split === 'lease_ratio' ? splitByAllocations(booking, allocations) : filing.parts }
  })
}
