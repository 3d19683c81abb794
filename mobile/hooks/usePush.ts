import { useEffect } from 'react'
import { openAlert } from '@/navigation/openAlert'
import { useNavigation } from '@/navigation/routes'
import { deviceState } from '@/services/deviceState'
import { announce } from '@/services/push/announce'
import { pushGateway } from '@/services/push/gateway'
import type { PushPermission } from '@/services/push/PushGateway'
import { refreshQueries } from '@/services/queryClient'
import { useAlerts } from './useBooks'
import { useDeviceFact } from './useDeviceFact'
import { changeUser } from './useOwner'

const PERMISSION = 'pushPermission'

export const usePushPermission = (): PushPermission | undefined => useDeviceFact(PERMISSION, pushGateway.permission)

/** Asks the owner for the permission. */
export const askForPush = async (): Promise<void> => {
  await pushGateway.register()
  await refreshQueries([PERMISSION])
}

const startDelivery = async (): Promise<void> => {
  const pushToken = await pushGateway.register()
  if (pushToken && deviceState().user?.pushToken === null) {
    await changeUser({ pushToken })
  }
}

/** Turns new alerts into notifications where that is allowed, and follows one that is tapped. It never asks by itself. */
export const usePushDelivery = (): void => {
  const navigation = useNavigation()
  const granted = usePushPermission() === 'granted'
  const { data: inbox } = useAlerts()

  useEffect(() => {
    if (granted) {
      // The owner has not asked for this, so a failure waits quietly for the next start.
      startDelivery().catch(() => undefined)
    }
  }, [granted])

  useEffect(() => {
    if (granted && inbox) {
      void announce(pushGateway, inbox.items)
    }
  }, [granted, inbox])

  useEffect(() => pushGateway.onReceive((push, opened) => {
    void (opened ? openAlert(navigation, push) : refreshQueries(['listAlerts']))
  }), [navigation])

  useEffect(() => () => {
    if (!deviceState().user) {
      void pushGateway.unregister()
    }
  }, [])
}
