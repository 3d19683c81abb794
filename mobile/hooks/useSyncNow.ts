import type { Connection } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { toast } from '@/utils/toast'
import { useWrite, type Write } from './useWrite'

/** Starts one connection's sync, or says why there is none: the bank has asked for a pause, or was read a moment ago. */
export const useSyncNow = ({ id }: Connection): Write<void, Connection> =>
  useWrite(() => api.syncConnection({ params: { id } }), {
    onDone: ({ syncing, problem }) => syncing || toast.info(problem?.message ?? t('accounts.upToDate')),
  })
