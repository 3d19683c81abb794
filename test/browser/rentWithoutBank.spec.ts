import { clickButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { getText } from './support/locators'

test('a month before the lease was saved says that no bank data covers it', async ({ page, owner }) => {
  await owner.post('/contracts', { type: 'lease', counterparty: 'Jonas Albers', baseRentCents: 80_000, dueDay: 3, startDate: '2020-01-01' })
  await page.goto('rent')
  await clickButton(page, 'Previous month')
  await expect(getText(page, 'No bank data covers November 2026.')).toBeVisible()
})
