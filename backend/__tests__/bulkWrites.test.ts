import { expect, test } from '@jest/globals'
import { BLOCK_SIZE } from '../src/utils/packedList'
import { testServer } from './support/testServer'

const server = testServer()

const createCollection = async () => (await server.newOwner()).rows.searchBlocks
const buildRow = (searchText) => ({ month: '2026-12', searchText })
const buildRows = (rowCount) => Array.from({ length: rowCount }, (_, index) => buildRow(`row ${index}`))

test.each([0, 1, 2 * BLOCK_SIZE + 1])('insertAll stores %i rows', async (rowCount) => {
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

test('writeBatches cannot replace or remove a row of another owner', async () => {
  const [collection, otherCollection] = [await createCollection(), await createCollection()]
  const otherRow = await otherCollection.insert(buildRow('original'))
  await collection.writeBatches([{ replaced: [{ ...otherRow, searchText: 'replaced' }] }, { removedIds: [otherRow._id] }])
  expect(await otherCollection.find()).toEqual([otherRow])
})

test('writeBatches stops at the first failed batch', async () => {
  const collection = await createCollection()
  const storedRow = await collection.insert(buildRow('original'))
  await expect(collection.writeBatches([{ added: [storedRow] }, { added: buildRows(1) }])).rejects.toThrow('duplicate key')
  expect(await collection.find()).toEqual([storedRow])
})
