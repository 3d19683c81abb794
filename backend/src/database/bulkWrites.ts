import { Readable } from 'node:stream'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import type { ClientSession, mongo } from 'mongoose'
import type { Owned } from '../models/owned'
import { createId } from '../utils/createId'

export type NewRow<Row> = Omit<Row, keyof Owned> & { _id?: string }

export interface RowBatch<Row extends Owned> {
  added?: NewRow<Row>[]
  replaced?: Omit<Row, 'userId'>[]
  removedIds?: string[]
}

export type RowBatches<Row extends Owned> = Iterable<RowBatch<Row>> | AsyncIterable<RowBatch<Row>>

interface WriteTarget {
  collection: mongo.Collection<Owned>
  userId: string
  session?: ClientSession
}

const buildBulkOperation = <Row extends Owned>(target: WriteTarget, batch: RowBatch<Row>): mongo.OrderedBulkOperation => {
  const { collection, userId, session } = target
  const { added = [], replaced = [], removedIds = [] } = batch
  const operation = collection.initializeOrderedBulkOp({ session, ignoreUndefined: true })
  if (removedIds.length > 0) {
    operation.find({ userId, _id: { $in: removedIds } }).delete()
  }
  for (const row of replaced) {
    operation.find({ userId, _id: row._id }).replaceOne({ ...row, userId })
  }
  for (const row of added) {
    operation.insert(Object.assign({}, row, { _id: row._id ?? createId(), userId }))
  }
  return operation
}

const generateBulkOperations = async function* <Row extends Owned>(target: WriteTarget, batches: RowBatches<Row>): AsyncGenerator<mongo.OrderedBulkOperation> {
  for await (const batch of batches) {
    yield buildBulkOperation(target, batch)
    await yieldToEventLoop()
  }
}

/** Writes one non-empty batch at a time. `Readable` reads ahead, so the next batch is serialised while MongoDB writes the current one. */
export const writeBatches = async <Row extends Owned>(target: WriteTarget, batches: RowBatches<Row>): Promise<void> => {
  for await (const operation of Readable.from(generateBulkOperations(target, batches))) {
    await (operation as mongo.OrderedBulkOperation).execute()
  }
}
