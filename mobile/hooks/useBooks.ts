import type { Account, AlertInbox, Connection, Contract, Detection, Property, RentBoard } from '@mietfluss/types'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { refreshQueries } from '@/services/queryClient'
import { readAllPages, type ReadOptions, useList } from './useRead'

const SYNC_POLL_MS = 700
const ALERT_POLL_MS = 300_000

export const useProperties = (): UseQueryResult<Property[]> => useList('listProperties')

export const useAccounts = (): UseQueryResult<Account[]> => useList('listAccounts')

/** Follows a running sync until it ends. */
export const useConnections = (): UseQueryResult<Connection[]> =>
  useList('listConnections', undefined, { refetchInterval: ({ state }) => (state.data?.some(({ syncing }) => syncing) ? SYNC_POLL_MS : false) })

/** Active and ended contracts. */
export const useContracts = (): UseQueryResult<Contract[]> => useList('listContracts')

export const useDetections = (status: 'suggested' | 'dismissed' = 'suggested'): UseQueryResult<Detection[]> =>
  useList('listDetections', { query: { status } })

export const useRentBoard = (month: string, options?: ReadOptions<RentBoard>): UseQueryResult<RentBoard> =>
  useQuery({
    queryKey: ['getRentBoard', month],
    queryFn: async ({ signal }) => {
      const board = await readAllPages<RentBoard>('getRentBoard', { query: { month } }, signal)
      // This read is what judges rent to be missing, so it may have raised an alert.
      if (board.items.some(({ arrearsCents }) => arrearsCents > 0)) {
        void refreshQueries(['listAlerts'])
      }
      return board
    },
    ...options,
  })

export const useAlerts = (): UseQueryResult<AlertInbox> =>
  useQuery({
    queryKey: ['listAlerts'],
    queryFn: ({ signal }) => readAllPages<AlertInbox>('listAlerts', undefined, signal),
    refetchInterval: ALERT_POLL_MS,
    refetchIntervalInBackground: true,
  })
