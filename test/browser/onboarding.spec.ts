import { randomUUID } from 'node:crypto'
import { playStory } from '../../dev/sandbox-bank/samples/payments'
import { PORTFOLIO } from '../../dev/sandbox-bank/samples/portfolio'
import { clickButton, fillFields, selectBank, selectOption, signUp, skipOnboarding } from './support/actions'
import { expectAmounts } from './support/amounts'
import { expect, SIGNED_OUT, test, TODAY } from './support/fixtures'
import { getCard, getField, getHeading, getText } from './support/locators'

/** The sample bank's entries. Expected amounts are computed from them without the product's categorising code. */
const [rentAccountEntries, privateAccountEntries] = PORTFOLIO.map((account) => playStory(account, '2026-12', TODAY).booked.map((entry) => ({
  month: entry.bookingDate.slice(0, 7),
  cents: Math.round(Number(entry.transactionAmount.amount) * 100),
  text: `${entry.creditorName} ${entry.remittanceInformationUnstructured}`,
})))

/** Every entry of the rent account belongs to a property, except the transfer to the private account. */
const novemberEntries = rentAccountEntries.filter(({ month, text }) => month === '2026-11' && !text.includes('Übertrag'))

const filterEntries = (pattern: RegExp, entries = novemberEntries) => entries.filter(({ text }) => pattern.test(text))
const sumCents = (entries) => entries.reduce((total, { cents }) => total + cents, 0)

/** Sums the amounts that follow `keyword` in the remittance texts of loan instalments. */
const sumLoanPart = (keyword: string, entries) => filterEntries(/Darlehen/, entries)
  .map(({ text }) => Number(text.match(`${keyword} (\\d+,\\d\\d)`)[1].replace(',', '')))
  .reduce((total, cents) => total + cents, 0)

const getExpectedExpenses = (entries) => ({
  Expenses: sumCents(entries.filter(({ cents }) => cents < 0)),
  'Maintenance fee': sumCents(filterEntries(/Hausgeld/, entries)),
  'Operating cost': sumCents(filterEntries(/Grundsteuer|Abschlag/, entries)),
  Interest: -sumLoanPart('Zinsen', entries),
  Principal: -sumLoanPart('Tilgung', entries),
})

test.use(SIGNED_OUT)

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await signUp(page, { email: `${randomUUID()}@example.com`, password: 'three tall chimneys' })
})

test('a new user completes onboarding and sees a cash flow that matches the bank data', async ({ page }) => {
  await test.step('give consent and wait for the first sync', async () => {
    await clickButton(page, 'Choose my bank')
    await selectBank(page, 'Elsterfelder Bank')
    await clickButton(page, 'Approve')
    await expect(getText(page, `${rentAccountEntries.length + privateAccountEntries.length} transactions read`)).toBeVisible()
    // Six leases (one ended), three loans and two maintenance fees.
    await expect(getText(page, '11 contracts found')).toBeVisible()
    await clickButton(page, 'Next: add a property')
  })

  await test.step('add a property', async () => {
    await clickButton(page, 'Add a property')
    await fillFields(page, { Name: 'Altbau Lindenhof', 'Street and number': 'Lindenhofstr. 12', Postcode: '04275', City: 'Leipzig' })
    await clickButton(page, 'Save')
    await clickButton(page, 'Next: review contracts')
  })

  await test.step('accept one lease through its prefilled form', async () => {
    await expect(getCard(page, 'Jonas Wendelin').getByRole('option', { selected: true })).toHaveText('Altbau Lindenhof')
    await clickButton(getCard(page, 'Jonas Wendelin'), 'Accept')
    await expect(getField(page, 'Base rent')).toHaveValue('€770.00')
    await expect(getField(page, 'Utilities')).toHaveValue('€190.00')
    await clickButton(page, 'Save')
    await clickButton(page, 'Not now')
  })

  await test.step('accept the remaining detections', async () => {
    await clickButton(page, 'Accept all 10')
    await expect(getHeading(page, 'Portfolio')).toBeVisible()
  })

  await test.step('check the portfolio totals', async () => {
    await selectOption(page, 'Month', 'November 2026')
    await expectAmounts(page, { 'Net cash flow': sumCents(novemberEntries), Income: sumCents(filterEntries(/Miete/)) })
    await expectAmounts(page, getExpectedExpenses(novemberEntries))
    await expectAmounts(getCard(page, 'Quittenweg 3'), { Net: sumCents(filterEntries(/Quittenweg/)) })
    await expectAmounts(getCard(page, 'Am Kanalbogen 7'), { Net: sumCents(filterEntries(/Kanalbogen/)) })
  })

  await test.step('check the totals of one property', async () => {
    const propertyEntries = filterEntries(/Lindenhof/)
    await clickButton(getCard(page, 'Altbau Lindenhof'), /^Altbau Lindenhof/)
    await expect(getHeading(page, 'Altbau Lindenhof')).toBeVisible()
    await expectAmounts(page, { 'Net cash flow': sumCents(propertyEntries), Rent: 77_000, Utilities: 19_000 })
    await expectAmounts(page, getExpectedExpenses(propertyEntries))
  })
})

test('skipped onboarding is not shown again after a restart', async ({ page }) => {
  await skipOnboarding(page)
  await expect(getHeading(page, 'Portfolio')).toBeVisible()

  await page.goto('/')
  await expect(getHeading(page, 'Portfolio')).toBeVisible()
})
