import type { ReactNode } from 'react'
import { AlertOffer } from '@/components/notifications/AlertOffer'
import { AppLock } from '@/components/settings/AppLock'
import { useDeviceState } from '@/hooks/useDeviceState'
import { useFreshProfile } from '@/hooks/useOwner'
import { usePushDelivery } from '@/hooks/usePush'
import { useRead } from '@/hooks/useRead'
import { useRefreshAfterSync } from '@/hooks/useSync'

/** What goes on behind and above every screen of a signed-in owner. */
export const WhileSignedIn = (): ReactNode => {
  const { alertOffer } = useDeviceState()
  useRead('serverInfo')
  useFreshProfile()
  useRefreshAfterSync()
  usePushDelivery()

  return (
    <>
      {alertOffer === 'due' && <AlertOffer />}
      <AppLock />
    </>
  )
}
