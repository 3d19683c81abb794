import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, test } from '@jest/globals'
import { createXs2aProvider } from '@mietfluss/backend/banking/xs2a/createXs2aProvider'
import { readReportPage } from '@mietfluss/backend/banking/xs2a/readReportPage'
import { unpackList } from '@mietfluss/backend/utils/packedList'
import { addDays } from '@mietfluss/core/calendar'
import { isValidIBAN } from 'ibantools'
import { playStory } from '../sandbox-bank/samples/payments'
import { PORTFOLIO } from '../sandbox-bank/samples/portfolio'
import { startSandboxBank } from '../sandbox-bank/startSandboxBank'

const RETURN_URL = 'http://127.0.0.1:9/back'
const readPage = async (page) => readReportPage(page)

test.each(PORTFOLIO)('the sample\'s $name only ever grows, and stays in credit', (account) => {
  let before = playStory(account, '2026-12', '2026-12-01')
  for (let today = '2026-12-12'; today < '2028-06-01'; today = addDays(today, 11)) {
    const after = playStory(account, '2026-12', today)
    expect(after.booked.slice(-before.booked.length)).toEqual(before.booked)
    expect(Number(after.balance)).toBeGreaterThan(0)
    before = after
  }
  expect(new Set(before.booked.map(({ transactionId }) => transactionId)).size).toBe(before.booked.length)
  expect(isValidIBAN(account.iban)).toBe(true)
})

test('a consent, its tokens and the sample\'s story outlast a restart on another port', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'mietfluss-bank-'))
  let instant = new Date('2026-12-09T11:00:00Z')
  const now = () => instant
  const first = await startSandboxBank({ now, dataDir })
  let sandbox = first
  const provider = createXs2aProvider({ now, banks: () => sandbox.banks(), readPage })
  const { url, ref } = await provider.startConsent('foerdewik', RETURN_URL, { ip: '127.0.0.1' })
  await fetch(url, { redirect: 'manual' })
  const access = { ref, ownerIp: null, keep: async () => {}, mayRead: async () => false }
  const readBookings = async () => unpackList((await provider.fetchTransactions((await provider.fetchAccounts(access))[0], '2020-01-01', access)).bookings)
  const before = await readBookings()

  instant = new Date('2027-02-09T11:00:00Z')
  sandbox = await startSandboxBank({ now, dataDir })
  await first.close()
  const after = await readBookings().finally(sandbox.close)
  await rm(dataDir, { recursive: true })
  expect(after.length).toBeGreaterThan(before.length)
  expect(after.slice(-before.length)).toEqual(before)
})

test('the consent page speaks the browser\'s language, says that it is a sample, and keeps names as text', async () => {
  const sandbox = await startSandboxBank({ now: () => new Date() })
  sandbox.putBank('odd', { name: '<b>Bank</b>', consentPage: true, accounts: [{ name: '<i>Konto</i>' }] })
  const { url } = await createXs2aProvider({ now: () => new Date(), banks: sandbox.banks, readPage })
    .startConsent('odd', RETURN_URL, { ip: '127.0.0.1' })
  const [german, english] = await Promise.all(['de-AT', 'fr'].map(async (language) =>
    (await fetch(url, { headers: { 'accept-language': language } })).text()))
  await sandbox.close()
  expect(german).toMatch(/Beispielbank.*Zustimmen/s)
  expect(english).toMatch(/&lt;b&gt;Bank.*Sample bank.*&lt;i&gt;Konto.*Approve/s)
})
