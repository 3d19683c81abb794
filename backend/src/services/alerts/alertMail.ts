import pRetry from 'p-retry'
import type { Context } from '../../Context'
import { isDatabaseUnavailable } from '../../database/errors'
import { type Owner, ownerOf } from '../../database/Owner'
import { alertMessage, alertTitles, mailFooter, nextSteps } from '../../lang/alerts'
import { Alert, type AlertRow } from '../../models/Alert'
import { User, type UserRow } from '../../models/User'
import { traceOf } from '../../utils/logger'
import { type Mail, MailError } from '../../utils/mailer'
import { keyedHash } from '../auth/secrets'
import { wantsAlert } from './toggles'

/** The pauses between attempts double from two minutes, so the last comes after almost three days. */
export const MAX_MAIL_ATTEMPTS = 12
const FIRST_PAUSE_MS = 120_000

const buildMail = (context: Context, { email, language }: UserRow, { _id, facts }: AlertRow): Mail => ({
  messageId: `<${keyedHash(context, 'alert mail', _id)}@${new URL(context.settings.publicUrl).hostname}>`,
  to: email,
  subject: `Mietfluss: ${alertTitles[facts.type][language]}`,
  text: [alertMessage(facts, context.clock.today()), nextSteps[facts.type], mailFooter].map((paragraph) => paragraph[language]).join('\n\n'),
})

const isDue = () => ({ mailDueAt: { $lte: new Date() } })

/** Retries every second until the database is available or the process shuts down, since a mail that stays due is sent again. */
const clearDueMail = ({ context, alerts }: Owner, alertId: string): Promise<number> =>
  pRetry(() => alerts.updateMany({ _id: alertId }, { $unset: { mailDueAt: true } }), {
    retries: Infinity,
    factor: 1,
    // The `signal` option would skip even the first attempt during a shutdown.
    shouldRetry: ({ error }) => isDatabaseUnavailable(error) && !context.shutdownSignal.aborted,
  })

/** Sends an owner's due alert mail. Each attempt first books the next, so that no second server sends it too and a crash loses nothing. */
export const sendAlertMail = async (context: Context, userId: string): Promise<void> => {
  const owner = ownerOf(context, userId)
  const { alerts } = owner
  for (const { _id, mailAttempts } of await alerts.find(isDue(), { sort: { _id: 1 } })) {
    const mailDueAt = new Date(Date.now() + FIRST_PAUSE_MS * 2 ** mailAttempts)
    const alert = await alerts.updateOne({ _id, mailAttempts, ...isDue() }, { $set: { mailDueAt }, $inc: { mailAttempts: 1 } })
    if (!alert) {
      continue
    }
    const user = await User.findById(userId).lean()
    try {
      if (user?.emailConfirmed && wantsAlert(user, alert.facts.type) && !alert.settled) {
        await context.mailer.send(buildMail(context, user, alert))
      }
    } catch (error) {
      context.logger.warn('alert mail not sent', { attempt: alert.mailAttempts, ...traceOf(error) })
      const isPermanent = error instanceof MailError && error.isPermanent
      if (!isPermanent && alert.mailAttempts < MAX_MAIL_ATTEMPTS) {
        continue
      }
    }
    await clearDueMail(owner, _id)
  }
}

export const ownersWithDueMail = (): Promise<string[]> => Alert.distinct('userId', isDue()).exec()
