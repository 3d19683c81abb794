import { readAmount } from '../../entries/amount'
import type { Balance, StatementPart } from '../../ReadBooking'
import { findIban } from '../../entries/findIban'
import { refuse } from '../Refusal'
import { type Field, splitFields } from './fields'
import { addDetails, readShortDay, readStatementLine } from './readBookingFields'

const BALANCE = /^([CD])(\d{6})([A-Z]{3})?([\d,.]+)/

const readBalance = ({ line, lines: [text = ''] }: Field): Balance & { currency: string } => {
  const [, mark, digits = '', currency = 'EUR', figure] = BALANCE.exec(text) ?? refuse('broken_row', line)
  const cents = readAmount(figure) ?? refuse('unreadable_amount', line, figure)
  return { cents: mark === 'D' ? 0 - cents : cents, day: readShortDay(digits), currency }
}

const openStatement = (account: string, field: Field): StatementPart => {
  const { currency, ...opening } = readBalance(field)
  const accountNumber = account.replace(currency, '').trim()
  return { iban: findIban(account), accountNumber, currency, name: null, ownerName: null, bankName: null, opening, from: null, to: null, entries: [] }
}

const closeStatement = (statement: StatementPart, field: Field): StatementPart => {
  const { cents, day } = readBalance(field)
  const expected = statement.entries.reduce((balance, { amountCents }) => balance + amountCents, statement.opening?.cents ?? 0)
  return cents === expected ? { ...statement, closing: { cents, day } } : refuse('balance_mismatch', field.line)
}

/** Reads the statements of an MT940 file, each of which must lead from its opening balance to its closing one. */
export const readMt940 = (lines: Iterable<string>): StatementPart[] => {
  const statements: StatementPart[] = []
  let lastField: Field | undefined
  let account = ''
  let open: StatementPart | null = null
  // Field 34 marks an MT942 message, in which some banks append what is not booked yet.
  let inPreview = false
  for (const field of splitFields(lines)) {
    lastField = field
    if (field.tag === '25') {
      account = field.lines[0] ?? ''
      inPreview = false
    } else if (field.tag === '34') {
      inPreview = !open
    } else if (field.tag === '60') {
      open = open ? refuse('cut_off', field.line) : openStatement(account, field)
    } else if (field.tag === '61' && !inPreview) {
      const { entries } = open ?? refuse('cut_off', field.line)
      entries.push(readStatementLine(field))
    } else if (field.tag === '86') {
      open?.entries.push(...open.entries.splice(-1).map((entry) => addDetails(entry, field)))
    } else if (field.tag === '62') {
      statements.push(closeStatement(open ?? refuse('cut_off', field.line), field))
      open = null
    }
  }
  return open || lastField?.tag.startsWith('2') ? refuse('cut_off', lastField?.line) : statements
}
