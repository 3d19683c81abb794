import { isIPv6 } from 'node:net'
import { join } from 'node:path'
import type { ServerInfo } from '@mietfluss/types'
import type { DirectoryBank } from '../banking/directory/DirectoryFile'
import { isKeyPair, type KeyPair } from '../banking/xs2a/certificates'
import type { ClientOptions } from '../banking/xs2a/createClient'
import { keptSecret } from './keptSecret'
import { Variables } from './variables'

export interface IdentityProviderSettings {
  /** The audiences that an identity token may name. */
  clientIds: string[]
  issuers: string[]
  keysUrl: string
}

/** Zero lifts a limit. */
export interface Limits {
  /** Requests to sign up, sign in or reset a password, a minute and network address. */
  authRequests: number
  /** Wrong passwords in a quarter of an hour, for one owner from one network address. */
  wrongPasswords: number
  /** Mails with a code, an hour and recipient. */
  mails: number
  /** Consents that one owner has started and not finished. */
  openConsents: number
  /** Reads of a bank without the owner, a day and connection. */
  unattendedReads: number
  syncCooldownSeconds: number
}

export interface Settings {
  host: string
  port: number
  /** The origin that browsers and banks reach the server at, without a trailing slash. */
  publicUrl: string
  webOrigins: string[]
  webDir?: string
  /** As Express's `trust proxy` takes it. */
  trustProxy: string[] | false
  /** PEM texts. */
  tls?: { cert: string, key: string }
  dataDir: string
  /** Empty until the embedded MongoDB has started, if the operator names no other. */
  databaseUri: string
  databaseName: string
  tokenSecret: string
  encryptionKey: string
  smtpUrl?: string
  mailFrom: string
  banks: DirectoryBank[]
  xs2a: Omit<ClientOptions, 'now' | 'readPage'>
  operator: ServerInfo['operator']
  apple?: IdentityProviderSettings
  google?: IdentityProviderSettings & { clients: NonNullable<ServerInfo['signIn']['google']> }
  limits: Limits
  workerThreads: number
  logLevel: Variables['MIETFLUSS_LOG_LEVEL']
}

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['The settings are not valid:', ...new Set(problems)].join('\n  '))
  }
}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host)

const staysOnThisMachine = (host: string, publicUrl?: string): boolean => isLoopback(host) && (!publicUrl || isLoopback(new URL(publicUrl).hostname))

export const refuseSandboxInPublic = ({ host, publicUrl }: Settings): void => {
  if (!staysOnThisMachine(host, publicUrl)) {
    throw new SettingsError(['The sandbox prints sign-in codes, so it runs on loopback only. Unset MIETFLUSS_HOST and MIETFLUSS_PUBLIC_URL.'])
  }
}

