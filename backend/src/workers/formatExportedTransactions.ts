import { readFiling } from '../models/storedFiling'
import type { TransactionRow } from '../models/Transaction'
import { type BsonBatch, decodeBsonBatch } from '../utils/bsonBatch'

const formatRow = (row: TransactionRow): string => {
  const { _id, providerTxId = _id, bankId = null, filing, ...booking } = row
  return `\n${JSON.stringify({ id: _id, providerTxId, bankId, ...booking, ...readFiling(row) })}`
}

/** Returns the UTF-8 of comma-separated JSON objects, each on a new line, with the fields of `filing` at the top level. */
export const formatExportedTransactions = (batch: BsonBatch<TransactionRow>): Uint8Array => Buffer.from(decodeBsonBatch(batch).map(formatRow).join(','))
