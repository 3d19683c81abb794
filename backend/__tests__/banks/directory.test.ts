import { describe, expect, test } from '@jest/globals'
import { buildDirectory } from '../../src/banking/directory/buildDirectory'
import { DirectoryText } from '../../src/banking/directory/DirectoryFile'
import { searchBanks } from '../../src/banking/directory/searchBanks'

const ROWS = [
  ['37050198', '1', 'Sparkasse KölnBonn', 'Köln', 'COLSDE33XXX'],
  ['37050198', '2', 'Sparkasse KölnBonn', 'Bonn', ''],
  ['38050000', '1', 'Sparkasse Bonn -alt-', 'Bonn', 'COLSDE33BON', 'D', '37050198'],
  ['70150000', '1', 'Stadtsparkasse München', 'München', 'SSKMDEMMXXX'],
  ['10090000', '1', 'Berliner Volksbank', 'Berlin', 'BEVODEBBXXX'],
  ['12030000', '1', 'Deutsche Kreditbank Berlin', 'Berlin', 'BYLADEM1001'],
  ['10070000', '1', 'Deutsche Bank Fil Berlin', 'Berlin', 'DEUTDEBBXXX'],
  ['10010010', '1', 'Postbank Ndl der Deutsche Bank', 'Berlin', 'PBNKDEFFXXX'],
  ['37040044', '1', 'Commerzbank', 'Köln', 'COBADEFFXXX'],
  ['10011001', '1', 'N26 Bank', 'Berlin', 'NTSBDEB1XXX'],
  ['25410200', '1', 'BHW Bausparkasse', 'Hameln', 'BHWBDE2HXXX'],
].map(([blz, kind, name, city, bic, change = 'U', successor = '00000000']) =>
  [blz, kind, name, '10115', city, '', '', bic, '09', '000001', change, '0', successor])
const WIDTHS = [8, 1, 58, 5, 35, 27, 5, 11, 2, 6, 1, 1, 8]

const txt = ROWS.map((row) => row.map((field, index) => field.padEnd(WIDTHS[index])).join('')).join('\r\n')
const header = 'Bankleitzahl;Merkmal;Bezeichnung;PLZ;Ort;Kurzbezeichnung;PAN;BIC;Methode;Nummer;Änderung;Löschung;Nachfolge'
const csv = [header, ...ROWS.map((row) => `"${row.join('";"')}"`)].join('\r\n')
const file = buildDirectory(Buffer.from(txt, 'latin1'))
const load = (profiles = {}) => DirectoryText.parse(JSON.stringify({ ...file, profiles }))
const profileOf = (banks, blz) => banks.find((bank) => bank.blz === blz).profile

describe('building the directory', () => {
  test('lists each living head office with its group', () => {
    expect(file.banks.map(({ profile }) => profile))
      .toEqual(['sparkassen', 'sparkassen', 'atruvia', 'dkb', 'deutsche-bank', 'postbank', 'commerzbank', 'n26', null])
    expect(file.banks[0]).toMatchObject({ id: '37050198', name: 'Sparkasse KölnBonn', city: 'Köln', formerBlz: ['38050000'] })
  })

  test.each([['CSV', Buffer.from(csv, 'latin1')], ['TXT saved again as UTF-8', Buffer.from(`\uFEFF${txt}`)]])('gives the same from %s', (_name, bytes) => {
    expect(buildDirectory(bytes)).toEqual(file)
  })

  test('refuses another file', () => {
    expect(() => buildDirectory(Buffer.from('PK\x03\x04'))).toThrow('Bankleitzahlendatei')
  })
})

describe('the operator\'s profiles', () => {
  test('open a group whose address is not public, and keep its built-in deviations', () => {
    expect(profileOf(load(), '12030000')).toEqual({ unavailable: 'not_supported' })
    expect(profileOf(load({ dkb: { baseUrl: 'https://bank.example' } }), '12030000'))
      .toEqual({ baseUrl: 'https://bank.example', tokenHeader: 'PSD2-AUTHORIZATION' })
  })

  test('can close a group, or open a closed one', () => {
    expect(profileOf(load(), '10090000')).toEqual({ unavailable: 'needs_pin' })
    const banks = load({ atruvia: { baseUrl: 'https://bank.example' }, n26: { unavailable: 'not_supported' } })
    expect([profileOf(banks, '10090000'), profileOf(banks, '10011001')]).toEqual([{ baseUrl: 'https://bank.example' }, { unavailable: 'not_supported' }])
  })

  test('are not needed for a group with a public address', () => {
    expect(load().filter(({ profile }) => profile.baseUrl).map(({ blz }) => blz)).toEqual(['37050198', '70150000', '10070000', '10010010', '10011001'])
  })

  test.each([
    [{ profiles: { dkb: { baseUrl: 'http://bank.example' } }, banks: [] }, 'profiles.dkb.baseUrl: must be an https:// address'],
    [{ profiles: { n26: { singed: true } }, banks: [] }, 'singed'],
    [{ banks: [{ id: 'a', name: 'A', profile: 'sparkase' }] }, 'banks.0.profile: names no profile: sparkase'],
  ])('are refused with the place of the mistake: %j', (wrong, message) => {
    expect(DirectoryText.safeParse(JSON.stringify(wrong)).error.issues[0].message).toContain(message)
  })
})

describe('searching', () => {
  const found = (query) => searchBanks(load(), query).map(({ name }) => name)

  test.each([
    'sparkasse köln', 'KOELN Sparkasse', 'Sparkasse Köln-Bonn', 'spk bonn', '37050198', 'BLZ 370 501 98', '3705', '380 500 00', 'colsde33', 'COLS DE 33 XXX',
    'DE89370501980000123456', 'de89 3705 0198', 'IBAN: DE12-3805-0000-0000-1234-56', 'DE89\u00a03705',
  ])('finds one bank by "%s"', (query) => {
    expect(found(query)).toEqual(['Sparkasse KölnBonn'])
  })

  test('knows nicknames, puts whole words first, and lists all from A to Z', () => {
    expect(found('DKB')).toEqual(['Deutsche Kreditbank Berlin'])
    expect(found('n26')).toEqual(['N26 Bank'])
    expect(found('deutsche bank').at(-1)).toBe('Deutsche Kreditbank Berlin')
    expect(found('').slice(0, 3)).toEqual(['Berliner Volksbank', 'BHW Bausparkasse', 'Commerzbank'])
    expect(found('Nirgendwo')).toEqual([])
  })
})
