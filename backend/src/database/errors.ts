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

/** True if `error` means that no primary was reachable, so the same operation can succeed later. */
export const isDatabaseUnavailable = (error: unknown): boolean =>
  error instanceof mongo.MongoNetworkError
  || error instanceof mongo.MongoServerSelectionError
  || error instanceof mongoose.Error.MongooseServerSelectionError
  || (error instanceof mongo.MongoServerError && FAILOVER_CODE_NAMES.has(error.codeName ?? ''))
