import type { Page } from '@playwright/test'
import { clickButton, fillFields, selectBank, startSync } from './support/actions'
import { expect, test, TODAY } from './support/fixtures'
import { getAlert, getButton, getCard, getDialog, getHeading, getText } from './support/locators'
import { seedFlat } from './support/seed'

const openConsentPage = async (page: Page) => {
  await page.goto('connect-bank')
  await selectBank(page, 'Elsterfelder Bank')
  await expect(getHeading(page, 'Allow Mietfluss to read these accounts?')).toBeVisible()
}

const retryFromToast = async (page: Page, toastText: string) => {
  await clickButton(getAlert(page, toastText), 'Try again')
  await clickButton(page, 'Approve')
  await expect(getButton(page, 'Review the contracts')).toBeVisible()
}

test('a cancelled consent can be retried', async ({ page }) => {
  await openConsentPage(page)
  await clickButton(page, 'Cancel')
  await retryFromToast(page, 'The consent was cancelled.')
})

test('a refused consent can be retried', async ({ page }) => {
  await openConsentPage(page)
  await clickButton(page, 'Refuse')
  await retryFromToast(page, 'The bank refused the consent.')
})

test('a consent that has timed out can be retried', async ({ page, setClock }) => {
  await openConsentPage(page)
  await setClock(TODAY, '11:00')
  await clickButton(page, 'Approve')
  await retryFromToast(page, 'The consent timed out.')
})

test('a bank that requires a customer number prompts for it before the redirect', async ({ page }) => {
  await page.goto('connect-bank')
  await selectBank(page, 'Heidmoor Kreditbank')
  await fillFields(page, { 'Customer number': '123 456 7890' })
  await clickButton(page, 'Continue to the bank')
  await clickButton(page, 'Approve')
  await expect(getText(page, '3 contracts found')).toBeVisible()
})

test('a bank that requires the PIN offers the statement import', async ({ page }) => {
  await page.goto('connect-bank')
  await selectBank(page, 'Talbrücker Genossenschaftsbank')
  await clickButton(getDialog(page, 'This bank cannot be connected'), 'Import a statement')
  await expect(getButton(page, 'Choose a file')).toBeVisible()
})

test('a failed sync shows as an error with an alert, until one succeeds', async ({ page, owner, standIn }) => {
  await seedFlat(owner)
  await page.goto('')
  await standIn.setFault('bank', 'refusing')
  await startSync(page)
  await expect(getCard(page, 'Musterbank')).toContainText('Error')
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible()

  await standIn.setFault('bank', 'none')
  await startSync(page)
  await expect(getCard(page, 'Musterbank')).toContainText('Active')
})
