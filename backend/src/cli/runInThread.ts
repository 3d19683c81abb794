import { once } from 'node:events'
import { constants } from 'node:os'
import { type MessagePort, parentPort, Worker } from 'node:worker_threads'
import { exitAfter } from './exitAfter'

/**
 * V8 scales the garbage that it tolerates with the heap limit. The main thread's limit follows the machine's memory, and
 * a program can set only that of a worker thread.
 */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 }
const STOP_SIGNALS: NodeJS.Signals[] = ['SIGINT', 'SIGTERM']
/** A process that a signal terminates reports this plus the signal's number. */
const SIGNAL_EXIT_CODE_BASE = 128

/** Resolves when the thread has exited. Only the main thread receives signals, so it forwards them. */
const superviseThread = async (entryFile: URL): Promise<void> => {
  const thread = new Worker(entryFile, { argv: process.argv.slice(2), resourceLimits: RESOURCE_LIMITS })
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => thread.postMessage(signal))
  }
  const [exitCode] = await once(thread, 'exit') as [number]
  process.exitCode = exitCode
}

/** Emits each forwarded signal on `process`. As on the main thread, a signal without a listener terminates. */
const emitForwardedSignals = (port: MessagePort): void => {
  port.on('message', (signal: NodeJS.Signals) => {
    const hasListener = process.emit(signal, signal)
    if (!hasListener) {
      process.exit(SIGNAL_EXIT_CODE_BASE + constants.signals[signal])
    }
  })
}

/**
 * Runs `main` in a thread with a heap limit, and then exits with its exit code. `entryFile` is the calling module.
 * Both threads load it, so `main` should import its dependencies dynamically.
 */
export const runInThread = (entryFile: URL, main: () => Promise<void>): Promise<void> => {
  if (!parentPort) {
    return exitAfter(() => superviseThread(entryFile))
  }
  emitForwardedSignals(parentPort)
  return exitAfter(main)
}
