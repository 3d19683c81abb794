import { expect, type Page } from '@playwright/test'
import { clickButton } from './actions'
import type { Owner } from './owner'
import { waitForPendingRequests } from './requests'

/** Loads the ids that the routes in `SCREENS` need, from an owner with an accepted lease, an accepted loan and an open detection. */
export const loadRouteParams = async (owner: Owner) => {
  const month = (await owner.get('/info')).today.slice(0, 7)
  const [[connection], [instalment], contracts, [rentPeriod]] = await Promise.all(
    ['/connections', '/transactions?category=principal', '/contracts', `/rent-periods?month=${month}`].map((path) => owner.list(path)),
  )
  return {
    month,
    connectionId: connection.id,
    propertyId: rentPeriod.propertyId,
    transactionId: instalment.id,
    leaseId: rentPeriod.contractId,
    loanId: contracts.find(({ type }) => type === 'loan').id,
    rentPeriodId: rentPeriod.id,
  }
}

export type RouteParams = Awaited<ReturnType<typeof loadRouteParams>>

export interface ScreenCase {
  /** The file name in `mobile/screens`, without `Screen.tsx`. */
  screen: string
  variant?: string
  session?: 'signedOut' | 'onboarding' | 'empty' | 'seeded'
  path: string | ((params: RouteParams) => string)
  /** A request path to abort, for a screen that navigates away once that request succeeds. */
  abortedPath?: string
  /** Interactions after the page has loaded. They must work in both languages. */
  prepare?: (page: Page) => Promise<unknown>
}

const selectTab = (index: number) => (page: Page) => page.getByRole('tab').nth(index).click()

const skipSteps = (stepCount: number) => async (page: Page) => {
  for (let step = 1; step <= stepCount; step += 1) {
    await clickButton(page, /^(Skip|Später)$/)
    await expect(page.getByRole('heading').first()).toContainText(` ${step + 1} `)
  }
}

export const SCREENS: ScreenCase[] = [
  { screen: 'Welcome', session: 'signedOut', path: 'welcome' },
  { screen: 'SignUp', session: 'signedOut', path: 'sign-up' },
  { screen: 'ForgotPassword', session: 'signedOut', path: 'forgot-password' },
  { screen: 'Privacy', session: 'signedOut', path: 'privacy' },
  { screen: 'Onboarding', variant: 'bank', session: 'onboarding', path: 'onboarding' },
  { screen: 'Onboarding', variant: 'property', session: 'onboarding', path: 'onboarding', prepare: skipSteps(1) },
  { screen: 'Onboarding', variant: 'review', session: 'onboarding', path: 'onboarding', prepare: skipSteps(2) },
  { screen: 'Portfolio', variant: 'empty', session: 'empty', path: '' },
  { screen: 'Portfolio', path: '' },
  { screen: 'Rent', path: 'rent' },
  { screen: 'Transactions', path: 'transactions' },
  { screen: 'Accounts', path: 'accounts' },
  { screen: 'Accounts', variant: 'menu', path: 'accounts', prepare: (page) => clickButton(page, /^(More actions|Weitere Aktionen)/) },
  { screen: 'ConnectBank', path: 'connect-bank' },
  { screen: 'ConsentReturn', path: 'consent?code=unused', abortedPath: '/connections/finish' },
  { screen: 'FirstSync', path: ({ connectionId }) => `first-sync/${connectionId}` },
  { screen: 'ImportStatement', path: 'import' },
  { screen: 'PropertyDetail', variant: 'cash flow', path: ({ propertyId }) => `properties/${propertyId}` },
  { screen: 'PropertyDetail', variant: 'contracts', path: ({ propertyId }) => `properties/${propertyId}`, prepare: selectTab(1) },
  { screen: 'PropertyDetail', variant: 'transactions', path: ({ propertyId }) => `properties/${propertyId}`, prepare: selectTab(2) },
  { screen: 'PropertyForm', path: ({ propertyId }) => `property-form?id=${propertyId}` },
  { screen: 'TransactionList', path: ({ month, propertyId }) => `transaction-list?month=${month}&propertyId=${propertyId}` },
  { screen: 'TransactionDetail', path: ({ transactionId }) => `transactions/${transactionId}` },
  { screen: 'TransactionForm', variant: 'validation errors', path: 'transaction-form', prepare: (page) => clickButton(page, /^(Save|Speichern)$/) },
  { screen: 'DivideTransaction', path: ({ transactionId }) => `transactions/${transactionId}/divide` },
  { screen: 'Rules', path: 'rules' },
  { screen: 'Detections', path: 'detections' },
  { screen: 'ContractForm', variant: 'lease', path: ({ leaseId }) => `contract-form?id=${leaseId}` },
  { screen: 'ContractForm', variant: 'loan', path: ({ loanId }) => `contract-form?id=${loanId}` },
  { screen: 'LeaseAccount', path: ({ leaseId }) => `leases/${leaseId}` },
  { screen: 'LinkPayment', path: ({ month, rentPeriodId }) => `rent/${month}/${rentPeriodId}/link` },
  { screen: 'Report', path: 'report' },
  { screen: 'Notifications', path: 'notifications' },
  { screen: 'ConfirmEmail', path: 'confirm-email' },
  { screen: 'Settings', path: 'settings' },
  { screen: 'Settings', variant: 'dialog', path: 'settings', prepare: (page) => clickButton(page, /^(Delete my account|Konto und Daten löschen)/) },
  { screen: 'ChangePassword', path: 'change-password' },
]

export const waitUntilLoaded = async (page: Page) => {
  await expect(page.getByRole('heading').first()).toBeVisible()
  await expect(page.getByRole('progressbar', { name: /^(Loading|Wird geladen)$/ })).toHaveCount(0)
  await waitForPendingRequests(page)
}

export const openScreen = async (page: Page, { path, abortedPath, prepare }: ScreenCase, params: RouteParams) => {
  if (abortedPath) {
    await page.route(`**${abortedPath}`, (route) => route.abort())
  }
  await page.goto(typeof path === 'string' ? path : path(params))
  await waitUntilLoaded(page)
  await prepare?.(page)
  await waitUntilLoaded(page)
}
