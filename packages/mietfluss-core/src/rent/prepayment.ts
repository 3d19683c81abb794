import type { SavedContract } from '../books'
import { addDays, addMonths, dayIn, dayOfMonth, monthNumber, monthOf } from '../calendar'
import type { Payment } from './payments'
import { AHEAD_FROM_DAY, getEarliestRentDay, rentDueIn } from './period'

/** An advance payment that the bank data does not contain, inferred from the tenant's first known payment. */
export interface Prepayment {
  earliestDay: string
  lastMonth: string
}

/** Quarterly, half-yearly and yearly rent. */
const PREPAID_MONTH_COUNTS = [3, 6, 12]
/** Weekends and holidays shift a booking by up to this many days. */
const BOOKING_TOLERANCE_DAYS = 4

/** The number of months that a payment without named months pays in advance, from `firstMonth` on. 0 if it may pay arrears. */
const countPrepaidMonths = (lease: SavedContract, { cents, next }: Payment, firstMonth: string): number => {
  const monthCount = PREPAID_MONTH_COUNTS.find((count) => count * rentDueIn(lease, firstMonth) === cents) ?? 0
  const startsQuarter = monthNumber(firstMonth) % 3 === 0
  const isPeriodic = next ? next.booking.bookingDate >= getEarliestRentDay(addMonths(firstMonth, monthCount)) : startsQuarter
  return isPeriodic ? monthCount : 0
}

/** If the first known payment is for future months, the payment before it is assumed to have been too, one interval earlier. */
export const inferPreviousPrepayment = (lease: SavedContract, [firstPayment]: Payment[]): Prepayment | null => {
  if (!firstPayment || firstPayment.catchesUp) {
    return null
  }
  const { booking: { bookingDate }, namedMonths } = firstPayment
  const bookingMonth = monthOf(bookingDate)
  const firstMonth = namedMonths[0] ?? addMonths(bookingMonth, Number(dayOfMonth(bookingDate) >= AHEAD_FROM_DAY))
  const monthCount = namedMonths.length || countPrepaidMonths(lease, firstPayment, firstMonth)
  if (firstMonth < bookingMonth || addMonths(firstMonth, monthCount - 1) <= bookingMonth) {
    return null
  }
  const expectedDay = dayIn(addMonths(bookingMonth, -monthCount), dayOfMonth(bookingDate))
  return { earliestDay: addDays(expectedDay, -BOOKING_TOLERANCE_DAYS), lastMonth: addMonths(firstMonth, -1) }
}

/** The bank data must begin by this day to show that the rent for `month` is missing. */
export const getEarliestPaymentDay = (month: string, prepayment: Prepayment | null): string => {
  const regularDay = getEarliestRentDay(month)
  return prepayment && month <= prepayment.lastMonth && prepayment.earliestDay < regularDay ? prepayment.earliestDay : regularDay
}
