import { createTransport } from 'nodemailer'
import { isLoopback, type Settings } from '../config/settings'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Rejects unless the mail server has taken the mail. */
  send(mail: Mail): Promise<void>
}

/** Only the code is passed on, because a mail server's refusal quotes the recipient. */
const notSent = (code?: string | number): Promise<never> => Promise.reject(Object.assign(new Error('A mail was not sent.'), { code }))

/** Mail leaves this machine over TLS only. */
export const createMailer = ({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer => {
  if (!smtpUrl) {
    return { send: () => notSent('MIETFLUSS_SMTP_URL is not set') }
  }
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback(new URL(smtpUrl).hostname),
    dnsTimeout: 5_000,
    connectionTimeout: 5_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  })
  return {
    send: async ({ to, subject, text }) => {
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text, headers: { 'Auto-Submitted': 'auto-generated' } })
        .catch(({ code, responseCode }: { code?: string, responseCode?: number }) => notSent(responseCode ?? code))
    },
  }
}
