import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals'
import { bankJobs } from '../../src/jobs/bankJobs'
import { LOCK_LIFETIME_MS, runJob } from '../../src/jobs/queue'
import { Connection } from '../../src/models/Connection'
import { DailyPlan } from '../../src/models/DailyPlan'
import { retryFailedSyncs } from '../../src/services/connections/dailyRound'
import { syncIfDue } from '../../src/services/connections/sync'
import { LEASE, letFlat } from '../support/letFlat'
import { testServer } from '../support/testServer'

const server = testServer({ logLevel: 'silent' })

const runBankJob = (name, data?) => bankJobs.find((job) => job.name === name).run(server.context, data)
const findDailySyncJobs = async (owner) => (await server.context.agenda.queryJobs({ data: { userId: owner.user.id } })).jobs
const createOwnerWithLease = async () => {
  const owner = await server.newOwner()
  await owner.post('/contracts', { ...LEASE, dueDay: 10, startDate: '2026-12-01' })
  return owner
}

// The tests run each job themselves, so Agenda's processor must not pick one up.
beforeAll(() => server.context.agenda.stop())
afterEach(async () => {
  jest.restoreAllMocks()
  jest.useRealTimers()
  await DailyPlan.deleteMany()
})

describe('the daily plan', () => {
  test('schedules each owner at a different time', async () => {
    const owners = [await createOwnerWithLease(), await createOwnerWithLease()]
    await runBankJob('plan daily syncs')
    const [[firstJob], [secondJob]] = await Promise.all(owners.map(findDailySyncJobs))
    expect(firstJob.nextRunAt).not.toEqual(secondJob.nextRunAt)
  })

  test('is made once per day', async () => {
    const owner = await createOwnerWithLease()
    await runBankJob('plan daily syncs')
    const plannedJobs = await findDailySyncJobs(owner)
    await runBankJob('plan daily syncs')
    expect(await findDailySyncJobs(owner)).toMatchObject([{ nextRunAt: plannedJobs[0].nextRunAt }])
  })

  test('adds no duplicate job when it is repeated after a crash', async () => {
    const owner = await createOwnerWithLease()
    await runBankJob('plan daily syncs')
    await DailyPlan.deleteMany()
    await runBankJob('plan daily syncs')
    expect(await findDailySyncJobs(owner)).toHaveLength(1)
  })
})

describe('the daily sync', () => {
  const runFailingDailySync = async (errorMessage) => {
    const owner = await createOwnerWithLease()
    server.setDay('2026-12-16')
    jest.spyOn(Connection, 'find').mockImplementation(() => {
      throw new Error(errorMessage)
    })
    const agendaJob = await server.context.agenda.now('daily sync', { userId: owner.user.id })
    await agendaJob.run()
    return (await findDailySyncJobs(owner))[0]
  }

  test('raises a missing-rent alert for an owner without a bank', async () => {
    const owner = await createOwnerWithLease()
    server.setDay('2026-12-16')
    await runBankJob('daily sync', { userId: owner.user.id })
    expect(await owner.rows.alerts.find()).toMatchObject([{ facts: { type: 'missing_rent' } }])
  })

  test('reads the bank once when it is delivered twice', async () => {
    const { owner } = await letFlat(server)
    server.setDay('2026-12-03')
    const fetchAccounts = jest.spyOn(server.context.bankProvider, 'fetchAccounts')
    await runBankJob('daily sync', { userId: owner.user.id })
    await runBankJob('daily sync', { userId: owner.user.id })
    expect(fetchAccounts).toHaveBeenCalledTimes(1)
  })

  test('is rescheduled after a failure', async () => {
    expect(await runFailingDailySync('Query failed')).toMatchObject({ failCount: 1, nextRunAt: expect.anything() })
  })

  test('does not store the message of its error', async () => {
    const { failReason } = await runFailingDailySync('Duplicate key: Jonas Albers')
    expect(failReason).toBe('The job "daily sync" failed. See the log.')
  })
})

test('a recurring job that several processes register at once exists once', async () => {
  const { agenda } = server.context
  await Promise.all(Array.from({ length: 20 }, () => agenda.every('0 4 * * *', 'recurring job')))
  expect((await agenda.queryJobs({ name: 'recurring job' })).total).toBe(1)
})

test('a running job renews its lock before it expires', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] })
  const touch = jest.fn(async () => {})
  const longJob = { name: 'long job', run: async () => jest.advanceTimersByTime(LOCK_LIFETIME_MS / 2) }
  await runJob(server.context, longJob, { attrs: {}, touch } as never)
  expect(touch).toHaveBeenCalled()
})

test('a sync that failed with an internal error is retried on the same day', async () => {
  const { owner, sync } = await letFlat(server)
  jest.spyOn(server.context.bankProvider, 'fetchAccounts').mockRejectedValueOnce(new TypeError('Internal error'))
  expect((await sync()).problem.code).toBe('operator_fault')
  server.clock.set(new Date('2026-12-02T14:00:00Z'))
  await retryFailedSyncs(server.context)
  expect(await owner.list('/connections')).toMatchObject([{ status: 'active' }])
})

test('a job skips a connection that was synced after the job loaded it', async () => {
  const { owner, sync } = await letFlat(server)
  const staleConnection = await owner.rows.connections.findOne()
  await sync()
  const fetchAccounts = jest.spyOn(server.context.bankProvider, 'fetchAccounts')
  await syncIfDue(owner.rows, staleConnection, null)
  expect(fetchAccounts).not.toHaveBeenCalled()
})
