import { expect, it } from '@jest/globals'
import { readCamtEntries } from '../../src/banking/camt/readCamt'
import { OWN_IBAN, SECOND_IBAN } from '../support/banks'

const buildEntry = ([amount, currency]) =>
  `<Ntry><Amt Ccy="${currency}">${amount}</Amt><CdtDbtInd>CRDT</CdtDbtInd><Sts>BOOK</Sts><BookgDt><Dt>2026-11-02</Dt></BookgDt></Ntry>`
const buildReport = (iban, currency, ...entries) =>
  `<Rpt><Acct><Id><IBAN>${iban}</IBAN></Id><Ccy>${currency}</Ccy></Acct>${entries.map(buildEntry).join('')}</Rpt>`

it.each([
  ['only a USD report', [buildReport(OWN_IBAN, 'USD', [7, 'USD'])], [], 1],
  ['a EUR and a USD report', [buildReport(OWN_IBAN, 'EUR', [1, 'EUR']), buildReport(OWN_IBAN, 'USD', [7, 'USD'])], [100], 0],
  ['a EUR and a USD report without an IBAN', [buildReport('', 'EUR', [1, 'EUR']), buildReport('', 'USD', [7, 'USD'])], [100], 0],
  ['a USD report and another account\'s report', [buildReport(OWN_IBAN, 'USD', [7, 'USD']), buildReport(SECOND_IBAN, 'EUR', [1, 'EUR'])], [], 1],
  ['a multi-currency report', [buildReport(OWN_IBAN, 'XXX', [7, 'USD'], [1, 'EUR'])], [100], 1],
])('a EUR account gets only its own EUR entries from %s', (_name, reports, expectedCents, expectedUnreadableCount) => {
  const xml = `<Document><BkToCstmrAcctRpt>${reports.join('')}</BkToCstmrAcctRpt></Document>`
  expect(readCamtEntries(xml, { iban: OWN_IBAN, ownerName: null, currency: 'EUR' }))
    .toMatchObject({ bookings: expectedCents.map((amountCents) => ({ amountCents })), unreadable: expectedUnreadableCount })
})
