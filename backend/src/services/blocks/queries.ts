import { monthOf } from '@mietfluss/core/calendar'
import { distinct } from '@mietfluss/core/collections'
import type { Owner } from '../../database/Owner'
import type { BlockContent, StoredTransaction } from '../../models/TransactionBlock'
import { notFound } from '../../utils/ApiError'
import { decodeMatches } from './decodeMatches'
import { matchAll, matchBefore, matchId, type TransactionFilter } from './filters'

const CONTENT_PROJECTION: Record<keyof BlockContent, 1> = { firstKey: 1, transactionCount: 1, bookings: 1, filings: 1 }
/** Enough for a default page, unless the months have few bookings. */
const FIRST_BATCH_SIZE = 2
/** Other requests wait while the server thread decodes a batch. */
const MAX_BATCH_SIZE = 16

interface BlockBatch {
  blocks: BlockContent[]
  /** Excludes the transactions of the previous batches. */
  filter: TransactionFilter
}

/** Returns the blocks that may have a match, latest first. */
export const findBlocks = (owner: Owner, { blockFilter }: TransactionFilter, limit?: number): Promise<BlockContent[]> =>
  owner.transactionBlocks.find(blockFilter, { sort: { firstKey: -1 }, limit, projection: CONTENT_PROJECTION })

/** `findBlocks` in non-empty batches of growing size. Each query continues at a sort key, so a concurrent write leaves no gap. */
export const streamBlockBatches = async function* (owner: Owner, filter: TransactionFilter): AsyncGenerator<BlockBatch> {
  let remainingFilter = filter
  for (let batchSize = FIRST_BATCH_SIZE; ; batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE)) {
    const blocks = await findBlocks(owner, remainingFilter, batchSize)
    if (blocks.length > 0) {
      yield { blocks, filter: remainingFilter }
    }
    const lastBlock = blocks[batchSize - 1]
    if (!lastBlock) {
      return
    }
    remainingFilter = matchAll([filter, matchBefore(lastBlock.firstKey)])
  }
}

/** Yields the matching transactions, latest first. */
export const streamTransactions = async function* (owner: Owner, filter: TransactionFilter): AsyncGenerator<StoredTransaction> {
  for await (const batch of streamBlockBatches(owner, filter)) {
    yield* decodeMatches(batch.blocks, batch.filter)
  }
}

/** Returns the latest `limit` matching transactions, latest first. */
export const findTransactions = async (owner: Owner, filter: TransactionFilter, limit = Infinity): Promise<StoredTransaction[]> => {
  const transactions: StoredTransaction[] = []
  for await (const transaction of streamTransactions(owner, filter)) {
    transactions.push(transaction)
    if (transactions.length === limit) {
      break
    }
  }
  return transactions
}

export const findTransaction = async (owner: Owner, id: string): Promise<StoredTransaction | undefined> => {
  const filter = matchId(id)
  const [transaction] = decodeMatches(await findBlocks(owner, filter, 1), filter)
  return transaction
}

/** Like `findTransaction`, but a missing transaction is a 404. */
export const getTransaction = async (owner: Owner, id: string): Promise<StoredTransaction> => await findTransaction(owner, id) ?? Promise.reject(notFound())

/** Returns the months from `firstMonth` on that have transactions, earliest first. */
export const listMonths = async (owner: Owner, firstMonth: string): Promise<string[]> => {
  const firstKeys = await owner.transactionBlocks.distinct('firstKey', { firstKey: { $gte: firstMonth } })
  return distinct(firstKeys.map(monthOf)).sort()
}

/** Returns the number of transactions for each of `likenesses` that has any. */
export const countByLikeness = (owner: Owner, likenesses: string[]): Promise<Map<string, number>> =>
  owner.transactionBlocks.countOccurrences('likenesses', likenesses)
