import type { Xs2aProfile } from '../directory/Profile'
import type { CompressedBody } from './body'
import type { ReportPage, UnreadPage } from './readReportPage'

export interface Tokens {
  url: string
  access: string
  refresh?: string
  /** In milliseconds since 1970. */
  expiresAt?: number
}

export interface CodeGrant {
  tokenUrl: string
  verifier: string
  redirectUri?: string
}

/** What a `ref` holds. It names its bank by id, so that it outlives a change of the bank's address. */
export interface Consent {
  bankId: string
  redirectUrl: string
  customerNumber?: string
  /** Missing while the owner is at the login of an OAuth pre-step. */
  consentId?: string
  askedUntil: string
  confirmationHref?: string
  /** Set while an OAuth code is awaited. */
  codeGrant?: CodeGrant
  tokens?: Tokens
}

export interface Reply {
  status: number
  headers: Record<string, unknown>
  content: CompressedBody
  /** Undefined for a report, and for what is not JSON. */
  json: unknown
}

export interface Request {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  url: string
  headers: Record<string, string>
  body?: string
  /** A report may be larger, and take longer, than any other answer. */
  report?: boolean
}

/** The operator, as banks know it. */
export interface Client {
  id: string
  now: () => Date
  /** Waits before asking a bank again. */
  pause: () => Promise<void>
  /** Throws a BankError unless the answer is a success. */
  send: (request: Request) => Promise<Reply>
  readPage: (page: UnreadPage) => Promise<ReportPage | null>
  /** The headers that sign a request. */
  sign: (headers: Record<string, string>, body: string) => Record<string, string>
}

/** One consent in use. */
export interface Session {
  client: Client
  profile: Xs2aProfile
  consent: Consent
  ownerIp: string | null
  /** Stores `consent` after a change. */
  save: () => Promise<void>
  mayRead: () => Promise<boolean>
}
