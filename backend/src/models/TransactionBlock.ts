import type { Booking, Filing } from '@mietfluss/core'
import { type Owned, ownedModel, required } from './owned'

/** A bank's facts and, apart from them, the owner's choice. */
export interface StoredBooking extends Booking {
  /** The bank's id, if that is unique on the account. The API shows `id` for a missing one. */
  providerTxId?: string
  /** The id that the bank gave it at the last read. */
  bankId?: string
  /** The syncs that have supplied it, and the import that added it. Later imports list it in their `knownIds`. */
  sources: string[]
}

export interface StoredTransaction {
  booking: StoredBooking
  filing: Filing
}

/** What the transactions of a block contain, so that a query can skip the blocks that have no match. */
export interface BlockSummary {
  bookingIds: string[]
  accountIds: string[]
  contractIds: string[]
  partKeys: string[]
  /** One for each transaction that has a likeness, so that they can be counted. */
  likenesses: string[]
  hasChoice: boolean
  hasToReview: boolean
  hasUnknownSplit: boolean
  /** One line per booking. */
  searchText: string
}

export interface BlockContent {
  /** The sort key of the first transaction. */
  firstKey: string
  transactionCount: number
  /** `StoredBooking[]` as Brotli-compressed JSON, in ascending order of their sort keys. */
  bookings: Uint8Array
  /** `FilingTuple[]` in the same encoding and order. */
  filings: Uint8Array
}

/** Consecutive transactions of one month. Only the derive step writes these rows. */
export interface TransactionBlockRow extends Owned, BlockContent, BlockSummary {
  /** Tells whether `bookings` or `filings` have changed without loading them. */
  digest: string
}

export const TransactionBlock = ownedModel<TransactionBlockRow>('TransactionBlock', {
  firstKey: required(String),
  transactionCount: required(Number),
  digest: required(String),
  bookings: required(Buffer),
  filings: required(Buffer),
  bookingIds: [String],
  accountIds: [String],
  contractIds: [String],
  partKeys: [String],
  likenesses: [String],
  hasChoice: required(Boolean),
  hasToReview: required(Boolean),
  hasUnknownSplit: required(Boolean),
  searchText: String,
}, [[{ firstKey: 1 }, { unique: true }]])
