import type { Page } from '@playwright/test'
import { clickButton, fillFields, readLocalStorage } from './support/actions'
import { expect, SIGNED_OUT, test, TODAY } from './support/fixtures'
import { getCard, getField, getHeading } from './support/locators'
import { recordRequests } from './support/requests'
import { seedLeasedFlat } from './support/seed'
import { type StandIn } from './support/standIn'

test('parallel requests with an expired access token share one refresh', async ({ page, owner, setClock }) => {
  await seedLeasedFlat(owner)
  await setClock(TODAY, '12:00')
  const refreshRequests = recordRequests(page, 'POST', '/auth/refresh')
  await page.goto('')
  await expect(getCard(page, 'Flat A')).toContainText('Expected', { ignoreCase: true })
  expect(refreshRequests).toHaveLength(1)
})

test('an expired refresh token ends the session', async ({ page, setClock }) => {
  await setClock('2028-01-01')
  await page.goto('')
  await expect(getField(page, 'E-mail')).toBeVisible()
  await expect.poll(() => readLocalStorage(page)).not.toContain('Token')
})

test.describe('password reset', () => {
  test.use(SIGNED_OUT)

  const requestResetCode = async (page: Page, standIn: StandIn, email: string) => {
    const listMails = () => standIn.list(`/dev/mail?to=${email}`)
    await page.goto('')
    await clickButton(page, 'Forgot password?')
    await expect(getHeading(page, 'Forgot password?')).toBeVisible()
    await fillFields(page, { 'E-mail': email })
    await clickButton(page, 'Send code')
    await expect.poll(listMails).toHaveLength(1)
    const [mail] = await listMails()
    return mail.text.match(/\b\d{6}\b/)[0]
  }

  const submitNewPassword = async (page: Page, code: string) => {
    await fillFields(page, { 'Six-digit code': code, 'New password': 'a brand new door key' })
    await clickButton(page, 'Save password')
  }

  test('the mailed code sets a new password and signs the owner in', async ({ page, owner, standIn }) => {
    await submitNewPassword(page, await requestResetCode(page, standIn, owner.email))
    await expect(getHeading(page, 'Portfolio')).toBeVisible()
    expect(await standIn.send('POST', '/auth/login', { email: owner.email, password: 'a brand new door key' })).toMatchObject({ status: 200 })
  })

  test('a wrong code is rejected at its field', async ({ page, owner, standIn, allowConsoleError }) => {
    allowConsoleError(/status of 400.*\/auth\/reset-password/)
    const code = await requestResetCode(page, standIn, owner.email)
    await submitNewPassword(page, code === '000000' ? '111111' : '000000')
    await expect(getField(page, 'Six-digit code')).toHaveAttribute('aria-invalid', 'true')
  })
})
