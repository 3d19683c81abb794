import { afterEach, describe, expect, test } from '@jest/globals'
import { APP_REDIRECT_URL } from '@mietfluss/types'
import { bankAccount, banking, followRedirects, entry, SECOND_IBAN } from '../support/banks'
import { everythingStored } from '../support/everythingStored'
import { testServer } from '../support/testServer'

const server = testServer()
const { putBank, connect, consentCode, finish, renew, sync } = banking(server)
const ACCOUNTS = [bankAccount([entry('2026-10-02'), entry('2026-11-02')])]

const start = (owner, bankId, more = {}) => owner.send('POST', '/connections', { bankId, redirectUrl: APP_REDIRECT_URL, ...more })
const finishStatus = async (owner, code) => (await owner.send('POST', '/connections/finish', { code })).status
const statusesAt = (bankId) => server.sandboxBank.consentsAt(bankId).map(({ status }) => status)

afterEach(() => {
  server.sandboxBank.setFault('none')
  server.context.settings.limits.openConsents = 0
})

describe('giving a consent', () => {
  test.each([
    {},
    { approach: 'oauth', consentPage: true },
    { approach: 'login-first', confirmation: true },
    { approach: 'token-first', explicitStart: true },
  ])('makes an active connection and syncs it with %j', async (behaviour) => {
    const owner = await server.newOwner()
    const started = await owner.post('/connections/finish', { code: await consentCode(owner, '/connections', { bankId: putBank(ACCOUNTS, behaviour) }) })
    expect(started).toMatchObject({ status: 'active', daysLeft: 180, consentEndsOn: '2027-06-07', syncing: true, step: 'accounts' })
    await server.context.background.idle()
    expect(await owner.list('/connections')).toMatchObject([
      { syncing: false, step: 'done', problem: null, findings: { accounts: 1, transactions: 2, categorised: 2, leases: 1, loans: 0 } },
    ])
  })

  test.each([['refuse', 'refused'], ['cancel', 'cancelled']])('that the owner ends by "%s" leaves the earlier one', async (decision, error) => {
    const owner = await server.newOwner()
    const { id, providerRef } = await connect(owner, putBank(ACCOUNTS, { consentPage: true }))
    const { consentUrl } = await owner.post(`/connections/${id}/renew`, { redirectUrl: APP_REDIRECT_URL })
    expect((await followRedirects(consentUrl, { decision })).href).toBe(`${APP_REDIRECT_URL}?error=${error}`)
    expect(await sync(owner, id)).toMatchObject({ status: 'active', providerRef })
  })

  test('times out if the owner stays away, or the bank falls silent', async () => {
    const owner = await server.newOwner()
    const bankId = putBank(ACCOUNTS)
    const late = (await start(owner, bankId)).body.consentUrl
    server.clock.set(new Date('2026-12-09T11:35:00Z'))
    expect((await followRedirects(late)).search).toBe('?error=timeout')

    const { consentUrl } = (await start(owner, bankId)).body
    server.sandboxBank.setFault('unreachable')
    expect((await followRedirects(consentUrl)).search).toBe('?error=timeout')
    expect(await start(owner, bankId)).toMatchObject({ status: 502, body: { error: { code: 'timeout' } } })
  })

  test('returns only to the app, on the phone or on the web', async () => {
    const owner = await server.newOwner()
    const bankId = putBank(ACCOUNTS)
    const redirectUrl = `${server.url}/app/consent?from=onboarding`
    const back = await followRedirects((await start(owner, bankId, { redirectUrl })).body.consentUrl, { destination: redirectUrl })
    expect([...back.searchParams.keys()]).toEqual(['from', 'code'])
    for (const foreign of ['https://other.example/', `${server.url}@other.example/`, `blob:${server.url}/x`, `${APP_REDIRECT_URL}.other`, 'consent']) {
      expect((await start(owner, bankId, { redirectUrl: foreign })).body.error.fields).toHaveProperty('redirectUrl')
    }
  })

  test('is refused for an unknown bank, and for one that would need the PIN', async () => {
    const owner = await server.newOwner()
    expect(await owner.list('/banks?query=talbruecker')).toMatchObject([{ id: 'talbrueck', unavailable: 'needs_pin', sample: true }])
    expect((await start(owner, 'nowhere')).status).toBe(404)
    for (const bankId of ['talbrueck', putBank(ACCOUNTS, { approach: 'embedded' })]) {
      expect((await start(owner, bankId)).body.error).toMatchObject({ code: 'bank_unavailable', message: expect.stringContaining('PIN') })
    }
  })

  test('asks for a customer number once, and takes it as people type it', async () => {
    const owner = await server.newOwner()
    const refused = await owner.send('POST', '/connections', { bankId: 'heidmoor', redirectUrl: APP_REDIRECT_URL }, { 'accept-language': 'de' })
    expect(refused.body.error.fields.customerNumber).toContain('Zehn Ziffern')
    const { id } = await connect(owner, 'heidmoor', { customerNumber: '470 / 123 98-76' })
    expect(await renew(owner, id)).toMatchObject({ id, status: 'active' })
    expect(await everythingStored()).not.toContain('4701239876')
  })

  test('is limited, so that one owner cannot flood a bank', async () => {
    const owner = await server.newOwner()
    const bankId = putBank(ACCOUNTS)
    server.context.settings.limits.openConsents = 1
    expect([(await start(owner, bankId)).status, (await start(owner, bankId)).status]).toEqual([200, 429])
  })
})

