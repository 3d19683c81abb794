import { bestOf, commonest, countOf, distinct } from '@mietfluss/core/collections'
import { chooseCounterparty, type OwnAccount, type Party, readIban } from '../../entries/counterparty'
import { MAX_TEXT_LENGTH } from '../../entries/repairText'
import { truncateText } from '../../entries/words'
import type { Entry } from '../../entries/toBooking'
import { joinLines } from '../../entries/wrappedLines'
import { type Column, getKnownIndexes, type Header } from './header'
import { matchesBankHeader } from './layouts'
import { parseHypoVereinsbankText, parsePartyInText, type TextFields } from './partyInText'
import { cellOf, cleanCell, type Row } from './rows'
import type { Table } from './tables'

/** A row whose day and amount have been read. */
export interface BookedRow extends Row, Pick<Entry, 'bookingDate' | 'amountCents'> {}

/** What DKB and others put in the owner's place on a card payment. */
const CARD_ISSUER = 'ISSUER'
const SAMPLE_ROW_COUNT = 100

const holdsOwnIban = ({ header, rows }: Table, ibanColumns: Column[]): boolean => {
  const { partyIban, day = header.valueDay ?? [], party, payee, amount } = header
  const getValues = (columns: Column[] | undefined): string[] => distinct(rows.map((row) => cellOf(row, columns)))
  if (header.ownIban || rows.some((row) => !cellOf(row, ibanColumns))) {
    return false
  }
  const comesFirst = day.some(({ index }) => ibanColumns.every((column) => column.index < index))
  const names = party ?? payee
  const hasSeveralParties = (names ? getValues(names) : distinct(getValues(amount).map((cell) => cell.includes('-')))).length > 1
  return comesFirst || getValues(partyIban).some(readIban) || (getValues(ibanColumns).length === 1 && hasSeveralParties)
}

/** Decides whose a column called "IBAN" or "Kontonummer" is. */
export const settleIbanColumns = (table: Table): Header => {
  const { header } = table
  const { eitherIban, partyIban = [] } = header
  if (!eitherIban) {
    return header
  }
  return holdsOwnIban(table, eitherIban) ? { ...header, ownIban: eitherIban } : { ...header, partyIban: [...partyIban, ...eitherIban] }
}

/** If no column name denotes the text, the unknown column with the most multi-word cells is used, so that the text is not lost. */
export const addFallbackTextColumn = (header: Header, { headerRow, rows }: Table): Header => {
  if (header.purpose ?? header.description ?? header.bookingText) {
    return header
  }
  const knownIndexes = new Set(getKnownIndexes(header))
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT)
  const unknownIndexes = [...headerRow.cells.keys()].filter((index) => !knownIndexes.has(index))
  const [textIndex] = bestOf(unknownIndexes, (index) => countOf(sampleRows, ({ cells }) => /\p{L}{3} \S/u.test(cells[index] ?? '')))
  return textIndex === undefined ? header : { ...header, description: [{ index: textIndex, rank: 0, partNumber: 0 }] }
}

/** The best-named text that the row has, in the lines that numbered columns cut it into. */
const getLines = ({ cells }: Row, columns: Column[]): string[] => {
  const filled = columns.filter(({ index }) => cleanCell(cells[index]))
  const best = filled.filter(({ rank }) => rank === filled[0]?.rank)
  return best.map(({ index }) => (best.length > 1 ? cells[index] ?? '' : cleanCell(cells[index])))
}

const getText = (row: Row, columns: Column[] | undefined): string =>
  truncateText(columns && columns.length > 1 ? getLines(row, columns).join('\n') : cellOf(row, columns), MAX_TEXT_LENGTH)

const joinNameLines = (lines: string[]): string | undefined => (lines.length > 1 ? joinLines(lines) : lines[0])

const getName = (row: Row, columns: Column[] | undefined): string | undefined => {
  const name = columns && columns.length > 1 ? joinNameLines(getLines(row, columns)) : cellOf(row, columns)
  return name && name !== CARD_ISSUER ? name : undefined
}

/** Where both sides are named, the owner is whoever mostly stands on the account's side. */
export const findOwnerName = (rows: BookedRow[], { payer, payee }: Header): string | null =>
  payer && payee ? commonest(rows, (row) => getName(row, payer) && getName(row, payee) && getName(row, row.amountCents < 0 ? payer : payee)) : null

/** The counterparty according to the columns that name the payer and the payee separately. */
const choosePayerOrPayee = (row: BookedRow, { payer, payee, payerIban, payeeIban }: Header, account: OwnAccount): Party | undefined =>
  (payer ?? payee ?? payerIban ?? payeeIban) && chooseCounterparty(row.amountCents, {
    debtor: { name: getName(row, payer), iban: cellOf(row, payerIban) },
    creditor: { name: getName(row, payee), iban: cellOf(row, payeeIban) },
  }, account)

const hasPartyColumn = ({ party, payer, payee }: Header): boolean => Boolean(party ?? payer ?? payee)

/** All that the row says, once. "Buchungstext" is the kind of booking, unless it is all there is or has to hold the party. */
const readTextAndKind = (row: Row, header: Header): { text: string, kind?: string } => {
  const purpose = getText(row, header.purpose)
  const description = getText(row, header.description)
  const bookingText = getText(row, header.bookingText)
  const isKind = Boolean(purpose || description) && (hasPartyColumn(header) || !header.kind)
  const prefix = isKind ? description : `${bookingText} ${description}`
  const text = prefix.includes(purpose) ? prefix : `${prefix} ${purpose}`
  // Trimming a concatenation copies it.
  return { text: (prefix ? text : purpose).trim(), kind: isKind ? bookingText : undefined }
}

export const createEntryReader = (header: Header, columnNames: string[], account: OwnAccount): ((row: BookedRow) => Entry) => {
  // A lower-ranked party column is no fallback: it holds the owner's name or an IBAN.
  const partyColumns = header.party?.filter(({ rank }) => rank === header.party?.[0]?.rank)
  const parseText = matchesBankHeader(columnNames, 'hypoVereinsbank') ? parseHypoVereinsbankText : parsePartyInText
  return (row) => {
    const { text, kind } = readTextAndKind(row, header)
    const party = choosePayerOrPayee(row, header, account)
    const fields: TextFields = hasPartyColumn(header) ? { name: getName(row, partyColumns) ?? party?.name ?? undefined, text } : parseText(text)
    return {
      bookingDate: row.bookingDate,
      amountCents: row.amountCents,
      counterparty: {
        name: fields.name,
        iban: fields.iban ?? header.partyIban?.map(({ index }) => cleanCell(row.cells[index])).find(readIban) ?? party?.iban ?? undefined,
        ultimate: getName(row, header.ultimateParty),
      },
      lines: header.purposeContinuation ? [fields.text, ...getLines(row, header.purposeContinuation)] : [fields.text],
      mandateId: cellOf(row, header.mandateId) || fields.mandateId,
      creditorId: cellOf(row, header.creditorId) || fields.creditorId,
      endToEndId: cellOf(row, header.endToEndId) || fields.endToEndId,
      kinds: [cellOf(row, header.kind), kind || fields.kind],
    }
  }
}
