import { useCallback, useMemo, useState } from 'react'
import type { TransactionFilters } from '@/navigation/routes'
import { useAccounts, useProperties } from './useBooks'

interface FilterState {
  filters: TransactionFilters
  /** How often the filters were cleared: the key that empties the search field. */
  clearings: number
  change: (change: TransactionFilters) => void
  search: (text: string) => void
  clear: () => void
}

const ifListed = (id: string | undefined, items: { id: string }[] = []): string | undefined => items.find((item) => item.id === id)?.id

/** The Transactions tab's filters. One for a property or account that has been deleted meanwhile lifts itself. */
export const useTransactionFilters = (): FilterState => {
  const [chosen, setChosen] = useState<TransactionFilters>({})
  const [clearings, setClearings] = useState(0)
  const propertyId = ifListed(chosen.propertyId, [{ id: 'any' }, { id: 'none' }, ...useProperties().data ?? []])
  const accountId = ifListed(chosen.accountId, useAccounts().data)
  const change = useCallback((changed: TransactionFilters) => setChosen((before) => ({ ...before, ...changed })), [])

  return {
    filters: useMemo(() => ({ ...chosen, propertyId, accountId }), [chosen, propertyId, accountId]),
    clearings,
    change,
    search: useCallback((text: string) => change({ search: text || undefined }), [change]),
    clear: () => {
      setChosen({})
      setClearings(clearings + 1)
    },
  }
}
