import type { UseQueryResult } from '@tanstack/react-query'

type ListQuery<Item> = Pick<UseQueryResult<Item[]>, 'data' | 'error' | 'fetchStatus'>

export interface ItemQuery<Item> {
  /** Undefined while it may still come, and null once it is known not to exist. */
  data: Item | null | undefined
  error: Error | null
}

/** One item of a list, for `Loaded`. A cached list that lacks it proves nothing, since the item may be newer. */
export const itemOf = <Item extends { id: string }>({ data, error, fetchStatus }: ListQuery<Item>, id: string): ItemQuery<Item> =>
  ({ error, data: data?.find((item) => item.id === id) ?? (data && fetchStatus === 'idle' && !error ? null : undefined) })
