import { monthNumber } from '@mietfluss/core/calendar'
import { distinct, flatMap, groupBy, isPresent } from '@mietfluss/core/collections'
import type { NewRow } from '../../models/owned'
import type { BlockContent, BlockSummary, StoredBooking, StoredTransaction, TransactionBlockRow } from '../../models/TransactionBlock'
import { digestJson } from '../../utils/digest'
import { compressJson, decompressJson, type SerializedJson, serializeJson } from '../../utils/json'
import { generateBatches } from '../../utils/packedList'
import { type FilingTuple, fromFilingTuple, toFilingTuple } from './filingTuple'
import { listPartKeys } from './partKeys'
import { buildSearchText } from './searchText'

/** A read decodes a whole block for one match, and a write costs time per block. Half of this is a default page. */
export const MAX_BLOCK_TRANSACTIONS = 100

interface SerializedBlock {
  transactions: StoredTransaction[]
  bookingsJson: SerializedJson<StoredBooking[]>
  filingsJson: SerializedJson<FilingTuple[]>
  digest: string
}

/** Orders transactions by date, then by age. It is also a page's cursor. */
export const getSortKey = ({ booking }: StoredTransaction): string => `${booking.bookingDate}_${booking.id}`

/** The order of `getSortKey`, without building the keys. */
const compareTransactions = ({ booking: a }: StoredTransaction, { booking: b }: StoredTransaction): number => {
  const isBefore = a.bookingDate === b.bookingDate ? a.id < b.id : a.bookingDate < b.bookingDate
  return isBefore ? -1 : 1
}

const serializeBlock = (transactions: StoredTransaction[]): SerializedBlock => {
  const bookingsJson = serializeJson(transactions.map(({ booking }) => booking))
  const filingsJson = serializeJson(transactions.map(({ booking, filing }) => toFilingTuple(filing, booking.amountCents)))
  return { transactions, bookingsJson, filingsJson, digest: digestJson(bookingsJson) + digestJson(filingsJson) }
}

/** Splits each month into blocks of equal size, so that adding or removing a booking changes no other month's blocks. */
export const serializeBlocks = function* (transactions: StoredTransaction[]): Generator<SerializedBlock> {
  for (const monthTransactions of groupBy(transactions, ({ booking }) => monthNumber(booking.bookingDate)).values()) {
    monthTransactions.sort(compareTransactions)
    const blockCount = Math.ceil(monthTransactions.length / MAX_BLOCK_TRANSACTIONS)
    const blockSize = Math.ceil(monthTransactions.length / blockCount)
    for (const blockTransactions of generateBatches(monthTransactions, blockSize)) {
      yield serializeBlock(blockTransactions)
    }
  }
}

const summarizeBlock = (transactions: StoredTransaction[]): BlockSummary => ({
  bookingIds: transactions.map(({ booking }) => booking.id),
  accountIds: distinct(transactions.map(({ booking }) => booking.accountId)),
  contractIds: distinct(transactions.map(({ filing }) => filing.contractId)),
  partKeys: distinct(flatMap(transactions, ({ filing }) => listPartKeys(filing))),
  likenesses: transactions.map(({ filing }) => filing.likeness).filter(isPresent),
  hasChoice: transactions.some(({ booking }) => booking.choice),
  hasToReview: transactions.some(({ filing }) => filing.toReview),
  hasUnknownSplit: transactions.some(({ filing }) => !filing.splitKnown),
  searchText: buildSearchText(transactions.map(({ booking }) => booking)),
})

export const buildBlockRow = ({ transactions, bookingsJson, filingsJson, digest }: SerializedBlock): NewRow<TransactionBlockRow> => ({
  firstKey: getSortKey(transactions[0] as StoredTransaction),
  transactionCount: transactions.length,
  digest,
  bookings: compressJson(bookingsJson),
  filings: compressJson(filingsJson),
  ...summarizeBlock(transactions),
})

export const decodeBlock = (block: BlockContent): StoredTransaction[] => {
  const tuples = decompressJson<FilingTuple[]>(block.filings)
  return decompressJson<StoredBooking[]>(block.bookings)
    .map((booking, index) => ({ booking, filing: fromFilingTuple(tuples[index] as FilingTuple, booking.amountCents) }))
}
