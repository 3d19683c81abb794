import PQueue from 'p-queue'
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
  run: <Name extends keyof Tasks>(name: Name, input: TaskInput<Name>) => Promise<Awaited<ReturnType<Tasks[Name]>>>
  close: () => Promise<void>
}

/** Large tasks run on the primary thread only, so that only one heap grows large. Other tasks take the next free thread. */
export const createWorkerPool = (tasksFile: URL, maxThreads: number): Workers => {
  const createPool = (threadCounts: { minThreads: number, maxThreads: number }): Piscina =>
    new Piscina({ filename: tasksFile.href, idleTimeout: IDLE_TIMEOUT_MS, resourceLimits: RESOURCE_LIMITS, ...threadCounts })
  const primaryPool = createPool({ minThreads: 1, maxThreads: 1 })
  const secondaryPool = maxThreads > 1 ? createPool({ minThreads: 0, maxThreads: maxThreads - 1 }) : null
  // Tasks wait in these queues, not in a pool's, so that their pool is selected only when a thread is free.
  const taskQueue = new PQueue({ concurrency: maxThreads })
  const largeTaskQueue = new PQueue({ concurrency: 1 })
  let primaryTaskCount = 0

  const runOnPrimary: Piscina['run'] = (input, runOptions) => {
    primaryTaskCount++
    return primaryPool.run(input, runOptions).finally(() => primaryTaskCount--)
  }

  const runOnFreeThread: Piscina['run'] = (input, runOptions) =>
    (secondaryPool && primaryTaskCount > 0 ? secondaryPool.run(input, runOptions) : runOnPrimary(input, runOptions))

  return {
    run: (name, input) => {
      // The derive step runs first, because its transaction is open and MongoDB aborts that after 60 s.
      const queueOptions = { priority: name === 'deriveChanges' ? 1 : 0 }
      return isLargeTask(name, input)
        ? largeTaskQueue.add(() => taskQueue.add(() => runOnPrimary(input, { name }), queueOptions), queueOptions)
        : taskQueue.add(() => runOnFreeThread(input, { name }), queueOptions)
    },
    close: async () => {
      await Promise.all([primaryPool.close(), secondaryPool?.close()])
    },
  }
}
