import { clickButton, fillFields, selectOption } from './support/actions'
import { expect, test } from './support/fixtures'
import { getButton, getCard, getDialog, getField, getHeading } from './support/locators'
import { seedLeasedFlat } from './support/seed'

test('deleting a property unassigns its transactions and contracts', async ({ page, owner }) => {
  await seedLeasedFlat(owner)
  await owner.post('/properties', { name: 'Flat B' })
  await page.goto('')
  await clickButton(page, /^Flat A/)
  await clickButton(page, 'Edit property')
  await clickButton(page, 'Delete property')
  await clickButton(getDialog(page, 'Delete Flat A?'), 'Delete')

  await expect(getButton(page, /^1 contract without a property/)).toBeVisible()
  await expect(getCard(page, 'Flat A')).toBeHidden()
  await selectOption(page, 'Month', 'November 2026')
  await expect(getButton(page, /^Not assigned to a property/)).toContainText('+€950.00')
})

test('closing a form with unsaved input requires confirmation', async ({ page }) => {
  await page.goto('property-form')
  await fillFields(page, { Name: 'Flat A' })
  await clickButton(page, 'Close')
  await clickButton(getDialog(page, 'Discard your changes?'), 'Keep editing')
  await expect(getField(page, 'Name')).toHaveValue('Flat A')

  await clickButton(page, 'Close')
  await clickButton(page, 'Discard')
  await expect(getHeading(page, 'Your portfolio starts here')).toBeVisible()
})
