import { type Owned, ownedModel, required } from './owned'

/** The search texts of many bookings of one month in one string, so that a search can pass over the month at a glance. */
export interface SearchBlockRow extends Owned {
  month: string
  searchText: string
}

export const SearchBlock = ownedModel<SearchBlockRow>('SearchBlock', { month: required(String), searchText: String }, [[{ month: 1 }]])
