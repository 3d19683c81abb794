import type { Agenda } from 'agenda'
import type { Context } from '../Context'

/** Agenda delivers at least once, so `run` must be safe to repeat. An owner's deletion cancels the jobs that name them in `data.userId`. */
export interface Job<Data = never> {
  name: string
  /** A cron line in Berlin time, for a job that starts by itself. With six fields, the first is seconds. */
  schedule?: string
  options?: Parameters<Agenda['define']>[2]
  run: (context: Context, data: Data) => Promise<void>
}
