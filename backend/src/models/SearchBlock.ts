import { type Owned, ownedModel, required } from './owned'

/** The search index of many bookings of one month. Matching one long string is much faster than matching a document per booking. */
export interface SearchBlockRow extends Owned {
  month: string
  /** One line per booking. */
  searchText: string
  /** One line per booking, in the order of `searchText`. */
  bookingIds: string
}

export const SearchBlock = ownedModel<SearchBlockRow>('SearchBlock', { month: required(String), searchText: String, bookingIds: String }, [[{ month: 1 }]])
