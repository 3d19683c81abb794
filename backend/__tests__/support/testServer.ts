import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, beforeEach } from '@jest/globals'
import { type StandIn, startStandIn } from '@mietfluss/dev/stand-in/startStandIn'
import { findFreePort } from '@mietfluss/dev/findFreePort'
import type { Settings } from '../../src/config/settings'
import { ownerOf } from '../../src/database/Owner'
import * as tasks from '../../src/workers/tasks'
import { apiClient } from './apiClient'

export const TODAY = '2026-12-09'

const inThisThread = { run: async (name, input) => tasks[name](input), close: async () => {} }

/** Starts the stand-in for one test file. Each test begins on TODAY. `settings` may be a function, for what is known only later. */
export const testServer = (settings: Partial<Settings> | (() => Promise<Partial<Settings>>) = {}) => {
  const standIn = {} as StandIn
  const setDay = (day: string) => standIn.clock.set(new Date(`${day}T11:00:00Z`))

  beforeAll(async () => {
    const database = { databaseUri: process.env.TEST_DATABASE_URI, databaseName: randomUUID() }
    const env = { PORT: String(await findFreePort()), MIETFLUSS_LOG_LEVEL: 'error' }
    const given = typeof settings === 'function' ? await settings() : settings
    Object.assign(standIn, await startStandIn(env, { workers: inThisThread, settings: { ...database, ...given } }))
  })
  beforeEach(() => setDay(TODAY))
  afterAll(() => standIn.close())

  const anonymous = () => apiClient(standIn.url)

  /** A signed-up owner, who signs in again when a jump of the clock has outdated the token. `rows` are their collections. */
  const newOwner = async () => {
    const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID() }
    const { accessToken, user } = await anonymous().post('/auth/signup', credentials)
    const signInAgain = async () => (await anonymous().send('POST', '/auth/login', credentials)).body.accessToken
    return { ...apiClient(standIn.url, accessToken, signInAgain), credentials, user, rows: ownerOf(standIn.context, user.id) }
  }

  return Object.assign(standIn, { setDay, anonymous, newOwner })
}
