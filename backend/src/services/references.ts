import type { QueryFilter } from 'mongoose'
import type { Owner } from '../database/Owner'
import type { Scoped } from '../database/scoped'
import { tooManyRows } from '../lang/errors'
import type { Owned } from '../models/owned'
import type { PropertyRow } from '../models/Property'
import { ApiError } from '../utils/ApiError'

/** The most properties, contracts or rules of one owner. */
export const MAX_ROWS = 1000

/** The property that a request names, or a 404. */
export const namedProperty = async (owner: Owner, id: string | null | undefined): Promise<PropertyRow | null> =>
  (id ? owner.properties.get({ _id: id, deleted: false }) : null)

/** A 404 unless the id is that of a saved or a suggested contract. */
export const requireContract = async (owner: Owner, id: string | null | undefined): Promise<void> => {
  if (id && !await owner.contracts.count({ _id: id })) {
    await owner.suggestions.get({ key: id })
  }
}

/** Throws if `addedCount` more rows would exceed MAX_ROWS. Only stored rows that match `filter` count. */
export const requireCapacity = async <Row extends Owned>(
  collection: Scoped<Row>,
  { filter, addedCount = 1 }: { filter?: QueryFilter<Row>, addedCount?: number } = {},
): Promise<void> => {
  if (await collection.count(filter) + addedCount > MAX_ROWS) {
    throw new ApiError(400, 'too_many', tooManyRows(MAX_ROWS))
  }
}
