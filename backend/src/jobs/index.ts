import { TIME_ZONE } from '@mietfluss/core/calendar'
import type { Job as AgendaJob } from 'agenda'
import type { Context } from '../Context'
import { traceOf } from '../utils/logger'
import { alertMailJob } from './alertMailJob'
import { bankJobs } from './bankJobs'
import type { Job } from './Job'

const jobs: Job[] = [
  alertMailJob,
  ...bankJobs,
]

export const startJobs = async (context: Context, scheduled: boolean): Promise<void> => {
  const { agenda, logger } = context
  agenda.on('error', (error: Error) => logger.error('job queue failed', traceOf(error)))
  agenda.on('fail', (error: Error, job: AgendaJob) => logger.warn('job failed', { job: job.attrs.name, ...traceOf(error) }))
  for (const { name, run, options } of jobs) {
    agenda.define(name, (job: AgendaJob) => run(context, job.attrs.data as never, job), options)
  }
  await agenda.start()
  for (const { name, schedule } of jobs) {
    if (schedule && scheduled) {
      await agenda.every(schedule, name, undefined, { timezone: TIME_ZONE })
    }
  }
}
