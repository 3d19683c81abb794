import { readdirSync, readFileSync } from 'node:fs'
import { describe, expect, test } from '@jest/globals'
import { addDays } from '@mietfluss/core/calendar'
import { statementWriters } from '@mietfluss/dev/statementFiles'
import fc from 'fast-check'
import { readJsonEntries } from '../../src/banking/entries/readJsonEntries'
import { pairBookings } from '../../src/banking/pairing/pairBookings'
import { brief, mismatches, statementsIn, TENANT_IBAN } from './files'

const day = (number: number) => addDays('2026-11-30', number)
const booking = (number: number, amountCents: number, more = {}) =>
  ({ bankId: null, bookingDate: day(number), amountCents, counterparty: 'Jonas Albers', counterpartyIban: TENANT_IBAN, remittance: 'Miete', ...more })
const CARD = { counterparty: 'Baumarkt Eichhorst', counterpartyIban: null, remittance: 'Kartenzahlung' }
const PETRA = { counterparty: 'Petra Lindner', counterpartyIban: 'DE02500105170137075030' }
const NOBODY = { counterparty: null, counterpartyIban: null }
const first = booking(0, -690, { ...NOBODY, remittance: 'Entgelt' })

/** What an account holds after one more reading. */
const after = (stored, kind, bookings, covers = [{ from: '2020-01-01', to: '2027-12-31' }]) => {
  const { known, added } = pairBookings({ stored, reading: { kind, bookings, covers } })
  const changes = new Map(known.map(({ index, changes }) => [index, changes]))
  return [...stored.map((one, index) => ({ ...one, ...changes.get(index) })), ...added]
}
const jsonIn = (folder: string) => readdirSync(folder).map((name) => [name, JSON.parse(readFileSync(`${folder}/${name}`, 'utf8'))])

test.each(jsonIn('test/data/bank-cases'))('the bank case %s', (_name, { account, syncs, expect: wanted }) => {
  const reads = syncs.map(({ booked }) => readJsonEntries(booked, { currency: 'EUR', ...account }).bookings)
  const held = reads.reduce((stored, bookings) => after(stored, 'sync', bookings), [])
  expect(mismatches(held, wanted)).toEqual([])
  expect(after(held, 'sync', reads.at(-1))).toEqual(held)
})

describe('two syncs', () => {
  test.each([
    ['keeps its id but changes day and name', booking(1, -500, { ...CARD, bankId: '7', counterparty: 'SumUp' }), booking(4, -500, { ...CARD, bankId: '7' })],
    ['settles after nine days', booking(1, -500, { ...CARD, bankId: '7' }), booking(10, -500, { ...CARD, bankId: '8', counterparty: 'EICHHORST GMBH' })],
    ['moves to an earlier day', booking(5, 500, { bankId: '7' }), booking(3, 500, { bankId: '8' })],
    ['gains its party', booking(1, 500, NOBODY), booking(1, 500)],
  ])('a booking that %s stays one', (_name, before, now) => {
    expect(after([first, before], 'sync', [first, now])).toEqual([first, now])
  })

  test.each([
    ['two tenants under one id', booking(1, 500, { bankId: '7' }), booking(2, 500, { ...PETRA, bankId: '7' })],
    ['the same without IBANs', booking(-1, 500, { counterpartyIban: null, bankId: '7' }), booking(2, 500, { ...PETRA, counterpartyIban: null, bankId: '7' })],
    ['a standing order whose id comes back each month', booking(-28, 500, { bankId: '7' }), booking(2, 500, { bankId: '7' })],
    ['a weekly transfer, of which the bank leaves one out', booking(1, 500), booking(8, 500)],
    ['a payment just before a shortened history, and its like within', booking(-1, -500, CARD), booking(1, -500, CARD)],
    ['two tenants on one day', booking(1, 500), booking(1, 500, PETRA)],
    ['two shops under one IBAN', booking(1, -500, { counterparty: 'EDEKA' }), booking(2, -500, { counterparty: 'Shell' })],
  ])('%s are two', (_name, before, now) => {
    expect(after([first, before], 'sync', [first, now])).toEqual([first, before, now])
  })

  test('twins keep their places when ids change and the order turns', () => {
    const twins = ['A', 'B'].map((mandateId) => booking(1, -500, { mandateId, bankId: mandateId }))
    const renamed = twins.map((twin) => ({ ...twin, bankId: `new ${twin.bankId}` }))
    expect(after(twins, 'sync', renamed.toReversed())).toEqual(renamed)
  })
})

