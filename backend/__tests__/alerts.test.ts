import { jest } from '@jest/globals'
import { startMailCatcher } from '@mietfluss/dev/mailCatcher'
import { alertMailJob } from '../src/jobs/alertMailJob'
import { User } from '../src/models/User'
import { MAX_MAIL_ATTEMPTS } from '../src/services/alerts/alertMail'
import { createMailer } from '../src/utils/mailer'
import { giveAccount } from './support/landlord'
import { LEASE, letFlat, transfer, TWO_RENTS } from './support/letFlat'
import { testServer } from './support/testServer'

const server = testServer()
const dailyJob = () => server.anonymous().post('/dev/daily-job')
const months = async (owner) => (await owner.list('/alerts')).map(({ month }) => month)

afterEach(() => jest.restoreAllMocks())

describe('a missing-rent alert', () => {
  it('comes once, however often and from wherever the rent is judged', async () => {
    const { owner, period } = await letFlat(server)
    server.setDay('2026-12-09')
    await Promise.all([dailyJob(), dailyJob(), period(), period()])
    await dailyJob()
    expect(await owner.get('/alerts')).toMatchObject({
      unreadCount: 1,
      items: [{
        refId: (await period()).id,
        title: 'Rent is missing',
        message: 'Jonas Albers, Flat A: the rent of €950.00 for December 2026 was due on 3 December 2026.',
      }],
    })
  })

  it('gives a partial rent\'s open amount in the reader\'s language, and shows when it is settled', async () => {
    const { owner, book, sync } = await letFlat(server, [...TWO_RENTS, transfer('2026-12-01', '500.00')])
    server.setDay('2026-12-09')
    await sync()
    const { body } = await owner.send('GET', '/alerts', undefined, { 'accept-language': 'de' })
    expect(body.items).toMatchObject([{ title: 'Miete fehlt', message: expect.stringMatching(/fehlen 450,00\s€/), settled: false }])
    book(transfer('2026-12-09', '450.00'))
    await sync()
    expect(await owner.list('/alerts')).toMatchObject([{ settled: true }])
  })

  it('is not raised for earlier months by saving or correcting a lease', async () => {
    const { owner, lease } = await letFlat(server, TWO_RENTS.slice(0, 1))
    await owner.post(`/contracts/${lease.id}`, { baseRentCents: 90000 })
    expect((await owner.get('/rent-periods')).earlierOpen).toHaveLength(2)
    expect(await months(owner)).toEqual([])
  })

  it('is not raised for earlier months by older bank data', async () => {
    const owner = await server.newOwner()
    await owner.post('/contracts', { ...LEASE, startDate: '2026-01-01' })
    await giveAccount(owner, [])
    expect((await owner.get('/rent-periods')).earlierOpen).toHaveLength(10)
    expect(await months(owner)).toEqual(['2026-12'])
  })

  it('is raised for last month if its deadline passes after the lease was saved', async () => {
    const { owner } = await letFlat(server, [transfer('2026-10-28', '950.00')], { dueDay: 28 })
    server.setDay('2026-12-04')
    await dailyJob()
    expect(await months(owner)).toEqual(['2026-11'])
  })

  it('is raised when last month\'s debit comes back', async () => {
    const { owner, book, sync } = await letFlat(server)
    book(transfer('2026-12-02', '-950.00', 'Rücklastschrift Miete November'))
    await sync()
    expect(await months(owner)).toEqual(['2026-11'])
  })

  it('is raised by the daily job for an owner without a bank', async () => {
    server.setDay('2026-12-02')
    const owner = await server.newOwner()
    await owner.post('/contracts', LEASE)
    server.setDay('2026-12-09')
    await dailyJob()
    expect(await owner.rows.alerts.count()).toBe(1)
  })

  it('stays away while turned off, and after being turned on again', async () => {
    const owner = await server.newOwner()
    await owner.post('/account', { notifyMissingRent: false })
    await owner.post('/contracts', LEASE)
    await owner.post('/account', { notifyMissingRent: true })
    server.setDay('2027-01-09')
    expect(await months(owner)).toEqual(['2027-01'])
  })

  it('goes with its lease', async () => {
    const owner = await server.newOwner()
    await owner.delete(`/contracts/${(await owner.post('/contracts', LEASE)).id}`)
    expect(await owner.rows.alerts.count()).toBe(0)
  })
})

it('marks one alert or all as read, and none of someone else', async () => {
  const [owner, stranger] = [await server.newOwner(), await server.newOwner()]
  await owner.post('/contracts', LEASE)
  await owner.post('/contracts', LEASE)
  const unread = async () => (await owner.get('/alerts?limit=1')).unreadCount
  const [{ id }] = await owner.list('/alerts')
  await stranger.post('/alerts', { read: true })
  expect([(await stranger.send('POST', `/alerts/${id}`, { read: true })).status, await unread()]).toEqual([404, 2])
  expect([(await owner.post(`/alerts/${id}`, { read: true })).readAt, await unread()]).toEqual([expect.any(String), 1])
  await owner.post('/alerts', { read: true })
  expect(await unread()).toBe(0)
})

describe('alert mail', () => {
  const missRent = async (user) => {
    const owner = await server.newOwner()
    await User.updateOne({ _id: owner.user.id }, user)
    await owner.post('/contracts', LEASE)
    await server.context.background.idle()
    return { owner, mails: () => server.mailCatcher.mails.filter(({ to }) => to === owner.user.email) }
  }
  const mailServerDown = async () => {
    const stopped = await startMailCatcher()
    await stopped.close()
    return jest.spyOn(server.context.mailer, 'send').mockImplementation(createMailer({ ...server.context.settings, smtpUrl: stopped.url }).send)
  }
  const retryOnTwoServers = async (owner) => {
    await owner.rows.alerts.updateMany({ mailDueAt: { $exists: true } }, { $set: { mailDueAt: new Date() } })
    await Promise.all([1, 2].map(() => alertMailJob.run(server.context, undefined as never)))
  }

  it('is in the owner\'s language, with no name or amount in its subject', async () => {
    const { mails } = await missRent({ emailConfirmed: true, language: 'de' })
    expect(mails()).toMatchObject([{ subject: 'Mietfluss: Miete fehlt', text: expect.stringContaining('Jonas Albers: Die Miete von 950,00') }])
  })

  it('does not go to an address that is not confirmed', async () => {
    expect((await missRent({ emailConfirmed: false })).mails()).toEqual([])
  })

  it('arrives once after the mail server was down', async () => {
    const outage = await mailServerDown()
    const { owner, mails } = await missRent({ emailConfirmed: true })
    expect([await months(owner), mails()]).toEqual([['2026-12'], []])
    outage.mockRestore()
    await retryOnTwoServers(owner)
    await retryOnTwoServers(owner)
    expect(mails()).toHaveLength(1)
  })

  it('is dropped if the rent has come meanwhile', async () => {
    const outage = await mailServerDown()
    const { owner, mails } = await missRent({ emailConfirmed: true })
    await owner.post(`/rent-periods/${(await owner.list('/alerts'))[0].refId}`, { manual: true })
    outage.mockRestore()
    await retryOnTwoServers(owner)
    expect(mails()).toEqual([])
  })

  it('is given up in the end', async () => {
    const outage = await mailServerDown()
    const { owner } = await missRent({ emailConfirmed: true })
    for (let retries = 0; retries <= MAX_MAIL_ATTEMPTS; retries += 1) {
      await retryOnTwoServers(owner)
    }
    expect(outage).toHaveBeenCalledTimes(MAX_MAIL_ATTEMPTS)
  })
})
