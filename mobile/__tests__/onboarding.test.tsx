import { screen } from '@testing-library/react-native'
import { page } from './support/fakeApi'
import { prepareDevice, press, renderApp, startApp } from './support/renderApp'

it('can be skipped step by step, and ends on Portfolio for good', async () => {
  const app = await renderApp('Onboarding', { user: { onboarded: false } })
  for (const number of [1, 2, 3]) {
    expect(screen.getByText(`Step ${number} of 3`)).toBeOnTheScreen()
    await press('Skip')
  }
  expect(app.callsTo('changeUser')).toMatchObject([{ body: { onboarded: true } }])
  expect(app.currentRoute()?.name).toBe('Portfolio')
  expect(app.navigation.canGoBack()).toBe(false)
})

it('leads to the list of banks', async () => {
  const app = await renderApp('Onboarding', { user: { onboarded: false, language: 'de' } })
  expect(screen.getByText('180 Tage gültig')).toBeOnTheScreen()
  await press('Meine Bank wählen')
  expect(app.currentRoute()?.name).toBe('ConnectBank')
})

it('goes on where it was after a restart', async () => {
  await prepareDevice({ user: { onboarded: false } })
  await startApp()
  await press('Skip')
  screen.unmount()
  await startApp()
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
})

it('adds an address that the bookings name in one tap', async () => {
  const listDetections = page([{ address: 'Ahornsteig 12' }, { address: 'Ahornsteig 12' }, { address: null }])
  const app = await renderApp('Onboarding', { user: { onboarded: false }, answers: { listDetections, answerAddress: { propertyId: 'flat', homeId: null } } })
  await press('Skip')
  expect(screen.getByText('2 contracts')).toBeOnTheScreen()
  await press(/^Add Ahornsteig 12/)
  expect(app.callsTo('answerAddress')[0]?.body).toEqual({ street: 'Ahornsteig 12', use: 'property' })
})
