import { EventEmitter, once } from 'node:events'
import { setTimeout as sleep, setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { expect, jest, test } from '@jest/globals'
import { mongo } from 'mongoose'
import { LARGE_TRANSACTION_BOOKING_COUNT, MAX_CONCURRENT_TRANSACTIONS, queueIfLarge, runTransaction } from '../../src/database/runTransaction'
import { testServer } from '../support/testServer'

testServer()

/** Passes a task to `schedule` `taskCount` times at once, and returns how many of them ran at the same time. */
const measurePeakConcurrency = async (taskCount, schedule) => {
  let runningCount = 0
  let peakCount = 0
  const runTask = async () => {
    runningCount += 1
    peakCount = Math.max(peakCount, runningCount)
    await yieldToEventLoop()
    runningCount -= 1
  }
  await Promise.all(Array.from({ length: taskCount }, () => schedule(runTask)))
  return peakCount
}

test('a process limits its concurrent transactions', async () => {
  expect(await measurePeakConcurrency(2 * MAX_CONCURRENT_TRANSACTIONS, runTransaction)).toBe(MAX_CONCURRENT_TRANSACTIONS)
})

test('a retry runs before the transactions that were queued after its first attempt', async () => {
  const events = new EventEmitter()
  const released = once(events, 'release')
  const blockingTransactions = Array.from({ length: MAX_CONCURRENT_TRANSACTIONS - 1 }, () => runTransaction(() => released))
  const laterWork = jest.fn(() => sleep(50))
  const retriedWork = jest.fn(async () => laterWork.mock.calls.length).mockRejectedValueOnce(new mongo.MongoNetworkError('Connection closed'))

  const retriedTransaction = runTransaction(retriedWork)
  const laterTransactions = Array.from({ length: 5 }, () => runTransaction(laterWork))
  const startedBeforeRetryCount = await retriedTransaction
  events.emit('release')
  await Promise.all([...blockingTransactions, ...laterTransactions])
  expect(startedBeforeRetryCount).toBeLessThan(laterTransactions.length)
})

test('large transactions run one at a time', async () => {
  expect(await measurePeakConcurrency(3, (task) => queueIfLarge(LARGE_TRANSACTION_BOOKING_COUNT, task))).toBe(1)
})

test('a small transaction completes while a large one is running', async () => {
  const runSmallTransaction = () => queueIfLarge(LARGE_TRANSACTION_BOOKING_COUNT - 1, async () => 'completed')
  expect(await queueIfLarge(LARGE_TRANSACTION_BOOKING_COUNT, runSmallTransaction)).toBe('completed')
})
