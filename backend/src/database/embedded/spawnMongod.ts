import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { closeSync, openSync } from 'node:fs'

/**
 * Runs between this process and mongod, outside the terminal's process group. Ctrl-C so leaves the database up until the
 * server has finished its writes, and yet no mongod outlives a server that was killed: its end closes the pipe.
 */
const GUARD = `
  const mongod = require('node:child_process').spawn(process.argv[1], process.argv.slice(2), { stdio: ['ignore', 1, 2], windowsHide: true })
  mongod.on('exit', (code) => process.exit(code ?? 1))
  process.on('SIGTERM', () => mongod.kill())
  process.stdin.resume().on('close', () => mongod.kill())
`

export const REPLICA_SET = 'mietfluss'

interface MongodOptions {
  binary: string
  port: number
  dbPath: string
  keyFile: string
  logFile: string
}

export interface Mongod {
  exited: Promise<unknown>
  stop(): Promise<void>
}

export const spawnMongod = ({ binary, port, dbPath, keyFile, logFile }: MongodOptions): Mongod => {
  const options = [
    '--bind_ip=127.0.0.1', `--port=${port}`, `--dbpath=${dbPath}`, `--replSet=${REPLICA_SET}`, `--keyFile=${keyFile}`,
    // An upper bound, not an allocation. A transaction may fill 15% of it, and an import of up to MAX_BOOKINGS is one transaction.
    '--wiredTigerCacheSizeGB=4',
    '--oplogSize=128',
    // The log of slow queries would quote bookings and addresses.
    '--quiet', '--slowOpSampleRate=0',
    '--setParameter=diagnosticDataCollectionEnabled=false',
    // There is no other member to hand over to.
    '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0',
    ...process.platform === 'win32' ? [] : ['--nounixsocket'],
  ]
  const log = openSync(logFile, 'w', 0o600)
  const guard = spawn(process.execPath, ['--eval', GUARD, '--', binary, ...options], { detached: true, windowsHide: true, stdio: ['pipe', log, log] })
  closeSync(log)
  const exited = once(guard, 'exit')
  return {
    exited,
    stop: async () => {
      guard.stdin?.destroy()
      await exited
    },
  }
}
