import { type ReactNode, useEffect } from 'react'
import { AlertOffer } from '@/components/notifications/AlertOffer'
import { AppLock } from '@/components/settings/AppLock'
import { useDeviceState } from '@/hooks/useDeviceState'
import { usePushDelivery } from '@/hooks/usePush'
import { useRead } from '@/hooks/useRead'
import { useRefreshAfterSync } from '@/hooks/useSync'
import { rememberUser } from '@/services/session'

/** What goes on behind and above every screen of a signed-in owner. */
export const WhileSignedIn = (): ReactNode => {
  const { data: user, isFetchedAfterMount } = useRead('getUser')
  const { alertOffer } = useDeviceState()
  useRead('serverInfo')
  useRefreshAfterSync()
  usePushDelivery()

  useEffect(() => {
    if (user && isFetchedAfterMount) {
      void rememberUser(user)
    }
  }, [user, isFetchedAfterMount])

  return (
    <>
      {alertOffer === 'due' && <AlertOffer />}
      <AppLock />
    </>
  )
}
