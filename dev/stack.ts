import { type Backend, type BackendParts, openBackend } from '@mietfluss/backend/backend'
import type { Settings } from '@mietfluss/backend/config/settings'
import { startEmbeddedMongo } from '@mietfluss/backend/database/embedded/startEmbeddedMongo'
import type { Mail } from '@mietfluss/backend/utils/mailer'
import { createWorkerPool } from '@mietfluss/backend/workers/pool'
import { type MailCatcher, startMailCatcher } from './mailCatcher'

export interface StackOptions extends Partial<BackendParts> {
  onMail?: (mail: Mail) => void
}

export interface Stack extends Backend {
  mailCatcher: MailCatcher
}

/** The real backend, run from source, with a local part for each service that the settings do not name. */
export const openStack = async (settings: Settings, { onMail, ...parts }: StackOptions = {}): Promise<Stack> => {
  const mailCatcher = await startMailCatcher({ onMail })
  const workers = parts.workers ?? createWorkerPool(new URL('tasksFromSource.js', import.meta.url), settings.workerThreads)
  const mongo = settings.databaseUri ? undefined : await startEmbeddedMongo(settings)
  const backend = await openBackend(
    { ...settings, databaseUri: mongo?.uri ?? settings.databaseUri, smtpUrl: settings.smtpUrl ?? mailCatcher.url },
    { ...parts, workers },
  )
  const close = async (): Promise<void> => {
    await backend.close()
    await Promise.all([mailCatcher.close(), mongo?.stop()])
  }
  return { ...backend, mailCatcher, close }
}
