import { CATEGORIES, type Category, type Totals } from '@mietfluss/types'
import type { Booking, Books } from '../books'
import { monthFromNumber, monthNumber } from '../calendar'
import { memoised } from '../collections'
import type { Filing, MonthTotals } from '../derived'

const FIGURES = ['incomeCents', 'expensesCents', 'netCents', 'unsplitLoanCents', 'unsplitLoanIncomeCents', 'count'] as const
const NOTHING = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<Category, number>

const createTotals = (): Totals => ({
  incomeCents: 0,
  expensesCents: 0,
  netCents: 0,
  byCategory: { ...NOTHING },
  incomeByCategory: { ...NOTHING },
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

const enter = (totals: Totals, category: Category, cents: number, splitKnown: boolean): void => {
  const income = Math.max(cents, 0)
  totals.netCents += cents
  totals.incomeCents += income
  totals.expensesCents += cents - income
  totals.byCategory[category] += cents
  totals.incomeByCategory[category] += income
  if (!splitKnown) {
    totals.unsplitLoanCents += cents
    totals.unsplitLoanIncomeCents += income
  }
}

/** The cash flow of each month and property, leaving out accounts in other currencies. */
export const totalByMonth = (
  books: Pick<Books, 'accounts'> & { bookings: Pick<Booking, 'accountId' | 'bookingDate'>[] },
  filings: Pick<Filing, 'propertyId' | 'parts' | 'splitKnown'>[],
): MonthTotals[] => {
  const foreignIds: (string | null)[] = books.accounts.filter(({ currency }) => currency !== 'EUR').map(({ id }) => id)
  const rows: MonthTotals[] = []
  const selectMonth = memoised((month: number) => memoised((propertyId: string | null) => {
    const row = { month: monthFromNumber(month), propertyId, ...createTotals() }
    rows.push(row)
    return row
  }))

  books.bookings.forEach(({ accountId, bookingDate }, index) => {
    const filing = filings[index]
    if (!filing || foreignIds.includes(accountId)) {
      return
    }
    const selectRow = selectMonth(monthNumber(bookingDate))
    for (const part of filing.parts) {
      const { category, amountCents, propertyId = filing.propertyId } = part
      const row = selectRow(propertyId)
      enter(row, category, amountCents, filing.splitKnown)
      const isFirstOfProperty = filing.parts.find((other) => other.propertyId === part.propertyId) === part
      row.count += isFirstOfProperty ? 1 : 0
    }
  })
  return rows.sort((a, b) => a.month.localeCompare(b.month) || (a.propertyId ?? '').localeCompare(b.propertyId ?? ''))
}
