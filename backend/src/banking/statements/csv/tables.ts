import { commonest } from '@mietfluss/core/collections'
import { refuse } from '../Refusal'
import { looksLikeDay } from './days'
import { getKnownIndexes, hasAmount, hasDay, type Header, readHeader } from './header'
import { cellOf, cleanCell, type Row } from './rows'

export interface Table {
  header: Header
  headerRow: Row
  /** The booked rows. */
  rows: Row[]
  /** Title rows above it, and balances and remarks below. */
  notes: Row[]
}

const NOT_BOOKED = new RegExp(`^(?:umsatz )?(?:${[
  'vorgemerkt(?:er umsatz|e buchung)?', 'vormerk(?:ung|buchung|posten)', 'autorisiert', 'authori[sz]ed',
  'offen', 'ausstehend', 'reserviert', 'geplant', 'in bearbeitung', '(?:noch )?nicht gebucht', 'abgelehnt', 'storniert',
  'fehlgeschlagen', 'rückgängig gemacht', 'pending', 'pdng', 'processing', 'scheduled', 'declined', 'rejected', 'reverted', 'failed', 'cancell?ed',
].join('|')})$`, 'i')
const PENDING_TITLE = /^(?:vorgemerkte (?:umsätze|buchungen)|umsätze in den nächsten \d+ tagen|pending transactions):?$/i
const BALANCE = /^(?:(?:alter|neuer|letzter|aktueller|opening|closing|starting|ending) )?(?:\p{L}*saldo(?:vortrag)?|kontostand|balance)\b/iu
/** A whole cell such as "Saldovortrag" or "Kontostand am 30.11.2026". An "Abschlusssaldo" is a booking of interest and fees. */
const BALANCE_LABEL = new RegExp(`(?!abschluss)${BALANCE.source}(?: (?:brought|carried) forward|(?: (?:am|vom|per|zum|on|as of))? [\\d./-]+|.)?$`, 'iu')
/** A fast precondition of `BALANCE_LABEL`. */
const BALANCE_KEYWORD = /saldo|kontostand|balance/i
const TOTAL = /^(?:\p{L}*summen?|gesamt(?:ergebnis)?|(?:sub|umsatz|grand )?totals?)\b/iu
/** A day, a separator and more figures in one cell: a booking that was not split. */
const WHOLE_ROW = /\d[./-]\d\d?[./-]\d{2,4}"?[;,\t|]\S.*\d/
const FIGURE = /^\D{0,5}\d[\d.,'\s]*\D{0,5}$/
const ZERO = /^0(?:[.,]0+)?$/
const TRUE_VALUE = /^(?:ja?|y(?:es)?|true|wahr|x|1)$/i
const MAX_NOTES = 100
const MAX_LABEL_LENGTH = 500

export const filledCells = ({ cells }: Row): string[] => cells.map(cleanCell).filter(Boolean)

export const dayCellOf = (row: Row, header: Header): string => cellOf(row, header.day) || cellOf(row, header.valueDay)

const hasFigure = (row: Row, { amount, debit, credit }: Header): boolean =>
  [amount, debit, credit].some((columns) => FIGURE.test(cellOf(row, columns)))

/** A balance row has no text but its label. Text in an unknown column, such as the owner's remark, does not count. */
const isDatedBalance = ({ cells }: Row, header: Header): boolean => {
  const labelIndex = cells.findIndex((cell) => cell && BALANCE_KEYWORD.test(cell) && BALANCE_LABEL.test(cell.trim()))
  return labelIndex >= 0 && !getKnownIndexes(header).some((index) => index !== labelIndex && /\p{L}{4}/u.test(cells[index] ?? ''))
}

const isNotBooked = (row: Row, header: Header): boolean => {
  const hasPendingStatus = [header.status, header.day, header.valueDay].some((columns) => columns && NOT_BOOKED.test(cellOf(row, columns)))
  const isUndatedNotice = !dayCellOf(row, header) && ZERO.test(cellOf(row, header.amount))
  // Sparda banks flag an unexecuted order with an asterisk in an unnamed column after the currency.
  const hasAsterisk = row.cells.at(-1) === '*' && header.currency?.[0]?.index === row.cells.length - 2
  return hasPendingStatus || isUndatedNotice || hasAsterisk || TRUE_VALUE.test(cellOf(row, header.pendingFlag))
}

/** In doubt a row is a booking, so that a damaged one is refused rather than passed over. */
const kindOf = (row: Row, header: Header): 'booking' | 'pending' | 'note' => {
  if (isNotBooked(row, header)) {
    return 'pending'
  }
  const day = dayCellOf(row, header)
  if (looksLikeDay(day)) {
    return isDatedBalance(row, header) ? 'note' : 'booking'
  }
  const filled = filledCells(row)
  const [label = ''] = filled
  if (WHOLE_ROW.test(label.slice(0, MAX_LABEL_LENGTH))) {
    refuse('broken_row', row.line)
  }
  if (BALANCE.test(label) || TOTAL.test(label) || (!day && filled.every((cell) => FIGURE.test(cell)))) {
    return 'note'
  }
  return hasFigure(row, header) || (filled.length > 4 && filled.some((cell) => FIGURE.test(cell))) ? 'booking' : 'note'
}

/** A separator inside an unquoted text moves every later cell, and a download that broke off leaves half a row. */
const checkWidths = ({ headerRow, rows }: Table, unfinishedRow: Row | undefined): void => {
  const width = headerRow.cells.length
  const usual = Math.max(width, commonest(rows, ({ cells }) => cells.length) ?? 0)
  const tooWide = rows.find(({ cells }) => cells.length > width && (cells.length > usual || cells.slice(width).some(cleanCell)))
  if (tooWide) {
    refuse('broken_row', tooWide.line)
  }
  const last = rows.at(-1)
  if (last && last === unfinishedRow && [headerRow, ...rows].every((row) => row === last || row.cells.length > last.cells.length)) {
    refuse('cut_off', last.line)
  }
}

const checkRepeatedColumns = ({ header, headerRow, rows }: Table): void => {
  for (const [first, second] of [header.day ?? [], header.amount ?? []]) {
    const isRepeated = first && second && second.rank === first.rank && second.currency === first.currency
    if (isRepeated && rows.some((row) => cellOf(row, [first]) !== cellOf(row, [second]))) {
      refuse('repeated_column', headerRow.line, headerRow.cells[first.index])
    }
  }
}

const headerIn = (row: Row, current: Table | undefined): Header | null => {
  const header = current && looksLikeDay(dayCellOf(row, current.header)) ? {} : readHeader(row.cells)
  return hasDay(header) && hasAmount(header) ? header : null
}

/** True for the header of a metadata table, such as "from; to; account; balance", whose values resemble a booking. */
const isLabelRow = (row: Row | undefined, { day, amount, debit }: Header): boolean =>
  row !== undefined && [day, amount ?? debit].every((columns) => /^\D+$/.test(cellOf(row, columns)))

/** Sorting a spreadsheet can move bookings above the header, so `rowsAbove` are split into bookings and notes. */
const createTable = (header: Header, headerRow: Row, rowsAbove: Row[]): Table => {
  const isBooking = (row: Row, index: number): boolean =>
    looksLikeDay(cellOf(row, header.day)) && hasFigure(row, header) && kindOf(row, header) === 'booking' && !isLabelRow(rowsAbove[index - 1], header)
  return {
    header,
    headerRow,
    rows: rowsAbove.filter(isBooking),
    notes: rowsAbove.filter((row, index) => !isBooking(row, index)).slice(0, MAX_NOTES),
  }
}

/** A file can hold several tables: one for each account, one of pending entries, or exports pasted below each other. */
export const findTables = (rows: Row[], endsInLineBreak: boolean): Table[] => {
  const tables: Table[] = []
  const notes: Row[] = []
  let allPending = false
  for (const row of rows) {
    const table = tables.at(-1)
    const header = headerIn(row, table)
    const kind = table && !header ? kindOf(row, table.header) : 'note'
    if (header) {
      allPending = notes.slice(-1).some((title) => PENDING_TITLE.test(filledCells(title).join()))
      tables.push(createTable(header, row, notes.splice(0)))
    } else if (kind === 'booking' && !allPending) {
      table?.rows.push(row)
    } else if (kind === 'note') {
      notes.push(row)
    }
  }
  tables.at(-1)?.notes.push(...notes.slice(0, MAX_NOTES))
  for (const table of tables) {
    checkWidths(table, endsInLineBreak ? undefined : rows.at(-1))
    checkRepeatedColumns(table)
  }
  return tables
}
