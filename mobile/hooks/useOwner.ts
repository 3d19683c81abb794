import type { Session, UserChange } from '@mietfluss/types'
import { useQuery } from '@tanstack/react-query'
import { Platform } from 'react-native'
import { useConfirm } from '@/context/ConfirmContext'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { saveFile } from '@/services/saveFile'
import { endSession, rememberUser, startSession } from '@/services/session'
import { useAskFirst } from './useAskFirst'
import { useToday } from './useToday'
import { useWrite, type Write } from './useWrite'

/** The options of a write that signs the owner in. */
export const signsIn = { refresh: false, onDone: (session: Session | null) => session && startSession(session) }

const PROFILE = { queryKey: ['getUser'] }

/** The profile is kept in the device's state alone, so that no older copy in the cache can replace it. */
export const useFreshProfile = (): void => {
  useQuery({ ...PROFILE, queryFn: ({ signal }) => api.getUser({ signal }).then(rememberUser).then(() => null), meta: { passing: true } })
}

export const changeUser = async (body: UserChange): Promise<void> => {
  const user = await api.changeUser({ body })
  // A read that began before the change would undo it.
  await queryClient.cancelQueries(PROFILE)
  await rememberUser(user)
}

export const useExport = (): Write<void, void> => {
  const today = useToday()
  return useWrite(async () => saveFile(`mietfluss-${today}.json`, await api.exportData()), { refresh: false })
}

/** The backend stores no Apple refresh token, so only the user can revoke a Sign in with Apple authorisation. */
const getDeletionMessage = (): string =>
  (Platform.OS === 'ios' ? `${t('settings.delete.done')}\n\n${t('settings.delete.appleHint')}` : t('settings.delete.done'))

/** Asks before, and confirms afterwards, on the Welcome screen. */
export const useDeletion = (): { start: () => Promise<unknown>, busy: boolean } => {
  const confirm = useConfirm()
  const deletion = useWrite(() => api.deleteUser(), {
    refresh: false,
    onDone: async () => {
      // Translated before `endSession` resets the language.
      const confirmation = { title: t('settings.delete.doneTitle'), message: getDeletionMessage(), confirmLabel: t('common.close'), cancelLabel: null }
      await endSession()
      void confirm(confirmation)
    },
  })

  const start = useAskFirst(
    { title: t('settings.delete.question'), message: t('settings.delete.warning'), confirmLabel: t('settings.delete.confirm') },
    deletion.run,
  )

  return { start, busy: deletion.busy }
}
