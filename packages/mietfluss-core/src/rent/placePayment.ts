import { addMonths, dayOfMonth, daysBetween, monthOf, monthsBetween } from '../calendar'
import { shareOf, sumOf } from '../money'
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
/** Banks add their fee to a returned debit, and tenants to the rent that makes up for it. */
export const MAX_RETURN_FEE_CENTS = 1500
const FEE = /geb(?:ü|ue|u)hr|spesen|mahnkosten|r(?:ü|ue|u)cklast|\bfees?\b/i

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
const usuallyPaysAhead = (ledger: LeaseLedger, { booking, next }: Payment, habit: boolean[]): boolean => {
  const recent = habit.slice(-HABIT_PAYMENTS)
  const cameAhead = recent.filter(Boolean).length
  if (cameAhead >= 2 || cameAhead * 2 > recent.length) {
    return true
  }
  const current = ledger.due(monthOf(booking.bookingDate))
  const nextDay = next?.booking.bookingDate
  const keepsToMonthEnd = nextDay !== undefined && monthsBetween(booking.bookingDate, nextDay) === 1 && dayOfMonth(nextDay) >= AHEAD_FROM_DAY
  const takesOver = recent.length === 0 && current.period.month > monthOf(ledger.lease.startDate)
  return (keepsToMonthEnd || BENEFIT_OFFICE.test(booking.counterparty ?? ''))
    && isPastWindow(current, booking.bookingDate)
    && (takesOver || !ledger.isOpen(current, booking.bookingDate))
}

const paysAgainThatMonth = ({ booking, next }: Payment): boolean =>
  next !== null && monthOf(next.booking.bookingDate) === monthOf(booking.bookingDate)

/** The months that a payment is for by its payer's habit or its window. The window of a late due day reaches into the next month. */
const datedDues = (ledger: LeaseLedger, payment: Payment, habit: boolean[]): Due[] => {
  const day = payment.booking.bookingDate
  const month = monthOf(day)
  if (dayOfMonth(day) >= AHEAD_FROM_DAY && usuallyPaysAhead(ledger, payment, habit)) {
    return [ledger.due(addMonths(month, 1))]
  }
  const previous = ledger.due(addMonths(month, -1))
  const mayBePrevious = ledger.isOpen(previous, day) || paysAgainThatMonth(payment)
  return [...mayBePrevious ? [previous] : [], ledger.due(month)].filter((due) => !isPastWindow(due, day))
}

const lacking = (dues: Due[]): number => sumOf(dues, (due) => due.lackingCents)

/** Nobody knows what a month from before the data lacks. It gets what the other named months leave or, of too little, an equal share. */
const payNamed = (ledger: LeaseLedger, payment: Payment, cents: number, named: Due[]): number => {
  const [unseen, seen] = [named.filter((due) => due.dataFrom), named.filter((due) => !due.dataFrom)]
  const unseenCents = cents >= lacking(seen) ? cents - lacking(seen) : shareOf(cents, unseen.length, named.length)
  return ledger.pay(payment, cents - unseenCents + ledger.pay(payment, unseenCents, unseen), seen)
}

/** Pays the months that a payment is plainly meant for, and answers what is left. */
const payPlainly = (ledger: LeaseLedger, payment: Payment, cents: number, habit: boolean[]): number => {
  const month = monthOf(payment.booking.bookingDate)
  const dated = datedDues(ledger, payment, habit)
  const named = namedDues(ledger, payment)
  if (payment.catchesUp) {
    // "Miete und Rate März" is the current rent, and only the rest is for March.
    return cents > Math.max(lacking(named), lacking(dated))
      ? payNamed(ledger, payment, ledger.pay(payment, cents, dated), named)
      : ledger.pay(payment, payNamed(ledger, payment, cents, named), dated.filter(({ period }) => period.month <= month))
  }
  // A text that the data shows only once may be stale all the same, so it takes no whole rent to a month before the data.
  const mayBeStale = habit.length === 0 && !payment.next?.namedMonths.length && !paysAgainThatMonth(payment) && cents === lacking(dated)
  const trusted = named.filter(({ dataFrom, period }) => !(mayBeStale && dataFrom && period.month < month))
  return ledger.pay(payment, payNamed(ledger, payment, cents, trusted), dated)
}

/** Where a late payment or a surplus goes: to a month that it settles to the cent, else to the oldest open ones. */
const otherDues = (ledger: LeaseLedger, day: string, cents: number, isSurplus: boolean): Due[] => {
  const open = ledger.listOpenDues(day)
  const current = ledger.due(monthOf(day))
  const upcoming = dayOfMonth(day) >= AHEAD_FROM_DAY ? ledger.due(addMonths(monthOf(day), 1)) : current
  const exact = [...open, ...open.includes(current) ? [] : [upcoming]].find((due) => due.lackingCents === cents && !due.manual)
  return exact ? [exact] : [...open, ...isSurplus ? [] : [upcoming]]
}

/** Places what is left of a payment after the owner's link, and answers whether it went to the next month. */
export const placePayment = (ledger: LeaseLedger, payment: Payment, cents: number, habit: boolean[]): boolean => {
  const day = payment.booking.bookingDate
  let left = payPlainly(ledger, payment, cents, habit)
  if (left > 0 && left <= MAX_RETURN_FEE_CENTS && FEE.test(payment.booking.remittance)) {
    ledger.repayCharges(left)
  } else if (left > 0) {
    left = ledger.pay(payment, left, otherDues(ledger, day, left, left < payment.cents))
    ledger.carryForward(payment, left)
  }
  return dayOfMonth(day) >= AHEAD_FROM_DAY && ledger.due(addMonths(monthOf(day), 1)).paidBy.has(payment)
}
