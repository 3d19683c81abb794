import { monthOf } from '@mietfluss/core/calendar'
import type { CashFlow, Totals } from '@mietfluss/types'
import type { UseQueryResult } from '@tanstack/react-query'
import { lastChartMonth } from '@/utils/chart'
import { useRead } from './useRead'
import { useToday } from './useToday'

export const useCashFlow = (month: string, propertyId?: string): UseQueryResult<CashFlow> =>
  useRead('getCashFlow', { query: { month, propertyId } })

/** The chart's twelve months around a month. They hold that month's totals, so moving between them needs no request. */
export const useTwelveMonths = (month: string, propertyId?: string): { query: UseQueryResult<CashFlow>, totals?: Totals } => {
  const query = useCashFlow(lastChartMonth(month, monthOf(useToday())), propertyId)
  return { query, totals: query.data?.months.find((each) => each.month === month) }
}
