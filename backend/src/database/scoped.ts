import type { ClientSession, Model, QueryFilter, QueryOptions, UpdateQuery } from 'mongoose'
import type { NewRow, Owned } from '../models/owned'
import { notFound } from '../utils/ApiError'
import { createId } from '../utils/createId'
import { generateBatches } from '../utils/packedList'

type Reading<Row> = Pick<QueryOptions<Row>, 'sort' | 'limit' | 'projection'>

/** One owner's rows of a collection. No call can reach another owner's. */
export interface Scoped<Row extends Owned> {
  find: (filter?: QueryFilter<Row>, options?: Reading<Row>) => Promise<Row[]>
  stream: () => AsyncIterable<Row>
  findOne: (filter?: QueryFilter<Row>, options?: Reading<Row>) => Promise<Row | null>
  /** Like `findOne`, but a missing row is a 404. */
  get: (filter: QueryFilter<Row>) => Promise<Row>
  count: (filter?: QueryFilter<Row>) => Promise<number>
  /** How often each of `values` occurs in the arrays of `field`. */
  countOccurrences: (field: string, values: string[]) => Promise<Map<string, number>>
  /** The different texts in a field, without null. */
  distinct: (field: string, filter?: QueryFilter<Row>) => Promise<string[]>
  insert: (row: NewRow<Row>) => Promise<Row>
  /** Answers the row as it is afterwards, unless told otherwise. */
  updateOne: (filter: QueryFilter<Row>, update: UpdateQuery<Row>, options?: Pick<QueryOptions<Row>, 'upsert' | 'returnDocument'>) => Promise<Row | null>
  updateMany: (filter: QueryFilter<Row>, update: UpdateQuery<Row>) => Promise<number>
  remove: (filter?: QueryFilter<Row>) => Promise<number>
  /** Skips Mongoose's casting, and sends at most `batchSize` rows per command. */
  insertAll: (rows: NewRow<Row>[], batchSize?: number) => Promise<void>
  removeAll: (ids: string[]) => Promise<void>
}

const BATCH_SIZE = 1000

export const scoped = <Row extends Owned>(model: Model<Row>, userId: string, session?: ClientSession): Scoped<Row> => {
  const own = (filter: QueryFilter<Row> = {}): QueryFilter<Row> => ({ ...filter, userId })
  const readOptions = { session, promoteBuffers: true }
  const query = (filter?: QueryFilter<Row>, options?: Reading<Row>) =>
    model.find(own(filter), null, { ...options, ...readOptions, batchSize: BATCH_SIZE }).lean<Row[]>()
  const findOne: Scoped<Row>['findOne'] = (filter, options) => model.findOne(own(filter), null, { ...options, ...readOptions }).lean<Row>().exec()

  return {
    find: (filter, options) => query(filter, options).exec(),
    stream: () => query().cursor() as AsyncIterable<Row>,
    findOne,
    get: async (filter) => await findOne(filter) ?? Promise.reject(notFound()),
    count: (filter) => model.countDocuments(own(filter), { session }).exec(),
    countOccurrences: async (field, values) => {
      const valueFilter = { [field]: { $in: values } }
      const pipeline = [{ $match: { ...valueFilter, userId } }, { $unwind: `$${field}` }, { $match: valueFilter }, { $sortByCount: `$${field}` }]
      const groups = await model.aggregate<{ _id: string, count: number }>(pipeline, { session })
      return new Map(groups.map(({ _id, count }) => [_id, count]))
    },
    distinct: async (field, filter) =>
      (await model.distinct(field, own(filter), { session }) as unknown[]).filter((value) => typeof value === 'string'),
    insert: async (row) => (await new model({ _id: createId(), ...row, userId }).save({ session })).toObject<Row>(),
    updateOne: (filter, update, options) => {
      const withId = options?.upsert && !('_id' in filter) ? { ...update, $setOnInsert: { _id: createId(), ...update.$setOnInsert } } : update
      return model.findOneAndUpdate(own(filter), withId, { returnDocument: 'after', ...options, session }).lean<Row>().exec()
    },
    updateMany: async (filter, update) => {
      // After a failover the driver retries only single-document writes, so a filter on one `_id` is sent as `updateOne`.
      const operation = typeof filter._id === 'string' ? 'updateOne' : 'updateMany'
      return (await model[operation](own(filter), update, { session })).matchedCount
    },
    remove: async (filter) => (await model.deleteMany(own(filter), { session })).deletedCount,
    insertAll: async (rows, batchSize) => {
      for (const batchRows of generateBatches(rows, batchSize)) {
        const documents = batchRows.map((row) => ({ _id: createId(), ...row, userId }))
        await model.db.collection<Owned>(model.collection.name).insertMany(documents, { session, ignoreUndefined: true })
      }
    },
    removeAll: async (ids) => {
      for (const batchIds of generateBatches(ids)) {
        await model.deleteMany(own({ _id: { $in: batchIds } }), { session })
      }
    },
  }
}
