import { summariseRent } from '@mietfluss/core/rent/overview'
import { unpaidPeriod } from '@mietfluss/core/rent/period'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { page, refusal } from './support/fakeApi'
import { account, connection, lease, suggestion } from './support/landlord'
import { booking, books, cashFlowFrom, december, hardware, instalment, loan } from './support/money'
import { press, renderApp, settle } from './support/renderApp'

const pressIn = async (group: string, name: RegExp) => {
  fireEvent.press(within(screen.getByLabelText(group)).getByRole('button', { name }))
  await settle()
}

it('starts a new owner with zero totals and two ways to begin', async () => {
  const app = await renderApp('Portfolio', { answers: { getCashFlow: cashFlowFrom([]) } })
  expect(screen.getAllByText('€0.00')).toHaveLength(3)
  expect(screen.getByRole('button', { name: 'Connect a bank' })).toBeOnTheScreen()
  await press('Add a property')
  expect(app.currentRoute()?.name).toBe('PropertyForm')
})

it.each([
  [120, 'November 2026'],
  [-120, 'January 2027'],
  [20, 'December 2026'],
])('after a horizontal swipe of %d dp, the month is %s', async (translationX, expectedMonth) => {
  await renderApp('Portfolio', { answers: books })
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]))
  await settle()
  expect(screen.getByRole('combobox', { name: 'Month' })).toHaveAccessibilityValue({ text: expectedMonth })
})

it('shows no rent counts for a month without rent periods', async () => {
  await renderApp('Portfolio', { answers: { ...books, getRentBoard: { ...page([]), ...summariseRent([]), earlierOpen: [] } } })
  expect(within(screen.getByRole('button', { name: /Overdue/ })).getAllByText('–')).toHaveLength(4)
})

it('asks only for a property once a bank is connected, and shows what the bank brought', async () => {
  const app = await renderApp('Portfolio', {
    answers: { getCashFlow: cashFlowFrom([hardware]), listAccounts: page([account]), listDetections: page([suggestion('a'), suggestion('b')]) },
  })
  expect(screen.getByText('Now add your first property')).toBeOnTheScreen()
  expect(screen.getByText('1 transaction, not in the total')).toBeOnTheScreen()
  expect(screen.queryByText('Connect a bank')).toBeNull()
  await press(/2 contracts found/)
  expect(app.currentRoute()?.name).toBe('Detections')
})

it.each([
  [/^Net cash flow −€811.01/, { month: '2026-12', propertyId: 'any' }],
  [/Not assigned to a property/, { month: '2026-12', propertyId: 'none' }],
  [/1 transaction to review/, { toReview: 'true' }],
  [/Loan, not yet split/, { month: '2026-12', propertyId: 'any', flow: 'expenses', category: 'interest', splitKnown: 'false' }],
])('opens the transactions behind %s', async (name, filters) => {
  const app = await renderApp('Portfolio', { answers: books })
  await press(name)
  expect(app.callsTo('listTransactions').at(-1)?.query).toEqual({ ...filters, limit: 500 })
})

it('counts only the matching part of a split booking in a figure\'s list', async () => {
  await renderApp('Portfolio', { answers: { ...books, listTransactions: page([instalment]) } })
  await pressIn('Expenses', /Interest/)
  expect(screen.getByRole('button', { name: 'Lindwerder, −€300.00, of −€1,000.00, 3 Dec 2026, Interest, Uferzeile 8' })).toBeOnTheScreen()
  expect(screen.queryByText('Principal')).toBeNull()
})

it('opens a property\'s figure, and its rent on the Rent Board', async () => {
  const app = await renderApp('Portfolio', { answers: books })
  expect(screen.getByText('€950.00 of €1,730.00')).toBeOnTheScreen()
  await pressIn('The old house', /Income/)
  expect(app.currentRoute()?.params).toEqual({ month: '2026-12', propertyId: 'house', flow: 'income' })
  await press('Back')
  await press('Rent for The old house: 1 overdue')
  expect(app.currentRoute()).toMatchObject({ name: 'Rent', params: { month: '2026-12' } })
})

it('shows a tapped month without moving the chart, and the same months as a table', async () => {
  const year = [...december, booking('June', 50_000, { bookingDate: '2026-06-02', category: 'rent' })]
  const app = await renderApp('Portfolio', { answers: { ...books, getCashFlow: ({ query }) => cashFlowFrom(year, query.month) } })
  await press('June 2026: income €500.00, expenses €0.00, net +€500.00', 'radio')
  expect(screen.getByRole('button', { name: 'Net cash flow +€500.00' })).toBeOnTheScreen()
  expect(screen.getByText('Jan – Dec 2026')).toBeOnTheScreen()
  expect(app.callsTo('getRentBoard').at(-1)?.query.month).toBe('2026-06')
  await press('Show as a table')
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/June 2026.*Income \+€500.00/)
})

it('says what the figures leave out', async () => {
  const app = await renderApp('Portfolio', {
    answers: {
      ...books,
      getCashFlow: { ...cashFlowFrom(december), sample: true, otherCurrencies: ['CHF'] },
      listContracts: page([{ ...lease, propertyId: null }]),
      listConnections: page([{ ...connection, status: 'expiring', daysLeft: 13 }]),
    },
  })
  for (const text of [/include sample data/, /Accounts in CHF/, '1 contract without a property', 'Access to Elsterfelder Bank ends in 13 days.']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
  await press('Renew in Accounts')
  expect(app.currentRoute()?.name).toBe('Accounts')
})

it('explains rent that was booked in another month', async () => {
  const payments = [{ bookingDate: '2026-11-30', amountCents: 80_000 }, { bookingDate: '2026-12-02', amountCents: 15_000 }]
  const getRentBoard = { ...books.getRentBoard, items: [{ ...unpaidPeriod(lease, '2026-12'), payments }] }
  await renderApp('Portfolio', { answers: { ...books, getRentBoard } })
  expect(screen.getByText(/^€800.00 of this month’s rent arrived in another month/)).toBeOnTheScreen()
})

it('links to the form of a loan without an interest and principal split', async () => {
  const app = await renderApp('Portfolio', { answers: { ...books, listContracts: page([loan, { ...loan, id: 'unsplit', split: null }]) } })
  await press(/^1 loan is not split yet/)
  expect(app.currentRoute()).toMatchObject({ name: 'ContractForm', params: { id: 'unsplit' } })
})

it('shows no figure that it could not load, and tries again', async () => {
  const app = await renderApp('Portfolio', { user: { language: 'de' }, answers: { ...books, getCashFlow: refusal(429, 'Zu viele Anfragen.') } })
  expect(screen.getByText('Zu viele Anfragen.')).toBeOnTheScreen()
  expect(screen.queryByText(/€/)).toBeNull()
  app.answers.getCashFlow = books.getCashFlow
  await press('Erneut versuchen')
  expect(screen.getByRole('button', { name: /^Netto-Cashflow −811,01/ })).toBeOnTheScreen()
})
