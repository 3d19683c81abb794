import type { Filing } from '@mietfluss/core'
import type { StoredBooking, TransactionRow } from '../../models/Transaction'
import { digestOf } from '../../utils/digest'
import { generateBlocks, packBlock, type PackedBlock, type PackedList, unpackList } from '../../utils/packedList'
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

const buildRow = (booking: StoredBooking, filing: Filing, filingDigest: string): TransactionWrite['row'] => {
  const parts = filing.parts.map(({ propertyId = filing.propertyId, ...part }) => ({ propertyId, ...part }))
  return { filing: { ...filing, parts }, filingDigest, searchText: searchTextOf(booking), ...booking }
}

const generateWrites = function* ({ draft: { bookings, changedIds }, filings, storedDigests }: FiledDraft): Generator<TransactionWrite> {
  const storedDigestsById = new Map(unpackList(storedDigests))
  for (const [index, booking] of bookings.entries()) {
    const filing = filings[index] as Filing
    const filingDigest = digestOf(filing)
    const storedDigest = storedDigestsById.get(booking._id)
    if (changedIds.has(booking._id) || storedDigest !== filingDigest) {
      yield { isNew: storedDigest === undefined, row: buildRow(booking, filing, filingDigest) }
    }
  }
}

/** Calls `sendBlock` with the rows whose booking or filing has changed, as soon as each block is built. Returns their digests. */
export const sendChangedRows = (filedDraft: FiledDraft, sendBlock: (block: PackedBlock<TransactionWrite>) => void): PackedList<FilingDigest> => {
  const digests: PackedList<FilingDigest> = []
  for (const writes of generateBlocks(generateWrites(filedDraft))) {
    sendBlock(packBlock(writes))
    digests.push(packBlock(writes.map(({ row }): FilingDigest => [row._id, row.filingDigest])))
  }
  return digests
}
