import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { afterAll, expect, jest, test } from '@jest/globals'
import { mongo } from 'mongoose'
import { formatOf, migrate } from '../../src/database/format'

const client = new mongo.MongoClient(process.env.TEST_DATABASE_URI)
afterAll(() => client.close())

const inFirstFormat = async () => {
  const database = client.db(randomUUID())
  await migrate(database, [])
  return database
}
const versionOf = async (database) => (await formatOf(database).findOne()).version

test('a new database starts in the latest format, and an older release refuses it', async () => {
  const database = client.db(randomUUID())
  const step = jest.fn()
  await Promise.all([migrate(database, [step, step]), migrate(database, [step, step])])
  expect([await versionOf(database), step.mock.calls.length]).toEqual([3, 0])
  await expect(migrate(database, [step])).rejects.toThrow('format 3, from a newer Mietfluss')
})

test('of servers that start together, one runs each migration, in order, and all wait for the last', async () => {
  const database = await inFirstFormat()
  const events = []
  const steps = ['first', 'second'].map((name) => () => sleep(50).then(() => events.push(name)))
  await Promise.all([1, 2, 3].map(() => migrate(database, steps).then(() => events.push('ready'))))
  expect(events).toEqual(['first', 'second', 'ready', 'ready', 'ready'])
})

test('a migration that fails runs again at the next start, and those before it do not', async () => {
  const database = await inFirstFormat()
  const steps = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('disk full'))]
  await expect(migrate(database, steps)).rejects.toThrow('disk full')
  expect(await versionOf(database)).toBe(2)
  await migrate(database, steps)
  expect([await versionOf(database), ...steps.map((step) => step.mock.calls.length)]).toEqual([3, 1, 2])
})

test('the migration of a process that crashed is taken over', async () => {
  const database = await inFirstFormat()
  await formatOf(database).updateOne({}, { $set: { migratingUntil: new Date(Date.now() - 1) } })
  await migrate(database, [jest.fn()])
  expect(await versionOf(database)).toBe(2)
})
