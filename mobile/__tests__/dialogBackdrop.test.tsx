import { fireEvent, screen } from '@testing-library/react-native'
import { press, renderApp, settle, type } from './support/renderApp'

const tapBackdrop = async () => {
  fireEvent(screen.getByTestId('dialog-backdrop'), 'responderRelease')
  await settle()
}

it('closes a confirmation', async () => {
  await renderApp('Settings')
  await press(/Delete my account/)
  await tapBackdrop()
  expect(screen.queryByText('Delete everything')).not.toBeOnTheScreen()
})

it('keeps the input of a dialog with a form', async () => {
  await renderApp('Settings')
  await press(/Member since/)
  await type('Name (optional)', 'Hanna')
  await tapBackdrop()
  expect(screen.getByDisplayValue('Hanna')).toBeOnTheScreen()
})
