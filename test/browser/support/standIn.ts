import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { apiClient } from '../../../backend/__tests__/support/apiClient'
import { findFreePort } from '../../../dev/findFreePort'
import type { FaultMode } from '../../../dev/sandbox-bank/BankSetup'

/** Starts the stand-in as a child process that serves the web build in `MIETFLUSS_WEB_DIR`. */
export const launchStandIn = async () => {
  const port = await findFreePort()
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, ['scripts/run.js', 'dev/stand-in/main.ts'], {
    env: { ...process.env, PORT: String(port), MIETFLUSS_WORKER_THREADS: '1', MIETFLUSS_LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => String(output).includes(url) && resolve(url))
    exited.then(([exitCode]) => reject(new Error(`The stand-in exited with code ${exitCode} before listening on port ${port}.`)), reject)
  })
  // The backend's error log explains a test that fails on a 500 response.
  child.stdout.pipe(process.stdout)

  const api = apiClient(url)
  return {
    ...api,
    url,
    setClock: (date: string, time = '10:00') => api.post('/dev/clock', { now: `${date}T${time}:00Z` }),
    setFault: (target: 'api' | 'bank', mode: FaultMode) => api.post('/dev/faults', { target, mode }),
    stop: async () => {
      child.kill()
      await exited
    },
  }
}

export type StandIn = Awaited<ReturnType<typeof launchStandIn>>
