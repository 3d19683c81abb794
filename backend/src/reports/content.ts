import { listCaveats } from '@mietfluss/core/report/notes'
import { noteTexts } from '@mietfluss/core/report/noteTexts'
import { type Language, REPORT_SECTIONS, type YearlyReport } from '@mietfluss/types'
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

export const propertyNamesOf = ({ report }: Edition): Map<string, string> =>
  new Map(report.properties.map(({ propertyId, name }) => [propertyId, name]))

/** Each section's sum, followed by its groups. What the tax form asks for is listed even if it is nothing. */
export const overviewOf = ({ report, language }: Edition): Figure[] => {
  const texts = reportTexts[language]
  const totals = { income: report.incomeCents, expenses: report.expensesCents, apart: report.reconciliation.apartCents }
  return REPORT_SECTIONS.flatMap((section) => {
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

/** Lists the report's caveats, followed by the notes that apply to every report. */
export const listNotes = ({ report, language, today }: Edition): string[] => {
  const { money, monthName, list } = formats[language]
  const caveats = listCaveats(report, today, { language, formatMoney: money, formatMonths: (months) => list(months.map(monthName)) })
  return [...caveats.map(({ text }) => text), ...noteTexts[language].general]
}
