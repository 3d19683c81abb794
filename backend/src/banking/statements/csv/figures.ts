import { distinct, memoised, sole } from '@mietfluss/core/collections'
import { centsOfFigure, type DecimalMark, readAmount } from '../../entries/amount'
import { readCurrency } from './currency'

const DEBIT = /^(?:s|d|dr|db|dbit|soll|debit|belastung|ausgang|ausgabe|expense|withdrawal|out|af|-)$/i
const CREDIT = /^(?:h|c|cr|crdt|haben|credit|gutschrift|eingang|einnahme|income|deposit|in|bij|\+)$/i
/** The digits of a cell, and what stands around them: signs, brackets, a currency, S or H. */
const CELL = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–]{1,2})?(\D*)$/
/** The usual case of `CELL`: at most a minus before the digits. */
const PLAIN_NUMBER = /^-?\d(?:[\d.,]*\d)?$/
const SCIENTIFIC = /^[+-]?\d(?:[.,]\d+)?e[+-]\d\d?$/i
const MAX_LENGTH = 40
const DECIMAL_MARKS: DecimalMark[] = ['.', ',']

/** -1 or 1 for a mark of direction, and null for anything else. */
export const signOf = (mark: string): number | null => (DEBIT.test(mark) ? -1 : CREDIT.test(mark) ? 1 : null)

interface Figure {
  digits: string
  negative: boolean
  currency?: string
}

export const splitFigure = (cell: string): Figure | null => {
  if (cell.length > MAX_LENGTH) {
    return null
  }
  if (PLAIN_NUMBER.test(cell)) {
    const negative = cell.startsWith('-')
    return { digits: negative ? cell.slice(1) : cell, negative }
  }
  const [, before = '', digits, after = ''] = CELL.exec(cell) ?? []
  const marks = `${before} ${after}`.replace(/\((.*)\)|[−–]/, '- $1').match(/\p{L}+|\S/gu) ?? []
  const signs = marks.flatMap((mark) => signOf(mark) ?? [])
  const currencies = marks.flatMap((mark) => readCurrency(mark) ?? [])
  const isClear = signs.length <= 1 && signs.length + currencies.length === marks.length
  return digits && isClear ? { digits: digits.replace(/[’\s]/g, '\''), negative: signs[0] === -1, currency: currencies[0] } : null
}

export const isNegativeFigure = (cell: string): boolean => (SCIENTIFIC.test(cell) ? cell.startsWith('-') : splitFigure(cell)?.negative === true)

/** The decimal mark that a figure shows by itself. `1.450` and `12` show none. */
const ownMark = (cell: string): DecimalMark | undefined => {
  const [, earlier, last, digits = ''] = /(?:([.,])\d{3})?([.,])(\d+)\D*$/.exec(cell.slice(0, MAX_LENGTH)) ?? []
  if (last && earlier === last) {
    return last === '.' ? ',' : '.'
  }
  return earlier || digits.length !== 3 ? last as DecimalMark | undefined : undefined
}

/** A spreadsheet's scientific format rounds every mantissa to two decimals, so `4.86E+03` is no longer the amount. */
const hasExactMantissas = (cells: string[]): boolean => cells.some((cell) => SCIENTIFIC.test(cell) && !/[.,]\d\de/i.test(cell))

/**
 * Gives the cents that a cell of this file can mean: none if it is unreadable, two if it is ambiguous. The file's other
 * figures say what `1.450` is. Where none has decimals it is thousands, if the file is German or has plain whole numbers too.
 */
export const createFigureReader = (cells: string[], isGerman: boolean): ((cell: string) => number[]) => {
  const shownMarks = DECIMAL_MARKS.filter((mark) => cells.some((cell) => ownMark(cell) === mark))
  const allWhole = shownMarks.length === 0 && (isGerman || cells.some((cell) => !/[.,]\d/.test(cell)))
  const allowsScientific = hasExactMantissas(cells)
  return memoised((cell) => {
    const figure = splitFigure(cell)
    if (!figure) {
      return allowsScientific && SCIENTIFIC.test(cell) ? distinct([readAmount(Number(cell.replace(',', '.')))]) : []
    }
    const unusedMark = figure.digits.includes(',') ? '.' : ','
    const mark = ownMark(cell) ?? (allWhole ? unusedMark : sole(shownMarks))
    const readings = mark
      ? [centsOfFigure(figure.digits, mark)].filter((cents) => cents !== null)
      : distinct(DECIMAL_MARKS.map((either) => centsOfFigure(figure.digits.replace(',', '.'), either)))
    return readings.map((cents) => (figure.negative ? 0 - cents : cents))
  })
}
