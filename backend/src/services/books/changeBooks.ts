import type { Owner } from '../../database/Owner'
import { loadSnapshot } from './bookingCache'
import { BookingDraft } from './BookingDraft'
import { type LockedBooks, lockBooks } from './lockBooks'
import { storeDerived } from './storeDerived'

export interface OpenBooks extends LockedBooks {
  /** The only way to add, change or remove a transaction. */
  bookings: BookingDraft
}

/** The one way to change an owner's books: `change` and all that is derived from it are stored together, or not at all. */
export const changeBooks = <Result>(owner: Owner, change: (books: OpenBooks) => Promise<Result>): Promise<Result> =>
  lockBooks(owner, async (locked) => {
    const snapshot = await loadSnapshot(locked)
    const bookings = new BookingDraft(locked.transactions, snapshot.bookings)
    const result = await change({ ...locked, bookings })
    await storeDerived(locked, snapshot, await bookings.pack())
    return result
  })

export const deriveAgain = (owner: Owner): Promise<void> => changeBooks(owner, () => Promise.resolve())

/** What is derived depends on the date, so a read on a new day derives first. */
export const deriveIfStale = async (owner: Owner): Promise<void> => {
  const derivedOn = (await owner.head.findOne({}, { projection: { 'summary.derivedOn': 1 } }))?.summary?.derivedOn
  if (derivedOn && derivedOn !== owner.context.clock.today()) {
    await deriveAgain(owner)
  }
}
