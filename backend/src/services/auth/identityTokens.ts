import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose'
import type { Context } from '../../Context'
import * as texts from '../../lang/auth'
import { expiringIn, Nonce } from '../../models/auth'
import { ApiError } from '../../utils/ApiError'
import { randomToken } from './secrets'

const NONCE_SECONDS = 15 * 60

export type IdentityProvider = 'apple' | 'google'

export interface IdentityProof {
  identityToken: string
  nonce: string
}

export const issueNonce = async ({ clock }: Context): Promise<string> =>
  (await Nonce.create({ _id: randomToken(), ...expiringIn(NONCE_SECONDS, clock.now()) }))._id

const keySets = new Map<string, JWTVerifyGetKey>()

/** The provider's keys. A key that it does not have is the token's fault; any other failure is the provider's. */
const keysAt = (url: string): JWTVerifyGetKey => async (header, token) => {
  const keySet = keySets.get(url) ?? createRemoteJWKSet(new URL(url))
  keySets.set(url, keySet)
  try {
    return await keySet(header, token)
  } catch (error) {
    const unknownKey = error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys
    throw unknownKey ? error : new ApiError(503, 'provider_unreachable', texts.providerUnreachable)
  }
}

/** The token's claims, once its signature, issuer, audience, expiry and nonce hold. The nonce is used up. */
export const verifyIdentityToken = async (context: Context, provider: IdentityProvider, proof: IdentityProof): Promise<JWTPayload> => {
  const settings = context.settings[provider]
  if (!settings) {
    throw new ApiError(400, 'provider_not_offered', texts.providerNotOffered)
  }
  const refused = new ApiError(401, 'identity_refused', texts.identityRefused)
  const now = context.clock.now()
  const { payload } = await jwtVerify(proof.identityToken, keysAt(settings.keysUrl), {
    algorithms: ['RS256'],
    issuer: settings.issuers,
    audience: settings.clientIds,
    requiredClaims: ['sub', 'exp'],
    currentDate: now,
  }).catch((error: unknown) => Promise.reject(error instanceof errors.JOSEError ? refused : error))
  if (payload.nonce !== proof.nonce || !await Nonce.findOneAndDelete({ _id: proof.nonce, expiresAt: { $gt: now } })) {
    throw refused
  }
  return payload
}
