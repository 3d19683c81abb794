import { expect, test } from '@jest/globals'
import { BLOCK_SIZE } from '../src/utils/packedList'
import { testServer } from './support/testServer'

const server = testServer()

const createCollection = async () => (await server.newOwner()).rows.transactionBlocks
const buildRows = (rowCount, fields = {}) => Array.from({ length: rowCount }, (_, index) => ({ firstKey: `key-${index}`, ...fields }))

test.each([0, 1, 2])('insertAll stores %i rows', async (rowCount) => {
  const collection = await createCollection()
  await collection.insertAll(buildRows(rowCount))
  expect(await collection.count()).toBe(rowCount)
})

test('removeAll removes the given ids of several batches, and no others', async () => {
  const collection = await createCollection()
  await collection.insertAll(buildRows(BLOCK_SIZE + 2))
  const [keptId, ...removedIds] = await collection.distinct('_id')
  await collection.removeAll(removedIds)
  expect(await collection.distinct('_id')).toEqual([keptId])
})

test('removeAll cannot remove a row of another owner', async () => {
  const [collection, otherCollection] = [await createCollection(), await createCollection()]
  await otherCollection.insertAll(buildRows(1))
  await collection.removeAll(await otherCollection.distinct('_id'))
  expect(await otherCollection.count()).toBe(1)
})

test('countOccurrences counts the repetitions of the given values in all rows', async () => {
  const collection = await createCollection()
  await collection.insertAll(buildRows(2, { likenesses: ['a', 'b', 'a', 'c'] }))
  expect(await collection.countOccurrences('likenesses', ['a', 'b', 'missing'])).toEqual(new Map([['a', 4], ['b', 2]]))
})

test('countOccurrences ignores the rows of another owner', async () => {
  const [collection, otherCollection] = [await createCollection(), await createCollection()]
  await otherCollection.insertAll(buildRows(1, { likenesses: ['a'] }))
  expect(await collection.countOccurrences('likenesses', ['a'])).toEqual(new Map())
})
