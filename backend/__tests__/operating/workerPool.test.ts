import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { afterEach, expect, test } from '@jest/globals'
import { createWorkerPool } from '../../src/workers/pool'
import { LARGE_TASK_BOOKING_COUNT } from '../../src/workers/taskSize'
import { tempFolders } from '../support/tempFolder'

/** Returns the id of its thread. If it is given a `releaseFlag`, it first waits until that is set. */
const TASKS_SOURCE = `
  import { threadId } from 'node:worker_threads'
  export const formatExportedTransactions = ({ releaseFlag }) => {
    if (releaseFlag) {
      Atomics.wait(releaseFlag, 0, 0)
    }
    return threadId
  }
  export const deriveChanges = () => threadId
`
const LARGE_BOOKING_COUNT = LARGE_TASK_BOOKING_COUNT + 1

const createDirectory = tempFolders()
let workers

const startPool = (maxThreads) => {
  const tasksFile = join(createDirectory(), 'tasks.mjs')
  writeFileSync(tasksFile, TASKS_SOURCE)
  workers = createWorkerPool(pathToFileURL(tasksFile), maxThreads)
}
afterEach(() => workers.close())

const buildInput = (bookingCount) => ({ blocks: [{ transactionCount: bookingCount }] })
const runTask = (bookingCount) => workers.run('formatExportedTransactions', buildInput(bookingCount))

const countThreadsUsed = async (bookingCounts) => new Set(await Promise.all(bookingCounts.map(runTask))).size

test('concurrent small tasks use several threads', async () => {
  startPool(2)
  expect(await countThreadsUsed([1, 1])).toBe(2)
})

test('concurrent large tasks share one thread', async () => {
  startPool(2)
  expect(await countThreadsUsed([LARGE_BOOKING_COUNT, LARGE_BOOKING_COUNT])).toBe(1)
})

test('a pool with one thread runs small and large tasks', async () => {
  startPool(1)
  expect(await countThreadsUsed([LARGE_BOOKING_COUNT, 1])).toBe(1)
})

test('a derive step runs before the tasks that were queued earlier', async () => {
  startPool(1)
  const runningTask = runTask(1)
  const queuedTasks = [
    runTask(1).then(() => 'export'),
    workers.run('deriveChanges', { snapshot: { bookings: [] }, draft: { changed: [], readings: [] } }).then(() => 'derive'),
  ]
  expect(await Promise.race(queuedTasks)).toBe('derive')
  await Promise.all([runningTask, ...queuedTasks])
})

test.each([['large', LARGE_BOOKING_COUNT], ['small', 1]])('queued small tasks complete while a %s task occupies one thread', async (_size, bookingCount) => {
  startPool(2)
  const releaseFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT))
  const blockedTask = workers.run('formatExportedTransactions', { ...buildInput(bookingCount), releaseFlag })
  const smallTaskThreadIds = await Promise.all([1, 1, 1].map(runTask))
  Atomics.store(releaseFlag, 0, 1)
  Atomics.notify(releaseFlag, 0)
  expect(smallTaskThreadIds).not.toContain(await blockedTask)
})
