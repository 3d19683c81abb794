import { existsSync, readFileSync } from 'node:fs'
import { beforeAll, describe, expect, test } from '@jest/globals'
import { makeTestCertificates } from '@mietfluss/dev/sandbox-bank/testCertificates'
import Ajv from 'ajv'
import addFormats from 'ajv-formats'
import { parse } from 'yaml'
import { OWN_IBAN } from '../support/banks'
import { accessTo, report, scriptedBank } from './scriptedBank'

const FILE = '../shared/psd2/psd2-api_v1.3.11-2021-10-01v1.yaml'
const describeIfPresent = existsSync(FILE) ? describe : describe.skip
const PLAIN_HTTP = ['accept', 'accept-encoding', 'connection', 'content-length', 'content-type', 'host', 'user-agent']

describeIfPresent(`the Berlin Group's OpenAPI file (skipped without ${FILE}, which is not ours to ship)`, () => {
  let api, ajv
  beforeAll(() => {
    // OpenAPI 3.0 writes exclusiveMinimum as a flag, which JSON Schema no longer knows.
    api = parse(readFileSync(FILE, 'utf8'), (key, value) => (key === 'exclusiveMinimum' ? undefined : value))
    ajv = addFormats(new Ajv({ strict: false, logger: false })).addSchema({ components: { schemas: api.components.schemas } }, 'api')
  })

  const resolved = (node) => (node?.$ref ? node.$ref.split('/').slice(1).reduce((parent, key) => parent[key], api) : node)
  const fits = (schema, value) => ajv.validate(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"api#/')), value)

  const faultsOf = ({ method, path, url, headers, body }) => {
    const template = Object.keys(api.paths).filter((candidate) => /^\/v1\/(consents|accounts)/.test(candidate))
      .find((candidate) => new RegExp(`^${candidate.replace(/\{.*?\}/g, '[^/]+')}$`).test(path))
    const operation = api.paths[template][method.toLowerCase()]
    const sent = new Map([...Object.entries(headers).filter(([name]) => !PLAIN_HTTP.includes(name)), ...url.searchParams])
    const faults = []
    for (const { name, in: place, required, schema } of operation.parameters.map(resolved).filter((parameter) => parameter.in !== 'path')) {
      const key = place === 'header' ? name.toLowerCase() : name
      const value = schema.type === 'boolean' && sent.has(key) ? JSON.parse(sent.get(key)) : sent.get(key)
      if (sent.delete(key) ? !fits(schema, value) : required) {
        faults.push(`${name}: ${value}`)
      }
    }
    // Where a body may be one of several, the first is "anything", which stands for an empty one.
    const schema = resolved(operation.requestBody)?.content['application/json'].schema
    if (body && !(body === '{}' && schema.oneOf) && !fits(schema.oneOf ? { oneOf: schema.oneOf.slice(1) } : schema, JSON.parse(body))) {
      faults.push(`body: ${ajv.errorsText()}`)
    }
    return [operation.operationId, [...faults, ...[...sent.keys()].map((name) => `unknown ${name}`)]]
  }

  test.each(['chosenAtBank', 'allPsd2', 'namedIban'])('allows every request of a consent with access %s', async (access) => {
    const _links = { scaRedirect: { href: '/login' }, confirmation: { href: '/v1/consents/c1/authorisations/1' } }
    const bank = await scriptedBank({
      'POST /v1/consents': { status: 201, body: { consentId: 'c1', _links: { startAuthorisation: { href: '/v1/consents/c1/authorisations' } } } },
      'POST /v1/consents/c1/authorisations': { status: 201, body: { _links } },
      'PUT /v1/consents/c1/authorisations/1': { body: { scaStatus: 'finalised' } },
      'GET /v1/accounts': { body: { accounts: [{ resourceId: 'a1', iban: OWN_IBAN, currency: 'EUR' }] } },
      'GET /v1/accounts/a1/transactions': report([]),
      'DELETE /v1/consents/c1': { status: 204 },
    }, { qseal: makeTestCertificates().qseal, profile: () => ({ access, signed: true }) })

    const held = accessTo((await bank.start(OWN_IBAN)).ref)
    await bank.provider.finishConsent({ code: 'confirmed' }, held)
    const [account] = await bank.provider.fetchAccounts(held)
    await bank.provider.fetchTransactions(account, '2026-09-11', held)
    await bank.provider.revoke(held)

    expect(Object.fromEntries(bank.requests.map(faultsOf))).toEqual({
      createConsent: [],
      startConsentAuthorisation: [],
      updateConsentsPsuData: [],
      getConsentStatus: [],
      getConsentInformation: [],
      getAccountList: [],
      getBalances: [],
      getTransactionList: [],
      deleteConsent: [],
    })
    expect(new Set(bank.requests.map(({ headers }) => headers['x-request-id'])).size).toBe(9)
    expect(faultsOf({ ...bank.requests[0], headers: {}, body: '{"access":{}}' })[1]).toHaveLength(3)
  })
})
