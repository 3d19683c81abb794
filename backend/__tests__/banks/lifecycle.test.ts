import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { BankError } from '../../src/banking/BankProvider'
import { Revocation } from '../../src/models/Revocation'
import { retryFailedSyncs } from '../../src/services/connections/dailyRound'
import { bankAccount, banking, entry } from '../support/banks'
import { everythingStored } from '../support/everythingStored'
import { testServer } from '../support/testServer'

const server = testServer({ xs2a: { limits: { pauseMs: 0 } } })
const { putBank, connect, renew, sync } = banking(server)

const connected = async (behaviour = {}) => {
  const owner = await server.newOwner()
  const bankId = putBank([bankAccount(['2026-10-02', '2026-11-02', '2027-06-07'].map((day) => entry(day)))], behaviour)
  return { owner, bankId, ...await connect(owner, bankId) }
}
const dailyJobOn = (day) => (server.setDay(day), server.anonymous().post('/dev/daily-job'))
const standing = async (owner) => (await owner.list('/connections')).flatMap(({ status, daysLeft }) => [status, daysLeft])
const alerts = async (owner) => (await owner.list('/alerts')).map(({ type, settled }) => [type, settled])
const statusAt = (bankId) => server.sandboxBank.consentsAt(bankId).at(-1).status

afterEach(() => {
  jest.restoreAllMocks()
  server.sandboxBank.setFault('none')
})

describe('a connection', () => {
  test('is expiring at 14 days with one alert, stops at its end, and is renewed', async () => {
    const { owner, id } = await connected()
    await dailyJobOn('2027-05-23')
    expect([await standing(owner), await alerts(owner)]).toEqual([['active', 15], []])
    server.setDay('2027-05-24')
    expect(await standing(owner)).toEqual(['expiring', 14])
    for (const day of ['2027-05-24', '2027-05-25', '2027-06-07']) {
      await dailyJobOn(day)
    }
    expect(await sync(owner, id)).toMatchObject({ status: 'expired', daysLeft: 0, problem: { code: 'consent_ended' }, findings: { transactions: 2 } })
    expect(await alerts(owner)).toEqual([['connection_renewal', false]])

    expect(await renew(owner, id)).toMatchObject({ status: 'active', daysLeft: 180, problem: null, findings: { transactions: 3 } })
    await dailyJobOn('2027-11-25')
    expect(await alerts(owner)).toEqual([['connection_renewal', false], ['connection_renewal', true]])
  })

  test('counts from the day that the bank granted', async () => {
    expect(await connected({ consentDays: 90 })).toMatchObject({ daysLeft: 90, consentEndsOn: '2027-03-09' })
  })

  test('expires at once when the owner withdraws the consent at the bank', async () => {
    const { owner, bankId, id } = await connected()
    server.sandboxBank.revokeConsents(bankId)
    expect(await sync(owner, id)).toMatchObject({ status: 'expired', daysLeft: 0, consentEndsOn: '2026-12-09' })
    expect(await alerts(owner)).toEqual([['connection_renewal', false]])
  })

  test.each([['unreachable', 'unreachable'], ['refusing', 'blocked']])('to a bank that is %s has one alert an outage', async (fault, code) => {
    const { owner, id } = await connected()
    server.sandboxBank.setFault(fault)
    await dailyJobOn('2026-12-10')
    expect(await sync(owner, id)).toMatchObject({ status: 'error', problem: { code }, lastSyncAt: expect.stringMatching(/^2026-12-09/) })
    expect(await owner.list('/accounts')).toMatchObject([{ dataUntil: '2026-12-09', balanceCents: 250000, connectionId: id }])
    server.sandboxBank.setFault('none')
    expect(await sync(owner, id)).toMatchObject({ status: 'active', problem: null })
    server.sandboxBank.setFault(fault)
    await sync(owner, id)
    expect(await alerts(owner)).toEqual([['sync_error', false], ['sync_error', true]])
  })

  test('recovers by itself on the same day', async () => {
    const { owner, id } = await connected()
    server.sandboxBank.setFault('unreachable')
    await sync(owner, id)
    server.sandboxBank.setFault('none')
    server.clock.set(new Date('2026-12-09T14:00:00Z'))
    await retryFailedSyncs(server.context)
    expect(await standing(owner)).toEqual(['active', 180])
  })
})

describe('removing a connection', () => {
  test('revokes it and keeps its transactions, which a new one then continues and can delete', async () => {
    const { owner, bankId, id } = await connected()
    const before = await owner.list('/transactions')
    await owner.delete(`/connections/${id}`)
    expect([statusAt(bankId), await owner.list('/connections')]).toEqual(['terminatedByTpp', []])
    expect(await owner.list('/accounts')).toMatchObject([{ connectionId: null }])

    const again = await connect(owner, bankId)
    expect(await owner.list('/transactions')).toEqual(before)
    await owner.delete(`/connections/${again.id}?transactions=delete`)
    expect([await owner.list('/accounts'), await owner.list('/transactions'), await owner.list('/detections')]).toEqual([[], [], []])
  })

  test('with its transactions deletes an account whose reports all failed', async () => {
    jest.spyOn(server.context.bankProvider, 'fetchTransactions').mockRejectedValue(new BankError('unreachable', 'Connection refused'))
    const { owner, id } = await connected()
    expect(await owner.list('/accounts')).toMatchObject([{ dataUntil: null }])
    await owner.delete(`/connections/${id}?transactions=delete`)
    expect(await owner.list('/accounts')).toEqual([])
  })

  test('with its owner, while the bank is down, keeps an unlinked revocation until the bank is back', async () => {
    const { owner, bankId, id } = await connected({ approach: 'token-first' })
    server.sandboxBank.setFault('unreachable')
    await owner.delete('/account')
    expect(await everythingStored()).not.toMatch(new RegExp(`${owner.user.id}|${id}`))
    server.sandboxBank.setFault('refusing')
    await dailyJobOn('2026-12-10')
    expect([statusAt(bankId), await Revocation.countDocuments()]).toEqual(['valid', 1])
    server.sandboxBank.setFault('none')
    await dailyJobOn('2027-01-07')
    expect([statusAt(bankId), await Revocation.countDocuments()]).toEqual(['terminatedByTpp', 0])
  })

  test('gives the revocation up within 30 days', async () => {
    const { owner, id } = await connected()
    server.sandboxBank.setFault('unreachable')
    await owner.delete(`/connections/${id}`)
    expect(await Revocation.countDocuments()).toBe(1)
    await dailyJobOn('2027-01-08')
    expect(await Revocation.countDocuments()).toBe(0)
  })
})
