import type { RowBatch } from '../../database/bulkWrites'
import type { StoredFiling } from '../../models/storedFiling'
import type { TransactionRow } from '../../models/Transaction'
import { type PackedBlock, packTransientBlock, unpackBlock } from '../../utils/packedList'
import type { FiledBooking } from './snapshot'

export interface TransactionWrite {
  /** False if `booking` replaces a stored row. */
  isNew: boolean
  booking: FiledBooking
  filingJson: string
}

/** A block of writes that a worker thread posts to the server thread. */
export interface TransactionMessage {
  /** The added bookings, followed by the replaced ones. */
  bookings: PackedBlock<FiledBooking>
  addedCount: number
  /** Many bookings have equal filings, so each is sent once. */
  filingJsonByDigest: Map<string, string>
}

export const encodeWrites = (writes: TransactionWrite[], messageIndex: number): TransactionMessage => {
  const additions = writes.filter(({ isNew }) => isNew)
  const replacements = writes.filter(({ isNew }) => !isNew)
  return {
    bookings: packTransientBlock([...additions, ...replacements].map(({ booking }) => booking), messageIndex),
    addedCount: additions.length,
    filingJsonByDigest: new Map(writes.map(({ booking, filingJson }) => [booking.filingDigest, filingJson])),
  }
}

export const decodeWrites = ({ bookings, addedCount, filingJsonByDigest }: TransactionMessage): RowBatch<TransactionRow> => {
  const filingsByDigest = new Map(Array.from(filingJsonByDigest, ([digest, json]) => [digest, JSON.parse(json) as unknown]))
  const rows = unpackBlock(bookings).map((booking) => Object.assign(booking, { filing: filingsByDigest.get(booking.filingDigest) as StoredFiling }))
  return { added: rows.slice(0, addedCount), replaced: rows.slice(addedCount) }
}