/** An empty variable counts as not set, as in a copied .env.example. */
const parseVariables = (env: NodeJS.ProcessEnv): Variables => {
  const parsed = Variables.safeParse(Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])))
  if (!parsed.success) {
    throw new SettingsError(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`))
  }
  return parsed.data
}

const refuseUnsafe = (variables: Variables): void => {
  const { MIETFLUSS_HOST: host, MIETFLUSS_PUBLIC_URL: publicUrl, MIETFLUSS_TLS_CERT_FILE: cert } = variables
  if (staysOnThisMachine(host, publicUrl)) {
    return
  }
  const needs = {
    'MIETFLUSS_TOKEN_SECRET (make one with `openssl rand -hex 32`)': variables.MIETFLUSS_TOKEN_SECRET,
    'MIETFLUSS_ENCRYPTION_KEY (make one with `openssl rand -hex 32`)': variables.MIETFLUSS_ENCRYPTION_KEY,
    'an https:// address in MIETFLUSS_PUBLIC_URL': publicUrl?.startsWith('https:'),
    'TLS: MIETFLUSS_TLS_CERT_FILE with MIETFLUSS_TLS_KEY_FILE, or a proxy in MIETFLUSS_TRUST_PROXY': cert || variables.MIETFLUSS_TRUST_PROXY?.length,
  }
  const missing = Object.entries(needs).filter(([, met]) => !met)
  if (missing.length > 0) {
    throw new SettingsError(missing.map(([need]) => `A server that other machines can reach needs ${need}.`))
  }
}

const originsOf = (variables: Variables): Pick<Settings, 'publicUrl' | 'webOrigins'> => {
  const scheme = variables.MIETFLUSS_TLS_CERT_FILE ? 'https' : 'http'
  const originAt = (host: string): string => new URL(`${scheme}://${isIPv6(host) ? `[${host}]` : host}:${variables.PORT}`).origin
  const publicUrl = variables.MIETFLUSS_PUBLIC_URL ?? originAt(variables.MIETFLUSS_HOST)
  const local = isLoopback(new URL(publicUrl).hostname) ? ['127.0.0.1', 'localhost'].map(originAt) : []
  return { publicUrl, webOrigins: [...new Set([publicUrl, ...local, ...variables.MIETFLUSS_WEB_ORIGINS])] }
}

const keyPairOf = (variables: Variables, name: 'TLS' | 'QWAC' | 'QSEAL'): KeyPair | undefined => {
  const pair = { cert: variables[`MIETFLUSS_${name}_CERT_FILE`] ?? '', key: variables[`MIETFLUSS_${name}_KEY_FILE`] ?? '' }
  if ((pair.cert || pair.key) && !isKeyPair(pair)) {
    throw new SettingsError([`MIETFLUSS_${name}_CERT_FILE and MIETFLUSS_${name}_KEY_FILE must be a certificate and its unencrypted key, as PEM.`])
  }
  return pair.cert ? pair : undefined
}

const appleOf = ({ MIETFLUSS_APPLE_CLIENT_IDS: clientIds }: Variables): Settings['apple'] =>
  clientIds?.length ? { clientIds, issuers: ['https://appleid.apple.com'], keysUrl: 'https://appleid.apple.com/auth/keys' } : undefined

const googleOf = (variables: Variables): Settings['google'] => {
  const clients = {
    webClientId: variables.MIETFLUSS_GOOGLE_WEB_CLIENT_ID ?? null,
    iosClientId: variables.MIETFLUSS_GOOGLE_IOS_CLIENT_ID ?? null,
    androidClientId: variables.MIETFLUSS_GOOGLE_ANDROID_CLIENT_ID ?? null,
  }
  const clientIds = Object.values(clients).filter((id) => id !== null)
  const issuers = ['https://accounts.google.com', 'accounts.google.com']
  return clientIds.length > 0 ? { clients, clientIds, issuers, keysUrl: 'https://www.googleapis.com/oauth2/v3/certs' } : undefined
}

/** On loopback, secrets that are not set are generated and kept in the data folder. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings => {
  const variables = parseVariables(env)
  refuseUnsafe(variables)
  const dataDir = variables.MIETFLUSS_DATA_DIR
  const origins = originsOf(variables)
  return {
    host: variables.MIETFLUSS_HOST,
    port: variables.PORT,
    ...origins,
    webDir: variables.MIETFLUSS_WEB_DIR,
    trustProxy: variables.MIETFLUSS_TRUST_PROXY ?? false,
    tls: keyPairOf(variables, 'TLS'),
    dataDir,
    databaseUri: variables.MIETFLUSS_DATABASE_URI,
    databaseName: variables.MIETFLUSS_DATABASE_NAME,
    tokenSecret: variables.MIETFLUSS_TOKEN_SECRET ?? keptSecret(join(dataDir, 'secrets', 'token-secret')),
    encryptionKey: variables.MIETFLUSS_ENCRYPTION_KEY ?? keptSecret(join(dataDir, 'secrets', 'encryption-key')),
    smtpUrl: variables.MIETFLUSS_SMTP_URL,
    mailFrom: variables.MIETFLUSS_MAIL_FROM ?? `Mietfluss <no-reply@${new URL(origins.publicUrl).hostname}>`,
    banks: variables.MIETFLUSS_BANKS_FILE ?? [],
    xs2a: { qwac: keyPairOf(variables, 'QWAC'), qseal: keyPairOf(variables, 'QSEAL') },
    operator: {
      name: variables.MIETFLUSS_OPERATOR_NAME ?? null,
      address: variables.MIETFLUSS_OPERATOR_ADDRESS ?? null,
      email: variables.MIETFLUSS_OPERATOR_EMAIL ?? null,
    },
    apple: appleOf(variables),
    google: googleOf(variables),
    limits: {
      authRequests: variables.MIETFLUSS_LIMIT_AUTH_REQUESTS,
      wrongPasswords: variables.MIETFLUSS_LIMIT_WRONG_PASSWORDS,
      mails: variables.MIETFLUSS_LIMIT_MAILS,
      openConsents: variables.MIETFLUSS_LIMIT_OPEN_CONSENTS,
      unattendedReads: variables.MIETFLUSS_LIMIT_UNATTENDED_READS,
      syncCooldownSeconds: variables.MIETFLUSS_SYNC_COOLDOWN_SECONDS,
    },
    workerThreads: variables.MIETFLUSS_WORKER_THREADS,
    logLevel: variables.MIETFLUSS_LOG_LEVEL,
  }
}
