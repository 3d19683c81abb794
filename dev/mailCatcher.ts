import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import type { Mail } from '@mietfluss/backend/utils/mailer'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export interface MailCatcher {
  /** The value for MIETFLUSS_SMTP_URL. */
  url: string
  /** Oldest first. */
  mails: Mail[]
  close(): Promise<void>
}

export interface MailCatcherOptions {
  /** Defaults to a free port. */
  port?: number
  /** Called before the sender receives the acknowledgement. */
  onMail?: (mail: Mail, messageId?: string) => void
}

/** An SMTP server on loopback that keeps every mail and delivers none. */
export const startMailCatcher = async ({ port = 0, onMail }: MailCatcherOptions = {}): Promise<MailCatcher> => {
  const mails: Mail[] = []
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData: (stream, { envelope }, done) => {
      buffer(stream).then((raw) => PostalMime.parse(raw)).then(({ subject = '', text = '', messageId }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text }
          mails.push(mail)
          onMail?.(mail, messageId)
        }
        done()
      }, done)
    },
  })
  // A sender that hangs up in mid-mail is no reason to stop.
  smtp.on('error', () => {})
  const server = smtp.listen(port, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
