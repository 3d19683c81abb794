import { existsSync, readFileSync } from 'node:fs'
import { describe, expect, test } from '@jest/globals'
import { sumOf } from '@mietfluss/core/money'
import { BANKING_GROUPS } from '../../src/banking/directory/bankingGroups'
import { accessTo, scriptedBank, unpackReport } from './scriptedBank'

const FOLDER = '../shared/psd2/recorded'
const describeIfPresent = existsSync(FOLDER) ? describe : describe.skip

/** A recorded answer, with its links pointed at the scripted bank. */
const recorded = (bank, file) => ({ url }) => {
  const { status, contentType, scaApproach } = JSON.parse(readFileSync(`${FOLDER}/${bank}/index.json`, 'utf8')).find((row) => row.file === file)
  const body = readFileSync(`${FOLDER}/${bank}/${file}`, 'utf8').replace(/https:\/\/[^"]*?(?=\/v1\/|\/\.well-known\/|\/redirect)/g, `${url.origin}/xs2a`)
  return { status, body, headers: { 'content-type': contentType, ...scaApproach && { 'aspsp-sca-approach': scaApproach } } }
}

const readAll = async (name, id, { balances = 'balances.json', transactions = 'transactions.json' } = {}) => {
  const bank = await scriptedBank({
    'GET /v1/accounts': recorded(name, 'accounts.json'),
    [`GET /v1/accounts/${id}/balances`]: balances && recorded(name, balances),
    [`GET /v1/accounts/${id}/transactions`]: recorded(name, transactions),
  })
  const access = await bank.access()
  const accounts = await bank.provider.fetchAccounts(access)
  const account = accounts.find((listed) => listed.id === id)
  return { accounts, account, ...transactions && unpackReport(await bank.provider.fetchTransactions(account, '2017-01-01', access)) }
}

describeIfPresent(`banks' recorded answers (skipped without ${FOLDER}, which is not ours to ship)`, () => {
  test('Commerzbank: amounts as numbers, six balances, and first and last links without a next', async () => {
    expect(await readAll('commerzbank', 'ACCOUNT_ID')).toMatchObject({
      accounts: { length: 4 },
      account: { iban: 'DE78240176185167050131', name: 'Main personal account', balanceCents: 1337 },
      bookings: [{
        bankId: '1234567', bookingDate: '2021-09-12', amountCents: -25667, counterparty: 'John Miles', counterpartyIban: 'DE43533700240123456900',
      }],
      unreadable: 0,
      failure: null,
    })
  })

  test('Deutsche Bank: nulls, balances in two currencies, a pending entry, and its own IBAN as the party\'s', async () => {
    expect(await readAll('deutsche-bank', '640C6CEAA12923AABCD11EC1AFC40EF5')).toMatchObject({
      accounts: [{ iban: 'DE17215730140403340300', currency: 'EUR', balanceCents: 50000 }],
      bookings: [
        { bookingDate: '2017-10-25', amountCents: 25667, counterpartyIban: null, remittance: 'Example 1' },
        { bookingDate: '2017-10-25', amountCents: 34301, counterpartyIban: null, remittance: 'Example 2' },
      ],
    })
  })

  test('Sparkasse: 31 camt entries without ids', async () => {
    const files = { balances: null, transactions: 'transactions.xml' }
    const { account, bookings, unreadable } = await readAll('sparkasse', '3217d050-f5b5-4318-a799-413bce784ef6', files)
    expect(account).toMatchObject({ iban: 'DE86999999990000001000', name: 'Girokonto', ownerName: 'Anton Apfel' })
    expect(bookings.map(({ amountCents, bankId }) => ({ amountCents, bankId }))).toEqual(Array(31).fill({ amountCents: -100, bankId: undefined }))
    expect(unreadable).toBe(0)
  })

  test('Atruvia: no ids or parties, and the balance inside the report', async () => {
    const { accounts, bookings, balanceCents } = await readAll('atruvia', 'imxyy9AzEHJ0ZRRTWQKJtt', { balances: null })
    expect([accounts.length, bookings.length, balanceCents]).toEqual([15, 8, -1679512])
    expect(sumOf(bookings, ({ amountCents }) => amountCents)).toBe(-1679512 + 1605494)
    await expect(readAll('atruvia', 'imxyy9AzEHJ0ZRRTWQKJtt', { balances: null, transactions: 'error-403.json' }))
      .rejects.toMatchObject({ problem: 'account_unavailable' })
  })

  test('Bank-Verlag: its account and balance', async () => {
    const { accounts } = await readAll('bank-verlag', '3a4c851658957bc30d767425679769fc380120315d6da67faa52f016723ec9a2', { transactions: null })
    expect(accounts).toMatchObject([{ iban: 'DE51250400903312345678', name: 'Kontokorrentkonto', balanceCents: 350750587 }])
  })

  test('Commerzbank: an OAuth consent', async () => {
    const bank = await scriptedBank({
      'POST /v1/consents': recorded('commerzbank', 'consent-created.json'),
      'GET /.well-known/openid-configuration': { body: { authorization_endpoint: '/authorize', token_endpoint: '/v1/token' } },
      'POST /v1/token': recorded('commerzbank', 'token.json'),
      'GET /v1/consents/VALID_CONSENT_ID/status': recorded('commerzbank', 'consent-status.json'),
    })
    const { url, ref } = await bank.start()
    expect(new URL(url).searchParams.get('scope')).toBe('AIS:VALID_CONSENT_ID')
    expect(await bank.provider.finishConsent({ code: 'code' }, accessTo(ref))).toHaveProperty('validUntil')
    expect(bank.requests.at(-1).headers.authorization).toBe('Bearer replaced-access-token')
  })

  test('Deutsche Bank: a redirect consent, with the headers that the recorded request had', async () => {
    const script = { 'POST /v1/consents': recorded('deutsche-bank', 'consent-created.json') }
    const bank = await scriptedBank(script, { profile: () => BANKING_GROUPS['deutsche-bank'].profile })
    expect((await bank.start('1234567890')).url).toBe(`${bank.baseUrl}/redirect`)
    expect(bank.requests[0].headers).toMatchObject({ 'psu-id': '1234567890', 'psu-id-type': 'DE_ONLB_DB', date: 'Wed, 09 Dec 2026 11:00:00 GMT' })
  })

  test.each([
    ['sparkasse', 'consent-created.json'],
    ['atruvia', 'consent-created.json'],
    ['bank-verlag', 'consent-created.json'],
    ['deutsche-bank', 'consent-created-embedded.json'],
  ])('%s: a consent that wants the PIN is deleted', async (name, file) => {
    const bank = await scriptedBank({ 'POST /v1/consents': recorded(name, file) })
    await expect(bank.start()).rejects.toMatchObject({ reason: 'needs_pin' })
    expect(bank.requests.map(({ method }) => method)).toEqual(['POST', 'DELETE'])
  })

  test('Sparkasse: a deletion answered with 202', async () => {
    const bank = await scriptedBank({ 'DELETE /v1/consents/c1': recorded('sparkasse', 'consent-deleted.json') })
    await expect(bank.provider.revoke(await bank.access())).resolves.toBeUndefined()
  })
})
