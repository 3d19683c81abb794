import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { type InfiniteData, onlineManager, type Query, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query'
import { type PersistQueryClientOptions, removeOldestQuery } from '@tanstack/react-query-persist-client'
import { APP_VERSION } from '@/config/env'
import { toast } from '@/utils/toast'
import { hasStatus, messageOf } from './ApiError'
import { cacheStorage } from './cacheStorage'
import { wipeSavedFiles } from './saveFile'

const DAY_MS = 86_400_000
/** What has not been loaded for this long is left out of the offline cache. */
const KEPT_OFFLINE_MS = 90 * DAY_MS
const PAGES_KEPT_OFFLINE = 5

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The HTTP client does the retrying, and a write is refused while offline instead of being queued.
    queries: { retry: false, staleTime: 10_000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (query.state.data !== undefined && query.isActive() && onlineManager.isOnline() && !hasStatus(error, 401, 404)) {
        toast.retry(messageOf(error), refreshAll)
      }
    },
  }),
})

/** `meta: { isWrite: true }` marks a query whose request must not be sent a second time while it is in flight. */
const isReadWithoutData = ({ state, meta }: Query): boolean => state.data === undefined && !meta?.isWrite

/**
 * Invalidates the queries under `queryKey`. `invalidateQueries` alone lets a query's first fetch run on, although its response
 * may predate the change. Both calls are made in one tick, so that the next render already sees the queries as fetching.
 */
export const refreshQueries = async (queryKey?: QueryKey): Promise<void> => {
  await Promise.all([queryClient.cancelQueries({ queryKey, predicate: isReadWithoutData }), queryClient.invalidateQueries({ queryKey })])
}

/** Loads what is shown again, and the rest when it is next shown. Any change can move any figure, so there is no finer way. */
export const refreshAll = (): Promise<void> => refreshQueries()

/** Sends no request. Each query refetches at the next navigation or reconnect. */
export const markAllStale = (): Promise<void> => queryClient.invalidateQueries({ refetchType: 'none' })

const isPaged = (data: unknown): data is InfiniteData<unknown> => data instanceof Object && 'pageParams' in data

/** The whole cache is written after every answer, which would make scrolling stutter once a list holds thousands of rows. */
const firstPagesOf = (data: unknown): unknown =>
  isPaged(data) ? { pages: data.pages.slice(0, PAGES_KEPT_OFFLINE), pageParams: data.pageParams.slice(0, PAGES_KEPT_OFFLINE) } : data

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: cacheStorage, key: 'mietfluss.cache', retry: removeOldestQuery }),
  maxAge: Infinity,
  buster: APP_VERSION,
  dehydrateOptions: {
    serializeData: firstPagesOf,
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !meta?.passing && Date.now() - state.dataUpdatedAt < KEPT_OFFLINE_MS,
  },
}

export const wipeCache = async (): Promise<void> => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'serverInfo' })
  await persistOptions.persister.removeClient()
  wipeSavedFiles()
}
