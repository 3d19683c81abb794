import type { RentCandidate, RentPeriod, RentPeriodChange } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { linkedIdsOf } from '@/utils/rent'
import { toast } from '@/utils/toast'
import { useWrite, type Write } from './useWrite'

interface RentChange {
  mark: Write<void, unknown>
  unmark: Write<void, unknown>
  /** Keeps the period's other links. */
  link: Write<RentCandidate, unknown>
  /** Takes a transaction's id. */
  unlink: Write<string, unknown>
}

export const useRentChange = (period: RentPeriod, onSettled?: () => void): RentChange => {
  const change = (body: RentPeriodChange): Promise<unknown> => api.changeRentPeriod({ params: { id: period.id }, body })
  const settled = (message: string, undo: () => unknown): void => {
    toast.undo(message, undo)
    onSettled?.()
  }
  const removeLink = (id: string): Promise<unknown> => change({ transactionIds: linkedIdsOf(period).filter((linked) => linked !== id) })
  const unmark = useWrite(() => change({ manual: false }))
  const undoLink = useWrite(({ transactionId, linkedPeriod }: RentCandidate) => (linkedPeriod
    ? api.changeRentPeriod({ params: { id: linkedPeriod.id }, body: { transactionIds: linkedPeriod.transactionIds } })
    : removeLink(transactionId)))
  return {
    unmark,
    unlink: useWrite(removeLink),
    mark: useWrite(() => change({ manual: true }), { onDone: () => settled(t('rent.marked'), unmark.run) }),
    link: useWrite(({ transactionId }: RentCandidate) => change({ transactionIds: [...linkedIdsOf(period), transactionId] }), {
      onDone: (_, candidate) => settled(t('rent.linked'), () => undoLink.run(candidate)),
    }),
  }
}
