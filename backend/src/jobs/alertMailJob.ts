import { ownersWithDueMail, sendAlertMail } from '../services/alerts/alertMail'
import type { Job } from './Job'

/** Retries the alert mail that the mail server has not taken yet. */
export const alertMailJob: Job = {
  name: 'alert mail',
  schedule: '* * * * *',
  run: async (context) => {
    for (const userId of await ownersWithDueMail()) {
      await sendAlertMail(context, userId)
    }
  },
}
