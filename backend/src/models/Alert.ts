import type { BankProblem } from '@mietfluss/types'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'

export interface MissingRentFacts {
  type: 'missing_rent'
  contractId: string
  tenant: string
  property: string | null
  month: string
  dueDate: string
  expectedCents: number
  openCents: number
}

/** What an alert tells, kept apart from its wording so that each reader gets their language. */
export type AlertFacts
  = | MissingRentFacts
    | { type: 'connection_renewal', bankName: string, endsOn: string }
    | { type: 'sync_error', bankName: string, problem: BankProblem }

export interface AlertRow extends Owned {
  /** Names the occasion, which gets one alert. */
  key: string
  refId: string
  facts: AlertFacts
  /** Raised while its type was turned off. It is kept so that turning the type on brings no old news. */
  muted: boolean
  settled: boolean
  createdAt: Date
  readAt: Date | null
  /** When to try its mail next, in real time. Absent once nothing is left to send. */
  mailDueAt?: Date
  mailAttempts: number
}

export const Alert = ownedModel<AlertRow>('Alert', {
  key: required(String),
  refId: required(String),
  facts: PlainData,
  muted: required(Boolean),
  settled: required(Boolean),
  createdAt: required(Date),
  readAt: nullable(Date),
  mailDueAt: Date,
  mailAttempts: required(Number),
}, [[{ key: 1 }, { unique: true }], [{ createdAt: -1, _id: -1 }]])

Alert.schema.index({ mailDueAt: 1 }, { sparse: true })
