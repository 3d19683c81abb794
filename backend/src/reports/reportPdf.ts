import { memoised } from '@mietfluss/core/collections'
import { sumOf } from '@mietfluss/core/money'
import { formatReportScope, formatReportTitle } from '@mietfluss/core/report/naming'
import { listLineRemarks } from '@mietfluss/core/report/notes'
import { noteTexts } from '@mietfluss/core/report/noteTexts'
import type { ReportLine } from '@mietfluss/types'
import { formats } from '../lang/formats'
import { reportTexts } from '../lang/report'
import { type Edition, type Figure, listNotes, oneLine, overviewOf, propertyNamesOf, reconciliationOf } from './content'
import { PdfWriter, type TextStyle, WIDTH } from './PdfWriter'

const PADDING = 8
const ROW_HEIGHT = 18
const HEADING_HEIGHT = 40
const TILE_HEIGHT = 52
const AMOUNT_WIDTH = 88

/** The style of a right-aligned column. */
const getColumnStyle = (indexFromRight = 0): TextStyle =>
  ({ x: WIDTH - PADDING - AMOUNT_WIDTH * (indexFromRight + 1), y: 4, width: AMOUNT_WIDTH, align: 'right' })

/** A heading stays on one page with the next `keepWithHeight` points. */
const addHeading = (writer: PdfWriter, heading: string, keepWithHeight: number): void => {
  writer.moveDown(writer.breakPageIfNeeded(HEADING_HEIGHT + keepWithHeight) ? 0 : HEADING_HEIGHT / 2)
  writer.addBlock(HEADING_HEIGHT / 2, () => writer.drawText(heading, { size: 11.5, strong: true }))
}

const addTitle = (writer: PdfWriter, edition: Edition): void => {
  const { report, language, today } = edition
  const texts = reportTexts[language]
  writer.addBlock(58, () => {
    writer.drawLogo(42)
    writer.drawText(formatReportTitle(report, language), { x: 54, size: 20, strong: true })
    writer.drawText(texts.madeOn(formats[language].day(today)), { y: 10, colour: 'muted', align: 'right' })
    writer.drawText(formatReportScope(report, language), { x: 54, y: 27, size: 11, colour: 'muted', maxLines: 1 })
  })
}

const addWarning = (writer: PdfWriter, warning: string): void => {
  const style: TextStyle = { x: 10, y: 7, width: WIDTH - 20, strong: true, colour: 'warning' }
  const height = writer.measureHeight(warning, style) + 13
  writer.addBlock(height + PADDING, () => {
    writer.drawPanel('warningTint', height)
    writer.drawText(warning, style)
  })
}

const addTiles = (writer: PdfWriter, { report, language }: Edition): void => {
  const texts = reportTexts[language]
  const tiles: Figure[] = [
    { label: texts.sections.income, cents: report.incomeCents },
    { label: texts.sections.expenses, cents: report.expensesCents },
    { label: texts.surplus, cents: report.surplusCents, strong: true },
  ]
  const width = (WIDTH - 2 * PADDING) / tiles.length
  writer.addBlock(TILE_HEIGHT, () => {
    for (const [index, { label, cents, strong }] of tiles.entries()) {
      const x = index * (width + PADDING)
      writer.drawPanel(strong ? 'primaryTint' : 'panel', TILE_HEIGHT, x, width)
      writer.drawText(label, { x: x + 10, y: 10, size: 8.5, colour: 'muted' })
      writer.drawText(formats[language].money(cents), { x: x + 10, y: 24, size: 14.5, strong: true, colour: strong ? 'primary' : 'text' })
    }
  })
}

const addFigures = (writer: PdfWriter, { language }: Edition, heading: string, figures: Figure[]): void => {
  addHeading(writer, heading, figures.length * ROW_HEIGHT)
  for (const { label, cents, strong } of figures) {
    writer.moveDown(strong ? 2 : 0)
    writer.addBlock(strong ? ROW_HEIGHT : ROW_HEIGHT - 2, () => {
      if (strong) {
        writer.drawPanel('panel', ROW_HEIGHT)
      }
      writer.drawText(label, { x: PADDING, y: 4, strong })
      writer.drawText(formats[language].money(cents), { ...getColumnStyle(), strong, tabular: true })
    })
  }
}

const addNotes = (writer: PdfWriter, edition: Edition): void => {
  const style: TextStyle = { x: 10, size: 8.5 }
  const notes = listNotes(edition).map((note) => ({ note, height: writer.measureHeight(note, style) + 3 }))
  addHeading(writer, reportTexts[edition.language].notesHeading, notes.reduce((sum, { height }) => sum + height, 0))
  for (const { note, height } of notes) {
    writer.addBlock(height, () => {
      writer.drawText('•', { size: 8.5, colour: 'primary' })
      writer.drawText(note, style)
    })
  }
}

