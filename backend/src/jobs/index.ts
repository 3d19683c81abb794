import { TIME_ZONE } from '@mietfluss/core/calendar'
import type { Job as AgendaJob } from 'agenda'
import type { Context } from '../Context'
import { traceOf } from '../utils/logger'
import { alertMailJob } from './alertMailJob'
import { bankJobs } from './bankJobs'
import type { Job } from './Job'
import { runJob } from './queue'

const jobs: Job[] = [
  alertMailJob,
  ...bankJobs,
]

/** Starts processing jobs, and returns a function that stops it and waits for the running ones. */
export const startJobs = async (context: Context, scheduled: boolean): Promise<() => Promise<void>> => {
  const { agenda, logger } = context
  const logQueueError = (error: Error): void => void logger.error('job queue failed', traceOf(error))
  agenda.on('error', logQueueError)
  for (const job of jobs) {
    agenda.define(job.name, (agendaJob: AgendaJob) => runJob(context, job, agendaJob), job.options)
  }
  await agenda.start()
  for (const { name, schedule } of jobs) {
    if (schedule && scheduled) {
      await agenda.every(schedule, name, undefined, { timezone: TIME_ZONE })
    }
  }
  return async () => {
    await agenda.drain()
    // `drain()` does not wait for a poll in progress. It fails when the database closes, and its result is no longer used.
    agenda.off('error', logQueueError)
  }
}
