import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals'
import { startSandboxBank } from '@mietfluss/dev/sandbox-bank/startSandboxBank'
import { makeTestCertificates, TEST_LICENCE } from '@mietfluss/dev/sandbox-bank/testCertificates'
import { isKeyPair } from '../../src/banking/xs2a/certificates'
import { createXs2aProvider } from '../../src/banking/xs2a/createXs2aProvider'
import { bankAccount, followRedirects, entry } from '../support/banks'
import { accessTo, NOW, OWNER_IP, refusal, RETURN_URL, scriptedBank, unpackReport, readPage } from './scriptedBank'

const certificates = makeTestCertificates()
const { ca, qwac, qseal } = certificates
const BOOKED = ['2025-03-03', '2026-10-01', '2026-11-02'].map((day) => entry(day, '950.00', { debtorName: 'Albers & <Söhne>' }))

let now, sandbox, bankId
beforeAll(async () => {
  sandbox = await startSandboxBank({ now: () => now, certificates })
})
beforeEach(() => {
  now = NOW
  bankId = crypto.randomUUID()
})
afterAll(() => sandbox.close())

const providerWith = (options = {}) =>
  createXs2aProvider({ now: () => now, banks: sandbox.banks, readPage, limits: { pauseMs: 0 }, ca, qwac, qseal, ...options })

const consent = async (behaviour, { provider = providerWith(), decision = 'approve', customerNumber = undefined } = {}) => {
  sandbox.putBank(bankId, { name: 'Musterbank', accounts: [bankAccount(BOOKED)], ...behaviour })
  let step = await provider.startConsent(bankId, RETURN_URL, { ip: OWNER_IP, customerNumber })
  let access
  while (step.url) {
    const back = await followRedirects(step.url, { destination: RETURN_URL, decision, ca })
    const error = back.searchParams.get('error') ?? (back.pathname.endsWith('/cancelled') ? 'cancelled' : undefined)
    access = accessTo(step.ref)
    step = await provider.finishConsent({ code: back.searchParams.get('code') ?? undefined, error }, access)
  }
  return { provider, access, validUntil: step.validUntil }
}

test('a certificate is taken only with its own key', () => {
  expect([qwac, { ...qwac, key: qseal.key }, { ...qwac, key: '' }].map(isKeyPair)).toEqual([true, false, false])
})

describe('against the sandbox bank', () => {
  test.each([
    {},
    { consentPage: true, explicitStart: true, confirmation: true },
    { approach: 'oauth', consentPage: true, reports: 'camt' },
    { approach: 'oauth', explicitStart: true, confirmation: true, reports: 'download' },
    { approach: 'login-first', pageSize: 1 },
    { approach: 'token-first', history: 'first-read-only' },
    { approach: 'oauth', clientCertificate: true, signatures: true, confirmation: true },
  ])('a consent is given, used and revoked with %j', async (behaviour) => {
    const { provider, access, validUntil } = await consent(behaviour)
    expect(validUntil).toBe('2027-06-07')
    const [account] = await provider.fetchAccounts(access)
    expect(account).toMatchObject({ name: 'Girokonto', ownerName: 'Mira Held', balanceCents: 250000 })
    const { bookings } = unpackReport(await provider.fetchTransactions(account, '2020-01-01', access))
    expect(bookings).toMatchObject(BOOKED.map(({ bookingDate }) =>
      ({ bookingDate, amountCents: 95000, counterparty: 'Albers & <Söhne>', remittance: 'Miete' })))
    await provider.revoke(access)
    await expect(provider.fetchAccounts(access)).rejects.toMatchObject({ problem: 'consent_ended' })
  })

  test.each([
    ['redirect', 'refuse', 'refused'],
    ['redirect', 'cancel', 'cancelled'],
    ['oauth', 'refuse', 'refused'],
    ['oauth', 'cancel', 'cancelled'],
  ])('by %s, "%s" ends as %s', async (approach, decision, reason) => {
    await expect(consent({ approach, consentPage: true }, { decision })).rejects.toMatchObject({ reason })
  })

  test('the day that the bank grants holds', async () => {
    expect((await consent({ consentDays: 90 })).validUntil).toBe('2027-03-09')
  })

  test('a consent that needs the PIN is deleted again', async () => {
    await expect(consent({ approach: 'embedded' })).rejects.toMatchObject({ reason: 'needs_pin' })
    expect(sandbox.consentsAt(bankId)).toMatchObject([{ status: 'terminatedByTpp' }])
  })

  test('a customer number is signed, and not kept with the consent', async () => {
    const { access } = await consent({ signatures: true, customerNumber: { pattern: '^\\d{10}$' } }, { customerNumber: '1234567890' })
    expect(access.ref).not.toContain('1234567890')
  })

  test.each([
    ['QWAC', { clientCertificate: true }, { qwac: undefined }],
    ['QSeal', { signatures: true }, { qseal: undefined }],
    ['right key for the QSeal', { signatures: true }, { qseal: { ...qseal, key: qwac.key } }],
    ['trust in the bank\'s certificate', { clientCertificate: true }, { ca: undefined }],
  ])('without the %s the fault is the operator\'s', async (_name, behaviour, options) => {
    await expect(consent(behaviour, { provider: providerWith(options) })).rejects.toMatchObject({ problem: 'operator_fault' })
  })

  test('a single-use refresh token is replaced in storage, and a spent one ends the consent', async () => {
    const { provider, access } = await consent({ approach: 'oauth' })
    const spent = access.ref
    now = new Date('2026-12-10T05:00:00Z')
    await provider.fetchAccounts(access)
    now = new Date('2026-12-11T05:00:00Z')
    expect(await provider.fetchAccounts(accessTo(access.kept.at(-1)))).toHaveLength(1)
    await expect(provider.fetchAccounts(accessTo(spent))).rejects.toMatchObject({ problem: 'consent_ended' })
  })

  test('a token that the bank outdates early is refreshed once', async () => {
    const { provider, access } = await consent({ approach: 'token-first' }, { provider: providerWith({ now: () => NOW }) })
    now = new Date('2026-12-09T12:00:00Z')
    expect(await provider.fetchAccounts(access)).toHaveLength(1)
    expect(access.kept).toHaveLength(1)
  })
})

