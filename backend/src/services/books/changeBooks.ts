import type { Owner } from '../../database/Owner'
import { keepBookings, loadBookings } from './bookingCache'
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
    const books = { ...locked, bookings: new BookingDraft(await loadBookings(locked, locked.revisions.before)) }
    const result = await change(books)
    // Should the commit fail, no stored revision will ever match this entry.
    keepBookings(books.userId, books.revisions.after, await storeDerived(books))
    return result
  })

export const deriveAgain = (owner: Owner): Promise<void> => changeBooks(owner, () => Promise.resolve())

/** What is derived depends on the date, so a read on a new day derives first. */
export const deriveIfStale = async (owner: Owner): Promise<void> => {
  const derivedOn = (await owner.head.findOne())?.summary?.derivedOn
  if (derivedOn && derivedOn !== owner.context.clock.today()) {
    await deriveAgain(owner)
  }
}
