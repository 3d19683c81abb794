import { MongoBackend } from '@agendajs/mongo-backend'
import { Agenda, type Job as AgendaJob } from 'agenda'
import type { mongo } from 'mongoose'
import type { Context } from '../Context'
import { traceOf } from '../utils/logger'
import type { Job } from './Job'

const COLLECTION_NAME = 'Job'
/** After this time without a renewal, another process takes over the jobs of a crashed one. Agenda's default is 10 minutes. */
export const LOCK_LIFETIME_MS = 20_000
const LOCK_RENEWAL_INTERVAL_MS = 5000

export const createAgenda = async (database: mongo.Db): Promise<Agenda> => {
  await database.collection(COLLECTION_NAME).createIndexes([
    // With Agenda's own index, each poll scans all scheduled jobs for expired locks.
    { key: { name: 1, lockedAt: 1, nextRunAt: 1 } },
    // Agenda upserts recurring and unique jobs. Without unique indexes, two processes can both insert the same job.
    { key: { name: 1, type: 1 }, unique: true, partialFilterExpression: { type: 'single' } },
    { key: { 'data.userId': 1, name: 1 }, unique: true, partialFilterExpression: { 'data.userId': { $exists: true } } },
  ])
  // `removeOnComplete` must stay off: with it, `drain()` never resolves if a one-time job is running.
  return new Agenda({
    backend: new MongoBackend({ mongo: database, collection: COLLECTION_NAME }),
    processEvery: '1 second',
    defaultLockLifetime: LOCK_LIFETIME_MS,
  })
}

/** Runs `job` with the data of `agendaJob`, and renews the lock of `agendaJob` until it has finished. */
export const runJob = async (context: Context, job: Job, agendaJob: AgendaJob): Promise<void> => {
  let lastRenewal = Promise.resolve()
  const renewalTimer = setInterval(() => {
    // If renewals fail, the lock expires and the job runs again, which is safe.
    lastRenewal = agendaJob.touch().catch(() => {})
  }, LOCK_RENEWAL_INTERVAL_MS)
  try {
    await job.run(context, agendaJob.attrs.data as never)
  } catch (error) {
    context.logger.warn('job failed', { job: job.name, ...traceOf(error) })
    // Agenda stores the message as `failReason`, and the original one can quote personal data.
    throw new Error(`The job "${job.name}" failed. See the log.`, { cause: error })
  } finally {
    clearInterval(renewalTimer)
    // A renewal that arrived after Agenda's unlock would lock the job again.
    await lastRenewal
  }
}
