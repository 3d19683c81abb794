import { distinct, flatMap, indexBy } from '../collections'

/** A key that more than this many share singles out none of them. Ignoring it keeps the time linear. */
const MAX_ITEMS_PER_KEY = 32

/** Makes the function that finds the items with any of some keys. */
export const finderOf = <Item>(items: Item[], keysOf: (item: Item) => unknown[]): ((keys: unknown[]) => Item[]) => {
  const index = new Map([...indexBy(items, keysOf)].filter(([, group]) => group.length <= MAX_ITEMS_PER_KEY))
  return (keys) => distinct(flatMap(keys, (key) => index.get(key) ?? []))
}
