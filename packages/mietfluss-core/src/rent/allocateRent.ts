import type { Books } from '../books'
import { addMonths, monthOf } from '../calendar'
import type { Filing, Rent } from '../derived'
import { leaseCoverage } from './bankData'
import { LeaseLedger } from './LeaseLedger'
import { type Payment, paymentsByLease } from './payments'
import { isPastWindow, placePayment } from './placePayment'
import { placeReturn } from './placeReturn'
import { inferPreviousPrepayment } from './prepayment'

/** How many of a lease's latest payments a return may reverse. */
const REVERSIBLE_PAYMENTS = 24

/** The owner's links come first. The other money then finds its month in the order in which it came. */
const placeAll = (ledger: LeaseLedger, payments: Payment[]): void => {
  const unlinked = payments.map((payment) => {
    const { cents, linkedMonth } = payment
    return { payment, cents: linkedMonth && cents > 0 ? ledger.pay(payment, cents, [ledger.due(linkedMonth)]) : cents }
  })
  const habits = new Map<string, boolean[]>()
  let reversible: Payment[] = []
  for (const { payment, cents } of unlinked) {
    const day = payment.booking.bookingDate
    if (cents < 0) {
      const reversed = placeReturn(ledger, payment, reversible)
      reversible = reversible.filter((earlier) => earlier !== reversed)
      continue
    }
    if (ledger.hasSurplus) {
      ledger.spendSurplus(ledger.openOn(day).filter((due) => isPastWindow(due, day)))
    }
    const habit = habits.get(payment.payer) ?? []
    habit.push(placePayment(ledger, payment, cents, habit))
    habits.set(payment.payer, habit)
    reversible = [...reversible.slice(1 - REVERSIBLE_PAYMENTS), payment]
  }
}

/** What was carried forward pays the months that have begun, and the next one only in full. */
const spendCredit = (ledger: LeaseLedger, today: string): void => {
  ledger.spendSurplus(ledger.openOn(today))
  for (const due of [monthOf(today), addMonths(monthOf(today), 1)].map((month) => ledger.due(month))) {
    if (!due.manual && due.lackingCents <= ledger.creditCents) {
      ledger.spendSurplus([due])
    }
  }
}

/** Says for each saved lease and month what was due, what paid it, and whether bank data shows it to be missing. */
export const allocateRent = (books: Books, filings: Filing[]): Rent => {
  if (!books.contracts.some(({ type }) => type === 'lease')) {
    return { periods: [], credits: [] }
  }
  const coverageOf = leaseCoverage(books, filings)
  const deleted = new Set(books.properties.filter((property) => property.deleted).map(({ id }) => id))
  const ledgers = [...paymentsByLease(books, filings)].map(([lease, payments]) => {
    const marked = books.rentChoices.filter(({ contractId, manual }) => manual && contractId === lease.id).map(({ month }) => month)
    const shown = lease.propertyId && deleted.has(lease.propertyId) ? { ...lease, propertyId: null } : lease
    const ledger = new LeaseLedger(shown, coverageOf(lease, payments), inferPreviousPrepayment(lease, payments), new Set(marked), books.today)
    placeAll(ledger, payments)
    spendCredit(ledger, books.today)
    return ledger
  })
  return {
    periods: ledgers.flatMap((ledger) => ledger.periods()),
    credits: ledgers.map(({ lease, creditCents }) => ({ contractId: lease.id, creditCents })),
  }
}
