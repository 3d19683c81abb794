import { screen } from '@testing-library/react-native'
import { inbox, missingRent } from './support/alerts'
import { deferResponse } from './support/deferResponse'
import { refusal } from './support/fakeApi'
import { press, renderApp, setOnline } from './support/renderApp'

const ERROR_MESSAGE = 'The request is invalid.'

const openFailingScreen = () => renderApp('Notifications', { answers: { listAlerts: refusal(400, ERROR_MESSAGE) } })

describe('a screen whose query has no data', () => {
  it('shows the skeleton while the request is pending', async () => {
    await renderApp('Notifications', { answers: { listAlerts: deferResponse(inbox()).handler } })
    expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen()
  })

  it('shows the error message if the request fails', async () => {
    await openFailingScreen()
    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen()
  })

  it('shows the data after a successful retry', async () => {
    const app = await openFailingScreen()
    app.answers.listAlerts = inbox(missingRent)
    await press('Try again')
    expect(screen.getByText(missingRent.message)).toBeOnTheScreen()
  })

  it('replaces the error state with the offline state if the network is lost', async () => {
    await openFailingScreen()
    await setOnline(false)
    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen()
    expect(screen.queryByText(ERROR_MESSAGE)).toBeNull()
  })
})
