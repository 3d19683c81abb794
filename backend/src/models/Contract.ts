import type { SavedContract } from '@mietfluss/core'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'

export interface ContractRow extends Owned, Omit<SavedContract, 'id'> {
  /** The property that it had when that was deleted, so that its bookings fall to no other. */
  deletedPropertyId?: string
  /** Accepted from a sample bank's bookings. */
  sample: boolean
}

export const Contract = ownedModel<ContractRow>('Contract', {
  type: required(String),
  propertyId: nullable(String),
  deletedPropertyId: String,
  unit: nullable(String),
  counterparty: String,
  counterpartyIban: nullable(String),
  terms: PlainData,
  interestRatePct: nullable(Number),
  split: nullable(String),
  intervalMonths: required(Number),
  dueDay: required(Number),
  graceDays: required(Number),
  startDate: required(String),
  endDate: nullable(String),
  enteredOn: required(String),
  partsMonth: required(String),
  partsMonthsByTerm: PlainData,
  acceptedBookingIds: [String],
  declinedProposalIds: [String],
  sample: required(Boolean),
})
