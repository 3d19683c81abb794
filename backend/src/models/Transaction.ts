import type { Booking, BookingChoice, BookingFacts } from '@mietfluss/core'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'
import type { StoredFiling } from './storedFiling'

/** A bank's facts and, apart from them, the owner's choice. */
export interface StoredBooking extends BookingFacts, Pick<Booking, 'formerLikeness'> {
  _id: string
  /** Null for an entry by hand. */
  accountId: string | null
  /** The bank's id, if that is unique on the account. The API shows `_id` for a missing one. */
  providerTxId?: string
  /** The id that the bank gave it at the last read. */
  bankId?: string
  /** The syncs that have supplied it, and the import that added it. Later imports list it in their `knownIds`. */
  sources: string[]
  choice?: BookingChoice
}

export interface TransactionRow extends Owned, StoredBooking {
  /** Written by the derive step alone. */
  filing: StoredFiling
  filingDigest: string
}

/** Reduces a `TransactionRow` to its `StoredBooking`. */
export const BOOKING_PROJECTION = { userId: 0, filing: 0, filingDigest: 0 } as const

export const HAS_CHOICE = { choice: { $exists: true } }

export const Transaction = ownedModel<TransactionRow>('Transaction', {
  accountId: nullable(String),
  providerTxId: String,
  bankId: String,
  sources: [String],
  bookingDate: required(String),
  amountCents: required(Number),
  counterparty: nullable(String),
  counterpartyIban: nullable(String),
  remittance: String,
  mandateId: String,
  creditorId: String,
  endToEndId: String,
  purposeCode: String,
  ultimateParty: String,
  bookingKind: String,
  choice: PlainData,
  formerLikeness: String,
  filing: PlainData,
  filingDigest: String,
}, [[{ bookingDate: 1, _id: 1 }], [{}, { name: 'withChoice', partialFilterExpression: HAS_CHOICE }]])
