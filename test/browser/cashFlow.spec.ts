import type { Page } from '@playwright/test'
import { clickButton, selectOption } from './support/actions'
import { formatEuros, getAmountButton, parseCents } from './support/amounts'
import { expect } from './support/fixtures'
import { getText, getTransactionRows } from './support/locators'
import { showcaseTest } from './support/showcase'

// The list is virtualised, so the viewport must be tall enough to render all rows of a month.
showcaseTest.use({ viewport: { width: 390, height: 2600 } })

const sumTransactionRows = async (page: Page) => {
  const rowTexts = await getTransactionRows(page).allInnerTexts()
  return rowTexts.reduce((total, text) => total + parseCents(text), 0)
}

const expectRowsToSumToAmount = async (page: Page, label: string) => {
  const amountButton = getAmountButton(page, label)
  const expectedCents = parseCents(await amountButton.innerText())
  await amountButton.click()
  await expect(getText(page, /^(Sum of \d+ transactions|From 1 transaction)$/)).toBeVisible()
  await expect.poll(() => sumTransactionRows(page), label).toBe(expectedCents)
  await expect(getText(page, /€/).first()).toHaveText(formatEuros(expectedCents))
  await clickButton(page, 'Back')
}

showcaseTest('each portfolio amount opens the transactions that sum to it', async ({ page }) => {
  await page.goto('')
  await selectOption(page, 'Month', 'November 2026')
  await expect(page.getByRole('radio', { name: 'November 2026' })).toBeChecked()
  for (const label of ['Net cash flow', 'Income', 'Expenses', 'Utilities', 'Interest']) {
    await expectRowsToSumToAmount(page, label)
  }
})

showcaseTest('each property amount opens the transactions that sum to it', async ({ page, showcase }) => {
  await page.goto(`properties/${showcase.routeParams.propertyId}?month=2026-11`)
  for (const label of ['Net cash flow', 'Rent', 'Operating cost', 'Principal']) {
    await expectRowsToSumToAmount(page, label)
  }
})
