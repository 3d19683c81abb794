import { dehydrate } from '@tanstack/react-query'
import { fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { persistOptions, queryClient } from '@/services/queryClient'
import { page, refusal } from './support/fakeApi'
import { connection } from './support/landlord'
import { booking, books, hardware, water } from './support/money'
import { pick } from './support/pick'
import { press, renderApp, setOnline, settle, type } from './support/renderApp'

/** One booking of −€1.00 on each page. */
const pagesOf = (count: number) => ({ query: { cursor = '1' } }) =>
  ({ items: [booking(`Page${cursor}`, -100)], nextCursor: Number(cursor) < count ? String(Number(cursor) + 1) : null })

describe('the list', () => {
  it('groups by day, with each day\'s sum', async () => {
    await renderApp('Transactions', { answers: books })
    expect(screen.getAllByText(/December$/).map(({ props }) => props.children)).toEqual(['Today, 10 December', 'Tuesday, 8 December', 'Thursday, 3 December'])
    expect(screen.getByText('−€662.40')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Oltmann, +€950.00, 3 Dec 2026, Rent, Utilities, The old house' })).toBeOnTheScreen()
    expect(screen.getByText('Loan, not yet split')).toBeOnTheScreen()
  })

  it('combines the filters with a search that waits for a pause, and clears them all', async () => {
    const app = await renderApp('Transactions', { answers: { ...books, listTransactions: ({ query }) => page(query.search ? [] : [hardware]) } })
    await pick('Month', 'November 2026')
    await pick('Property', 'No property')
    await pick('Category', 'Not categorised')
    await pick('Account', 'House account ••••\u00A04417')
    await press('To review · 1', 'checkbox')
    await type('Search name or reference', 'ro')
    await type('Search name or reference', 'roof')
    await settle()
    expect(app.callsTo('listTransactions').map(({ query }) => query).filter(({ search }) => search)).toEqual([
      { month: '2026-11', propertyId: 'none', category: 'unassigned', accountId: 'account', toReview: 'true', search: 'roof', limit: 100 },
    ])
    await press('Clear filters')
    expect(screen.getByText('Baumarkt')).toBeOnTheScreen()
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('')
  })

  it('loads older rows at its end, and offers a retry when that fails', async () => {
    const app = await renderApp('Transactions', {
      answers: { ...books, listTransactions: (call) => (call.query.cursor ? refusal(429) : pagesOf(2)(call)) },
    })
    expect(screen.getByText('Older transactions could not be loaded.')).toBeOnTheScreen()
    expect(app.callsTo('listTransactions')).toHaveLength(2)
    app.answers.listTransactions = pagesOf(2)
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0])
    await settle()
    expect(screen.getByText('Page2')).toBeOnTheScreen()
  })

  it('syncs the banks when pulled down', async () => {
    const app = await renderApp('Transactions', { answers: { ...books, listConnections: page([connection]), syncConnection: connection } })
    app.answers.listTransactions = page([booking('Dachdecker', -100)])
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
    await settle()
    expect(app.callsTo('syncConnection')).toHaveLength(1)
    expect(screen.getByText('Dachdecker')).toBeOnTheScreen()
  })

  it('opens a row offline, where saving is blocked', async () => {
    const app = await renderApp('Transactions', { answers: books })
    await setOnline(false)
    await press(/^Lindwerder/)
    expect(screen.getByText('Darlehen 70418')).toBeOnTheScreen()
    await pick('Category', 'Other')
    await press('Save')
    expect(screen.getByText('You’re offline. Changes need a connection.')).toBeOnTheScreen()
    expect([...app.callsTo('getTransaction'), ...app.callsTo('changeTransaction')]).toEqual([])
  })

  it('sums a figure over all its pages, and keeps only the first ones on the device', async () => {
    await renderApp('TransactionList', { params: { month: '2026-12', flow: 'expenses' }, answers: { ...books, listTransactions: pagesOf(7) } })
    await settle()
    expect(screen.getByText('Sum of 7 transactions')).toBeOnTheScreen()
    expect(screen.getAllByText('−€7.00')).toHaveLength(2)
    const kept = dehydrate(queryClient, persistOptions.dehydrateOptions).queries.find(({ queryKey }) => queryKey[0] === 'listTransactions')
    expect(kept?.state.data.pages).toHaveLength(5)
  })
})

describe('a payment by hand', () => {
  it('is entered with its sign', async () => {
    const app = await renderApp('TransactionForm', { params: { propertyId: 'flat' }, answers: { ...books, createTransaction: water } })
    await type('Amount', '-5')
    await press('Save')
    expect(screen.getByText('Enter an amount from €0.01 to €10,000,000.00.')).toBeOnTheScreen()
    await type('Amount', '1.234,56')
    await type('Paid to', 'Schlüsseldienst')
    await press(/This is a repair/, 'checkbox')
    await press('Save')
    expect(app.callsTo('createTransaction').map(({ body }) => body)).toEqual([{
      bookingDate: '2026-12-10', amountCents: -123_456, counterparty: 'Schlüsseldienst', remittance: null, category: 'operating_cost', propertyId: 'flat', repair: true,
    }])
  })

  it('is changed in the fields that differ, and deleted together with its page', async () => {
    const cash = { ...water, accountId: null }
    const app = await renderApp('Transactions', {
      answers: { ...books, listTransactions: page([cash]), getTransaction: cash, deleteTransaction: { ok: true } },
    })
    await press(/^Wasserwerk/)
    await press('Edit payment')
    await press('Income', 'radio')
    await press('Save')
    expect(app.callsTo('changeTransaction')[0]?.body).toEqual({ amountCents: 14_861, category: 'rent' })
    await press('Edit payment')
    await press('Delete payment')
    await press('Delete')
    expect(app.callsTo('deleteTransaction')).toHaveLength(1)
    expect(app.currentRoute()?.name).toBe('Transactions')
  })
})
