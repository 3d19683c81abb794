import { Picker } from '@react-native-picker/picker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { saveFile } from '@/services/saveFile'
import { refusal, serverInfo } from './support/fakeApi'
import { press, renderApp, settle, type } from './support/renderApp'

it('changes the name, and with it the avatar', async () => {
  await renderApp('Settings')
  await press(/Member since June 2026/)
  await type('Name (optional)', 'Özlem Yıldız')
  await press('Save')
  expect(screen.getByText('Özlem Yıldız')).toBeOnTheScreen()
  expect(screen.getAllByText('ÖY', { includeHiddenElements: true })).not.toEqual([])
})

it('changes the language at once', async () => {
  const app = await renderApp('Settings')
  await press('Language', 'combobox')
  fireEvent(screen.UNSAFE_getAllByType(Picker).at(-1), 'valueChange', 'de')
  screen.queryAllByRole('button', { name: 'Done' }).forEach((button) => fireEvent.press(button))
  await settle()
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen()
  expect(app.callsTo('listAlerts').at(-1)?.headers['Accept-Language']).toBe('de')
})

it('mentions Sign in with Apple after account deletion, on iOS only', async () => {
  await renderApp('Settings', { answers: { deleteUser: { ok: true } } })
  await press(/Delete my account/)
  await press('Delete everything')
  expect(screen.queryAllByText(/If you signed in with Apple/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0)
})

it('exports the data as a file', async () => {
  const bytes = new ArrayBuffer(2)
  await renderApp('Settings', { answers: { exportData: bytes } })
  await press(/Export my data/)
  expect(saveFile).toHaveBeenCalledWith('mietfluss-2026-12-10.json', { mimeType: 'application/json', bytes })
})

it('deletes the account only after a question, stays if that fails, and confirms when it is done', async () => {
  const app = await renderApp('Settings', { answers: { deleteUser: refusal(503) } })
  await press(/Delete my account/)
  await press('Cancel')
  expect(app.callsTo('deleteUser')).toEqual([])

  await press(/Delete my account/)
  await press('Delete everything')
  expect(app.currentRoute()?.name).toBe('Settings')

  app.answers.deleteUser = { ok: true }
  await press(/Delete my account/)
  await press('Delete everything')
  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen()
})

it('asks before a typed password is lost, but not once it is saved', async () => {
  const app = await renderApp('ChangePassword', { answers: { changePassword: { ok: true } } })
  await type('Current password', 'the old password')
  await press('Back')
  await press('Keep editing')
  await type('New password', 'the new password')
  await press('Save password')
  expect(app.callsTo('changePassword')[0]?.body).toEqual({ currentPassword: 'the old password', password: 'the new password' })
  expect(app.currentRoute()?.name).toBe('Portfolio')
})

it('lets an owner without a password set one by a mailed code', async () => {
  const app = await renderApp('ChangePassword', { user: { hasPassword: false }, answers: { forgotPassword: { ok: true } } })
  await press('Send code')
  expect(app.callsTo('forgotPassword')[0]?.body).toEqual({ email: 'hanna.vosskamp@example.com' })
  expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen()
})

it('names the operator on the privacy page, also before signing in', async () => {
  const operator = { name: 'Mietfluss GmbH', address: 'Uferzeile 8, Dresden', email: 'privacy@example.com' }
  await renderApp('Privacy', { user: null, answers: { serverInfo: { ...serverInfo, operator } } })
  Object.values(operator).forEach((detail) => expect(screen.getByText(detail)).toBeOnTheScreen())
})
