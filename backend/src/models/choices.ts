import type * as core from '@mietfluss/core'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'

export interface RuleRow extends Owned {
  likeness: string
  choice: core.Choice
  counterparty: string | null
  reference: string | null
  incoming: boolean
  createdAt: Date
}

export const Rule = ownedModel<RuleRow>('Rule', {
  likeness: required(String),
  choice: PlainData,
  counterparty: nullable(String),
  reference: nullable(String),
  incoming: required(Boolean),
  createdAt: required(Date),
}, [[{ likeness: 1 }, { unique: true }]])

export interface DismissalRow extends Owned {
  /** The suggestion as it stood in the inbox. */
  suggestion: core.Suggestion
  sparedBookingIds: string[]
}

export const Dismissal = ownedModel<DismissalRow>('Dismissal', { suggestion: PlainData, sparedBookingIds: [String] })

export const SuggestionChoice = ownedModel<Owned & core.SuggestionChoice>('SuggestionChoice', {
  bookingId: required(String),
  propertyId: nullable(String),
})

export const RentChoice = ownedModel<Owned & core.RentChoice>('RentChoice', {
  contractId: required(String),
  month: required(String),
  manual: required(Boolean),
  transactionIds: [String],
}, [[{ contractId: 1, month: 1 }, { unique: true }]])

export const Home = ownedModel<Owned & { street: string, sample: boolean }>('Home', { street: required(String), sample: required(Boolean) })
