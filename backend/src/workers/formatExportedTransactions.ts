import { fromStoredFiling } from '../models/storedFiling'
import type { TransactionRow } from '../models/Transaction'
import { type BsonBatch, decodeBsonBatch } from '../utils/bsonBatch'

/** Returns the UTF-8 of comma-separated JSON objects, each on a new line, with the fields of `filing` at the top level. */
export const formatExportedTransactions = (batch: BsonBatch<TransactionRow>): Uint8Array => {
  const lines = decodeBsonBatch(batch).map(({ _id, filing, ...booking }) => `\n${JSON.stringify({ id: _id, ...booking, ...fromStoredFiling(filing) })}`)
  return Buffer.from(lines.join(','))
}
