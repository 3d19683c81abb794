import type { Xs2aProfile } from '@mietfluss/backend/banking/directory/Profile'

/** Its entries are served unchanged, malformed ones too. */
export interface SandboxAccount {
  iban?: unknown
  name?: unknown
  currency?: unknown
  ownerName?: unknown
  balance?: unknown
  booked?: unknown[] | null
  pending?: unknown[] | null
}

/** Left empty, it is a plain redirect bank that answers in JSON and sends the browser straight back. */
export interface Behaviour {
  approach?: 'redirect' | 'oauth' | 'login-first' | 'token-first' | 'embedded'
  consentPage?: boolean
  explicitStart?: boolean
  confirmation?: boolean
  clientCertificate?: boolean
  signatures?: boolean
  customerNumber?: Xs2aProfile['customerNumber']
  /** Grants at most so many days. */
  consentDays?: number
  /** Approving a consent ends the earlier ones, as for one customer of a real bank. */
  oneConsent?: boolean
  reports?: 'json' | 'camt' | 'download'
  pageSize?: number
  /** How it treats a request for more than 90 days. */
  history?: 'all' | 'first-read-only' | 'refused'
  /** Allows each report four times a day without the customer's address. */
  rateLimit?: boolean
}

export interface BankSetup extends Behaviour {
  id: string
  name: string
  city?: string
  blz?: string
  bic?: string
  accounts: () => SandboxAccount[]
}

export type FaultMode = 'none' | 'slow' | 'unreachable' | 'refusing'
