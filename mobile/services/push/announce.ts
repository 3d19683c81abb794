import type { Alert } from '@mietfluss/types'
import { changeDeviceState, deviceState } from '../deviceState'
import type { PushGateway } from './PushGateway'

/** Shows each alert that still needs the owner, once on this device. */
export const announce = async (gateway: PushGateway, alerts: Alert[]): Promise<void> => {
  if (await gateway.permission() !== 'granted') {
    return
  }
  const { user, announcedAlertIds } = deviceState()
  const waiting = alerts.filter(({ userId, readAt, settled }) => userId === user?.id && !readAt && !settled)
  const fresh = waiting.filter(({ id }) => !announcedAlertIds.includes(id))
  if (fresh.length > 0) {
    await changeDeviceState({ announcedAlertIds: waiting.map(({ id }) => id) })
    // Some phones' browsers grant the permission and still show nothing. The inbox has the alert either way.
    await Promise.allSettled(fresh.map(({ id, type, month, title }) => gateway.show({ id, type, month, title })))
  }
}
