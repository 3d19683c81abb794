import { clickButton, openTab, readLocalStorage, startSync } from './support/actions'
import { expect, test } from './support/fixtures'
import { getAlert, getCard, getHeading, getText, getTransactionRows } from './support/locators'
import { seedLeasedFlat, TENANT } from './support/seed'

const OFFLINE_BANNER = 'Offline. Read-only data'

test.beforeEach(async ({ page, context, owner, allowConsoleError }) => {
  await seedLeasedFlat(owner)
  await page.goto('')
  for (const queryName of ['listProperties', 'listAccounts', 'listContracts', 'listTransactions', 'getCashFlow', 'getRentBoard']) {
    await expect.poll(() => readLocalStorage(page)).toContain(queryName)
  }
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/)
  await context.setOffline(true)
})

test('a cold start shows the cached data and keeps the session', async ({ page, context }) => {
  // Serves the bundle and its assets while offline, as a phone does from the installed app.
  await context.route('**/app/**', async (route) => route.fulfill({ response: await route.fetch() }))
  await page.goto('')
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible()
  await expect(getCard(page, 'Flat A')).toBeVisible()
  await openTab(page, 'Transactions')
  await expect(getTransactionRows(page)).toHaveCount(2)
})

test('a blocked edit is not replayed after reconnecting', async ({ page, context, owner }) => {
  await openTab(page, 'Rent')
  await clickButton(getCard(page, TENANT), new RegExp(`^${TENANT}`))
  await clickButton(page, 'Mark as paid')
  await expect(getAlert(page, 'You’re offline.')).toBeVisible()

  await context.setOffline(false)
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden()
  await startSync(page)
  expect(await owner.list('/rent-periods?month=2026-12')).toMatchObject([{ status: 'expected', manual: false }])
})

test('a screen without cached data loads after reconnecting', async ({ page, context }) => {
  await clickButton(page, /^Yearly report/)
  await expect(getHeading(page, 'You’re offline')).toBeVisible()

  await context.setOffline(false)
  await expect(getText(page, 'Figures for Anlage V')).toBeVisible()
})
