import { clickButton, fillFields, openTab, selectOption, startSync } from './support/actions'
import { expect, test, TODAY } from './support/fixtures'
import { getCard, getDialog, getHeading, getTransactionRows } from './support/locators'
import { buildRentEntry, RENT_ENTRIES, seedFlat, seedLeasedFlat, setBankEntries, TENANT } from './support/seed'

test('a dismissed detection is not suggested again after a sync', async ({ page, owner }) => {
  await seedFlat(owner)
  await page.goto('detections')
  await clickButton(getCard(page, TENANT), 'Dismiss')
  await expect(getHeading(page, 'Nothing to review')).toBeVisible()
  await clickButton(page, 'Back')

  await setBankEntries(owner, [...RENT_ENTRIES, buildRentEntry(TODAY)])
  await startSync(page)
  await openTab(page, 'Transactions')
  await expect(getTransactionRows(page)).toHaveCount(3)
  expect(await owner.list('/detections')).toEqual([])
})

test('a rent increase leaves earlier months unchanged', async ({ page, owner }) => {
  await seedLeasedFlat(owner)
  const [lease] = await owner.list('/contracts')
  await page.goto(`contract-form?id=${lease.id}`)
  await fillFields(page, { 'Base rent': '850' })
  await clickButton(page, 'Save')
  const dialog = getDialog(page, 'From when does this amount apply?')
  await selectOption(dialog, 'Applies from', 'December 2026')
  await clickButton(dialog, 'Save')
  await clickButton(page, 'Not now')

  await openTab(page, 'Rent')
  await expect(getCard(page, TENANT)).toContainText(/€1,000\.00.*Expected/)
  await clickButton(page, 'Previous month')
  await expect(getCard(page, TENANT)).toContainText(/€950\.00.*Paid/)
})
