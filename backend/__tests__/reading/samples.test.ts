import { existsSync, readFileSync } from 'node:fs'
import { describe, expect, test } from '@jest/globals'
import { sumOf } from '@mietfluss/core/money'
import { Day } from '@mietfluss/types'
import chardet from 'chardet'
import fc from 'fast-check'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { refusalText } from '../../src/lang/statements'
import { bookingsIn, brief, expectedIn, mismatches, read, sample, SAMPLES, statementsIn } from './files'
import { HEADERLESS_FILES } from './headerlessFiles'

const PUBLIC = '../shared/statements/public'
const readable = Object.entries(expectedIn(SAMPLES).files).filter(([, { refused }]) => !refused)
const withoutNotices = (bookings) => bookings.filter(({ amountCents }) => amountCents !== 0)

test.each(readable)('%s', async (name, { iban, bookings }) => {
  expect(mismatches(withoutNotices(await bookingsIn(sample(name), { iban })), bookings)).toEqual([])
})

const describeIfPresent = existsSync(PUBLIC) ? describe : describe.skip

describeIfPresent(`other projects' files (skipped without ${PUBLIC}, which is not ours to ship)`, () => {
  test('each gives its count and sum', async () => {
    for (const [name, { iban, ...wanted }] of Object.entries(expectedIn(PUBLIC).files)) {
      const bookings = await bookingsIn(readFileSync(`${PUBLIC}/${name}`), { iban })
      expect({ name, count: bookings.length, sumCents: sumOf(bookings, ({ amountCents }) => amountCents) }).toEqual({ name, ...wanted })
    }
  })
})

describe.each(readable.map(([name]) => name).filter((name) => /\.csv$|^resaved/.test(name)))('%s, saved again', (name) => {
  const text = iconv.decode(sample(name), chardet.detect(sample(name)))
  const { delimiter } = Papa.parse(text, { skipEmptyLines: true }).meta
  const rows = Papa.parse(text, { delimiter }).data
  const save = (changed, options = {}) => Papa.unparse(changed, { delimiter: ';', ...options })
  const withCells = (change) => save(rows.map((cells) => cells.map(change)))
  const withDays = (spell) => withCells((cell) => {
    const [day, month, year] = /^(\d\d?)\.(\d\d?)\.(?:20)?(\d\d)$/.exec(cell)?.slice(1) ?? /^20(\d\d)-(\d\d)-(\d\d)$/.exec(cell)?.slice(1).reverse() ?? []
    return year ? spell(new Date(Date.UTC(2000 + Number(year), month - 1, day))) : cell
  })
  const inLocale = (locale, options = {}) => withDays((date) => date.toLocaleDateString(locale, { ...options, timeZone: 'UTC' }))
  const withFigures = (spell) => withCells((cell) => {
    const figure = name === 'n26.csv' ? /^-?\d{1,5}(\.\d\d?)?$/.exec(cell)?.[0] : /^-?(\d{1,5}|\d\d?\.\d{3})(,\d\d?)?$/.exec(cell)?.[0].replace('.', '').replace(',', '.')
    return figure ? spell(Number(figure)) : cell
  })
  const headerAt = rows.findIndex((cells) => cells.some((cell) => /^(betrag|umsatz in|amount)/i.test(cell)))
  const body = rows.slice(headerAt + 1)

  test.each(Object.entries({
    'with commas': () => save(rows, { delimiter: ',' }),
    'with tabs, as UTF-16': () => iconv.encode(save(rows, { delimiter: '\t' }), 'utf16'),
    'with each row in one cell': () => save(save(rows, { delimiter: ',' }).split('\r\n').map((line) => [line])),
    'as Windows-1252': () => iconv.encode(save(rows), 'windows-1252'),
    'with decomposed umlauts and old Mac line ends': () => save(rows, { newline: '\r' }).normalize('NFD'),
    'with a title, blank rows and padding': () => `sep=;\nMeine Umsätze 2026\n\n${save(rows.flatMap((cells) => [[...cells, '', ''], ['', '']]))}`,
    'with the header in capitals': () => save(rows.with(headerAt, rows[headerAt].map((cell) => ` ${cell.toUpperCase()} `))),
    'sorted by text': () => save([...rows.slice(0, headerAt + 1), ...body.toSorted((a, b) => a.slice(3).join().localeCompare(b.slice(3).join()))]),
    'with ISO dates and times': () => withDays((date) => date.toISOString().slice(0, 19).replace('T', ' ')),
    'with British dates': () => inLocale('en-GB'),
    'with American dates': () => inLocale('en-US'),
    'with German month names': () => inLocale('de', { dateStyle: 'full' }),
    'with English month names': () => inLocale('en-US', { dateStyle: 'medium' }),
    'with serial numbers for dates': () => withDays((date) => String(date.getTime() / 86_400_000 + 25_569)),
    'with English figures': () => withFigures((number) => number.toLocaleString('en')),
    'with euro signs': () => withFigures((number) => number.toLocaleString('de', { style: 'currency', currency: 'EUR' })),
    'with accountants\' brackets': () => withFigures((number) => number.toLocaleString('en', { style: 'currency', currency: 'EUR', currencySign: 'accounting' })),
  }))('%s', async (_how, saveAgain) => {
    const outline = async (content) => (await statementsIn(content)).map(({ iban, currency, bookings }) => [iban, currency, brief(bookings)])
    expect(await outline(saveAgain())).toEqual(await outline(sample(name)))
  })
})

test('a damaged file is read into well-formed bookings or refused in plain words', async () => {
  const piece = fc.oneof(
    fc.constantFrom('', '"', ';', ',', '\n', '<', '>', '&', '-', '.', '0', '99999999999999999999', '\n:61:', '\n:62F:', '?2', '\0', '<__proto__/>').map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 8 }),
  )
  const damage = fc.record({ at: fc.noBias(fc.nat(1_000_000)), cut: fc.constantFrom(0, 0, 1, 1, 2, 9, 200, 100_000), piece })
  const names = Object.keys({ ...expectedIn(SAMPLES).files, ...HEADERLESS_FILES })
  await fc.assert(fc.asyncProperty(fc.constantFrom(...names), fc.array(damage, { minLength: 1, maxLength: 3 }), async (name, damages) => {
    const bytes = damages.reduce((whole, { at, cut, piece }) => {
      const start = at % (whole.length + 1)
      return Buffer.concat([whole.subarray(0, start), piece, whole.subarray(start + cut)])
    }, Buffer.from(HEADERLESS_FILES[name] ?? sample(name)))
    const { refusal, statements = [] } = await read(bytes)
    const days = statements.flatMap(({ bookings, covers }) => [...bookings.map(({ bookingDate }) => bookingDate), ...covers.flatMap(Object.values)])
    expect(JSON.stringify(refusal ? refusalText(refusal) : '')).not.toMatch(/undefined|NaN/)
    expect(days.filter((day) => !Day.safeParse(day).success)).toEqual([])
    expect(statements.flatMap(({ bookings }) => bookings).filter(({ amountCents }) => !Number.isSafeInteger(amountCents))).toEqual([])
  }), { seed: 7, numRuns: 1500 })
})
