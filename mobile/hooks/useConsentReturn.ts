import type { Connection } from '@mietfluss/types'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import type { ConsentOutcome } from '@/services/consentPage'
import { deviceState } from '@/services/deviceState'
import { finishConsent } from '@/services/finishConsent'
import { refreshAll } from '@/services/queryClient'
import { toast } from '@/utils/toast'
import { useCloseScreen } from './useCloseScreen'
import { useOnboarding } from './useOnboarding'

/** Finishes the consent that the bank has sent the owner back with, and moves on to the screen that follows from it. */
export const useConsentReturn = ({ code, error }: ConsentOutcome): UseQueryResult<Connection | null> => {
  const navigation = useNavigation()
  const closeScreen = useCloseScreen()
  const onboarding = useOnboarding()
  // A static query runs once per code, however often its link arrives, and waits for the network if there is none.
  const finish = useQuery({
    queryKey: ['finishConsent', code],
    queryFn: code ? () => finishConsent(code) : skipToken,
    staleTime: 'static',
    meta: { passing: true, isWrite: true },
  })

  const giveUp = useEffectEvent((consentError?: string) => {
    if (deviceState().consentAttempt?.connectionId && !onboarding.active) {
      navigation.popTo('Tabs', { screen: 'Accounts', params: { consentError } })
    } else {
      navigation.popTo('ConnectBank', { consentError })
    }
  })

  const moveOn = useEffectEvent((connection: Connection | null) => {
    void refreshAll()
    if (connection?.lastSyncAt && !onboarding.active) {
      navigation.popTo('Tabs', { screen: 'Accounts' })
      toast.success(t('banks.consent.renewed', { day: formatDay(connection.consentEndsOn) }))
    } else if (connection) {
      navigation.replace('FirstSync', { connectionId: connection.id })
    } else {
      closeScreen()
    }
  })

  useEffect(() => {
    if (!code) {
      giveUp(error)
    } else if (finish.data !== undefined) {
      moveOn(finish.data)
    }
  }, [code, error, finish.data])

  return finish
}
