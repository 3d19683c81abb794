import { type Books, createLikenessParser } from '@mietfluss/core'
import { pairBookings, type Pairing, withinReach } from '../../banking/pairing/pairBookings'
import type { ReadBooking, Reading } from '../../banking/ReadBooking'
import type { StoredBooking } from '../../models/TransactionBlock'
import { createId } from '../../utils/createId'
import { type PackedList, unpackList } from '../../utils/packedList'

export interface PackedReading extends Omit<Reading, 'bookings'> {
  accountId: string
  /** Identifies the connection or the file that `bookings` came from. */
  source: string
  bookings: PackedList<ReadBooking>
}

export interface MergeResult {
  addedCount: number
  knownIds: string[]
}

interface Merge extends MergeResult {
  /** The added bookings, and the known ones that the reading has updated. */
  changed: StoredBooking[]
}

/** Changed facts, such as an added IBAN, can change a booking's likeness. `formerLikeness` keeps its rule matching. */
const createLikenessRecorder = (rules: Books['rules']): ((booking: StoredBooking) => StoredBooking) => {
  const ruleLikenesses = new Set(rules.map(({ likeness }) => likeness))
  const parseLikeness = createLikenessParser()
  return (booking) => {
    const likeness = rules.length > 0 ? parseLikeness(booking) : null
    return likeness && ruleLikenesses.has(likeness) ? { ...booking, formerLikeness: likeness } : booking
  }
}

/** Pairs a reading with its account's bookings among `ownerBookings`. A known booking keeps its id and the owner's choices. */
export const mergeReading = (ownerBookings: StoredBooking[], { accountId, source, ...packedReading }: PackedReading, rules: Books['rules']): Merge => {
  const reading = { ...packedReading, bookings: unpackList(packedReading.bookings) }
  const accountBookings = ownerBookings.filter((booking) => booking.accountId === accountId)
  const stored = withinReach(accountBookings, reading)
  const { known, added }: Pairing = stored.length > 0 ? pairBookings({ stored, reading }) : { known: [], added: reading.bookings }

  const usedProviderIds = new Set(accountBookings.map(({ providerTxId }) => providerTxId))
  const reserveProviderId = (bankId: string | undefined): string | undefined => {
    if (!bankId || usedProviderIds.has(bankId)) {
      return undefined
    }
    usedProviderIds.add(bankId)
    return bankId
  }

  const recordFormerLikeness = createLikenessRecorder(rules)
  const changed: StoredBooking[] = []
  const knownIds: string[] = []
  for (const { index, changes } of known) {
    const booking = stored[index] as StoredBooking
    const sources = reading.kind === 'import' || booking.sources.includes(source) ? booking.sources : [...booking.sources, source]
    if (sources !== booking.sources || Object.keys(changes).length > 0) {
      const providerTxId = reserveProviderId(changes.bankId) ?? booking.providerTxId
      changed.push({ ...recordFormerLikeness(booking), ...changes, sources, providerTxId })
    }
    knownIds.push(booking.id)
  }
  for (const booking of added) {
    changed.push({ id: createId(), accountId, providerTxId: reserveProviderId(booking.bankId), sources: [source], ...booking })
  }
  return { changed, addedCount: added.length, knownIds }
}
