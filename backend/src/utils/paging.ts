import type { Page, PageQuery } from '@mietfluss/types'
import { invalid } from './ApiError'

/** A page of a list that is short enough to be loaded whole. */
export const pageFrom = <Item>(items: Item[], { limit, cursor = '0' }: PageQuery): Page<Item> => {
  if (!/^\d{1,9}$/.test(cursor)) {
    throw invalid({ cursor: 'invalid' })
  }
  const end = Number(cursor) + limit
  return { items: items.slice(Number(cursor), end), nextCursor: end < items.length ? String(end) : null }
}
