import type { Page } from '@playwright/test'
import { clickButton, fillFields } from './support/actions'
import { expect, test } from './support/fixtures'
import { getAlert, getButton, getCard, getHeading } from './support/locators'
import { dropNextResponse, recordRequests } from './support/requests'

const PROPERTY_FIELDS = { Name: 'Haus am Deich', City: 'Husum' }

const fillPropertyForm = async (page: Page) => {
  await page.goto('')
  await clickButton(page, 'Add a property')
  await fillFields(page, PROPERTY_FIELDS)
}

test.describe('slow server', () => {
  test('a screen shows a skeleton until its data arrives', async ({ page, standIn }) => {
    await page.goto('settings')
    await standIn.setFault('api', 'slow')
    await Promise.all([page.getByRole('progressbar', { name: 'Loading' }).waitFor(), clickButton(page, /^Rules/)])
    await expect(getHeading(page, 'No rules yet')).toBeVisible()
  })

  test('a double tap on Save creates one record', async ({ page, owner, standIn }) => {
    await fillPropertyForm(page)
    await standIn.setFault('api', 'slow')
    await getButton(page, 'Save').dblclick()
    await expect(getCard(page, PROPERTY_FIELDS.Name)).toBeVisible()
    await standIn.setFault('api', 'none')
    expect(await owner.list('/properties')).toHaveLength(1)
  })
})

test.describe('lost response', () => {
  test.beforeEach(async ({ page, allowConsoleError }) => {
    allowConsoleError(/ERR_CONNECTION_RESET/)
    await fillPropertyForm(page)
    await dropNextResponse(page, 'POST', '/properties')
    await Promise.all([getAlert(page, 'Mietfluss cannot be reached').waitFor(), clickButton(page, 'Save')])
  })

  test('saving again creates no second record', async ({ page, owner }) => {
    expect(await owner.list('/properties')).toHaveLength(1)
    await clickButton(page, 'Save')
    await expect(getCard(page, PROPERTY_FIELDS.Name)).toBeVisible()
    expect(await owner.list('/properties')).toHaveLength(1)
  })

  test('saving again after an edit updates the stored record', async ({ page, owner, allowConsoleError }) => {
    allowConsoleError(/status of 422/)
    const [{ id }] = await owner.list('/properties')
    await fillFields(page, { Name: 'Haus am Hafen', City: '' })
    await clickButton(page, 'Save')
    await expect(getCard(page, 'Haus am Hafen')).toBeVisible()
    expect(await owner.list('/properties')).toMatchObject([{ id, name: 'Haus am Hafen', city: null }])
  })
})

const FAULTS = [
  { mode: 'unreachable', consoleError: /ERR_(EMPTY_RESPONSE|CONNECTION_RESET|SOCKET_NOT_CONNECTED)/, toastText: 'Mietfluss cannot be reached' },
  { mode: 'refusing', consoleError: /status of 503/, toastText: 'try again' },
] as const

for (const { mode, consoleError, toastText } of FAULTS) {
  test.describe(`${mode} server`, () => {
    test.beforeEach(({ allowConsoleError }) => allowConsoleError(consoleError))

    test('a read is retried three times before the error state offers a retry', async ({ page, standIn }) => {
      await standIn.setFault('api', mode)
      const requests = recordRequests(page, 'GET', '/rules')
      await page.goto('rules')
      await expect(getHeading(page, 'This could not be loaded')).toBeVisible()
      await expect.poll(() => requests.length).toBe(4)

      await standIn.setFault('api', 'none')
      await clickButton(page, 'Try again')
      await expect(getHeading(page, 'No rules yet')).toBeVisible()
    })

    test('a write is not retried', async ({ page, standIn }) => {
      await fillPropertyForm(page)
      await standIn.setFault('api', mode)
      const requests = recordRequests(page, 'POST', '/properties')
      await clickButton(page, 'Save')
      await expect(getAlert(page, toastText)).toBeVisible()
      await expect(getButton(page, 'Save')).toBeEnabled()
      expect(requests).toHaveLength(1)
    })

    test('a form keeps its input after a failed save', async ({ page, standIn }) => {
      await fillPropertyForm(page)
      await standIn.setFault('api', mode)
      await Promise.all([getAlert(page, toastText).waitFor(), clickButton(page, 'Save')])

      await standIn.setFault('api', 'none')
      await clickButton(page, 'Save')
      await expect(getCard(page, PROPERTY_FIELDS.Name)).toContainText(PROPERTY_FIELDS.City)
    })
  })
}
