import type { MessagePort } from 'node:worker_threads'
import { Piscina } from 'piscina'
import type * as tasks from './tasks'

type Tasks = typeof tasks

/**
 * V8 scales the heap's growth between collections with its limit: without one, a thread holds up to four times its live data.
 * The limit must suffice for a file of MAX_STATEMENT_BYTES and for deriving MAX_BOOKINGS bookings.
 */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 24 }
const IDLE_TIMEOUT_MS = 60_000

/** Runs the functions of `tasks.ts`, which take and give plain data, off the thread that answers requests. */
export interface Workers {
  /** `transferList` must name each port in `input`. */
  run: <Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0], transferList?: MessagePort[]) => Promise<Awaited<ReturnType<Tasks[Name]>>>
  close: () => Promise<void>
}

export const createWorkerPool = (tasksFile: URL, threads: number): Workers => {
  const pool = new Piscina({
    filename: tasksFile.href,
    minThreads: 1,
    maxThreads: threads,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
    // A thread that blocks in `Atomics.wait` between tasks never runs the garbage collection that returns its memory.
    atomics: 'disabled',
  })
  return { run: (name, input, transferList) => pool.run(input, { name, transferList }), close: () => pool.close() }
}
