import { describe, expect, test } from '@jest/globals'
import { entry, OWN_IBAN } from '../support/banks'
import { OWNER_IP, refusal, report, scriptedBank, unpackReport } from './scriptedBank'

const ACCOUNTS = 'GET /v1/accounts'
const BALANCES = 'GET /v1/accounts/a1/balances'
const REPORT = 'GET /v1/accounts/a1/transactions'
const ACCOUNT = { id: 'a1', iban: OWN_IBAN, currency: 'EUR', name: null, ownerName: null, balanceCents: null }
const [FIRST, SECOND, THIRD] = ['2026-10-01', '2026-11-02', '2026-12-01'].map((day) => entry(day))

const listing = (resourceId = 'a1') => ({ body: { accounts: [{ resourceId, iban: OWN_IBAN, currency: 'EUR' }] } })
const balance = (balanceType, amount, more = {}) => ({ balanceType, balanceAmount: { currency: 'EUR', amount }, ...more })
const readReport = async (bank, since = '2026-09-11', access = {}) =>
  unpackReport(await bank.provider.fetchTransactions(ACCOUNT, since, await bank.access(access)))
const idsIn = ({ bookings }) => bookings.map(({ bankId }) => bankId)
const idsOf = (...entries) => entries.map(({ transactionId }) => transactionId)

test('accounts without an IBAN get names of their own, and a closed one is left out', async () => {
  const accounts = [{ name: 'Space' }, { name: 'Space' }, {}, { name: 'Alt', status: 'deleted' }]
  const bank = await scriptedBank({ [ACCOUNTS]: { body: { accounts: accounts.map((account, resourceId) => ({ ...account, resourceId })) } } })
  expect((await bank.provider.fetchAccounts(await bank.access())).map(({ name }) => name)).toEqual(['Space', 'Space 2', 'EUR'])
})

describe('the balance', () => {
  const balanceFrom = async (answer) => {
    const bank = await scriptedBank({ [ACCOUNTS]: listing(), [BALANCES]: answer })
    return (await bank.provider.fetchAccounts(await bank.access()))[0].balanceCents
  }

  test.each([
    ['is the booked one, not the available one with its overdraft', [balance('interimAvailable', '4880.00'), balance('closingBooked', '-120.00')], -12000],
    ['is unknown where only an available one comes', [balance('interimAvailable', '4880.00')], null],
    ['is never one that includes the credit limit', [balance('interimBooked', '5000', { creditLimitIncluded: true }), balance('expected', '1.5')], 150],
    ['is the latest of several days', ['01', '08', '04'].map((day) => balance('closingBooked', day, { referenceDate: `2026-12-${day}` })), 800],
    ['follows a debit indicator', [balance('closingBooked', '7.00', { creditDebitIndicator: 'DBIT' })], -700],
  ])('%s', async (_name, balances, cents) => {
    expect(await balanceFrom({ body: { balances } })).toBe(cents)
  })

  test.each([500, 403, 429])('may fail with %d without losing the account', async (status) => {
    expect(await balanceFrom({ status })).toBeNull()
  })
})

