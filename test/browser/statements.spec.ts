import { clickButton, downloadFile, fillFields, openTab, uploadStatement } from './support/actions'
import { expect, test } from './support/fixtures'
import { getAlert, getCard, getHeading, getText } from './support/locators'
import { seedLeasedFlat } from './support/seed'

const REJECTED_UPLOAD = /status of 400.*\/statements/

test('an imported statement appears in the CSV of the yearly report', async ({ page }) => {
  await page.goto('accounts')
  await clickButton(page, 'Import a statement')
  await uploadStatement(page, 'sparkasse-earlier.csv')
  await expect(getText(page, '23 transactions read')).toBeVisible()
  await clickButton(page, 'Review the contracts')
  await clickButton(page, /^Accept (all|the) \d+/)
  await clickButton(page, 'Not now')

  await page.goto('report')
  const { fileName, content } = await downloadFile(page, 'Save or share as CSV')
  expect(fileName).toMatch(/2026.*\.csv$/)
  expect(content).toMatch(/^\uFEFF/)
  expect(content).toMatch(/WEG Lindenhofstraße 12.*-268,00/)
})

test('the yearly report downloads as a complete PDF', async ({ page, owner }) => {
  await seedLeasedFlat(owner)
  await page.goto('')
  await clickButton(page, /^Yearly report/)
  const { fileName, content } = await downloadFile(page, 'Save or share as PDF')
  expect(fileName).toMatch(/2026.*\.pdf$/)
  expect(content).toMatch(/^%PDF-.*%%EOF\s*$/s)
})

test('a file without an account number is imported once a valid IBAN is entered', async ({ page, allowConsoleError }) => {
  allowConsoleError(REJECTED_UPLOAD)
  await page.goto('import')
  await uploadStatement(page, 'n26.csv')
  await fillFields(page, { 'IBAN of the account': 'DE63 9261' })
  await clickButton(page, 'Import')
  await expect(getAlert(page, 'IBAN')).toBeVisible()

  await fillFields(page, { 'IBAN of the account': 'de63 9261 1255 0199 9443 43' })
  await clickButton(page, 'Import')
  await expect(getText(page, '19 transactions read')).toBeVisible()
})

const INVALID_FILES = [{ fileName: 'refused-amount.csv', cause: /line \d+.*amount|amount.*line \d+/i }, { fileName: 'refused.pdf', cause: /PDF/ }]

for (const { fileName, cause } of INVALID_FILES) {
  test(`${fileName} is rejected with its cause`, async ({ page, owner, allowConsoleError }) => {
    allowConsoleError(REJECTED_UPLOAD)
    await page.goto('import')
    await uploadStatement(page, fileName)
    await expect(getHeading(page, 'Nothing was imported')).toBeVisible()
    await expect(getText(page, cause)).toBeVisible()
    expect(await owner.list('/accounts')).toEqual([])
  })
}

test('undoing an import keeps the transactions that an overlapping file also contains', async ({ page, owner }) => {
  await page.goto('import')
  await uploadStatement(page, 'sparkasse-earlier.csv')
  await expect(getText(page, '23 transactions read')).toBeVisible()
  await uploadStatement(page, 'sparkasse-later.csv')
  await expect(getText(page, '16 transactions read')).toBeVisible()

  await page.goto('accounts')
  await clickButton(page, 'Undo the import of sparkasse-earlier.csv')
  await clickButton(page, 'Undo import')
  await expect(getAlert(page, 'Import undone.')).toBeVisible()
  expect(await owner.list('/transactions')).toHaveLength(16)
})

test('the first import removes sample data and everything derived from it by default', async ({ page, owner }) => {
  await owner.connectBank('foerdewik')
  await page.goto('detections')
  await clickButton(page, 'Accept all 3')
  await clickButton(page, 'Not now')
  await expect(getCard(page, 'Uferstraße 8')).toBeVisible()

  await openTab(page, 'Accounts')
  await clickButton(page, 'Import a statement')
  await uploadStatement(page, 'sparkasse.csv')
  await expect(page.getByRole('radio', { name: 'Remove the sample data' })).toBeChecked()
  await clickButton(page, 'Import')
  await expect(getText(page, '19 transactions read')).toBeVisible()

  expect(await owner.list('/transactions')).toHaveLength(19)
  for (const path of ['/connections', '/properties', '/contracts']) {
    expect(await owner.list(path), path).toEqual([])
  }
})
