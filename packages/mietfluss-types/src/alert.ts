import { z } from 'zod'
import { Id, Instant, Month, pageOf } from './common'

export const AlertType = z.enum(['missing_rent', 'connection_renewal', 'sync_error'])
export type AlertType = z.infer<typeof AlertType>

export const Alert = z.object({
  id: Id,
  userId: Id,
  type: AlertType,
  /** The rent period or the connection. */
  refId: Id,
  /** The rent period's month. */
  month: Month.nullable(),
  /** In the reader's language, and fit for a lock screen: no name or amount. */
  title: z.string(),
  /** The details, for the inbox only. */
  message: z.string(),
  createdAt: Instant,
  readAt: Instant.nullable(),
  /** True once the rent has come, or the connection works again. */
  settled: z.boolean(),
})
export type Alert = z.infer<typeof Alert>

export const AlertInbox = pageOf(Alert).extend({ unreadCount: z.int() })
export type AlertInbox = z.infer<typeof AlertInbox>
export const AlertChange = z.object({ read: z.boolean() })
