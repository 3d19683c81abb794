import { countOf, isPresent } from '@mietfluss/core/collections'
import type { ReadAccount, ReadBooking } from '../ReadBooking'
import { readAmount, signedBy } from './amount'
import { splitBatch } from './batch'
import type { Side } from './counterparty'
import { readDay } from './day'
import { type Entry, toBooking } from './toBooking'
import { listAt, textAt, valueAt } from './tree'

export type EntriesAccount = Pick<ReadAccount, 'iban' | 'ownerName' | 'currency'>

export interface ReadEntries {
  bookings: ReadBooking[]
  /** Booked entries that were left out for want of a day, or of an amount in the account's currency. */
  unreadable: number
}

const MULTI_CURRENCY = 'XXX'
const DATE_FIELDS = ['bookingDate', 'bookingDateTime', 'valueDate', 'valueDateTime']

/** An amount in another currency than the account's is not what the account was charged. */
export const isInCurrency = (written: string | undefined, currency: string): boolean =>
  !written || currency === MULTI_CURRENCY || written.trim().toUpperCase() === currency

const getLines = (entry: unknown, field: string): string[] =>
  listAt(entry, field).map((line) => textAt(line) ?? textAt(line, 'reference')).filter(isPresent)

const visibleLength = (lines: string[]): number => lines.join('').replace(/\s/g, '').length

/** Of two that say the same, the array shows where the lines were cut, and the string which cuts were spaces. */
const chooseFullerLines = (entry: unknown, field: string, arrayField: string): string[] | null => {
  const single = getLines(entry, field)
  const array = getLines(entry, arrayField)
  const lengthDifference = array.length > 0 ? visibleLength(array) - visibleLength(single) : -1
  const lines = lengthDifference > 0 || (lengthDifference === 0 && single[0] === array.join(' ')) ? array : single
  return lines.length > 0 ? lines : null
}

const sideOf = (entry: unknown, role: 'debtor' | 'creditor', ultimate: string): Side => ({
  name: textAt(entry, `${role}Name`) ?? textAt(entry, role, 'name'),
  iban: textAt(entry, `${role}Account`, 'iban') ?? textAt(entry, `${role}Account`),
  ultimate: textAt(entry, ultimate),
})

const isPending = (entry: unknown): boolean => /^(?:PDNG|pending)$/i.test(textAt(entry, 'status') ?? textAt(entry, 'bookingStatus') ?? '')

const readBookingDate = (entry: unknown): string | null => {
  for (const field of DATE_FIELDS) {
    const day = readDay(textAt(entry, field))
    if (day) {
      return day
    }
  }
  return null
}

const readSignedCents = (entry: unknown, currency: string): number | null => {
  const cents = readAmount(valueAt(entry, 'transactionAmount', 'amount'))
  const isReadable = cents !== null && isInCurrency(textAt(entry, 'transactionAmount', 'currency'), currency)
  return isReadable ? signedBy(cents, textAt(entry, 'creditDebitIndicator')) : null
}

const readPayment = (entry: unknown, bookingDate: string, amountCents: number): Entry => {
  const unstructured = chooseFullerLines(entry, 'remittanceInformationUnstructured', 'remittanceInformationUnstructuredArray')
  const structured = chooseFullerLines(entry, 'remittanceInformationStructured', 'remittanceInformationStructuredArray')
  const fallbackLines = structured ?? getLines(entry, 'additionalInformation')
  return {
    bankId: textAt(entry, 'transactionId'),
    bookingDate,
    amountCents,
    debtor: sideOf(entry, 'debtor', 'ultimateDebtor'),
    creditor: sideOf(entry, 'creditor', 'ultimateCreditor'),
    lines: unstructured ?? fallbackLines,
    fallbackLines,
    mandateId: textAt(entry, 'mandateId'),
    creditorId: textAt(entry, 'creditorId'),
    endToEndId: textAt(entry, 'endToEndId'),
    purposeCode: textAt(entry, 'purposeCode'),
    kinds: [
      unstructured || structured ? textAt(entry, 'additionalInformation') : undefined,
      textAt(entry, 'transactionType'),
      textAt(entry, 'proprietaryBankTransactionCode'),
      textAt(entry, 'bankTransactionCode'),
    ],
  }
}

/** Returns the entry's payments: several for a batch with `entryDetails`, and none if the date or amount is unreadable. */
const readEntry = (entry: unknown, currency: string): Entry[] => {
  const bookingDate = readBookingDate(entry)
  const totalCents = readSignedCents(entry, currency)
  if (!bookingDate || totalCents === null) {
    return []
  }
  return splitBatch(listAt(entry, 'entryDetails'), totalCents, (item) => readSignedCents(item, currency))
    .map(({ details, amountCents }) => readPayment(details ? Object.assign({}, entry, details) : entry, bookingDate, amountCents))
}

/** Reads the `booked` list of an XS2A report. No entry, whatever its shape, stops the others. */
export const readJsonEntries = (entries: unknown[], account: EntriesAccount): ReadEntries => {
  const bookingsByEntry = entries.filter((entry) => !isPending(entry))
    .map((entry) => readEntry(entry, account.currency).map((payment) => toBooking(payment, account)))
  return { bookings: bookingsByEntry.flat(), unreadable: countOf(bookingsByEntry, (bookings) => bookings.length === 0) }
}
