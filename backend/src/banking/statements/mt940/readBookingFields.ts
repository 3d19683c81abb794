import { daysInMonth, monthOf } from '@mietfluss/core/calendar'
import { readAmount } from '../../entries/amount'
import { counterpartySide } from '../../entries/counterparty'
import { dayFrom, fullYear } from '../../entries/day'
import { MAX_TEXT_LENGTH } from '../../entries/repairText'
import type { Entry } from '../../entries/toBooking'
import { refuse } from '../Refusal'
import type { Field } from './fields'

const STATEMENT_LINE = /^(\d{6})(?:(\d\d)(\d\d)| {4})?(R?[CD])[A-Z]?([\d,.]+)(?:[A-Z]|$)/
const STRUCTURED = /^(\d{3})?([?~>@])\d\d/
const LINE_WIDTH = 65

/** `YYMMDD`. Banks that count thirty days to every month write 30 February. */
export const readShortDay = (digits: string): string | null => {
  const [year, month, day] = [fullYear(Number(digits.slice(0, 2))), Number(digits.slice(2, 4)), Number(digits.slice(4))]
  const first = dayFrom(year, month, 1)
  return first && dayFrom(year, month, day <= 30 ? Math.min(day, daysInMonth(monthOf(first))) : day)
}

/** The booking day comes without a year, which is the one that puts it nearest to the value day. */
const dayNear = (valueDigits: string, month: number, day: number): string | null =>
  dayFrom(fullYear(Number(valueDigits.slice(0, 2))) + Math.round((Number(valueDigits.slice(2, 4)) - month) / 12), month, day)

/** Field 61. `RC`, the reversal of a credit, is a debit. */
export const readStatementLine = ({ line, lines: [text = ''] }: Field): Entry => {
  const [, valueDigits = '', month, day, mark, figure] = STATEMENT_LINE.exec(text) ?? refuse('broken_row', line)
  const bookingDate = Number(month) ? dayNear(valueDigits, Number(month), Number(day)) : readShortDay(valueDigits)
  const cents = readAmount(figure) ?? refuse('unreadable_amount', line, figure)
  return {
    bookingDate: bookingDate ?? refuse('unreadable_day', line, /^\d+/.exec(text)?.[0]),
    amountCents: mark === 'D' || mark === 'RC' ? 0 - cents : cents,
    bankId: text.split('//')[1],
    lines: [],
    kinds: [],
  }
}

/** Adds field 86: German banks' numbered subfields, or else free text. */
export const withDetails = (entry: Entry, { lines }: Field): Entry => {
  const joined = lines.join('')
  const [, code, separator] = STRUCTURED.exec(joined) ?? []
  if (!separator) {
    const text = lines.map((line) => (line.length === LINE_WIDTH ? line : `${line} `)).join('')
    return { ...entry, lines: [(entry.lines.join(' ') + text).slice(0, MAX_TEXT_LENGTH)] }
  }
  const pieces = joined.split(new RegExp(`[${separator}](?=\\d\\d)`)).slice(1)
  const subfields = (numbers: RegExp): string[] => pieces.filter((piece) => numbers.test(piece)).map((piece) => piece.slice(2))
  return {
    bankId: entry.bankId,
    bookingDate: entry.bookingDate,
    amountCents: entry.amountCents,
    lines: subfields(/^(?:2\d|6[0-5])/),
    kinds: [...subfields(/^00/), code],
    ...counterpartySide(entry.amountCents, { name: subfields(/^3[23]/).join(''), iban: subfields(/^3[18]/).at(-1) }),
  }
}
