import mongoose, { mongo } from 'mongoose'

const FAILOVER_CODE_NAMES = new Set([
  'InterruptedAtShutdown',
  'InterruptedDueToReplStateChange',
  'NotPrimaryNoSecondaryOk',
  'NotPrimaryOrSecondary',
  'NotWritablePrimary',
  'PrimarySteppedDown',
  'ShutdownInProgress',
])

/** `bulkWrite` wraps every error of the driver in a `MongoBulkWriteError`. */
const unwrapError = (error: unknown): unknown =>
  (error instanceof mongo.MongoBulkWriteError && error.errorResponse instanceof mongo.MongoError ? error.errorResponse : error)

/** True if `error` means that the primary was lost during the operation. */
export const isFailoverError = (error: unknown): boolean =>
  unwrapError(error) instanceof mongo.MongoNetworkError
  || (error instanceof mongo.MongoServerError && FAILOVER_CODE_NAMES.has(error.codeName ?? ''))

/** True if `error` means that no primary was reachable or a transaction's retries timed out, so the same operation can succeed later. */
export const isDatabaseUnavailable = (error: unknown): boolean =>
  isFailoverError(error)
  || unwrapError(error) instanceof mongo.MongoServerSelectionError
  || error instanceof mongoose.Error.MongooseServerSelectionError
  || (error instanceof mongo.MongoError && error.hasErrorLabel(mongo.MongoErrorLabel.TransientTransactionError))
