import { describe, expect, jest, test } from '@jest/globals'
import { IdempotencyRecord } from '../src/models/IdempotencyRecord'
import { sample } from './reading/files'
import { landlord, monthly, TENANT } from './support/landlord'
import { LEASE } from './support/letFlat'
import { testServer } from './support/testServer'

const WEB_ORIGIN = 'https://app.example.org'
const server = testServer({ webOrigins: [WEB_ORIGIN] })

const PROPERTY = { name: 'Flat B' }
const ENTRY = { bookingDate: '2026-11-20', amountCents: -1999, counterparty: 'Baumarkt', category: 'operating_cost' }

const postWithKey = (owner, path, body, key = 'key-1') => owner.send('POST', path, body, { 'Idempotency-Key': key })

describe.each([
  { path: '/properties', body: PROPERTY, edit: { name: 'Flat C' } },
  { path: '/transactions', body: ENTRY, edit: { amountCents: -2999 } },
  { path: '/contracts', body: LEASE, edit: { dueDay: 5 } },
])('POST $path', ({ path, body, edit }) => {
  test('returns the first resource when the key is repeated', async () => {
    const owner = await server.newOwner()
    const firstResponse = await postWithKey(owner, path, body)
    expect(await postWithKey(owner, path, body)).toMatchObject({ status: 200, body: firstResponse.body })
    expect(await owner.list(path)).toHaveLength(1)
  })

  test('stores equal bodies under different keys twice', async () => {
    const owner = await server.newOwner()
    await postWithKey(owner, path, body, 'key-1')
    await postWithKey(owner, path, body, 'key-2')
    expect(await owner.list(path)).toHaveLength(2)
  })

  test('stores equal bodies without a key twice', async () => {
    const owner = await server.newOwner()
    await owner.post(path, body)
    await owner.post(path, body)
    expect(await owner.list(path)).toHaveLength(2)
  })

  test('rejects another body under the same key, and names the stored resource', async () => {
    const owner = await server.newOwner()
    await postWithKey(owner, path, body)
    const storedItems = await owner.list(path)
    expect(await postWithKey(owner, path, { ...body, ...edit }))
      .toMatchObject({ status: 422, body: { error: { code: 'idempotency_key_reused', resourceId: storedItems[0].id } } })
    expect(await owner.list(path)).toEqual(storedItems)
  })

  test('does not create a deleted resource again', async () => {
    const owner = await server.newOwner()
    await owner.delete(`${path}/${(await postWithKey(owner, path, body)).body.id}`)
    expect((await postWithKey(owner, path, body)).status).toBe(404)
    expect(await owner.list(path)).toEqual([])
  })
})

describe('POST /statements', () => {
  const uploadWithKey = (owner, sampleName = 'dkb.csv', key = 'key-1') => {
    const form = new FormData()
    form.set('file', new Blob([sample(sampleName)]), 'statement.csv')
    return postWithKey(owner, '/statements', form, key)
  }

  test('returns the first import when the key is repeated', async () => {
    const owner = await server.newOwner()
    const firstResponse = await uploadWithKey(owner)
    expect(await uploadWithKey(owner)).toMatchObject({ status: 200, body: { ...firstResponse.body, added: 19 } })
    expect(await owner.list('/statements')).toHaveLength(1)
  })

  test('lists one import for concurrent requests with one key', async () => {
    const owner = await server.newOwner()
    const responses = await Promise.all([uploadWithKey(owner), uploadWithKey(owner)])
    expect(responses.map(({ body }) => body.added)).toEqual([19, 19])
    expect(await owner.list('/statements')).toHaveLength(1)
  })

  test('lists the same file under another key again', async () => {
    const owner = await server.newOwner()
    await uploadWithKey(owner, 'dkb.csv', 'key-1')
    await uploadWithKey(owner, 'dkb.csv', 'key-2')
    expect(await owner.list('/statements')).toMatchObject([{ added: 0 }, { added: 19 }])
  })

  test('rejects another file under the same key', async () => {
    const owner = await server.newOwner()
    await uploadWithKey(owner, 'dkb.csv')
    expect((await uploadWithKey(owner, 'volksbank.csv')).status).toBe(422)
  })
})

