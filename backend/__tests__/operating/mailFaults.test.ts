import { afterEach, expect, jest, test } from '@jest/globals'
import { mongo } from 'mongoose'
import { Alert } from '../../src/models/Alert'
import { User } from '../../src/models/User'
import { sendAlertMail } from '../../src/services/alerts/alertMail'
import { MailError } from '../../src/utils/mailer'
import { LEASE } from '../support/letFlat'
import { testServer } from '../support/testServer'

const server = testServer({ logLevel: 'silent' })

afterEach(() => jest.restoreAllMocks())

/** Raises an alert whose first mail fails with `firstError`, makes any retry due, and returns the mail of each attempt. */
const collectMailAttempts = async (firstError) => {
  const send = jest.spyOn(server.context.mailer, 'send').mockClear().mockRejectedValueOnce(firstError)
  const owner = await server.newOwner()
  await User.updateOne({ _id: owner.user.id }, { emailConfirmed: true })
  await owner.post('/contracts', { ...LEASE, startDate: '2026-12-01' })
  await server.context.background.idle()
  await owner.rows.alerts.updateMany({ mailDueAt: { $exists: true } }, { $set: { mailDueAt: new Date(0) } })
  await sendAlertMail(server.context, owner.user.id)
  return send.mock.calls.map(([mail]) => mail)
}

test('a retried alert mail keeps its Message-ID', async () => {
  const [firstAttempt, secondAttempt] = await collectMailAttempts(new MailError('ETIMEDOUT'))
  expect(firstAttempt.messageId).toMatch(/^<[\w-]+@127\.0\.0\.1>$/)
  expect(secondAttempt.messageId).toBe(firstAttempt.messageId)
})

test('two alerts have different Message-IDs', async () => {
  const [firstMail] = await collectMailAttempts(new MailError('ETIMEDOUT'))
  const [secondMail] = await collectMailAttempts(new MailError('ETIMEDOUT'))
  expect(firstMail.messageId).not.toBe(secondMail.messageId)
})

test('an alert mail is not retried after a permanent rejection', async () => {
  expect(await collectMailAttempts(new MailError(550, true))).toHaveLength(1)
})

/** Returns an owner with one alert whose mail is due. */
const createOwnerWithDueMail = async () => {
  const owner = await server.newOwner()
  await owner.post('/contracts', { ...LEASE, startDate: '2026-12-01' })
  await server.context.background.idle()
  await User.updateOne({ _id: owner.user.id }, { emailConfirmed: true })
  await owner.rows.alerts.updateMany({}, { $set: { mailDueAt: new Date(0) } })
  return owner
}

const throwNetworkError = () => {
  throw new mongo.MongoNetworkError('Connection closed')
}

test('a delivered alert mail is recorded once the database is available again', async () => {
  const owner = await createOwnerWithDueMail()
  const send = jest.spyOn(server.context.mailer, 'send').mockImplementationOnce(async () => {
    jest.spyOn(Alert, 'updateOne').mockImplementationOnce(throwNetworkError).mockImplementationOnce(throwNetworkError)
  })
  await sendAlertMail(server.context, owner.user.id)
  expect(send).toHaveBeenCalledTimes(1)
  expect(await owner.rows.alerts.count({ mailDueAt: { $exists: true } })).toBe(0)
})

test('a shutdown ends the attempts to record a delivered alert mail', async () => {
  const owner = await createOwnerWithDueMail()
  jest.spyOn(server.context.mailer, 'send').mockImplementationOnce(async () => {
    jest.spyOn(Alert, 'updateOne').mockImplementation(throwNetworkError)
  })
  await expect(sendAlertMail({ ...server.context, shutdownSignal: AbortSignal.abort() }, owner.user.id)).rejects.toThrow('Connection closed')
})

test('an alert mail that is delivered during a shutdown is recorded', async () => {
  const owner = await createOwnerWithDueMail()
  await sendAlertMail({ ...server.context, shutdownSignal: AbortSignal.abort() }, owner.user.id)
  expect(await owner.rows.alerts.count({ mailDueAt: { $exists: true } })).toBe(0)
})
