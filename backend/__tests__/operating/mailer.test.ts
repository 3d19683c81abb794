import { once } from 'node:events'
import { afterAll, expect, jest, test } from '@jest/globals'
import { startMailCatcher } from '@mietfluss/dev/mailCatcher'
import { findFreePort } from '@mietfluss/dev/findFreePort'
import { SMTPServer } from 'smtp-server'
import { createMailer } from '../../src/utils/mailer'

const onMail = jest.fn()
const catcher = await startMailCatcher({ onMail })
afterAll(() => catcher.close())

const mailFrom = 'Mietfluss <post@mietfluss.example>'
const mail = { to: 'owner@example.org', subject: 'Miete für März', text: 'Es fehlen 950,00 €.\n.\nEnde\n' }

test('a mail arrives as it was written', async () => {
  await createMailer({ smtpUrl: catcher.url, mailFrom }).send(mail)
  expect(catcher.mails.splice(0)).toEqual([mail])
})

test('a subject cannot add a recipient', async () => {
  await createMailer({ smtpUrl: catcher.url, mailFrom }).send({ ...mail, subject: 'Rent\r\nBcc: other@example.org' })
  expect(catcher.mails.splice(0)).toEqual([{ ...mail, subject: 'Rent Bcc: other@example.org' }])
})

test('a mail carries the given Message-ID', async () => {
  await createMailer({ smtpUrl: catcher.url, mailFrom }).send({ ...mail, messageId: '<alert@mietfluss.example>' })
  expect(onMail).toHaveBeenLastCalledWith(catcher.mails.pop(), '<alert@mietfluss.example>')
})

test.each([
  ['onRcptTo', 550, true],
  ['onRcptTo', 451, false],
  ['onMailFrom', 550, false],
])('a rejection in %s with %i has isPermanent = %s', async (handler, responseCode, isPermanent) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    [handler]: (_address, _session, reply) => reply(Object.assign(new Error(`Rejected mail to ${mail.to}`), { responseCode })),
  })
  const port = await findFreePort()
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening')
  const error = await createMailer({ smtpUrl: `smtp://127.0.0.1:${port}`, mailFrom }).send(mail).catch((error) => error)
  await new Promise((resolve) => smtpServer.close(resolve))
  expect(error).toMatchObject({ isPermanent, message: `The mail was not sent: ${responseCode}` })
})

test('a mail that is not taken is an error', async () => {
  const smtpUrl = `smtp://127.0.0.1:${await findFreePort()}`
  await expect(createMailer({ smtpUrl, mailFrom }).send(mail)).rejects.toMatchObject({ code: 'ESOCKET' })
  await expect(createMailer({ mailFrom }).send(mail)).rejects.toMatchObject({ code: 'MIETFLUSS_SMTP_URL is not set' })
})
