import type { BlockContent, StoredTransaction } from '../../models/TransactionBlock'
import { decodeBlock } from './blockFormat'
import { matchAll, matchBefore, type TransactionFilter } from './filters'

/**
 * Yields the matching transactions, latest first. `blocks` must be in descending order of `firstKey`.
 * A query that runs while a month is split anew can return overlapping blocks, so each block is cut off where the previous one starts.
 */
export const decodeMatches = function* (blocks: BlockContent[], filter: TransactionFilter): Generator<StoredTransaction> {
  let remainingFilter = filter
  for (const block of blocks) {
    yield* decodeBlock(block).filter(remainingFilter.matches).reverse()
    remainingFilter = matchAll([filter, matchBefore(block.firstKey)])
  }
}
