import type { AlertType } from '@mietfluss/types'
import type { UserRow } from '../../models/User'

const TOGGLES = {
  missing_rent: 'notifyMissingRent',
  connection_renewal: 'notifyConnection',
  sync_error: 'notifySyncError',
} as const satisfies Record<AlertType, keyof UserRow>

export const wantsAlert = (user: UserRow, type: AlertType): boolean => user[TOGGLES[type]]
