import { deserializeStream } from 'bson'
import type { mongo } from 'mongoose'

/** Rows as MongoDB sent them. They reach a worker thread without being decoded on the thread that answers requests. */
export interface BsonBatch<Row> {
  bytes: Uint8Array
  rowCount: number
  /** Never set: it only carries the type. */
  rowType?: Row
}

/** `rawCursor` must have the driver's option `raw`. No batch is empty. */
export const streamBsonBatches = async function* <Row>(rawCursor: mongo.FindCursor<Uint8Array>): AsyncGenerator<BsonBatch<Row>> {
  try {
    while (await rawCursor.hasNext()) {
      const documents = rawCursor.readBufferedDocuments()
      yield { bytes: Buffer.concat(documents), rowCount: documents.length }
    }
  } finally {
    await rawCursor.close()
  }
}

export const decodeBsonBatch = <Row extends object>({ bytes, rowCount }: BsonBatch<Row>): Row[] => {
  const rows: Row[] = []
  deserializeStream(bytes, 0, rowCount, rows, 0, {})
  return rows
}
