import { summariseRent } from '@mietfluss/core/rent/overview'
import { unpaidPeriod } from '@mietfluss/core/rent/period'
import { act } from '@testing-library/react-native'
import { deferResponse } from './support/deferResponse'
import { page } from './support/fakeApi'
import { house, lease } from './support/landlord'
import { books, water } from './support/money'
import { press, renderApp, type } from './support/renderApp'

const period = unpaidPeriod(lease, '2026-12')
const manualEntry = { ...water, accountId: null }
const answers = { ...books, getTransaction: manualEntry, getRentBoard: { ...page([period]), ...summariseRent([period]), earlierOpen: [] } }
const DELETED = { ok: true }

const listRouteNames = (app) => app.navigation.getRootState().routes.map(({ name }) => name)

it.each([
  { endpoint: 'changeProperty', route: 'PropertyForm', params: { id: house.id }, buttons: ['Save'], body: house },
  { endpoint: 'deleteProperty', route: 'PropertyForm', params: { id: house.id }, buttons: [/^Delete/, 'Delete'], body: DELETED },
  { endpoint: 'changeContract', route: 'ContractForm', params: { id: lease.id }, buttons: ['Save'], body: lease },
  { endpoint: 'deleteContract', route: 'ContractForm', params: { id: lease.id }, buttons: [/^Delete/, 'Delete'], body: DELETED },
  { endpoint: 'changeTransaction', route: 'TransactionForm', params: { id: manualEntry.id }, buttons: ['Save'], body: manualEntry },
  { endpoint: 'deleteTransaction', route: 'TransactionForm', params: { id: manualEntry.id }, buttons: [/^Delete/, 'Delete'], body: DELETED },
  { endpoint: 'changeRentPeriod', route: 'LinkPayment', params: { periodId: period.id, month: period.month }, buttons: ['Mark as paid'], body: period },
] as const)('keeps an unrelated screen open when the response to $endpoint arrives late', async ({ endpoint, route, params, buttons, body }) => {
  const response = deferResponse(body)
  const app = await renderApp(route, { params, answers: { ...answers, [endpoint]: response.handler } })
  for (const button of buttons) {
    await press(button)
  }
  await press('Close')
  await act(async () => app.navigation.navigate('Rules'))
  await response.send()
  expect(app.callsTo(endpoint)).toHaveLength(1)
  expect(listRouteNames(app)).toEqual(['Tabs', 'Rules'])
})

it('closes a saved form below a screen that was opened during the save', async () => {
  const response = deferResponse(lease)
  const app = await renderApp('ContractForm', { params: { id: lease.id }, answers: { ...answers, changeContract: response.handler } })
  await type('Tenant', 'Mira Brandt')
  await press('Save')
  await act(async () => app.navigation.navigate('LeaseAccount', { contractId: lease.id }))
  await response.send()
  expect(listRouteNames(app)).toEqual(['Tabs', 'LeaseAccount'])
})