describe('a consent\'s secrets', () => {
  test('the code works once, and only for its owner', async () => {
    const [owner, other] = [await server.newOwner(), await server.newOwner()]
    const code = await consentCode(owner, '/connections', { bankId: putBank(ACCOUNTS) })
    expect(await finishStatus(other, code)).toBe(404)
    expect((await Promise.all([finishStatus(owner, code), finishStatus(owner, code)])).sort()).toEqual([200, 404])
    expect(await finishStatus(owner, code)).toBe(404)
    expect([(await owner.list('/connections')).length, (await other.list('/connections')).length]).toEqual([1, 0])
  })

  test('the state works once, and is no code', async () => {
    const owner = await server.newOwner()
    const callback = await followRedirects((await start(owner, putBank(ACCOUNTS))).body.consentUrl, { destination: server.url })
    await followRedirects(callback.href)
    expect((await fetch(callback, { redirect: 'manual' })).status).toBe(404)
    expect(await finishStatus(owner, callback.pathname.split('/').at(-1))).toBe(404)
  })

  test.each([
    ['is repeated', (state) => `state=${state}&state=${state}`, 404],
    ['is an operator object', () => 'state[$ne]=x', 404],
    ['is oversized', (state) => `state=${state.padEnd(8000, 'x')}`, 404],
    ['exceeds the header size limit', (state) => `state=${state.padEnd(20_000, 'x')}`, 431],
  ])('a state that %s is rejected and leaves the consent pending', async (_name, buildQuery, expectedStatus) => {
    const owner = await server.newOwner()
    const callback = await followRedirects((await start(owner, putBank(ACCOUNTS))).body.consentUrl, { destination: server.url })
    const response = await fetch(`${server.url}/consent/return?${buildQuery(callback.pathname.split('/').at(-1))}`, { redirect: 'manual' })
    expect(response.status).toBe(expectedStatus)
    expect((await followRedirects(callback.href)).searchParams.has('code')).toBe(true)
  })

  test('the code waits for an app that was closed, but not for long, and its consent is then revoked', async () => {
    const owner = await server.newOwner()
    const [used, forgotten] = [putBank(ACCOUNTS), putBank(ACCOUNTS)]
    const codes = [await consentCode(owner, '/connections', { bankId: used }), await consentCode(owner, '/connections', { bankId: forgotten })]
    server.clock.set(new Date('2026-12-09T11:25:00Z'))
    expect(await finish(owner, codes[0])).toMatchObject({ status: 'active' })
    server.setDay('2026-12-10')
    expect(await finishStatus(owner, codes[1])).toBe(404)
    await server.anonymous().post('/dev/daily-job')
    expect([statusesAt(used), statusesAt(forgotten)]).toEqual([['valid'], ['terminatedByTpp']])
  })

  test('none is stored or answered in the clear', async () => {
    const owner = await server.newOwner()
    const bankId = putBank(ACCOUNTS, { approach: 'oauth' })
    const connection = await connect(owner, bankId)
    const code = await consentCode(owner, '/connections', { bankId })
    const { tokens } = JSON.parse(await server.context.cipher.open((await owner.rows.connections.findOne()).sealedConsent))
    const visible = await everythingStored() + JSON.stringify(connection)
    const secrets = [code, tokens.access, tokens.refresh, ...server.sandboxBank.consentsAt(bankId).map(({ id }) => id)]
    expect(secrets.filter((secret) => visible.includes(secret))).toEqual([])
  })
})

describe('connecting a bank again', () => {
  const joint = bankAccount([entry('2026-11-02')])
  const second = bankAccount([entry('2026-11-03', '1.00')], { iban: SECOND_IBAN })
  const third = bankAccount([], { iban: 'DE02370502990000684712' })

  test('with the same login renews the connection and revokes the old consent', async () => {
    const owner = await server.newOwner()
    const bankId = putBank([joint])
    const { id } = await connect(owner, bankId)
    server.setDay('2027-01-09')
    putBank([joint, second], {}, bankId)
    expect(await connect(owner, bankId)).toMatchObject({ id, daysLeft: 180, findings: { accounts: 2, transactions: 2 } })
    expect(statusesAt(bankId)).toEqual(['terminatedByTpp', 'valid'])
  })

  test('with fewer accounts is a renewal too, and keeps the history of the others', async () => {
    const owner = await server.newOwner()
    const bankId = putBank([joint, second])
    const { id } = await connect(owner, bankId)
    putBank([joint], { oneConsent: true }, bankId)
    expect((await connect(owner, bankId)).id).toBe(id)
    expect(await owner.list('/accounts'))
      .toMatchObject([{ connectionId: id, problem: null }, { connectionId: null, problem: { code: 'account_unavailable' } }])
    expect(await owner.list('/transactions')).toHaveLength(2)
  })

  test('with a partner\'s login adds a connection, and holds their joint account once', async () => {
    const owner = await server.newOwner()
    const bankId = putBank([joint, second])
    const first = await connect(owner, bankId)
    putBank([joint, third], {}, bankId)
    const { id } = await connect(owner, bankId)
    expect(statusesAt(bankId)).toEqual(['valid', 'valid'])
    expect((await owner.list('/accounts')).map(({ connectionId }) => connectionId)).toEqual([id, first.id, id])
    expect(await owner.list('/transactions')).toHaveLength(2)
  })
})
