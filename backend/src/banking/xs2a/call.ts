import { randomUUID } from 'node:crypto'
import { asBankError, BankError } from '../BankProvider'
import { textAt } from '../entries/tree'
import { apiUrl } from './links'
import { refreshTokens } from './oauth'
import type { Reply, Request, Session } from './Session'

const TOKEN_MARGIN_MS = 30_000
const ENDED_STATUSES = ['rejected', 'expired', 'revokedByPsu', 'terminatedByTpp']

interface CallOptions {
  headers?: Record<string, string>
  body?: object
  report?: boolean
}

const sendOnce = ({ client, profile, consent, ownerIp }: Session, method: Request['method'], href: string, options: CallOptions): Promise<Reply> => {
  const body = options.body && JSON.stringify(options.body)
  const headers: Record<string, string> = {
    'X-Request-ID': randomUUID(),
    Accept: 'application/json',
    ...(body && { 'Content-Type': 'application/json' }),
    ...(ownerIp && { 'PSU-IP-Address': ownerIp }),
    ...(profile.dateHeader && { Date: client.now().toUTCString() }),
    ...(consent.tokens && { [profile.tokenHeader ?? 'Authorization']: `Bearer ${consent.tokens.access}` }),
    ...profile.headers,
    ...options.headers,
  }
  const signature = profile.signed ? client.sign(headers, body ?? '') : {}
  return client.send({ method, url: apiUrl(profile, href), headers: { ...headers, ...signature }, body, report: options.report })
}

/** A gateway in front of a bank refuses a token with a bare 401. */
const refusesToken = (error: BankError): boolean => error.hasCode(/TOKEN/) || (error.details.status === 401 && !error.details.codes?.length)

/** One XS2A call, with at most one refresh of the access token. */
export const call = async (session: Session, method: Request['method'], href: string, options: CallOptions = {}): Promise<Reply> => {
  const stale = (session.consent.tokens?.expiresAt ?? Infinity) - TOKEN_MARGIN_MS <= session.client.now().getTime()
  const refreshed = stale && await refreshTokens(session)
  try {
    return await sendOnce(session, method, href, options)
  } catch (error) {
    if (!refreshed && refusesToken(asBankError(error)) && await refreshTokens(session)) {
      return sendOnce(session, method, href, options)
    }
    throw error
  }
}

export const consentPath = ({ consent }: Session): string => `/v1/consents/${encodeURIComponent(consent.consentId ?? '')}`

export const readConsentStatus = async (session: Session): Promise<string | undefined> =>
  textAt((await call(session, 'GET', `${consentPath(session)}/status`)).json, 'consentStatus')

/** Reads account data. It tries a failing bank once more, and tells an ended consent from one that only lacks this account. */
export const read = async (session: Session, href: string, options: CallOptions = {}): Promise<Reply> => {
  const headers = { 'Consent-ID': session.consent.consentId ?? '', ...options.headers }
  const attempt = (): Promise<Reply | BankError> => call(session, 'GET', href, { ...options, headers }).catch(asBankError)

  let outcome = await attempt()
  if (outcome instanceof BankError && outcome.problem === 'unreachable' && await session.mayRead()) {
    await session.client.pause()
    outcome = await attempt()
  }
  if (!(outcome instanceof BankError)) {
    return outcome
  }
  const status = outcome.hasCode(/^CONSENT_INVALID$/) ? await readConsentStatus(session) : undefined
  throw status && ENDED_STATUSES.includes(status) ? new BankError('consent_ended', `The consent is ${status}`) : outcome
}
