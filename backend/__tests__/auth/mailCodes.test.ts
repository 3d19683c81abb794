import { describe, expect, jest, test } from '@jest/globals'
import { everythingStored } from '../support/everythingStored'
import { testServer } from '../support/testServer'
import { signInTools } from './signInTools'

const server = testServer()
const { post, signUp, statusWith, refresh, lastCodeTo, letMinutesPass } = signInTools(server)

const password = 'a new password'
const otherThan = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0')

const forgetful = async () => {
  const session = await signUp()
  const { email } = session.credentials
  await post('/auth/forgot-password', { email })
  return { ...session, email, code: lastCodeTo(email), reset: (code: string) => post('/auth/reset-password', { email, code, password }) }
}

describe('resetting a password', () => {
  test('the mailed code sets it, proves the address and ends all other sign-ins', async () => {
    const owner = await forgetful()
    expect(await everythingStored()).not.toMatch(new RegExp(`\\b${owner.code}\\b`))
    const { body } = await owner.reset(` ${owner.code.slice(0, 3)} ${owner.code.slice(3)} `)
    expect(body.user.emailConfirmed).toBe(true)
    expect([await statusWith(body), await statusWith(owner), (await refresh(owner)).status]).toEqual([200, 401, 401])
    expect((await post('/auth/login', owner.credentials)).status).toBe(401)
    expect((await post('/auth/login', { email: owner.email, password })).status).toBe(200)
  })

  test('a code works once, even when it is sent twice at once', async () => {
    const { reset, code } = await forgetful()
    expect((await Promise.all([reset(code), reset(code)])).map(({ status }) => status).sort()).toEqual([200, 400])
  })

  test('a code expires after a quarter of an hour', async () => {
    const { reset, code } = await forgetful()
    letMinutesPass(16)
    expect((await reset(code)).body.error.fields.code).toMatch(/no longer valid/)
  })

  test.each([[4, 200], [5, 400]])('after %i wrong guesses the right code gets a %i', async (guesses, status) => {
    const { reset, code } = await forgetful()
    await Promise.all(Array.from({ length: guesses }, () => reset(otherThan(code))))
    expect((await reset(code)).status).toBe(status)
  })

  test('an unknown address gets the same answers, and no mail', async () => {
    const known = await forgetful()
    const email = 'nobody@example.org'
    expect((await post('/auth/forgot-password', { email })).body).toEqual({ ok: true })
    expect(lastCodeTo(email)).toBeUndefined()
    expect((await post('/auth/reset-password', { email, code: known.code, password })).body).toEqual((await known.reset(otherThan(known.code))).body)
  })

  test('a code for confirming the address resets nothing', async () => {
    const { api, credentials: { email } } = await signUp()
    await api.post('/account/email-code')
    expect((await post('/auth/reset-password', { email, code: lastCodeTo(email), password })).status).toBe(400)
  })
})

describe('changing a password', () => {
  test('needs the current one, and a wrong one is no 401, which would sign the owner out', async () => {
    const { api } = await signUp()
    const { status, body } = await api.send('POST', '/account/password', { currentPassword: 'wrong', password })
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['currentPassword']])
  })

  test('ends the other sign-ins and an open reset', async () => {
    const owner = await forgetful()
    const otherDevice = (await post('/auth/login', owner.credentials)).body
    await owner.api.post('/account/password', { currentPassword: owner.credentials.password, password })
    expect([await statusWith(owner), await statusWith(otherDevice), (await owner.reset(owner.code)).status]).toEqual([200, 401, 400])
  })
})

describe('confirming the address', () => {
  test('takes the code from a mail in the owner\'s language', async () => {
    const { api, credentials: { email } } = await signUp()
    await api.post('/account', { language: 'de' })
    await api.post('/account/email-code')
    expect(server.mailCatcher.mails.at(-1).subject).toBe('Mietfluss: Bestätigen Sie Ihre E-Mail-Adresse')
    expect((await api.send('POST', '/account/confirm-email', { code: otherThan(lastCodeTo(email)) })).status).toBe(400)
    expect((await api.post('/account/confirm-email', { code: lastCodeTo(email) })).emailConfirmed).toBe(true)
  })

  test('a repeated confirmation succeeds', async () => {
    const { api, credentials: { email } } = await signUp()
    await api.post('/account/email-code')
    const body = { code: lastCodeTo(email) }
    await api.post('/account/confirm-email', body)
    expect(await api.post('/account/confirm-email', body)).toMatchObject({ emailConfirmed: true })
  })

  test('the owner is told when the mail server is away', async () => {
    const { api } = await signUp()
    jest.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('away'))
    expect(await api.send('POST', '/account/email-code')).toMatchObject({ status: 503, body: { error: { code: 'mail_not_sent' } } })
  })
})

test('a request for a reset code gets a 503 if the mail cannot be sent', async () => {
  const { credentials: { email } } = await signUp()
  jest.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'))
  expect(await post('/auth/forgot-password', { email })).toMatchObject({ status: 503, body: { error: { code: 'mail_not_sent' } } })
})
