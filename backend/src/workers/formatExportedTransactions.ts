import { listPartsWithProperty } from '@mietfluss/core/parts'
import type { BlockContent, StoredTransaction } from '../models/TransactionBlock'
import { decodeBlock } from '../services/blocks/blockFormat'

interface ExportRequest {
  userId: string
  blocks: BlockContent[]
}

/** Omits internal fields. The others include every field from the bank, which is more than the API returns. */
const formatTransaction = (userId: string, { booking, filing }: StoredTransaction): string => {
  const { id, providerTxId = id, bankId = null, formerLikeness, ...bookingFields } = booking
  const { likeness, ...filingFields } = filing
  return `\n${JSON.stringify({ id, userId, providerTxId, bankId, ...bookingFields, ...filingFields, parts: listPartsWithProperty(filing) })}`
}

/** Returns the UTF-8 of comma-separated JSON objects, each on a new line. Each block's transactions are listed latest first. */
export const formatExportedTransactions = ({ userId, blocks }: ExportRequest): Uint8Array =>
  Buffer.from(blocks.flatMap((block) => decodeBlock(block).reverse()).map((transaction) => formatTransaction(userId, transaction)).join(','))
