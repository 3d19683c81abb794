import type { Bank, BankProblem, ConsentError, Language } from '@mietfluss/types'
import type { PackedList } from '../utils/packedList'
import type { ReadAccount, ReadBooking } from './ReadBooking'

/** Every bank answers this far back without a fresh login. */
export const SURE_HISTORY_DAYS = 89
export const UNATTENDED_READS_A_DAY = 4

export interface ListedBank extends Omit<Bank, 'customerNumber'> {
  customerNumber: { pattern: string, hint: Record<Language, string> } | null
}

/** The owner's next stop at the bank. */
export interface BankVisit {
  url: string
  /** Random, and brought back by the browser: as `state` in the query, or as the next part of the path. */
  state: string
  /** All that the provider must remember of the consent. A secret. */
  ref: string
}

/** What the browser brought back from the bank. */
export interface BankReturn {
  code?: string
  error?: string
}

export interface BankAccess {
  ref: string
  /** Set while the owner waits for the answer. A bank counts all other reads. */
  ownerIp: string | null
  /** Stores a changed ref, before the provider goes on with it. */
  keep: (ref: string) => Promise<void>
  /** Takes one of the reads that the bank allows, if one is left. The provider asks before it repeats a read. */
  mayRead: () => Promise<boolean>
}

export interface ListedAccount extends ReadAccount {
  /** Holds for one consent only. */
  id: string
}

/** What tells one bank's accounts apart from consent to consent. */
export const accountKey = ({ iban, name, currency }: Pick<ReadAccount, 'iban' | 'name' | 'currency'>): string => `${iban ?? name}|${currency}`

export interface PackedEntries {
  bookings: PackedList<ReadBooking>
  /** The distinct booking dates of `bookings`. */
  bookingDates: string[]
  /** The number of entries that could not be read. */
  unreadable: number
}

export interface BankReport extends PackedEntries {
  /** The day that the bank was finally asked for. It may have answered less without saying so. */
  since: string
  /** The booked balance, where the report carries one. */
  balanceCents: number | null
  /** Set if a later page failed; the bookings are then those of the pages before it. */
  failure: BankError | null
}

/** Its message is fit for a log: it holds statuses and codes, and nothing else that the bank wrote. */
export class BankError extends Error {
  constructor(readonly problem: BankProblem, message: string, readonly details: { codes?: string[], status?: number, retryAt?: Date } = {}) {
    super(message)
  }

  hasCode(pattern: RegExp): boolean {
    return this.details.codes?.some((code) => pattern.test(code)) ?? false
  }
}

/** For `catch`: hands a bank's failure on as a value, and leaves every other error thrown. */
export const asBankError = (error: unknown): BankError => {
  if (error instanceof BankError) {
    return error
  }
  throw error
}

export class ConsentFailure extends Error {
  constructor(readonly reason: ConsentError | 'needs_pin' | 'unknown_customer') {
    super(`The consent failed: ${reason}`)
  }
}

/** Account information from banks. A method that calls a bank throws BankError or ConsentFailure. */
export interface BankProvider {
  listBanks: (query: string) => ListedBank[]
  findBank: (bankId: string) => ListedBank | null
  startConsent: (bankId: string, redirectUrl: string, owner: { ip: string, customerNumber?: string }) => Promise<BankVisit>
  /** Gives the last day of the granted consent, or a second visit where the first was only the login. */
  finishConsent: (code: BankReturn, access: BankAccess) => Promise<{ validUntil: string } | BankVisit>
  fetchAccounts: (access: BankAccess) => Promise<ListedAccount[]>
  fetchTransactions: (account: ListedAccount, since: string, access: BankAccess) => Promise<BankReport>
  /** Succeeds, too, if the consent has ended already. */
  revoke: (access: BankAccess) => Promise<void>
}
