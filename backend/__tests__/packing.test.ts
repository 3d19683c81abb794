import { Readable } from 'node:stream'
import { expect, test } from '@jest/globals'
import { compressStream, decompressBytes } from '../src/utils/compression'
import { BLOCK_SIZE, compressList, countItems, MAX_UNCOMPRESSED_LENGTH, packList, packListAsync, unpackList } from '../src/utils/packedList'

const ITEM_COUNTS = [0, 1, BLOCK_SIZE, BLOCK_SIZE + 1]

const buildItems = (itemCount) => Array.from({ length: itemCount }, (_, index) => ({ index, text: 'Müller 950 € \uD83C', iban: null }))

test.each(ITEM_COUNTS)('packing preserves %i items and their order', (itemCount) => {
  expect(unpackList(packList(buildItems(itemCount)))).toEqual(buildItems(itemCount))
})

test.each(ITEM_COUNTS)('a packed list counts its %i items', (itemCount) => {
  expect(countItems(packList(buildItems(itemCount)))).toBe(itemCount)
})

test('a list that exceeds MAX_UNCOMPRESSED_LENGTH is compressed as a whole', () => {
  const text = 'x'.repeat(MAX_UNCOMPRESSED_LENGTH / BLOCK_SIZE / 2)
  expect(packList(Array(2 * BLOCK_SIZE).fill(text)).map(({ content }) => content)).toEqual([expect.any(Uint8Array), expect.any(Uint8Array)])
})

test('compressing a list preserves its items', async () => {
  const items = buildItems(BLOCK_SIZE + 1)
  expect(unpackList(await compressList(packList(items)))).toEqual(items)
})

test('packListAsync returns the compressed result of packList', async () => {
  const items = buildItems(BLOCK_SIZE + 1)
  expect(await packListAsync(items)).toEqual(await compressList(packList(items)))
})

test.each([0, 1, 100_000])('a compressed stream of %i lines decompresses to its bytes', async (lineCount) => {
  const text = 'Miete März\n'.repeat(lineCount)
  expect(decompressBytes(await compressStream(Readable.from([Buffer.from(text)]))).toString()).toBe(text)
})
