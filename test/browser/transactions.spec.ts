import type { Page } from '@playwright/test'
import { clickButton, fillFields, openTab, selectOption, startSync } from './support/actions'
import { expectAmounts } from './support/amounts'
import { expect, test, TODAY } from './support/fixtures'
import { getButton, getCard, getHeading, getTransactionRows } from './support/locators'
import { buildDebitEntry, RENT_ENTRIES, seedLeasedFlat, setBankEntries } from './support/seed'

const PAYEE = 'Wiebke Lorenzen'
const BILLS = [
  buildDebitEntry(PAYEE, '2026-08-11', '-41.00', 'Wie besprochen'),
  buildDebitEntry(PAYEE, '2026-09-24', '-118.50', 'Wie besprochen'),
  buildDebitEntry(PAYEE, '2026-12-01', '-73.20', 'Wie besprochen'),
]

const getCorrectedRows = (page: Page) => getButton(page, new RegExp(`^${PAYEE}, .*Operating cost, Flat A`))

const openLatestBill = async (page: Page) => {
  await clickButton(page, /−€73\.20, 1 Dec 2026/)
  await expect(getHeading(page, 'Transaction')).toBeVisible()
}

const createRule = async (page: Page) => {
  await openLatestBill(page)
  await page.getByRole('checkbox', { name: 'Apply to 2 similar and future ones' }).check()
  await selectOption(page, 'Category', 'Operating cost')
  await selectOption(page, 'Property', 'Flat A')
  await clickButton(page, 'Save')
  await expect(getCorrectedRows(page)).toHaveCount(3)
}

test.beforeEach(async ({ page, owner }) => {
  await owner.post('/properties', { name: 'Flat B' })
  await seedLeasedFlat(owner, [...RENT_ENTRIES, ...BILLS])
  await page.goto('transactions')
  await expect(getTransactionRows(page)).toHaveCount(5)
})

test('the search and a filter narrow the list together', async ({ page }) => {
  await page.getByRole('searchbox').fill('lorenzen')
  await expect(getTransactionRows(page)).toHaveCount(3)
  await selectOption(page, 'Month', 'September 2026')
  await expect(getTransactionRows(page)).toHaveText([/−€118\.50/])
})

test('the filter "All properties" hides transactions without a property', async ({ page }) => {
  await selectOption(page, 'Property', 'All properties')
  await expect(getTransactionRows(page)).toHaveText([/Flat A/, /Flat A/])
})

test('a rule applies to transactions of later syncs', async ({ page, owner }) => {
  await createRule(page)
  await setBankEntries(owner, [...RENT_ENTRIES, ...BILLS, buildDebitEntry(PAYEE, TODAY, '-12.90', 'Wie besprochen')])
  await startSync(page)
  await openTab(page, 'Transactions')
  await expect(getCorrectedRows(page)).toHaveCount(4)
})

test('deleting a rule keeps only the direct correction', async ({ page }) => {
  await createRule(page)
  await page.goto('rules')
  await clickButton(page, `Delete the rule for ${PAYEE}`)
  await clickButton(page, 'Delete')
  await expect(getHeading(page, 'No rules yet')).toBeVisible()
  await clickButton(page, 'Back')
  await openTab(page, 'Transactions')
  await expect(getCorrectedRows(page)).toHaveText([/−€73\.20/])
})

test('a divided transaction counts towards each of its properties', async ({ page }) => {
  await openLatestBill(page)
  await clickButton(page, /^Divide this transaction/)
  await clickButton(page, 'Divide evenly')
  for (const [partName, propertyName] of [['Part 1', 'Flat A'], ['Part 2', 'Flat B']]) {
    await selectOption(getCard(page, partName), 'Category', 'Operating cost')
    await selectOption(getCard(page, partName), 'Property', propertyName)
  }
  await clickButton(page, 'Save')
  await clickButton(page, 'Back')
  await openTab(page, 'Portfolio')
  await expectAmounts(getCard(page, 'Flat A'), { Net: -3660 })
  await expectAmounts(getCard(page, 'Flat B'), { Net: -3660 })
})

test('a manually entered payment counts towards its property', async ({ page }) => {
  await clickButton(page, 'Add payment')
  await expect(getHeading(page, 'Add a payment')).toBeVisible()
  await fillFields(page, { Amount: '64.90', 'Paid to': 'Baumarkt Holzapfel' })
  await selectOption(page, 'Category', 'Operating cost')
  await selectOption(page, 'Property', 'Flat B')
  await clickButton(page, 'Save')
  await openTab(page, 'Portfolio')
  await expectAmounts(getCard(page, 'Flat B'), { Net: -6490 })
})
