import type { RentPeriod } from '@mietfluss/types'
import type { ContractFacts } from '../books'
import { addDays, addMonths, dayIn, dayOfMonth, daysInMonth, monthOf } from '../calendar'
import { shareOf } from '../money'
import { termIn, totalOf } from '../terms'

/** From this day of a month on, money may be next month's rent. */
export const AHEAD_FROM_DAY = 20

/** The first day on which the rent for `month` normally arrives. */
export const getEarliestRentDay = (month: string): string => dayIn(addMonths(month, -1), AHEAD_FROM_DAY)

const rentPeriodId = (contractId: string, month: string): string => `${contractId}_${month}`

export const splitRentPeriodId = (id: string): { contractId: string, month: string } => {
  const joint = id.lastIndexOf('_')
  return { contractId: id.slice(0, joint), month: id.slice(joint + 1) }
}

export const runsIn = (lease: ContractFacts, month: string): boolean =>
  month >= monthOf(lease.startDate) && (!lease.endDate || month <= monthOf(lease.endDate))

/** Base rent plus utilities, pro rata by days where the lease starts or ends inside the month. */
export const rentDueIn = (lease: ContractFacts, month: string): number => {
  if (!runsIn(lease, month)) {
    return 0
  }
  const days = daysInMonth(month)
  const firstDay = monthOf(lease.startDate) === month ? dayOfMonth(lease.startDate) : 1
  const lastDay = lease.endDate && monthOf(lease.endDate) === month ? dayOfMonth(lease.endDate) : days
  return shareOf(totalOf('lease', termIn(lease.terms, month)), lastDay - firstDay + 1, days)
}

/** Nothing is due before the tenant moves in. */
export const dueDateIn = ({ dueDay, startDate }: ContractFacts, month: string): string =>
  (monthOf(startDate) === month && dayOfMonth(startDate) > dueDay ? startDate : dayIn(month, dueDay))

/** A month of a lease before any money has come. */
export const unpaidPeriod = (lease: ContractFacts, month: string): RentPeriod => {
  const dueDate = dueDateIn(lease, month)
  return {
    id: rentPeriodId(lease.id, month),
    contractId: lease.id,
    propertyId: lease.propertyId,
    tenant: lease.counterparty,
    unit: lease.unit,
    month,
    dueDate,
    deadline: addDays(dueDate, lease.graceDays),
    expectedCents: rentDueIn(lease, month),
    paidCents: 0,
    status: 'expected',
    arrearsCents: 0,
    dataFrom: null,
    dataUntil: null,
    transactionIds: [],
    payments: [],
    manual: false,
  }
}
