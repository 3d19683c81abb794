import { api } from '@/services/api'
import { useAccounts, useContracts } from './useBooks'
import { useWrite, type Write } from './useWrite'

interface Sample {
  /** Whether the books hold a sample bank's accounts, or contracts that were accepted from them. */
  present: boolean
  remove: Write<void, unknown>
}

export const useSample = (success?: string): Sample => {
  const { data: accounts = [] } = useAccounts()
  const { data: contracts = [] } = useContracts()
  return {
    present: [...accounts, ...contracts].some(({ sample }) => sample),
    remove: useWrite(() => api.removeSample(), { success }),
  }
}
