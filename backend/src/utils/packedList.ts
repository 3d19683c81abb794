import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { deserialize, serialize } from 'node:v8'
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib'

/** Small enough that packing or unpacking a block delays other requests by a few milliseconds only. */
export const BLOCK_SIZE = 500

/** Serialized and compressed items. */
export interface PackedBlock<Item> {
  bytes: Uint8Array
  itemCount: number
  /** Never set: it only carries the type. */
  itemType?: Item
}

/**
 * The form in which the main thread holds long lists and exchanges them with worker threads. It needs about an eighth of
 * the memory of the objects, lies outside the JavaScript heap, and is copied between threads without being traversed.
 */
export type PackedList<Item> = PackedBlock<Item>[]

export const splitIntoBlocks = <Item>(items: Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BLOCK_SIZE) }, (_, index) => items.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE))

export const packBlock = <Item>(items: Item[]): PackedBlock<Item> => {
  const compressed = deflateRawSync(serialize(items), { level: constants.Z_BEST_SPEED })
  // Copied, because `compressed` may be a view of a larger buffer.
  return { bytes: new Uint8Array(compressed), itemCount: items.length }
}

export const unpackBlock = <Item>({ bytes }: PackedBlock<Item>): Item[] => deserialize(inflateRawSync(bytes)) as Item[]

/** Blocks the thread: use `packListAsync` on the main thread. */
export const packList = <Item>(items: Item[]): PackedList<Item> => splitIntoBlocks(items).map(packBlock)

/** Blocks the thread: use `unpackBlock` on the main thread. */
export const unpackList = <Item>(list: PackedList<Item>): Item[] => list.flatMap(unpackBlock)

export const packListAsync = async <Item>(items: Item[]): Promise<PackedList<Item>> => {
  const list: PackedList<Item> = []
  for (const block of splitIntoBlocks(items)) {
    list.push(packBlock(block))
    await yieldToEventLoop()
  }
  return list
}

export const countItems = (list: PackedList<unknown>): number => list.reduce((count, { itemCount }) => count + itemCount, 0)
