import { dayAt } from '@mietfluss/core/calendar'

/** The one source of the time. */
export interface Clock {
  now: () => Date
  /** The day in Europe/Berlin. */
  today: () => string
}

export const createClock = (now = (): Date => new Date()): Clock => ({ now, today: () => dayAt(now()) })
