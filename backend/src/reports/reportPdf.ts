import { sumOf } from '@mietfluss/core/money'
import { listLineRemarks } from '@mietfluss/core/report/notes'
import { noteTexts } from '@mietfluss/core/report/noteTexts'
import type { ReportLine } from '@mietfluss/types'
import { formats } from '../lang/formats'
import { reportTexts } from '../lang/report'
import { type Edition, type Figure, listNotes, oneLine, overviewOf, propertyNamesOf, reconciliationOf, scopeOf } from './content'
import { Sheet, type TextStyle, WIDTH } from './Sheet'

const PADDING = 8
const ROW = 18
const HEADING = 40
const AMOUNT_WIDTH = 88

/** The style of an amount in a column, counted from the right. */
const amountColumn = (fromRight = 0): TextStyle =>
  ({ x: WIDTH - PADDING - AMOUNT_WIDTH * (fromRight + 1), y: 4, width: AMOUNT_WIDTH, align: 'right' })

/** A heading stays on one page with `keepWith` points of what follows. */
const drawHeading = (sheet: Sheet, heading: string, keepWith: number): void => {
  sheet.moveDown(sheet.makeRoom(HEADING + keepWith) ? 0 : HEADING / 2)
  sheet.write(heading, { size: 11.5, strong: true })
  sheet.moveDown(HEADING / 2)
}

const drawTitle = (sheet: Sheet, edition: Edition): void => {
  const { report, language, today } = edition
  const texts = reportTexts[language]
  sheet.logo(42)
  sheet.write(texts.title(report.year), { x: 54, size: 20, strong: true })
  sheet.write(texts.madeOn(formats[language].day(today)), { y: 10, colour: 'muted', align: 'right' })
  sheet.write(scopeOf(edition), { x: 54, y: 27, size: 11, colour: 'muted', maxLines: 1 })
  sheet.moveDown(58)

  if (report.sample) {
    const style: TextStyle = { x: 10, y: 7, width: WIDTH - 20, strong: true, colour: 'warning' }
    const height = sheet.heightOf(texts.sampleWarning, style) + 13
    sheet.panel('warningTint', height)
    sheet.write(texts.sampleWarning, style)
    sheet.moveDown(height + PADDING)
  }

  const tiles: Figure[] = [
    { label: texts.sections.income, cents: report.incomeCents },
    { label: texts.sections.expenses, cents: report.expensesCents },
    { label: texts.surplus, cents: report.surplusCents, strong: true },
  ]
  const width = (WIDTH - 2 * PADDING) / tiles.length
  for (const [index, { label, cents, strong }] of tiles.entries()) {
    const x = index * (width + PADDING)
    sheet.panel(strong ? 'primaryTint' : 'panel', 52, x, width)
    sheet.write(label, { x: x + 10, y: 10, size: 8.5, colour: 'muted' })
    sheet.write(formats[language].money(cents), { x: x + 10, y: 24, size: 14.5, strong: true, colour: strong ? 'primary' : 'text' })
  }
  sheet.moveDown(52)
}

const drawFigures = (sheet: Sheet, { language }: Edition, heading: string, figures: Figure[]): void => {
  drawHeading(sheet, heading, figures.length * ROW)
  for (const { label, cents, strong } of figures) {
    if (strong) {
      sheet.moveDown(2)
      sheet.panel('panel', ROW)
    }
    sheet.write(label, { x: PADDING, y: 4, strong })
    sheet.write(formats[language].money(cents), { ...amountColumn(), strong })
    sheet.moveDown(strong ? ROW : ROW - 2)
  }
}

const drawNotes = (sheet: Sheet, edition: Edition): void => {
  const style: TextStyle = { x: 10, size: 8.5 }
  const notes = listNotes(edition).map((note) => ({ note, height: sheet.heightOf(note, style) + 3 }))
  drawHeading(sheet, reportTexts[edition.language].notesHeading, notes.reduce((sum, { height }) => sum + height, 0))
  for (const { note, height } of notes) {
    sheet.write('•', { size: 8.5, colour: 'primary' })
    sheet.write(note, style)
    sheet.moveDown(height)
  }
}

