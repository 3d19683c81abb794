import type { ConnectionRow } from './Connection'
import { nullable, type Owned, ownedModel, PlainData, required } from './owned'

/** A consent from its start until the app has finished it. */
export interface PendingConsentRow extends Owned, Pick<ConnectionRow, 'bankId' | 'bankName' | 'sample' | 'sealedConsent' | 'sealedCustomerNumber'> {
  /** The connection that it renews. */
  connectionId: string | null
  redirectUrl: string
  /** Set while the owner is at the bank. */
  stateHash: string | null
  /** Set once the bank has granted it. */
  granted: { codeHash: string, validUntil: string } | null
  expiresAt: Date
}

export const PendingConsent = ownedModel<PendingConsentRow>('PendingConsent', {
  bankId: required(String),
  bankName: required(String),
  sample: required(Boolean),
  sealedConsent: required(String),
  sealedCustomerNumber: nullable(String),
  connectionId: nullable(String),
  redirectUrl: required(String),
  stateHash: nullable(String),
  granted: PlainData,
  expiresAt: required(Date),
})

// The browser comes back from the bank without a token, so its state must find the owner.
PendingConsent.schema.index({ stateHash: 1 })
