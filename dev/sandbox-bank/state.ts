import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

export interface SandboxConsent {
  id: string
  bankId: string
  status: 'received' | 'valid' | 'rejected' | 'revokedByPsu' | 'terminatedByTpp'
  validUntil: string
  redirectUri: string
  nokRedirectUri?: string
  confirmationCode?: string
  /** By account: the day of the last report, and how many that day were asked for without the customer. */
  reads: Record<string, { day: string, unattended: number }>
}

export interface TokenPair {
  access: string
  refresh: string
  expiresAt: number
}

export interface SandboxState {
  consents: SandboxConsent[]
  tokens: TokenPair[]
  /** The month in which the sample data was first shown. */
  storyMonth?: string
  save: () => void
}

/** Kept in `dataDir` if there is one, and else in memory. */
export const loadState = (dataDir: string | undefined): SandboxState => {
  const state: SandboxState = { consents: [], tokens: [], save: () => {} }
  if (!dataDir) {
    return state
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  const file = join(dataDir, 'sandbox-bank.json')
  const save = (): void => {
    writeFileSync(`${file}.new`, JSON.stringify(state), { mode: 0o600 })
    renameSync(`${file}.new`, file)
  }
  return Object.assign(state, existsSync(file) && JSON.parse(readFileSync(file, 'utf8')), { save })
}
