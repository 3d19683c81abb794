import type { Books } from '../books'
import { addMonths, monthOf } from '../calendar'
import { groupBy } from '../collections'
import type { Filing, Rent } from '../derived'
import { type Allocation, applyAllocations } from './applyAllocations'
import { leaseCoverage } from './bankData'
import { completePeriod, LeaseLedger } from './LeaseLedger'
import { buildPayments, groupSharesByLease, type Payment } from './payments'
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
    // A return may have reopened the linked month since the links were placed.
    const remainingCents = payment.linkedMonth ? ledger.pay(payment, cents, [ledger.due(payment.linkedMonth)]) : cents
    if (ledger.hasSurplus) {
      ledger.spendSurplus(ledger.listOpenDues(day).filter((due) => isPastWindow(due, day)))
    }
    const habit = habits.get(payment.payer) ?? []
    habit.push(placePayment(ledger, payment, remainingCents, habit))
    habits.set(payment.payer, habit)
    reversible = [...reversible.slice(1 - REVERSIBLE_PAYMENTS), payment]
  }
}

/** What was carried forward pays the months that have begun, and the next one only in full. */
const spendCredit = (ledger: LeaseLedger, today: string): void => {
  ledger.spendSurplus(ledger.listOpenDues(today))
  for (const due of [monthOf(today), addMonths(monthOf(today), 1)].map((month) => ledger.due(month))) {
    if (!due.manual && due.lackingCents <= ledger.creditCents) {
      ledger.spendSurplus([due])
    }
  }
}

/**
 * Says for each saved lease and month what was due, what paid it, and whether bank data shows it to be missing.
 * The returned `filings` have the months that each lease payment pays.
 */
export const allocateRent = (books: Books, filings: Filing[]): Rent & { filings: Filing[] } => {
  const { periods, credits }: Rent = { periods: [], credits: [] }
  const leases = books.contracts.filter(({ type }) => type === 'lease')
  if (leases.length === 0) {
    return { periods, credits, filings }
  }
  const getCoverage = leaseCoverage(books, filings)
  const deletedIds = new Set(books.properties.filter(({ deleted }) => deleted).map(({ id }) => id))
  const sharesByLease = groupSharesByLease(books, leases, filings)
  const manualChoices = groupBy(books.rentChoices, ({ contractId, manual }) => (manual ? contractId : null))
  const allocations = new Array<Allocation[] | undefined>(filings.length)
  // One lease at a time, so that its payments and ledger are garbage before the next lease begins.
  for (const lease of leases) {
    const payments = buildPayments(lease, sharesByLease.get(lease) ?? [])
    const markedMonths = new Set(manualChoices.get(lease.id)?.map(({ month }) => month))
    const shownLease = lease.propertyId && deletedIds.has(lease.propertyId) ? { ...lease, propertyId: null } : lease
    const ledger = new LeaseLedger(shownLease, getCoverage(lease, payments), inferPreviousPrepayment(lease, payments), markedMonths, books.today)
    placeAll(ledger, payments)
    spendCredit(ledger, books.today)
    credits.push({ contractId: lease.id, creditCents: ledger.creditCents })
    for (const due of ledger.allDues()) {
      periods.push(completePeriod(due, books.today))
      due.paidBy.forEach((amountCents, { bookingIndex }) => {
        if (amountCents !== 0) {
          allocations[bookingIndex] = (allocations[bookingIndex] ?? []).concat([{ terms: lease.terms, month: due.period.month, amountCents }])
        }
      })
    }
  }
  return { periods, credits, filings: applyAllocations(books.bookings, filings, allocations) }
}
