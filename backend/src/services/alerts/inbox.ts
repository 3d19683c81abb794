import type { Owner } from '../../database/Owner'
import type { AlertRow } from '../../models/Alert'
import { deriveIfStale } from '../books/changeBooks'

/** Newest first. */
export const listAlerts = async (owner: Owner): Promise<AlertRow[]> => {
  await deriveIfStale(owner)
  return owner.alerts.find({ muted: false }, { sort: { createdAt: -1, _id: -1 } })
}

/** An alert that was read already keeps its time. */
export const markAlerts = async (owner: Owner, read: boolean, only?: { _id: string }): Promise<void> => {
  await owner.alerts.updateMany({ ...only, ...read && { readAt: null } }, { $set: { readAt: read ? owner.context.clock.now() : null } })
}

export const markAlert = async (owner: Owner, id: string, read: boolean): Promise<AlertRow> => {
  await markAlerts(owner, read, { _id: id })
  return owner.alerts.get({ _id: id, muted: false })
}
