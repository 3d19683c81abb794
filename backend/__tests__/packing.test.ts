import { Readable } from 'node:stream'
import { expect, test } from '@jest/globals'
import { compressStream, decompressBytes } from '../src/utils/compression'
import { BLOCK_SIZE, countItems, packList, packListAsync, packTransientBlock, UNCOMPRESSED_BLOCK_COUNT, unpackBlock, unpackList } from '../src/utils/packedList'

const ITEM_COUNTS = [0, 1, BLOCK_SIZE, BLOCK_SIZE + 1]

const buildItems = (itemCount) => Array.from({ length: itemCount }, (_, index) => ({ index, text: 'Müller 950 € \uD83C', iban: null }))

test.each(ITEM_COUNTS)('packing preserves %i items and their order', (itemCount) => {
  expect(unpackList(packList(buildItems(itemCount)))).toEqual(buildItems(itemCount))
})

test.each(ITEM_COUNTS)('a packed list counts its %i items', (itemCount) => {
  expect(countItems(packList(buildItems(itemCount)))).toBe(itemCount)
})

test('packListAsync returns the same blocks as packList', async () => {
  const items = buildItems(BLOCK_SIZE + 1)
  expect(await packListAsync(items)).toEqual(packList(items))
})

test.each([UNCOMPRESSED_BLOCK_COUNT - 1, UNCOMPRESSED_BLOCK_COUNT])('a transient block at index %i preserves its items', (blockIndex) => {
  expect(unpackBlock(packTransientBlock(buildItems(2), blockIndex))).toEqual(buildItems(2))
})

test('only the later blocks of a transient list are compressed', () => {
  const getContentLength = (blockIndex) => packTransientBlock(buildItems(BLOCK_SIZE), blockIndex).content.length
  expect(getContentLength(UNCOMPRESSED_BLOCK_COUNT)).toBeLessThan(getContentLength(UNCOMPRESSED_BLOCK_COUNT - 1) / 2)
})

test.each([0, 1, 100_000])('a compressed stream of %i lines decompresses to its bytes', async (lineCount) => {
  const text = 'Miete März\n'.repeat(lineCount)
  expect(decompressBytes(await compressStream(Readable.from([Buffer.from(text)]))).toString()).toBe(text)
})
