import type { Books } from '@mietfluss/core'
import type { StoredBooking } from '../../models/Transaction'
import { type PackedList, unpackList } from '../../utils/packedList'
import { mergeReading, type MergeResult, type PackedReading } from './mergeReading'
import type { FiledBooking } from './snapshot'

/** The pending changes to an owner's bookings, as a worker thread receives them. */
export interface PackedDraft {
  changed: PackedList<StoredBooking>
  removedIds: string[]
  readings: PackedReading[]
}

export interface AppliedDraft {
  /** All bookings, with the changes applied. An unchanged booking is the same object as in `storedBookingsById`. */
  bookings: StoredBooking[]
  /** All bookings before the changes. */
  storedBookingsById: Map<string, FiledBooking>
  /** The booking dates of the added, the replaced and the removed bookings, before and after the changes. */
  changedDates: Set<string>
  /** One for each of the draft's `readings`, in their order. */
  mergeResults: MergeResult[]
}

export const isDraftEmpty = ({ changed, removedIds, readings }: PackedDraft): boolean => changed.length + removedIds.length + readings.length === 0

/** If an id occurs more than once in `storedBookings`, its last version is the current one. */
export const applyDraft = (storedBookings: PackedList<FiledBooking>, draft: PackedDraft, rules: Books['rules']): AppliedDraft => {
  const storedBookingsById = new Map(unpackList(storedBookings).map((booking) => [booking._id, booking]))
  const bookingsById = new Map<string, StoredBooking>(storedBookingsById)
  const changedDates = new Set<string>()
  const recordPreviousDate = (id: string): void => {
    const booking = bookingsById.get(id)
    if (booking) {
      changedDates.add(booking.bookingDate)
    }
  }
  const putBooking = (booking: StoredBooking): void => {
    recordPreviousDate(booking._id)
    changedDates.add(booking.bookingDate)
    bookingsById.set(booking._id, booking)
  }

  unpackList(draft.changed).forEach(putBooking)
  for (const id of draft.removedIds) {
    recordPreviousDate(id)
    bookingsById.delete(id)
  }
  const mergeResults: MergeResult[] = []
  for (const reading of draft.readings) {
    const { changed, ...mergeResult } = mergeReading([...bookingsById.values()], reading, rules)
    changed.forEach(putBooking)
    mergeResults.push(mergeResult)
  }
  return { bookings: [...bookingsById.values()], storedBookingsById, changedDates, mergeResults }
}
