import type { Filing } from '@mietfluss/core'
import { toStoredFiling } from '../../models/storedFiling'
import { digestJson } from '../../utils/digest'
import { compressBlock, generateBlocks, type PackedList } from '../../utils/packedList'
import type { AppliedDraft } from './applyDraft'
import type { FiledBooking } from './snapshot'
import { encodeWrites, type TransactionMessage, type TransactionWrite } from './transactionMessage'

/** 96 bits. Every transaction stores one, so it is shorter than other digests. */
const FILING_DIGEST_LENGTH = 16

const generateWrites = function* ({ bookings, storedBookingsById }: AppliedDraft, filings: Filing[]): Generator<TransactionWrite> {
  for (const [index, booking] of bookings.entries()) {
    const filingJson = JSON.stringify(toStoredFiling(filings[index] as Filing, booking.amountCents))
    const filingDigest = digestJson(filingJson).slice(0, FILING_DIGEST_LENGTH)
    const storedBooking = storedBookingsById.get(booking._id)
    if (booking !== storedBooking || filingDigest !== storedBooking.filingDigest) {
      yield { isNew: !storedBooking, booking: Object.assign(booking, { filingDigest }), filingJson }
    }
  }
}

/**
 * Calls `postMessage` with the rows whose booking or filing has changed, as soon as each block is built. `filings` has one item
 * for each of `draft.bookings`, in their order. Sets `filingDigest` on the posted bookings, and returns them compressed.
 */
export const postChangedRows = (draft: AppliedDraft, filings: Filing[], postMessage: (message: TransactionMessage) => void): PackedList<FiledBooking> => {
  const postedBlocks: PackedList<FiledBooking> = []
  for (const writes of generateBlocks(generateWrites(draft, filings))) {
    const message = encodeWrites(writes, postedBlocks.length)
    postMessage(message)
    postedBlocks.push(message.bookings)
  }
  return postedBlocks.map(compressBlock)
}
