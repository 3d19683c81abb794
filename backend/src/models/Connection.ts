import type { BankProblem, Findings, SyncStep } from '@mietfluss/types'
import type { AccountRead } from '../services/connections/readBank'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'

/** The right to use a consent, which one process holds at a time. */
export interface SyncLease {
  token: string
  /** Real time. Its holder keeps moving it, so it passes only after a crash. */
  until: Date
  /** Another sync was asked for meanwhile. */
  again: boolean
}

export interface ConnectionRow extends Owned {
  bankId: string
  bankName: string
  sample: boolean
  /** New with each consent. */
  providerRef: string
  /** The provider's ref, with the consent id and tokens. */
  sealedConsent: string
  /** Kept so that a renewal need not ask again. */
  sealedCustomerNumber: string | null
  consentGivenOn: string
  consentExpiresAt: Date
  /** The ids of the accounts whose long history has been stored under this consent. */
  historyRead: string[]
  /** The `accountKey` of each account in the bank's latest account list. Absent until a sync has fetched that list. */
  listedAccountKeys?: string[]
  lastSyncAt: Date | null
  lastTriedAt: Date | null
  problem: BankProblem | null
  /** Names the present run of failures, so that it raises one alert. */
  outage: string | null
  /** The bank's Retry-After. */
  pausedUntil: Date | null
  unattendedReads: { day: string, count: number }
  lease: SyncLease | null
  step: SyncStep
  findings: Findings
}

export const Connection = ownedModel<ConnectionRow>('Connection', {
  bankId: required(String),
  bankName: required(String),
  sample: required(Boolean),
  providerRef: required(String),
  sealedConsent: required(String),
  sealedCustomerNumber: nullable(String),
  consentGivenOn: required(String),
  consentExpiresAt: required(Date),
  historyRead: [String],
  listedAccountKeys: PlainData,
  lastSyncAt: nullable(Date),
  lastTriedAt: nullable(Date),
  problem: nullable(String),
  outage: nullable(String),
  pausedUntil: nullable(Date),
  unattendedReads: PlainData,
  lease: PlainData,
  step: required(String),
  findings: PlainData,
})

// For the jobs that look across owners.
Connection.schema.index({ 'lease.until': 1 }, { sparse: true }).index({ problem: 1 })

/** One block of a first read, stored until the read is merged into the books. A bank may return that history only once. */
export interface KeptReadRow extends Owned {
  connectionId: string
  /** Shared by the blocks of one read, as is `header`. */
  readId: string
  header: Omit<AccountRead, 'bookings'>
  blockIndex: number
  itemCount: number
  /** The content of a `CompressedBlock` of bookings, in Base64. */
  packed: string
}

export const KeptRead = ownedModel<KeptReadRow>('KeptRead', {
  connectionId: required(String),
  readId: required(String),
  header: PlainData,
  blockIndex: required(Number),
  itemCount: required(Number),
  packed: required(String),
})
