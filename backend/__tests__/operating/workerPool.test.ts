import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { MessageChannel } from 'node:worker_threads'
import { afterEach, expect, test } from '@jest/globals'
import { createWorkerPool } from '../../src/workers/pool'
import { LARGE_TASK_BOOKING_COUNT } from '../../src/workers/taskSize'
import { tempFolders } from '../support/tempFolder'

/** Returns the id of its thread. If it is given a port, it first waits for a message on it. */
const TASKS_SOURCE = `
  import { once } from 'node:events'
  import { threadId } from 'node:worker_threads'
  export const formatExportedTransactions = ({ port }) => (port ? once(port, 'message').then(() => threadId) : threadId)
`
const LARGE_ROW_COUNT = LARGE_TASK_BOOKING_COUNT + 1

const createDirectory = tempFolders()
let workers

const startPool = (maxThreads) => {
  const tasksFile = join(createDirectory(), 'tasks.mjs')
  writeFileSync(tasksFile, TASKS_SOURCE)
  workers = createWorkerPool(pathToFileURL(tasksFile), maxThreads)
}
afterEach(() => workers.close())

const runTask = (rowCount) => workers.run('formatExportedTransactions', { rowCount })

const countThreadsUsed = async (rowCounts) => new Set(await Promise.all(rowCounts.map(runTask))).size

test('concurrent small tasks use several threads', async () => {
  startPool(2)
  expect(await countThreadsUsed([1, 1])).toBe(2)
})

test('concurrent large tasks share one thread', async () => {
  startPool(2)
  expect(await countThreadsUsed([LARGE_ROW_COUNT, LARGE_ROW_COUNT])).toBe(1)
})

test('a pool with one thread runs small and large tasks', async () => {
  startPool(1)
  expect(await countThreadsUsed([LARGE_ROW_COUNT, 1])).toBe(1)
})

test('small tasks complete while a large task is running', async () => {
  startPool(2)
  const { port1: releasePort, port2: port } = new MessageChannel()
  const largeTask = workers.run('formatExportedTransactions', { rowCount: LARGE_ROW_COUNT, port }, [port])
  const smallTaskThreadIds = await Promise.all([1, 1, 1].map(runTask))
  releasePort.postMessage('continue')
  releasePort.close()
  expect(smallTaskThreadIds).not.toContain(await largeTask)
})
