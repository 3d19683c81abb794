import { readdirSync, readFileSync } from 'node:fs'
import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { readAmount } from '../../src/banking/entries/amount'
import { readDay } from '../../src/banking/entries/day'
import { readJsonEntries } from '../../src/banking/entries/readJsonEntries'
import { OWN_IBAN, TENANT_IBAN } from './files'

const ACCOUNT = { iban: OWN_IBAN, ownerName: 'Dr. Mira Rößner', currency: 'EUR' }
const entry = (fields, amount = '950.00') => ({ bookingDate: '2026-12-01', transactionAmount: { currency: 'EUR', amount }, ...fields })
const bookingOf = (fields, amount?) => readJsonEntries([entry(fields, amount)], ACCOUNT).bookings[0]
const withText = (text) => bookingOf({ [`remittanceInformationUnstructured${Array.isArray(text) ? 'Array' : ''}`]: text })

test.each([
  ['950', 95_000], ['-132.5', -13_250], [' +0.07 ', 7], ['950.000', 95_000], ['-1.234,56', -123_456], ['1,234.56', 123_456], ['-0.00', 0],
  [-87.35, -8735], [1.1, 110], [4_999_999.99, 499_999_999],
  ['', null], ['-', null], ['12.345', null], ['1,450', null], ['1e3', null], ['12 EUR', null], [0.005, null], [1e300, null], [NaN, null], [{}, null],
])('the amount %j is %j cents', (amount, cents) => {
  expect(readAmount(amount)).toBe(cents)
})

test.each([
  ['2026-12-01', '2026-12-01'], ['20261201', '2026-12-01'], ['1.12.2026', '2026-12-01'], ['2026-12-01+01:00', '2026-12-01'],
  ['2026-12-01T23:59:00', '2026-12-01'], ['2026-11-30T23:00:00Z', '2026-12-01'], ['2026-02-30', null], ['0001-01-01', null], [undefined, null],
])('the date %j is the day %j', (written, day) => {
  expect(readDay(written)).toBe(day)
})

