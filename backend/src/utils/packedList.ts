import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib'

/** Small enough that packing or unpacking a block delays other requests by a few milliseconds only. */
export const BLOCK_SIZE = 500
/** A short-lived list of up to this many blocks needs too little memory to justify the time for compression. */
export const UNCOMPRESSED_BLOCK_COUNT = 20

/** Items as JSON, so they must be plain JSON data. */
export interface PackedBlock<Item> {
  /** The JSON text, or its Brotli-compressed UTF-8. */
  content: string | Uint8Array
  itemCount: number
  /** Never set: it only carries the type. */
  itemType?: Item
}

export interface CompressedBlock<Item> extends PackedBlock<Item> {
  content: Uint8Array
}

/**
 * The form in which the server thread holds long lists and exchanges them with worker threads. It needs a fraction of
 * the memory of the objects, and is copied between threads without being traversed.
 */
export type PackedList<Item> = PackedBlock<Item>[]

/** Reads `items` lazily, so that generated items never exist all at once. */
export const generateBlocks = function* <Item>(items: Iterable<Item>): Generator<Item[]> {
  const pendingItems: Item[] = []
  for (const item of items) {
    pendingItems.push(item)
    if (pendingItems.length === BLOCK_SIZE) {
      yield pendingItems.splice(0)
    }
  }
  if (pendingItems.length > 0) {
    yield pendingItems
  }
}

const encodeBlock = <Item>(items: Item[]): PackedBlock<Item> => ({ content: JSON.stringify(items), itemCount: items.length })

export const compressBlock = <Item>(block: PackedBlock<Item>): CompressedBlock<Item> => {
  if (typeof block.content !== 'string') {
    return { content: block.content, itemCount: block.itemCount }
  }
  const compressed = brotliCompressSync(block.content, { params: { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MIN_QUALITY } })
  // Copied, because `compressed` may be a view of a larger buffer.
  return { content: new Uint8Array(compressed), itemCount: block.itemCount }
}

const packBlock = <Item>(items: Item[]): PackedBlock<Item> => compressBlock(encodeBlock(items))

/** `packBlock` for a list that is discarded after one request: the first `UNCOMPRESSED_BLOCK_COUNT` blocks stay uncompressed. */
export const packTransientBlock = <Item>(items: Item[], blockIndex: number): PackedBlock<Item> =>
  (blockIndex < UNCOMPRESSED_BLOCK_COUNT ? encodeBlock(items) : packBlock(items))

export const unpackBlock = <Item>({ content }: PackedBlock<Item>): Item[] =>
  JSON.parse(typeof content === 'string' ? content : brotliDecompressSync(content).toString()) as Item[]

/** Blocks the thread: use `packListAsync` on the server thread. */
export const packList = <Item>(items: Iterable<Item>): PackedList<Item> => Array.from(generateBlocks(items), packBlock)

/** Blocks the thread: on the server thread, unpack one block at a time. */
export const unpackList = <Item>(list: PackedList<Item>): Item[] => list.flatMap(unpackBlock)

/** `generateBlocks` for the server thread: it yields to the event loop after each full block. */
const streamBlocks = async function* <Item>(items: Iterable<Item> | AsyncIterable<Item>): AsyncGenerator<Item[]> {
  const pendingItems: Item[] = []
  for await (const item of items) {
    pendingItems.push(item)
    if (pendingItems.length === BLOCK_SIZE) {
      yield pendingItems.splice(0)
      await yieldToEventLoop()
    }
  }
  if (pendingItems.length > 0) {
    yield pendingItems
  }
}

export const packListAsync = async <Item>(items: Iterable<Item> | AsyncIterable<Item>): Promise<PackedList<Item>> => {
  const list: PackedList<Item> = []
  for await (const block of streamBlocks(items)) {
    list.push(packBlock(block))
  }
  return list
}

export const countItems = (list: PackedList<unknown>): number => list.reduce((count, { itemCount }) => count + itemCount, 0)
