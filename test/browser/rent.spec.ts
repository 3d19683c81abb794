import { entry } from '../../backend/__tests__/support/banks'
import { clickButton, openTab } from './support/actions'
import { expectAmounts } from './support/amounts'
import { expect, test } from './support/fixtures'
import { getCard } from './support/locators'
import { RENT_ENTRIES, seedLeasedFlat, TENANT } from './support/seed'

const THIRD_PARTY_PAYMENT = entry('2026-12-01', '400.00', {
  debtorName: 'Greta Nissen',
  debtorAccount: { iban: 'DE02100100100006820101' },
  remittanceInformationUnstructured: 'Danke',
})

test.beforeEach(async ({ page, owner }) => {
  await seedLeasedFlat(owner, [...RENT_ENTRIES, THIRD_PARTY_PAYMENT])
  await page.goto('rent')
  await clickButton(getCard(page, TENANT), new RegExp(`^${TENANT}`))
})

test('marking rent as paid can be undone', async ({ page }) => {
  await clickButton(page, 'Mark as paid')
  await expect(getCard(page, TENANT)).toContainText(/Paid.*Marked as paid by you/)
  await clickButton(getCard(page, TENANT), 'Undo')
  await expect(getCard(page, TENANT)).toContainText('Expected')
})

test('a linked third-party payment counts as rent', async ({ page }) => {
  await clickButton(page, 'Link transaction')
  await clickButton(page, /Greta Nissen/)
  await expect(getCard(page, TENANT)).toContainText(/€400\.00 of €950\.00.*Partial.*Linked by you/)
  await openTab(page, 'Portfolio')
  await expectAmounts(getCard(page, 'Flat A'), { Net: 40_000 })
})
