import type { RentPeriod, RentPeriodChange } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { linkedIdsOf } from '@/utils/rent'
import { toast } from '@/utils/toast'
import { useWrite, type Write } from './useWrite'

interface RentChange {
  mark: Write<void, unknown>
  unmark: Write<void, unknown>
  /** Both take a transaction's id, and keep the period's other links. */
  link: Write<string, unknown>
  unlink: Write<string, unknown>
}

export const useRentChange = (period: RentPeriod, onSettled?: () => void): RentChange => {
  const change = (body: RentPeriodChange): Promise<unknown> => api.changeRentPeriod({ params: { id: period.id }, body })
  const settled = (message: string, undo: () => unknown): void => {
    toast.undo(message, undo)
    onSettled?.()
  }
  const unmark = useWrite(() => change({ manual: false }))
  const unlink = useWrite((id: string) => change({ transactionIds: linkedIdsOf(period).filter((linked) => linked !== id) }))
  return {
    unmark,
    unlink,
    mark: useWrite(() => change({ manual: true }), { onDone: () => settled(t('rent.marked'), unmark.run) }),
    link: useWrite((id: string) => change({ transactionIds: [...linkedIdsOf(period), id] }), {
      onDone: (_, id) => settled(t('rent.linked'), () => unlink.run(id)),
    }),
  }
}
