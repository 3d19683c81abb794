import { monthsBetween, yearOf } from '@mietfluss/core/calendar'
import type { YearlyReport } from '@mietfluss/types'
import { formatMonth } from '@/lang/format'

const YEARS_LISTED = 10

/** The return for a year is due at the end of the next July, and until then that is the year people look for. */
export const likeliestYear = (today: string): number => yearOf(today) - (today.slice(5) <= '07-31' ? 1 : 0)

export const reportYears = (today: string): number[] => Array.from({ length: YEARS_LISTED }, (_, back) => yearOf(today) - back)

export const isEmptyReport = ({ groups, movedOut }: YearlyReport): boolean =>
  movedOut.length === 0 && groups.every(({ lines }) => lines.length === 0)

/** `January – March, June` */
export const formatMonthRanges = (months: string[]): string => {
  const follows = (earlier?: string, later?: string): boolean => Boolean(earlier && later && monthsBetween(earlier, later) === 1)
  const ends = months.filter((month, index) => !follows(month, months[index + 1]))
  return months.filter((month, index) => !follows(months[index - 1], month))
    .map((start, index) => [...new Set([start, ends[index] ?? start])].map((month) => formatMonth(month, 'name')).join(' – '))
    .join(', ')
}
