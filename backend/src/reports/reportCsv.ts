import type { ReportLine } from '@mietfluss/types'
import Papa from 'papaparse'
import { formats } from '../lang/formats'
import { reportTexts } from '../lang/report'
import { type Edition, type Figure, marksOf, notesOf, oneLine, overviewOf, propertyNamesOf, reconciliationOf, scopeOf } from './content'

/** An apostrophe keeps a spreadsheet from running a text as a formula, or reading it as a number or a date. */
const asText = (text: string | null | undefined): string => {
  const line = oneLine(text ?? '')
  return /^[=+\-@]|^[\d\s.,:/e+-]+$/i.test(line.normalize('NFKC')) ? `'${line}` : line
}

const asNumber = (cents: number): string => (cents / 100).toFixed(2).replace('.', ',')

/**
 * The bookings as one table, with the sums and notes below it, outside its amount column. In either language, separators,
 * numbers and dates are those of German Excel, which needs the byte order mark to read UTF-8.
 */
export const reportCsv = (edition: Edition): string => {
  const { report, language, today } = edition
  const texts = reportTexts[language]
  const { taxYear, property, section, group, date, counterparty, remittance, amount, marks } = texts.columns
  const propertyNames = propertyNamesOf(edition)
  const sectionNames = new Map(report.groups.map((each) => [each.group, texts.sections[each.section]]))
  const lineRow = (line: ReportLine): unknown[] => [
    line.taxYear,
    asText(propertyNames.get(line.propertyId)),
    sectionNames.get(line.group),
    texts.groups[line.group],
    formats.de.shortDay(line.bookingDate),
    asText(line.counterparty),
    asText(line.remittance),
    asNumber(line.amountCents),
    marksOf(line, language).join(', '),
  ]
  const figureRow = ({ label, cents }: Figure): string[] => [label, asNumber(cents)]

  const rows = [
    [taxYear, property, section, group, date, counterparty, remittance, amount, marks],
    ...[...report.groups.flatMap(({ lines }) => lines), ...report.movedOut].map(lineRow),
    [],
    [`${texts.title(report.year)} · ${scopeOf(edition)} · ${texts.madeOn(formats[language].day(today))}`],
    ...report.sample ? [[texts.sampleWarning]] : [],
    ...overviewOf(edition).map(figureRow),
    [],
    [texts.reconciliation],
    ...reconciliationOf(edition).map(figureRow),
    [],
    [texts.notesHeading],
    ...notesOf(edition).map((note) => [note]),
  ]
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: ';' })}\r\n`
}
