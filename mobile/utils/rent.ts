import { monthOf } from '@mietfluss/core/calendar'
import { groupBy } from '@mietfluss/core/collections'
import { parseTypedAmount, sumOf } from '@mietfluss/core/money'
import { runsIn } from '@mietfluss/core/rent/period'
import type { Contract, LeaseAccount, Property, RentCandidate, RentPayment, RentPeriod, RentSummary } from '@mietfluss/types'
import { dotted, formatDay, formatMoney, formatMonth, formatPercent } from '@/lang/format'
import { t } from '@/lang/i18n'

/** `Ahornsteig 12, ground floor` */
export const placeOf = ({ propertyId, unit }: Pick<RentPeriod, 'propertyId' | 'unit'>, properties: Property[] = []): string =>
  [properties.find(({ id }) => id === propertyId)?.name, unit].filter(Boolean).join(', ')

/** Omits the property name when it would repeat on every card: several leases, and only one property. */
export const formatBoardLocation = (period: RentPeriod, periodCount: number, properties: Property[] = []): string =>
  (periodCount > 1 && properties.length === 1 ? period.unit ?? '' : placeOf(period, properties))

/** Sums the payments whose booking date lies outside the month that they pay. Cash flow counts them by booking date. */
export const sumPaymentsFromOtherMonths = (periods: RentPeriod[]): number => sumOf(
  periods.flatMap(({ month, payments }) => payments.filter(({ bookingDate }) => monthOf(bookingDate) !== month)),
  ({ amountCents }) => amountCents,
)

export const needsAttention = ({ status }: RentPeriod): boolean => status === 'overdue' || status === 'partial'

export const inArrears = ({ arrearsCents }: RentPeriod): boolean => arrearsCents > 0

export const arrearsOf = (periods: RentPeriod[]): number => sumOf(periods, ({ arrearsCents }) => arrearsCents)

export const linkedIdsOf = ({ payments }: RentPeriod): string[] => payments.flatMap(({ linked, transactionId }) => (linked ? transactionId : []))

/** `8 Dec · “Miete Dezember”` */
export const paymentLineOf = ({ bookingDate, remittance, counterparty }: RentPayment): string =>
  dotted(formatDay(bookingDate, 'short'), remittance ? t('rent.quoted', { text: remittance }) : counterparty)

/** Why a month whose day has passed is still only expected. */
export const dataLimitOf = ({ status, dataFrom, dataUntil }: RentPeriod): string | null => {
  if (status === 'paid') {
    return null
  }
  return (dataUntil && t('rent.dataUntil', { day: formatDay(dataUntil) })) ?? (dataFrom && t('rent.dataFrom', { day: formatDay(dataFrom) }))
}

export const openAmountOf = ({ expectedCents, paidCents }: Omit<RentSummary, 'counts'>): string =>
  (paidCents < expectedCents ? t('rent.open', { amount: formatMoney(expectedCents - paidCents) }) : t('rent.nothingOpen'))

/** Counts the leases that run in `month` but have no period in `periods`, so that their rent status is unknown. */
export const countUnlistedLeases = (contracts: Contract[], periods: RentPeriod[], month: string): number => {
  const listedIds = new Set(periods.map(({ contractId }) => contractId))
  return contracts.filter((contract) => contract.type === 'lease' && runsIn(contract, month) && !listedIds.has(contract.id)).length
}

/** True for a lease that has started but has no periods, so that its balance is unknown. */
export const lacksBankData = ({ startDate }: Contract, periods: RentPeriod[], today: string): boolean => periods.length === 0 && startDate <= today

/** The percentage is rounded down, so that it reads 100% only when nothing is open. */
export const collectionOf = ({ expectedCents, paidCents, counts }: RentSummary): { share: number, paid: string, open: string } => {
  const percent = expectedCents > 0 ? Math.min(100, Math.floor((100 * paidCents) / expectedCents)) : 0
  const count = sumOf(Object.values(counts), Number)
  return {
    share: percent / 100,
    paid: count > 0 ? t('rent.leasesPaid', { percent: formatPercent(percent), paid: counts.paid, count }) : '',
    open: openAmountOf({ expectedCents, paidCents }),
  }
}

export const arrearsByLease = (periods: RentPeriod[]): { contractId: string, tenant: string, months: string, cents: number }[] =>
  [...groupBy(periods, ({ contractId }) => contractId)].map(([contractId, own]) => {
    const month = formatMonth(own[0].month)
    const months = own.length > 1 ? t('rent.earlier.months', { count: own.length, month }) : month
    return { contractId, tenant: own[0].tenant, months, cents: arrearsOf(own) }
  })

export const balanceOf = ({ arrearsCents, creditCents }: LeaseAccount): { kind: 'arrears' | 'credit' | 'settled', cents: number } => {
  if (arrearsCents > 0) {
    return { kind: 'arrears', cents: arrearsCents }
  }
  return { kind: creditCents > 0 ? 'credit' : 'settled', cents: creditCents }
}

export const candidatesMatching = (candidates: RentCandidate[], search: string): RentCandidate[] => {
  const words = search.toLowerCase().split(' ')
  const cents = parseTypedAmount(search)
  return candidates.filter(({ counterparty, remittance, amountCents }) =>
    amountCents === cents || words.every((word) => `${counterparty ?? ''} ${remittance}`.toLowerCase().includes(word)))
}
