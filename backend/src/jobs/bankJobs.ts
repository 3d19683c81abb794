import { ownerOf } from '../database/Owner'
import { DailyPlan } from '../models/DailyPlan'
import { listOwnerIds, PARALLEL_SYNCS, resumeSyncs, retryFailedSyncs, startOwnersDay } from '../services/connections/dailyRound'
import { retryRevocations } from '../services/connections/revocations'
import type { Job } from './Job'

const SPREAD_MS = 3 * 3_600_000
const MAX_GAP_MS = 10_000

const ownersDayJob: Job<{ userId: string }> = {
  name: 'daily sync',
  options: { concurrency: PARALLEL_SYNCS, lockLimit: 10 * PARALLEL_SYNCS },
  run: (context, { userId }) => startOwnersDay(ownerOf(context, userId)),
}

/** Spreads the owners over the early morning. It looks in all day, so that a server that was off at four catches up. */
const dailyPlanJob: Job = {
  name: 'plan daily syncs',
  schedule: '*/5 4-23 * * *',
  run: async ({ agenda, clock }) => {
    const day = clock.today()
    if (await DailyPlan.exists({ day })) {
      return
    }
    const userIds = await listOwnerIds()
    const [start, gapMs] = [Date.now(), Math.min(MAX_GAP_MS, SPREAD_MS / userIds.length)]
    for (const [index, userId] of userIds.entries()) {
      await agenda.schedule(new Date(start + index * gapMs), ownersDayJob.name, { userId })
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
