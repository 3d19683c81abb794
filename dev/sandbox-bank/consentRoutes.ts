import { randomUUID } from 'node:crypto'
import { addDays, dayAt } from '@mietfluss/core/calendar'
import { CONSENT_DAYS } from '@mietfluss/types'
import { Router } from 'express'
import type { BankSetup } from './BankSetup'
import { bankOf, consentOf, refuse, type Sandbox, statusOf } from './Sandbox'
import type { SandboxConsent } from './state'

export const grant = (sandbox: Sandbox, bank: BankSetup, consent: SandboxConsent): void => {
  const earlier = bank.oneConsent ? sandbox.state.consents.filter(({ bankId, status }) => bankId === bank.id && status === 'valid') : []
  for (const replaced of earlier) {
    replaced.status = 'terminatedByTpp'
  }
  consent.status = 'valid'
}

const authorisationLinks = (sandbox: Sandbox, bank: BankSetup, { id }: SandboxConsent): object => ({
  ...(bank.approach === 'oauth'
    ? { scaOAuth: { href: `${sandbox.apiUrl(bank)}/oauth/metadata` } }
    : { scaRedirect: { href: `${sandbox.pageUrl(bank)}/consent/${id}` } }),
  ...(bank.confirmation && { confirmation: { href: `/v1/consents/${id}/authorisations/1` } }),
})

export const consentRoutes = (sandbox: Sandbox): Router => {
  const router = Router({ mergeParams: true })

  router.post('/', (request, response) => {
    const bank = bankOf(sandbox, request)
    const { validUntil } = JSON.parse(request.body)
    const redirectUri = request.get('tpp-redirect-uri')
    if (!redirectUri || !validUntil || !request.get('psu-ip-address') || !request.get('x-request-id')) {
      return refuse(400, 'FORMAT_ERROR')
    }
    if (bank.customerNumber && !new RegExp(bank.customerNumber.pattern).test(request.get('psu-id') ?? '')) {
      return refuse(401, 'PSU_CREDENTIALS_INVALID')
    }
    const latest = addDays(dayAt(sandbox.now()), bank.consentDays ?? CONSENT_DAYS)
    const consent: SandboxConsent = {
      id: randomUUID(),
      bankId: bank.id,
      status: 'received',
      validUntil: validUntil < latest ? validUntil : latest,
      redirectUri,
      nokRedirectUri: request.get('tpp-nok-redirect-uri'),
      reads: {},
    }
    sandbox.state.consents.push(consent)
    const embedded = bank.approach === 'embedded'
    const href = `/v1/consents/${consent.id}/authorisations`
    const start = { [embedded ? 'startAuthorisationWithPsuAuthentication' : 'startAuthorisation']: { href } }
    response.status(201).set('ASPSP-SCA-Approach', embedded ? 'EMBEDDED' : 'REDIRECT').json({
      consentStatus: consent.status,
      consentId: consent.id,
      _links: embedded || bank.explicitStart ? start : authorisationLinks(sandbox, bank, consent),
    })
  })

  router.post('/:consentId/authorisations', (request, response) => {
    const _links = authorisationLinks(sandbox, bankOf(sandbox, request), consentOf(sandbox, request))
    response.status(201).json({ scaStatus: 'received', authorisationId: '1', _links })
  })

  router.put('/:consentId/authorisations/1', (request, response) => {
    const bank = bankOf(sandbox, request)
    const consent = consentOf(sandbox, request)
    const proven = bank.approach === 'oauth' ? request.get('authorization') : JSON.parse(request.body).confirmationCode === consent.confirmationCode
    if (!consent.confirmationCode || !proven) {
      return refuse(400, 'SCA_INVALID')
    }
    delete consent.confirmationCode
    grant(sandbox, bank, consent)
    response.json({ scaStatus: 'finalised' })
  })

  router.get('/:consentId/status', (request, response) => {
    response.json({ consentStatus: statusOf(sandbox, consentOf(sandbox, request)) })
  })

  router.get('/:consentId', (request, response) => {
    const consent = consentOf(sandbox, request)
    response.json({
      access: { allPsd2: 'allAccounts' },
      recurringIndicator: true,
      validUntil: consent.validUntil,
      frequencyPerDay: 4,
      lastActionDate: dayAt(sandbox.now()),
      consentStatus: statusOf(sandbox, consent),
    })
  })

  router.delete('/:consentId', (request, response) => {
    if (sandbox.fault === 'refusing') {
      return refuse(403, 'SERVICE_BLOCKED')
    }
    consentOf(sandbox, request).status = 'terminatedByTpp'
    response.status(204).end()
  })

  return router
}
