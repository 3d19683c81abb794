import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { consumeTaskMessages } from '../src/workers/consumeTaskMessages'

const createCollector = (receivedMessages) => async (messages) => {
  for await (const message of messages) {
    receivedMessages.push(message)
  }
}

const postTwoMessages = async (port) => {
  port.postMessage('first')
  port.postMessage('second')
  port.close()
  return 'result'
}

const failTask = () => Promise.reject(new Error('task failed'))

test('passes the messages in order', async () => {
  const receivedMessages = []
  await consumeTaskMessages(postTwoMessages, createCollector(receivedMessages))
  expect(receivedMessages).toEqual(['first', 'second'])
})

test('keeps the messages for a consumer that starts after the task has ended', async () => {
  const receivedMessages = []
  await consumeTaskMessages(postTwoMessages, (messages) => sleep(20).then(() => createCollector(receivedMessages)(messages)))
  expect(receivedMessages).toEqual(['first', 'second'])
})

test('returns the result of the task', async () => {
  expect(await consumeTaskMessages(postTwoMessages, createCollector([]))).toBe('result')
})

test('rejects if the task fails without closing its port', async () => {
  await expect(consumeTaskMessages(failTask, createCollector([]))).rejects.toThrow('task failed')
})

test('waits for the consumer before it rejects', async () => {
  const events = []
  await consumeTaskMessages(failTask, () => sleep(20).then(() => events.push('consumed'))).catch(() => events.push('rejected'))
  expect(events).toEqual(['consumed', 'rejected'])
})

test('rejects if the consumer fails', async () => {
  await expect(consumeTaskMessages(postTwoMessages, () => Promise.reject(new Error('write failed')))).rejects.toThrow('write failed')
})
