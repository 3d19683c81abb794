import type { Language, ReportLine, YearlyReport } from '@mietfluss/types'
import { yearOf } from '../calendar'
import { noteTexts } from './noteTexts'

export interface Caveat {
  kind: keyof typeof noteTexts.en.caveats
  text: string
}

interface Locale {
  language: Language
  formatMoney: (cents: number) => string
  formatMonths: (months: string[]) => string
}

/** Lists the reasons why the figures of `report` may be incomplete or may still change. */
export const listCaveats = (report: YearlyReport, today: string, { language, formatMoney, formatMonths }: Locale): Caveat[] => {
  const texts = noteTexts[language].caveats
  const { year, groups, monthsWithoutData, toReview, unsplitRentCents, estimatedInterestCents } = report
  const unsplitLoanCents = groups.find(({ group }) => group === 'unsplit_loan')?.totalCents ?? 0
  const caveats: Caveat[] = []
  if (year >= yearOf(today)) {
    caveats.push({ kind: 'running', text: texts.running(year) })
  }
  if (monthsWithoutData.length > 0) {
    caveats.push({ kind: 'withoutData', text: texts.withoutData(formatMonths(monthsWithoutData)) })
  }
  if (toReview.count > 0) {
    caveats.push({ kind: 'toReview', text: texts.toReview(toReview.count, formatMoney(toReview.netCents)) })
  }
  if (unsplitLoanCents !== 0) {
    caveats.push({ kind: 'unsplitLoan', text: texts.unsplitLoan(formatMoney(Math.abs(unsplitLoanCents))) })
  }
  if (unsplitRentCents > 0) {
    caveats.push({ kind: 'unsplitRent', text: texts.unsplitRent(formatMoney(unsplitRentCents)) })
  }
  if (estimatedInterestCents !== 0) {
    caveats.push({ kind: 'estimated', text: texts.estimated(formatMoney(Math.abs(estimatedInterestCents))) })
  }
  return caveats
}

export const listLineRemarks = ({ sample, estimated, taxYear, bookingDate }: ReportLine, language: Language): string[] => {
  const texts = noteTexts[language].remarks
  const isMoved = taxYear !== yearOf(bookingDate)
  return [sample && texts.sample, estimated && texts.estimated, isMoved && texts.moved(taxYear)].filter((remark) => remark !== false)
}
