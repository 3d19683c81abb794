import type { Owner } from '../database/Owner'
import { idempotencyKeyReused } from '../lang/errors'
import type { IdempotencyRecordRow } from '../models/IdempotencyRecord'
import { ApiError } from '../utils/ApiError'
import { changeBooks, type OpenBooks } from './books/changeBooks'

export type Idempotency = Pick<IdempotencyRecordRow, 'key' | 'fingerprint'>

/**
 * Runs `create` in `changeBooks`, at most once per idempotency key, and returns the id of the created resource.
 * The key is read and recorded under the owner's lock and in the transaction of `create`, so a failed request leaves it unused.
 */
export const createOnce = (owner: Owner, idempotency: Idempotency | undefined, create: (books: OpenBooks) => Promise<{ _id: string }>): Promise<string> =>
  changeBooks(owner, async (books) => {
    if (!idempotency) {
      return (await create(books))._id
    }
    const record = await books.idempotencyRecords.findOne({ key: idempotency.key })
    if (!record) {
      const { _id: resourceId } = await create(books)
      await books.idempotencyRecords.insert({ ...idempotency, resourceId, createdAt: new Date() })
      return resourceId
    }
    if (record.fingerprint !== idempotency.fingerprint) {
      throw new ApiError(422, 'idempotency_key_reused', idempotencyKeyReused, undefined, record.resourceId)
    }
    return record.resourceId
  })
