import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readSettings, type Settings } from '@mietfluss/backend/config/settings'
import { listen } from '@mietfluss/backend/utils/listen'
import express from 'express'
import { openStack, type Stack, type StackOptions } from '../stack'
import { controls } from './controls'
import { createSettableClock, type SettableClock } from './settableClock'

export interface StandIn extends Stack {
  url: string
  clock: SettableClock
}

export interface StandInOptions extends Pick<StackOptions, 'workers'> {
  settings?: Partial<Settings>
}

/** The real backend on a throw-away database, with no limits, and with the /dev routes. */
export const startStandIn = async (env: NodeJS.ProcessEnv, options: StandInOptions = {}): Promise<StandIn> => {
  const dataDir = await mkdtemp(join(tmpdir(), 'mietfluss-stand-in-'))
  const given = readSettings({ ...env, MIETFLUSS_HOST: '127.0.0.1', MIETFLUSS_DATA_DIR: dataDir })
  const limits = Object.fromEntries(Object.keys(given.limits).map((limit) => [limit, 0]))
  // A database or mail server that the shell names for real use is never touched.
  const settings = { ...given, databaseUri: '', smtpUrl: undefined, limits: { ...given.limits, ...limits }, ...options.settings }

  const clock = createSettableClock()
  const stack = await openStack(settings, { clock, scheduled: false, workers: options.workers })
  const server = await listen(express().disable('x-powered-by').use(controls(stack, clock)).use(stack.app), settings)
  const close = async (): Promise<void> => {
    await server.close()
    await stack.close()
    await rm(dataDir, { recursive: true, force: true })
  }
  return { ...stack, url: settings.publicUrl, clock, close }
}
