import { Category, CategoryReason, SplitReason } from '@mietfluss/types'
import fc from 'fast-check'
import { axisLabel, chartSpan, lastChartMonth, legendOf, scaleOf } from '@/utils/chart'
import { rentHeadline } from '@/utils/propertyWords'
import { explainCategory } from '@/utils/reasons'
import { likeliestYear } from '@/utils/reportWords'
import { divisionOf, evenAmounts, fittingAmount, withSignOf } from '@/utils/shares'
import { amountsOf, filtersForSlice, FLOWS } from '@/utils/slices'
import { changeOf, choicesAfter, withPick } from '@/utils/transactionChoices'
import { dayHeading, feedOf, filterMonths } from '@/utils/transactionFeed'
import { sumFilteredParts } from '@/utils/transactionParts'
import { TODAY } from './support/fakeApi'
import { lease } from './support/landlord'
import { booking, cashFlowFrom, december, hardware, instalment, loan, water } from './support/money'

const seeded = { seed: 7 }

describe('figures', () => {
  const part = fc.record({
    category: fc.constantFrom(...Category.options),
    amountCents: fc.integer({ min: -500_000, max: 500_000 }),
    propertyId: fc.constantFrom('house', 'flat', null),
  })
  const anyBooking = fc.oneof(
    fc.array(part, { minLength: 1, maxLength: 3 }).map((parts) => booking('divided', 0, { parts })),
    part.map(({ amountCents, propertyId }) => booking('unsplit', amountCents, { propertyId, category: 'interest', splitKnown: false })),
  )

  it('equal the sum of the list that they open', () => {
    fc.assert(fc.property(fc.array(anyBooking), fc.constantFrom('house', undefined), fc.constantFrom(...FLOWS), (bookings, propertyId, flow) => {
      const totals = cashFlowFrom(bookings, '2026-12', propertyId)
      const amounts = amountsOf(totals, flow)
      expect(amounts.reduce((sum, { cents }) => sum + cents, 0)).toBe(totals[`${flow}Cents`])
      for (const { slice, cents } of amounts) {
        const filters = { propertyId: propertyId ?? 'any', flow, ...filtersForSlice(slice) }
        const listed = bookings.filter(({ splitKnown }) => String(splitKnown) === (filters.splitKnown ?? 'true'))
        expect(sumFilteredParts(listed, filters)).toBe(cents)
      }
    }), seeded)
  })

  it('give a day no sum while it may be incomplete, or is in another currency', () => {
    const sums = feedOf([{ ...hardware, currency: 'USD' }, water, instalment], {}, true).flatMap((item) => (item.kind === 'day' ? [item.sumCents] : []))
    expect(sums).toEqual([null, -14_861, null])
  })
})

describe('the chart', () => {
  it('has a scale that holds any month in at most six steps', () => {
    fc.assert(fc.property(fc.nat(2e9), fc.nat(2e9), (incomeCents, expenses) => {
      const { stepCents, above, below } = scaleOf([{ incomeCents, expensesCents: -expenses }])
      expect([above * stepCents >= incomeCents, below * stepCents >= expenses, above + below <= 6]).toEqual([true, true, true])
    }), seeded)
    expect(scaleOf([{ incomeCents: 502_000, expensesCents: -365_000 }])).toEqual({ stepCents: 200_000, above: 3, below: 2 })
  })

  it('labels its axis briefly', () => {
    expect([0, 50_000, -150_000, 200_000_000].map(axisLabel)).toEqual(['€0', '€500', '−€1.5k', '€2m'])
  })

  it('goes back twelve months at a time', () => {
    expect(['2027-04', '2027-03', '2026-04', '2026-03'].map((month) => lastChartMonth(month, '2027-03'))).toEqual(['2027-04', '2027-03', '2027-03', '2026-03'])
    expect(chartSpan('2027-03')).toBe('Apr 2026 – Mar 2027')
  })

  it('explains only the slices that it draws', () => {
    expect(legendOf(cashFlowFrom(december).months, false)).toEqual([['rent', 'utilities', 'operating_cost'], ['interest', 'principal', 'unsplit_loan']])
  })
})

