import type { BankAccount, Booking, ContractFacts, OwnedProperty } from '../books'
import type { Filing } from '../derived'

export type ReportBooking = Pick<Booking, 'id' | 'accountId' | 'bookingDate' | 'amountCents' | 'counterparty' | 'remittance' | 'mandateId' | 'creditorId'>

export interface ReportFiling extends Pick<Filing, 'category' | 'propertyId' | 'contractId' | 'parts' | 'splitKnown' | 'repair' | 'toReview' | 'role' | 'rentMonths'> {
  reason: Pick<Filing['reason'], 'split'>
}

/** What a yearly report is made from. */
export interface ReportBooks {
  today: string
  accounts: (BankAccount & { sample: boolean })[]
  properties: Pick<OwnedProperty, 'id' | 'name'>[]
  /** Saved and suggested ones, since both file bookings. */
  contracts: ContractFacts[]
  /** At least those of `reportDays`, in any order. */
  filed: { booking: ReportBooking, filing: ReportFiling }[]
}
