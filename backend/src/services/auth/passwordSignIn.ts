import type { Language } from '@mietfluss/types'
import type { UpdateQuery } from 'mongoose'
import type { Context } from '../../Context'
import { type Owner, ownerOf } from '../../database/Owner'
import * as texts from '../../lang/auth'
import { User, type UserRow } from '../../models/User'
import { ApiError, invalidFields } from '../../utils/ApiError'
import { createUser, getUser, updateUser } from '../user/users'
import { redeemCode, sendCode, wrongCode } from './mailCodes'
import { hashPassword, matchesPassword } from './passwords'
import { limitGuesses, limitMails } from './rateLimits'
import { beginSignIn, type Tokens } from './signIns'

interface Credentials {
  email: string
  password: string
}

interface Attempt extends Credentials {
  network: string
}

/** Guesses count against the password in force, so a reset lets an owner in who had run into the limit. */
const knowsPassword = (context: Context, user: UserRow | null, { email, password, network }: Attempt): Promise<boolean> =>
  limitGuesses(context, user?.passwordHash ?? email, network, () => matchesPassword(password, user?.passwordHash))

export const signUp = async (context: Context, { email, password }: Credentials, language: Language): Promise<Tokens> =>
  beginSignIn(context, await createUser(context, { email, language, passwordHash: await hashPassword(password) }))

export const signIn = async (context: Context, attempt: Attempt): Promise<Tokens> => {
  const user = await User.findOne({ email: attempt.email }).lean()
  if (!await knowsPassword(context, user, attempt) || !user) {
    throw new ApiError(401, 'wrong_credentials', texts.wrongCredentials)
  }
  return beginSignIn(context, user)
}

/**
 * Applies `update` and ends every sign-in except `keptSessionId`. They are removed before the update, so that a crash
 * cannot leave them valid under the new password, and after it, for those that the old password created meanwhile.
 */
const replacePassword = async (owner: Owner, update: UpdateQuery<UserRow>, keptSessionId?: string): Promise<UserRow> => {
  const otherSignIns = keptSessionId ? { _id: { $ne: keptSessionId } } : {}
  await owner.signIns.remove(otherSignIns)
  const user = await updateUser(owner, update)
  await owner.signIns.remove(otherSignIns)
  return user
}

interface PasswordChange {
  currentPassword: string
  password: string
  network: string
  /** The one sign-in that stays. */
  sessionId: string
}

export const changePassword = async (owner: Owner, { currentPassword, password, network, sessionId }: PasswordChange): Promise<void> => {
  const user = await getUser(owner)
  if (!await knowsPassword(owner.context, user, { email: user.email, password: currentPassword, network })) {
    throw invalidFields({ currentPassword: texts.wrongPassword })
  }
  await replacePassword(owner, { $set: { passwordHash: await hashPassword(password) } }, sessionId)
  await owner.mailCodes.remove({ purpose: 'resetPassword' })
}

/**
 * Succeeds for an unknown `email` too. Throws a 503 if the mail cannot be sent, so that the owner does not wait for a code
 * that never arrives. That reveals that the address has an account, as the 409 of `signUp` does.
 */
export const forgotPassword = async (context: Context, email: string): Promise<void> => {
  await limitMails(context, email)
  const user = await User.findOne({ email }).lean()
  if (user) {
    await sendCode(context, user, 'resetPassword')
  }
}

export const resetPassword = async (context: Context, { email, password, code }: Credentials & { code: string }): Promise<Tokens> => {
  const user = await User.findOne({ email }).lean()
  if (!user) {
    throw wrongCode()
  }
  await redeemCode(context, user, 'resetPassword', code)
  const reset = await replacePassword(ownerOf(context, user._id), {
    $set: { passwordHash: await hashPassword(password), emailConfirmed: true },
    // Whoever made the account never proved the address, and may be a stranger who must keep no way in.
    ...!user.emailConfirmed && { $unset: { appleId: true, googleId: true } },
  })
  return beginSignIn(context, reset)
}
