import { isIPv4 } from 'node:net'
import type { OpenBackend } from '@mietfluss/backend/cli/serve'
import { openStack } from './stack'

/** The backend with the sample banks and a mail catcher that prints, but with none of the stand-in's routes. */
export const openSandbox: OpenBackend = (settings, parts) => openStack(settings, {
  ...parts,
  sandbox: { dataDir: settings.dataDir, host: isIPv4(settings.host) ? settings.host : undefined },
  onMail: ({ to, subject, text }) => console.log(`\nCaught a mail to ${to}: ${subject}\n\n${text.trim().replace(/^(?=.)/gm, '  ')}\n`),
})
