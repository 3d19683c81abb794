import { type LeaseAccount, RENT_STATUSES, type RentBoard, type RentPeriod, type RentSummary } from '@mietfluss/types'
import { groupBy } from '../collections'
import { sumOf } from '../money'

const urgency = ({ status }: RentPeriod): number => RENT_STATUSES.indexOf(status)

export const mostUrgentFirst = (a: RentPeriod, b: RentPeriod): number =>
  urgency(a) - urgency(b) || a.dueDate.localeCompare(b.dueDate) || b.arrearsCents - a.arrearsCents
  || a.tenant.localeCompare(b.tenant, 'de') || a.id.localeCompare(b.id)

const summaryOf = (periods: RentPeriod[]): RentSummary => {
  const counts = { overdue: 0, partial: 0, expected: 0, paid: 0 }
  for (const { status } of periods) {
    counts[status] += 1
  }
  return { expectedCents: sumOf(periods, (period) => period.expectedCents), paidCents: sumOf(periods, (period) => period.paidCents), counts }
}

/** One month's totals, for the portfolio and for each property. */
export const summariseRent = (periods: RentPeriod[]): Pick<RentBoard, 'summary' | 'byProperty'> => ({
  summary: summaryOf(periods),
  byProperty: Object.fromEntries([...groupBy(periods, (period) => period.propertyId)].map(([id, own]) => [id, summaryOf(own)])),
})

/** A month that has not begun is listed only once something is paid for it. Nothing is due before its due date. */
export const leaseAccountOf = (contractId: string, periods: RentPeriod[], creditCents: number, today: string): LeaseAccount => ({
  contractId,
  periods: periods.filter(({ month, paidCents }) => month <= today || paidCents > 0).sort((a, b) => b.month.localeCompare(a.month)),
  dueCents: sumOf(periods, ({ dueDate, expectedCents, paidCents }) => (dueDate <= today ? expectedCents : paidCents)),
  paidCents: sumOf(periods, (period) => period.paidCents),
  arrearsCents: sumOf(periods, (period) => period.arrearsCents),
  creditCents: Math.max(0, creditCents),
})
