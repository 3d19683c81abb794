import { monthsBetween, yearOf } from '@mietfluss/core/calendar'
import type { ReportLine, YearlyReport } from '@mietfluss/types'
import { formatMoney, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'

const YEARS_LISTED = 10

/** The return for a year is due at the end of the next July, and until then that is the year people look for. */
export const likeliestYear = (today: string): number => yearOf(today) - (today.slice(5) <= '07-31' ? 1 : 0)

export const reportYears = (today: string): number[] => Array.from({ length: YEARS_LISTED }, (_, back) => yearOf(today) - back)

export const isEmptyReport = ({ groups, movedOut }: YearlyReport): boolean =>
  movedOut.length === 0 && groups.every(({ lines }) => lines.length === 0)

/** `January – March, June` */
export const monthRuns = (months: string[]): string => {
  const follows = (earlier?: string, later?: string): boolean => Boolean(earlier && later && monthsBetween(earlier, later) === 1)
  const ends = months.filter((month, index) => !follows(month, months[index + 1]))
  return months.filter((month, index) => !follows(months[index - 1], month))
    .map((start, index) => [...new Set([start, ends[index] ?? start])].map((month) => formatMonth(month, 'name')).join(' – '))
    .join(', ')
}

export interface Caveat {
  kind: 'running' | 'withoutData' | 'toReview' | 'unsplit' | 'unsplitRent' | 'estimated'
  text: string
}

/** What is still open in this report. */
export const caveatsOf = (report: YearlyReport, today: string): Caveat[] => {
  const { year, groups, monthsWithoutData, toReview, unsplitRentCents, estimatedInterestCents } = report
  const unsplitCents = groups.find(({ group }) => group === 'unsplit_loan')?.totalCents ?? 0
  const caveat = (kind: Caveat['kind'], values: Record<string, string | number>): Caveat => ({ kind, text: t(`report.open.${kind}`, values) })
  return [
    year >= yearOf(today) && caveat('running', { year }),
    monthsWithoutData.length > 0 && caveat('withoutData', { months: monthRuns(monthsWithoutData) }),
    toReview.count > 0 && caveat('toReview', { count: toReview.count, amount: formatMoney(toReview.netCents) }),
    unsplitCents !== 0 && caveat('unsplit', { amount: formatMoney(Math.abs(unsplitCents)) }),
    unsplitRentCents > 0 && caveat('unsplitRent', { amount: formatMoney(unsplitRentCents) }),
    estimatedInterestCents !== 0 && caveat('estimated', { amount: formatMoney(Math.abs(estimatedInterestCents)) }),
  ].filter((each) => each !== false)
}

export const marksOf = ({ sample, estimated, taxYear, bookingDate }: ReportLine): string[] => [
  sample && t('common.sample'),
  estimated && t('report.estimated'),
  taxYear !== yearOf(bookingDate) && t('report.countsFor', { year: taxYear }),
].filter((mark) => mark !== false)

export const scopeName = ({ propertyId, properties }: YearlyReport): string =>
  properties.find((property) => property.propertyId === propertyId)?.name ?? t('properties.all')

export const reportFileName = (report: YearlyReport, extension: string): string => {
  const words = ['Mietfluss', t('report.title'), report.year, scopeName(report), report.sample && t('common.sample')]
  return `${words.filter(Boolean).join(' ').replace(/\s+/g, '-')}.${extension}`
}
