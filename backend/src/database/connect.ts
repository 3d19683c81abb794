import mongoose, { type mongo } from 'mongoose'
import type { Settings } from '../config/settings'

/** A write counts only once most members have it, so that losing the primary loses nothing that was acknowledged. */
export const connectDatabase = async ({ databaseUri, databaseName }: Pick<Settings, 'databaseUri' | 'databaseName'>): Promise<mongo.Db> => {
  await mongoose.connect(databaseUri, { dbName: databaseName, writeConcern: { w: 'majority' }, autoIndex: false, autoCreate: false })
  return mongoose.connection.getClient().db(databaseName)
}

export const createIndexes = async (): Promise<void> => {
  await Promise.all(Object.values(mongoose.models).map((model) => model.createIndexes()))
}
