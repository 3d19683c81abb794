import { type Account, type BankProblem, type Connection, RENEWAL_NOTICE_DAYS } from '@mietfluss/types'
import type { RemarkProps } from '@/components'
import { formatDay, formatInstant } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Tone } from '@/theme'

/** A connection's accounts or, for null, those without one. */
export const accountsOf = (accounts: Account[], id: string | null): Account[] => accounts.filter(({ connectionId }) => connectionId === id)

/** By the days, since a failing connection can be near its end too. */
const endsSoon = ({ daysLeft }: Connection): boolean => daysLeft <= RENEWAL_NOTICE_DAYS

export const consentToneOf = (connection: Connection): Tone => (endsSoon(connection) ? 'warning' : 'positive')

const MENDED_BY_RENEWAL: BankProblem[] = ['consent_ended', 'account_unavailable', 'too_many_bookings']

export const needsRenewal = (connection: Connection, accounts: Account[]): boolean =>
  endsSoon(connection) || [connection, ...accounts].some(({ problem }) => problem && MENDED_BY_RENEWAL.includes(problem.code))

export const syncStateOf = ({ syncing, lastSyncAt }: Connection, today: string): string => {
  if (syncing) {
    return t('accounts.syncing')
  }
  return lastSyncAt ? t('accounts.lastSync', { time: formatInstant(lastSyncAt, today) }) : t('accounts.neverSynced')
}

export const dataReachOf = ({ dataFrom, dataUntil }: Account): string | undefined =>
  (dataFrom && dataUntil ? t('accounts.dataRange', { from: formatDay(dataFrom), until: formatDay(dataUntil) }) : undefined)

/** Lists the errors and data gaps of `account`, omitting those that `connection` already reports. */
export const getAccountRemarks = (account: Account, today: string, connection?: Connection): RemarkProps[] => {
  const { problem, unreadableCount: count, gaps, currency, lastSyncAt } = account
  const reach = (!connection || connection.status === 'expired') && dataReachOf(account)
  const remarks: RemarkProps[] = []
  if (problem && problem.code !== connection?.problem?.code) {
    remarks.push({ icon: 'alert-circle', tone: 'error', text: problem.message })
    if (lastSyncAt) {
      remarks.push({ icon: 'sync', text: t('accounts.lastSync', { time: formatInstant(lastSyncAt, today) }) })
    }
  }
  if (count > 0) {
    remarks.push({ icon: 'alert-outline', tone: 'warning', text: t('accounts.unreadable', { count }) })
  }
  if (reach) {
    remarks.push({ icon: 'calendar-range-outline', text: reach })
  }
  for (const { from, to } of gaps) {
    remarks.push({ icon: 'calendar-alert-outline', tone: 'warning', text: t('accounts.gap', { from: formatDay(from), to: formatDay(to) }) })
  }
  if (currency !== 'EUR') {
    remarks.push({ icon: 'currency-eur-off', text: t('accounts.foreign', { currency }) })
  }
  return remarks
}
