import type { Express } from 'express'
import mongoose from 'mongoose'
import { createApp } from './app'
import type { DirectoryBank } from './banking/directory/DirectoryFile'
import { createXs2aProvider } from './banking/xs2a/createXs2aProvider'
import type { Settings } from './config/settings'
import type { Context } from './Context'
import { connectDatabase, createIndexes } from './database/connect'
import { migrate } from './database/format'
import { monitorTransactions } from './database/orphanedTransactions'
import { requireTransactions } from './database/requireTransactions'
import { startJobs } from './jobs'
import { createAgenda } from './jobs/queue'
import { createRateLimitIndexes } from './services/auth/rateLimits'
import { createBackground } from './utils/background'
import { createCipher } from './utils/cipher'
import { type Clock, createClock } from './utils/clock'
import { createLogger } from './utils/logger'
import { createMailer } from './utils/mailer'
import type { Workers } from './workers/pool'

export interface BackendParts {
  workers: Workers
  clock?: Clock
  /** Banks to offer beside those of the operator's directory. */
  moreBanks?: () => DirectoryBank[]
  /** Whether recurring jobs and the transaction monitor start by themselves. */
  scheduled?: boolean
}

export interface Backend {
  context: Context
  app: Express
  /** Lets running work end, then closes all that it opened. */
  close: () => Promise<void>
}

/** Connects the database, starts the jobs and makes the app, which the caller then serves. */
export const openBackend = async (settings: Settings, parts: BackendParts): Promise<Backend> => {
  const { workers, clock = createClock(), moreBanks = () => [], scheduled = true } = parts
  const logger = createLogger(settings.logLevel)
  const database = await connectDatabase(settings)
  await requireTransactions(database)
  await migrate(database)
  await Promise.all([createIndexes(), createRateLimitIndexes()])
  const shutdown = new AbortController()
  const context: Context = {
    settings,
    clock,
    logger,
    workers,
    mailer: createMailer(settings),
    bankProvider: createXs2aProvider({
      ...settings.xs2a,
      now: clock.now,
      banks: () => [...settings.banks, ...moreBanks()],
      readPage: (page) => workers.run('readReportPage', page),
    }),
    cipher: createCipher(settings.encryptionKey),
    agenda: await createAgenda(database),
    background: createBackground(logger),
    shutdownSignal: shutdown.signal,
  }
  const stopJobs = await startJobs(context, scheduled)
  if (scheduled) {
    void monitorTransactions(context, database, shutdown.signal)
  }

  const close = async (): Promise<void> => {
    shutdown.abort()
    await stopJobs()
    await context.background.idle()
    await workers.close()
    await mongoose.disconnect()
  }
  return { context, app: createApp(context), close }
}
