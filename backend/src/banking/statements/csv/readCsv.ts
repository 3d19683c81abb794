import { distinct, flatMap, groupBy, memoised } from '@mietfluss/core/collections'
import { readName } from '../../entries/counterparty'
import { getNearestYear } from '../../entries/day'
import { findIban } from '../../entries/findIban'
import type { StatementPart } from '../../ReadBooking'
import { refuse } from '../Refusal'
import { createAmountReader, createCurrencyReader } from './amounts'
import type { Role } from './columnNames'
import { dayReader } from './days'
import { addFallbackTextColumn, type BookedRow, createEntryReader, findOwnerName, settleIbanColumns } from './details'
import { createFigureReader } from './figures'
import type { Header } from './header'
import { findDates, type Notes, readNotes } from './notes'
import { cellOf, type Row, splitRows } from './rows'
import { dayCellOf, findTables, type Table } from './tables'

export interface CsvSetting {
  today: string
  /** Holds where the file names none. */
  currency: string
  maxBookings: number
}

/** How this file writes days and figures. Each gives all that a cell can mean. */
interface Spelling {
  readDay: (cell: string) => string[]
  readFigure: (cell: string) => number[]
}

const DATE_WITHOUT_YEAR = /^(\d\d)\.(\d\d)\.?$/

const detectSpelling = (tables: Table[], today: string): Spelling => {
  const getColumn = (role: Role): string[] => flatMap(tables, ({ header, rows }) => (header[role] ? rows.map((row) => cellOf(row, header[role])) : []))
  const getCells = (...roles: Role[]): string[] => flatMap(roles, getColumn).filter(Boolean)
  const [bookingDays, valueDays, amounts] = [getCells('day'), getCells('valueDay'), getCells('amount', 'debit', 'credit')]
  const noteDays = tables.flatMap(({ notes }) => notes.flatMap(({ cells }) => findDates(cells)))
  const hasGermanDays = /^\d\d?\./.test(bookingDays[0] ?? valueDays[0] ?? '')
  return {
    readDay: dayReader({ bookingDays, valueDays, noteDays, amounts, today }),
    readFigure: createFigureReader(distinct(amounts.concat(getCells('balance'))), hasGermanDays),
  }
}

/** Older Sparkasse exports omit the year of the booking date, which then follows from the value date. */
const getBookingDateCell = (row: Row, header: Header, readDay: Spelling['readDay']): string => {
  const cell = dayCellOf(row, header)
  const match = DATE_WITHOUT_YEAR.exec(cell)
  const valueDate = match && readDay(cellOf(row, header.valueDay))[0]
  return valueDate ? `${match[1]}.${match[2]}.${getNearestYear(valueDate, Number(match[2]))}` : cell
}

const readRows = (table: Table, { readDay, readFigure }: Spelling): BookedRow[] => {
  const amountOf = createAmountReader(table, readFigure)
  return table.rows.map((row) => {
    const cell = getBookingDateCell(row, table.header, readDay)
    const [bookingDate = refuse('unreadable_day', row.line, cell), other] = readDay(cell)
    return other ? refuse('ambiguous_day', row.line, cell) : { line: row.line, cells: row.cells, bookingDate, amountCents: amountOf(row) }
  })
}

/** Rows can be in any order, so the last balance is the one of the last day that no other booking starts from. */
const lastBalance = (rows: BookedRow[], header: Header, { readFigure }: Spelling): number | undefined => {
  const lastDay = rows.reduce((last, { bookingDate }) => (bookingDate > last ? bookingDate : last), '')
  const steps = rows.filter(({ bookingDate }) => bookingDate === lastDay)
    .flatMap((row) => readFigure(cellOf(row, header.balance)).map((after) => ({ before: after - row.amountCents, after })))
  const starts = groupBy(steps, ({ before }) => before)
  const ends = [...groupBy(steps, ({ after }) => after)].filter(([cents, { length }]) => length > (starts.get(cents)?.length ?? 0))
  return ends.length === 1 ? ends[0]?.[0] : undefined
}

/** One part for each account and currency in the table. */
const buildParts = (table: Table, notes: Notes, spelling: Spelling, currency: string): StatementPart[] => {
  const header = addFallbackTextColumn(settleIbanColumns(table), table)
  const accountIn = memoised((cell: string) => findIban(cell) ?? cell)
  const named = distinct(table.rows.map((row) => accountIn(cellOf(row, header.ownIban)) || null))
  const accountOf = (row: BookedRow): string => (named.length > 1 ? accountIn(cellOf(row, header.ownIban)) : named[0] ?? '')
  const readCurrency = createCurrencyReader(header)
  const getCurrency = (row: Row): string => readCurrency(row) ?? currency
  const groups = [...groupBy(readRows(table, spelling), accountOf).values()]
    .flatMap((rows) => [...groupBy(rows, getCurrency).values()])
    .sort(([a], [b]) => a.line - b.line)
  return groups.map((rows) => {
    const [first] = rows
    const account = { iban: findIban(accountOf(first)) ?? notes.iban, ownerName: notes.ownerName ?? readName(findOwnerName(rows, header) ?? '') }
    const cents = lastBalance(rows, header, spelling) ?? (groups.length === 1 ? spelling.readFigure(notes.balance ?? '')[0] : undefined)
    const oldestFirst = first.bookingDate > (rows.at(-1) ?? first).bookingDate ? rows.toReversed() : rows
    return {
      ...account,
      accountNumber: accountOf(first) || (notes.section ?? ''),
      currency: getCurrency(first),
      name: readName(cellOf(first, header.accountName)) ?? notes.name,
      bankName: readName(cellOf(first, header.bankName)) ?? notes.bankName,
      closing: cents === undefined ? undefined : { cents, day: null },
      from: notes.from ?? null,
      to: notes.to ?? null,
      entries: oldestFirst.map(createEntryReader(header, table.headerRow.cells, account)),
    }
  })
}

/** Reads a bank's CSV export, or what a spreadsheet has made of one. Columns are found by their names. */
export const readCsv = (text: string, { today, currency, maxBookings }: CsvSetting): StatementPart[] => {
  const tables = findTables(splitRows(text, 2 * maxBookings), /[\r\n]/.test(text.slice(-1)))
  const spelling = detectSpelling(tables, today)
  let account: Pick<Notes, 'iban' | 'section'> = { iban: null, section: null }
  return tables.flatMap((table) => {
    const { iban, section, ...notes } = readNotes(table.notes, spelling.readDay)
    // A table that names no account continues the one above it.
    account = iban || section ? { iban, section } : account
    return buildParts(table, { ...notes, ...account }, spelling, currency)
  })
}
