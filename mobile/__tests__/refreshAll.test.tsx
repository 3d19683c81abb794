import { act, screen } from '@testing-library/react-native'
import { refreshAll } from '@/services/queryClient'
import { page } from './support/fakeApi'
import { connection } from './support/landlord'
import { books, water } from './support/money'
import { renderApp, settle } from './support/renderApp'

const RESPONSE_DELAY_MS = 2000

const delayResponse = (response: object) => () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response))

it('restarts a first fetch that began before the change', async () => {
  const app = await renderApp('Transactions', { answers: { ...books, listTransactions: delayResponse(page([])) } })
  app.answers.listTransactions = page([water])
  act(() => void refreshAll())
  await settle(RESPONSE_DELAY_MS)
  expect(screen.getByText(water.counterparty)).toBeOnTheScreen()
})

it('does not interrupt the request that finishes a consent', async () => {
  const app = await renderApp('ConsentReturn', {
    params: { code: 'code' },
    answers: { finishConsent: delayResponse({ ...connection, lastSyncAt: null }) },
  })
  act(() => void refreshAll())
  await settle(RESPONSE_DELAY_MS)
  expect(app.callsTo('finishConsent')).toHaveLength(1)
  expect(app.currentRoute()?.name).toBe('FirstSync')
})
