import type { Filing } from '@mietfluss/core'
import { toStoredFiling } from '../../models/storedFiling'
import type { TransactionRow } from '../../models/Transaction'
import { digestOf } from '../../utils/digest'
import { type CompressedBlock, generateBlocks, packBlock, packCompressedBlock, type PackedBlock, type PackedList, unpackList } from '../../utils/packedList'
import { LARGE_TASK_BOOKING_COUNT } from '../../workers/taskSize'
import { searchTextOf } from '../search/searchText'
import type { FilingDigest } from './bookingCache'
import type { UnpackedDraft } from './packedDraft'

export interface TransactionWrite {
  /** False if `row` replaces a stored row. */
  isNew: boolean
  row: Omit<TransactionRow, 'userId'>
}

interface FiledDraft {
  draft: UnpackedDraft
  /** One for each of the draft's bookings, in their order. */
  filings: Filing[]
  storedDigests: PackedList<FilingDigest>
}

const generateWrites = function* ({ draft: { bookings, changedIds }, filings, storedDigests }: FiledDraft): Generator<TransactionWrite> {
  const storedDigestsById = new Map(unpackList(storedDigests))
  for (const [index, booking] of bookings.entries()) {
    const filing = toStoredFiling(filings[index] as Filing)
    const filingDigest = digestOf(filing)
    const storedDigest = storedDigestsById.get(booking._id)
    if (changedIds.has(booking._id) || storedDigest !== filingDigest) {
      yield { isNew: storedDigest === undefined, row: { filing, filingDigest, searchText: searchTextOf(booking), ...booking } }
    }
  }
}

/** Calls `sendBlock` with the rows whose booking or filing has changed, as soon as each block is built. Returns their digests. */
export const sendChangedRows = (filedDraft: FiledDraft, sendBlock: (block: PackedBlock<TransactionWrite>) => void): CompressedBlock<FilingDigest>[] => {
  // Blocks queue up in the server thread until MongoDB has written them.
  const packWrites = filedDraft.filings.length > LARGE_TASK_BOOKING_COUNT ? packCompressedBlock : packBlock
  const digests: CompressedBlock<FilingDigest>[] = []
  for (const writes of generateBlocks(generateWrites(filedDraft))) {
    sendBlock(packWrites(writes))
    digests.push(packCompressedBlock(writes.map(({ row }): FilingDigest => [row._id, row.filingDigest])))
  }
  return digests
}
