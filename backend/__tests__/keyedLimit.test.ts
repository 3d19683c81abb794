import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { createKeyedLimit } from '../src/utils/keyedLimit'

test('calls with the same key run one at a time, also if one is added while another is running', async () => {
  const limit = createKeyedLimit(1)
  const events = []
  const runCall = (name) => limit('key', async () => {
    events.push(`${name} started`)
    await yieldToEventLoop()
    events.push(`${name} ended`)
  })
  await Promise.all([runCall('first').then(() => runCall('third')), runCall('second')])
  expect(events).toEqual(['first started', 'first ended', 'second started', 'second ended', 'third started', 'third ended'])
})

test('a call does not wait for one with another key', async () => {
  const limit = createKeyedLimit(1)
  expect(await limit('outer', () => limit('inner', async () => 'completed'))).toBe('completed')
})
