import type { Alert } from '@mietfluss/types'

export type PushPermission = 'granted' | 'denied' | 'undecided' | 'unavailable'

/** All that a notification holds of an alert. It can stand on a lock screen, so the message stays out. */
export type Push = Pick<Alert, 'id' | 'type' | 'month' | 'title'>

/** How alerts reach the owner outside the inbox. */
export interface PushGateway {
  permission: () => Promise<PushPermission>
  /** Asks for the permission if it is undecided, and starts delivery. Gives this device's token, or null without permission. */
  register: () => Promise<string | null>
  /** Stops delivery, and takes away what is still shown. */
  unregister: () => Promise<void>
  show: (push: Push) => Promise<void>
  /** Tells the handler of a push that arrives while the app runs, or that the owner opens. Returns how to stop. */
  onReceive: (handler: (push: Push, opened: boolean) => void) => () => void
}
