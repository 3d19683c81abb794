import { exponential } from 'agenda'
import { ownerOf } from '../database/Owner'
import { DailyPlan } from '../models/DailyPlan'
import { listOwnerIds, PARALLEL_SYNCS, resumeSyncs, retryFailedSyncs, startOwnersDay } from '../services/connections/dailyRound'
import { retryRevocations } from '../services/connections/revocations'
import type { Job } from './Job'

const SPREAD_MS = 3 * 3_600_000
const MAX_GAP_MS = 10_000

const dailySyncJob: Job<{ userId: string }> = {
  name: 'daily sync',
  options: {
    concurrency: PARALLEL_SYNCS,
    // The lock of a job is renewed only while it runs, so a process must not lock more jobs than it can run.
    lockLimit: PARALLEL_SYNCS,
    backoff: exponential({ delay: 10_000, maxRetries: 10 }),
  },
  run: (context, { userId }) => startOwnersDay(ownerOf(context, userId), { skipSyncedToday: true }),
}

/**
 * Spreads the owners over the early morning. It runs all day, so that a server that was off at four catches up.
 * Each owner has one job, which is rescheduled every day, so planning again after a crash adds no duplicates.
 */
const dailyPlanJob: Job = {
  name: 'plan daily syncs',
  schedule: '*/5 4-23 * * *',
  run: async ({ agenda, clock }) => {
    const day = clock.today()
    if (await DailyPlan.exists({ day })) {
      return
    }
    const userIds = await listOwnerIds()
    const [startTime, gapMs] = [Date.now(), Math.min(MAX_GAP_MS, SPREAD_MS / userIds.length)]
    for (const [index, userId] of userIds.entries()) {
      await agenda.create(dailySyncJob.name, { userId }).unique({ 'data.userId': userId }).schedule(new Date(startTime + index * gapMs)).save()
    }
    await DailyPlan.updateOne({}, { day }, { upsert: true })
  },
}

export const bankJobs: Job[] = [
  dailyPlanJob,
  dailySyncJob,
  { name: 'resume syncs', schedule: '*/5 * * * * *', run: resumeSyncs },
  { name: 'retry failed syncs', schedule: '20 */3 * * *', run: retryFailedSyncs },
  { name: 'retry revocations', schedule: '40 * * * *', run: retryRevocations },
]
