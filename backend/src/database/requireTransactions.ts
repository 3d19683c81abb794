import type { mongo } from 'mongoose'

/** A standalone MongoDB would let the server start, and then fail every change. */
export const requireTransactions = async (database: mongo.Db): Promise<void> => {
  const { setName, msg } = await database.command({ hello: 1 })
  if (!setName && msg !== 'isdbgrid') {
    throw new Error('MIETFLUSS_DATABASE_URI names a standalone MongoDB, which has no transactions. Start it with --replSet, and run rs.initiate().')
  }
}
