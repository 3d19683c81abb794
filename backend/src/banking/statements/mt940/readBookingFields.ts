import { readAmount } from '../../entries/amount'
import { dayFrom, fullYear, getNearestYear } from '../../entries/day'
import { MAX_TEXT_LENGTH } from '../../entries/repairText'
import type { Entry } from '../../entries/toBooking'
import { getLabelledValues, truncateText } from '../../entries/words'
import { refuse } from '../Refusal'
import type { Field } from './fields'

const STATEMENT_LINE = /^(\d{6})(?:(\d\d)(\d\d)| {4})?(R?[CD])[A-Z]?([\d,.]+) *(?:[A-Z]|\/\/|$)/
const NUMBERED_SUBFIELDS = /^(?:\d{3})?([?~>@])\d\d/
const SWIFT_CODE_WORD = /\/(NAME|IBAN|BIC|REMI|EREF|MARF|CSID|TRTP|BENM|ORDP|ADDR|ISDT|PREF|RTRN|PURP)\//
/** The German transaction code that announces unstructured text. */
const UNSTRUCTURED_CODE = /^999(?!\d)/
const LINE_WIDTH = 65

/** Like `dayFrom`, but maps 29 and 30 February to the month's last day, for banks that use a 30/360 calendar. */
const createClampedDay = (year: number, month: number, day: number): string | null =>
  dayFrom(year, month, day) ?? (day === 29 || day === 30 ? createClampedDay(year, month, day - 1) : null)

/** Parses `YYMMDD`. */
export const readShortDay = (digits: string): string | null =>
  createClampedDay(fullYear(Number(digits.slice(0, 2))), Number(digits.slice(2, 4)), Number(digits.slice(4)))

/** Field 61. The booking date is optional and has no year. `RC`, the reversal of a credit, is a debit. */
export const readStatementLine = ({ line, lines: [text = ''] }: Field): Entry => {
  const [, valueDigits = '', month, day, mark, figure] = STATEMENT_LINE.exec(text) ?? refuse('broken_row', line)
  const valueDate = readShortDay(valueDigits)
  const bookingDate = valueDate && Number(month) ? createClampedDay(getNearestYear(valueDate, Number(month)), Number(month), Number(day)) : valueDate
  const cents = readAmount(figure) ?? refuse('unreadable_amount', line, figure)
  return {
    bookingDate: bookingDate ?? refuse('unreadable_day', line, /^\d+/.exec(text)?.[0]),
    amountCents: mark === 'D' || mark === 'RC' ? 0 - cents : cents,
    bankId: text.split('//')[1],
    lines: [],
    kinds: [],
  }
}

/** German and Austrian banks: `166?00type?20purpose?31IBAN?32name`. */
const addNumberedSubfields = (entry: Entry, text: string, separator: string): Entry => {
  const [transactionCode, ...subfields] = text.split(new RegExp(`[${separator}](?=\\d\\d)`))
  const getValues = (numbers: RegExp): string[] => subfields.filter((subfield) => numbers.test(subfield)).map((subfield) => subfield.slice(2))
  return {
    bankId: entry.bankId,
    bookingDate: entry.bookingDate,
    amountCents: entry.amountCents,
    lines: getValues(/^(?:2\d|6[0-5])/),
    kinds: [...getValues(/^00/), transactionCode],
    counterparty: { name: getValues(/^3[23]/).join(''), iban: getValues(/^3[18]/).at(-1) },
  }
}

/** bunq and other Dutch banks: `/IBAN/…/NAME/…/REMI/…`. */
const addCodeWords = (entry: Entry, text: string): Entry => {
  const tokens = text.split(SWIFT_CODE_WORD)
  const getValue = (codeWord: string): string | undefined => getLabelledValues(tokens, codeWord)[0]
  return {
    ...entry,
    lines: getLabelledValues(tokens, 'REMI'),
    endToEndId: getValue('EREF'),
    mandateId: getValue('MARF'),
    creditorId: getValue('CSID'),
    kinds: [getValue('TRTP')],
    counterparty: { name: getValue('NAME'), iban: getValue('IBAN') },
  }
}

/** Adds field 86 to `entry`: numbered subfields, SWIFT code words, or free text, which a repeated field continues. */
export const addDetails = (entry: Entry, { lines }: Field): Entry => {
  const joined = lines.join('').trimStart()
  const separator = NUMBERED_SUBFIELDS.exec(joined)?.[1]
  if (separator) {
    return addNumberedSubfields(entry, joined, separator)
  }
  if (joined.startsWith('/') && joined.includes('/NAME/')) {
    return addCodeWords(entry, joined)
  }
  const text = lines.map((line) => (line.length === LINE_WIDTH ? line : `${line} `)).join('').replace(UNSTRUCTURED_CODE, '')
  return { ...entry, lines: [truncateText(entry.lines.join(' ') + text, MAX_TEXT_LENGTH)] }
}
