import { memoised } from '@mietfluss/core/collections'
import { formatReportScope, formatReportTitle } from '@mietfluss/core/report/naming'
import { listLineRemarks } from '@mietfluss/core/report/notes'
import type { ReportLine, ReportSection } from '@mietfluss/types'
import Papa from 'papaparse'
import { formats } from '../lang/formats'
import { reportTexts } from '../lang/report'
import { type Edition, type Figure, listNotes, oneLine, overviewOf, propertyNamesOf, reconciliationOf } from './content'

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
export const renderReportCsv = (edition: Edition): string => {
  const { report, language, today } = edition
  const texts = reportTexts[language]
  const { taxYear, property, section, group, date, counterparty, remittance, amount, marks } = texts.columns
  const propertyNames = propertyNamesOf(edition)
  const formatName = memoised(asText)
  const formatDay = memoised(formats.de.shortDay)
  const lineRow = (line: ReportLine, inSection: ReportSection): unknown[] => [
    line.taxYear,
    formatName(propertyNames.get(line.propertyId)),
    texts.sections[inSection],
    texts.groups[line.group],
    formatDay(line.bookingDate),
    formatName(line.counterparty),
    asText(line.remittance),
    asNumber(line.amountCents),
    listLineRemarks(line, language).join(', '),
  ]
  const figureRow = ({ label, cents }: Figure): string[] => [label, asNumber(cents)]
  const movedRow = (line: ReportLine): string[] => {
    const facts = [formatDay(line.bookingDate), texts.groups[line.group], line.counterparty ?? [], listLineRemarks(line, language)]
    return figureRow({ label: oneLine(facts.flat().join(' · ')), cents: line.amountCents })
  }

  const rows = [
    [taxYear, property, section, group, date, counterparty, remittance, amount, marks],
    ...report.groups.flatMap((each) => each.lines.map((line) => lineRow(line, each.section))),
    [],
    [`${formatReportTitle(report, language)} · ${formatReportScope(report, language)} · ${texts.madeOn(formats[language].day(today))}`],
    ...report.sample ? [[texts.sampleWarning]] : [],
    ...overviewOf(edition).map(figureRow),
    [],
    [texts.reconciliation],
    ...reconciliationOf(edition).map(figureRow),
    [],
    ...report.movedOut.length > 0 ? [[texts.movedOut(report.year)], ...report.movedOut.map(movedRow), []] : [],
    [texts.notesHeading],
    ...listNotes(edition).map((note) => [note]),
  ]
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: ';' })}\r\n`
}
