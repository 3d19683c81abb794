import { Piscina } from 'piscina'
import type * as tasks from './tasks'

type Tasks = typeof tasks

/** Runs the functions of `tasks.ts`, which take and give plain data, off the thread that answers requests. */
export interface Workers {
  run: <Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) => Promise<Awaited<ReturnType<Tasks[Name]>>>
  close: () => Promise<void>
}

export const createWorkerPool = (tasksFile: URL, threads: number): Workers => {
  const pool = new Piscina({ filename: tasksFile.href, minThreads: threads, maxThreads: threads })
  return { run: (name, input) => pool.run(input, { name }), close: () => pool.close() }
}
