import { Category } from '@mietfluss/types'
import fc from 'fast-check'
import type { Booking, Filing } from '../../src'
import { addDays } from '../../src/calendar'
import { sumOf } from '../../src/money'
import type { ReportBooks } from '../../src/report/ReportBooks'
import { yearlyReport } from '../../src/report/yearlyReport'
import { accountWith, filingWith, leaseWith, paid } from '../rent/rentBooks'

const contracts = [
  leaseWith(),
  leaseWith({ id: 'due15', dueDay: 15 }),
  leaseWith({ id: 'due28', dueDay: 28 }),
  leaseWith({ id: 'loan', type: 'loan', dueDay: 28 }),
  leaseWith({ id: 'fee', type: 'maintenance_fee', dueDay: 1 }),
]
const main = { ...accountWith('main', ['2025-01-01', '2027-12-31']), sample: false }
const filed = (booking: Booking, fields: Partial<Filing> = {}) => ({ booking, filing: filingWith(booking, fields) })
const buildBooks = (all: ReportBooks['filed'], fields: Partial<ReportBooks> = {}): ReportBooks => ({
  today: '2027-06-01',
  accounts: [main, { ...main, id: 'francs', currency: 'CHF' }],
  properties: [{ id: 'flat', name: 'Flat' }, { id: 'house', name: 'House' }],
  contracts,
  filed: all,
  ...fields,
})
const cost = { category: 'operating_cost', contractId: null, role: null } as const
const loan = { category: 'interest', contractId: 'loan' } as const
const fee = { category: 'maintenance_fee', contractId: 'fee' } as const
const rentFor = (month: string, contractId = 'lease') => ({ contractId, rentMonths: [{ month, amountCents: 95000 }] })

describe('the ten-day rule', () => {
  it.each<[string, Booking, Partial<Filing>, number]>([
    ['January\'s rent paid on 22 December', paid('2026-12-22', 950), rentFor('2027-01'), 2027],
    ['January\'s rent paid on 21 December', paid('2026-12-21', 950), rentFor('2027-01'), 2026],
    ['January\'s rent, due on the 15th, paid on 28 December', paid('2026-12-28', 950), rentFor('2027-01', 'due15'), 2026],
    ['December\'s rent, due on the 3rd, paid on 5 January', paid('2027-01-05', 950), rentFor('2026-12'), 2027],
    ['December\'s rent, due on the 28th, paid on 10 January', paid('2027-01-10', 950), rentFor('2026-12', 'due28'), 2026],
    ['December\'s rent, due on the 28th, paid on 11 January', paid('2027-01-11', 950), rentFor('2026-12', 'due28'), 2027],
    ['a suggested lease\'s rent paid on 29 December', paid('2026-12-29', 950), {}, 2027],
    ['a suggested lease\'s rent for November paid on 29 December', paid('2026-12-29', 950, 'Miete November'), {}, 2026],
    ['December\'s instalment booked on 4 January', paid('2027-01-04', -700, ''), loan, 2026],
    ['the last quarter\'s interest booked on 4 January', paid('2027-01-04', -700, 'Für 01.10.2026 - 30.12.2026'), loan, 2026],
    ['January\'s fee paid on 30 December', paid('2026-12-30', -300, 'Hausgeld'), fee, 2027],
    ['December\'s fee, due on the 1st, paid on 5 January', paid('2027-01-05', -300, 'Hausgeld 12/2026'), fee, 2027],
    ['a special levy paid on 30 December', paid('2026-12-30', -900, ''), { ...fee, role: 'extra' }, 2026],
    ['December\'s water collected on 5 January', paid('2027-01-05', -80, 'Abschlag 12/2026', { mandateId: 'M1' }), cost, 2026],
    ['December\'s repair collected on 5 January', paid('2027-01-05', -80, 'Dach 12/2026', { mandateId: 'M1' }), { ...cost, repair: true }, 2027],
  ])('counts %s', (_, booking, fields, taxYear) => {
    const years = [2026, 2027].filter((year) => yearlyReport(buildBooks([filed(booking, fields)]), year, null).surplusCents === booking.amountCents)
    expect(years).toEqual([taxYear])
  })

  it('moves only January\'s share of a payment for two months, and lists it', () => {
    const books = buildBooks([filed(paid('2026-12-28', 1900), {
      parts: [{ category: 'rent', amountCents: 160000 }, { category: 'utilities', amountCents: 30000 }],
      rentMonths: [{ month: '2026-12', amountCents: 95000 }, { month: '2027-01', amountCents: 95000 }],
    })])
    const moved = [{ group: 'base_rent', amountCents: 80000 }, { group: 'utilities', amountCents: 15000 }]
    expect(yearlyReport(books, 2026, null)).toMatchObject({ incomeCents: 95000, movedOut: moved, reconciliation: { cashFlowCents: 190000 } })
    expect(yearlyReport(books, 2027, null)).toMatchObject({ incomeCents: 95000, movedIn: moved, reconciliation: { cashFlowCents: 0 } })
  })
})

