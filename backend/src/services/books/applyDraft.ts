import type { StoredBooking } from '../../models/Transaction'
import { type PackedList, unpackList } from '../../utils/packedList'
import { mergeReading, type MergeResult, type PackedReading } from './mergeReading'

/** The pending changes to an owner's bookings, as a worker thread receives them. */
export interface PackedDraft {
  changed: PackedList<StoredBooking>
  removedIds: string[]
  readings: PackedReading[]
}

export interface AppliedDraft {
  /** All bookings, with the changes applied. */
  bookings: StoredBooking[]
  /** The ids of the added, the replaced and the removed bookings. */
  changedIds: Set<string>
  /** The previous versions of the replaced and the removed bookings. */
  obsoleteBookings: StoredBooking[]
  /** One for each of the draft's `readings`, in their order. */
  mergeResults: MergeResult[]
}

/** If an id occurs more than once in `storedBookings`, its last version is the current one. */
export const applyDraft = (storedBookings: PackedList<StoredBooking>, draft: PackedDraft): AppliedDraft => {
  const bookingsById = new Map(unpackList(storedBookings).map((booking) => [booking._id, booking]))
  const changedIds = new Set<string>()
  const obsoleteBookings: StoredBooking[] = []
  const recordChange = (id: string): void => {
    changedIds.add(id)
    const previousBooking = bookingsById.get(id)
    if (previousBooking) {
      obsoleteBookings.push(previousBooking)
    }
  }
  const putBooking = (booking: StoredBooking): void => {
    recordChange(booking._id)
    bookingsById.set(booking._id, booking)
  }

  unpackList(draft.changed).forEach(putBooking)
  for (const id of draft.removedIds) {
    recordChange(id)
    bookingsById.delete(id)
  }
  const mergeResults: MergeResult[] = []
  for (const reading of draft.readings) {
    const { changed, ...mergeResult } = mergeReading([...bookingsById.values()], reading)
    changed.forEach(putBooking)
    mergeResults.push(mergeResult)
  }
  return { bookings: [...bookingsById.values()], changedIds, obsoleteBookings, mergeResults }
}
