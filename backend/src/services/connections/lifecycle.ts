import { dayAt, daysBetween } from '@mietfluss/core/calendar'
import { type ConnectionStatus, RENEWAL_NOTICE_DAYS } from '@mietfluss/types'
import type { ConnectionRow } from '../../models/Connection'
import { raiseAlert } from '../alerts/raiseAlert'
import type { LockedBooks } from '../books/lockBooks'

export const daysLeft = ({ consentExpiresAt, problem }: ConnectionRow, today: string): number =>
  (problem === 'consent_ended' ? 0 : Math.max(0, daysBetween(today, dayAt(consentExpiresAt))))

export const needsRenewal = (connection: ConnectionRow, today: string): boolean => daysLeft(connection, today) <= RENEWAL_NOTICE_DAYS

/** Follows from the date, so it is true whether or not a job has run. */
export const statusOf = (connection: ConnectionRow, today: string): ConnectionStatus => {
  if (daysLeft(connection, today) === 0) {
    return 'expired'
  }
  if (connection.problem && connection.problem !== 'rate_limited') {
    return 'error'
  }
  return needsRenewal(connection, today) ? 'expiring' : 'active'
}

/** One alert for each consent, whether it is about to end or has ended. */
export const alertRenewal = async (books: LockedBooks, connectionId: string): Promise<void> => {
  const connection = await books.connections.findOne({ _id: connectionId })
  if (connection && needsRenewal(connection, books.context.clock.today())) {
    const facts = { type: 'connection_renewal', bankName: connection.bankName, endsOn: dayAt(connection.consentExpiresAt) } as const
    await raiseAlert(books, { refId: connectionId, occasion: connection.providerRef, facts })
  }
}
