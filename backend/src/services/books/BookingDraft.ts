import type { StoredBooking } from '../../models/Transaction'

/** A stored booking, with the digest of the filing that is stored beside it. */
export interface KeptBooking {
  booking: StoredBooking
  filingDigest: string
}

export type KeptBookings = ReadonlyMap<string, KeptBooking>

/** An owner's bookings while they are being changed. Bookings are values: put a changed copy, and never alter one. */
export class BookingDraft {
  private readonly current = new Map<string, StoredBooking>()

  constructor(readonly stored: KeptBookings) {
    for (const [id, { booking }] of stored) {
      this.current.set(id, booking)
    }
  }

  all(): StoredBooking[] {
    return [...this.current.values()]
  }

  get(id: string): StoredBooking | undefined {
    return this.current.get(id)
  }

  put(booking: StoredBooking): void {
    this.current.set(booking._id, booking)
  }

  remove(id: string): void {
    this.current.delete(id)
  }

  /** New, or put since it was loaded. */
  isChanged(booking: StoredBooking): boolean {
    return this.stored.get(booking._id)?.booking !== booking
  }

  removed(): StoredBooking[] {
    return [...this.stored.values()].map(({ booking }) => booking).filter(({ _id }) => !this.current.has(_id))
  }
}
