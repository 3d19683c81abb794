import { afterAll, expect, test } from '@jest/globals'
import { startMailCatcher } from '@mietfluss/dev/mailCatcher'
import getPort from 'get-port'
import { createMailer } from '../../src/utils/mailer'

const catcher = await startMailCatcher()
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

test('a mail that is not taken is an error', async () => {
  const smtpUrl = `smtp://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`
  await expect(createMailer({ smtpUrl, mailFrom }).send(mail)).rejects.toMatchObject({ code: 'ESOCKET' })
  await expect(createMailer({ mailFrom }).send(mail)).rejects.toMatchObject({ code: 'MIETFLUSS_SMTP_URL is not set' })
})
