import { api } from '@/services/api'
import { useAccounts } from './useBooks'
import { useWrite, type Write } from './useWrite'

interface Sample {
  /** Whether the books hold a sample bank's data. */
  present: boolean
  remove: Write<void, unknown>
}

export const useSample = (success?: string): Sample => ({
  present: useAccounts().data?.some(({ sample }) => sample) ?? false,
  remove: useWrite(() => api.removeSample(), { success }),
})
