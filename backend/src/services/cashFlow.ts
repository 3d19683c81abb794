import { addMonths, monthOf } from '@mietfluss/core/calendar'
import { cashFlowOf } from '@mietfluss/core/cash-flow/cashFlow'
import type { CashFlow, CashFlowQuery } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import { namedProperty } from './references'

export const getCashFlow = async (owner: Owner, { month = monthOf(owner.context.clock.today()), propertyId }: CashFlowQuery): Promise<CashFlow> => {
  const [rows, head] = await Promise.all([
    owner.monthTotals.find({ key: { $gt: addMonths(month, -12), $lte: month } }),
    owner.head.findOne(),
    namedProperty(owner, propertyId),
  ])
  const { toReviewCount = 0, otherCurrencies = [], sample = false } = head?.summary ?? {}
  return { ...cashFlowOf(rows.flatMap(({ value }) => value), month, propertyId), toReviewCount, otherCurrencies, sample }
}
