import type { Filing } from '@mietfluss/core'
import { toStoredFiling } from '../../models/storedFiling'
import { digestOf } from '../../utils/digest'
import { generateBlocks, packBlock, type PackedList, unpackList } from '../../utils/packedList'
import type { AppliedDraft } from './applyDraft'
import type { RowDigest } from './snapshot'
import { encodeWrites, type TransactionMessage, type TransactionWrite } from './transactionMessage'

interface FiledDraft {
  draft: AppliedDraft
  /** One for each of the draft's bookings, in their order. */
  filings: Filing[]
  storedDigests: PackedList<RowDigest>
}

const generateWrites = function* ({ draft: { bookings, changedIds }, filings, storedDigests }: FiledDraft): Generator<TransactionWrite> {
  const storedDigestsById = new Map(unpackList(storedDigests))
  for (const [index, booking] of bookings.entries()) {
    const filing = toStoredFiling(filings[index] as Filing, booking.amountCents)
    const filingDigest = digestOf(filing)
    const storedDigest = storedDigestsById.get(booking._id)
    if (changedIds.has(booking._id) || storedDigest !== filingDigest) {
      yield { isNew: storedDigest === undefined, row: { filing, filingDigest, ...booking } }
    }
  }
}

/** Calls `postMessage` with the rows whose booking or filing has changed, as soon as each block is built. Returns their digests. */
export const postChangedRows = (filedDraft: FiledDraft, postMessage: (message: TransactionMessage) => void): PackedList<RowDigest> => {
  const digestBlocks: PackedList<RowDigest> = []
  for (const writes of generateBlocks(generateWrites(filedDraft))) {
    postMessage(encodeWrites(writes, digestBlocks.length))
    digestBlocks.push(packBlock(writes.map(({ row }): RowDigest => [row._id, row.filingDigest])))
  }
  return digestBlocks
}
