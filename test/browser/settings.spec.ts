import { clickButton, downloadFile, openTab, readLocalStorage, selectOption } from './support/actions'
import { expect, test, TODAY } from './support/fixtures'
import { getButton, getField } from './support/locators'
import { waitUntilLoaded } from './support/screens'
import { seedLeasedFlat, TENANT } from './support/seed'

test.beforeEach(async ({ page, owner }) => {
  await seedLeasedFlat(owner)
  await page.goto('settings')
})

test('the export is a JSON file with the owner’s data and no secrets', async ({ page, owner }) => {
  await waitUntilLoaded(page)
  const { fileName, content } = await downloadFile(page, /^Export my data/)
  expect(fileName).toBe(`mietfluss-${TODAY}.json`)
  expect(JSON.parse(content)).toMatchObject({
    user: { email: owner.email },
    properties: [{ name: 'Flat A' }],
    contracts: [{ counterparty: TENANT, baseRentCents: 80_000 }],
    transactions: [{ amountCents: 95_000 }, { amountCents: 95_000 }],
  })
  expect(content).not.toMatch(/hash|secret|refreshToken/i)
})

test('signing out clears the tokens, the profile and the cache', async ({ page, owner, allowConsoleError }) => {
  await expect.poll(() => readLocalStorage(page)).toContain(TENANT)
  allowConsoleError(/status of 401/)
  await clickButton(page, 'Sign out')
  await expect(getField(page, 'E-mail')).toBeVisible()
  await expect.poll(() => readLocalStorage(page)).not.toMatch(new RegExp(`${TENANT}|Flat A|${owner.email}|Token`))
})

test('switching to German changes texts, amounts and dates', async ({ page }) => {
  await selectOption(page, 'Language', 'Deutsch')
  await clickButton(page, 'Zurück')
  await openTab(page, 'Umsätze')
  await expect(getButton(page, /^Jonas Albers, \+950,00\s€, 02\.11\.2026/)).toBeVisible()
})
