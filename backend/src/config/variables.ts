import { readFileSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { resolve } from 'node:path'
import { z } from 'zod'
import { UNATTENDED_READS_A_DAY } from '../banking/BankProvider'
import { DirectoryText } from '../banking/directory/DirectoryFile'
import { userFolders } from './folders'

const wholeNumber = (min: number, max = 1_000_000) => {
  const error = `must be a whole number from ${min} to ${max}`
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error)
}
const list = z.string().transform((typed) => typed.split(/[\s,]+/).filter(Boolean))
const secret = z.string().min(32, 'must have at least 32 characters; make one with `openssl rand -hex 32`')
const path = z.string().transform((typed) => resolve(typed))
const origin = z.url({ protocol: /^https?$/, abort: true, error: 'must be an address such as https://mietfluss.example' })
  .refine((typed) => new URL(typed).pathname === '/', 'must be an address without a path')
  .transform((typed) => new URL(typed).origin)
const fileText = path.transform((file, { issues }) => {
  try {
    return readFileSync(file, 'utf8')
  } catch {
    issues.push({ code: 'custom', input: file, message: `names a file that cannot be read: ${file}` })
    return z.NEVER
  }
})
const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, subnets such as 10.0.0.0/8, or loopback, linklocal or uniquelocal',
)

/** Every environment variable that the server reads. docs/operating.md and .env.example describe each. */
export const Variables = z.object({
  PORT: wholeNumber(1, 65_535).default(4004),
  MIETFLUSS_HOST: z.union([z.hostname(), z.ipv6()], 'must be an IP address or a host name').default('127.0.0.1'),
  MIETFLUSS_PUBLIC_URL: origin.optional(),
  MIETFLUSS_WEB_ORIGINS: list.pipe(z.array(origin)).default([]),
  MIETFLUSS_WEB_DIR: path.optional(),
  MIETFLUSS_TRUST_PROXY: list.pipe(z.array(proxy)).optional(),
  MIETFLUSS_TLS_CERT_FILE: fileText.optional(),
  MIETFLUSS_TLS_KEY_FILE: fileText.optional(),

  MIETFLUSS_DATA_DIR: path.default(userFolders.data),
  MIETFLUSS_DATABASE_URI: z.string().regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://').default(''),
  MIETFLUSS_DATABASE_NAME: z.string().regex(/^[\w-]{1,63}$/, 'must be up to 63 letters, digits, - or _').default('mietfluss'),
  MIETFLUSS_TOKEN_SECRET: secret.optional(),
  MIETFLUSS_ENCRYPTION_KEY: secret.optional(),

  MIETFLUSS_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an address such as smtps://user:password@mail.example' }).optional(),
  MIETFLUSS_MAIL_FROM: z.string().includes('@', 'must be a sender such as Mietfluss <post@mietfluss.example>').optional(),

  MIETFLUSS_BANKS_FILE: fileText.pipe(DirectoryText).optional(),
  MIETFLUSS_QWAC_CERT_FILE: fileText.optional(),
  MIETFLUSS_QWAC_KEY_FILE: fileText.optional(),
  MIETFLUSS_QSEAL_CERT_FILE: fileText.optional(),
  MIETFLUSS_QSEAL_KEY_FILE: fileText.optional(),

  MIETFLUSS_OPERATOR_NAME: z.string().optional(),
  MIETFLUSS_OPERATOR_ADDRESS: z.string().optional(),
  MIETFLUSS_OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),

  MIETFLUSS_APPLE_CLIENT_IDS: list.optional(),
  MIETFLUSS_GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  MIETFLUSS_GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  MIETFLUSS_GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),

  MIETFLUSS_LIMIT_AUTH_REQUESTS: wholeNumber(0).default(60),
  MIETFLUSS_LIMIT_WRONG_PASSWORDS: wholeNumber(0).default(10),
  MIETFLUSS_LIMIT_MAILS: wholeNumber(0).default(5),
  MIETFLUSS_LIMIT_OPEN_CONSENTS: wholeNumber(0).default(20),
  MIETFLUSS_LIMIT_UNATTENDED_READS: wholeNumber(0, UNATTENDED_READS_A_DAY).default(UNATTENDED_READS_A_DAY),
  MIETFLUSS_SYNC_COOLDOWN_SECONDS: wholeNumber(0).default(60),

  MIETFLUSS_WORKER_THREADS: wholeNumber(1, 64).default(Math.min(2, availableParallelism())),
  MIETFLUSS_LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug').default('info'),
})
export type Variables = z.infer<typeof Variables>
