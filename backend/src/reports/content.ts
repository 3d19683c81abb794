import { yearOf } from '@mietfluss/core/calendar'
import { type Language, type ReportLine, ReportSection, type YearlyReport } from '@mietfluss/types'
import { formats } from '../lang/formats'
import { reportTexts } from '../lang/report'

/** A report as one reader gets it. */
export interface Edition {
  report: YearlyReport
  language: Language
  today: string
}

export interface Figure {
  label: string
  cents: number
  /** A sum of other figures. */
  strong?: boolean
}

export const oneLine = (text: string): string => text.replace(/[\s\p{C}]+/gu, ' ').trim()

export const scopeOf = ({ report, language }: Edition): string =>
  report.properties.find(({ propertyId }) => propertyId === report.propertyId)?.name ?? reportTexts[language].portfolio

export const propertyNamesOf = ({ report }: Edition): Map<string, string> =>
  new Map(report.properties.map(({ propertyId, name }) => [propertyId, name]))

/** Without its extension. */
export const fileNameOf = (edition: Edition): string => {
  const texts = reportTexts[edition.language]
  return ['Mietfluss', texts.title(edition.report.year), scopeOf(edition), edition.report.sample ? texts.marks.sample : '']
    .flatMap((part) => part.match(/[\p{L}\p{N}]+/gu) ?? []).join('-')
}

/** Each section's sum, followed by its groups. What the tax form asks for is listed even if it is nothing. */
export const overviewOf = ({ report, language }: Edition): Figure[] => {
  const texts = reportTexts[language]
  const totals = { income: report.incomeCents, expenses: report.expensesCents, apart: report.reconciliation.apartCents }
  return ReportSection.options.flatMap((section) => {
    const groups = report.groups.filter((group) => group.section === section && (section !== 'apart' || group.lines.length > 0))
    return [
      ...section === 'apart' ? [{ label: texts.surplus, cents: report.surplusCents, strong: true }] : [],
      ...groups.length > 0 ? [{ label: texts.sections[section], cents: totals[section], strong: true }] : [],
      ...groups.map(({ group, totalCents }) => ({ label: texts.groups[group], cents: totalCents })),
    ]
  })
}

/** The figures above the last add up to it. */
export const reconciliationOf = ({ report: { year, surplusCents, reconciliation }, language }: Edition): Figure[] => {
  const texts = reportTexts[language]
  return [
    { label: texts.surplus, cents: surplusCents },
    { label: texts.sections.apart, cents: reconciliation.apartCents },
    { label: `${texts.less}: ${texts.movedIn(year)}`, cents: -reconciliation.movedInCents },
    { label: `${texts.plus}: ${texts.movedOut(year)}`, cents: reconciliation.movedOutCents },
    { label: texts.cashFlow(year), cents: reconciliation.cashFlowCents, strong: true },
  ]
}

/** What is open in this report, then what holds for every one. */
export const notesOf = ({ report, language, today }: Edition): string[] => {
  const { notes } = reportTexts[language]
  const { money, monthName, list } = formats[language]
  const { year, monthsWithoutData, toReview, estimatedInterestCents, unsplitRentCents } = report
  const unsplitLoanCents = report.groups.find(({ group }) => group === 'unsplit_loan')?.totalCents ?? 0
  return [
    year >= yearOf(today) && notes.running(year),
    monthsWithoutData.length > 0 && notes.withoutData(list(monthsWithoutData.map(monthName))),
    toReview.count > 0 && notes.toReview(toReview.count, money(toReview.netCents)),
    unsplitLoanCents !== 0 && notes.unsplitLoan(money(Math.abs(unsplitLoanCents))),
    unsplitRentCents > 0 && notes.unsplitRent(money(unsplitRentCents)),
    estimatedInterestCents !== 0 && notes.estimated(money(Math.abs(estimatedInterestCents))),
    notes.unknowable,
    notes.tenDays,
    notes.noAdvice,
  ].filter((note) => note !== false)
}

export const marksOf = ({ sample, estimated, taxYear, bookingDate }: ReportLine, language: Language): string[] => {
  const { marks } = reportTexts[language]
  return [sample && marks.sample, estimated && marks.estimated, taxYear !== yearOf(bookingDate) && marks.moved(taxYear)]
    .filter((mark) => mark !== false)
}
