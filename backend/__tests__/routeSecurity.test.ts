import { readFileSync } from 'node:fs'
import { type Endpoint, endpoints } from '@mietfluss/types'
import { routes } from '../src/routes'
import { apiClient } from './support/apiClient'
import { bankAccount, banking, SECOND_IBAN } from './support/banks'
import { booked, giveAccount, landlord, LENDER, monthly, SHOP, TENANT } from './support/landlord'
import { testServer, TODAY } from './support/testServer'

const server = testServer()
const { putBank, connect } = banking(server)
const table = Object.entries<Endpoint>(endpoints)
const STATEMENT = readFileSync('test/data/statements/sparkasse.csv')

const upload = (fields = {}) => {
  const form = new FormData()
  Object.entries(fields).forEach(([name, value]) => form.set(name, typeof value === 'string' ? value : JSON.stringify(value)))
  form.set('file', new Blob([STATEMENT]), 'export.csv')
  return form
}

/** An owner who has one of everything, with its id under the first segment of its path. */
const ownerOfEverything = async () => {
  const stranger = { counterparty: 'Selin Achterberg', counterpartyIban: null }
  const { owner, flat, accountId } = await landlord(server, [
    ...monthly(['05', '06', '07'], 95000, TENANT, 'Miete'),
    ...monthly(['10', '11'], -50000, LENDER, 'Darlehen Zins Tilgung Ahornsteig 12'),
    ...monthly(['10', '11'], 6000, stranger, 'Miete Garage'),
    booked('2026-11-20', -300, SHOP),
  ])
  const suggestionOf = async ({ counterparty }) => (await owner.list('/detections')).find((found) => found.counterparty === counterparty).id
  server.setDay('2026-12-02')
  const lease = await owner.post(`/detections/${await suggestionOf(TENANT)}/accept`, { dueDay: 3, endDate: null })
  server.setDay(TODAY)
  await giveAccount(owner, monthly(['08', '09', '10', '11'], 99000, TENANT, 'Miete'), { iban: null })
  const dismissed = await suggestionOf(stranger)
  await owner.post(`/detections/${dismissed}/dismiss`)
  const [transaction] = await owner.list('/transactions?search=söhne')
  await owner.post(`/transactions/${transaction.id}`, { category: 'other', applyToSimilar: true })
  await owner.post('/addresses', { street: 'Heimweg 1', use: 'home' })
  await owner.post('/statements', upload())
  const bankId = putBank([bankAccount([], { iban: SECOND_IBAN })])
  await connect(owner, bankId)

  const ids = { properties: flat.id, accounts: accountId, contracts: lease.id, transactions: transaction.id, detections: await suggestionOf(LENDER) }
  for (const resource of ['connections', 'statements', 'homes', 'rules', 'proposals', 'rent-periods', 'alerts']) {
    ids[resource] = (await owner.list(`/${resource}`))[0].id
  }
  return { owner, ids, dismissed, bankId }
}

/** Each field that names a row, in every shape that the API has for one. */
const references = ({ ids }) => ({
  propertyId: ids.properties,
  accountId: ids.accounts,
  contractId: ids.contracts,
  transactionIds: [ids.transactions],
  ids: [ids.detections],
  shares: [-100, -200].map((amountCents) => ({ category: 'other', amountCents, propertyId: ids.properties })),
})

const fieldsOf = (schema) => Object.keys(schema?.shape ?? {})

/** The least that a body must hold. */
const validBody = (endpoint, scene) => {
  const values = {
    ...scene.owner.credentials,
    ...references(scene),
    ...{ name: 'Flat', street: 'Weg 1', use: 'home', type: 'maintenance_fee', counterparty: 'Someone', dueDay: 1, startDate: TODAY },
    ...{ bookingDate: TODAY, amountCents: 100, category: 'other', read: true, code: '123456', currentPassword: 'not the password' },
    ...{ bankId: scene.bankId, redirectUrl: 'mietfluss://consent', refreshToken: 'x', identityToken: 'x', nonce: 'x' },
  }
  const needed = fieldsOf(endpoint.body).filter((field) => !endpoint.body.shape[field].safeParse(undefined).success)
  return Object.fromEntries([...needed, ...needed.includes('type') ? ['amountCents'] : []].map((field) => [field, values[field]]))
}

const idFor = ({ path }, scene) => (path.endsWith('/restore') ? scene.dismissed : scene.ids[path.split('/')[1]])

const attempt = (client, endpoint, scene, { id = idFor(endpoint, scene), query = '', body = {} } = {}) => {
  const sent = { ...validBody(endpoint, scene), ...body }
  const path = `${endpoint.path.replace(':id', id).replace(':year', '2026')}?${query}`
  return client.send(endpoint.method.toUpperCase(), path, endpoint.method === 'post' ? (endpoint.upload ? upload(sent) : sent) : undefined)
}

