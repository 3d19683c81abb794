import type { Part, Term } from '@mietfluss/types'
import type { Booking } from '../books'
import { monthOf } from '../calendar'
import { isSome, lastOf, type Some } from '../collections'
import type { Filing } from '../derived'
import { sumOf } from '../money'
import { getUtilitiesCents, toLeaseParts } from './leaseParts'

/** The part of a booking that pays one month of the lease with these `terms`. */
export interface Allocation {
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

/**
 * Notes on each lease payment the months that it pays, and divides it by their terms. What the owner chose or divided stays.
 * The three lists have the same order.
 */
export const applyAllocations = (bookings: Booking[], filings: Filing[], allocationLists: (Allocation[] | undefined)[]): Filing[] =>
  filings.map((filing, index) => {
    const booking = bookings[index]
    const allocations = allocationLists[index] ?? []
    if (!booking || !isSome(allocations)) {
      return filing
    }
    const rentMonths = allocations.map(({ month, amountCents }) => ({ month, amountCents }))
    return { rentMonths, ...filing, parts: filing.reason.split === 'lease_ratio' ? splitByAllocations(booking, allocations) : filing.parts }
  })