describe('the text', () => {
  test.each([
    ['a cut inside a word', ['SVWZ+Zichorienweg 17 WE 3 M', 'iete 09/2025 Grundmiete 480', ',00'], 'Zichorienweg 17 WE 3 Miete 09/2025 Grundmiete 480,00'],
    ['a cut before a trimmed space', ['SVWZ+KV445399734 Zahnzusatz', 'Beitrag 09.2025'], 'KV445399734 Zahnzusatz Beitrag 09.2025'],
    [
      'a full line that lost its first space',
      ['DE49957866540008084169, AZ 7969311,', 'IN EUR: Tilgung 495,92 Zinsen 416,', '58'],
      'DE49957866540008084169, AZ 7969311, IN EUR: Tilgung 495,92 Zinsen 416,58',
    ],
    ['27 characters by chance', ['Mietwagen Buchung 639050646', 'vom zweiten bis zum achten Mai'], 'Mietwagen Buchung 639050646 vom zweiten bis zum achten Mai'],
    ['numbered lines', ['01Darlehen 7100245 Zinsen 212,40 Tilg', '02ung 427,60'], 'Darlehen 7100245 Zinsen 212,40 Tilgung 427,60'],
    ['numbered lines in one string', `${'01Miete Dezember'.padEnd(37)}02Ulmenweg 4`, 'Miete Dezember Ulmenweg 4'],
    ['months that look like line numbers', ['01/2026 Miete', '02/2026 Miete'], '01/2026 Miete 02/2026 Miete'],
    ['<br> and padding', '  Miete<br>Dezember<BR/>WE 2   ', 'Miete Dezember WE 2'],
    ['comdirect\'s spaces', 'Zirkelschmiedshof 10 Whg. 3 Nebenko sten Vorauszahlung Ref. GMVHMHJWLBZKTWVL/86878', 'Zirkelschmiedshof 10 Whg. 3 Nebenkosten Vorauszahlung'],
    ['a plus that is no tag', 'MIETE+NK 12/26 KALT+WARM', 'MIETE+NK 12/26 KALT+WARM'],
    ['a cut after 140 characters', [`${'x'.repeat(135)} Haus`, 'geld'], `${'x'.repeat(135)} Hausgeld`],
    ['a tagged IBAN with a space in it', 'Miete EREF: 7 IBAN: DE021203 00000000202051', 'Miete'],
    ['a tagged IBAN that fills its line', ['BIC:BYLADEM1001', `IBAN:${TENANT_IBAN}`, 'MIETE MAI'], 'MIETE MAI'],
    ['a reference of several words after the purpose', 'Miete EREF: RE 2026 17 MREF: M-2', 'Miete'],
    ['a purpose without its tag', 'EREF+4711 Miete Dezember', 'Miete Dezember'],
    ['an IBAN that the payer typed', `Kaution bitte auf IBAN: ${TENANT_IBAN}`, `Kaution bitte auf IBAN: ${TENANT_IBAN}`],
  ])('%s', (_name, written, remittance) => {
    expect(withText(written).remittance).toBe(remittance)
  })

  test.each([
    ['EREF+E-1MREF+M-2CRED+DE98ZZZ09999999999SVWZ+Hausgeld, WE 2'],
    [`Hausgeld, WE 2 EREF: E-1 MREF: M-2 CRED: DE98ZZZ09999999999 IBAN: ${TENANT_IBAN} BIC: BYLADEM1001`],
    ['mandatereference:M-2,creditorid:DE98ZZZ09999999999,remittanceinformation:Hausgeld, WE 2'],
    [['Hausgeld, WE 2', 'End-to-End-Ref.: nicht angegeben', 'Mandatsref: M-2', 'Gläubiger-ID: DE98ZZZ09999999999', 'SEPA-BASISLASTSCHRIFT wiederholend']],
  ])('the references in %j become fields', (written) => {
    expect(withText(written)).toMatchObject({ remittance: 'Hausgeld, WE 2', mandateId: 'M-2', creditorId: 'DE98ZZZ09999999999' })
  })

  test('structured objects are read, and the additional information is then the kind', () => {
    expect(bookingOf({ remittanceInformationStructuredArray: [{ reference: 'Miete' }, 'Mai'], additionalInformation: 'DAUERAUFTRAG' }))
      .toMatchObject({ remittance: 'Miete Mai', bookingKind: 'DAUERAUFTRAG' })
  })

  test.each(['remittanceInformationStructured', 'additionalInformation'])('falls back to %s if it holds only references', (field) => {
    expect(bookingOf({ remittanceInformationUnstructured: 'EREF+E-1', [field]: 'Miete Mai' })).toMatchObject({ remittance: 'Miete Mai', endToEndId: 'E-1' })
  })

  test.each(readdirSync('test/data/ledgers'))('no tag, label or padding is left in %s', (name) => {
    for (const account of JSON.parse(readFileSync(`test/data/ledgers/${name}`, 'utf8')).accounts) {
      const { bookings } = readJsonEntries(account.booked, account)
      const leftovers = /(?:[EM]REF|CRED|SVWZ|BIC)[+:]|remittanceinformation|End-to-End|Mandatsref|NOTPROVIDED| Ref\. \w{16}|\s\s/
      expect(bookings).toHaveLength(account.booked.length)
      expect(bookings.filter((booking) => leftovers.test(JSON.stringify(booking)))).toEqual([])
    }
  })
})

