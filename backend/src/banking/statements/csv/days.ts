import { addDays } from '@mietfluss/core/calendar'
import { distinct, memoised } from '@mietfluss/core/collections'
import { dayFrom, fullYear, readDay } from '../../entries/day'

type Order = 'dayFirst' | 'monthFirst'

const MONTHS = [/^j[aä]e?n/, /^feb/, /^m(?:[aä]e?r|rz)/, /^apr/, /^ma[iy]/, /^jun/, /^jul/, /^aug/, /^sep/, /^o[ck]t/, /^nov/, /^de[cz]/]
const WEEKDAY = /^(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)\p{L}*\.?,?\s+/u
/** A time of day, or comdirect's mark for a row not seen before. */
const TRAILER = /(?:(?:,?\s|t)\d\d?:\d\d.*|\sneu)$/
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/
const NAMED_MONTH = /^(?:(\d\d?)(?:st|nd|rd|th)?[-/.\s]*(\p{L}{3,9})|(\p{L}{3,9})\.?\s(\d\d?)(?:st|nd|rd|th)?)[-/.,\s]+(\d{4}|\d\d)$/u
const DIGITS_ONLY = /^(?:\d{8}|([34]\d{4}|5[0-4]\d{3})(?:[.,]\d+)?)$/
/** A date without this pattern reads the same in either `Order`. */
const ORDER_DEPENDENT = /(?<!\d)\d\d?[-/] ?\d\d?[-/]/
const SPREADSHEET_DAY_ZERO = '1899-12-30'
const MAX_LENGTH = 60

const bare = (cell: string): string => cell.slice(0, MAX_LENGTH).toLowerCase().replace(WEEKDAY, '').replace(TRAILER, '').trim()

/** By its shape, so that 31 February is a damaged booking and no remark. */
export const looksLikeDay = (cell: string): boolean => {
  if (YEAR_LAST.test(cell) || YEAR_FIRST.test(cell)) {
    return true
  }
  const text = bare(cell)
  return [YEAR_LAST, YEAR_FIRST, NAMED_MONTH, DIGITS_ONLY].some((shape) => shape.test(text))
}

const readIn = (order: Order, cell: string): string | null => {
  const text = bare(cell)
  const [, first, mark, second, year] = YEAR_LAST.exec(text) ?? []
  if (year) {
    const [day, month] = mark === '.' || order === 'dayFirst' ? [first, second] : [second, first]
    return dayFrom(fullYear(Number(year)), Number(month), Number(day))
  }
  const named = NAMED_MONTH.exec(text)
  if (named) {
    const month = MONTHS.findIndex((name) => name.test(named[2] ?? named[3] ?? '')) + 1
    return dayFrom(fullYear(Number(named[5])), month, Number(named[1] ?? named[4]))
  }
  const [digits, serial] = DIGITS_ONLY.exec(text) ?? []
  if (digits) {
    return serial ? addDays(SPREADSHEET_DAY_ZERO, Number(serial)) : readDay(digits)
  }
  const iso = YEAR_FIRST.exec(text)
  return iso && (readDay(cell) ?? dayFrom(Number(iso[1]), Number(iso[2]), Number(iso[3])))
}

export interface DayEvidence {
  /** Of the bookings, in the file's order. */
  bookingDays: string[]
  valueDays: string[]
  /** The dates in title and footer rows. */
  noteDays: string[]
  amounts: string[]
  today: string
}

const isSorted = (days: string[]): boolean => {
  const sorted = days.toSorted().join()
  return sorted === days.join() || sorted === days.toReversed().join()
}

/** The ways to read `03/04/2026` that the file as a whole leaves open. Each test narrows them down, unless it would leave none. */
const listPossibleOrders = ({ bookingDays, valueDays, noteDays, amounts, today }: DayEvidence): Order[] => {
  const cells = distinct(bookingDays)
  const allCells = distinct([...cells, ...valueDays])
  if (![...allCells, ...noteDays].some((cell) => ORDER_DEPENDENT.test(cell))) {
    return ['dayFirst']
  }
  const daysIn = memoised((order: Order) => cells.flatMap((cell) => readIn(order, cell) ?? []))
  const readable = memoised((order: Order) => allCells.filter((cell) => readIn(order, cell)).length)
  const amountCount = distinct(amounts).length
  const isBusy = cells.length >= 3 && amountCount >= 2 * cells.length && amountCount * 3 >= bookingDays.length * 2
  const maxDay = addDays(today, 7)
  const tests: ((order: Order) => boolean)[] = [
    (order) => readable(order) === Math.max(readable('dayFirst'), readable('monthFirst')),
    (order) => daysIn(order).every((day) => day <= maxDay),
    (order) => noteDays.every((cell) => readIn(order, cell)),
    (order) => cells.length >= 6 && isSorted(daysIn(order)),
    // Many different payments do not all fall on the same day of each month.
    (order) => isBusy && distinct(daysIn(order).map((day) => day.slice(8))).length > 1,
  ]
  return tests.reduce<Order[]>((orders, test) => (orders.some(test) ? orders.filter(test) : orders), ['dayFirst', 'monthFirst'])
}

/** Gives each day that a cell of this file can mean: none if it is unreadable, two if it is ambiguous. */
export const dayReader = (evidence: DayEvidence): ((cell: string) => string[]) => {
  const orders = listPossibleOrders(evidence)
  return memoised((cell: string) => distinct(orders.map((order) => readIn(order, cell))))
}