const drawProperties = (sheet: Sheet, { report, language }: Edition): void => {
  const { byProperty, columns, sections } = reportTexts[language]
  const drawRow = (name: string, amounts: string[], style?: TextStyle): void => {
    sheet.write(name, { x: PADDING, y: 4, width: WIDTH - 2 * PADDING - 3 * AMOUNT_WIDTH, maxLines: 1, ...style })
    amounts.forEach((amount, index) => sheet.write(amount, { ...amountColumn(2 - index), ...style }))
    sheet.moveDown(ROW)
    sheet.rule()
  }
  drawHeading(sheet, byProperty, Math.min(report.properties.length + 1, 8) * ROW)
  for (const [index, { name, incomeCents, expensesCents, surplusCents }] of report.properties.entries()) {
    if (sheet.makeRoom(ROW) || index === 0) {
      drawRow(columns.property, [sections.income, sections.expenses, columns.result], { size: 8, colour: 'muted' })
    }
    drawRow(name, [incomeCents, expensesCents, surplusCents].map(formats[language].money))
  }
}

interface BookingList {
  heading: string
  lines: ReportLine[]
  /** Its lines are of several groups, so each names its own. */
  mixed?: boolean
}

const CELLS = {
  date: { x: PADDING, y: 4, size: 8.5, colour: 'muted' },
  party: { x: 68, y: 4, width: 204, size: 8.5, maxLines: 1 },
  property: { x: 280, y: 4, width: 116, size: 8.5, colour: 'muted', maxLines: 1 },
  amount: { ...amountColumn(), size: 8.5 },
  detail: { x: 68, y: 15.5, width: 316, size: 7.5, colour: 'muted', maxLines: 2 },
  marks: { ...amountColumn(), y: 15.5, size: 7.5, colour: 'warning' },
} satisfies Record<string, TextStyle>

const drawBookings = (sheet: Sheet, edition: Edition, { heading, lines, mixed }: BookingList): void => {
  const { report, language } = edition
  const texts = reportTexts[language]
  const { money, shortDay } = formats[language]
  const propertyNames = propertyNamesOf(edition)
  const drawBand = (title: string, total = ''): void => {
    sheet.panel('primaryTint', 21)
    sheet.write(title, { x: PADDING, y: 5, size: 9.5, strong: true, colour: 'primary' })
    sheet.write(total, { ...amountColumn(), y: 5, size: 9.5, strong: true, colour: 'primary' })
    sheet.moveDown(22)
  }

  sheet.moveDown(sheet.makeRoom(HEADING + Math.min(lines.length, 2) * 40) ? 0 : HEADING / 2)
  drawBand(heading, money(sumOf(lines, (line) => line.amountCents)))
  for (const line of lines) {
    const detail = oneLine([mixed && texts.groups[line.group], line.remittance].filter(Boolean).join(' · '))
    const marks = listLineRemarks(line, language).join(', ')
    const height = ROW + Math.max(sheet.heightOf(detail, CELLS.detail), sheet.heightOf(marks, CELLS.marks))
    if (sheet.makeRoom(height)) {
      drawBand(`${heading} (${texts.continued})`)
    }
    sheet.write(shortDay(line.bookingDate), CELLS.date)
    sheet.write(oneLine(line.counterparty ?? '–'), CELLS.party)
    sheet.write(detail, CELLS.detail)
    sheet.write(report.properties.length > 1 ? propertyNames.get(line.propertyId) ?? '' : '', CELLS.property)
    sheet.write(marks, CELLS.marks)
    sheet.write(money(line.amountCents), CELLS.amount)
    sheet.moveDown(height)
    sheet.rule()
  }
}

/** The figures and notes first, then what the ten-day rule moved, then each group's bookings. */
export const renderReportPdf = (edition: Edition): Promise<Uint8Array> => {
  const { report, language } = edition
  const texts = reportTexts[language]
  const title = [report.sample && noteTexts[language].remarks.sample, texts.title(report.year), scopeOf(edition)].filter(Boolean).join(' · ')
  const sheet = new Sheet(title, language)

  drawTitle(sheet, edition)
  drawFigures(sheet, edition, texts.overview, overviewOf(edition))
  drawNotes(sheet, edition)
  drawFigures(sheet, edition, texts.reconciliation, reconciliationOf(edition))
  if (report.properties.length > 1) {
    drawProperties(sheet, edition)
  }
  const lists: BookingList[] = [
    { heading: texts.movedIn(report.year), lines: report.movedIn, mixed: true },
    { heading: texts.movedOut(report.year), lines: report.movedOut, mixed: true },
    ...report.groups.map(({ group, lines }) => ({ heading: texts.groups[group], lines })),
  ]
  lists.filter(({ lines }) => lines.length > 0).forEach((list) => drawBookings(sheet, edition, list))

  return sheet.finish((number, count) => {
    sheet.write(`Mietfluss · ${title}`, { size: 7.5, colour: 'muted', width: WIDTH - AMOUNT_WIDTH, maxLines: 1 })
    sheet.write(texts.page(number, count), { size: 7.5, colour: 'muted', align: 'right' })
  })
}
