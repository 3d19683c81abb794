import type { Owner } from '../../database/Owner'
import { BookingDraft } from './BookingDraft'
import { type LockedBooks, lockBooks } from './lockBooks'
import type { MergeResult, PackedReading } from './mergeReading'
import { storeDerived } from './storeDerived'

export interface OpenBooks extends LockedBooks {
  /** The only way to add, change or remove a transaction. */
  bookings: BookingDraft
}

/** `changeBooks` for a caller that holds the lock already. */
export const applyChange = async <Result>(locked: LockedBooks, change: (books: OpenBooks) => Promise<Result>): Promise<Result> => {
  const bookings = new BookingDraft(locked)
  const result = await change({ ...locked, bookings })
  await storeDerived(locked, await bookings.pack())
  return result
}

/** Changes an owner's books. `change` and all that is derived from it are stored together, or not at all. */
export const changeBooks = <Result>(owner: Owner, change: (books: OpenBooks) => Promise<Result>): Promise<Result> =>
  lockBooks(owner, (locked) => applyChange(locked, change))

/** The counterpart of `changeBooks` for what a bank or a file reports. The accounts of `readings` must be written first. */
export const storeReadings = (books: LockedBooks, readings: PackedReading[]): Promise<MergeResult[]> =>
  storeDerived(books, { changed: [], removedIds: [], readings })

export const deriveAgain = (owner: Owner): Promise<void> => changeBooks(owner, () => Promise.resolve())

/** What is derived depends on the date, so a read on a new day derives first. */
export const deriveIfStale = async (owner: Owner): Promise<void> => {
  const derivedOn = (await owner.head.findOne({}, { projection: { 'summary.derivedOn': 1 } }))?.summary?.derivedOn
  if (derivedOn && derivedOn !== owner.context.clock.today()) {
    await deriveAgain(owner)
  }
}
