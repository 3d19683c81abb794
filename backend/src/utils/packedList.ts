import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { compressJson, decompressJson } from './json'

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
export const generateBatches = function* <Item>(items: Iterable<Item>, batchSize = BLOCK_SIZE): Generator<Item[]> {
  const pendingItems: Item[] = []
  for (const item of items) {
    pendingItems.push(item)
    if (pendingItems.length === batchSize) {
      yield pendingItems.splice(0)
    }
  }
  if (pendingItems.length > 0) {
    yield pendingItems
  }
}

const encodeBlock = <Item>(items: Item[]): PackedBlock<Item> => ({ content: JSON.stringify(items), itemCount: items.length })

export const compressBlock = <Item>({ content, itemCount }: PackedBlock<Item>): CompressedBlock<Item> =>
  ({ content: typeof content === 'string' ? compressJson(content) : content, itemCount })

const packBlock = <Item>(items: Item[]): PackedBlock<Item> => compressBlock(encodeBlock(items))

/** `packBlock` for a list that is discarded after one request: the first `UNCOMPRESSED_BLOCK_COUNT` blocks stay uncompressed. */
export const packTransientBlock = <Item>(items: Item[], blockIndex: number): PackedBlock<Item> =>
  (blockIndex < UNCOMPRESSED_BLOCK_COUNT ? encodeBlock(items) : packBlock(items))

export const unpackBlock = <Item>({ content }: PackedBlock<Item>): Item[] =>
  (typeof content === 'string' ? JSON.parse(content) as Item[] : decompressJson<Item[]>(content))

/** Blocks the thread: use `packListAsync` on the server thread. */
export const packList = <Item>(items: Iterable<Item>): PackedList<Item> => Array.from(generateBatches(items), packBlock)

/** Blocks the thread: on the server thread, unpack one block at a time. */
export const unpackList = <Item>(list: PackedList<Item>): Item[] => list.flatMap(unpackBlock)

/** `packList` for the server thread: it yields to the event loop after each block. */
export const packListAsync = async <Item>(items: Iterable<Item>): Promise<PackedList<Item>> => {
  const list: PackedList<Item> = []
  for (const block of generateBatches(items)) {
    list.push(packBlock(block))
    await yieldToEventLoop()
  }
  return list
}

export const countItems = (list: PackedList<unknown>): number => list.reduce((count, { itemCount }) => count + itemCount, 0)
