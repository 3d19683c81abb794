import type { Context } from '@mietfluss/backend/Context'
import { ownerOf } from '@mietfluss/backend/database/Owner'
import { BooksHead } from '@mietfluss/backend/models/BooksHead'
import { PARALLEL_SYNCS, startOwnersDay } from '@mietfluss/backend/services/connections/dailyRound'
import { retryRevocations } from '@mietfluss/backend/services/connections/revocations'

/** The whole daily job at once, where the scheduler spreads it over hours. */
export const runDailyJob = async (context: Context): Promise<void> => {
  await BooksHead.find({}, { _id: 1 }).lean().cursor()
    .eachAsync(({ _id }) => context.background.run('daily job', () => startOwnersDay(ownerOf(context, _id))), { parallel: PARALLEL_SYNCS })
  await retryRevocations(context)
}
