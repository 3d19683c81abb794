import { type Contract, MAX_PAGE_SIZE, type Page, type Transaction, type TransactionDetail } from '@mietfluss/types'
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { TransactionFilters } from '@/navigation/routes'
import { hasStatus } from '@/services/ApiError'
import { queryClient } from '@/services/queryClient'
import { useContracts, useDetections } from './useBooks'
import { usePagedList, useRead } from './useRead'

const PAGE_SIZE = 100

export type TransactionPages = UseInfiniteQueryResult<Transaction[]>

export const useTransactions = (filters: TransactionFilters, limit = PAGE_SIZE): TransactionPages =>
  usePagedList('listTransactions', { query: { ...filters, limit } }, { meta: { passing: Boolean(filters.search) } })

/** The transactions behind a figure. Those of a month are read to their end, so that their sum can be shown. */
export const useFigureTransactions = (filters: TransactionFilters): TransactionPages => {
  const pages = useTransactions(filters, MAX_PAGE_SIZE)
  const { hasNextPage, fetchStatus, isError, fetchNextPage, data } = pages
  const readsOn = Boolean(filters.month) && hasNextPage && fetchStatus === 'idle' && !isError
  useEffect(() => {
    if (readsOn) {
      void fetchNextPage()
    }
  }, [readsOn, fetchNextPage, data])
  return pages
}

/** A list's row lacks what only the transaction's own answer tells. */
export type KnownTransaction = Transaction & Partial<TransactionDetail>

/** The transaction as the most recently loaded list has it, if that was loaded after `since`. */
const listedAfter = (id: string, since: number): Transaction | undefined =>
  queryClient.getQueryCache().findAll({ queryKey: ['listTransactions', {}, 'paged'] })
    .filter(({ state }) => state.dataUpdatedAt > since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<InfiniteData<Page<Transaction>>>(queryKey)?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((transaction) => transaction.id === id)

/** Shows at once, and offline, what a list already knows of the transaction. */
export const useTransaction = (id: string): { data: KnownTransaction | undefined, error: Error | null } => {
  const { data, error, dataUpdatedAt } = useRead('getTransaction', { params: { id } })
  const listed = hasStatus(error, 404) ? undefined : listedAfter(id, dataUpdatedAt)
  return { data: listed ? { ...data, ...listed } : data, error }
}

/** What a transaction can belong to: saved contracts, then suggested ones. */
export const useLinkableContracts = (): Contract[] => [...useContracts().data ?? [], ...useDetections().data ?? []]
