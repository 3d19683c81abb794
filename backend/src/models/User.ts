import type { Language } from '@mietfluss/types'
import { model, Schema } from 'mongoose'
import { createId } from '../utils/createId'
import { nullable, required } from './owned'

export interface UserRow {
  _id: string
  email: string
  emailConfirmed: boolean
  passwordHash: string | null
  /** The subject of the owner's identity tokens at each provider. */
  appleId?: string
  googleId?: string
  name: string | null
  language: Language
  onboarded: boolean
  pushToken: string | null
  notifyMissingRent: boolean
  notifyConnection: boolean
  notifySyncError: boolean
  createdAt: Date
}

const userSchema = new Schema<UserRow>({
  _id: { type: String, default: createId },
  email: { ...required(String), unique: true },
  emailConfirmed: { type: Boolean, default: false },
  passwordHash: nullable(String),
  appleId: { type: String, unique: true, sparse: true },
  googleId: { type: String, unique: true, sparse: true },
  name: nullable(String),
  language: required(String),
  onboarded: { type: Boolean, default: false },
  pushToken: nullable(String),
  notifyMissingRent: { type: Boolean, default: true },
  notifyConnection: { type: Boolean, default: true },
  notifySyncError: { type: Boolean, default: true },
  createdAt: required(Date),
}, { collection: 'User', versionKey: false })

export const User = model<UserRow>('User', userSchema)
