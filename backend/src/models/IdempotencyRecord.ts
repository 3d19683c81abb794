import { type Owned, ownedModel, required } from './owned'

/** Longer than the usual 24 hours, because a phone can keep an unsaved form open for days. */
const RETENTION = '7d'

/** Maps an `Idempotency-Key` to the resource that its request created. */
export interface IdempotencyRecordRow extends Owned {
  key: string
  /** A digest of the request's endpoint, path parameters and body. */
  fingerprint: string
  resourceId: string
  /** Real time, not the injected clock's, because a TTL index reads it. */
  createdAt: Date
}

export const IdempotencyRecord = ownedModel<IdempotencyRecordRow>('IdempotencyRecord', {
  key: required(String),
  fingerprint: required(String),
  resourceId: required(String),
  createdAt: { ...required(Date), expires: RETENTION },
}, [[{ key: 1 }, { unique: true }]])
