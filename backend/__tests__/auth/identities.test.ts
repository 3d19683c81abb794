import { randomUUID } from 'node:crypto'
import { afterAll, describe, expect, jest, test } from '@jest/globals'
import { startIdentityProvider } from '@mietfluss/dev/identityProvider'
import { findFreePort } from '@mietfluss/dev/findFreePort'
import { UnsecuredJWT } from 'jose'
import { readSettings } from '../../src/config/settings'
import { testServer } from '../support/testServer'
import { signInTools } from './signInTools'

const providers = { apple: await startIdentityProvider(), google: await startIdentityProvider() }
afterAll(() => Promise.all([providers.apple.close(), providers.google.close()]))

const CLAIMS = { apple: { iss: 'https://appleid.apple.com', aud: 'de.mietfluss.app' }, google: { iss: 'https://accounts.google.com', aud: 'ios-client' } }
const { apple, google } = readSettings({
  MIETFLUSS_TOKEN_SECRET: randomUUID(),
  MIETFLUSS_ENCRYPTION_KEY: randomUUID(),
  MIETFLUSS_APPLE_CLIENT_IDS: 'de.mietfluss.app',
  MIETFLUSS_GOOGLE_WEB_CLIENT_ID: 'web-client',
  MIETFLUSS_GOOGLE_IOS_CLIENT_ID: 'ios-client',
})
const server = testServer({ apple: { ...apple, keysUrl: providers.apple.keysUrl }, google: { ...google, keysUrl: providers.google.keysUrl } })
const { post, signUp, statusWith, lastCodeTo, letMinutesPass } = signInTools(server)

const gmail = () => `${randomUUID()}@gmail.com`
const proofFor = async (provider, claims = {}, sign = providers[provider].sign) => {
  const { nonce } = await server.anonymous().post('/auth/nonce')
  const exp = Math.floor(server.clock.now().getTime() / 1000) + 3600
  return { nonce, identityToken: await sign({ ...CLAIMS[provider], sub: randomUUID(), email: gmail(), email_verified: true, exp, nonce, ...claims }) }
}
const signInWith = async (provider, claims = {}, sign?) => post(`/auth/${provider}`, await proofFor(provider, claims, sign))
const confirmedOwner = async (email: string) => {
  const { api } = await signUp({ email })
  await api.post('/account/email-code')
  return api.post('/account/confirm-email', { code: lastCodeTo(email) })
}

test('the app is told which providers there are', async () => {
  expect((await server.anonymous().get('/info')).signIn)
    .toEqual({ apple: {}, google: { webClientId: 'web-client', iosClientId: 'ios-client', androidClientId: null } })
})

describe.each(['apple', 'google'])('%s', (provider) => {
  test('the first sign-in makes an account, which its subject finds again without an address', async () => {
    const sub = randomUUID()
    const { body } = await signInWith(provider, { sub })
    expect(body.user).toMatchObject({ emailConfirmed: true, hasPassword: false })
    expect(await statusWith(body)).toBe(200)
    expect((await signInWith(provider, { sub, email: undefined })).body.user).toEqual(body.user)
    expect((await post('/auth/login', { email: body.user.email, password: 'anything' })).status).toBe(401)
  })

  test.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['another nonce', { nonce: 'another' }],
    ['no nonce', { nonce: undefined }],
  ])('a token with %s is refused', async (_fault, claims) => {
    expect((await signInWith(provider, claims)).status).toBe(401)
  })

  test('a token that the provider did not sign is refused', async () => {
    const other = providers[provider === 'apple' ? 'google' : 'apple']
    for (const sign of [other.sign, (claims) => new UnsecuredJWT(claims).encode(), () => 'not.a.token']) {
      expect((await signInWith(provider, {}, sign)).status).toBe(401)
    }
  })

  test('a nonce works once, and for a quarter of an hour', async () => {
    const [proof, late] = [await proofFor(provider), await proofFor(provider)]
    const replies = await Promise.all([post(`/auth/${provider}`, proof), post(`/auth/${provider}`, proof)])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401])
    letMinutesPass(16)
    expect((await post(`/auth/${provider}`, late)).status).toBe(401)
  })

  test('it joins an account when both sides have proved the address, and only once', async () => {
    const { id, email } = await confirmedOwner(gmail())
    expect((await signInWith(provider, { email, email_verified: 'false' })).status).toBe(409)
    expect((await signInWith(provider, { email: email.toUpperCase(), email_verified: 'true' })).body.user.id).toBe(id)
    expect((await signInWith(provider, { email })).status).toBe(409)
  })

  test('it does not join an account whose address is unproved', async () => {
    const { user } = await signUp({ email: gmail() })
    expect((await signInWith(provider, { email: user.email })).body.error.code).toBe('email_taken')
  })
})

test('Google proves only the addresses that it hosts', async () => {
  const { id, email } = await confirmedOwner(`${randomUUID()}@example.org`)
  expect((await signInWith('google', { email })).status).toBe(409)
  expect((await signInWith('google', { email, hd: 'example.org', iss: 'accounts.google.com' })).body.user.id).toBe(id)
})

test('Google verifies a googlemail.com address like a gmail.com one', async () => {
  const { body } = await signInWith('google', { email: `${randomUUID()}@googlemail.com` })
  expect(body.user.emailConfirmed).toBe(true)
})

test('whoever took an address without proving it is shut out once its holder resets the password', async () => {
  const stranger = { sub: randomUUID(), email: gmail(), email_verified: false }
  const { body } = await signInWith('google', stranger)
  await post('/auth/forgot-password', stranger)
  await post('/auth/reset-password', { email: stranger.email, code: lastCodeTo(stranger.email), password: 'a new password' })
  expect([await statusWith(body), (await signInWith('google', stranger)).status]).toEqual([401, 409])
})

test('a key server that is away is not blamed on the token', async () => {
  const away = jest.replaceProperty(server.context.settings.apple, 'keysUrl', `http://127.0.0.1:${await findFreePort()}/keys`)
  expect((await signInWith('apple')).status).toBe(503)
  away.restore()
})
