import type { ReactNode } from 'react'
import { AlertOffer } from '@/components/notifications/AlertOffer'
import { AppLock } from '@/components/settings/AppLock'
import { useDeviceState } from '@/hooks/useDeviceState'
import { useFreshProfile } from '@/hooks/useOwner'
import { usePushDelivery } from '@/hooks/usePush'
import { useRead } from '@/hooks/useRead'
import { useRefreshAfterSync } from '@/hooks/useSync'
import { useTransactions } from '@/hooks/useTransactions'

/** What goes on behind and above every screen of a signed-in owner. */
export const WhileSignedIn = (): ReactNode => {
  const { alertOffer } = useDeviceState()
  useRead('serverInfo')
  useFreshProfile()
  useRefreshAfterSync()
  usePushDelivery()
  // Keeps the unfiltered list in the offline cache even if the Transactions tab is never opened.
  useTransactions({})

  return (
    <>
      {alertOffer === 'due' && <AlertOffer />}
      <AppLock />
    </>
  )
}
