import type { Page } from '@playwright/test'
import { clickButton, openTab, selectOption } from './support/actions'
import { expectAmounts } from './support/amounts'
import { expect, test } from './support/fixtures'
import { getButton, getCard, getHeading, getText } from './support/locators'
import { buildDebitEntry, seedFlat } from './support/seed'

const removeConnection = async (page: Page, optionName: string) => {
  await clickButton(page, 'More actions for Musterbank')
  await page.getByRole('menuitem', { name: 'Remove connection' }).click()
  await page.getByRole('radio', { name: optionName }).click()
  await clickButton(page, 'Remove')
  await expect(getButton(page, 'Sync now')).toBeHidden()
}

test.beforeEach(async ({ page, owner }) => {
  await owner.post('/properties', { name: 'Flat B' })
  await seedFlat(owner, [buildDebitEntry('Stadtkasse Husum', '2026-12-01', '-84.50', 'Grundsteuer')])
  await page.goto('accounts')
})

test('assigning an account to a property assigns its transactions', async ({ page }) => {
  await selectOption(page, 'Property of Girokonto', 'Flat B')
  await openTab(page, 'Portfolio')
  await expectAmounts(getCard(page, 'Flat B'), { Net: -8450 })
})

test('a removed connection can keep its transactions', async ({ page, owner }) => {
  await removeConnection(page, 'Keep its transactions')
  await expect(getText(page, 'Without a connection')).toBeVisible()
  expect(await owner.list('/transactions')).toHaveLength(1)
})

test('a removed connection can delete its transactions', async ({ page }) => {
  await removeConnection(page, 'Delete its transactions')
  await openTab(page, 'Transactions')
  await expect(getHeading(page, 'No transactions yet')).toBeVisible()
})
