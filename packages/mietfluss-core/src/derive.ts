import type { Books } from './books'
import { totalByMonth } from './cash-flow/totals'
import type { Derived } from './derived'
import { fileBookings } from './fileBookings'
import { allocateRent } from './rent/allocateRent'

/** All that follows from the bookings, the owner's choices and today's date. */
export const derive = (books: Books): Derived => {
  const filed = fileBookings(books)
  const { filings, ...rent } = allocateRent(books, filed.filings)
  return { ...filed, filings, rent, totals: totalByMonth(books, filings) }
}
