import { z } from 'zod'
import { Id, Instant, optionalText } from './common'
import { broken, Language } from './messages'

export const Email = z.string().trim().toLowerCase().max(254).check(z.email())
export const NewPassword = z.string().min(10).max(200)
const Password = z.string().min(1).max(200)
const Token = z.string().min(1).max(8192)
const MailCode = z.string().max(20).overwrite((typed) => typed.replace(/[\s-]/g, '')).refine((code) => /^\d{6}$/.test(code), broken('code'))

export const User = z.object({
  id: Id,
  email: z.string(),
  emailConfirmed: z.boolean(),
  name: z.string().nullable(),
  language: Language,
  hasPassword: z.boolean(),
  onboarded: z.boolean(),
  pushToken: z.string().nullable(),
  notifyMissingRent: z.boolean(),
  notifyConnection: z.boolean(),
  notifySyncError: z.boolean(),
  createdAt: Instant,
})
export type User = z.infer<typeof User>

export const UserChange = z.object({
  name: optionalText(80),
  language: Language,
  onboarded: z.boolean(),
  pushToken: optionalText(512),
  notifyMissingRent: z.boolean(),
  notifyConnection: z.boolean(),
  notifySyncError: z.boolean(),
}).partial()
export type UserChange = z.infer<typeof UserChange>

export const Session = z.object({ accessToken: z.string(), refreshToken: z.string(), user: User })
export type Session = z.infer<typeof Session>

export const SignUp = z.object({ email: Email, password: NewPassword })
export const SignIn = z.object({ email: Email, password: Password })
export const IdentitySignIn = z.object({ identityToken: Token, nonce: Token })
export const RefreshToken = z.object({ refreshToken: Token })
export const ForgotPassword = z.object({ email: Email })
export const PasswordReset = z.object({ email: Email, code: MailCode, password: NewPassword })
export const PasswordChange = z.object({ currentPassword: Password, password: NewPassword })
export const EmailConfirmation = z.object({ code: MailCode })
