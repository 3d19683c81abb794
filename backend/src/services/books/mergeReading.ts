import { pairBookings, type Pairing, withinReach } from '../../banking/pairing/pairBookings'
import type { ReadBooking, Reading } from '../../banking/ReadBooking'
import type { StoredBooking } from '../../models/Transaction'
import { createId } from '../../utils/createId'
import { type PackedList, packList, unpackList } from '../../utils/packedList'
import { type PackedDraft, unpackDraft } from './packedDraft'

export type WithPackedBookings<Source> = Omit<Source, 'bookings'> & { bookings: PackedList<ReadBooking> }

export interface MergeRequest {
  draft: PackedDraft
  accountId: string
  /** Identifies the connection or the file that `reading` came from. */
  source: string
  reading: WithPackedBookings<Reading>
}

export interface MergeResult {
  /** The added bookings, and the known ones that the reading has updated. */
  changed: PackedList<StoredBooking>
  addedCount: number
  knownIds: string[]
}

/** Runs in a worker thread. Pairs a reading with an account's bookings. A known booking keeps its id and the owner's choices. */
export const mergeReading = ({ draft, accountId, source, reading: packedReading }: MergeRequest): MergeResult => {
  const reading = { ...packedReading, bookings: unpackList(packedReading.bookings) }
  const accountBookings = unpackDraft(draft).bookings.filter((booking) => booking.accountId === accountId)
  const stored = withinReach(accountBookings, reading)
  const { known, added }: Pairing = stored.length > 0 ? pairBookings({ stored, reading }) : { known: [], added: reading.bookings }

  const usedProviderIds = new Set(accountBookings.map(({ providerTxId }) => providerTxId))
  const reserveProviderId = (bankId: string | null | undefined): string | null => {
    if (!bankId || usedProviderIds.has(bankId)) {
      return null
    }
    usedProviderIds.add(bankId)
    return bankId
  }

  const changed: StoredBooking[] = []
  const knownIds: string[] = []
  for (const { index, changes } of known) {
    const booking = stored[index] as StoredBooking
    const sources = reading.kind === 'import' || booking.sources.includes(source) ? booking.sources : [...booking.sources, source]
    if (sources !== booking.sources || Object.keys(changes).length > 0) {
      changed.push({ ...booking, ...changes, sources, providerTxId: reserveProviderId(changes.bankId) ?? booking.providerTxId })
    }
    knownIds.push(booking._id)
  }
  for (const booking of added) {
    const _id = createId()
    changed.push({ _id, accountId, providerTxId: reserveProviderId(booking.bankId) ?? _id, sources: [source], ...booking })
  }
  return { changed: packList(changed), addedCount: added.length, knownIds }
}
