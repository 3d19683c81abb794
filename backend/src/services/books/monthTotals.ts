import type { MonthTotals } from '@mietfluss/core'
import { addTotals } from '@mietfluss/core/cash-flow/totals'
import { groupBy } from '@mietfluss/core/collections'

/** The `propertyId` of a month's sum over all properties. With it, the chart needs one entry per month instead of one per property. */
export const PORTFOLIO_ID = 'portfolio'

export const groupMonthTotals = (totals: MonthTotals[]): Map<string, MonthTotals[]> => {
  const totalsByMonth = groupBy(totals, ({ month }) => month)
  for (const [month, entries] of totalsByMonth) {
    entries.push({ month, propertyId: PORTFOLIO_ID, ...addTotals(entries.filter(({ propertyId }) => propertyId !== null)) })
  }
  return totalsByMonth
}
