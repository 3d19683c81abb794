import type { TransactionRow } from '../../models/Transaction'
import { packBlock, type PackedBlock, unpackBlock } from '../../utils/packedList'

/** Messages queue up in the server thread until MongoDB has written them. Up to this many fit there without the cost of compression. */
const UNCOMPRESSED_MESSAGE_COUNT = 20

export interface TransactionWrite {
  /** False if `row` replaces a stored row. */
  isNew: boolean
  row: Omit<TransactionRow, 'userId'>
}

/** A block of writes that a worker thread posts to the server thread, as JSON text or packed. */
export type TransactionMessage = string | PackedBlock<TransactionWrite>

export const encodeWrites = (writes: TransactionWrite[], messageIndex: number): TransactionMessage =>
  (messageIndex < UNCOMPRESSED_MESSAGE_COUNT ? JSON.stringify(writes) : packBlock(writes))

export const decodeWrites = (message: TransactionMessage): TransactionWrite[] =>
  (typeof message === 'string' ? JSON.parse(message) as TransactionWrite[] : unpackBlock(message))
