import type { Detection, Proposal, RentPeriod, Totals, Transaction } from '@mietfluss/types'
import type { ContractFacts } from './books'

/**
 * What a booking is to its contract. `regular` is rent, an instalment or a fee, whole or in part, late ones too;
 * `return` takes such a payment back; `extra` is a settlement, special levy or special repayment.
 */
export type ContractRole = 'regular' | 'return' | 'extra'

/** Where one booking is filed. */
export interface Filing extends Pick<
  Transaction,
  'category' | 'categorySource' | 'propertyId' | 'contractId' | 'parts' | 'splitKnown' | 'repair' | 'toReview' | 'reason'
> {
  role: ContractRole | null
  ruleId: string | null
  /** The key that similar bookings share; null where there is nothing to go by. */
  likeness: string | null
  /** For rent: the months that it pays, adding up to its amount but for what is carried forward. */
  rentMonths?: { month: string, amountCents: number }[]
}

/** Its id stays the same from one run to the next, and is that of no saved contract or dismissal. */
export interface Suggestion extends ContractFacts, Pick<Detection, 'amountCents' | 'transactionIds' | 'months' | 'address' | 'question'> {}

/** The latest interest and principal that a bank printed for a saved loan. */
export interface PrintedParts {
  contractId: string
  interestCents: number
  principalCents: number
}

export interface Filed {
  /** One for each of the books' bookings, in their order. */
  filings: Filing[]
  suggestions: Suggestion[]
  proposals: Proposal[]
  printedParts: PrintedParts[]
}

export interface Rent {
  periods: RentPeriod[]
  /** Per lease, money that no period has taken. */
  credits: { contractId: string, creditCents: number }[]
}

export interface MonthTotals extends Totals {
  month: string
  /** Null for the transactions without a property. */
  propertyId: string | null
}

export interface Derived extends Filed {
  rent: Rent
  totals: MonthTotals[]
}
