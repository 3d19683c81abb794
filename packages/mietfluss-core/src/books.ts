import type { Category, ContractType, DayRange, LoanSplit, Share, Term } from '@mietfluss/types'

/** What a bank says of one booking, whichever way it reached us. */
export interface BookingFacts {
  bookingDate: string
  amountCents: number
  counterparty: string | null
  counterpartyIban: string | null
  /** With wrapped lines joined and SEPA tags gone. */
  remittance: string
  mandateId?: string
  creditorId?: string
  endToEndId?: string
  /** ISO 20022 purpose, such as SALA or RENT. */
  purposeCode?: string
  /** The party on whose behalf the counterparty pays or collects. */
  ultimateParty?: string
  /** The bank's words or codes for the kind of booking, such as "Dauerauftrag" or "PMNT-CCRD-POSD". */
  bookingKind?: string
}

/** An absent field is left to the rules; null is the choice "none". */
export interface Choice {
  category?: Category
  propertyId?: string | null
  contractId?: string | null
  repair?: boolean
}

export interface BookingChoice extends Choice {
  shares?: Share[]
}

export interface Booking extends BookingFacts {
  id: string
  /** Null for an entry by hand. */
  accountId: string | null
  choice?: BookingChoice
  /** The likeness of the rule that matched it before a sync or an import changed its facts. */
  formerLikeness?: string
}

export interface BankAccount {
  id: string
  iban: string | null
  name: string
  ownerName: string | null
  currency: string
  propertyId: string | null
  /** The days for which all of its bookings are known: sorted, and neither touching nor overlapping. */
  coverage: DayRange[]
}

export interface OwnedProperty {
  id: string
  name: string
  street: string | null
  postcode: string | null
  city: string | null
  units: string[]
  /** A deleted property still claims its bookings, so that they fall to no other; they then show none. */
  deleted: boolean
}

export interface ContractFacts {
  id: string
  type: ContractType
  propertyId: string | null
  unit: string | null
  counterparty: string
  counterpartyIban: string | null
  /** Oldest first, and never empty. The first also holds for the months before it. */
  terms: Term[]
  interestRatePct: number | null
  split: LoanSplit | null
  intervalMonths: number
  dueDay: number
  graceDays: number
  startDate: string
  endDate: string | null
}

export interface SavedContract extends ContractFacts {
  /** The day on which the owner saved it. */
  enteredOn: string
  /** The fallback for `partsMonthsByTerm`: an annuity rolls this month's term from here, and other terms from their start. */
  partsMonth: string
  /** By the `from` of each term of a loan: the month for which its parts were given. */
  partsMonthsByTerm?: Record<string, string>
  /** The bookings of the suggestion that it was accepted from. */
  acceptedBookingIds: string[]
  /** Ids of the proposals that the owner has declined. */
  declinedProposalIds: string[]
}

export interface OwnerRule extends Choice {
  id: string
  /** Applies to the bookings whose filing has this `likeness`. */
  likeness: string
}

export interface Dismissal {
  /** The id that the suggestion had. */
  id: string
  type: ContractType
  counterparty: string
  counterpartyIban: string | null
  bookingIds: string[]
  /** A booking of each other suggestion that was in the inbox then; those stay. */
  sparedBookingIds: string[]
}

/** A property that the owner gave a suggestion without accepting it. */
export interface SuggestionChoice {
  /** Applies to the suggestion that holds this booking. */
  bookingId: string
  propertyId: string | null
}

export interface RentChoice {
  contractId: string
  month: string
  manual: boolean
  transactionIds: string[]
}

/** All that one owner's figures depend on, as plain data. */
export interface Books {
  today: string
  ownerName: string | null
  /** Streets, with number, that the owner has called their own home. */
  homes: string[]
  accounts: BankAccount[]
  properties: OwnedProperty[]
  /** In any order. */
  bookings: Booking[]
  contracts: SavedContract[]
  rules: OwnerRule[]
  dismissals: Dismissal[]
  suggestionChoices: SuggestionChoice[]
  rentChoices: RentChoice[]
}
