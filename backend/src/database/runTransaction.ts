import mongoose, { type ClientSession, mongo } from 'mongoose'
import { isFailoverError } from './errors'

/** Runs `work` as one transaction, and runs it again after a write conflict or a failover. */
export const runTransaction = <Result>(work: (session: ClientSession) => Promise<Result>): Promise<Result> =>
  mongoose.connection.transaction(async (session) => {
    try {
      return await work(session)
    } catch (error) {
      // The driver retries only errors with this label. When several connections fail at once, it labels only the first.
      if (error instanceof mongo.MongoError && isFailoverError(error)) {
        error.addErrorLabel(mongo.MongoErrorLabel.TransientTransactionError)
      }
      throw error
    }
  }, { readConcern: 'snapshot' })
