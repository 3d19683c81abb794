import type { QueryFilter } from 'mongoose'
import type { Scoped } from '../../database/scoped'
import { BOOKING_PROJECTION, HAS_CHOICE, type StoredBooking, type TransactionRow } from '../../models/Transaction'
import { packListAsync } from '../../utils/packedList'
import type { PackedDraft } from './applyDraft'

type Filter = QueryFilter<TransactionRow>

/**
 * The pending changes to an owner's bookings, which the derive step writes. Bookings are immutable: `put` a changed copy.
 * The read methods query the database, then apply `put` and `remove`. Their filters match the stored version.
 */
export class BookingDraft {
  private readonly changes = new Map<string, StoredBooking>()
  private readonly removedIds = new Set<string>()

  constructor(private readonly transactions: Scoped<TransactionRow>) {}

  async* stream(filter: Filter): AsyncGenerator<StoredBooking> {
    for await (const booking of this.transactions.stream(filter, { projection: BOOKING_PROJECTION })) {
      if (!this.removedIds.has(booking._id)) {
        yield this.changes.get(booking._id) ?? booking
      }
    }
  }

  /** Uses a partial index, so its cost does not depend on the total number of bookings. */
  streamWithChoice(): AsyncGenerator<StoredBooking> {
    return this.stream(HAS_CHOICE)
  }

  async listIds(filter: Filter): Promise<string[]> {
    return (await this.transactions.distinct('_id', filter)).filter((id) => !this.removedIds.has(id))
  }

  async get(id: string): Promise<StoredBooking | null> {
    return this.removedIds.has(id) ? null : this.changes.get(id) ?? this.transactions.findOne({ _id: id }, { projection: BOOKING_PROJECTION })
  }

  isRemoved(id: string): boolean {
    return this.removedIds.has(id)
  }

  put(booking: StoredBooking): void {
    this.changes.set(booking._id, booking)
  }

  remove(id: string): void {
    this.removedIds.add(id)
  }

  async pack(): Promise<PackedDraft> {
    return { changed: await packListAsync(this.changes.values()), removedIds: [...this.removedIds], readings: [] }
  }
}
