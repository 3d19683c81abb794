import { Category, ContractInput } from '@mietfluss/types'
import fc from 'fast-check'
import { addDays, type Booking, type Books, fileBookings, sumOf } from '../../src'
import { buildBooks, readLedgers } from './ledgers'
import { BIRKEN, booksWith, contract, ibanOf, LINDEN, OWNER } from './scene'

const SEEDED = { seed: 20261215, numRuns: 300 }
const NAMES = ['Jonas Albers', 'Eva Albers', 'Nina Holler', 'Musterbank', 'Jobcenter', 'WEG Birkenweg 3', 'Stadtkasse', OWNER, null]
const WORDS = [
  'Miete', 'Anteil', 'Albers', 'Garage', 'NK 150', 'Kaution', 'Hausgeld', 'Abrechnung 2025', 'Darlehen 600123', 'Zinsen 300,00', 'Tilgung 700,00',
  'Sondertilgung', 'Retoure', 'Grundsteuer', 'Lindenstr. 12', 'Uferweg 8', 'WE 3', 'WE 4', 'Strom', 'März',
]
const CONTRACTS = [
  contract({ id: 'lease', propertyId: 'linden' }),
  contract({
    id: 'loan', type: 'loan', counterparty: 'Musterbank', split: 'annuity', interestRatePct: 3.7,
    terms: [{ from: '2026-01', installmentCents: 100000, interestCents: 30001, principalCents: 69999 }],
  }),
]

const anyChoice = fc.record({
  category: fc.constantFrom(...Category.options),
  propertyId: fc.constantFrom('linden', 'birken', null),
  contractId: fc.constantFrom('lease', 'loan', null),
}, { requiredKeys: [] })

const anyRun = fc.record({
  name: fc.constantFrom(...NAMES),
  text: fc.array(fc.oneof({ arbitrary: fc.constantFrom(...WORDS), weight: 6 }, { arbitrary: fc.string({ unit: 'binary' }), weight: 1 }), { maxLength: 4 }),
  cents: fc.oneof(fc.constantFrom(95000, -100000, -30000, 47500), fc.integer({ min: -200000, max: 200000 })),
  start: fc.nat(200),
  choices: fc.array(fc.option(anyChoice, { nil: undefined, freq: 2 }), { minLength: 1, maxLength: 5 }),
})

const anyBooks = fc.array(anyRun, { maxLength: 12 }).map((runs) => booksWith(
  runs.flatMap(({ name, text, cents, start, choices }, run) => choices.map((choice, month): Booking => ({
    id: `${run}-${month}`,
    accountId: 'giro',
    bookingDate: addDays('2026-01-01', start + month * 30),
    amountCents: cents,
    counterparty: name,
    counterpartyIban: name && ibanOf(name),
    remittance: `${text.join(' ')}${' '.repeat(run)}`,
    choice: month % 2 ? choice : undefined,
  }))),
  { properties: [LINDEN, BIRKEN], contracts: CONTRACTS },
))

/** The result, with each id replaced by what it stands for. */
const outcome = (books: Books, originalId = (id: string) => id) => {
  const { filings, suggestions } = fileBookings(books)
  const held = new Map(suggestions.map(({ id, transactionIds }) => [id, transactionIds.map(originalId).sort().join()]))
  return {
    filings: Object.fromEntries(filings.map((filing, index) =>
      [originalId(books.bookings[index]!.id), { ...filing, contractId: held.get(filing.contractId!) ?? filing.contractId }])),
    suggestions: suggestions.map((suggestion) => ({ ...suggestion, id: held.get(suggestion.id), transactionIds: null })),
  }
}

const reordered = (books: Books, bookings: Booking[]) =>
  outcome({ ...books, bookings: bookings.map((booking, index) => ({ ...booking, id: String(index) })) }, (id) => bookings[Number(id)]!.id)

const shuffles = ({ bookings }: Books) => fc.shuffledSubarray(bookings, { minLength: bookings.length })

test('parts are whole cents that add up to the amount', () => {
  fc.assert(fc.property(anyBooks, (books) => {
    expect(fileBookings(books).filings.map(({ parts }) => sumOf(parts, ({ amountCents }) => amountCents))).toEqual(books.bookings.map(({ amountCents }) => amountCents))
  }), SEEDED)
})

test('an owner\'s choice is never overwritten', () => {
  fc.assert(fc.property(anyBooks, (books) => {
    expect(fileBookings(books).filings).toMatchObject(books.bookings.map(({ choice }) => ({ ...choice })))
  }), SEEDED)
})

test('each suggestion can be saved as it is, and holds just the bookings filed under it', () => {
  fc.assert(fc.property(anyBooks, (books) => {
    const { filings, suggestions } = fileBookings(books)
    for (const { id, transactionIds, ...suggestion } of suggestions) {
      expect(ContractInput.safeParse({ ...suggestion, counterpartyIban: null }).error).toBeUndefined()
      expect(books.bookings.filter((_, index) => filings[index]!.contractId === id).map((booking) => booking.id).sort()).toEqual(transactionIds.sort())
    }
  }), SEEDED)
})

test('neither the order of the bookings nor their ids matter', () => {
  fc.assert(fc.property(anyBooks.chain((books) => fc.tuple(fc.constant(books), shuffles(books))), ([books, shuffled]) => {
    expect(reordered(books, shuffled)).toEqual(outcome(books))
  }), SEEDED)
})

test.each(readLedgers('test/data/ledgers'))('nor do they in $id', (ledger) => {
  const books = buildBooks(ledger)
  expect(reordered(books, fc.sample(shuffles(books), { ...SEEDED, numRuns: 1 })[0]!)).toEqual(outcome(books))
})
