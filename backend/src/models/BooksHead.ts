import type { PrintedParts, Rent } from '@mietfluss/core'
import { type Owned, ownedModel, PlainData, required } from './owned'

export interface AccountStatistics {
  accountId: string
  transactionCount: number
  categorisedCount: number
  /** The saved and the suggested contracts that its bookings are linked to. */
  contractIds: string[]
}

/** What the last derive step found about the books as a whole. */
export interface BooksSummary {
  derivedOn: string
  toReviewCount: number
  otherCurrencies: string[]
  sample: boolean
  printedParts: PrintedParts[]
  credits: Rent['credits']
  accounts: AccountStatistics[]
}

/** One per owner. Every change writes it first, which makes changes to the same books wait for each other. */
export interface BooksHeadRow extends Owned {
  /** New with each transaction: writing it acquires the lock. */
  lockId: string
  /** The digest of the last derive step's input, without the bookings. */
  inputDigest?: string
  summary?: BooksSummary
}

export const BooksHead = ownedModel<BooksHeadRow>('BooksHead', { lockId: required(String), inputDigest: String, summary: PlainData }, [[{}, { unique: true }]])