const addProperties = (writer: PdfWriter, { report, language }: Edition): void => {
  const { byProperty, columns, sections } = reportTexts[language]
  const addRow = (name: string, cells: string[], style: TextStyle): void => writer.addBlock(ROW_HEIGHT, () => {
    writer.drawText(name, { ...style, x: PADDING, y: 4, width: WIDTH - 2 * PADDING - 3 * AMOUNT_WIDTH, maxLines: 1, tabular: false })
    cells.forEach((cell, index) => writer.drawText(cell, { ...style, ...getColumnStyle(2 - index) }))
    writer.drawRule(ROW_HEIGHT)
  })
  addHeading(writer, byProperty, Math.min(report.properties.length + 1, 8) * ROW_HEIGHT)
  for (const [index, { name, incomeCents, expensesCents, surplusCents }] of report.properties.entries()) {
    if (writer.breakPageIfNeeded(ROW_HEIGHT) || index === 0) {
      addRow(columns.property, [sections.income, sections.expenses, columns.result], { size: 8, colour: 'muted' })
    }
    addRow(name, [incomeCents, expensesCents, surplusCents].map(formats[language].money), { tabular: true })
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
  amount: { ...getColumnStyle(), size: 8.5, tabular: true },
  detail: { x: 68, y: 15.5, width: 316, size: 7.5, colour: 'muted', maxLines: 2 },
  remarks: { ...getColumnStyle(), y: 15.5, size: 7.5, colour: 'warning' },
} satisfies Record<string, TextStyle>

const addBookings = (writer: PdfWriter, edition: Edition, { heading, lines, mixed }: BookingList): void => {
  const { report, language } = edition
  const texts = reportTexts[language]
  const { money, shortDay } = formats[language]
  const formatDay = memoised(shortDay)
  const propertyNames = propertyNamesOf(edition)
  const addHeader = (title: string, total = ''): void => writer.addBlock(22, () => {
    writer.drawPanel('primaryTint', 21)
    writer.drawText(title, { x: PADDING, y: 5, size: 9.5, strong: true, colour: 'primary' })
    writer.drawText(total, { ...getColumnStyle(), y: 5, size: 9.5, strong: true, tabular: true, colour: 'primary' })
  })

  writer.moveDown(writer.breakPageIfNeeded(HEADING_HEIGHT + Math.min(lines.length, 2) * 40) ? 0 : HEADING_HEIGHT / 2)
  addHeader(heading, money(sumOf(lines, (line) => line.amountCents)))
  for (const line of lines) {
    const detail = oneLine([mixed && texts.groups[line.group], line.remittance].filter(Boolean).join(' · '))
    const remarks = listLineRemarks(line, language).join(', ')
    const height = ROW_HEIGHT + Math.max(writer.measureHeight(detail, CELLS.detail), writer.measureHeight(remarks, CELLS.remarks))
    if (writer.breakPageIfNeeded(height)) {
      addHeader(`${heading} (${texts.continued})`)
    }
    writer.addBlock(height, () => {
      writer.drawText(formatDay(line.bookingDate), CELLS.date)
      writer.drawText(oneLine(line.counterparty ?? '–'), CELLS.party)
      writer.drawText(detail, CELLS.detail)
      writer.drawText(report.properties.length > 1 ? propertyNames.get(line.propertyId) ?? '' : '', CELLS.property)
      writer.drawText(remarks, CELLS.remarks)
      writer.drawText(money(line.amountCents), CELLS.amount)
      writer.drawRule(height)
    })
  }
}

/** The figures and notes first, then what the ten-day rule moved, then each group's bookings. */
export const renderReportPdf = (edition: Edition): Promise<Uint8Array> => {
  const { report, language } = edition
  const texts = reportTexts[language]
  const title = [report.sample && noteTexts[language].remarks.sample, formatReportTitle(report, language), formatReportScope(report, language)].filter(Boolean).join(' · ')
  const writer = new PdfWriter(title, language)

  addTitle(writer, edition)
  if (report.sample) {
    addWarning(writer, texts.sampleWarning)
  }
  addTiles(writer, edition)
  addFigures(writer, edition, texts.overview, overviewOf(edition))
  addNotes(writer, edition)
  addFigures(writer, edition, texts.reconciliation, reconciliationOf(edition))
  if (report.properties.length > 1) {
    addProperties(writer, edition)
  }
  const lists: BookingList[] = [
    { heading: texts.movedIn(report.year), lines: report.movedIn, mixed: true },
    { heading: texts.movedOut(report.year), lines: report.movedOut, mixed: true },
    ...report.groups.map(({ group, lines }) => ({ heading: texts.groups[group], lines })),
  ]
  lists.filter(({ lines }) => lines.length > 0).forEach((list) => addBookings(writer, edition, list))

  return writer.render((pageNumber, pageCount) => {
    writer.drawText(`Mietfluss · ${title}`, { size: 7.5, colour: 'muted', width: WIDTH - AMOUNT_WIDTH, maxLines: 1 })
    writer.drawText(texts.page(pageNumber, pageCount), { size: 7.5, colour: 'muted', align: 'right' })
  })
}
