import { beforeEach, expect, test } from '@jest/globals'
import mongoose from 'mongoose'
import { networkOf } from '../../src/middlewares/network'
import { testServer } from '../support/testServer'
import { signInTools } from './signInTools'

const server = testServer({ trustProxy: ['loopback'], limits: { authRequests: 12, wrongPasswords: 2, mails: 2, syncCooldownSeconds: 0 } })
const { post, signUp, lastCodeTo } = signInTools(server)

const counts = () => mongoose.connection.collection('RateLimit')
const from = (host: number) => ({ 'x-forwarded-for': `192.0.2.${host}` })
const statusesOf = async (times: number, send) => (await Promise.all(Array.from({ length: times }, (_, n) => send(n)))).map(({ status }) => status).sort()

beforeEach(() => counts().deleteMany({}))

test('parallel guesses stop at the limit, and lock out that network only', async () => {
  const { credentials } = await signUp()
  expect(await statusesOf(5, () => post('/auth/login', { ...credentials, password: 'a guess' }, from(1)))).toEqual([401, 401, 429, 429, 429])
  expect((await post('/auth/login', credentials, from(1))).body.error.message).toBe('Too many attempts. Please try again in 15 minutes.')
  expect((await post('/auth/login', credentials, from(2))).status).toBe(200)
})

test('right passwords do not count', async () => {
  const { credentials } = await signUp()
  for (let time = 0; time < 4; time++) {
    expect((await post('/auth/login', credentials)).status).toBe(200)
  }
})

test('guesses from many networks stop too, and a reset lets the owner in again', async () => {
  const { credentials: { email } } = await signUp()
  expect((await statusesOf(21, (host) => post('/auth/login', { email, password: 'a guess' }, from(host)))).slice(-2)).toEqual([401, 429])
  await post('/auth/forgot-password', { email })
  await post('/auth/reset-password', { email, code: lastCodeTo(email), password: 'a new password' })
  expect((await post('/auth/login', { email, password: 'a new password' })).status).toBe(200)
})

test('an address gets few mails, and the limit does not tell whether it has an account', async () => {
  for (const email of [(await signUp()).user.email, 'nobody@example.org']) {
    expect(await statusesOf(3, (host) => post('/auth/forgot-password', { email }, from(host)))).toEqual([200, 200, 429])
  }
})

test('the counts are kept in the database alone, where every process sees them, and name nobody', async () => {
  expect((await statusesOf(13, () => post('/auth/nonce', {}, from(7)))).slice(-2)).toEqual([200, 429])
  expect(JSON.stringify(await counts().find().toArray())).not.toContain('192.0.2')
  await counts().deleteMany({})
  expect((await post('/auth/nonce', {}, from(7))).status).toBe(200)
})

test('one IPv6 subscriber is one network', () => {
  expect(networkOf({ ip: '2001:db8:0:1::1' })).toBe(networkOf({ ip: '2001:db8:0:1:ffff::2' }))
  expect(networkOf({ ip: '2001:db8:0:1::1' })).not.toBe(networkOf({ ip: '2001:db8:0:2::1' }))
  expect(networkOf({ ip: '::ffff:192.0.2.1' })).toBe('192.0.2.1')
})
