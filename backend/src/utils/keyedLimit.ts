import pLimit, { type LimitFunction } from 'p-limit'

type KeyedLimit = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs at most `concurrency` calls with the same key at once. The others wait in order. */
export const createKeyedLimit = (concurrency: number): KeyedLimit => {
  const queuesByKey = new Map<string, { limit: LimitFunction, callCount: number }>()
  return async (key, work) => {
    const queue = queuesByKey.get(key) ?? { limit: pLimit(concurrency), callCount: 0 }
    queuesByKey.set(key, queue)
    queue.callCount += 1
    try {
      return await queue.limit(work)
    } finally {
      queue.callCount -= 1
      if (queue.callCount === 0) {
        queuesByKey.delete(key)
      }
    }
  }
}