test('a repeated accept returns the contract, although its suggestion no longer exists', async () => {
  const { owner } = await landlord(server, monthly(['09', '10', '11', '12'], 95_000, TENANT, 'Miete'))
  const [detection] = await owner.list('/detections')
  const acceptDetection = () => postWithKey(owner, `/detections/${detection.id}/accept`, { dueDay: 3 })
  const firstResponse = await acceptDetection()
  expect(await acceptDetection()).toMatchObject({ status: 200, body: firstResponse.body })
})

test('concurrent requests with one key all return the same resource', async () => {
  const owner = await server.newOwner()
  const responses = await Promise.all(Array.from({ length: 5 }, () => postWithKey(owner, '/transactions', ENTRY)))
  const storedIds = (await owner.list('/transactions')).map(({ id }) => id)
  expect([...new Set(responses.map(({ body }) => body.id))]).toEqual(storedIds)
  expect(storedIds).toHaveLength(1)
})

test('a request that fails in the derive step leaves its key unused', async () => {
  const owner = await server.newOwner()
  const logError = jest.spyOn(server.context.logger, 'error').mockReturnValue(undefined)
  const runTask = jest.spyOn(server.context.workers, 'run').mockRejectedValueOnce(new Error('The worker crashed.'))
  expect((await postWithKey(owner, '/transactions', ENTRY)).status).toBe(500)
  logError.mockRestore()
  runTask.mockRestore()
  expect((await postWithKey(owner, '/transactions', ENTRY)).status).toBe(200)
  expect(await owner.list('/transactions')).toHaveLength(1)
})

test('a key is scoped to its owner', async () => {
  const [owner, otherOwner] = [await server.newOwner(), await server.newOwner()]
  await postWithKey(owner, '/properties', PROPERTY)
  expect(await postWithKey(otherOwner, '/properties', PROPERTY)).toMatchObject({ status: 200, body: { userId: otherOwner.user.id } })
})

test('the order of the body\'s fields does not matter', async () => {
  const owner = await server.newOwner()
  const { body: { id } } = await postWithKey(owner, '/properties', { name: 'Flat B', city: 'Husum' })
  expect((await postWithKey(owner, '/properties', { city: 'Husum', name: 'Flat B' })).body).toMatchObject({ id })
})

test('a quoted key equals the same key without quotes', async () => {
  const owner = await server.newOwner()
  await postWithKey(owner, '/properties', PROPERTY, 'key-1')
  expect((await postWithKey(owner, '/properties', PROPERTY, '"key-1"')).status).toBe(200)
  expect(await owner.list('/properties')).toHaveLength(1)
})

test.each([
  ['is empty', ''],
  ['is empty within quotes', '""'],
  ['has 256 characters', 'k'.repeat(256)],
  ['is a list', 'key-1, key-2'],
  ['is not ASCII', 'schlüssel'],
])('a key that %s is a 400', async (_, key) => {
  expect(await postWithKey(await server.newOwner(), '/properties', PROPERTY, key))
    .toMatchObject({ status: 400, body: { error: { fields: { 'Idempotency-Key': expect.any(String) } } } })
})

test('a TTL index removes records after seven days', async () => {
  expect(await IdempotencyRecord.listIndexes()).toContainEqual(expect.objectContaining({ key: { createdAt: 1 }, expireAfterSeconds: 7 * 86_400 }))
})

test('deleting the account removes its records', async () => {
  const owner = await server.newOwner()
  await postWithKey(owner, '/properties', PROPERTY)
  expect(await owner.rows.idempotencyRecords.count()).toBe(1)
  await owner.delete('/account')
  expect(await owner.rows.idempotencyRecords.count()).toBe(0)
})

test('a CORS preflight allows the header', async () => {
  const { headers } = await fetch(`${server.url}/properties`, {
    method: 'OPTIONS',
    headers: { origin: WEB_ORIGIN, 'access-control-request-method': 'POST', 'access-control-request-headers': 'idempotency-key' },
  })
  expect(Object.fromEntries(headers)).toMatchObject({ 'access-control-allow-origin': WEB_ORIGIN, 'access-control-allow-headers': 'idempotency-key' })
})
