import { indexBy, isPresent } from '../collections'

/** A key that more than this many share singles out none of them. Ignoring it keeps the time linear. */
const MAX_ITEMS_PER_KEY = 32

/** Makes the function that finds the items with any of some keys. */
export const finderOf = <Item>(items: Item[], keysOf: (item: Item) => unknown[]): ((keys: unknown[]) => Item[]) => {
  const index = indexBy(items, keysOf)
  return (keys) => {
    const matches = new Set<Item>()
    for (const key of keys) {
      const group = isPresent(key) ? index.get(key) : undefined
      if (group && group.length <= MAX_ITEMS_PER_KEY) {
        group.forEach((item) => matches.add(item))
      }
    }
    return [...matches]
  }
}
