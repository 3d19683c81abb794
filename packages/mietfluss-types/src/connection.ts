import { z } from 'zod'
import { Day, Id, Instant, PageQuery, searchText, text } from './common'

export const APP_REDIRECT_URL = 'mietfluss://consent'
export const CONSENT_DAYS = 180
export const RENEWAL_NOTICE_DAYS = 14

export const Bank = z.object({
  id: Id,
  name: z.string(),
  city: z.string().nullable(),
  blz: z.string().nullable(),
  bic: z.string().nullable(),
  /** An invented bank of the sandbox. */
  sample: z.boolean(),
  /** Why the bank cannot be connected: it would need the owner's PIN, or the operator has no interface for it. */
  unavailable: z.enum(['needs_pin', 'not_supported']).nullable(),
  /** Set where the bank must be told the customer's number first. The hint is in the reader's language. */
  customerNumber: z.object({ hint: z.string(), pattern: z.string() }).nullable(),
})
export type Bank = z.infer<typeof Bank>
export const BankQuery = PageQuery.extend({ query: searchText.default('') })

export const ConsentError = z.enum(['cancelled', 'refused', 'timeout'])
export type ConsentError = z.infer<typeof ConsentError>

export const ConsentRenewal = z.object({ redirectUrl: text(500), customerNumber: text(64).optional() })
export type ConsentRenewal = z.infer<typeof ConsentRenewal>
export const ConsentStart = ConsentRenewal.extend({ bankId: Id })
export const ConsentLink = z.object({ consentUrl: z.string() })
export const ConsentFinish = z.object({ code: text(200) })

export const ConnectionStatus = z.enum(['active', 'expiring', 'expired', 'error'])
export type ConnectionStatus = z.infer<typeof ConnectionStatus>

/** What went wrong at a bank, by what the owner can do about it. */
export const BankProblem = z.enum([
  'consent_ended', 'rate_limited', 'blocked', 'operator_fault', 'unreachable', 'account_unavailable', 'unreadable', 'too_many_bookings',
])
export type BankProblem = z.infer<typeof BankProblem>
export const ProblemNotice = z.object({ code: BankProblem, message: z.string() })

export const SyncStep = z.enum(['accounts', 'transactions', 'categories', 'done'])
export type SyncStep = z.infer<typeof SyncStep>

/** What the books hold for the accounts of a sync or an import. */
export const Findings = z.object({
  accounts: z.int(),
  transactions: z.int(),
  categorised: z.int(),
  leases: z.int(),
  loans: z.int(),
  maintenanceFees: z.int(),
})
export type Findings = z.infer<typeof Findings>

export const Connection = z.object({
  id: Id,
  userId: Id,
  bankId: Id,
  bankName: z.string(),
  /** A handle for the consent. The bank's own consent id never leaves the server. */
  providerRef: z.string(),
  sample: z.boolean(),
  status: ConnectionStatus,
  consentExpiresAt: Instant,
  consentEndsOn: Day,
  daysLeft: z.int(),
  lastSyncAt: Instant.nullable(),
  syncing: z.boolean(),
  /** The step that the running sync has reached; its findings fill in as it goes. */
  step: SyncStep,
  findings: Findings,
  problem: ProblemNotice.nullable(),
})
export type Connection = z.infer<typeof Connection>

export const ConnectionRemoval = z.object({ transactions: z.enum(['keep', 'delete']).default('keep') })
