import type { Owner } from '../../database/Owner'
import type { StoredBooking } from '../../models/TransactionBlock'
import { packListAsync } from '../../utils/packedList'
import { HAS_CHOICE, matchAccounts, type TransactionFilter } from '../blocks/filters'
import { findTransaction, streamTransactions } from '../blocks/queries'
import type { PackedDraft } from './applyDraft'

/**
 * The pending changes to an owner's bookings, which the derive step writes. Bookings are immutable: `put` a changed copy.
 * The read methods query the database, then apply `put` and `remove`. Their filters match the stored version.
 */
export class BookingDraft {
  private readonly changes = new Map<string, StoredBooking>()
  private readonly removedIds = new Set<string>()

  constructor(private readonly owner: Owner) {}

  private async* stream(filter: TransactionFilter): AsyncGenerator<StoredBooking> {
    for await (const { booking } of streamTransactions(this.owner, filter)) {
      if (!this.removedIds.has(booking.id)) {
        yield this.changes.get(booking.id) ?? booking
      }
    }
  }

  streamWithChoice(): AsyncGenerator<StoredBooking> {
    return this.stream(HAS_CHOICE)
  }

  streamByAccounts(accountIds: string[]): AsyncGenerator<StoredBooking> {
    return this.stream(matchAccounts(accountIds))
  }

  async get(id: string): Promise<StoredBooking | undefined> {
    return this.removedIds.has(id) ? undefined : this.changes.get(id) ?? (await findTransaction(this.owner, id))?.booking
  }

  isRemoved(id: string): boolean {
    return this.removedIds.has(id)
  }

  put(booking: StoredBooking): void {
    this.changes.set(booking.id, booking)
  }

  remove(id: string): void {
    this.removedIds.add(id)
  }

  async pack(): Promise<PackedDraft> {
    return { changed: await packListAsync(this.changes.values()), removedIds: [...this.removedIds], readings: [] }
  }
}
