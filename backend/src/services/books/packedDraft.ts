import type { StoredBooking } from '../../models/Transaction'
import { type PackedList, unpackList } from '../../utils/packedList'

/** A `BookingDraft` as a worker thread receives it. If an id occurs more than once, its last version is the current one. */
export interface PackedDraft {
  stored: PackedList<StoredBooking>
  changed: PackedList<StoredBooking>
  removedIds: string[]
}

export interface UnpackedDraft {
  /** All bookings, with the changes applied. */
  bookings: StoredBooking[]
  /** The ids of the added and the replaced bookings. */
  changedIds: Set<string>
  /** The previous versions of the replaced and the removed bookings. */
  obsoleteBookings: StoredBooking[]
}

export const unpackDraft = ({ stored, changed, removedIds }: PackedDraft): UnpackedDraft => {
  const bookingsById = new Map(unpackList(stored).map((booking) => [booking._id, booking]))
  const changedBookings = unpackList(changed)
  const changedIds = new Set(changedBookings.map(({ _id }) => _id))
  const obsoleteBookings = [...changedIds, ...removedIds].flatMap((id) => bookingsById.get(id) ?? [])
  changedBookings.forEach((booking) => bookingsById.set(booking._id, booking))
  removedIds.forEach((id) => bookingsById.delete(id))
  return { bookings: [...bookingsById.values()], changedIds, obsoleteBookings }
}
