import mongoose, { type ClientSession, mongo } from 'mongoose'
import PQueue from 'p-queue'
import { isFailoverError } from './errors'

// MongoDB aborts a transaction 60 s after its first operation. Too many at once slow each other down until all of them
// are aborted, so each process queues them before that operation.
export const MAX_CONCURRENT_TRANSACTIONS = 16
export const LARGE_TRANSACTION_BOOKING_COUNT = 2000

const transactionQueue = new PQueue({ concurrency: MAX_CONCURRENT_TRANSACTIONS })
const largeTransactionQueue = new PQueue({ concurrency: 1 })

/** Runs `work` as one transaction, and runs it again after a write conflict or a failover. A retry keeps its position in the queue. */
export const runTransaction = <Result>(work: (session: ClientSession) => Promise<Result>): Promise<Result> => {
  const priority = -performance.now()
  return mongoose.connection.transaction(async (session) => {
    try {
      return await transactionQueue.add(() => work(session), { priority })
    } catch (error) {
      // The driver retries only errors with this label. When several connections fail at once, it labels only the first.
      if (error instanceof mongo.MongoError && isFailoverError(error)) {
        error.addErrorLabel(mongo.MongoErrorLabel.TransientTransactionError)
      }
      throw error
    }
  }, { readConcern: 'snapshot' })
}

/** Calls `startTransaction`, which stores up to `bookingCount` bookings. Large transactions run one at a time, and others do not wait for them. */
export const queueIfLarge = <Result>(bookingCount: number, startTransaction: () => Promise<Result>): Promise<Result> =>
  (bookingCount >= LARGE_TRANSACTION_BOOKING_COUNT ? largeTransactionQueue.add(startTransaction) : startTransaction())
