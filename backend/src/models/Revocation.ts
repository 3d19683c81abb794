import { model, Schema } from 'mongoose'
import { required } from './owned'

/** A consent that its bank has yet to hear the end of. It has no link to an owner, so it may outlast one. */
export interface RevocationRow {
  _id: string
  sealedConsent: string
  /** Real time. */
  retryAt: Date
  giveUpAt: Date
}

export const Revocation = model<RevocationRow>('Revocation', new Schema<RevocationRow>(
  { _id: required(String), sealedConsent: required(String), retryAt: required(Date), giveUpAt: required(Date) },
  { collection: 'Revocation', versionKey: false },
))
