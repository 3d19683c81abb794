import { randomUUID } from 'node:crypto'
import { type Request, type RequestHandler, Router, urlencoded } from 'express'
import type { BankSetup } from './BankSetup'
import { consentPage } from './consentPage'
import { grant } from './consentRoutes'
import { bankOf, consentOf, queryText, refuse, type Sandbox } from './Sandbox'
import type { SandboxConsent } from './state'

/** A customer at the bank's page. */
interface Visit {
  /** Missing at the login of an OAuth pre-step. */
  consent?: SandboxConsent
  redirectUri: string
  oauth?: { challenge: string, redirectUri?: string }
}

/** Carries a decision out, and gives the address and query that the browser goes back with. */
const decide = (sandbox: Sandbox, bank: BankSetup, { consent, redirectUri, oauth }: Visit, decision: unknown): [string, Record<string, string>] => {
  const undecided = consent?.status === 'received' ? consent : undefined
  if (decision !== 'approve') {
    if (undecided && decision === 'refuse') {
      undecided.status = 'rejected'
    }
    return [consent?.nokRedirectUri ?? redirectUri, decision === 'refuse' ? { error: 'access_denied' } : {}]
  }
  const code = randomUUID()
  if (oauth) {
    sandbox.codes.set(code, oauth)
  }
  if (undecided && bank.confirmation) {
    undecided.confirmationCode = code
  } else if (undecided) {
    grant(sandbox, bank, undecided)
  }
  return [redirectUri, oauth || bank.confirmation ? { code } : {}]
}

export const pageRoutes = (sandbox: Sandbox): Router => {
  const redirectVisit = (request: Request): Visit => {
    const consent = consentOf(sandbox, request)
    return { consent, redirectUri: consent.redirectUri }
  }

  const oauthVisit = (request: Request): Visit => {
    const consentId = /^AIS:(.+)/.exec(queryText(request, 'scope') ?? '')?.[1]
    const consent = consentId ? consentOf(sandbox, request, consentId) : undefined
    const challenge = queryText(request, 'code_challenge')
    const named = queryText(request, 'redirect_uri')
    const redirectUri = named ?? consent?.redirectUri ?? ''
    if (!challenge || request.query.code_challenge_method !== 'S256' || request.query.response_type !== 'code' || !URL.canParse(redirectUri)) {
      return refuse(400, 'FORMAT_ERROR')
    }
    return { consent, redirectUri, oauth: { challenge, redirectUri: named } }
  }

  const page = (visitOf: (request: Request) => Visit): RequestHandler => (request, response) => {
    const bank = bankOf(sandbox, request)
    const visit = visitOf(request)
    if (bank.consentPage && visit.consent && request.method !== 'POST') {
      response.type('html').send(consentPage(bank, visit.consent, request.acceptsLanguages('en', 'de') === 'de' ? 'de' : 'en'))
      return
    }
    const [address, query] = decide(sandbox, bank, visit, sandbox.fault === 'refusing' ? 'refuse' : request.body?.decision ?? 'approve')
    const state = queryText(request, 'state')
    const back = new URL(address)
    for (const [name, value] of Object.entries({ ...query, ...(state && { state }) })) {
      back.searchParams.set(name, value)
    }
    response.redirect(303, back.href)
  }

  return Router({ mergeParams: true })
    .all('/consent/:consentId', urlencoded(), page(redirectVisit))
    .all('/authorize', urlencoded(), page(oauthVisit))
}