it('groups as Anlage V does, and keeps principal and unsplit instalments out of the result', () => {
  const report = yearlyReport(buildBooks([
    filed(paid('2026-03-02', 950), { parts: [{ category: 'rent', amountCents: 80000 }, { category: 'utilities', amountCents: 15000 }] }),
    filed(paid('2026-03-03', -40), { category: 'utilities', role: 'extra' }),
    filed(paid('2026-03-04', -120), { ...cost, repair: true }),
    filed(paid('2026-03-05', -300), {
      ...cost,
      parts: [
        { category: 'operating_cost', amountCents: -10000, propertyId: 'flat' },
        { category: 'operating_cost', amountCents: -20000, propertyId: 'house' },
      ],
    }),
    filed(paid('2026-03-30', -1000), {
      parts: [{ category: 'interest', amountCents: -30000 }, { category: 'principal', amountCents: -70000 }],
      reason: { category: 'contract_iban', evidence: null, property: 'contract', split: 'annuity' },
    }),
    filed(paid('2026-03-31', -500), { category: 'interest', splitKnown: false }),
    filed(paid('2026-04-01', -60), { ...cost, propertyId: null, toReview: true }),
    filed(paid('2026-04-02', 950, 'Miete', { accountId: 'francs' })),
  ]), 2026, 'flat')

  expect(Object.fromEntries(report.groups.filter(({ lines }) => lines.length > 0).map(({ group, totalCents }) => [group, totalCents / 100])))
    .toEqual({ base_rent: 800, utilities: 110, interest: -300, repairs: -120, operating_costs: -100, principal: -700, unsplit_loan: -500 })
  expect(report).toMatchObject({ surplusCents: 39000, estimatedInterestCents: -30000, toReview: { count: 1, netCents: -6000 }, sample: false })
})

it('says how much base rent may hide utilities', () => {
  const leases = [null, 0].map((utilitiesCents) =>
    leaseWith({ id: String(utilitiesCents), terms: [{ from: '2026-01', baseRentCents: 95000, utilitiesCents }] }))
  const rents = leases.map(({ id }, index) => filed(paid(`2026-03-0${index + 1}`, 950), { contractId: id }))
  expect(yearlyReport(buildBooks(rents, { contracts: leases }), 2026, null)).toMatchObject({ incomeCents: 190000, unsplitRentCents: 95000 })
})

it('names the past months that an account in use does not cover', () => {
  const accounts = [{ ...accountWith('main', ['2026-01-02', '2026-03-31'], ['2026-05-11', '2026-08-14']), sample: false }, { ...main, id: 'private' }]
  const books = buildBooks([filed(paid('2026-03-02', 950))], { accounts, today: '2026-08-17' })
  expect(yearlyReport(books, 2026, null).monthsWithoutData).toEqual(['2026-04', '2026-05'])
})

describe('any books', () => {
  const SEEDED = { seed: 11, numRuns: 200 }
  const property = fc.constantFrom('flat', 'house', null)
  const anyBooks = fc.array(fc.record({
    day: fc.tuple(fc.constantFrom('2025-12-15', '2026-06-01', '2026-12-15'), fc.nat(30)).map(([from, days]) => addDays(from, days)),
    accountId: fc.constantFrom('main', 'main', 'francs', null),
    sign: fc.constantFrom(1, -1),
    parts: fc.array(
      fc.record({ category: fc.constantFrom(...Category.options), amountCents: fc.integer({ min: 1, max: 200000 }), propertyId: property }, {
        requiredKeys: ['category', 'amountCents'],
      }),
      { minLength: 1, maxLength: 3 },
    ),
    propertyId: property,
    contractId: fc.constantFrom(null, ...contracts.map(({ id }) => id)),
    month: fc.constantFrom(undefined, '2025-12', '2026-01', '2026-12', '2027-01'),
    splitKnown: fc.boolean(),
  }), { maxLength: 25 }).map((rows) => buildBooks(rows.map(({ day, accountId, sign, month, ...fields }, index) => {
    const parts = fields.parts.map((part) => ({ ...part, amountCents: sign * part.amountCents }))
    const amountCents = sumOf(parts, (part) => part.amountCents)
    const rentMonths = month && [{ month, amountCents: Math.trunc(amountCents / 3) }]
    return filed(paid(day, 0, '', { id: String(index), accountId, amountCents }), { ...fields, parts, rentMonths })
  })))

  it('reconcile with the cash flow to the cent', () => {
    fc.assert(fc.property(anyBooks, property, (books, propertyId) => {
      const { surplusCents, reconciliation: { apartCents, movedInCents, movedOutCents, cashFlowCents } } = yearlyReport(books, 2026, propertyId)
      expect(surplusCents + apartCents - movedInCents + movedOutCents).toBe(cashFlowCents)
    }), SEEDED)
  })

  it('count each cent in exactly one year and one property', () => {
    fc.assert(fc.property(anyBooks, (books) => {
      const reports = [2025, 2026, 2027].map((year) => yearlyReport(books, year, null))
      expect(sumOf(reports, ({ properties, reconciliation }) => sumOf(properties, (each) => each.surplusCents) + reconciliation.apartCents))
        .toBe(sumOf(reports, ({ reconciliation }) => reconciliation.cashFlowCents))
    }), SEEDED)
  })
})
