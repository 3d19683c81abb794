import { readFile } from 'node:fs/promises'
import { expect, type Page } from '@playwright/test'
import { getButton, getField, getHeading, getPicker, getText, type Scope, type TextMatcher } from './locators'

interface Credentials {
  email: string
  password: string
}

export const clickButton = (scope: Scope, name: TextMatcher) => getButton(scope, name).click()
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click()
export const selectOption = (scope: Scope, pickerName: TextMatcher, label: string) => getPicker(scope, pickerName).selectOption({ label })

export const fillFields = async (scope: Scope, valuesByLabel: Record<string, string>) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value)
  }
}

export const signIn = async (page: Page, { email, password }: Credentials) => {
  await fillFields(page, { 'E-mail': email, Password: password })
  await clickButton(page, 'Sign in')
}

export const signUp = async (page: Page, { email, password }: Credentials) => {
  await clickButton(page, 'Create an account')
  await expect(getHeading(page, 'Create an account')).toBeVisible()
  await fillFields(page, { 'E-mail': email, Password: password })
  await clickButton(page, 'Create account')
}

export const skipOnboarding = async (page: Page) => {
  for (const step of [1, 2, 3]) {
    await expect(getText(page, `Step ${step} of 3`)).toBeVisible()
    await clickButton(page, 'Skip')
  }
}

export const selectBank = async (page: Page, bankName: string) => {
  await page.getByRole('searchbox').fill(bankName)
  await expect(getText(page, 'Matching banks')).toBeVisible()
  await clickButton(page, new RegExp(bankName))
}

/** Resolves when the backend has accepted the request. The screens refetch when the sync completes. */
export const startSync = async (page: Page) => {
  await openTab(page, 'Accounts')
  await Promise.all([page.waitForResponse('**/connections/*/sync'), clickButton(page, 'Sync now')])
}

export const uploadStatement = async (page: Page, fileName: string) => {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, /^(Choose|Import) (a|another) file$/)])
  await fileChooser.setFiles(`test/data/statements/${fileName}`)
}

export const downloadFile = async (page: Page, buttonName: TextMatcher) => {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)])
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') }
}

export const readLocalStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage))

/** Switches the system theme, and waits until the app bar has re-rendered in another colour. */
export const setDarkTheme = async (page: Page) => {
  const appBar = page.getByRole('banner')
  const lightColor = await appBar.evaluate((element) => getComputedStyle(element).backgroundColor)
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(appBar).not.toHaveCSS('background-color', lightColor)
}
