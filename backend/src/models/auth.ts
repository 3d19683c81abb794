import { model, Schema } from 'mongoose'
import { nullable, type Owned, ownedModel, required } from './owned'

export interface Expiring {
  /** By the injected clock, and checked in code. */
  expiresAt: Date
  /** By real time, for MongoDB's sweep. */
  sweepAt: Date
}

export const expiringIn = (seconds: number, now: Date): Expiring =>
  ({ expiresAt: new Date(now.getTime() + seconds * 1000), sweepAt: new Date(Date.now() + seconds * 1000) })

const expiring = { expiresAt: required(Date), sweepAt: { ...required(Date), expires: 0 } }

/** One device's sign-in. */
export interface SignInRow extends Owned, Expiring {
  refreshTokenHash: string
  /** Of the token before, which holds until its successor is used. */
  previousTokenHash: string | null
}

export const SignIn = ownedModel<SignInRow>('SignIn', { refreshTokenHash: required(String), previousTokenHash: nullable(String), ...expiring })

export type CodePurpose = 'confirmEmail' | 'resetPassword'

export interface MailCodeRow extends Owned, Expiring {
  purpose: CodePurpose
  codeHash: string
  attempts: number
}

export const MailCode = ownedModel<MailCodeRow>('MailCode', {
  purpose: required(String),
  codeHash: required(String),
  attempts: required(Number),
  ...expiring,
}, [[{ purpose: 1 }, { unique: true }]])

interface NonceRow extends Expiring {
  _id: string
}

/** A sign-in with Apple or Google that has begun. */
export const Nonce = model<NonceRow>('Nonce', new Schema<NonceRow>({ _id: required(String), ...expiring }, { collection: 'Nonce', versionKey: false }))
