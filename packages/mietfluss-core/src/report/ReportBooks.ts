import type { BankAccount, Booking, ContractFacts, OwnedProperty } from '../books'
import type { Filing } from '../derived'

/** What a yearly report is made from. */
export interface ReportBooks {
  today: string
  accounts: (BankAccount & { sample: boolean })[]
  properties: Pick<OwnedProperty, 'id' | 'name'>[]
  /** Saved and suggested ones, since both file bookings. */
  contracts: ContractFacts[]
  /** At least those of `reportDays`, in any order. */
  filed: { booking: Booking, filing: Filing }[]
}
