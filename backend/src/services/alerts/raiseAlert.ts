import type { AlertType } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { AlertFacts } from '../../models/Alert'
import type { LockedBooks } from '../books/lockBooks'
import { sendAlertMail } from './alertMail'
import { wantsAlert } from './toggles'

export interface NewAlert {
  /** The rent period or the connection. */
  refId: string
  /** Tells apart the alerts of one type that a connection gets over time, such as one for each consent. */
  occasion?: string
  facts: AlertFacts
}

/** Raises an alert with the change that caused it, unless its occasion already has one. */
export const raiseAlert = async (books: LockedBooks, { refId, occasion = '', facts }: NewAlert): Promise<void> => {
  const { context, user, userId } = books
  const muted = !wantsAlert(user, facts.type)
  const mail = !muted && user.emailConfirmed && { mailDueAt: new Date() }
  const earlier = await books.alerts.updateOne(
    { key: [facts.type, refId, occasion].join(':') },
    { $setOnInsert: { refId, facts, muted, settled: false, createdAt: context.clock.now(), readAt: null, mailAttempts: 0, ...mail } },
    { upsert: true, returnDocument: 'before' },
  )
  if (mail && !earlier) {
    // Not awaited: a slow mail server must not hold up the change.
    books.afterCommit(() => void context.background.run('alert mail', () => sendAlertMail(context, userId)))
  }
}

/** Shows a connection's alerts of one type as dealt with. */
export const settleAlerts = async (owner: Owner, type: AlertType, refId: string): Promise<void> => {
  await owner.alerts.updateMany({ 'facts.type': type, refId, settled: false }, { $set: { settled: true } })
}
