import { randomBytes } from 'node:crypto'
import { asBankError, BankError, type BankVisit, ConsentFailure, UNATTENDED_READS_A_DAY } from '../BankProvider'
import { textAt, valueAt } from '../entries/tree'
import { call } from './call'
import { hrefIn, pageUrl } from './links'
import { beginCodeGrant, discoverServer, obtainTokens } from './oauth'
import { revokeConsent } from './revokeConsent'
import type { Reply, Session } from './Session'

interface WayBack {
  state: string
  redirectUri: string
}

/** A bank may come back with no query at all, so the state is in the path too, unless the URI had to be registered. */
const newWayBack = ({ profile, consent }: Session): WayBack => {
  const state = randomBytes(24).toString('base64url')
  return { state, redirectUri: profile.registeredRedirectUri ? consent.redirectUrl : `${consent.redirectUrl}/${state}` }
}

const accessOf = ({ profile, consent }: Session): object => {
  const accounts = profile.access === 'namedIban' ? [{ iban: consent.customerNumber }] : []
  return profile.access === 'allPsd2' ? { allPsd2: 'allAccounts' } : { balances: accounts, transactions: accounts }
}

const headersOf = ({ profile, consent }: Session, { state, redirectUri }: WayBack): Record<string, string> => ({
  'TPP-Redirect-Preferred': 'true',
  'TPP-Redirect-URI': redirectUri,
  ...(!profile.registeredRedirectUri && { 'TPP-Nok-Redirect-URI': `${redirectUri}/cancelled` }),
  ...(profile.stateHeader && { [profile.stateHeader]: state }),
  ...(consent.customerNumber && profile.access !== 'namedIban' && { 'PSU-ID': consent.customerNumber }),
  ...(profile.customerNumber?.type && { 'PSU-ID-Type': profile.customerNumber.type }),
})

const oauthHref = (body: unknown): string | undefined => hrefIn(body, 'scaOAuth') ?? hrefIn(body, 'scaOAuth2')
const leadsToPage = ({ json }: Reply): boolean => Boolean(hrefIn(json, 'scaRedirect') ?? oauthHref(json))

const wantsPassword = ({ json, headers }: Reply): boolean =>
  headers['aspsp-sca-approach'] === 'EMBEDDED' || Object.keys(valueAt(json, '_links') ?? {}).some((name) => name.endsWith('PsuAuthentication'))

const findPage = async (session: Session, created: Reply, wayBack: WayBack): Promise<string> => {
  const start = hrefIn(created.json, 'startAuthorisation') ?? hrefIn(created.json, 'startAuthorisationWithPsuIdentification')
  const explicit = start && !leadsToPage(created) && !wantsPassword(created)
  const reply = explicit ? await call(session, 'POST', start, { headers: headersOf(session, wayBack), body: {} }) : created

  const { consent, profile } = session
  consent.confirmationHref = hrefIn(reply.json, 'confirmation')
  const redirect = hrefIn(reply.json, 'scaRedirect')
  const metadata = oauthHref(reply.json)
  if (redirect) {
    return pageUrl(profile, redirect, consent.confirmationHref ? { state: wayBack.state } : {})
  }
  if (metadata) {
    return beginCodeGrant(session, await discoverServer(session, metadata), { ...wayBack, scope: `AIS:${consent.consentId}` })
  }
  throw wantsPassword(reply) ? new ConsentFailure('needs_pin') : new BankError('operator_fault', 'The bank offers no consent page')
}

/** Creates the consent at the bank, and deletes it again if the owner has no page to approve it on. */
export const createConsent = async (session: Session): Promise<BankVisit> => {
  const { consent } = session
  const wayBack = newWayBack(session)
  const body = {
    access: accessOf(session),
    recurringIndicator: true,
    validUntil: consent.askedUntil,
    frequencyPerDay: UNATTENDED_READS_A_DAY,
    combinedServiceIndicator: false,
  }
  const created = await call(session, 'POST', '/v1/consents', { headers: headersOf(session, wayBack), body }).catch((error: unknown) => {
    throw consent.customerNumber && asBankError(error).hasCode(/^PSU_CREDENTIALS_INVALID$/) ? new ConsentFailure('unknown_customer') : error
  })
  consent.consentId = textAt(created.json, 'consentId')
  if (!consent.consentId) {
    throw new BankError('unreadable', 'The bank sent no consent id')
  }
  try {
    const url = await findPage(session, created, wayBack)
    // A ref may outlast its owner until it is revoked, so it must not name them.
    return { url, state: wayBack.state, ref: JSON.stringify({ ...consent, customerNumber: undefined }) }
  } catch (error) {
    await revokeConsent(session).catch(asBankError)
    throw error
  }
}

export const startConsent = async (session: Session): Promise<BankVisit> => {
  const { preStep } = session.profile
  if (preStep?.grant === 'authorization_code') {
    const wayBack = newWayBack(session)
    const url = beginCodeGrant(session, preStep, { ...wayBack, scope: preStep.scope })
    return { url, state: wayBack.state, ref: JSON.stringify(session.consent) }
  }
  if (preStep) {
    await obtainTokens(session, preStep.tokenUrl, { grant_type: preStep.grant })
  }
  return createConsent(session)
}
