import { openBackend } from '../backend'
import type { Settings } from '../config/settings'
import { startEmbeddedMongo } from '../database/embedded/startEmbeddedMongo'
import { listen } from '../utils/listen'
import { exitOnUncaughtException } from '../utils/logger'
import { createWorkerPool } from '../workers/pool'

/** Work that takes longer is cut off. It is one database transaction, so nothing is left half done. */
const SHUTDOWN_SECONDS = 25

export type OpenBackend = typeof openBackend

/** The handlers stay, because Ctrl-C reaches a process under npm twice. */
const stopSignal = (): Promise<void> => new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))

const fail = (message: string) => (): never => {
  throw new Error(message)
}

/** Serves until SIGINT or SIGTERM, then lets requests and jobs end before the database stops. */
export const serve = async (settings: Settings, tasksFile: URL, open: OpenBackend = openBackend): Promise<void> => {
  console.log(settings.databaseUri ? 'Connecting to the database…' : `Starting the database in ${settings.dataDir}…`)
  const mongo = settings.databaseUri ? undefined : await startEmbeddedMongo(settings)
  try {
    const workers = createWorkerPool(tasksFile, settings.workerThreads)
    const backend = await open({ ...settings, databaseUri: mongo?.uri ?? settings.databaseUri }, { workers })
    exitOnUncaughtException(backend.context.logger)
    const server = await listen(backend.app, settings).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Set PORT to another.`) : error
    })
    const stopped = stopSignal()
    console.log(`Mietfluss is ready at ${settings.publicUrl}`)

    await Promise.race([stopped, mongo?.exited.then(fail(`The database has stopped. See mongodb.log in ${settings.dataDir}.`)) ?? stopped])
    console.log('Stopping…')
    const overdue = new Promise((resolve) => setTimeout(resolve, SHUTDOWN_SECONDS * 1000))
    await Promise.race([server.close().then(backend.close), overdue.then(fail(`Work was still running after ${SHUTDOWN_SECONDS} s, and is cut off.`))])
  } finally {
    await mongo?.stop()
  }
}
