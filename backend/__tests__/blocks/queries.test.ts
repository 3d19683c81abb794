import { beforeAll, describe, expect, test } from '@jest/globals'
import { MAX_BLOCK_TRANSACTIONS } from '../../src/services/blocks/blockFormat'
import { matchAll } from '../../src/services/blocks/filters'
import { streamTransactions } from '../../src/services/blocks/queries'
import { fillBooks } from '../support/busyBooks'
import { booked, giveAccount, landlord, LENDER, monthly, SHOP } from '../support/landlord'
import { testServer } from '../support/testServer'

const server = testServer()

const buildPurchases = (count, bookingDate) => Array.from({ length: count }, (_, index) => booked(bookingDate, -100 - index, SHOP, 'Einkauf'))
const listIds = (transactions) => transactions.map(({ id }) => id)

describe('for books of many blocks, the pages of a filter equal the filtered list', () => {
  const fixture = {}

  const listIdsByPage = async (query) => {
    const ids = []
    for (let cursor = ''; cursor !== null;) {
      const { items, nextCursor } = await fixture.owner.get(`/transactions?${new URLSearchParams({ ...query, limit: 70, cursor })}`)
      ids.push(...listIds(items))
      cursor = nextCursor
    }
    return ids
  }

  const hasPart = (predicate) => ({ parts, propertyId }) => parts.some((part) => predicate({ propertyId, ...part }))

  beforeAll(async () => {
    const owner = await server.newOwner()
    const { lease } = await fillBooks(server, owner)
    const instalments = monthly(['02', '03', '04'], -50_000, LENDER, 'Darlehen Rate')
    const accountId = await giveAccount(owner, [...instalments, ...buildPurchases(2 * MAX_BLOCK_TRANSACTIONS, '2026-05-31')], { iban: null })
    const garage = await owner.post('/properties', { name: 'Garage' })
    const [purchase] = await owner.list(`/transactions?accountId=${accountId}`)
    const shares = [{ category: 'operating_cost', amountCents: -1, propertyId: garage.id }, { category: 'other', amountCents: purchase.amountCents + 1, propertyId: null }]
    await owner.post(`/transactions/${purchase.id}`, { shares })
    Object.assign(fixture, { owner, lease, accountId, garage, transactions: await owner.list('/transactions') })
  })

  test.each([
    ['a month', () => ({ month: '2026-05' }), ({ bookingDate }) => bookingDate.startsWith('2026-05')],
    ['an account', () => ({ accountId: fixture.accountId }), ({ accountId }) => accountId === fixture.accountId],
    ['a contract', () => ({ contractId: fixture.lease.id }), ({ contractId }) => contractId === fixture.lease.id],
    ['to review', () => ({ toReview: true }), ({ toReview }) => toReview],
    ['an unknown split', () => ({ splitKnown: false }), ({ splitKnown }) => !splitKnown],
    ['a known split', () => ({ splitKnown: true }), ({ splitKnown }) => splitKnown],
    ['any property', () => ({ propertyId: 'any' }), hasPart(({ propertyId }) => propertyId !== null)],
    ['no property', () => ({ propertyId: 'none' }), hasPart(({ propertyId }) => propertyId === null)],
    ['a property that only a share names', () => ({ propertyId: fixture.garage.id }), hasPart(({ propertyId }) => propertyId === fixture.garage.id)],
    ['the category of a second part', () => ({ category: 'principal' }), hasPart(({ category }) => category === 'principal')],
    ['income', () => ({ flow: 'income' }), hasPart(({ amountCents }) => amountCents > 0)],
    ['expenses of any property', () => ({ flow: 'expenses', propertyId: 'any' }), hasPart(({ amountCents, propertyId }) => amountCents < 0 && propertyId)],
    ['two search words', () => ({ search: 'darlehen musterbank' }), ({ counterparty, remittance }) => counterparty === LENDER.counterparty && remittance.includes('Darlehen')],
  ])('%s', async (_name, buildQuery, predicate) => {
    const expectedIds = listIds(fixture.transactions.filter(predicate))
    expect(expectedIds).not.toEqual([])
    expect(await listIdsByPage(buildQuery())).toEqual(expectedIds)
  })
})

test('a stream yields each transaction once, although its month is split anew meanwhile', async () => {
  const { owner } = await landlord(server, buildPurchases(4 * MAX_BLOCK_TRANSACTIONS, '2026-03-15'))
  const streamedIds = []
  for await (const { booking } of streamTransactions(owner.rows, matchAll([]))) {
    if (streamedIds.length === 0) {
      await giveAccount(owner, buildPurchases(30, '2026-03-01'), { iban: null })
    }
    streamedIds.push(booking.id)
  }
  expect(streamedIds).toEqual(listIds(await owner.list('/transactions')))
})

test('similar transactions are counted across blocks', async () => {
  const { owner } = await landlord(server, [...buildPurchases(2 * MAX_BLOCK_TRANSACTIONS, '2026-03-15'), ...buildPurchases(3, '2026-04-15')])
  const [{ id }] = await owner.list('/transactions?month=2026-04')
  expect((await owner.get(`/transactions/${id}`)).similarCount).toBe(2 * MAX_BLOCK_TRANSACTIONS + 2)
})
