import type { Locator } from '@playwright/test'
import { clickButton, fillFields } from './support/actions'
import { expect, test } from './support/fixtures'
import { getAlert } from './support/locators'

/** Moves `toast` over `box`, as one frame of its slide-in does, and returns whether it is the hit target at the centre of `box`. */
const isHitTargetOver = (toast: Locator, box) => toast.evaluate((element, { x, y, width, height }) => {
  element.style.transform = `translateY(${y - element.getBoundingClientRect().y}px)`
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
}, box)

test('a toast that slides in cannot intercept a tap on the tab bar', async ({ page }) => {
  await page.goto('')
  const tabBarBox = await page.getByRole('tablist').boundingBox()
  await clickButton(page, 'Add a property')
  await fillFields(page, { Name: 'Flat A' })
  const [isHitTarget] = await Promise.all([isHitTargetOver(getAlert(page, 'Saved'), tabBarBox), clickButton(page, 'Save')])
  expect(isHitTarget).toBe(false)
})
