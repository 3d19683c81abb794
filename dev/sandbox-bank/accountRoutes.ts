import { createHash } from 'node:crypto'
import { textAt } from '@mietfluss/backend/banking/entries/tree'
import { addDays, dayAt } from '@mietfluss/core/calendar'
import { type Request, Router } from 'express'
import type { BankSetup, SandboxAccount } from './BankSetup'
import { camtReport } from './camtReport'
import { bankOf, consentOf, queryText, refuse, type Sandbox, statusOf } from './Sandbox'
import type { SandboxConsent } from './state'

interface Opened {
  bank: BankSetup
  consent: SandboxConsent
  /** By resource id, which changes with every consent, as at real banks. */
  accounts: Map<string, SandboxAccount>
}

const open = (sandbox: Sandbox, request: Request): Opened => {
  const bank = bankOf(sandbox, request)
  const consent = consentOf(sandbox, request, request.get('consent-id'))
  const status = statusOf(sandbox, consent)
  if (status !== 'valid') {
    refuse(401, status === 'expired' ? 'CONSENT_EXPIRED' : 'CONSENT_INVALID')
  }
  if (sandbox.fault === 'refusing') {
    refuse(403, 'SERVICE_BLOCKED')
  }
  const idOf = ({ iban, name, currency }: SandboxAccount): string =>
    createHash('sha1').update(JSON.stringify([consent.id, iban || name, currency])).digest('hex')
  return { bank, consent, accounts: new Map(bank.accounts().map((account) => [idOf(account), account])) }
}

const accountIn = ({ accounts }: Opened, id: string): SandboxAccount => accounts.get(id) ?? refuse(404, 'RESOURCE_UNKNOWN')

/** An entry without a proper date is in every report. */
const entriesBetween = (entries: SandboxAccount['booked'], from: string, to: string): unknown[] => (entries ?? []).filter((entry) => {
  const day = /^(19|20)\d\d-\d\d-\d\d/.exec(textAt(entry, 'bookingDate') ?? textAt(entry, 'valueDate') ?? '')?.[0]
  return !day || (day >= from && day <= to)
})

/** Counts a new report, and gives the day that it may start on. */
const admitReport = ({ bank, consent }: Opened, request: Request, today: string): string => {
  const id = String(request.params.id)
  const dateFrom = queryText(request, 'dateFrom') ?? refuse(400, 'FORMAT_ERROR')
  const before = consent.reads[id]
  const attended = Boolean(request.get('psu-ip-address'))
  const unattended = (before?.day === today ? before.unattended : 0) + Number(!attended)
  consent.reads[id] = { day: today, unattended }
  if (bank.rateLimit && !attended && unattended > 4) {
    refuse(429, 'ACCESS_EXCEEDED')
  }
  const earliest = addDays(today, -90)
  if (dateFrom < earliest && bank.history === 'refused') {
    refuse(400, 'PERIOD_INVALID')
  }
  return dateFrom < earliest && bank.history === 'first-read-only' && before ? earliest : dateFrom
}

export const accountRoutes = (sandbox: Sandbox): Router => {
  const router = Router({ mergeParams: true })

  router.get('/', (request, response) => {
    const accounts = [...open(sandbox, request).accounts]
      .map(([resourceId, { balance, booked, pending, ...details }]) => ({ ...details, resourceId }))
    response.json({ accounts })
  })

  router.get('/:id/balances', (request, response) => {
    const { iban, currency, balance } = accountIn(open(sandbox, request), request.params.id)
    response.json({ account: { iban, currency }, balances: [{ balanceType: 'interimBooked', balanceAmount: { currency, amount: balance } }] })
  })

  router.get('/:id/transactions', (request, response) => {
    const opened = open(sandbox, request)
    const account = accountIn(opened, request.params.id)
    const { reports = 'json', pageSize = Infinity } = opened.bank
    const today = dayAt(sandbox.now())
    const continued = queryText(request, 'offset')
    const from = continued ? queryText(request, 'dateFrom') ?? today : admitReport(opened, request, today)
    const booked = entriesBetween(account.booked, from, today)
    const self = `/v1/accounts/${request.params.id}`
    const linkTo = (offset: number): object => ({ href: `${self}/transactions?bookingStatus=booked&dateFrom=${from}&offset=${offset}` })

    if (reports === 'json') {
      const start = Number(continued ?? 0)
      const end = start + pageSize
      const _links = { account: { href: self }, ...(end < booked.length && { next: linkTo(end) }) }
      const transactions = { booked: booked.slice(start, end), pending: account.pending, _links }
      response.json({ account: { iban: account.iban, currency: account.currency }, transactions })
    } else if (reports === 'download' && !continued) {
      response.json({ _links: { download: linkTo(0) } })
    } else if (reports === 'download' || request.accepts('application/xml')) {
      response.type('application/xml').send(camtReport(account, booked, sandbox.now()))
    } else {
      refuse(406, 'REQUESTED_FORMATS_INVALID')
    }
  })

  return router
}