let mine, theirs, theirExport
const exportOf = async ({ owner }) => ({ ...await owner.get('/export'), exportedAt: null })

beforeAll(async () => {
  server.setDay(TODAY)
  mine = await ownerOfEverything()
  theirs = await ownerOfEverything()
  theirExport = await exportOf(theirs)
})

test('every endpoint has exactly one route', () => {
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(endpoints).sort())
})

test('only these routes are open', () => {
  expect(table.filter(([, { open }]) => open).map(([, { path }]) => path).filter((path) => !path.startsWith('/auth/'))).toEqual(['/health', '/info'])
})

test.each(table.filter(([, { open }]) => !open))('%s needs a valid token', async (_name, endpoint) => {
  const unsigned = ['{"alg":"none"}', JSON.stringify({ sub: mine.owner.user.id }), ''].map((part) => Buffer.from(part).toString('base64url')).join('.')
  for (const token of [undefined, 'nonsense', unsigned]) {
    expect((await attempt(apiClient(server.url, token), endpoint, mine)).status).toBe(401)
  }
})

test.each(table.filter(([, { path }]) => path.includes(':id')))('%s does not know another owner\'s id, or a malformed one', async (_name, endpoint) => {
  expect(idFor(endpoint, theirs)).toEqual(expect.any(String))
  for (const id of [idFor(endpoint, theirs), encodeURIComponent('{"$ne":null}'), '%00', '__proto__', 'x'.repeat(5000)]) {
    expect((await attempt(mine.owner, endpoint, mine, { id })).status).toBe(404)
  }
})

const fields = (part) => table.flatMap(([name, endpoint]) => fieldsOf(endpoint[part]).map((field) => [name, field, endpoint]))
const naming = ([, field]) => /Ids?$|^(ids|shares)$/.test(field) && field !== 'bankId'

test.each(fields('query').filter(naming))('%s does not know another owner\'s ?%s', async (_name, field, endpoint) => {
  expect((await attempt(mine.owner, endpoint, mine, { query: `${field}=${references(mine)[field]}` })).status).toBe(200)
  expect((await attempt(mine.owner, endpoint, mine, { query: `${field}=${references(theirs)[field]}` })).status).toBe(404)
})

test.each(fields('body').filter(naming))('%s does not know another owner\'s %s', async (_name, field, endpoint) => {
  expect(references(theirs)).toHaveProperty(field)
  expect((await attempt(mine.owner, endpoint, mine, { body: { [field]: references(theirs)[field] } })).status).toBe(404)
})

const refusedFields = ({ status, body }) => [status, ...new Set(Object.keys(body.error?.fields ?? {}).map((path) => path.split('.')[0]))]

test.each(fields('body'))('%s refuses a %s of the wrong type or size', async (_name, field, endpoint) => {
  for (const value of [{ $ne: null }, [{ $gt: '' }, { $gt: '' }], 'x'.repeat(9000), 1e300]) {
    expect(refusedFields(await attempt(mine.owner, endpoint, mine, { body: { [field]: value } }))).toEqual([400, field])
  }
})

test.each(fields('query'))('%s refuses a ?%s that is repeated or too long, and reads no operator in it', async (_name, field, endpoint) => {
  for (const query of [`${field}=1&${field}=2`, `${field}=${'x'.repeat(5000)}`]) {
    expect(refusedFields(await attempt(mine.owner, endpoint, mine, { query }))).toEqual([400, field])
  }
  const { status, body } = await attempt(mine.owner, endpoint, mine, { id: 'unknown', query: `${field}[$ne]=x` })
  expect(status).toBe(endpoint.path.includes(':id') ? 404 : 200)
  expect(JSON.stringify(body)).not.toContain(theirs.owner.user.id)
})

test.each(table.filter(([, { body }]) => body))('%s refuses a body that is broken, no object or too large', async (_name, endpoint) => {
  const path = endpoint.path.replace(':id', idFor(endpoint, mine))
  const statuses = []
  for (const body of ['{"a":', '[]', '"text"', JSON.stringify({ padding: 'x'.repeat(200_000) })]) {
    statuses.push((await mine.owner.send('POST', path, body)).status)
  }
  expect(statuses).toEqual([400, 400, 400, 413])
})

test('a body cannot hand a row to another owner', async () => {
  const property = await mine.owner.post('/properties', { name: 'Mine', userId: theirs.owner.user.id, _id: theirs.ids.properties })
  expect(await mine.owner.post(`/properties/${property.id}`, { userId: theirs.owner.user.id })).toMatchObject({ userId: mine.owner.user.id })
})

test('after all of this, the other owner\'s data is as it was', async () => {
  expect(await exportOf(theirs)).toEqual(theirExport)
})
