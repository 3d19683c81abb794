import mongoose, { mongo } from 'mongoose'
import { decompressJson } from '../../src/utils/json'

const decompressFields = (row) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [name, value instanceof mongo.Binary ? decompressJson(value.value()) : value]))

/** Every row of every collection that the database has, whether or not a model knows it, one a line. Compressed fields are shown as JSON. */
export const everythingStored = async () => {
  const collections = await mongoose.connection.db.collections()
  const lines = await Promise.all(collections.map((collection) =>
    collection.find().map((row) => `${collection.collectionName} ${JSON.stringify(decompressFields(row))}`).toArray()))
  return lines.flat().sort().join('\n')
}
