import { createTransport } from 'nodemailer'
import { isLoopback, type Settings } from '../config/settings'

export interface Mail {
  to: string
  subject: string
  text: string
  /** The same for every attempt to send this mail, so that a mailbox can drop a duplicate. Random by default. */
  messageId?: string
}

export interface Mailer {
  /** Rejects with a `MailError` unless the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>
}

/** Holds only a code, because the reply of a mail server quotes the recipient. */
export class MailError extends Error {
  override name = 'MailError'

  /** `isPermanent` is true if the server rejected the recipient with a 5xx reply, which must not be retried. */
  constructor(readonly code?: string | number, readonly isPermanent = false) {
    super(`The mail was not sent: ${code}`)
  }
}

interface SmtpFailure {
  code?: string
  command?: string
  responseCode?: number
}

const toMailError = ({ code, command, responseCode }: SmtpFailure): MailError =>
  new MailError(responseCode ?? code, command === 'RCPT TO' && responseCode !== undefined && responseCode >= 500)

/** Mail leaves this machine over TLS only. */
export const createMailer = ({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer => {
  if (!smtpUrl) {
    return { send: () => Promise.reject(new MailError('MIETFLUSS_SMTP_URL is not set')) }
  }
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback(new URL(smtpUrl).hostname),
    dnsTimeout: 5_000,
    connectionTimeout: 5_000,
    greetingTimeout: 10_000,
    // A server may scan a mail before it acknowledges it. Timing out meanwhile would send a duplicate (RFC 5321, 4.5.3.2.6).
    socketTimeout: 90_000,
  })
  return {
    send: async ({ to, ...content }) => {
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, ...content, headers: { 'Auto-Submitted': 'auto-generated' } })
        .catch((failure: SmtpFailure) => Promise.reject(toMailError(failure)))
    },
  }
}
