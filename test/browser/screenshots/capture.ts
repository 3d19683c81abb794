import type { Page } from '@playwright/test'
import { selectOption } from '../support/actions'
import { createLedgerOwner } from '../support/ledger'
import { openScreen, SCREENS, waitUntilLoaded } from '../support/screens'
import { showcaseTest } from '../support/showcase'

const OUTPUT_DIRECTORY = 'docs/screenshots'

const SCREEN_BY_FILE_NAME = {
  'portfolio.png': 'Portfolio',
  'transaction.png': 'TransactionDetail',
  'rent-board.png': 'Rent',
  'accounts.png': 'Accounts',
  'property.png': 'PropertyDetail',
}

const saveScreenshot = async (page: Page, fileName: string) => {
  await waitUntilLoaded(page)
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, animations: 'disabled' })
}

for (const [fileName, screenName] of Object.entries(SCREEN_BY_FILE_NAME)) {
  showcaseTest(fileName, async ({ page, showcase }) => {
    const screenCase = SCREENS.find(({ screen, session = 'seeded' }) => screen === screenName && session === 'seeded')
    await openScreen(page, screenCase, showcase.routeParams)
    await saveScreenshot(page, fileName)
  })
}

showcaseTest('transactions.png', async ({ page }) => {
  await page.goto('transactions')
  await selectOption(page, 'Property', 'All properties')
  await saveScreenshot(page, 'transactions.png')
})

showcaseTest.describe('dark theme in German', () => {
  showcaseTest.use({ colorScheme: 'dark', language: 'de' })

  showcaseTest('portfolio-dark-de.png', async ({ page }) => {
    await page.goto('')
    await saveScreenshot(page, 'portfolio-dark-de.png')
  })
})

showcaseTest.describe('before any detection is accepted', () => {
  showcaseTest.use({ owner: async ({ standIn }, use) => use(await createLedgerOwner(standIn, 'showcase')) })

  showcaseTest('detections.png', async ({ page }) => {
    await page.goto('detections')
    await saveScreenshot(page, 'detections.png')
  })
})
