import { readCurrency } from './currency'
import { looksLikeDay } from './days'
import { splitFigure } from './figures'

type CellType = 'empty' | 'account' | 'date' | 'amount' | 'currency' | 'text'

/** Exports without a header row. `signature` matches a row's cell types, joined by spaces and without trailing empty cells. */
const HEADERLESS_LAYOUTS = {
  targobank: {
    signature: /^date text (?:amount empty|empty amount) empty empty account$/,
    columnNames: ['Buchungstag', 'Umsatztext', 'Soll', 'Haben', '', '', 'Eigene IBAN'],
  },
  raiffeisenAustria: {
    signature: /^date text date amount currency(?: date)?$/,
    columnNames: ['Buchungstag', 'Umsatztext', 'Valuta', 'Betrag', 'Währung', ''],
  },
  raiffeisenAustriaWithBalance: {
    signature: /^date text amount currency amount currency date$/,
    columnNames: ['Buchungstag', 'Umsatztext', 'Betrag', 'Währung', 'Saldo', '', ''],
  },
  bawag: {
    signature: /^account text date date amount currency$/,
    columnNames: ['Eigene IBAN', 'Umsatztext', 'Buchungstag', 'Valuta', 'Betrag', 'Währung'],
  },
}

/** Layouts that need special handling, and that only their complete header identifies. */
const BANK_HEADERS = {
  /** "amount" is in integer cents. */
  kontist: 'booking_date,valuta_date,amount,name,purpose,end_to_end_id,booking_status',
  /** "Verwendungszweck" starts with the booking type and the counterparty. */
  hypoVereinsbank: 'kontonummer,buchungsdatum,valuta,verwendungszweck,betrag,waehrung',
}

const ACCOUNT = /^'?(?:[A-Z]{2})?\d{9,}'?$/

const getCellType = (cell: string): CellType => {
  if (!cell) {
    return 'empty'
  }
  if (ACCOUNT.test(cell)) {
    return 'account'
  }
  if (looksLikeDay(cell)) {
    return 'date'
  }
  if (splitFigure(cell)) {
    return 'amount'
  }
  return readCurrency(cell) ? 'currency' : 'text'
}

/** Returns the column names of the headerless layout that `cells` is a data row of, if any. */
export const findImplicitHeader = (cells: string[]): string[] | undefined => {
  const types = cells.map((cell) => getCellType(cell.trim()))
  const rowSignature = types.slice(0, types.findLastIndex((type) => type !== 'empty') + 1).join(' ')
  return Object.values(HEADERLESS_LAYOUTS).find(({ signature }) => signature.test(rowSignature))?.columnNames
}

export const matchesBankHeader = (columnNames: string[], bank: keyof typeof BANK_HEADERS): boolean =>
  columnNames.map((name) => name.trim().toLowerCase()).join().includes(BANK_HEADERS[bank])
