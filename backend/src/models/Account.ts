import type { BankProblem, DayRange } from '@mietfluss/types'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'

/** Days that one sync or import has covered. */
export interface Coverage extends DayRange {
  source: string
}

export interface AccountRow extends Owned {
  connectionId: string | null
  bankName: string | null
  iban: string | null
  name: string
  ownerName: string | null
  currency: string
  balanceCents: number | null
  propertyId: string | null
  /** The property that it had when that was deleted, so that its bookings fall to no other. */
  deletedPropertyId?: string
  sample: boolean
  coverage: Coverage[]
  lastSyncAt: Date | null
  unreadableCount: number
  problem: BankProblem | null
}

export const Account = ownedModel<AccountRow>('Account', {
  connectionId: nullable(String),
  bankName: nullable(String),
  iban: nullable(String),
  name: String,
  ownerName: nullable(String),
  currency: required(String),
  balanceCents: nullable(Number),
  propertyId: nullable(String),
  deletedPropertyId: String,
  sample: required(Boolean),
  coverage: PlainData,
  lastSyncAt: nullable(Date),
  unreadableCount: required(Number),
  problem: nullable(String),
})
