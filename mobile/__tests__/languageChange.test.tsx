import { screen } from '@testing-library/react-native'
import { pick } from './support/pick'
import { press, renderApp } from './support/renderApp'

const switchToGermanFromRentTab = async () => {
  const app = await renderApp('Rent', { params: { month: '2026-10' } })
  await press(/Settings/)
  await pick('Language', 'Deutsch')
  await press('Zurück')
  return app
}

it('keeps the selected tab and its params', async () => {
  const app = await switchToGermanFromRentTab()
  expect(app.currentRoute()).toMatchObject({ name: 'Rent', params: { month: '2026-10' } })
})

it('translates the tab bar', async () => {
  await switchToGermanFromRentTab()
  expect(screen.getByRole('tab', { name: 'Konten' })).toBeOnTheScreen()
})

it('translates the selected tab', async () => {
  await switchToGermanFromRentTab()
  expect(screen.getByText('Eingegangen')).toBeOnTheScreen()
})
