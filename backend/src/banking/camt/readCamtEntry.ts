import { flatMap, isPresent } from '@mietfluss/core/collections'
import { readAmount, signedBy } from '../entries/amount'
import { type Payment, splitBatch } from '../entries/batch'
import type { Side } from '../entries/counterparty'
import { readDay } from '../entries/day'
import type { Entry } from '../entries/toBooking'
import { listAt, textAt, valueAt } from '../entries/tree'

export const figureAt = (element: unknown, ...path: string[]): string | undefined => textAt(element, ...path, '#text') ?? textAt(element, ...path)

/** camt's amounts have no sign, so one without an indicator is unreadable. */
export const centsOf = (figure: string | undefined, indicator: string | undefined): number | null => {
  const cents = readAmount(figure)
  return cents !== null && /^\s*(?:CRDT|DBIT)\s*$/.test(indicator ?? '') ? signedBy(cents, indicator) : null
}

export const dateAt = (element: unknown, name: string): string | undefined => textAt(element, name, 'Dt') ?? textAt(element, name, 'DtTm')

export const isBooked = (ntry: unknown): boolean =>
  valueAt(ntry, 'Sts') === undefined || (textAt(ntry, 'Sts') ?? textAt(ntry, 'Sts', 'Cd'))?.trim() === 'BOOK'

/** From version 8 on, a party is wrapped in `Pty`. */
const partyAt = (details: unknown, role: string): unknown => valueAt(details, 'RltdPties', role, 'Pty') ?? valueAt(details, 'RltdPties', role)

const sideOf = (details: unknown, role: 'Dbtr' | 'Cdtr'): Side => ({
  name: textAt(partyAt(details, role), 'Nm'),
  iban: textAt(details, 'RltdPties', `${role}Acct`, 'Id', 'IBAN'),
  ultimate: textAt(partyAt(details, `Ultmt${role}`), 'Nm'),
})

const creditorIdOf = (details: unknown): string | undefined =>
  flatMap(['PrvtId', 'OrgId'], (kind) => listAt(partyAt(details, 'Cdtr'), 'Id', kind, 'Othr'))
    .map((other) => textAt(other, 'Id'))
    .find((id) => /^[A-Z]{2}\d{2}/.test(id ?? ''))

/** The lines of each text that the payment has, best first. */
const readTexts = (details: unknown): string[][] => [
  listAt(details, 'RmtInf', 'Ustrd'),
  listAt(details, 'RmtInf', 'Strd').flatMap((part) => [valueAt(part, 'CdtrRefInf', 'Ref'), ...listAt(part, 'AddtlRmtInf')]),
  listAt(details, 'AddtlTxInf'),
].map((lines) => lines.map((line) => textAt(line)).filter(isPresent)).filter((lines) => lines.length > 0)

const codeOf = (element: unknown): string | undefined => {
  const domain = valueAt(element, 'BkTxCd', 'Domn')
  return domain
    ? [textAt(domain, 'Cd'), textAt(domain, 'Fmly', 'Cd'), textAt(domain, 'Fmly', 'SubFmlyCd')].join('-')
    : textAt(element, 'BkTxCd', 'Prtry', 'Cd')
}

const readPayments = (ntry: unknown, totalCents: number): Payment[] => {
  const items = flatMap(listAt(ntry, 'NtryDtls'), (group) => listAt(group, 'TxDtls'))
  return splitBatch(items, totalCents, (item) => {
    const figure = figureAt(item, 'Amt') ?? figureAt(item, 'AmtDtls', 'TxAmt', 'Amt') ?? figureAt(item, 'AmtDtls', 'InstdAmt', 'Amt')
    return centsOf(figure, textAt(item, 'CdtDbtInd') ?? textAt(ntry, 'CdtDbtInd'))
  })
}

export interface EntryFault {
  field: 'amount' | 'currency' | 'day'
  value: string
}

/** The payments of one `Ntry`, or what keeps it from being read. */
export const readCamtEntry = (ntry: unknown): Entry[] | EntryFault => {
  const bookingDate = readDay(dateAt(ntry, 'BookgDt')) ?? readDay(dateAt(ntry, 'ValDt'))
  const totalCents = centsOf(figureAt(ntry, 'Amt'), textAt(ntry, 'CdtDbtInd'))
  if (totalCents === null) {
    return { field: 'amount', value: figureAt(ntry, 'Amt') ?? '' }
  }
  if (!bookingDate) {
    return { field: 'day', value: dateAt(ntry, 'BookgDt') ?? '' }
  }
  const note = textAt(ntry, 'AddtlNtryInf')
  return readPayments(ntry, totalCents).map(({ details, amountCents }, _index, payments) => {
    const [purpose, fallbackLines] = readTexts(details)
    return {
      bankId: (payments.length === 1 ? textAt(ntry, 'AcctSvcrRef') : undefined) ?? textAt(details, 'Refs', 'AcctSvcrRef'),
      bookingDate,
      amountCents,
      debtor: sideOf(details, 'Dbtr'),
      creditor: sideOf(details, 'Cdtr'),
      lines: purpose ?? [note ?? ''],
      fallbackLines,
      mandateId: textAt(details, 'Refs', 'MndtId'),
      creditorId: creditorIdOf(details),
      endToEndId: textAt(details, 'Refs', 'EndToEndId'),
      purposeCode: textAt(details, 'Purp', 'Cd'),
      kinds: [purpose && note, codeOf(details) ?? codeOf(ntry)],
    }
  })
}
