import { addHours } from 'date-fns/addHours'
import type { QueryFilter } from 'mongoose'
import type { Context } from '../../Context'
import { type Owner, ownerOf } from '../../database/Owner'
import { BooksHead } from '../../models/BooksHead'
import { Connection, type ConnectionRow } from '../../models/Connection'
import { deriveIfStale } from '../books/changeBooks'
import { lockBooks } from '../books/lockBooks'
import { alertRenewal, needsRenewal } from './lifecycle'
import { isSyncedToday, syncIfDue } from './sync'

export const PARALLEL_SYNCS = 8

/** One owner's part of the daily job. It syncs before it derives, so that rent is judged by today's data. Safe to repeat. */
export const startOwnersDay = async (owner: Owner, { skipSyncedToday = false } = {}): Promise<void> => {
  for (const connection of await owner.connections.find()) {
    if (needsRenewal(connection, owner.context.clock.today())) {
      await lockBooks(owner, (books) => alertRenewal(books, connection._id))
    }
    if (!skipSyncedToday || !isSyncedToday(owner, connection)) {
      await syncIfDue(owner, connection, null)
    }
  }
  await deriveIfStale(owner)
}

/** Everyone who has books, with or without a connection. */
export const listOwnerIds = async (): Promise<string[]> => (await BooksHead.find({}, { _id: 1 }).sort({ _id: 1 }).lean()).map(({ _id }) => _id)

/** The batches are small because MongoDB closes a cursor that has been idle for 10 minutes. */
const syncEach = (context: Context, filter: QueryFilter<ConnectionRow>): Promise<void> =>
  Connection.find(filter).lean().cursor({ batchSize: PARALLEL_SYNCS })
    .eachAsync((row) => syncIfDue(ownerOf(context, row.userId), row, null), { parallel: PARALLEL_SYNCS })

/** Takes up the syncs whose process has died. */
export const resumeSyncs = async (context: Context): Promise<void> => {
  const lapsed = { 'lease.until': { $lte: new Date() } }
  await syncEach(context, lapsed)
  await Connection.updateMany(lapsed, { $set: { lease: null } })
}

/** Lets a connection recover by itself on the same day, as far as its four reads go. */
export const retryFailedSyncs = (context: Context): Promise<void> =>
  syncEach(context, { problem: { $in: ['unreachable', 'rate_limited', 'operator_fault'] }, lastTriedAt: { $lte: addHours(context.clock.now(), -1) } })
