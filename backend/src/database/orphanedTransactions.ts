import { setTimeout as sleep } from 'node:timers/promises'
import type { mongo } from 'mongoose'
import type { Context } from '../Context'
import { Heartbeat } from '../models/Heartbeat'
import { buildAppNamePrefix } from './connect'

const HEARTBEAT_INTERVAL_MS = 2000
const HEARTBEAT_TIMEOUT_MS = 10_000

/**
 * MongoDB keeps the open transaction of a crashed process for 60 to 90 s, and it blocks every change of that owner.
 * This records the heartbeat of this process, then aborts the transactions that have been idle for `timeoutMs` and whose
 * process has sent no heartbeat in that time. Returns their number. A process that was only slow retries its transaction.
 */
export const abortOrphanedTransactions = async (database: mongo.Db, timeoutMs = HEARTBEAT_TIMEOUT_MS): Promise<number> => {
  const { receivedAt: databaseTime } = await Heartbeat
    .findByIdAndUpdate(database.client.options.appName, { $currentDate: { receivedAt: true } }, { upsert: true, returnDocument: 'after' })
  const liveAppNames = await Heartbeat.distinct('_id', { receivedAt: { $gte: new Date(databaseTime.getTime() - timeoutMs) } })

  // Both commands are limited to the sessions of this database user, so they need no privilege.
  const admin = database.client.db('admin')
  const sessionIds = await admin.aggregate([
    { $currentOp: { allUsers: false, idleSessions: true, localOps: true } },
    {
      $match: {
        type: 'idleSession',
        appName: { $regex: `^${buildAppNamePrefix(database.databaseName)}`, $nin: liveAppNames },
        'transaction.timeInactiveMicros': { $gte: timeoutMs * 1000 },
      },
    },
    { $project: { id: '$lsid.id' } },
  ]).toArray()
  // With an empty list, `killSessions` would kill every session of this user.
  if (sessionIds.length > 0) {
    await admin.command({ killSessions: sessionIds })
  }
  return sessionIds.length
}

/** Calls `abortOrphanedTransactions` every HEARTBEAT_INTERVAL_MS until `signal` is aborted. Never rejects. */
export const monitorTransactions = async ({ background, logger }: Context, database: mongo.Db, signal: AbortSignal): Promise<void> => {
  while (!signal.aborted) {
    await background.run('transaction monitor', async () => {
      const transactionCount = await abortOrphanedTransactions(database)
      if (transactionCount > 0) {
        logger.warn('aborted orphaned transactions', { transactionCount })
      }
    })
    await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false })
  }
}
