import { distinct, indexBy } from '../collections'

/** A key that more than this many share singles out none of them. Ignoring it keeps the time linear. */
const CROWD = 32

/** Makes the function that finds the items with any of some keys. */
export const finderOf = <Item>(items: Item[], keysOf: (item: Item) => unknown[]): ((keys: unknown[]) => Item[]) => {
  const index = indexBy(items, keysOf)
  return (keys) => distinct(keys.flatMap((key) => {
    const found = index.get(key) ?? []
    return found.length > CROWD ? [] : found
  }))
}
