import type { PrintedParts, Rent } from '@mietfluss/core'
import { type Owned, ownedModel, PlainData, required } from './owned'

/** What the last derive step found about the books as a whole. */
export interface BooksSummary {
  derivedOn: string
  toReviewCount: number
  otherCurrencies: string[]
  sample: boolean
  printedParts: PrintedParts[]
  credits: Rent['credits']
}

/** One per owner. Every change writes it first, which makes changes to the same books wait for each other. */
export interface BooksHeadRow extends Owned {
  /** New with each change. */
  revision: string
  summary?: BooksSummary
}

export const BooksHead = ownedModel<BooksHeadRow>('BooksHead', { revision: required(String), summary: PlainData }, [[{}, { unique: true }]])
