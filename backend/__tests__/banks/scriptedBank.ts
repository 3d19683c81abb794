import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { afterEach } from '@jest/globals'
import { createXs2aProvider } from '../../src/banking/xs2a/createXs2aProvider'
import { readReportPage } from '../../src/banking/xs2a/readReportPage'
import { unpackList } from '../../src/utils/packedList'

export const NOW = new Date('2026-12-09T11:00:00Z')
export const RETURN_URL = 'http://127.0.0.1:9/consent/return'
export const OWNER_IP = '192.0.2.7'

export const readPage = async (page) => readReportPage(page)
export const refusal = (status, code, headers = {}) => ({ status, headers, body: { tppMessages: [{ category: 'ERROR', code }] } })
export const report = (booked, next?) => ({ body: { transactions: { booked, _links: { ...next && { next: { href: next } } } } } })

/** The access of one who holds `ref`. `kept` lists the refs that the provider has asked to store. */
export const accessTo = (ref, more = {}) => {
  const kept = []
  return { ref, kept, ownerIp: OWNER_IP, keep: async (changed) => void kept.push(changed), mayRead: async () => true, ...more }
}

const servers = []
afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()))

/**
 * A bank on loopback that answers from a script, such as `{ 'GET /v1/accounts': { body } }`. A list is answered in turn, with
 * its last entry repeating. A function gets the request, and may answer by itself.
 */
export const scriptedBank = async (given, { profile = (_baseUrl) => ({}), limits = {}, ...options } = {}) => {
  const script = {
    'POST /v1/consents': { status: 201, body: { consentId: 'c1', _links: { scaRedirect: { href: '/login' } } } },
    'GET /v1/consents/c1/status': { body: { consentStatus: 'valid' } },
    ...given,
  }
  const requests = []
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, origin)
    const path = url.pathname.replace(/^\/xs2a/, '')
    const line = `${incoming.method} ${path}`
    const request = { line, path, url, method: incoming.method, headers: incoming.headers, body: await text(incoming) }
    const turn = requests.filter((earlier) => earlier.line === line).length
    requests.push(request)
    const steps = [(url.pathname.startsWith('/xs2a/') && script[line]) || refusal(404, 'NOT_SCRIPTED')].flat()
    const step = steps[Math.min(turn, steps.length - 1)]
    const answer = typeof step === 'function' ? step(request, response) : step
    if (answer) {
      const { status = 200, headers, body = '' } = answer
      response.writeHead(status, { 'content-type': 'application/json', ...headers })
      response.end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body))
    }
  })
  servers.push(server)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`
  const baseUrl = `${origin}/xs2a`
  const banks = [{ id: 'bank', name: 'Musterbank', formerBlz: [], profile: { ...profile(baseUrl), baseUrl } }]
  const provider = createXs2aProvider({ now: () => NOW, banks: () => banks, readPage, limits: { pauseMs: 0, ...limits }, ...options })
  const start = (customerNumber?) => provider.startConsent('bank', RETURN_URL, { ip: OWNER_IP, customerNumber })

  return {
    baseUrl,
    script,
    requests,
    provider,
    start,
    access: async (more?) => accessTo((await start()).ref, more),
    sent: (line) => requests.filter((request) => request.line === line),
  }
}

export const unpackReport = (bankReport) => ({ ...bankReport, bookings: unpackList(bankReport.bookings) })