describe('the counterparty of a debit', () => {
  const [own, tenant] = [{ iban: OWN_IBAN }, { iban: 'de02 1203 0000 0000 2020 51' }]
  test.each([
    ['a return without IBANs', { creditorName: 'ROESSNER, MIRA', debtorName: 'Jonas Albers' }, 'Jonas Albers', null],
    ['a return with IBANs', { creditorAccount: own, debtorName: 'Jonas Albers', debtorAccount: tenant }, 'Jonas Albers', TENANT_IBAN],
    ['only the owner as debtor', { debtorName: 'Mira Rossner' }, null, null],
    ['only this account as creditor', { creditorName: 'Mira Rößner', creditorAccount: own }, null, null],
    ['another account of the owner', { creditorName: 'Mira Rößner', creditorAccount: tenant, debtorAccount: own }, 'Mira Rößner', TENANT_IBAN],
    ['the same without IBANs', { creditorName: 'Mira Rößner' }, 'Mira Rößner', null],
    ['a payee beside this account\'s IBAN', { creditorName: 'Stadtkasse', creditorAccount: own }, 'Stadtkasse', null],
    ['name and IBAN in different roles', { debtorName: 'Stadtkasse', creditorAccount: tenant }, 'Stadtkasse', TENANT_IBAN],
    ['a placeholder as the name', { creditorName: 'NOTPROVIDED' }, null, null],
    ['an address padded into the name', { creditorName: `${'Malte Uphues'.padEnd(70)}Roggenbrede 2` }, 'Malte Uphues', null],
  ])('%s', (_name, fields, counterparty, counterpartyIban) => {
    expect(bookingOf(fields, '-10')).toMatchObject({ counterparty, counterpartyIban })
  })
})

test('recognises an owner whose name has only short words', () => {
  const { bookings } = readJsonEntries([entry({ debtorName: 'Li Wu' }, '-10')], { ...ACCOUNT, ownerName: 'Li Wu' })
  expect(bookings).toMatchObject([{ counterparty: null }])
})

test('entries without a day, an amount or the account\'s currency are counted; pending ones are not', () => {
  const entries = [
    null, entry({ bookingDate: 'soon' }), entry({}, ''), entry({ transactionAmount: { currency: 'USD', amount: '5' } }),
    entry({ status: 'PDNG' }), entry({ bookingDate: '', valueDate: '2026-12-02' }, '0.00'),
  ]
  expect(readJsonEntries(entries, ACCOUNT)).toMatchObject({ unreadable: 4, bookings: [{ bookingDate: '2026-12-02', amountCents: 0 }] })
})

test('bookingDateTime takes precedence over valueDate', () => {
  expect(bookingOf({ bookingDate: undefined, bookingDateTime: '2026-11-30T09:00:00Z', valueDate: '2026-12-01' }).bookingDate).toBe('2026-11-30')
})

describe('a batch entry', () => {
  const entryDetails = [
    { transactionAmount: { currency: 'EUR', amount: '950.00' }, debtorName: 'Jonas Albers' },
    { transactionAmount: { currency: 'EUR', amount: '610.00' }, debtorName: 'Petra Lindner' },
  ]

  test('is split into its entryDetails if they add up', () => {
    expect(readJsonEntries([entry({ entryDetails }, '1560.00')], ACCOUNT)).toMatchObject({
      bookings: [{ amountCents: 95_000, counterparty: 'Jonas Albers' }, { amountCents: 61_000, counterparty: 'Petra Lindner' }],
      unreadable: 0,
    })
  })

  test('stays one booking if they do not add up', () => {
    expect(readJsonEntries([entry({ entryDetails }, '1555.00')], ACCOUNT).bookings).toMatchObject([{ amountCents: 155_500, counterparty: null }])
  })
})

test('a field of any shape costs no booking', () => {
  const fields = ['transactionId', 'debtorName', 'debtorAccount', 'creditor', 'mandateId', 'additionalInformation', 'bankTransactionCode', 'entryDetails']
    .concat(['Unstructured', 'UnstructuredArray', 'Structured', 'StructuredArray'].map((kind) => `remittanceInformation${kind}`))
  fc.assert(fc.property(fc.dictionary(fc.constantFrom(...fields), fc.jsonValue()), (odd) => {
    expect(bookingOf(odd)).toMatchObject({ amountCents: 95_000, remittance: expect.any(String) })
  }), { seed: 3, numRuns: 1000 })
})

test('a name that is cut within an emoji stays valid Unicode', () => {
  expect(bookingOf({ debtorName: `${'a'.repeat(139)}🏠` }).counterparty).toBe(`${'a'.repeat(139)}\uFFFD`)
})
