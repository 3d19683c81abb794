import mongoose from 'mongoose'

/** Every row of every collection that the database has, whether or not a model knows it, one a line. */
export const everythingStored = async () => {
  const collections = await mongoose.connection.db.collections()
  const lines = await Promise.all(collections.map((collection) =>
    collection.find().map((row) => `${collection.collectionName} ${JSON.stringify(row)}`).toArray()))
  return lines.flat().sort().join('\n')
}
