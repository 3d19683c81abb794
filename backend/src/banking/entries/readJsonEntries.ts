import type { ReadAccount, ReadBooking } from '../ReadBooking'
import { readAmount, signedBy } from './amount'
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

/** An amount in another currency than the account's is not what the account was charged. */
export const isInCurrency = (written: string | undefined, currency: string): boolean =>
  !written || currency === MULTI_CURRENCY || written.trim().toUpperCase() === currency

const linesAt = (entry: unknown, field: string): string[] => listAt(entry, field).flatMap((line) => textAt(line) ?? textAt(line, 'reference') ?? [])

const visibleLength = (lines: string[]): number => lines.join('').replace(/\s/g, '').length

/** Of two that say the same, the array shows where the lines were cut, and the string which cuts were spaces. */
const fullerOf = (entry: unknown, field: string): string[] | null => {
  const single = linesAt(entry, field)
  const array = linesAt(entry, `${field}Array`)
  const lead = visibleLength(array) - visibleLength(single)
  const lines = lead > 0 || (lead === 0 && single[0] === array.join(' ')) ? array : single
  return lines.length > 0 ? lines : null
}

const sideOf = (entry: unknown, role: 'debtor' | 'creditor', ultimate: string): Side => ({
  name: textAt(entry, `${role}Name`) ?? textAt(entry, role, 'name'),
  iban: textAt(entry, `${role}Account`, 'iban') ?? textAt(entry, `${role}Account`),
  ultimate: textAt(entry, ultimate),
})

const isPending = (entry: unknown): boolean => /^(?:PDNG|pending)$/i.test(textAt(entry, 'status') ?? textAt(entry, 'bookingStatus') ?? '')

const readEntry = (entry: unknown, currency: string): Entry | null => {
  const bookingDate = readDay(textAt(entry, 'bookingDate')) ?? readDay(textAt(entry, 'valueDate'))
  const cents = readAmount(valueAt(entry, 'transactionAmount', 'amount'))
  if (!bookingDate || cents === null || !isInCurrency(textAt(entry, 'transactionAmount', 'currency'), currency)) {
    return null
  }
  const purpose = fullerOf(entry, 'remittanceInformationUnstructured') ?? fullerOf(entry, 'remittanceInformationStructured')
  return {
    bankId: textAt(entry, 'transactionId'),
    bookingDate,
    amountCents: signedBy(cents, textAt(entry, 'creditDebitIndicator')),
    debtor: sideOf(entry, 'debtor', 'ultimateDebtor'),
    creditor: sideOf(entry, 'creditor', 'ultimateCreditor'),
    lines: purpose ?? linesAt(entry, 'additionalInformation'),
    mandateId: textAt(entry, 'mandateId'),
    creditorId: textAt(entry, 'creditorId'),
    endToEndId: textAt(entry, 'endToEndId'),
    purposeCode: textAt(entry, 'purposeCode'),
    kinds: [
      purpose ? textAt(entry, 'additionalInformation') : undefined,
      textAt(entry, 'transactionType'),
      textAt(entry, 'proprietaryBankTransactionCode'),
      textAt(entry, 'bankTransactionCode'),
    ],
  }
}

/** Reads the `booked` list of an XS2A report. No entry, whatever its shape, stops the others. */
export const readJsonEntries = (entries: unknown[], account: EntriesAccount): ReadEntries => {
  const booked = entries.filter((entry) => !isPending(entry))
  const bookings = booked.flatMap((entry) => readEntry(entry, account.currency) ?? []).map((entry) => toBooking(entry, account))
  return { bookings, unreadable: booked.length - bookings.length }
}
