import type { MessagePort } from 'node:worker_threads'
import { Piscina } from 'piscina'
import { isLargeTask, type TaskInput, type Tasks } from './taskSize'

/**
 * V8 scales the heap's growth between collections with its limit: without one, a thread holds up to four times its live data.
 * The limit must suffice for a file of MAX_STATEMENT_BYTES and for deriving MAX_BOOKINGS bookings.
 */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 24 }
const IDLE_TIMEOUT_MS = 60_000

/** Runs the functions of `tasks.ts`, which take and give plain data, off the thread that answers requests. */
export interface Workers {
  /** `transferList` must name each port in `input`. */
  run: <Name extends keyof Tasks>(name: Name, input: TaskInput<Name>, transferList?: MessagePort[]) => Promise<Awaited<ReturnType<Tasks[Name]>>>
  close: () => Promise<void>
}

/** Large tasks run on the primary thread only, so that only one heap grows large. Other tasks avoid that thread meanwhile. */
export const createWorkerPool = (tasksFile: URL, maxThreads: number): Workers => {
  const options = {
    filename: tasksFile.href,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
    // A thread that blocks in `Atomics.wait` between tasks never runs the garbage collection that returns its memory.
    atomics: 'disabled',
  } as const
  const primaryPool = new Piscina({ ...options, minThreads: 1, maxThreads: 1 })
  const secondaryPool = maxThreads > 1 ? new Piscina({ ...options, minThreads: 0, maxThreads: maxThreads - 1 }) : null
  const pendingTasks = new Set<{ pool: Piscina, isLarge: boolean }>()

  const getLoad = (pool: Piscina): number => {
    const poolTasks = [...pendingTasks].filter((task) => task.pool === pool)
    return poolTasks.some(({ isLarge }) => isLarge) ? Infinity : poolTasks.length / pool.maxThreads
  }

  const selectPool = (isLarge: boolean): Piscina =>
    (secondaryPool && !isLarge && getLoad(secondaryPool) < getLoad(primaryPool) ? secondaryPool : primaryPool)

  return {
    run: (name, input, transferList) => {
      const isLarge = isLargeTask(name, input)
      const task = { pool: selectPool(isLarge), isLarge }
      pendingTasks.add(task)
      return task.pool.run(input, { name, transferList }).finally(() => pendingTasks.delete(task))
    },
    close: async () => {
      await Promise.all([primaryPool.close(), secondaryPool?.close()])
    },
  }
}
