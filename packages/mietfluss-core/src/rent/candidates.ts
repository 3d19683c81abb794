import type { RentCandidate, RentPeriod } from '@mietfluss/types'
import type { Booking } from '../books'
import { daysBetween } from '../calendar'
import { distinct } from '../collections'
import type { Filing } from '../derived'

const NEAR_DAYS = 25
const LIKELY_FROM_POINTS = 3

const namePartsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}{3,}/gu) ?? []

const indexByLinkedTransaction = (periods: RentPeriod[]): Map<string, RentCandidate['linkedPeriod']> =>
  new Map(periods.flatMap(({ id, payments }) => {
    const transactionIds = payments.filter(({ linked }) => linked).map(({ transactionId }) => transactionId)
    return transactionIds.map((transactionId) => [transactionId, { id, transactionIds }])
  }))

/**
 * The bookings that could be linked to `period`, the likeliest first. Those that it already counts in full are left out.
 * `linkedPeriods` are all periods that have a link.
 */
export const rankRentCandidates = (period: RentPeriod, filed: { booking: Booking, filing: Filing }[], linkedPeriods: RentPeriod[]): RentCandidate[] => {
  const periodsByTransactionId = indexByLinkedTransaction(linkedPeriods)
  const surname = namePartsOf(period.tenant).at(-1) ?? ''
  const counted = ({ id, amountCents }: Booking): boolean =>
    period.payments.some((payment) => payment.transactionId === id && (payment.linked || payment.amountCents === amountCents))

  return filed.filter(({ booking }) => !counted(booking)).map(({ booking, filing }) => {
    const { id: transactionId, bookingDate, counterparty, remittance, amountCents } = booking
    const distance = Math.abs(daysBetween(period.dueDate, bookingDate))
    const fromTenant = filing.contractId === period.contractId || namePartsOf(`${counterparty ?? ''} ${remittance}`).includes(surname)
    const fitsAmount = amountCents === period.expectedCents || amountCents === period.expectedCents - period.paidCents
    const paysOtherRent = filing.contractId === period.contractId ? Boolean(filing.rentMonths) : filing.contractId !== null
    const points = 3 * Number(fromTenant) + 2 * Number(fitsAmount) + Number(distance <= NEAR_DAYS) - 3 * Number(paysOtherRent)
    const paysMonths = distinct(filing.rentMonths?.map(({ month }) => month) ?? [])
      .filter((month) => month !== period.month || filing.contractId !== period.contractId)
    const linkedPeriod = periodsByTransactionId.get(transactionId) ?? null
    return { points, distance, candidate: { transactionId, bookingDate, counterparty, remittance, amountCents, linked: false, paysMonths, linkedPeriod } }
  })
    .sort((a, b) => b.points - a.points || a.distance - b.distance)
    .map(({ points, candidate }) => ({ ...candidate, likely: points >= LIKELY_FROM_POINTS }))
}