describe('paging', () => {
  test.each([
    ['with the base path', () => '/xs2a/v1/accounts/a1/transactions?page=2'],
    ['without the base path', () => '/v1/accounts/a1/transactions?page=2'],
    ['without a leading slash', () => 'v1/accounts/a1/transactions?page=2'],
    ['that is only a query', () => '?page=2'],
    ['that is absolute', (baseUrl) => `${baseUrl}/v1/accounts/a1/transactions?page=2`],
  ])('follows a link %s', async (_name, linkAt) => {
    const bank = await scriptedBank({})
    bank.script[REPORT] = [report([FIRST], linkAt(bank.baseUrl)), report([SECOND])]
    expect(idsIn(await readReport(bank))).toEqual(idsOf(FIRST, SECOND))
  })

  test('drops a repeated last page and stops', async () => {
    const twin = { ...SECOND, transactionId: undefined }
    const bank = await scriptedBank({ [REPORT]: [report([FIRST], '?page=2'), report([twin, twin], '?page=3'), report([twin, twin], '?page=4')] })
    expect(await readReport(bank)).toMatchObject({ bookings: { length: 3 }, failure: null })
    expect(bank.sent(REPORT)).toHaveLength(3)
  })

  test('stops at a page that links to itself', async () => {
    const bank = await scriptedBank({ [REPORT]: [report([FIRST], '?page=2'), report([SECOND], '?page=2'), report([THIRD])] })
    expect(idsIn(await readReport(bank))).toEqual(idsOf(FIRST, SECOND))
  })

  test('takes a booking that two pages share once, and goes on past empty pages', async () => {
    const bank = await scriptedBank({ [REPORT]: [report([], '?p=2'), report([], '?p=3'), report([FIRST, SECOND], '?p=4'), report([SECOND, THIRD])] })
    expect(idsIn(await readReport(bank))).toEqual(idsOf(FIRST, SECOND, THIRD))
  })

  test('reads a booking once that three consecutive pages share', async () => {
    const bank = await scriptedBank({ [REPORT]: [report([FIRST], '?p=2'), report([FIRST, SECOND], '?p=3'), report([FIRST, THIRD])] })
    expect(idsIn(await readReport(bank))).toEqual(idsOf(FIRST, SECOND, THIRD))
  })

  test('keeps the pages before one that fails, and says that it failed', async () => {
    const bank = await scriptedBank({ [REPORT]: [report([FIRST], '?page=2'), { status: 503 }] })
    expect(await readReport(bank)).toMatchObject({ bookings: { length: 1 }, failure: { problem: 'unreachable' } })
  })

  test.each([
    ['next link', (url) => report([FIRST], url)],
    ['link without a scheme', (url) => report([FIRST], url.replace('http:', ''))],
    ['download link', (href) => ({ body: { _links: { download: { href } } } })],
    ['redirect', (location) => ({ status: 302, headers: { location } })],
  ])('never follows a %s to another origin', async (_name, pointingAt) => {
    const other = await scriptedBank({ [REPORT]: report([SECOND]) })
    const bank = await scriptedBank({ [REPORT]: pointingAt(`${other.baseUrl}/v1/accounts/a1/transactions`) })
    const { failure } = await readReport(bank).catch((error) => ({ failure: error }))
    expect(failure).toHaveProperty('problem')
    expect(other.requests).toEqual([])
  })
})

describe('a report', () => {
  const daysAsked = (bank) => bank.sent(REPORT).map(({ url }) => url.searchParams.get('dateFrom'))
  const allowingFrom = (earliest) => ({ url }) => (url.searchParams.get('dateFrom') < earliest ? refusal(400, 'PERIOD_INVALID') : report([THIRD]))

  test('goes as far back as the bank allows while the owner is there', async () => {
    const bank = await scriptedBank({ [REPORT]: allowingFrom('2025-11-01') })
    expect((await readReport(bank, '2016-01-01')).since).toBe('2025-12-10')
    expect(bank.sent(REPORT)[0].headers['psu-ip-address']).toBe(OWNER_IP)
  })

  test('falls straight back to 89 days without the owner, and sends no address', async () => {
    const bank = await scriptedBank({ [REPORT]: allowingFrom('2026-09-10') })
    await readReport(bank, '2016-01-01', { ownerIp: null })
    expect(daysAsked(bank)).toEqual(['2016-01-01', '2026-09-11'])
    expect(bank.sent(REPORT)[0].headers).not.toHaveProperty('psu-ip-address')
  })

  test('is shortened if it is too large, but not for a passing fault', async () => {
    const large = await scriptedBank({ [REPORT]: [report(Array(100).fill(FIRST)), report([FIRST])] }, { limits: { reportBytes: 10_000 } })
    expect((await readReport(large, '2016-01-01')).since).toBe('2024-12-10')
    const garbled = await scriptedBank({ [REPORT]: [{ body: '{' }, report([FIRST])] })
    await expect(readReport(garbled, '2016-01-01')).rejects.toMatchObject({ problem: 'unreadable' })
  })

  test('is read under the account\'s new id when the old one is unknown', async () => {
    const bank = await scriptedBank({
      [REPORT]: refusal(404, 'RESOURCE_UNKNOWN'),
      [ACCOUNTS]: listing('a2'),
      'GET /v1/accounts/a2/transactions': report([FIRST]),
    })
    expect(idsIn(await readReport(bank))).toEqual(idsOf(FIRST))
  })

  test('is read in the character set that the bank names, and a warning is no failure', async () => {
    const { body } = report([entry('2026-12-01', '1.00', { debtorName: 'Jörg Weiß' })])
    const bytes = Buffer.from(JSON.stringify({ ...body, tppMessages: [{ category: 'WARNING', code: 'WARNING' }] }), 'latin1')
    const bank = await scriptedBank({ [REPORT]: { headers: { 'content-type': 'application/json; charset=ISO-8859-1' }, body: bytes } })
    expect((await readReport(bank)).bookings[0].counterparty).toBe('Jörg Weiß')
  })

  test('in camt is decoded as its XML declaration says', async () => {
    const xml = `<?xml version='1.0' encoding='ISO-8859-1'?><Document><BkToCstmrAcctRpt><Rpt><Ntry><Amt>1.00</Amt><CdtDbtInd>CRDT</CdtDbtInd>
      <BookgDt><Dt>2026-12-01</Dt></BookgDt><AddtlNtryInf>Miete März</AddtlNtryInf></Ntry></Rpt></BkToCstmrAcctRpt></Document>`
    const bank = await scriptedBank({ [REPORT]: { headers: { 'content-type': 'application/xml' }, body: Buffer.from(xml, 'latin1') } })
    expect((await readReport(bank)).bookings).toMatchObject([{ remittance: 'Miete März' }])
  })

  test('is asked for a second time after a server fault, if a read is left', async () => {
    const script = { [REPORT]: [{ status: 502 }, report([FIRST])] }
    expect(idsIn(await readReport(await scriptedBank(script)))).toEqual(idsOf(FIRST))
    await expect(readReport(await scriptedBank(script), undefined, { mayRead: async () => false })).rejects.toMatchObject({ problem: 'unreachable' })
  })
})