describe('against a scripted bank', () => {
  const STATUS = 'GET /v1/consents/c1/status'
  const statuses = (...names) => ({ [STATUS]: names.map((consentStatus) => ({ body: { consentStatus } })) })
  const created = (_links) => ({ 'POST /v1/consents': { status: 201, body: { consentId: 'c1', _links } } })
  const finish = async (script) => {
    const bank = await scriptedBank(script)
    return bank.provider.finishConsent({}, await bank.access())
  }

  test('coming back proves nothing', async () => {
    await expect(finish(statuses('received'))).rejects.toMatchObject({ reason: 'timeout' })
    await expect(finish(statuses('partiallyAuthorised', 'rejected'))).rejects.toMatchObject({ reason: 'refused' })
    await expect(finish(statuses('received', 'partiallyAuthorised', 'valid'))).resolves.toEqual({ validUntil: '2027-06-07' })
  })

  test('a consent page must be a web address', async () => {
    const bank = await scriptedBank(created({ scaRedirect: { href: 'javascript:void(0)' } }))
    await expect(bank.start()).rejects.toMatchObject({ problem: 'unreadable' })
  })

  test('an OAuth server at another origin is asked only if the profile names it', async () => {
    const other = await scriptedBank({ 'GET /oauth': { body: { authorization_endpoint: '/login', token_endpoint: '/token' } } })
    const script = created({ scaOAuth2: { href: `${other.baseUrl}/oauth` } })
    await expect((await scriptedBank(script)).start()).rejects.toMatchObject({ problem: 'unreadable' })
    expect(other.requests).toEqual([])

    const bank = await scriptedBank(script, { qwac, profile: () => ({ oauthOrigins: [other.baseUrl], oauthWithoutRedirectUri: true }) })
    const { url, state } = await bank.start()
    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      response_type: 'code', client_id: TEST_LICENCE, scope: 'AIS:c1', state,
      code_challenge: expect.stringMatching(/^[\w-]{43}$/), code_challenge_method: 'S256',
    })
  })

  test('a profile\'s deviations reach the request', async () => {
    const profile = (baseUrl) => ({
      preStep: { grant: 'client_credentials', tokenUrl: `${baseUrl}/token?role=AISP` },
      tokenHeader: 'PSD2-AUTHORIZATION',
      stateHeader: 'TPP-State',
      registeredRedirectUri: true,
      headers: { 'X-Api-Key': 'key' },
      access: 'allPsd2',
    })
    const bank = await scriptedBank({ 'POST /token': { body: { access_token: 't1' } } }, { profile })
    const { state } = await bank.start()
    const [token, { headers, body }] = bank.requests
    expect(token.url.search).toBe('?role=AISP')
    expect(headers).toMatchObject({ 'psd2-authorization': 'Bearer t1', 'tpp-state': state, 'tpp-redirect-uri': RETURN_URL, 'x-api-key': 'key' })
    expect(JSON.parse(body).access).toEqual({ allPsd2: 'allAccounts' })
  })

  test('revoking accepts a consent that is unknown, but not a bank that is down', async () => {
    const bank = await scriptedBank({ 'DELETE /v1/consents/c1': [refusal(403, 'CONSENT_UNKNOWN'), { status: 503 }] })
    await expect(bank.provider.revoke(await bank.access())).resolves.toBeUndefined()
    await expect(bank.provider.revoke(await bank.access())).rejects.toMatchObject({ problem: 'unreachable' })
  })
})
