import { readdirSync } from 'node:fs'
import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { setDarkTheme } from './support/actions'
import { expect, SIGNED_OUT } from './support/fixtures'
import { createOwner } from './support/owner'
import { openScreen, SCREENS } from './support/screens'
import { showcaseTest } from './support/showcase'

// The narrowest supported phone, and the language with the longest words.
showcaseTest.use({ viewport: { width: 320, height: 1400 }, language: 'de', locale: 'de-DE' })

const findSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })))
}

/** Returns the text of each control or text element that extends past the viewport, except inside a horizontal scroll view. */
const findOverflowingTexts = (page: Page) => page.evaluate(() => {
  const isInHorizontalScrollView = (element: Element | null) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement))
  const exceedsViewport = (element: Element) => {
    const { left, right } = element.getBoundingClientRect()
    return Math.round(left) < 0 || Math.round(right) > document.documentElement.clientWidth
  }
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.childElementCount === 0 || element.hasAttribute('role'))
    .filter((element) => element.textContent && element.checkVisibility({ opacityProperty: true }))
    .filter((element) => exceedsViewport(element) && !isInHorizontalScrollView(element))
    .map((element) => element.textContent)
})

const SESSION_OPTIONS = {
  signedOut: SIGNED_OUT,
  onboarding: { owner: async ({ standIn, language }, use) => use(await createOwner(standIn, { language, onboarded: false })) },
  empty: { owner: async ({ standIn, language }, use) => use(await createOwner(standIn, { language })) },
  seeded: {},
}

showcaseTest('SCREENS covers every file in mobile/screens', () => {
  const coveredFiles = new Set(SCREENS.map(({ screen }) => `${screen}Screen.tsx`))
  expect(coveredFiles).toEqual(new Set(readdirSync('mobile/screens')))
})

for (const screenCase of SCREENS) {
  const { screen, variant, session = 'seeded', abortedPath } = screenCase

  showcaseTest.describe(variant ? `${screen} (${variant})` : screen, () => {
    showcaseTest.use(SESSION_OPTIONS[session])

    showcaseTest('is accessible at 320 px in both themes', async ({ page, showcase, allowConsoleError }) => {
      if (abortedPath) {
        allowConsoleError(new RegExp(`ERR_FAILED.*${abortedPath}`))
      }
      await openScreen(page, screenCase, showcase.routeParams)
      expect.soft(await findOverflowingTexts(page), 'horizontal overflow').toEqual([])
      expect.soft(await findSeriousViolations(page), 'light theme').toEqual([])

      await setDarkTheme(page)
      expect.soft(await findSeriousViolations(page), 'dark theme').toEqual([])
    })
  })
}
