import type { ReadBooking } from '../ReadBooking'
import { chooseCounterparty, type OwnAccount, readIban, type Sides } from './counterparty'
import { repairText } from './repairText'
import { isPlaceholder, tidy, truncateText } from './words'

/** A booked entry in any format, with its day and amount read and all else as the bank wrote it. */
export interface Entry extends Sides {
  bookingDate: string
  amountCents: number
  bankId?: string
  lines: string[]
  /** The next-best text, used if `lines` hold only references. */
  fallbackLines?: string[]
  mandateId?: string
  creditorId?: string
  endToEndId?: string
  purposeCode?: string
  /** The bank's words and codes for the kind of booking. */
  kinds: (string | undefined)[]
}

/** The facts that a booking has only where the bank gives them. */
export const OPTIONAL_FACTS = ['mandateId', 'creditorId', 'endToEndId', 'purposeCode', 'ultimateParty', 'bookingKind'] as const

const MAX_REFERENCE_LENGTH = 256
/** Excel rounds a long numeric reference to scientific notation. */
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i

const referenceIn = (written: string | null | undefined): string | undefined => {
  const reference = written && truncateText(tidy(written), MAX_REFERENCE_LENGTH)
  return reference && !isPlaceholder(reference) && !ROUNDED_NUMBER.test(reference) ? reference : undefined
}

/** The step that all formats share, so that a booking reads the same whichever way it came. */
export const toBooking = (entry: Entry, account: OwnAccount): ReadBooking => {
  const party = chooseCounterparty(entry.amountCents, entry, account)
  const { remittance, references, kind } = repairText(entry.lines, party.name)
  const ibanInText = readIban(references.iban)
  const ultimateParty = referenceIn(party.ultimate) ?? referenceIn(references.ultimateParty)
  const booking: ReadBooking = {
    bankId: referenceIn(entry.bankId),
    bookingDate: entry.bookingDate,
    amountCents: entry.amountCents,
    counterparty: party.name ?? party.ultimate,
    counterpartyIban: party.iban ?? (ibanInText === account.iban ? null : ibanInText),
    remittance: !remittance && entry.fallbackLines ? repairText(entry.fallbackLines, party.name).remittance : remittance,
  }
  const optional = {
    mandateId: referenceIn(entry.mandateId) ?? referenceIn(references.mandateId),
    creditorId: referenceIn(entry.creditorId) ?? referenceIn(references.creditorId),
    endToEndId: referenceIn(entry.endToEndId) ?? referenceIn(references.endToEndId),
    purposeCode: referenceIn(entry.purposeCode) ?? referenceIn(references.purposeCode),
    ultimateParty: ultimateParty === booking.counterparty ? undefined : ultimateParty,
    bookingKind: referenceIn(entry.kinds.filter(Boolean).join(' ')) ?? kind,
  }
  for (const fact of OPTIONAL_FACTS) {
    if (optional[fact]) {
      booking[fact] = optional[fact]
    }
  }
  return booking
}
