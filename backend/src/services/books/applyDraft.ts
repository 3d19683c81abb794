import type { Books } from '@mietfluss/core'
import type { StoredBooking } from '../../models/TransactionBlock'
import { type PackedList, unpackList } from '../../utils/packedList'
import { mergeReading, type MergeResult, type PackedReading } from './mergeReading'

/** The pending changes to an owner's bookings, as a worker thread receives them. */
export interface PackedDraft {
  changed: PackedList<StoredBooking>
  removedIds: string[]
  readings: PackedReading[]
}

interface AppliedDraft {
  /** All bookings, with the changes applied. */
  bookings: StoredBooking[]
  /** Whether a booking was added, replaced or removed. */
  hasChanges: boolean
  /** One for each of the draft's `readings`, in their order. */
  mergeResults: MergeResult[]
}

export const isDraftEmpty = ({ changed, removedIds, readings }: PackedDraft): boolean => changed.length + removedIds.length + readings.length === 0

export const applyDraft = (storedBookings: PackedList<StoredBooking>, draft: PackedDraft, rules: Books['rules']): AppliedDraft => {
  const bookingsById = new Map(unpackList([...storedBookings, ...draft.changed]).map((booking) => [booking.id, booking]))
  for (const id of draft.removedIds) {
    bookingsById.delete(id)
  }
  let hasChanges = draft.changed.length > 0 || draft.removedIds.length > 0
  const mergeResults: MergeResult[] = []
  for (const reading of draft.readings) {
    const { changed, ...mergeResult } = mergeReading([...bookingsById.values()], reading, rules)
    changed.forEach((booking) => bookingsById.set(booking.id, booking))
    hasChanges ||= changed.length > 0
    mergeResults.push(mergeResult)
  }
  return { bookings: [...bookingsById.values()], hasChanges, mergeResults }
}
