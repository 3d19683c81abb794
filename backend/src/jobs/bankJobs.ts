import { ownerOf } from '../database/Owner'
import { DailyPlan } from '../models/DailyPlan'
import { listOwnerIds, PARALLEL_SYNCS, resumeSyncs, retryFailedSyncs, startOwnersDay } from '../services/connections/dailyRound'
import { retryRevocations } from '../services/connections/revocations'
import type { Job } from './Job'

const SPREAD_MS = 3 * 3_600_000
const MAX_GAP_MS = 60_000
const OWNERS_A_JOB = 10

const ownersDayJob: Job<{ userIds: string[] }> = {
  name: 'daily syncs',
  options: { concurrency: PARALLEL_SYNCS, lockLimit: PARALLEL_SYNCS },
  run: async (context, { userIds }, job) => {
    for (const userId of userIds) {
      await context.background.run('daily job', () => startOwnersDay(ownerOf(context, userId)))
      await job.touch()
    }
  },
}

/** Spreads the owners over the early morning. It looks in all day, so that a server that was off at four catches up. */
export const dailyPlanJob: Job = {
  name: 'plan daily syncs',
  schedule: '*/5 4-23 * * *',
  run: async ({ agenda, clock }) => {
    const day = clock.today()
    if (await DailyPlan.exists({ day })) {
      return
    }
    const userIds = await listOwnerIds()
    const jobs = Math.ceil(userIds.length / OWNERS_A_JOB)
    const gapMs = Math.min(MAX_GAP_MS, SPREAD_MS / jobs)
    for (let index = 0; index < jobs; index += 1) {
      await agenda.schedule(new Date(Date.now() + index * gapMs), ownersDayJob.name, { userIds: userIds.splice(0, OWNERS_A_JOB) })
    }
    await DailyPlan.updateOne({}, { day }, { upsert: true })
  },
}

export const bankJobs: Job[] = [
  dailyPlanJob,
  ownersDayJob,
  { name: 'resume syncs', schedule: '* * * * *', run: resumeSyncs },
  { name: 'retry failed syncs', schedule: '20 */3 * * *', run: retryFailedSyncs },
  { name: 'retry revocations', schedule: '40 * * * *', run: retryRevocations },
]
