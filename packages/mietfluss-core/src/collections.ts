export type Some<Item> = [Item, ...Item[]]

export const isSome = <Item>(items: Item[]): items is Some<Item> => items.length > 0
export const lastOf = <Item>(items: Some<Item>): Item => items.at(-1) ?? items[0]
export const isPresent = <Item>(item: Item | null | undefined): item is Item => item !== null && item !== undefined

export const distinct = <Item>(items: (Item | null | undefined)[]): Item[] => {
  const present = items.filter(isPresent)
  return present.length > 1 ? [...new Set(present)] : present
}

/** As `Array.prototype.flatMap`, which is many times slower in V8. */
export const flatMap = <Item, Result>(items: readonly Item[], getResults: (item: Item) => Result[]): Result[] => {
  const results: Result[] = []
  for (const item of items) {
    for (const result of getResults(item)) {
      results.push(result)
    }
  }
  return results
}

/** Binary search for the first index at which `isBefore` is false. It must be true of a prefix of `items` only. */
export const findPartitionIndex = <Item>(items: Item[], isBefore: (item: Item) => boolean): number => {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (isBefore(items[middle] as Item)) {
      low = middle + 1
    } else {
      high = middle
    }
  }
  return low
}

/** The integers from `first` to `last`, both included. */
export const listRange = (first: number, last: number): number[] => Array.from({ length: last - first + 1 }, (_, index) => first + index)

export const addTo = <Key, Item>(groups: Map<Key, Some<Item>>, key: Key, item: Item): void => {
  const group = groups.get(key)
  if (group) {
    group.push(item)
  } else {
    groups.set(key, [item])
  }
}

/** Keeps the order of the items, and leaves out those without a key. */
export const groupBy = <Key, Item>(items: Item[], keyOf: (item: Item) => Key | null | undefined): Map<Key, Some<Item>> => {
  const groups = new Map<Key, Some<Item>>()
  for (const item of items) {
    const key = keyOf(item)
    if (isPresent(key)) {
      addTo(groups, key, item)
    }
  }
  return groups
}

/** Lists each item under each of its keys. */
export const indexBy = <Key, Item>(items: Item[], keysOf: (item: Item) => (Key | null | undefined)[]): Map<Key, Some<Item>> => {
  const index = new Map<Key, Some<Item>>()
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (isPresent(key) && index.get(key)?.at(-1) !== item) {
        addTo(index, key, item)
      }
    }
  }
  return index
}

export const countOf = <Item>(items: Item[], predicate: (item: Item) => boolean): number => items.reduce((count, item) => (predicate(item) ? count + 1 : count), 0)

/** True of more than half. */
export const mostly = <Item>(items: Item[], holds: (item: Item) => boolean): boolean => countOf(items, holds) * 2 > items.length

/** The value, if all that have one agree on it. */
export const sole = <Value>(values: (Value | null | undefined)[]): Value | null => {
  const first = values.find(isPresent) ?? null
  return values.every((value) => value === first || !isPresent(value)) ? first : null
}

/** Whether `getValue` returns at least two different values other than null and undefined. */
export const hasSeveralValues = <Item>(items: Item[], getValue: (item: Item) => unknown): boolean => {
  let first: unknown
  return items.some((item) => {
    const value = getValue(item)
    first ??= value
    return value !== first && isPresent(value)
  })
}

/** The value that most items have; of equally common ones, the one seen last. */
export const commonest = <Value, Item>(items: Item[], valueOf: (item: Item) => Value | null | undefined): Value | null => {
  const counts = new Map<Value, number>()
  let best: Value | null = null
  let bestCount = 0
  for (const item of items) {
    const value = valueOf(item)
    if (isPresent(value)) {
      const count = (counts.get(value) ?? 0) + 1
      counts.set(value, count)
      if (count >= bestCount) {
        best = value
        bestCount = count
      }
    }
  }
  return best
}

/** The items with the highest score, provided that it is above zero. */
export const bestOf = <Item>(items: Item[], scoreOf: (item: Item) => number): Item[] => {
  const scores = items.map(scoreOf)
  const best = scores.reduce((a, b) => Math.max(a, b), 0)
  return best > 0 ? items.filter((_, index) => scores[index] === best) : []
}

/** The weight of a reason for or against something, which counts only if `condition` is true. */
export const weighIf = (weight: number, condition: boolean): number => (condition ? weight : 0)

export const sumWeights = (...weights: number[]): number => weights.reduce((sum, weight) => sum + weight, 0)

/** Caches each result by its input, or by what `getKey` returns for the input. */
export const memoised = <Input, Value>(compute: (input: Input) => Value, getKey?: (input: Input) => string): ((input: Input) => Value) => {
  const values = new Map<Input | string, Value>()
  return (input) => {
    const key = getKey ? getKey(input) : input
    let value = values.get(key)
    if (value === undefined) {
      value = compute(input)
      values.set(key, value)
    }
    return value
  }
}

/** Caches only the latest result. For runs of equal inputs, this is faster than a map. */
export const memoiseLatest = <Input, Value>(compute: (input: Input) => Value, areEqual: (a: Input, b: Input) => boolean = Object.is): ((input: Input) => Value) => {
  let latest: { input: Input, value: Value } | undefined
  return (input) => {
    if (!latest || !areEqual(latest.input, input)) {
      latest = { input, value: compute(input) }
    }
    return latest.value
  }
}

export interface Unions<Item> {
  join: (a: Item, b: Item) => void
  /** The same item for all that have been joined, directly or through others. */
  leaderOf: (item: Item) => Item
}

export const unions = <Item>(): Unions<Item> => {
  const parents = new Map<Item, Item>()
  const leaderOf = (item: Item): Item => {
    let leader = item
    for (let parent = parents.get(leader); parent !== undefined; parent = parents.get(leader)) {
      const above = parents.get(parent) ?? parent
      parents.set(leader, above)
      leader = above
    }
    return leader
  }
  const join = (a: Item, b: Item): void => {
    const [leader, follower] = [leaderOf(a), leaderOf(b)]
    if (leader !== follower) {
      parents.set(follower, leader)
    }
  }
  return { join, leaderOf }
}
