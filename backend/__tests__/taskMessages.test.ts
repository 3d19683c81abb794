import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { consumeTaskMessages, dispatchTaskMessage } from '../src/workers/taskMessages'

const createCollector = (receivedMessages) => async (messages) => {
  for await (const message of messages) {
    receivedMessages.push(message)
  }
}

const postTwoMessages = async (channelId) => {
  for (const payload of ['first', 'second', null]) {
    dispatchTaskMessage({ channelId, payload })
  }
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

test('ignores the messages of other tasks', async () => {
  const receivedMessages = []
  await consumeTaskMessages((channelId) => {
    dispatchTaskMessage({ channelId: 'another channel', payload: 'other' })
    return postTwoMessages(channelId)
  }, createCollector(receivedMessages))
  expect(receivedMessages).toEqual(['first', 'second'])
})

test('returns the result of the task', async () => {
  expect(await consumeTaskMessages(postTwoMessages, createCollector([]))).toBe('result')
})

test('rejects if the task fails without ending its channel', async () => {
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
