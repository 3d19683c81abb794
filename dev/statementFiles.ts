import type { BookingFacts } from '@mietfluss/core'
import { groupBy } from '@mietfluss/core/collections'
import { sumOf } from '@mietfluss/core/money'
import { camtReport } from './sandbox-bank/camtReport'

const figure = (cents: number): string => (cents / 100).toFixed(2).replace('.', ',')
const cut = (text: string, width: number): string[] => text.match(new RegExp(`.{1,${width}}`, 'g')) ?? []
const germanDay = (day: string): string => day.split('-').reverse().join('.')
const table = (rows: (string | null | undefined)[][]): string =>
  rows.map((cells) => `${cells.map((cell) => `"${cell?.replaceAll('"', '""') ?? ''}"`).join(';')}\r\n`).join('')

const csv = (iban: string, bookings: BookingFacts[]): string => table([
  [
    'Auftragskonto', 'Buchungstag', 'Buchungstext', 'Verwendungszweck', 'Glaeubiger ID', 'Mandatsreferenz', 'Kundenreferenz (End-to-End)',
    'Beguenstigter/Zahlungspflichtiger', 'Kontonummer/IBAN', 'Betrag', 'Waehrung',
  ],
  ...bookings.toReversed().map((booking) => [
    iban, germanDay(booking.bookingDate), booking.bookingKind, booking.remittance, booking.creditorId, booking.mandateId, booking.endToEndId,
    booking.counterparty, booking.counterpartyIban, figure(booking.amountCents), 'EUR',
  ]),
])

/** As Commerzbank writes it: name, purpose and reference in one cell. */
const csvWithoutParty = (iban: string, bookings: BookingFacts[]): string => table([
  ['Buchungstag', 'Umsatzart', 'Buchungstext', 'Betrag', 'Währung', 'IBAN Kontoinhaber'],
  ...bookings.map(({ bookingDate, amountCents, counterparty, remittance, endToEndId = 'NOTPROVIDED', bookingKind }) => {
    const text = [counterparty?.slice(0, 35), ...cut(remittance, 35), counterparty && `End-to-End-Ref.: ${endToEndId}`].join(' ')
    return [germanDay(bookingDate), bookingKind, text.replace(/ +/g, ' '), figure(amountCents), 'EUR', iban]
  }),
])

/** Converts a booking to an entry of an XS2A transaction report. */
export const toBankEntry = ({ amountCents, counterparty, counterpartyIban, remittance, bookingKind, ...references }: BookingFacts): object => {
  const role = amountCents < 0 ? 'creditor' : 'debtor'
  return {
    ...references,
    transactionAmount: { currency: 'EUR', amount: (amountCents / 100).toFixed(2) },
    [`${role}Name`]: counterparty,
    [`${role}Account`]: { iban: counterpartyIban },
    remittanceInformationUnstructured: remittance,
    additionalInformation: bookingKind,
  }
}

const writeCamt = (iban: string, bookings: BookingFacts[]): string => camtReport({ iban, currency: 'EUR' }, bookings.map(toBankEntry), new Date(0))

const mt940 = (iban: string, bookings: BookingFacts[]): string => {
  const mark = (cents: number): string => (cents < 0 ? 'D' : 'C')
  const subfields = (first: number, lines: string[]): string => lines.map((line, index) => `?${first + index}${line}`).join('')
  let balance = 0
  const days = groupBy(bookings, ({ bookingDate }) => bookingDate.slice(2).replaceAll('-', ''))
  return [...days].sort(([a], [b]) => a.localeCompare(b)).flatMap(([day, own]) => {
    const opening = `:60F:${mark(balance)}${day}EUR${figure(Math.abs(balance))}`
    balance += sumOf(own, ({ amountCents }) => amountCents)
    const entries = own.flatMap(({ amountCents, counterparty, counterpartyIban, remittance, endToEndId, mandateId }) => {
      const purpose = [endToEndId && `EREF+${endToEndId}`, mandateId && `MREF+${mandateId}`, `SVWZ+${remittance}`]
        .flatMap((text) => cut(text ?? '', 27))
      const name = subfields(32, cut(counterparty ?? '', 27).slice(0, 2))
      const details = `:86:166${subfields(20, purpose.slice(0, 10))}?31${counterpartyIban ?? ''}${name}`
      return [`:61:${day}${day.slice(2)}${mark(amountCents)}R${figure(Math.abs(amountCents))}NMSCNONREF`, ...cut(details, 65)]
    })
    return [':20:STARTUMS', `:25:${iban}`, ':28C:0', opening, ...entries, `:62F:${mark(balance)}${day}EUR${figure(Math.abs(balance))}`, '-']
  }).join('\r\n')
}

/** Writes one account's bookings as a bank would export them, for tests and benchmarks. */
export const statementWriters = { csv, csvWithoutParty, camt: writeCamt, mt940 }
