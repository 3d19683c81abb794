import { setTimeout as sleep } from 'node:timers/promises'
import { dayAt } from '@mietfluss/core/calendar'
import { BankError } from '../../banking/BankProvider'
import { isDatabaseUnavailable } from '../../database/errors'
import type { Owner } from '../../database/Owner'
import type { ConnectionRow } from '../../models/Connection'
import { ApiError } from '../../utils/ApiError'
import { traceOf } from '../../utils/logger'
import { findingsOf } from '../findings'
import { connectionAccess, logBankError } from './bankAccess'
import { askAgain, holdLease, isSyncing, releaseLease, stillLeased, takeLease } from './lease'
import { statusOf } from './lifecycle'
import { readBank } from './readBank'
import { storeSync } from './storeSync'

const POLL_MS = 50

const isCoolingDown = ({ context }: Owner, since: Date | null): boolean =>
  since !== null && Math.abs(context.clock.now().getTime() - since.getTime()) < context.settings.limits.syncCooldownSeconds * 1000

/** The cool-down counts from the last good sync, so that the owner can try again at once after a failure. */
const maySync = (owner: Owner, connection: ConnectionRow): boolean => {
  const { clock } = owner.context
  const paused = connection.pausedUntil !== null && connection.pausedUntil > clock.now()
  return statusOf(connection, clock.today()) !== 'expired' && !paused && !isCoolingDown(owner, connection.lastSyncAt)
}

export const isSyncedToday = ({ context }: Owner, { lastSyncAt }: ConnectionRow): boolean =>
  lastSyncAt !== null && dayAt(lastSyncAt) === context.clock.today()

const readAndStore = async (owner: Owner, connection: ConnectionRow, ownerIp: string | null): Promise<void> => {
  const access = await connectionAccess(owner, connection, ownerIp)
  if (!await access.mayRead()) {
    return
  }
  const read = await readBank(owner, connection, access)
  read.failures.forEach((failure) => logBankError(owner.context, connection.bankId, failure))
  if (await owner.connections.updateMany(stillLeased(connection), { $set: { step: 'categories' } })) {
    await storeSync(owner, connection, read)
    const findings = await findingsOf(owner, await owner.accounts.distinct('_id', { connectionId: connection._id }))
    await owner.connections.updateMany(stillLeased(connection), { $set: { findings } })
  }
}

/**
 * An internal error is shown like a bank's, or the connection would fail silently. A database outage is rethrown instead:
 * the lease then expires and `resumeSyncs` repeats the sync, without an alert.
 */
const recordOwnFault = async (owner: Owner, connection: ConnectionRow, error: unknown): Promise<void> => {
  if (isDatabaseUnavailable(error)) {
    throw error
  }
  if (await owner.connections.count(stillLeased(connection))) {
    owner.context.logger.error('sync failed', traceOf(error))
    const full = error instanceof ApiError && error.code === 'too_many_bookings'
    if (full) {
      await owner.keptReads.remove({ connectionId: connection._id })
    }
    const failure = new BankError(full ? 'too_many_bookings' : 'operator_fault', 'The sync was not stored')
    await storeSync(owner, connection, { reads: [], listed: null, failures: [failure] })
  }
}

/** Ends the use of a lease, after any sync that was asked for meanwhile. */
export const endLease = async (owner: Owner, leased: ConnectionRow, ownerIp: string | null): Promise<void> => {
  const again = await releaseLease(owner, leased)
  if (again) {
    await (maySync(owner, again) ? runSync : endLease)(owner, again, ownerIp)
  }
}

/** Syncs a connection whose lease the caller has taken. Never rejects. */
export const runSync = (owner: Owner, leased: ConnectionRow, ownerIp: string | null): Promise<void> =>
  owner.context.background.run('sync', async () => {
    await holdLease(owner, leased, () => readAndStore(owner, leased, ownerIp).catch((error: unknown) => recordOwnFault(owner, leased, error)))
    await endLease(owner, leased, ownerIp)
  })

/** Returns null if the connection is expired, paused, freshly synced, being synced, or was tried since `connection` was loaded. */
const takeLeaseIfDue = async (owner: Owner, connection: ConnectionRow): Promise<ConnectionRow | null> =>
  (maySync(owner, connection) ? takeLease(owner, connection._id, { lastTriedAt: connection.lastTriedAt }) : null)

export const syncIfDue = async (owner: Owner, connection: ConnectionRow, ownerIp: string | null): Promise<void> => {
  const leased = await takeLeaseIfDue(owner, connection)
  if (leased) {
    await runSync(owner, leased, ownerIp)
  }
}

/** Starts a sync for the owner. One that is under way may have read the bank already, so it is followed by another. */
export const requestSync = async (owner: Owner, id: string, ownerIp: string): Promise<ConnectionRow> => {
  const connection = await owner.connections.get({ _id: id })
  if (!maySync(owner, connection)) {
    return connection
  }
  const leased = await takeLease(owner, id)
  if (leased) {
    void runSync(owner, leased, ownerIp)
  }
  return leased ?? await askAgain(owner, id) ?? requestSync(owner, id, ownerIp)
}

/** Syncs the connections that have no data of today, and waits for these and any running ones for at most `waitMs`. */
export const syncStaleConnections = async (owner: Owner, ownerIp: string | null, waitMs: number): Promise<void> => {
  const deadline = Date.now() + waitMs
  for (const connection of await owner.connections.find()) {
    const isStale = !isSyncedToday(owner, connection) && !isCoolingDown(owner, connection.lastTriedAt)
    const leased = isStale && await takeLeaseIfDue(owner, connection)
    if (leased) {
      void runSync(owner, leased, ownerIp)
    }
  }
  while (Date.now() < deadline && (await owner.connections.find()).some(isSyncing)) {
    await sleep(POLL_MS)
  }
}
