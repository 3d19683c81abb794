import { type Clock, createClock } from '@mietfluss/backend/utils/clock'

export interface SettableClock extends Clock {
  /** It ticks on from there. Null goes back to real time. */
  set: (now: Date | null) => void
}

export const createSettableClock = (): SettableClock => {
  let offset = 0
  return {
    ...createClock(() => new Date(Date.now() + offset)),
    set: (now) => {
      offset = now ? now.getTime() - Date.now() : 0
    },
  }
}
