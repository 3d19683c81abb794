import { test as base, expect } from '@playwright/test'
import { createOwner, type Owner } from './owner'
import { launchStandIn, type StandIn } from './standIn'

export { expect }

/** The backend's date at the start of every test. */
export const TODAY = '2026-12-02'

/** Options for `test.use`. By default a test starts signed in as `owner`. */
export const SIGNED_OUT = { storageState: { cookies: [], origins: [] } }

interface TestFixtures {
  /** The worker's stand-in, with its clock reset to `TODAY` and no fault active. */
  standIn: StandIn
  owner: Owner
  /** Allows console errors that match `pattern`. Any other console error or uncaught exception fails the test. */
  allowConsoleError: (pattern: RegExp) => void
  /** Sets the clock of backend and bank. That expires the access token, so 401 responses are allowed from then on. */
  setClock: (date: string, time?: string) => Promise<void>
}

interface WorkerFixtures {
  workerStandIn: StandIn
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  // The clock and the fault mode are global to a stand-in, so each worker starts its own.
  // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern for the fixture's dependencies.
  workerStandIn: [async ({}, use) => {
    const standIn = await launchStandIn()
    await use(standIn)
    await standIn.stop()
  }, { scope: 'worker', timeout: 300_000 }],

  standIn: async ({ workerStandIn }, use) => {
    await workerStandIn.setClock(TODAY)
    await use(workerStandIn)
    await Promise.all([workerStandIn.setFault('api', 'none'), workerStandIn.setFault('bank', 'none')])
  },

  baseURL: ({ standIn }, use) => use(`${standIn.url}/app/`),
  owner: async ({ standIn }, use) => use(await createOwner(standIn)),
  storageState: async ({ owner }, use) => use(await owner.buildStorageState()),

  allowConsoleError: [async ({ context }, use) => {
    const allowedPatterns: RegExp[] = []
    const unexpectedErrors: string[] = []
    context.on('weberror', (webError) => unexpectedErrors.push(String(webError.error().stack)))
    context.on('console', (message) => {
      const text = `${message.text()} at ${message.location().url}`
      if (message.type() === 'error' && !allowedPatterns.some((pattern) => pattern.test(text))) {
        unexpectedErrors.push(text)
      }
    })
    await use((pattern) => allowedPatterns.push(pattern))
    expect(unexpectedErrors, 'console errors and uncaught exceptions').toEqual([])
  }, { auto: true }],

  setClock: ({ standIn, allowConsoleError }, use) => use(async (date, time) => {
    allowConsoleError(/status of 401/)
    await standIn.setClock(date, time)
  }),
})
