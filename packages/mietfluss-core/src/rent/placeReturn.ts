import { dayOfMonth, monthOf } from '../calendar'
import type { Due, LeaseLedger } from './LeaseLedger'
import type { Payment } from './payments'
import { AHEAD_FROM_DAY } from './period'
import { MAX_RETURN_FEE_CENTS, namedDues } from './placePayment'

/** A payment made twice was meant for a month that it did not pay. */
const wasMeantFor = (payment: Payment, { period: { month }, paidBy }: Due): boolean => {
  const { booking: { bookingDate }, namedMonths } = payment
  const byDate = monthOf(bookingDate) === month && dayOfMonth(bookingDate) < AHEAD_FROM_DAY
  return paidBy.has(payment) || (namedMonths.length > 0 ? namedMonths.includes(month) : byDate)
}

/** The latest payment of about the returned amount, preferring one for a month that the return names. */
const reversedPayment = (refund: Payment, earlier: Payment[], named: Due[]): Payment | undefined => {
  const alike = earlier.filter(({ cents }) => cents <= -refund.cents && -refund.cents - cents <= MAX_RETURN_FEE_CENTS)
  return alike.findLast((payment) => named.some((due) => wasMeantFor(payment, due)))
    ?? alike.findLast(({ payer }) => payer === refund.payer)
    ?? alike.at(-1)
}

/**
 * A returned debit or a refund takes back a surplus first, and then reopens its month. Answers the one of the
 * `earlier` payments that it reverses.
 */
export const placeReturn = (ledger: LeaseLedger, refund: Payment, earlier: Payment[]): Payment | undefined => {
  let left = -refund.cents
  if (refund.linkedMonth) {
    left -= ledger.reopen(refund, left, ledger.due(refund.linkedMonth))
  }
  left -= ledger.takeSurplus(left)

  const named = namedDues(ledger, refund)
  const reversed = reversedPayment(refund, earlier, named)
  const feeCents = reversed ? Math.min(left, -refund.cents - reversed.cents) : 0
  left -= feeCents
  if (reversed) {
    left -= ledger.reopenNewestDues(refund, left, reversed)
  }

  const own = named[0] ?? ledger.due(monthOf(refund.booking.bookingDate))
  if (own.dataFrom && own.period.expectedCents > 0) {
    // The payment came before the data begins.
    left += ledger.post(own, refund, -left)
  }
  for (const due of named) {
    left -= ledger.reopen(refund, left, due)
  }
  left -= ledger.reopenNewestDues(refund, left)
  ledger.charge(left + feeCents)
  return reversed
}
