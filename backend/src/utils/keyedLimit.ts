import PQueue from 'p-queue'

type KeyedLimit = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs at most `concurrency` calls with the same key at once. The others wait in order. */
export const createKeyedLimit = (concurrency: number): KeyedLimit => {
  const queuesByKey = new Map<string, PQueue>()
  return (key, work) => {
    const queue = queuesByKey.get(key) ?? new PQueue({ concurrency }).once('idle', () => queuesByKey.delete(key))
    queuesByKey.set(key, queue)
    return queue.add(work)
  }
}
