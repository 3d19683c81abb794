import type { CashFlow } from '@mietfluss/types'
import { addMonths, monthRange } from '../calendar'
import type { MonthTotals } from '../derived'
import { addTotals } from './totals'

/** The twelve months that the chart shows beside a month. */
const chartMonths = (month: string): string[] => monthRange(addMonths(month, -11), month)

/** The figures of one property or, without one, of the portfolio: the sum over all properties. */
export const cashFlowOf = (totals: MonthTotals[], month: string, propertyId?: string): Omit<CashFlow, 'toReviewCount' | 'otherCurrencies' | 'sample'> => {
  const shown = totals.filter((row): row is MonthTotals & { propertyId: string } =>
    (propertyId ? row.propertyId === propertyId : row.propertyId !== null))
  const properties = shown.filter((row) => row.month === month)
  return {
    month,
    ...addTotals(properties),
    months: chartMonths(month).map((each) => ({ month: each, ...addTotals(shown.filter((row) => row.month === each)) })),
    properties: properties.map(({ month, ...figures }) => figures),
    withoutProperty: addTotals(totals.filter((row) => row.month === month && row.propertyId === null)),
  }
}
