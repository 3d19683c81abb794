import { type EndpointName, MAX_PAGE_SIZE, type Page } from '@mietfluss/types'
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { type AnswerOf, type AnyRequest, call, type RequestOf } from '@/services/api'

type ListName = { [Name in EndpointName]: AnswerOf<Name> extends Page<unknown> ? Name : never }[EndpointName]
type ItemOf<Name extends ListName> = AnswerOf<Name> extends Page<infer Item> ? Item : never

/** `meta: { passing: true }` keeps an answer, such as a search's, out of the offline cache. */
export type ReadOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>

const withQuery = (request: AnyRequest | undefined, query: object, signal: AbortSignal): AnyRequest =>
  ({ ...request, query: { ...request?.query, ...query }, signal })

/** The first page's answer, with the items of all pages. */
export const readAllPages = async <Answer extends Page<unknown>>(
  name: ListName, request: AnyRequest | undefined, signal: AbortSignal,
): Promise<Answer> => {
  const read = (cursor?: string): Promise<Answer> => call(name, withQuery(request, { limit: MAX_PAGE_SIZE, cursor }, signal))
  const whole = await read()
  while (whole.nextCursor) {
    const { items, nextCursor } = await read(whole.nextCursor)
    whole.items.push(...items)
    whole.nextCursor = nextCursor
  }
  return whole
}

/** One answer of the API, cached and kept for offline use. */
export const useRead = <Name extends EndpointName>(
  name: Name, request?: RequestOf<Name>, options?: ReadOptions<AnswerOf<Name>>,
): UseQueryResult<AnswerOf<Name>> =>
  useQuery({ queryKey: [name, request ?? {}], queryFn: ({ signal }) => call<AnswerOf<Name>>(name, { ...request, signal }), ...options })

/** All the items of a list. */
export const useList = <Name extends ListName>(
  name: Name, request?: RequestOf<Name>, options?: ReadOptions<ItemOf<Name>[]>,
): UseQueryResult<ItemOf<Name>[]> =>
  useQuery({
    queryKey: [name, request ?? {}, 'whole'],
    queryFn: async ({ signal }) => (await readAllPages<Page<ItemOf<Name>>>(name, request, signal)).items,
    ...options,
  })

const joinPages = <Item>({ pages }: { pages: Page<Item>[] }): Item[] => pages.flatMap(({ items }) => items)

/** The items of a long list that have been scrolled to so far. */
export const usePagedList = <Name extends ListName>(
  name: Name, request?: RequestOf<Name>, options?: { enabled?: boolean, meta?: { passing: boolean } },
): UseInfiniteQueryResult<ItemOf<Name>[]> =>
  useInfiniteQuery({
    queryKey: [name, request ?? {}, 'paged'],
    queryFn: ({ pageParam, signal }) => call<Page<ItemOf<Name>>>(name, withQuery(request, { cursor: pageParam || undefined }, signal)),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Loading it again takes a request for each page, so merely coming back to it does so less often.
    staleTime: 300_000,
    select: joinPages<ItemOf<Name>>,
    ...options,
  })
