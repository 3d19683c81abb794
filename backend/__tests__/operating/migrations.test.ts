import { beforeEach, describe, expect, test } from '@jest/globals'
import mongoose from 'mongoose'
import { migrations } from '../../src/models/migrations'
import { decompressJson } from '../../src/utils/json'
import { testServer } from '../support/testServer'

testServer()

const [migrateToFormat2, migrateToFormat3, migrateToFormat4] = migrations

const getDatabase = () => mongoose.connection.db
const insertTransactions = (rows) => getDatabase().collection('Transaction').insertMany(rows)
const listTransactions = () => getDatabase().collection('Transaction').find({}, { sort: { _id: 1 }, projection: { filingDigest: 0 } }).toArray()
const listBlocks = () => getDatabase().collection('TransactionBlock')
  .find({}, { sort: { userId: 1, firstKey: 1 }, projection: { _id: 0, digest: 0 }, promoteBuffers: true })
  .map((block) => ({ ...block, bookings: decompressJson(block.bookings), filings: decompressJson(block.filings) }))
  .toArray()

beforeEach(() => Promise.all(['Transaction', 'TransactionBlock'].map((name) => getDatabase().collection(name).deleteMany())))

test('the migration to format 2 removes the search text of each transaction', async () => {
  await insertTransactions([{ _id: 'a', remittance: 'Miete', searchText: 'miete' }])
  await migrateToFormat2(getDatabase())
  expect(await listTransactions()).toEqual([{ _id: 'a', remittance: 'Miete' }])
})

test('the migration to format 3 keeps only the ids that came from a bank', async () => {
  await insertTransactions([{ _id: 'a', providerTxId: 'a', bankId: null }, { _id: 'b', providerTxId: 'first-id', bankId: 'latest-id' }])
  await migrateToFormat3(getDatabase())
  expect(await listTransactions()).toEqual([{ _id: 'a' }, { _id: 'b', providerTxId: 'first-id', bankId: 'latest-id' }])
})

describe('the migration to format 4', () => {
  const BOOKING = {
    accountId: 'account', sources: ['file'], bookingDate: '2026-12-02', amountCents: 95_000, counterparty: 'Jörg Müller', counterpartyIban: null, remittance: 'Miete',
    providerTxId: 'first-id', bankId: 'latest-id', mandateId: 'mandate', choice: { propertyId: 'flat' }, formerLikeness: '+former|',
  }
  const FILING = { category: 'rent', propertyId: 'flat', likeness: '+tenant|', reason: { category: 'keyword', evidence: 'Miete', property: 'chosen', split: null } }
  const buildRow = (_id, userId = 'owner') => ({ _id, userId, ...BOOKING, filing: FILING, filingDigest: 'digest' })

  // The migration calls `buildBlockRow`. If a change to that function fails this test, give the migration its own copy.
  test('writes blocks in format 4', async () => {
    await insertTransactions([buildRow('a')])
    await migrateToFormat4(getDatabase())
    expect(await listBlocks()).toEqual([{
      userId: 'owner',
      firstKey: '2026-12-02_a',
      transactionCount: 1,
      bookings: [{ id: 'a', ...BOOKING }],
      filings: [['rent', 'auto', 'flat', null, null, null, '+tenant|', true, false, false, ['keyword', 'Miete', 'chosen', null], null, null]],
      bookingIds: ['a'], accountIds: ['account'], contractIds: [], partKeys: ['1 rent flat'], likenesses: ['+tenant|'],
      hasChoice: true, hasToReview: false, hasUnknownSplit: false,
      searchText: 'jorg muller miete 950.00 ',
    }])
  })

  test('keeps the owners apart', async () => {
    await insertTransactions([buildRow('a', 'first'), buildRow('b', 'second'), buildRow('c', 'first')])
    await migrateToFormat4(getDatabase())
    expect(await listBlocks()).toMatchObject([{ userId: 'first', bookingIds: ['a', 'c'] }, { userId: 'second', bookingIds: ['b'] }])
  })

  test('drops the collections of format 3', async () => {
    await insertTransactions([buildRow('a')])
    await getDatabase().collection('SearchBlock').insertOne({ userId: 'owner', searchText: 'miete' })
    await migrateToFormat4(getDatabase())
    expect(await getDatabase().listCollections({ name: { $in: ['Transaction', 'SearchBlock'] } }).toArray()).toEqual([])
  })

  test('can be repeated after a crash before the rows were dropped', async () => {
    await insertTransactions([buildRow('a')])
    await migrateToFormat4(getDatabase())
    await insertTransactions([buildRow('a'), buildRow('b')])
    await migrateToFormat4(getDatabase())
    expect(await listBlocks()).toMatchObject([{ bookingIds: ['a', 'b'] }])
  })

  test('can be repeated after a crash after the rows were dropped', async () => {
    await insertTransactions([buildRow('a')])
    await migrateToFormat4(getDatabase())
    await migrateToFormat4(getDatabase())
    expect(await listBlocks()).toMatchObject([{ bookingIds: ['a'] }])
  })
})
