import { MAX_PAGE_SIZE } from '@mietfluss/types'
import * as BackgroundTask from 'expo-background-task'
import { randomUUID } from 'expo-crypto'
import * as Notifications from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'
import { t } from '@/lang/i18n'
import { api } from '../api'
import { changeDeviceState, deviceState, loadDeviceState } from '../deviceState'
import { announce } from './announce'
import type { Push, PushGateway, PushPermission } from './PushGateway'

const TASK = 'mietfluss-alerts'
const TASK_INTERVAL_MINUTES = 4 * 60
const CHANNEL = 'alerts'

/** From Android 13 on, a permission that was never asked for reads just like one that was denied once. */
const permissionOf = ({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission => {
  if (status === 'granted') {
    return 'granted'
  }
  return canAskAgain && !deviceState().pushAsked ? 'undecided' : 'denied'
}

const pushIn = ({ request }: Notifications.Notification): Push => request.content.data as Push

/** Local notifications, with no push service: the phone fetches the alerts itself, in the background and on opening. */
export const pushGateway: PushGateway = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  register: async () => {
    // Android asks for the permission only once there is a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, { name: t('common.notifications'), importance: Notifications.AndroidImportance.HIGH })
    }
    const { status } = await Notifications.requestPermissionsAsync()
    await changeDeviceState({ pushAsked: true })
    if (status !== 'granted') {
      return null
    }
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: TASK_INTERVAL_MINUTES })
    return `${Platform.OS}:${randomUUID()}`
  },

  unregister: async () => {
    await Promise.all([BackgroundTask.unregisterTaskAsync(TASK), Notifications.dismissAllNotificationsAsync()])
  },

  show: async (push) => {
    await Notifications.scheduleNotificationAsync({
      identifier: push.id,
      content: { title: push.title, body: t('notifications.pushBody'), data: push, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    })
  },

  onReceive: (handler) => {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (response) {
        Notifications.clearLastNotificationResponse()
        handler(pushIn(response.notification), true)
      }
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => handler(pushIn(notification), false)),
      Notifications.addNotificationResponseReceivedListener(open),
    ]
    // The tap that has started the app came before any listener.
    open(Notifications.getLastNotificationResponse())
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
})

// The phone may start the app for this task alone, with no screen, so it is defined as the module loads.
defineTask(TASK, async () => {
  try {
    if (!deviceState().user) {
      await loadDeviceState()
    }
    if (deviceState().user) {
      await announce(pushGateway, (await api.listAlerts({ query: { limit: MAX_PAGE_SIZE } })).items)
    }
    return BackgroundTask.BackgroundTaskResult.Success
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed
  }
})
