import type { Detection } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { toast } from '@/utils/toast'
import { useWrite, type Write } from './useWrite'

export const useDismissal = ({ id, counterparty: name }: Detection): Record<'dismiss' | 'restore', Write<void, unknown>> => {
  const restore = useWrite(() => api.restoreDetection({ params: { id } }))
  const dismiss = useWrite(() => api.dismissDetection({ params: { id } }), {
    onDone: () => toast.undo(t('detections.dismissedOne', { name }), restore.run),
  })
  return { dismiss, restore }
}
