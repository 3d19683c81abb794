import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { afterEach, expect, jest, test } from '@jest/globals'
import { mongo } from 'mongoose'
import { startJobs } from '../../src/jobs'
import { createAgenda } from '../../src/jobs/queue'

let client: mongo.MongoClient
afterEach(() => client.close())

const createJobContext = async () => {
  client = await mongo.MongoClient.connect(process.env.TEST_DATABASE_URI, { monitorCommands: true })
  return { agenda: await createAgenda(client.db(randomUUID())), logger: { error: jest.fn() } }
}

test('stopping waits for a running one-time job and then resolves', async () => {
  const context = await createJobContext()
  const jobEvents = new EventEmitter()
  const runUntilReleased = async () => {
    jobEvents.emit('started')
    await once(jobEvents, 'released')
  }
  context.agenda.define('one-time job', runUntilReleased, { lockLifetime: 2000 })
  await context.agenda.now('one-time job')
  const [stopJobs] = await Promise.all([startJobs(context as never, false), once(jobEvents, 'started')])
  const stopped = stopJobs()
  jobEvents.emit('released')
  await stopped
  expect((await context.agenda.queryJobs()).jobs).toMatchObject([{ state: 'completed' }])
})

test('closing the database during a poll logs no error', async () => {
  const context = await createJobContext()
  const stopJobs = await startJobs(context as never, false)
  await once(client, 'commandStarted')
  await stopJobs()
  await Promise.all([once(context.agenda, 'error'), client.close()])
  expect(context.logger.error).not.toHaveBeenCalled()
})
