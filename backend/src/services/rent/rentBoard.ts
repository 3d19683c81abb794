import { addMonths, monthOf } from '@mietfluss/core/calendar'
import { mostUrgentFirst, summariseRent } from '@mietfluss/core/rent/overview'
import { runsIn, unpaidPeriod } from '@mietfluss/core/rent/period'
import type { RentBoard, RentPeriod, RentQuery } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import { pageFrom } from '../../utils/paging'
import { deriveIfStale } from '../books/changeBooks'
import { syncStaleConnections } from '../connections/sync'
import { listLeases } from './leases'

const SYNC_WAIT_MS = 5000

/** A month's periods, and the unpaid ones of all months. */
const loadPeriods = async (owner: Owner, month: string): Promise<RentPeriod[]> =>
  (await owner.rentPeriods.find({ $or: [{ 'value.month': month }, { 'value.status': { $ne: 'paid' } }] })).map(({ value }) => value)

/** Where a deadline has passed since the last sync, the bank is asked before the rent is judged. */
const periodsAsOfNow = async (owner: Owner, month: string, ownerIp: string): Promise<RentPeriod[]> => {
  await deriveIfStale(owner)
  const periods = await loadPeriods(owner, month)
  if (!periods.some(({ dataUntil }) => dataUntil)) {
    return periods
  }
  await syncStaleConnections(owner, ownerIp, SYNC_WAIT_MS)
  return loadPeriods(owner, month)
}

/** Beyond next month, a period is stored only once something is paid or marked for it. */
const withLaterPeriods = async (owner: Owner, month: string, stored: RentPeriod[]): Promise<RentPeriod[]> => {
  if (month <= addMonths(monthOf(owner.context.clock.today()), 1)) {
    return stored
  }
  const running = (await listLeases(owner)).filter((lease) => runsIn(lease, month))
  return running.map((lease) => stored.find(({ contractId }) => contractId === lease.id) ?? unpaidPeriod(lease, month))
}

export const getRentBoard = async (owner: Owner, query: RentQuery, ownerIp: string): Promise<RentBoard> => {
  const { month = monthOf(owner.context.clock.today()), ...page } = query
  const stored = await periodsAsOfNow(owner, month, ownerIp)
  const periods = await withLaterPeriods(owner, month, stored.filter((period) => period.month === month))
  return {
    ...pageFrom(periods.sort(mostUrgentFirst), page),
    ...summariseRent(periods),
    earlierOpen: stored.filter((period) => period.month < month && period.arrearsCents > 0)
      .sort((a, b) => a.month.localeCompare(b.month) || mostUrgentFirst(a, b)),
  }
}
