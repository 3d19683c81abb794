import { Piscina } from 'piscina'
import type * as tasks from './tasks'

type Tasks = typeof tasks

/**
 * V8 scales the heap's growth between collections with its limit: without one, a thread holds up to four times its live data.
 * The limit is about twice what the largest accepted file and MAX_BOOKINGS bookings need.
 */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512 }

interface RunOptions {
  /** A part of the input that is moved to the thread instead of copied. The caller must not use it afterwards. */
  transferredBytes?: Uint8Array
}

/** Runs the functions of `tasks.ts`, which take and give plain data, off the thread that answers requests. */
export interface Workers {
  run: <Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0], options?: RunOptions) => Promise<Awaited<ReturnType<Tasks[Name]>>>
  close: () => Promise<void>
}

/** A view of a larger buffer, such as Node's buffer pool, shares it with other data and must be copied. */
const buildTransferList = ({ transferredBytes: bytes }: RunOptions = {}): ArrayBuffer[] =>
  (bytes?.buffer instanceof ArrayBuffer && bytes.byteLength === bytes.buffer.byteLength ? [bytes.buffer] : [])

export const createWorkerPool = (tasksFile: URL, threads: number): Workers => {
  const pool = new Piscina({ filename: tasksFile.href, minThreads: threads, maxThreads: threads, resourceLimits: RESOURCE_LIMITS })
  return {
    run: (name, input, options) => pool.run(input, { name, transferList: buildTransferList(options) }),
    close: () => pool.close(),
  }
}
