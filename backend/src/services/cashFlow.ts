import { addMonths, monthOf } from '@mietfluss/core/calendar'
import { cashFlowOf } from '@mietfluss/core/cash-flow/cashFlow'
import type { CashFlow, CashFlowQuery } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import { PORTFOLIO_ID } from './books/monthTotals'
import { namedProperty } from './references'

export const getCashFlow = async (owner: Owner, { month = monthOf(owner.context.clock.today()), propertyId }: CashFlowQuery): Promise<CashFlow> => {
  const [selectedMonth, earlierMonths, head] = await Promise.all([
    owner.monthTotals.findOne({ key: month }),
    owner.monthTotals.find(
      { key: { $gt: addMonths(month, -12), $lt: month } },
      { projection: { _id: 0, value: { $elemMatch: { propertyId: propertyId ?? PORTFOLIO_ID } } } },
    ),
    owner.head.findOne({}, { projection: { 'summary.toReviewCount': 1, 'summary.otherCurrencies': 1, 'summary.sample': 1 } }),
    namedProperty(owner, propertyId),
  ])
  const totals = [
    // The projection omits `value` if no entry matches.
    ...earlierMonths.flatMap(({ value = [] }) => value),
    ...selectedMonth?.value.filter((entry) => entry.propertyId !== PORTFOLIO_ID) ?? [],
  ]
  const { toReviewCount = 0, otherCurrencies = [], sample = false } = head?.summary ?? {}
  return { ...cashFlowOf(totals, month, propertyId), toReviewCount, otherCurrencies, sample }
}
