import type { Owner } from '../database/Owner'
import { idempotencyKeyReused } from '../lang/errors'
import type { IdempotencyRecordRow } from '../models/IdempotencyRecord'
import { ApiError } from '../utils/ApiError'
import { changeBooks, type OpenBooks } from './books/changeBooks'
import type { LockedBooks } from './books/lockBooks'

export type Idempotency = Pick<IdempotencyRecordRow, 'key' | 'fingerprint'>

/**
 * Calls `create` at most once per idempotency key. For a repeated key, it calls `load` with the id of the created resource.
 * The key is read and recorded under the owner's lock and in the transaction of `create`, so a failed request leaves it unused.
 */
export const createOrLoad = async <Resource extends { _id: string }>(
  books: LockedBooks,
  idempotency: Idempotency | undefined,
  create: () => Promise<Resource>,
  load: (resourceId: string) => Promise<Resource>,
): Promise<Resource> => {
  if (!idempotency) {
    return create()
  }
  const record = await books.idempotencyRecords.findOne({ key: idempotency.key })
  if (!record) {
    const resource = await create()
    await books.idempotencyRecords.insert({ ...idempotency, resourceId: resource._id, createdAt: new Date() })
    return resource
  }
  if (record.fingerprint !== idempotency.fingerprint) {
    throw new ApiError(422, 'idempotency_key_reused', idempotencyKeyReused, undefined, record.resourceId)
  }
  return load(record.resourceId)
}

/** Runs `create` in `changeBooks`, at most once per idempotency key, and returns the id of the created resource. */
export const createOnce = (owner: Owner, idempotency: Idempotency | undefined, create: (books: OpenBooks) => Promise<{ _id: string }>): Promise<string> =>
  changeBooks(owner, async (books) => {
    const resource = await createOrLoad(books, idempotency, () => create(books), async (_id) => ({ _id }))
    return resource._id
  })
