import type { DayRange } from '@mietfluss/types'
import type { Booking, ContractFacts } from '../books'
import { monthOf, monthsBetween, yearOf } from '../calendar'
import { sole } from '../collections'
import { sumOf } from '../money'
import { mentionsIn, monthsMeant } from '../rent/monthMentions'
import { dueDateIn } from '../rent/period'
import type { Filing } from '../derived'

/** A month that is further from its booking is a standing order's stale text. */
const MAX_NAMED_DISTANCE = 3

/** The "short time" of § 11 EStG around the start of a year. */
const turnInto = (year: number): DayRange => ({ from: `${year - 1}-12-22`, to: `${year}-01-10` })
const isWithin = ({ from, to }: DayRange, day: string): boolean => from <= day && day <= to

/** The days whose bookings can count for a year. */
export const reportDays = (year: number): DayRange => ({ from: turnInto(year).from, to: turnInto(year + 1).to })

/** The month that a regular payment is for, provided that it was due within the turn of the year. */
const monthDueWithin = (turn: DayRange, booking: Booking, filing: Filing, contract: ContractFacts | undefined): string | null => {
  const named = sole(monthsMeant(mentionsIn(booking.remittance), booking.bookingDate)
    .filter((month) => Math.abs(monthsBetween(booking.bookingDate, month)) <= MAX_NAMED_DISTANCE))
  if (!contract) {
    // A running cost that is collected by direct debit is booked when it is due.
    return filing.category === 'operating_cost' && !filing.repair && (booking.mandateId ?? booking.creditorId) ? named : null
  }
  const dueMonth = [turn.from, turn.to].map(monthOf).find((month) => isWithin(turn, dueDateIn(contract, month))) ?? null
  if (contract.type === 'loan') {
    // Interest is charged after the time that it is for, and never collected ahead.
    return dueMonth && dueMonth <= booking.bookingDate ? named ?? dueMonth : null
  }
  return named && named !== dueMonth ? null : dueMonth
}

/**
 * The part of a booking that counts for the neighbouring year: regular items belong to the year that they are for,
 * if they are both due and paid between 22 December and 10 January (§ 11 EStG).
 */
export const movedShare = (booking: Booking, filing: Filing, contract: ContractFacts | undefined): { taxYear: number, cents: number } => {
  const { bookingDate, amountCents } = booking
  const year = yearOf(bookingDate)
  const taxYear = isWithin(turnInto(year), bookingDate) ? year - 1 : year + 1
  const turn = turnInto(Math.max(year, taxYear))
  if (!isWithin(turn, bookingDate) || filing.role === 'extra' || filing.category === 'other' || filing.category === 'unassigned') {
    return { taxYear, cents: 0 }
  }
  if (contract && filing.rentMonths) {
    const moved = filing.rentMonths.filter(({ month }) => yearOf(month) === taxYear && isWithin(turn, dueDateIn(contract, month)))
    return { taxYear, cents: sumOf(moved, (share) => share.amountCents) }
  }
  const month = monthDueWithin(turn, booking, filing, contract)
  return { taxYear, cents: month && yearOf(month) === taxYear ? amountCents : 0 }
}
