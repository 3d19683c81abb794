import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { clickButton, fillFields } from './support/actions'
import { expect, SIGNED_OUT, test } from './support/fixtures'
import { getAlert, getHeading } from './support/locators'
import { dropNextResponse } from './support/requests'
import { waitUntilLoaded } from './support/screens'

const NEW_PASSWORD = 'a brand new door key'

const clickWithoutResponse = (page: Page, buttonName: string) =>
  Promise.all([getAlert(page, 'Mietfluss cannot be reached').waitFor(), clickButton(page, buttonName)])

test.beforeEach(({ allowConsoleError }) => allowConsoleError(/ERR_CONNECTION_RESET|status of 40[019]/))

test('a password change that is repeated after a lost response is confirmed', async ({ page, owner }) => {
  await page.goto('change-password')
  await fillFields(page, { 'Current password': owner.password, 'New password': NEW_PASSWORD })
  await dropNextResponse(page, 'POST', '/account/password')
  await clickWithoutResponse(page, 'Save password')
  await clickButton(page, 'Save password')
  await expect(getHeading(page, 'Portfolio')).toBeVisible()
})

test('an account deletion that is repeated after a lost response is confirmed', async ({ page }) => {
  await page.goto('settings')
  await waitUntilLoaded(page)
  await dropNextResponse(page, 'DELETE', '/account')
  await clickButton(page, /^Delete my account/)
  await clickWithoutResponse(page, 'Delete everything')
  await clickButton(page, /^Delete my account/)
  await clickButton(page, 'Delete everything')
  await expect(page.getByText('Your data is gone from our server')).toBeVisible()
})

test.describe('signed out', () => {
  test.use(SIGNED_OUT)

  test('a sign-up that is repeated after a lost response starts onboarding', async ({ page }) => {
    await page.goto('sign-up')
    await fillFields(page, { 'E-mail': `${randomUUID()}@example.com`, Password: NEW_PASSWORD })
    await dropNextResponse(page, 'POST', '/auth/signup')
    await clickWithoutResponse(page, 'Create account')
    await clickButton(page, 'Create account')
    await expect(page).toHaveURL(/onboarding/)
  })
})
