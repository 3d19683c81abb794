import { CATEGORIES, type Category, type Totals } from '@mietfluss/types'
import type { Booking, Books } from '../books'
import { monthFromNumber, monthNumber } from '../calendar'
import { memoised } from '../collections'
import type { Filing, MonthTotals } from '../derived'
import { getPartPropertyId } from '../parts'

type FiledParts = Pick<Filing, 'propertyId' | 'parts' | 'splitKnown'>

const FIGURES = ['incomeCents', 'expensesCents', 'netCents', 'unsplitLoanCents', 'unsplitLoanIncomeCents', 'count'] as const

const createCategoryTotals = (): Record<Category, number> =>
  ({ rent: 0, utilities: 0, maintenance_fee: 0, operating_cost: 0, interest: 0, principal: 0, other: 0, unassigned: 0 })

const createTotals = (): Totals => ({
  incomeCents: 0,
  expensesCents: 0,
  netCents: 0,
  byCategory: createCategoryTotals(),
  incomeByCategory: createCategoryTotals(),
  unsplitLoanCents: 0,
  unsplitLoanIncomeCents: 0,
  count: 0,
})

export const addTotals = (all: Totals[]): Totals => {
  const sum = createTotals()
  for (const totals of all) {
    for (const figure of FIGURES) {
      sum[figure] += totals[figure]
    }
    for (const category of CATEGORIES) {
      sum.byCategory[category] += totals.byCategory[category]
      sum.incomeByCategory[category] += totals.incomeByCategory[category]
    }
  }
  return sum
}

const addFiling = (filing: FiledParts, selectTotals: (propertyId: string | null) => Totals): void => {
  const { parts, splitKnown } = filing
  for (const part of parts) {
    const { category, amountCents } = part
    const totals = selectTotals(getPartPropertyId(part, filing))
    const incomeCents = Math.max(amountCents, 0)
    const isFirstOfProperty = parts.find((other) => other.propertyId === part.propertyId) === part
    totals.count += isFirstOfProperty ? 1 : 0
    totals.netCents += amountCents
    totals.incomeCents += incomeCents
    totals.expensesCents += amountCents - incomeCents
    totals.byCategory[category] += amountCents
    totals.incomeByCategory[category] += incomeCents
    totals.unsplitLoanCents += splitKnown ? 0 : amountCents
    totals.unsplitLoanIncomeCents += splitKnown ? 0 : incomeCents
  }
}

/** The cash flow of each month and property, leaving out accounts in other currencies. */
export const totalByMonth = (books: Pick<Books, 'accounts'> & { bookings: Pick<Booking, 'accountId' | 'bookingDate'>[] }, filings: FiledParts[]): MonthTotals[] => {
  const foreignIds: (string | null)[] = books.accounts.filter(({ currency }) => currency !== 'EUR').map(({ id }) => id)
  const rows: { month: number, propertyId: string | null, totals: Totals }[] = []
  const selectMonth = memoised((month: number) => memoised((propertyId: string | null) => {
    const totals = createTotals()
    rows.push({ month, propertyId, totals })
    return totals
  }))
  books.bookings.forEach(({ accountId, bookingDate }, index) => {
    const filing = filings[index]
    if (filing && !foreignIds.includes(accountId)) {
      addFiling(filing, selectMonth(monthNumber(bookingDate)))
    }
  })
  return rows.sort((a, b) => a.month - b.month || (a.propertyId ?? '').localeCompare(b.propertyId ?? ''))
    .map(({ month, propertyId, totals }) => ({ month: monthFromNumber(month), propertyId, ...totals }))
}
