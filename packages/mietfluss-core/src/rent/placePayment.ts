import { addMonths, dayOfMonth, daysBetween, monthOf, monthsBetween } from '../calendar'
import { sumOf } from '../money'
import type { Due, LeaseLedger } from './LeaseLedger'
import type { Payment } from './payments'
import { AHEAD_FROM_DAY } from './period'

/** A payment up to this many days after the due date is that month's. */
const WINDOW_DAYS = 10
/** Further from its booking, a named month that is not known to be open is a slip, such as last year's date in January. */
const NAMED_MONTHS = { back: 6, ahead: 12 }
const HABIT_PAYMENTS = 6
/** Housing benefit is paid in advance. */
const BENEFIT_OFFICE = /jobcenter|bundesagentur|sozialamt/i

export const isPastWindow = ({ period }: Due, day: string): boolean => daysBetween(period.dueDate, day) > WINDOW_DAYS

export const namedDues = (ledger: LeaseLedger, { booking: { bookingDate }, namedMonths }: Payment): Due[] =>
  namedMonths.map((month) => ledger.due(month)).filter((due) => {
    const offset = monthsBetween(bookingDate, due.period.month)
    return ledger.isOpen(due, bookingDate) || (offset >= -NAMED_MONTHS.back && offset < NAMED_MONTHS.ahead)
  })

/**
 * `habit` says of the payer's earlier payments whether each came ahead. Two of the last six are enough, as weekends push a
 * standing order for the month's last day into the next. A habit that only begins shows in the payment that follows.
 */
const usuallyPaysAhead = (ledger: LeaseLedger, { booking, followedOn }: Payment, habit: boolean[]): boolean => {
  const recent = habit.slice(-HABIT_PAYMENTS)
  const cameAhead = recent.filter(Boolean).length
  if (cameAhead >= 2 || cameAhead * 2 > recent.length) {
    return true
  }
  const current = ledger.due(monthOf(booking.bookingDate))
  const keepsToMonthEnd = followedOn !== null && monthsBetween(booking.bookingDate, followedOn) === 1 && dayOfMonth(followedOn) >= AHEAD_FROM_DAY
  const takesOver = recent.length === 0 && current.period.month > monthOf(ledger.lease.startDate)
  return (keepsToMonthEnd || BENEFIT_OFFICE.test(booking.counterparty ?? ''))
    && isPastWindow(current, booking.bookingDate)
    && (takesOver || !ledger.isOpen(current, booking.bookingDate))
}

/** The months in whose window a payment falls. That of a late due day reaches into the next month. */
const windowDues = (ledger: LeaseLedger, { booking: { bookingDate }, followedOn }: Payment): Due[] => {
  const month = monthOf(bookingDate)
  const previous = ledger.due(addMonths(month, -1))
  const paysAgain = followedOn !== null && monthOf(followedOn) === month
  return [...ledger.isOpen(previous, bookingDate) || paysAgain ? [previous] : [], ledger.due(month)].filter((due) => !isPastWindow(due, bookingDate))
}

/** The months that a payment is plainly meant for, by its text, its payer's habit or its date. */
const plainDues = (ledger: LeaseLedger, payment: Payment, habit: boolean[]): Due[] => {
  const { booking: { bookingDate }, cents } = payment
  const ahead = dayOfMonth(bookingDate) >= AHEAD_FROM_DAY && usuallyPaysAhead(ledger, payment, habit)
  const dated = ahead ? [ledger.due(addMonths(monthOf(bookingDate), 1))] : windowDues(ledger, payment)
  const named = namedDues(ledger, payment)
  const lacking = (dues: Due[]): number => sumOf(dues, (due) => due.lackingCents)
  if (payment.catchesUp) {
    // "Miete und Rate März" is this month's rent, and only the rest is for March.
    return cents > Math.max(lacking(named), lacking(dated)) ? [...dated, ...named] : [...named, ...ahead ? [] : dated]
  }
  // A payer's only booking cannot show whether its text is stale, so it does not pay a month from before the data.
  const alone = habit.length === 0 && !payment.followedOn && cents === lacking(dated)
  return [...named.filter((due) => !(alone && due.dataFrom && due.period.month < monthOf(bookingDate))), ...dated]
}

/** Where a late payment or a surplus goes: to a month that it settles to the cent, else to the oldest open ones. */
const otherDues = (ledger: LeaseLedger, day: string, cents: number, isSurplus: boolean): Due[] => {
  const open = ledger.openOn(day)
  const current = ledger.due(monthOf(day))
  const upcoming = dayOfMonth(day) >= AHEAD_FROM_DAY ? ledger.due(addMonths(monthOf(day), 1)) : current
  const exact = [...open, ...open.includes(current) ? [] : [upcoming]].find((due) => due.lackingCents === cents && !due.manual)
  return exact ? [exact] : [...open, ...isSurplus ? [] : [upcoming]]
}

/** Places what is left of a payment after the owner's link, and answers whether it went to the next month. */
export const placePayment = (ledger: LeaseLedger, payment: Payment, cents: number, habit: boolean[]): boolean => {
  const day = payment.booking.bookingDate
  let left = ledger.pay(payment, cents, plainDues(ledger, payment, habit))
  if (left > 0) {
    left = ledger.pay(payment, left, otherDues(ledger, day, left, left < payment.cents))
    ledger.carryForward(payment, left)
  }
  return dayOfMonth(day) >= AHEAD_FROM_DAY && ledger.due(addMonths(monthOf(day), 1)).paidBy.has(payment)
}
