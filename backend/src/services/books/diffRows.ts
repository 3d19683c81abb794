import type { DerivedRow } from '../../models/derived'
import type { NewRow } from '../../models/owned'
import { digestOf } from '../../utils/digest'
import { type PackedList, packList } from '../../utils/packedList'

export interface RowDigest {
  _id: string
  digest: string
}

export interface RowChanges<Rows> {
  added: Rows
  removedIds: string[]
}

export type ValueChanges<Value> = RowChanges<PackedList<NewRow<DerivedRow<Value>>>>

/** Compares the `candidates` of a collection with its stored rows. Calls `buildRow` for new digests only. A changed row is removed and added again. */
export const diffRows = <Candidate extends { digest: string }, Row>(
  storedRows: RowDigest[],
  candidates: Iterable<Candidate>,
  buildRow: (candidate: Candidate) => Row,
): RowChanges<Row[]> => {
  const unmatchedIdsByDigest = new Map(storedRows.map(({ _id, digest }) => [digest, _id]))
  const added: Row[] = []
  for (const candidate of candidates) {
    const isStored = unmatchedIdsByDigest.delete(candidate.digest)
    if (!isStored) {
      added.push(buildRow(candidate))
    }
  }
  return { added, removedIds: [...unmatchedIdsByDigest.values()] }
}

/** `diffRows` for a collection with one row per value. */
export const diffValues = <Value>(storedRows: RowDigest[], valuesByKey: Map<string, Value>): ValueChanges<Value> => {
  const rows = Array.from(valuesByKey, ([key, value]) => ({ key, digest: digestOf(value), value }))
  const { added, removedIds } = diffRows(storedRows, rows, (row) => row)
  return { added: packList(added), removedIds }
}
