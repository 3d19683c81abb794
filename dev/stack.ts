import { type Backend, type BackendParts, openBackend } from '@mietfluss/backend/backend'
import type { Settings } from '@mietfluss/backend/config/settings'
import { startEmbeddedMongo } from '@mietfluss/backend/database/embedded/startEmbeddedMongo'
import type { Mail } from '@mietfluss/backend/utils/mailer'
import { createWorkerPool } from '@mietfluss/backend/workers/pool'
import { type MailCatcher, startMailCatcher } from './mailCatcher'
import { type SandboxBank, type SandboxOptions, startSandboxBank } from './sandbox-bank/startSandboxBank'

export interface StackOptions extends Partial<BackendParts> {
  onMail?: (mail: Mail) => void
  sandbox?: Omit<SandboxOptions, 'now'>
}

export interface Stack extends Backend {
  mailCatcher: MailCatcher
  sandboxBank: SandboxBank
}

/** The real backend, run from source, with a local part for each service that the settings do not name. */
export const openStack = async (settings: Settings, { onMail, sandbox, ...parts }: StackOptions = {}): Promise<Stack> => {
  const mailCatcher = await startMailCatcher({ onMail })
  const sandboxBank = await startSandboxBank({ now: parts.clock?.now ?? (() => new Date()), ...sandbox })
  const workers = parts.workers ?? createWorkerPool(new URL('tasksFromSource.js', import.meta.url), settings.workerThreads)
  const mongo = settings.databaseUri ? undefined : await startEmbeddedMongo(settings)
  const backend = await openBackend(
    { ...settings, databaseUri: mongo?.uri ?? settings.databaseUri, smtpUrl: settings.smtpUrl ?? mailCatcher.url },
    { ...parts, workers, moreBanks: sandboxBank.banks },
  )
  const close = async (): Promise<void> => {
    await backend.close()
    await Promise.all([mailCatcher.close(), sandboxBank.close(), mongo?.stop()])
  }
  return { ...backend, mailCatcher, sandboxBank, close }
}