describe('corrections', () => {
  const contracts = [lease, loan]

  it('show what a contract brings, without choosing it', () => {
    const edits = withPick(water, {}, contracts, 'contractId', loan.id)
    expect(choicesAfter(water, edits, contracts)).toMatchObject({ category: null, propertyId: 'flat' })
    expect(changeOf(water, edits, false)).toEqual({ contractId: loan.id })
  })

  it('keep a private payment\'s property only if it is picked again', () => {
    expect(choicesAfter(water, { category: 'other' }, contracts).propertyId).toBeNull()
    expect(withPick(water, { category: 'other' }, contracts, 'propertyId', 'house')).toEqual({ category: 'other', propertyId: 'house' })
  })

  it('never turn a split into one category by making a rule of it', () => {
    expect(changeOf(instalment, {}, true)).toEqual({ propertyId: 'flat', contractId: loan.id, applyToSimilar: true })
  })

  it('drop "repair" together with the operating cost', () => {
    expect(changeOf(water, { repair: true, category: 'rent' }, false)).toEqual({ category: 'rent' })
  })
})

describe('parts', () => {
  it('add up when divided evenly', () => {
    fc.assert(fc.property(fc.integer({ min: 50, max: 1e9 }), fc.integer({ min: 2, max: 50 }), (cents, count) => {
      const amounts = evenAmounts(booking('bill', -cents), count)
      expect(amounts.reduce((sum, amount) => sum + amount)).toBe(cents)
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(1)
    }), seeded)
  })

  it('start from the split that a booking has', () => {
    const { shares } = divisionOf(instalment)
    expect(shares.map(({ amountCents }) => amountCents)).toEqual([30_000, 70_000])
    expect(withSignOf(instalment, shares)).toMatchObject(instalment.parts)
  })

  it.each([
    [[null, null], [null, null]],
    [[30_000, NaN], [null, 70_000]],
    [[30_000, 120_000], [null, 70_000]],
    [[30_000, 70_000], [null, null]],
  ])('typed as %j are offered %j', (typed, offered) => {
    const shares = typed.map((amountCents) => ({ amountCents }))
    expect(shares.map((_, index) => fittingAmount(instalment, shares, index))).toEqual(offered)
  })
})

describe('words', () => {
  it('give every reason a sentence of its own', () => {
    const sentences = [
      ...CategoryReason.options.map((category) => explainCategory({ category, evidence: null, split: null })),
      ...SplitReason.options.map((split) => explainCategory({ category: 'keyword', evidence: 'Miete', split })),
    ]
    expect(new Set(sentences).size).toBe(sentences.length)
    expect(sentences.filter((sentence) => !/^[A-Z][^[{]+\.$/.test(sentence))).toEqual([])
  })

  it.each([
    [{ paid: 2, partial: 1, overdue: 2 }, '2 overdue'],
    [{ paid: 2, expected: 1 }, '1 expected'],
    [{ expected: 3 }, 'Expected'],
    [{ paid: 3 }, 'Paid'],
  ])('sum up the rents %j as "%s"', (counts, label) => {
    expect(rentHeadline({ counts: { paid: 0, expected: 0, partial: 0, overdue: 0, ...counts } }).label).toBe(label)
  })

  it('name the year of a day only if it is another', () => {
    expect(['2026-12-09', '2025-12-09'].map((day) => dayHeading(day, TODAY))).toEqual(['Yesterday, 9 December', 'Tue, 9 December 2025'])
  })
})

it('offers every month since the bank data begins', () => {
  const months = filterMonths([{ dataFrom: null }, { dataFrom: '2019-03-14' }], TODAY)
  expect([months[0], months.at(-1)]).toEqual(['2026-12', '2019-03'])
})

it('opens the report on the year whose return is due next', () => {
  expect(['2027-07-31', '2027-08-01'].map(likeliestYear)).toEqual([2026, 2027])
})
