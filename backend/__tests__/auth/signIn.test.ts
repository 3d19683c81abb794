import { randomUUID } from 'node:crypto'
import { describe, expect, test } from '@jest/globals'
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose'
import { User } from '../../src/models/User'
import { beginSignIn } from '../../src/services/auth/signIns'
import { everythingStored } from '../support/everythingStored'
import { testServer, TODAY } from '../support/testServer'
import { signInTools } from './signInTools'

const server = testServer()
const { post, signUp, statusWith, refresh, letMinutesPass } = signInTools(server)

describe('signing up and in', () => {
  test('a new owner is signed in at once, in the language of the request', async () => {
    const email = `${randomUUID()}@example.org`
    const { body } = await post('/auth/signup', { email: ` ${email.toUpperCase()} `, password: 'correct horse' }, { 'accept-language': 'de-AT' })
    expect(body.user).toMatchObject({ email, language: 'de', emailConfirmed: false, hasPassword: true, onboarded: false, notifyMissingRent: true })
    expect(await statusWith(body)).toBe(200)
    expect((await post('/auth/login', { email, password: 'correct horse' })).body.user.id).toBe(body.user.id)
  })

  test('an address gets one account, even when asked twice at once', async () => {
    const credentials = { email: `${randomUUID()}@example.org`, password: 'correct horse' }
    const replies = await Promise.all([post('/auth/signup', credentials), post('/auth/signup', credentials)])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(replies.find(({ status }) => status === 409).body.error.fields.email).toMatch(/already an account/)
  })

  test('bad input is named field by field', async () => {
    const { status, body } = await post('/auth/signup', { email: { $ne: null }, password: 'short' })
    expect([status, Object.keys(body.error.fields).sort()]).toEqual([400, ['email', 'password']])
  })

  test('a wrong password and an unknown address get the same answer', async () => {
    const { credentials } = await signUp()
    const wrong = await post('/auth/login', { ...credentials, password: 'not the password' })
    expect(wrong.status).toBe(401)
    expect((await post('/auth/login', { ...credentials, email: 'nobody@example.org' })).body).toEqual(wrong.body)
  })

  test('all of a long password counts, however its umlauts are encoded', async () => {
    const password = `${'ü'.repeat(80)}\0a`
    const { credentials } = await signUp({ password })
    expect((await post('/auth/login', { ...credentials, password: password.replace(/a$/, 'b') })).status).toBe(401)
    expect((await post('/auth/login', { ...credentials, password: password.normalize('NFD') })).status).toBe(200)
  })

  test('neither the password nor any part of a token is stored', async () => {
    const first = await signUp()
    const second = (await refresh(first)).body
    const stored = await everythingStored()
    const secrets = [first.credentials.password, ...first.refreshToken.split('.'), ...second.refreshToken.split('.')]
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([])
  })

  test('a sign-in that a change of password overtakes does not begin', async () => {
    const owner = await server.newOwner()
    const before = await User.findById(owner.user.id).lean()
    await owner.post('/account/password', { currentPassword: owner.credentials.password, password: 'a new password' })
    await expect(beginSignIn(server.context, before)).rejects.toMatchObject({ status: 401 })
    expect(await owner.rows.signIns.count()).toBe(1)
  })
})

describe('access tokens', () => {
  test('last a quarter of an hour by the server\'s clock', async () => {
    const session = await signUp()
    letMinutesPass(14)
    expect(await statusWith(session)).toBe(200)
    letMinutesPass(2)
    expect(await statusWith(session)).toBe(401)
    expect(await statusWith((await refresh(session)).body)).toBe(200)
  })

  test('must carry this server\'s signature', async () => {
    const session = await signUp()
    const claims = decodeJwt(session.accessToken)
    const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32))
    for (const accessToken of [undefined, 'nonsense', foreign, new UnsecuredJWT(claims).encode(), session.refreshToken]) {
      expect(await statusWith({ accessToken })).toBe(401)
    }
  })
})

describe('refresh tokens', () => {
  test('parallel refreshes all succeed, and any of their tokens carries on', async () => {
    const session = await signUp()
    const replies = await Promise.all(Array.from({ length: 8 }, () => refresh(session)))
    for (const { body } of replies) {
      expect(body.refreshToken).not.toBe(session.refreshToken)
      expect((await refresh(body)).status).toBe(200)
    }
  })

  test('a lost reply does not sign the owner out, even days later', async () => {
    const session = await signUp()
    await refresh(session)
    letMinutesPass(5 * 24 * 60)
    expect((await refresh((await refresh(session)).body)).status).toBe(200)
  })

  test('a replay after the successor was used ends that sign-in, and no other', async () => {
    const first = await signUp()
    const otherDevice = (await post('/auth/login', first.credentials)).body
    const third = (await refresh((await refresh(first)).body)).body
    expect((await refresh(first)).status).toBe(401)
    expect([(await refresh(third)).status, await statusWith(third), await statusWith(otherDevice)]).toEqual([401, 401, 200])
  })

  test('an access token tells nothing with which to end its sign-in', async () => {
    const session = await signUp()
    expect((await refresh({ refreshToken: `${decodeJwt(session.accessToken).sid}.guess` })).status).toBe(401)
    expect(await statusWith(session)).toBe(200)
  })

  test('a sign-in ends after 200 days without use, and survives a clock that is set back', async () => {
    const [used, unused] = [await signUp(), await signUp()]
    letMinutesPass(199 * 24 * 60)
    const renewed = (await refresh(used)).body
    letMinutesPass(2 * 24 * 60)
    expect([(await refresh(renewed)).status, (await refresh(unused)).status]).toEqual([200, 401])
    server.setDay('2020-01-01')
    expect(await statusWith((await refresh(renewed)).body)).toBe(200)
  })

  test('signing out ends both tokens at once, and can be repeated', async () => {
    const session = await signUp()
    await post('/auth/logout', session)
    expect([await statusWith(session), (await refresh(session)).status, (await post('/auth/logout', session)).status]).toEqual([401, 401, 200])
  })
})

test('the profile changes only in the fields given, and only in those that an owner may set', async () => {
  const owner = await server.newOwner()
  expect(await owner.post('/account', {})).toEqual(owner.user)
  const change = { name: 'Erika', notifyConnection: false, onboarded: true }
  await owner.post('/account', { ...change, emailConfirmed: true, email: 'other@example.org' })
  expect(await owner.get('/account')).toEqual({ ...owner.user, ...change })
})

test('the server tells its day, and offers no provider that has no settings', async () => {
  expect(await server.anonymous().get('/health')).toEqual({ ok: true })
  expect(await server.anonymous().get('/info')).toMatchObject({ today: TODAY, signIn: { apple: null, google: null } })
  expect((await post('/auth/apple', { identityToken: 'a', nonce: 'b' })).body.error.code).toBe('provider_not_offered')
})
