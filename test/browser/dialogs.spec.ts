import { clickButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { getAlert, getButton } from './support/locators'
import { createOwner } from './support/owner'
import { seedLeasedFlat } from './support/seed'

// The smallest supported phone, and the language with the longest texts.
test.use({
  viewport: { width: 320, height: 568 },
  owner: async ({ standIn }, use) => use(await createOwner(standIn, { language: 'de' })),
})

test('a dialog whose content overflows keeps its confirm button visible', async ({ page, owner }) => {
  const viewportAboveKeyboard = { width: 320, height: 315 }
  await seedLeasedFlat(owner)
  const [lease] = await owner.list('/contracts')
  await page.goto(`contract-form?id=${lease.id}`)
  await clickButton(page, 'Betragsänderung eintragen')
  await page.setViewportSize(viewportAboveKeyboard)
  await expect(getButton(page, 'Übernehmen')).toBeInViewport({ ratio: 1 })
})

test('an error toast does not cover the buttons of a dialog', async ({ page, allowConsoleError }) => {
  allowConsoleError(/ERR_FAILED/)
  await page.goto('settings')
  await clickButton(page, /Dabei seit/)
  await page.route('**/account', (route) => route.abort())
  await clickButton(page, 'Speichern')

  const toast = getAlert(page, 'nicht erreichbar')
  // A trial click waits for the end of the slide-in animation.
  await toast.click({ trial: true })
  const toastBox = await toast.boundingBox()
  const buttonBox = await getButton(page, 'Abbrechen').boundingBox()
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y)
})
