import { Email, type Language } from '@mietfluss/types'
import type { JWTPayload } from 'jose'
import type { Context } from '../../Context'
import * as texts from '../../lang/auth'
import { User, type UserRow } from '../../models/User'
import { ApiError } from '../../utils/ApiError'
import { createUser } from '../user/users'
import { type IdentityProof, type IdentityProvider, verifyIdentityToken } from './identityTokens'
import { beginSignIn, type Tokens } from './signIns'

/** Gmail accounts that were opened in Germany or the UK can still have the domain googlemail.com. */
const GMAIL_ADDRESS = /@(gmail|googlemail)\.com$/

/**
 * Apple sends the flag as a boolean or as a string. Google vouches only for the addresses that it hosts (Gmail, and a
 * Workspace domain in `hd`): any other may have changed hands since it was verified.
 */
const provesAddress = (provider: IdentityProvider, claims: JWTPayload, email: string): boolean =>
  String(claims.email_verified) === 'true' && (provider === 'apple' || GMAIL_ADDRESS.test(email) || Boolean(claims.hd))

const userOf = async (context: Context, provider: IdentityProvider, claims: JWTPayload, language: Language): Promise<UserRow> => {
  const idField = `${provider}Id` as const
  const identity = { [idField]: String(claims.sub) }
  const known = await User.findOne(identity).lean()
  if (known) {
    return known
  }
  const { data: email } = Email.safeParse(claims.email)
  if (!email) {
    throw new ApiError(400, 'identity_without_email', texts.identityWithoutEmail)
  }
  const emailConfirmed = provesAddress(provider, claims, email)
  const joinable = { email, emailConfirmed: true, [idField]: { $exists: false } }
  const joined = emailConfirmed && await User.findOneAndUpdate(joinable, { $set: identity }, { returnDocument: 'after' }).lean()
  return joined || createUser(context, { email, emailConfirmed, language, ...identity })
}

/** An identity joins an existing account only when both sides have proved the address. */
export const signInWithIdentity = async (context: Context, provider: IdentityProvider, proof: IdentityProof, language: Language): Promise<Tokens> =>
  beginSignIn(context, await userOf(context, provider, await verifyIdentityToken(context, provider, proof), language))
