import { randomUUID } from 'node:crypto'
import type { QueryFilter } from 'mongoose'
import type { Owner } from '../../database/Owner'
import type { ConnectionRow, SyncLease } from '../../models/Connection'

const LEASE_MS = 30_000
const RENEW_EVERY_MS = 5000

const leaseEnd = (): Date => new Date(Date.now() + LEASE_MS)

export const newLease = (): SyncLease => ({ token: randomUUID(), until: leaseEnd(), again: false })

export const isSyncing = ({ lease }: ConnectionRow): boolean => Boolean(lease && lease.until > new Date())

/** Matches the connection until it is removed, renewed or taken over. Every write of a sync goes through it. */
export const stillLeased = ({ _id, lease }: ConnectionRow): QueryFilter<ConnectionRow> => ({ _id, 'lease.token': lease?.token ?? '' })

/** Null if someone else holds it, or if the connection does not match `precondition`. */
export const takeLease = (owner: Owner, id: string, precondition?: QueryFilter<ConnectionRow>): Promise<ConnectionRow | null> => owner.connections.updateOne(
  { ...precondition, _id: id, $or: [{ lease: null }, { 'lease.until': { $lte: new Date() } }] },
  { $set: { lease: newLease(), step: 'accounts' } },
)

/** Tells the holder to sync once more. Null if there is no holder. */
export const askAgain = (owner: Owner, id: string): Promise<ConnectionRow | null> =>
  owner.connections.updateOne({ _id: id, 'lease.until': { $gt: new Date() } }, { $set: { 'lease.again': true } })

/** Keeps a lease alive during `work`. Should that throw, the lease runs out as after a crash, and a job takes the sync up. */
export const holdLease = <Result>(owner: Owner, leased: ConnectionRow, work: () => Promise<Result>): Promise<Result> => {
  const renew = (): Promise<unknown> => owner.connections.updateMany(stillLeased(leased), { $max: { 'lease.until': leaseEnd() } })
  const heartbeat = setInterval(() => void owner.context.background.run('renewing a sync lease', renew), RENEW_EVERY_MS)
  return work().finally(() => clearInterval(heartbeat))
}

/** Gives the lease up. If another sync was asked for, it keeps it instead, and answers the connection as it is now. */
export const releaseLease = async (owner: Owner, leased: ConnectionRow): Promise<ConnectionRow | null> => {
  const released = await owner.connections.updateMany({ ...stillLeased(leased), 'lease.again': false }, { $set: { lease: null } })
  return released ? null : owner.connections.updateOne(stillLeased(leased), { $set: { 'lease.again': false, step: 'accounts' } })
}
