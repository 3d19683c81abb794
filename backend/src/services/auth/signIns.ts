import { errors, jwtVerify, SignJWT } from 'jose'
import type { Context } from '../../Context'
import { ownerOf } from '../../database/Owner'
import { expiringIn, SignIn } from '../../models/auth'
import { User, type UserRow } from '../../models/User'
import { type ApiError, createAccountDeletedError, unauthorised } from '../../utils/ApiError'
import { keyedHash, randomToken } from './secrets'

const ACCESS_SECONDS = 15 * 60
/** An unused sign-in outlasts a bank consent, so that the reminder to renew one finds the owner signed in. */
const IDLE_SECONDS = 200 * 86_400

export interface SignedIn {
  userId: string
  sessionId: string
}

export interface Tokens {
  accessToken: string
  refreshToken: string
  user: UserRow
}

const accessKey = (context: Context): Buffer => Buffer.from(keyedHash(context, 'access token key', ''), 'base64url')

const accessTokenFor = (context: Context, { userId, sessionId }: SignedIn): Promise<string> => {
  const now = context.clock.now()
  return new SignJWT({ sub: userId, sid: sessionId, jti: crypto.randomUUID() })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(expiringIn(ACCESS_SECONDS, now).expiresAt)
    .sign(accessKey(context))
}

/** For a token with a valid signature. `account_deleted` lets a client whose deletion response was lost confirm the deletion. */
const createStaleTokenError = async (userId: string): Promise<ApiError> =>
  (await User.exists({ _id: userId }) ? unauthorised() : createAccountDeletedError())

/** Looks the sign-in up each time, so that its end, or the owner's deletion, takes effect at once. */
export const verifyAccessToken = async (context: Context, accessToken: string): Promise<SignedIn> => {
  const options = { algorithms: ['HS256'], currentDate: context.clock.now() }
  const { payload } = await jwtVerify<{ sub: string, sid: string }>(accessToken, accessKey(context), options).catch(async (error: unknown) => {
    // jose verifies the signature before the expiry.
    throw error instanceof errors.JWTExpired ? await createStaleTokenError(String(error.payload.sub)) : unauthorised()
  })
  if (!await SignIn.exists({ _id: payload.sid, userId: payload.sub })) {
    throw await createStaleTokenError(payload.sub)
  }
  return { userId: payload.sub, sessionId: payload.sid }
}

/** A refresh token is two secrets: the first stays and names the sign-in, the second rotates. */
const lineageOf = (refreshToken: string): string => refreshToken.split('.', 1).join('')
const sessionIdOf = (context: Context, refreshToken: string): string => keyedHash(context, 'sign-in', lineageOf(refreshToken))
const hashOf = (context: Context, refreshToken: string): string => keyedHash(context, 'refresh token', refreshToken)

export const beginSignIn = async (context: Context, user: UserRow): Promise<Tokens> => {
  const refreshToken = `${randomToken()}.${randomToken()}`
  const { _id: sessionId } = await ownerOf(context, user._id).signIns.insert({
    _id: sessionIdOf(context, refreshToken),
    refreshTokenHash: hashOf(context, refreshToken),
    previousTokenHash: null,
    ...expiringIn(IDLE_SECONDS, context.clock.now()),
  })
  // The password may have been changed, or the owner deleted, while the credentials were being checked.
  if (!await User.exists({ _id: user._id, passwordHash: user.passwordHash })) {
    await endSignIn(context, refreshToken)
    throw unauthorised()
  }
  return { accessToken: await accessTokenFor(context, { userId: user._id, sessionId }), refreshToken, user }
}

/**
 * A token always has the same successor, and holds until that is used, so parallel refreshes and a lost reply do no harm.
 * Any older token must have been copied, and ends the sign-in.
 */
export const refreshSignIn = async (context: Context, refreshToken: string): Promise<Tokens> => {
  const now = context.clock.now()
  const given = hashOf(context, refreshToken)
  const successor = `${lineageOf(refreshToken)}.${keyedHash(context, 'successor', refreshToken)}`
  const signIn = await SignIn.findOneAndUpdate(
    { _id: sessionIdOf(context, refreshToken), expiresAt: { $gt: now }, $or: [{ refreshTokenHash: given }, { previousTokenHash: given }] },
    { $set: { refreshTokenHash: hashOf(context, successor), previousTokenHash: given, ...expiringIn(IDLE_SECONDS, now) } },
  ).lean()
  const user = signIn && await User.findById(signIn.userId).lean()
  if (!signIn || !user) {
    await endSignIn(context, refreshToken)
    throw unauthorised()
  }
  return { accessToken: await accessTokenFor(context, { userId: user._id, sessionId: signIn._id }), refreshToken: successor, user }
}

export const endSignIn = async (context: Context, refreshToken: string): Promise<void> => {
  await SignIn.deleteOne({ _id: sessionIdOf(context, refreshToken) })
}
