import fc from 'fast-check'
import { addDays, addMonths } from '../../src/calendar'
import { sumOf } from '../../src/money'
import { allocateRent } from '../../src/rent/allocateRent'
import { accountWith, booksWith, filingWith, leaseWith, paid } from './rentBooks'

const SEEDED = { seed: 5, numRuns: 500 }
const TODAY = '2026-12-09'
const day = fc.nat(354).map((days) => addDays('2025-12-20', days))
const cents = (item: { amountCents: number }) => item.amountCents

const anyBooks = fc.record({
  payments: fc.array(fc.record({
    day,
    euros: fc.oneof(fc.constantFrom(950, 950, 1000, 475, 1900, -950, -953), fc.integer({ min: -99999, max: 299999 }).map((amount) => amount / 100 || 1)),
    text: fc.constantFrom('', 'Miete', 'Miete März', 'Rest Juli', 'Miete Jan - Juni', '11/2026', 'Miete Oktober 2019'),
    counterparty: fc.constantFrom('Jonas Albers', 'Jobcenter'),
  }), { maxLength: 30, size: 'max' }),
  choices: fc.uniqueArray(fc.record({ month: fc.nat(14), manual: fc.boolean(), links: fc.array(fc.nat(30), { maxLength: 3 }) }), {
    maxLength: 4,
    selector: ({ month }) => month,
  }),
  dueDay: fc.integer({ min: 1, max: 28 }),
  startDate: fc.constantFrom('2026-01-01', '2026-01-17'),
  endDate: fc.constantFrom(null, '2026-08-14'),
  coverage: fc.tuple(day, day).map((days) => days.sort()),
}).map(({ payments, choices, coverage, ...lease }) => booksWith(
  TODAY,
  payments.map(({ day, euros, text, counterparty }, index) => paid(day, euros, text, { id: String(index), counterparty })),
  {
    accounts: [accountWith('main', coverage)],
    contracts: [leaseWith({ ...lease, terms: [...leaseWith().terms, { from: '2026-07', baseRentCents: 83333, utilitiesCents: 16667 }] })],
    rentChoices: choices.map(({ month, manual, links }) =>
      ({ contractId: 'lease', month: addMonths('2026-01', month), manual, transactionIds: links.map(String) })),
  },
))

const derived = anyBooks.map((books) => {
  const filings = books.bookings.map((booking) => filingWith(booking))
  return { books, filings, rent: allocateRent(books, filings) }
})

it('finds every cent in a month or in the credit', () => {
  fc.assert(fc.property(derived, ({ books, rent }) => {
    expect(sumOf(rent.periods.flatMap(({ payments }) => payments), cents) + rent.credits[0]!.creditCents).toBe(sumOf(books.bookings, cents))
  }), SEEDED)
})

it('counts no booking for more than its amount', () => {
  fc.assert(fc.property(derived, ({ books, rent }) => {
    for (const { id, amountCents } of books.bookings) {
      const shares = rent.periods.flatMap(({ payments }) => payments).filter(({ transactionId }) => transactionId === id)
      expect(shares.filter((share) => share.amountCents * amountCents < 0)).toEqual([])
      expect(Math.abs(sumOf(shares, cents))).toBeLessThanOrEqual(Math.abs(amountCents))
    }
  }), SEEDED)
})

it('shows for each month what its payments add up to, and never more than is due', () => {
  fc.assert(fc.property(derived, ({ rent }) => {
    for (const { paidCents, expectedCents, payments, status } of rent.periods.filter(({ manual }) => !manual)) {
      expect(paidCents).toBe(Math.max(0, sumOf(payments, cents)))
      expect(paidCents).toBeLessThanOrEqual(expectedCents)
      expect(status === 'paid').toBe(paidCents === expectedCents)
    }
  }), SEEDED)
})

it('shows arrears only where the bank data covers the month', () => {
  fc.assert(fc.property(derived, ({ books, rent }) => {
    const { from, to } = books.accounts[0]!.coverage[0]!
    expect(rent.periods.filter(({ arrearsCents, month, deadline }) => arrearsCents > 0 && (from > `${addMonths(month, -1)}-20` || to <= deadline)))
      .toEqual([])
  }), SEEDED)
})

it('divides each payment into parts that add up to it', () => {
  fc.assert(fc.property(derived, ({ books, rent }) => {
    expect(rent.filings.map(({ parts }) => sumOf(parts, cents))).toEqual(books.bookings.map(cents))
  }), SEEDED)
})

it('gives the same result for bookings in another order', () => {
  fc.assert(fc.property(derived, ({ books, filings, rent }) => {
    expect(allocateRent({ ...books, bookings: books.bookings.toReversed() }, filings.toReversed())).toEqual({ ...rent, filings: rent.filings.toReversed() })
  }), SEEDED)
})
