import { commonest, distinct, groupBy } from '@mietfluss/core/collections'
import { chooseCounterparty, counterpartySide, type OwnAccount, readIban, type Side } from '../../entries/counterparty'
import { MAX_TEXT_LENGTH } from '../../entries/repairText'
import type { Entry } from '../../entries/toBooking'
import { joinLines } from '../../entries/wrappedLines'
import type { Column, Header } from './header'
import { partyInText } from './partyInText'
import { cellOf, cleanCell, type Row } from './rows'
import type { Table } from './tables'

/** A row whose day and amount have been read. */
export interface BookedRow extends Row, Pick<Entry, 'bookingDate' | 'amountCents'> {}

/** What DKB and others put in the owner's place on a card payment. */
const CARD_ISSUER = 'ISSUER'

/** Decides whose a column called "IBAN" or "Kontonummer" is. */
export const settleIbanColumns = ({ header, rows }: Table): Header => {
  const { eitherIban: either, ownIban, partyIban = [], day = [], party, payee } = header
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

/** The best-named text that the row has, in the lines that numbered columns cut it into. */
const linesOf = ({ cells }: Row, columns: Column[] = []): string[] => {
  const [best = []] = groupBy(columns.filter(({ index }) => cleanCell(cells[index])), ({ rank }) => rank).values()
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
    name: nameIn(row, header.party) ?? sided.name ?? undefined,
    iban: header.partyIban?.map((column) => cellOf(row, [column])).find(readIban) ?? sided.iban ?? undefined,
    ultimate: nameIn(row, header.ultimateParty),
  }
}

export const entryOf = (row: BookedRow, header: Header, account: OwnAccount): Entry => {
  const hasPartyColumn = Boolean(header.party ?? header.payer ?? header.payee)
  const purpose = linesOf(row, header.purpose)
  const bookingText = cellOf(row, header.bookingText)
  const described = linesOf(row, header.description)
  const isKind = (purpose.length > 0 || described.length > 0) && (hasPartyColumn || !header.kind)
  const description = isKind || !bookingText ? described.join('\n') : [bookingText, ...described].join('\n')
  const written = description.includes(purpose.join('\n')) ? description : distinct([description || null, purpose.join('\n')]).join(' ')
  const column = partyIn(row, header, account)
  const { text, name = column.name, iban = column.iban } = hasPartyColumn ? { ...column, text: written } : partyInText(written.slice(0, MAX_TEXT_LENGTH))
  return {
    bookingDate: row.bookingDate,
    amountCents: row.amountCents,
    ...counterpartySide(row.amountCents, { name, iban, ultimate: column.ultimate }),
    lines: [text],
    mandateId: cellOf(row, header.mandateId),
    creditorId: cellOf(row, header.creditorId),
    endToEndId: cellOf(row, header.endToEndId),
    kinds: [cellOf(row, header.kind), isKind ? bookingText : undefined],
  }
}
