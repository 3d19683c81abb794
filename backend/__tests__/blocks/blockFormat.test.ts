import { describe, expect, test } from '@jest/globals'
import { buildBlockRow, decodeBlock, MAX_BLOCK_TRANSACTIONS, serializeBlocks } from '../../src/services/blocks/blockFormat'
import { decodeMatches } from '../../src/services/blocks/decodeMatches'
import { matchAll } from '../../src/services/blocks/filters'

const FILING = {
  category: 'other', categorySource: 'auto', propertyId: null, contractId: null, role: null, splitKnown: true, repair: false, toReview: false, ruleId: null,
  likeness: null,
  parts: [{ category: 'other', amountCents: -1999 }],
  reason: { category: 'household', evidence: null, property: 'private', split: null },
}

const buildTransaction = (id, bookingDate = '2026-03-15', filing = FILING) => ({
  booking: { id, accountId: 'account', sources: [], bookingDate, amountCents: -1999, counterparty: 'Müller € \uD83C', counterpartyIban: null, remittance: '' },
  filing,
})
const buildTransactions = (count) => Array.from({ length: count }, (_, index) => buildTransaction(String(index).padStart(4, '0')))
const buildRows = (transactions) => Array.from(serializeBlocks(transactions), buildBlockRow)
const listIds = (transactions) => Array.from(transactions, ({ booking }) => booking.id)

describe('a block', () => {
  test.each([
    {},
    { categorySource: 'user', propertyId: 'flat', contractId: 'loan', role: 'regular', ruleId: 'rule', likeness: '-shop|' },
    { splitKnown: false },
    { repair: true },
    { toReview: true },
    { reason: { category: 'keyword', evidence: 'Zins', property: 'address', split: 'printed' } },
    { rentMonths: [] },
    { rentMonths: [{ month: '2026-03', amountCents: -1999 }] },
    { parts: [{ category: 'interest', amountCents: -999 }, { category: 'principal', amountCents: -1000 }] },
    { parts: [{ category: 'principal', amountCents: -1999 }] },
    { parts: [{ category: 'other', amountCents: -1999, propertyId: null }] },
    { parts: [{ category: 'other', amountCents: -1999, repair: true }] },
  ])('preserves a transaction whose filing has %j', (fields) => {
    const transaction = buildTransaction('a', '2026-03-15', { ...FILING, ...fields })
    expect(buildRows([transaction]).flatMap(decodeBlock)).toEqual([transaction])
  })

  test('orders its transactions by date, then by id', () => {
    const [row] = buildRows([buildTransaction('b', '2026-03-20'), buildTransaction('c', '2026-03-10'), buildTransaction('a', '2026-03-20')])
    expect(listIds(decodeBlock(row))).toEqual(['c', 'a', 'b'])
  })

  test('never spans two months', () => {
    const rows = buildRows([buildTransaction('a', '2025-03-31'), buildTransaction('b', '2026-03-31'), buildTransaction('c', '2026-04-01')])
    expect(rows.map(({ firstKey }) => firstKey)).toEqual(['2025-03-31_a', '2026-03-31_b', '2026-04-01_c'])
  })

  test.each([
    ['booking', { remittance: 'changed' }],
    ['filing', { toReview: true }],
  ])('gets a new digest when a %s changes', (field, change) => {
    const transaction = buildTransaction('a')
    const changedTransaction = { ...transaction, [field]: { ...transaction[field], ...change } }
    expect(buildRows([changedTransaction])[0].digest).not.toBe(buildRows([transaction])[0].digest)
  })
})

test.each([
  [MAX_BLOCK_TRANSACTIONS, [100]],
  [MAX_BLOCK_TRANSACTIONS + 1, [51, 50]],
  [2 * MAX_BLOCK_TRANSACTIONS + 1, [67, 67, 67]],
])('a month of %i transactions is split into blocks of %j', (transactionCount, expectedCounts) => {
  expect(buildRows(buildTransactions(transactionCount)).map((row) => row.transactionCount)).toEqual(expectedCounts)
})

test('overlapping blocks yield each transaction once', () => {
  const transactions = buildTransactions(4)
  const overlappingRows = [...buildRows(transactions.slice(2)), ...buildRows(transactions.slice(0, 3))]
  expect(listIds(decodeMatches(overlappingRows, matchAll([])))).toEqual(['0003', '0002', '0001', '0000'])
})
