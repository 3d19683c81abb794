import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { APP_REDIRECT_URL } from '@mietfluss/types'
import mongoose from 'mongoose'
import { collectionsOf } from '../../src/database/Owner'
import { lockBooks } from '../../src/services/books/lockBooks'
import { apiClient } from '../support/apiClient'
import { bankAccount, banking, entry } from '../support/banks'
import { fillBooks } from '../support/busyBooks'
import { everythingStored } from '../support/everythingStored'
import { booked, giveAccount, SHOP } from '../support/landlord'
import { testServer, TODAY } from '../support/testServer'
import { signInTools } from './signInTools'

const server = testServer()
const { post, signUp, statusWith, refresh, letMinutesPass } = signInTools(server)
const { putBank, consentCode } = banking(server)

afterEach(() => jest.restoreAllMocks())

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id))

test('export and deletion know every model that names an owner', () => {
  const owned = Object.values(mongoose.models).filter((model) => model.schema.path('userId'))
  expect(Object.keys(collectionsOf('anyone'))).toHaveLength(owned.length)
})

describe('the export', () => {
  test('holds all that the API shows, and the owner\'s choices', async () => {
    const owner = await server.newOwner()
    const { repair, lease } = await fillBooks(server, owner)
    const { body, headers } = await owner.send('GET', '/export')

    expect(headers.get('content-disposition')).toContain(`mietfluss-${TODAY}.json`)
    expect(body.user).toEqual(owner.user)
    for (const [name, path] of Object.entries({ connections: '/connections', properties: '/properties', contracts: '/contracts', suggestions: '/detections' })) {
      expect(byId(body[name])).toMatchObject(byId(await owner.list(path)))
    }
    const shown = (await owner.list('/transactions')).map(({ currency, sample, ...transaction }) => transaction)
    expect(byId(body.transactions)).toMatchObject(byId(shown))
    expect(body.transactions.find(({ id }) => id === repair.id).choice.category).toBe('operating_cost')
    expect(body).toMatchObject({ homes: [{ street: 'Birkenweg 3' }], rentChoices: [{ manual: true }], alerts: [{ type: 'missing_rent' }], rules: [{}], imports: [{}] })
    expect(body.rentPeriods).toContainEqual(expect.objectContaining({ contractId: lease.id, month: '2026-12', status: 'overdue' }))
  })

  test('holds no secret, and nothing of another owner', async () => {
    const [owner, other] = [await server.newOwner(), await server.newOwner()]
    await fillBooks(server, owner)
    await fillBooks(server, other)
    const text = JSON.stringify(await owner.get('/export'))
    expect(text).not.toMatch(/"\w*([hH]ash|sealed)\w*":|"\$2b\$|"eyJ/)
    expect(text).not.toContain(other.user.id)
  })

  test('is whole when it is empty, and when it takes many chunks', async () => {
    const owner = await server.newOwner()
    expect((await owner.get('/export')).transactions).toEqual([])
    await giveAccount(owner, Array.from({ length: 2500 }, (_, index) => booked('2026-11-02', -1 - index, SHOP)))
    expect((await owner.get('/export')).transactions).toHaveLength(2500)
  })
})

describe('deleting the account', () => {
  test('revokes every consent, and leaves each collection as it was before the owner came', async () => {
    await fillBooks(server, await server.newOwner())
    const before = await everythingStored()
    const session = await signUp()
    const { bankId } = await fillBooks(server, session.api)
    await consentCode(session.api, '/connections', { bankId })

    await session.api.delete('/account')
    await server.context.background.idle()
    expect(await everythingStored()).toBe(before)
    expect(server.sandboxBank.consentsAt(bankId).map(({ status }) => status)).toEqual(['terminatedByTpp', 'terminatedByTpp'])
    expect([await statusWith(session), (await refresh(session)).status, (await post('/auth/login', session.credentials)).status]).toEqual([401, 401, 401])
    expect(await (await signUp(session.credentials)).api.list('/transactions')).toEqual([])
  })

  test.each([0, 16])('is confirmed by the 401 of a repeat after %i minutes', async (minutes) => {
    const { api } = await signUp()
    await api.delete('/account')
    letMinutesPass(minutes)
    expect(await api.send('DELETE', '/account')).toMatchObject({ status: 401, body: { error: { code: 'account_deleted' } } })
  })

  test('is confirmed by the 401 of a concurrent repeat', async () => {
    const { api } = await signUp()
    const responses = await Promise.all([api.send('DELETE', '/account'), api.send('DELETE', '/account')])
    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['account_deleted'])
  })

  test.each([0, 16])('is not confirmed for a revoked token of an existing account after %i minutes', async (minutes) => {
    const session = await signUp()
    await post('/auth/logout', session)
    letMinutesPass(minutes)
    expect(await session.api.send('DELETE', '/account')).toMatchObject({ status: 401, body: { error: { code: 'unauthorised' } } })
  })

  test('is not disclosed to a token with an invalid signature', async () => {
    const { api, accessToken } = await signUp()
    await api.delete('/account')
    letMinutesPass(16)
    const invalidToken = accessToken.replace(/[^.]+$/, 'A'.repeat(43))
    expect((await apiClient(server.url, invalidToken).send('GET', '/account')).body.error.code).toBe('unauthorised')
  })

  test('logs no error for background work that gets the owner\'s lock afterwards', async () => {
    const owner = await server.newOwner()
    const logError = jest.spyOn(server.context.logger, 'error')
    await owner.delete('/account')
    await server.context.background.run('late write', () => lockBooks(owner.rows, async () => {}))
    expect(logError).not.toHaveBeenCalled()
  })

  test('cancels the jobs that wait for this owner, and no other\'s', async () => {
    const [owner, other] = [await server.newOwner(), await server.newOwner()]
    await Promise.all([owner, other].map(({ user }) => server.context.agenda.schedule('in 1 hour', 'any job', { userId: user.id })))
    await owner.delete('/account')
    expect((await everythingStored()).match(/^Job .*/gm)).toEqual([expect.stringContaining(other.user.id)])
  })

  test('takes effect while the bank is away, and what waits for the bank names nobody', async () => {
    const owner = await server.newOwner()
    await fillBooks(server, owner)
    server.sandboxBank.setFault('unreachable')
    await owner.delete('/account')
    await server.context.background.idle()
    server.sandboxBank.setFault('none')
    const stored = await everythingStored()
    expect(stored).toMatch(/^Revocation /m)
    expect(stored).not.toMatch(new RegExp(`${owner.user.id}|${owner.user.email}`))
  })

  test.each([
    ['fetchTransactions', async (owner, bankId) => owner.post('/connections/finish', { code: await consentCode(owner, '/connections', { bankId }) })],
    ['startConsent', (owner, bankId) => owner.send('POST', '/connections', { bankId, redirectUrl: APP_REDIRECT_URL })],
  ])('leaves nothing when the bank\'s answer to %s arrives afterwards', async (call, begin) => {
    const owner = await server.newOwner()
    const ask = server.context.bankProvider[call]
    const overtaken = jest.spyOn(server.context.bankProvider, call).mockImplementationOnce(async (...input) => {
      const answer = await ask(...input)
      await owner.delete('/account')
      return answer
    })
    await begin(owner, putBank([bankAccount([entry('2026-11-03')])]))
    await server.context.background.idle()
    overtaken.mockRestore()
    expect((await everythingStored()).split('\n').filter((row) => row.includes(owner.user.id))).toEqual([])
  })
})
