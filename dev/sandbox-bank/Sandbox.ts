import { dayAt } from '@mietfluss/core/calendar'
import type { Request } from 'express'
import type { BankSetup, FaultMode } from './BankSetup'
import type { SandboxConsent, SandboxState } from './state'

/** What the sandbox's routes share. */
export interface Sandbox {
  now: () => Date
  banks: Map<string, BankSetup>
  state: SandboxState
  /** OAuth codes that wait to be redeemed. */
  codes: Map<string, { challenge: string, redirectUri?: string }>
  fault: FaultMode
  /** Where a bank's interface is. */
  apiUrl: (bank: BankSetup) => string
  /** Where a browser finds a bank's pages. */
  pageUrl: (bank: BankSetup) => string
}

/** Thrown by a route, and sent as an XS2A error. */
export class Refusal extends Error {
  constructor(readonly status: number, readonly code: string) {
    super(code)
  }
}

export const refuse = (status: number, code: string): never => {
  throw new Refusal(status, code)
}

export const queryText = (request: Request, name: string): string | undefined => {
  const value = request.query[name]
  return typeof value === 'string' ? value : undefined
}

export const bankOf = (sandbox: Sandbox, request: Request): BankSetup =>
  sandbox.banks.get(String(request.params.bankId)) ?? refuse(404, 'RESOURCE_UNKNOWN')

export const consentOf = (sandbox: Sandbox, request: Request, id: unknown = request.params.consentId): SandboxConsent =>
  sandbox.state.consents.find((consent) => consent.id === id && consent.bankId === request.params.bankId) ?? refuse(403, 'CONSENT_UNKNOWN')

export const statusOf = (sandbox: Sandbox, { status, validUntil }: SandboxConsent): SandboxConsent['status'] | 'expired' =>
  status === 'valid' && dayAt(sandbox.now()) > validUntil ? 'expired' : status
