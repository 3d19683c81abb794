import type { Logger } from 'winston'
import { isAccountDeleted } from './ApiError'
import { traceOf } from './logger'

/** Work that outlives its request. A shutdown waits for it. */
export interface Background {
  /** Never rejects: a failure is logged, unless its cause is that the owner has deleted the account. */
  run: (name: string, work: () => Promise<unknown>) => Promise<void>
  idle: () => Promise<void>
}

export const createBackground = (logger: Logger): Background => {
  const running = new Set<Promise<unknown>>()
  return {
    run: async (name, work) => {
      const task = work()
        .catch((error: unknown) => isAccountDeleted(error) || logger.error(`${name} failed`, traceOf(error)))
        .finally(() => running.delete(task))
      running.add(task)
      await task
    },
    idle: async () => {
      while (running.size > 0) {
        await Promise.all(running)
      }
    },
  }
}