describe('two sources', () => {
  const rich = booking(1, 500, { counterparty: 'Wohnungseigentümergemeinschaft Ulmenweg 4', mandateId: 'M-1' })

  test.each([
    ['without a party', { ...rich, ...NOBODY, mandateId: undefined, remittance: 'WOHNUNGSEIGENTUEMERGEMEINSCHAFT Miete' }],
    ['with the name cut', { ...rich, counterparty: rich.counterparty.slice(0, 27) }],
  ])('a version %s yields to the full one, whichever comes first', (_name, poor) => {
    for (const kind of ['import', 'sync']) {
      expect(after([rich], kind, [poor])).toEqual([rich])
      expect(after([poor], kind, [rich])).toEqual([rich])
    }
  })

  test('a file that has only value days pairs, and moves no booking', () => {
    const stored = [first, booking(2, 500), booking(9, 100)]
    expect(after(stored, 'import', [first, booking(4, 500), booking(9, 100)])).toEqual(stored)
  })

  test('a batch counts once, as its sum or as its payments', () => {
    const sum = [booking(1, 1200, { ...NOBODY, remittance: 'Sammler 2 Posten' })]
    const payments = [booking(1, 500), booking(1, 700, PETRA)]
    expect(after(sum, 'import', payments)).toEqual(sum)
    expect(after(payments, 'import', sum)).toEqual(payments)
  })

  test('thousands of equal amounts on one day pair in other words', () => {
    const stored = Array.from({ length: 3000 }, (_, index) => booking(1, 500, { counterparty: `Mieter ${index}`, remittance: `Garage ${index}` }))
    const read = stored.map((one) => ({ ...one, ...NOBODY, remittance: `${one.counterparty}, ${one.remittance}` })).reverse()
    expect(after(stored, 'import', read)).toEqual(stored)
  })

  test.each(jsonIn('test/data/ledgers'))('%s in overlapping files of four formats and then synced', async (_name, { accounts: [account] }) => {
    const all = readJsonEntries(account.booked, account).bookings
    const days = all.map(({ bookingDate }) => bookingDate).sort()
    const dayAt = (share: number) => days[Math.floor(share * (days.length - 1))]
    const files = await Promise.all([['csvWithoutParty', 0, 0.6], ['mt940', 0.2, 0.8], ['csv', 0.5, 0.9], ['camt', 0.1, 0.3]].map(([format, from, to]) =>
      statementsIn(statementWriters[format](account.iban, all.filter(({ bookingDate }) => bookingDate >= dayAt(from) && bookingDate <= dayAt(to))))))
    const withFiles = (stored) => files.reduce((held, [{ bookings, covers }]) => after(held, 'import', bookings, covers), stored)
    const synced = after(withFiles([]), 'sync', all)
    const withoutText = (bookings) => brief(bookings.map((one) => ({ ...one, remittance: one.bankId })))
    expect(withoutText(synced)).toEqual(withoutText(all))
    expect(withoutText(withFiles(synced))).toEqual(withoutText(all))
  })
})

test('any sequence of overlapping reads ends with exactly the bank\'s bookings', () => {
  const parties = [{}, PETRA, CARD, { ...CARD, counterparty: 'Bäckerei Süß' }, { ...NOBODY, remittance: 'Entgelt' }]
  const history = fc.array(fc.tuple(fc.nat(20), fc.constantFrom(500, 1000, -500), fc.constantFrom(...parties), fc.constantFrom('', ' Mai', ' Juni')), { size: 'medium' })
    .map((rows) => rows.map(([number, cents, party, suffix]) => booking(number, cents, { ...party, remittance: (party.remittance ?? 'Miete') + suffix })))
  const reading = fc.record({
    kind: fc.constantFrom('sync', 'import'),
    from: fc.nat(20),
    length: fc.nat(20),
    ids: fc.constantFrom('none', 'stable', 'fresh', 'positional', 'constant'),
    style: fc.constantFrom('full', 'capitals', 'noIban', 'noParty'),
    reversed: fc.boolean(),
  })
  const styles = {
    full: (one) => one,
    capitals: (one) => ({ ...one, counterparty: one.counterparty?.replace('ä', 'ae').toUpperCase() ?? null, remittance: one.remittance.toUpperCase() }),
    noIban: (one) => ({ ...one, counterpartyIban: null }),
    noParty: (one) => ({ ...one, ...NOBODY, remittance: `${one.counterparty ?? ''} ${one.remittance}`.trim() }),
  }
  const whole = { kind: 'sync', from: 0, length: 20, ids: 'none', style: 'full', reversed: false }

  fc.assert(fc.property(history, fc.array(reading, { maxLength: 8 }), (atBank, readings) => {
    let stored = []
    const seen = new Set()
    for (const [round, { kind, from, length, ids, style, reversed }] of [...readings, whole].entries()) {
      const covers = [{ from: day(from), to: day(from + length) }]
      const answered = atBank.filter(({ bookingDate }) => bookingDate >= covers[0].from && bookingDate <= covers[0].to)
      const bookings = (reversed ? answered.toReversed() : answered).map((one, place) => ({
        ...styles[style](one),
        bankId: { none: null, stable: `s${atBank.indexOf(one)}`, fresh: `${round}-${place}`, positional: `${one.bookingDate}-${place}`, constant: '0' }[ids],
      }))
      stored = after(stored, kind, bookings, covers)
      answered.forEach((one) => seen.add(one))
      expect(stored).toHaveLength(seen.size)
      expect(brief(after(stored, kind, bookings, covers))).toEqual(brief(stored))
    }
    expect(brief(stored)).toEqual(brief(atBank))
  }), { seed: 3, numRuns: 1000 })
})
