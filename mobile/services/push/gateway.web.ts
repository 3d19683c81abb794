import { t } from '@/lang/i18n'
import type { PushGateway } from './PushGateway'

const handlers = new Set<Parameters<PushGateway['onReceive']>[0]>()
const shown: Notification[] = []

const available = (): boolean => window.isSecureContext && 'Notification' in window

/** The browser's notifications, for as long as a tab with the app is open. */
export const pushGateway: PushGateway = {
  permission: async () => {
    if (!available()) {
      return 'unavailable'
    }
    return Notification.permission === 'default' ? 'undecided' : Notification.permission
  },

  register: async () => (available() && await Notification.requestPermission() === 'granted' ? `web:${crypto.randomUUID()}` : null),

  unregister: async () => shown.splice(0).forEach((notification) => notification.close()),

  show: async (push) => {
    const notification = new Notification(push.title, { body: t('notifications.pushBody'), tag: push.id })
    shown.push(notification)
    notification.onshow = () => handlers.forEach((handler) => handler(push, false))
    notification.onclick = () => {
      window.focus()
      notification.close()
      handlers.forEach((handler) => handler(push, true))
    }
  },

  onReceive: (handler) => {
    handlers.add(handler)
    return () => handlers.delete(handler)
  },
}
