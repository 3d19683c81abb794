import type { DerivedRow } from '../../models/derived'
import { createId } from '../../utils/createId'
import { digestOf } from '../../utils/digest'
import { type PackedList, packList, unpackList } from '../../utils/packedList'
import type { RowDigest } from './snapshot'

export interface RowChanges<Value> {
  added: PackedList<Omit<DerivedRow<Value>, 'userId'>>
  removedIds: string[]
  /** The digests of all rows that the collection holds afterwards. */
  digests: PackedList<RowDigest>
}

/** Compares newly derived values with the rows of a derived collection. A changed row is removed and added again. */
export const diffRows = <Value>(packedDigests: PackedList<RowDigest>, valuesByKey: Map<string, Value>): RowChanges<Value> => {
  const storedRows = unpackList(packedDigests)
  const rows = [...valuesByKey].map(([key, value]) => ({ key, digest: digestOf(value), value }))
  const storedDigests = new Set(storedRows.map(([, digest]) => digest))
  const currentDigests = new Set(rows.map(({ digest }) => digest))
  const addedRows = rows.filter(({ digest }) => !storedDigests.has(digest)).map((row) => ({ _id: createId(), ...row }))
  const keptRows = storedRows.filter(([, digest]) => currentDigests.has(digest))
  return {
    added: packList(addedRows),
    removedIds: storedRows.filter(([, digest]) => !currentDigests.has(digest)).map(([id]) => id),
    digests: packList([...keptRows, ...addedRows.map(({ _id, digest }): RowDigest => [_id, digest])]),
  }
}
