import { memoised, mostly } from '@mietfluss/core/collections'
import { refuse } from '../Refusal'
import { readCurrency } from './currency'
import { isNegativeFigure, signOf, splitFigure } from './figures'
import type { Column, Header } from './header'
import { matchesBankHeader } from './layouts'
import { cellOf, cleanCell, type Row } from './rows'
import type { Table } from './tables'

/** Unsigned amounts have their marks in some column, which may have no name or one such as "Type". */
const directionIndexOf = ({ header, headerRow, rows }: Table): number | undefined => {
  if (!header.amount || rows.some((row) => isNegativeFigure(cellOf(row, header.amount)))) {
    return undefined
  }
  const signAt = ({ cells }: Row, index: number): number | null => signOf(cells[index]?.trim() ?? '')
  const holdsMarks = (index: number): boolean => rows.some((row) => signAt(row, index) === -1)
    && mostly(rows, (row) => signAt(row, index) !== null)
    && rows.some(({ cells }) => cleanCell(cells[index]))
  return header.direction?.[0]?.index ?? [...headerRow.cells.keys()].find(holdsMarks)
}

/** Reads a row's signed amount from one column, from one with a mark of direction, or from a debit and a credit column. */
export const createAmountReader = (table: Table, readFigure: (cell: string) => number[]): ((row: Row) => number) => {
  const { amount, debit, credit, fee, startDay } = table.header
  const directionIndex = directionIndexOf(table)
  const isInCents = matchesBankHeader(table.headerRow.cells, 'kontist') && table.rows.every((row) => /^-?\d+$/.test(cellOf(row, amount)))
  const divisor = isInCents ? 100 : 1
  const centsIn = (row: Row, columns: Column[] | undefined): number | undefined => {
    const cell = cellOf(row, columns)
    if (!cell) {
      return undefined
    }
    const [cents = refuse('unreadable_amount', row.line, cell), other] = readFigure(cell)
    return other === undefined ? cents / divisor : refuse('ambiguous_amount', row.line, cell)
  }
  // Debits come with a minus at some banks and without at others. One that differs from the rest is a reversal.
  const debits = debit ? table.rows.map((row) => cellOf(row, debit)).filter((cell) => /[1-9]/.test(cell)) : []
  const debitSign = mostly(debits, isNegativeFigure) ? 1 : -1

  return (row) => {
    // Deutsche Bank's "Betrag" can be the amount before charges, so these two come first.
    const paid = debit && credit ? centsIn(row, debit) : undefined
    const received = debit && credit ? centsIn(row, credit) : undefined
    if (paid !== undefined || received !== undefined) {
      return (received ?? 0) + debitSign * (paid ?? 0)
    }
    const cents = centsIn(row, amount) ?? refuse('unreadable_amount', row.line, '')
    const mark = directionIndex === undefined || cents === 0 ? '+' : row.cells[directionIndex]?.trim() ?? ''
    return (signOf(mark) ?? refuse('unreadable_direction', row.line, mark)) * cents - Math.abs(centsIn(row, startDay && fee) ?? 0)
  }
}

/** By the amount's column name, else the currency column that follows it, else the amount's own symbol. */
export const createCurrencyReader = ({ amount = [], debit = [], credit = [], currency = [] }: Header): ((row: Row) => string | undefined) => {
  const amountColumns = [...amount.slice(0, 1), ...debit, ...credit]
  const [first] = amountColumns
  const followingColumns = currency.filter(({ index }) => index > (first?.index ?? 0))
  const getCurrency = memoised(readCurrency)
  return (row) => {
    const cell = cellOf(row, followingColumns) || cellOf(row, currency)
    return first?.currency
      ?? (cell ? getCurrency(cell) ?? refuse('unreadable_currency', row.line, cell) : undefined)
      ?? amountColumns.map((column) => splitFigure(cellOf(row, [column]))?.currency).find(Boolean)
  }
}
