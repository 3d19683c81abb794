import { bestOf, commonest, countOf, distinct } from '@mietfluss/core/collections'
import { chooseCounterparty, counterpartySide, type OwnAccount, readIban, type Side } from '../../entries/counterparty'
import { MAX_TEXT_LENGTH } from '../../entries/repairText'
import type { Entry } from '../../entries/toBooking'
import { joinLines } from '../../entries/wrappedLines'
import { type Column, getKnownIndexes, type Header } from './header'
import { parsePartyInText, type TextFields } from './partyInText'
import { cellOf, cleanCell, type Row } from './rows'
import type { Table } from './tables'

/** A row whose day and amount have been read. */
export interface BookedRow extends Row, Pick<Entry, 'bookingDate' | 'amountCents'> {}

/** What DKB and others put in the owner's place on a card payment. */
const CARD_ISSUER = 'ISSUER'
const SAMPLE_ROW_COUNT = 100

/** Decides whose a column called "IBAN" or "Kontonummer" is. */
export const settleIbanColumns = ({ header, rows }: Table): Header => {
  const { eitherIban: either, ownIban, partyIban = [], day = header.valueDay ?? [], party, payee } = header
  const valuesIn = (columns: Column[] | undefined): string[] => distinct(rows.map((row) => cellOf(row, columns)))
  if (!either?.[0]) {
    return header
  }
  const values = valuesIn(either)
  const comesFirst = day.some(({ index }) => either.every((column) => column.index < index))
  const names = party ?? payee
  const hasSeveralParties = (names ? valuesIn(names) : distinct(valuesIn(header.amount).map((cell) => cell.includes('-')))).length > 1
  const isOwn = !ownIban && !values.includes('') && (comesFirst || valuesIn(partyIban).some(readIban) || (values.length === 1 && hasSeveralParties))
  return isOwn ? { ...header, ownIban: either } : { ...header, partyIban: [...partyIban, ...either] }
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
const linesOf = ({ cells }: Row, columns: Column[] = []): string[] => {
  const filled = columns.filter(({ index }) => cleanCell(cells[index]))
  const best = filled.filter(({ rank }) => rank === filled[0]?.rank)
  return best.map(({ index }) => (best.length > 1 ? cells[index] ?? '' : cleanCell(cells[index])))
}

const nameIn = (row: Row, columns: Column[] | undefined): string | undefined => {
  const lines = linesOf(row, columns)
  const name = lines.length > 1 ? joinLines(lines) : lines[0]
  return name === CARD_ISSUER ? undefined : name
}

/** Where both sides are named, the owner is whoever mostly stands on the account's side. */
export const ownerNameIn = (rows: BookedRow[], { payer, payee }: Header): string | null =>
  payer && payee ? commonest(rows, (row) => nameIn(row, payer) && nameIn(row, payee) && nameIn(row, row.amountCents < 0 ? payer : payee)) : null

const partyIn = (row: BookedRow, header: Header, account: OwnAccount): Side => {
  const sided = chooseCounterparty(row.amountCents, {
    debtor: { name: nameIn(row, header.payer), iban: cellOf(row, header.payerIban) },
    creditor: { name: nameIn(row, header.payee), iban: cellOf(row, header.payeeIban) },
  }, account)
  return {
    // A lower-ranked party column is no fallback: it holds the owner's name or an IBAN.
    name: nameIn(row, header.party?.filter(({ rank }) => rank === header.party?.[0]?.rank)) ?? sided.name ?? undefined,
    iban: header.partyIban?.map((column) => cellOf(row, [column])).find(readIban) ?? sided.iban ?? undefined,
    ultimate: nameIn(row, header.ultimateParty),
  }
}

const hasPartyColumn = ({ party, payer, payee }: Header): boolean => Boolean(party ?? payer ?? payee)

/** All that the row says, once. "Buchungstext" is the kind of booking, unless it is all there is or has to hold the party. */
const wordingIn = (row: Row, header: Header): { written: string, kind?: string } => {
  const [purpose = '', description = '', bookingText = ''] = [header.purpose, header.description, header.bookingText]
    .map((columns) => linesOf(row, columns).join('\n').slice(0, MAX_TEXT_LENGTH))
  const isKind = Boolean(purpose || description) && (hasPartyColumn(header) || !header.kind)
  const around = isKind ? description : `${bookingText} ${description}`
  return { written: (around.includes(purpose) ? around : `${around} ${purpose}`).trim(), kind: isKind ? bookingText : undefined }
}

export const entryOf = (row: BookedRow, header: Header, account: OwnAccount): Entry => {
  const { written, kind } = wordingIn(row, header)
  const column = partyIn(row, header, account)
  const fields: TextFields = hasPartyColumn(header) ? { ...column, text: written } : parsePartyInText(written)
  return {
    bookingDate: row.bookingDate,
    amountCents: row.amountCents,
    lines: [fields.text, ...linesOf(row, header.purposeContinuation)],
    mandateId: cellOf(row, header.mandateId) || fields.mandateId,
    creditorId: cellOf(row, header.creditorId) || fields.creditorId,
    endToEndId: cellOf(row, header.endToEndId) || fields.endToEndId,
    kinds: [cellOf(row, header.kind), kind],
    ...counterpartySide(row.amountCents, { name: fields.name, iban: fields.iban ?? column.iban, ultimate: column.ultimate }),
  }
}