describe('a failure', () => {
  const dripping = (_request, response) => void response.writeHead(200).write('{')

  test.each([
    ['CONSENT_EXPIRED', refusal(401, 'CONSENT_EXPIRED'), 'consent_ended'],
    ['CONSENT_UNKNOWN', refusal(400, 'CONSENT_UNKNOWN'), 'consent_ended'],
    ['TOKEN_EXPIRED with no way to refresh', refusal(401, 'TOKEN_EXPIRED'), 'consent_ended'],
    ['CONSENT_INVALID on a valid consent', refusal(401, 'CONSENT_INVALID'), 'account_unavailable'],
    ['ACCESS_EXCEEDED', refusal(429, 'ACCESS_EXCEEDED'), 'rate_limited'],
    ['SERVICE_BLOCKED', refusal(403, 'SERVICE_BLOCKED'), 'blocked'],
    ['RESOURCE_EXPIRED', refusal(403, 'RESOURCE_EXPIRED'), 'account_unavailable'],
    ...['CERTIFICATE_EXPIRED', 'SIGNATURE_INVALID', 'ROLE_INVALID'].map((code) => [code, refusal(401, code), 'operator_fault']),
    ...['FORMAT_ERROR', 'PARAMETER_NOT_SUPPORTED', 'NEVER_HEARD_OF'].map((code) => [code, refusal(400, code), 'operator_fault']),
    ['406', { status: 406 }, 'operator_fault'],
    ['an RFC 7807 body', { status: 401, body: { type: 'about:blank', code: 'CONSENT_EXPIRED' } }, 'consent_ended'],
    ['a server fault that blames the consent', refusal(500, 'CONSENT_UNKNOWN'), 'unreachable'],
    ['a maintenance page', { headers: { 'content-type': 'text/html' }, body: '<html><body>Wartung</body></html>' }, 'unreadable'],
    ['JSON that breaks off', { body: '{"transactions":{"booked":[' }, 'unreadable'],
    ['JSON that is no report', { body: { message: 'ok' } }, 'unreadable'],
    ['an answer past the size cap', report(Array(100).fill(FIRST)), 'unreadable'],
    ['an answer that never ends', dripping, 'unreachable'],
    ['a dropped connection', (_request, response) => void response.destroy(), 'unreachable'],
  ])('by %s is told apart', async (_name, answer, problem) => {
    const limits = { reportBytes: 10_000, ...answer === dripping && { reportMs: 100 } }
    const bank = await scriptedBank({ [REPORT]: answer, [ACCOUNTS]: listing() }, { limits })
    await expect(readReport(bank)).rejects.toMatchObject({ problem })
  })

  test.each(['expired', 'revokedByPsu', 'terminatedByTpp'])('by CONSENT_INVALID ends a consent that is %s', async (consentStatus) => {
    const bank = await scriptedBank({ [REPORT]: refusal(401, 'CONSENT_INVALID'), 'GET /v1/consents/c1/status': { body: { consentStatus } } })
    await expect(readReport(bank)).rejects.toMatchObject({ problem: 'consent_ended' })
  })

  test.each(['600', 'Wed, 09 Dec 2026 11:10:00 GMT'])('carries a Retry-After of %s', async (retryAfter) => {
    const bank = await scriptedBank({ [REPORT]: refusal(429, 'ACCESS_EXCEEDED', { 'retry-after': retryAfter }) })
    await expect(readReport(bank)).rejects.toMatchObject({ details: { retryAt: new Date('2026-12-09T11:10:00Z') } })
  })

  test('quotes nothing of the bank\'s text', async () => {
    const bank = await scriptedBank({ [REPORT]: { status: 403, body: { tppMessages: [{ code: 'SERVICE_BLOCKED', text: OWN_IBAN }], error: OWN_IBAN } } })
    await expect(readReport(bank)).rejects.toHaveProperty('message', 'The bank answered 403 SERVICE_BLOCKED')
  })
})
