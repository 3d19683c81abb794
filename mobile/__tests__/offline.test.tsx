import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { cacheStorage } from '@/services/cacheStorage'
import { wipeDeviceState } from '@/services/deviceState'
import { keychain } from '@/services/keychain'
import { refreshAll } from '@/services/queryClient'
import { readTokens, rememberUser } from '@/services/session'
import { inbox, missingRent } from './support/alerts'
import { noAnswer, owner } from './support/fakeApi'
import { press, renderApp, setOnline, settle, startApp } from './support/renderApp'

const answers = { listAlerts: inbox(missingRent), signOut: { ok: true }, deleteUser: { ok: true } }

const stored = async () => {
  await settle(3000)
  return JSON.stringify([await cacheStorage.getItem('mietfluss.cache'), await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), await readTokens()])
}

it('shows the last data after a cold start without a network, and blocks edits', async () => {
  const app = await renderApp('Notifications', { answers })
  await settle(3000)
  screen.unmount()
  app.answers.listAlerts = noAnswer
  await setOnline(false)

  await startApp()
  await press('Notifications, 1 unread')
  expect(screen.getByText(missingRent.message)).toBeOnTheScreen()
  expect(screen.getByText(/Read-only data from today, 10:24/)).toBeOnTheScreen()
  await press('Mark all read')
  expect(screen.getByText('You’re offline. Changes need a connection.')).toBeOnTheScreen()

  app.answers.listAlerts = inbox()
  await setOnline(true)
  await settle()
  expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen()
  expect(app.callsTo('changeAlerts')).toEqual([])
})

it('keeps the data and offers a retry when the server cannot be reached', async () => {
  const app = await renderApp('Notifications', { answers })
  app.answers.listAlerts = noAnswer
  act(() => void refreshAll())
  await settle(4000)
  expect(screen.getByText(missingRent.message)).toBeOnTheScreen()
  expect(screen.getByText(/Mietfluss cannot be reached/)).toBeOnTheScreen()
  expect(await stored()).toContain('Brandhoff')
})

it.each([
  ['signing out', ['Sign out']],
  ['deleting the account', [/Delete my account/, 'Delete everything']],
])('leaves nothing of the owner on the device after %s', async (_, buttons) => {
  const app = await renderApp('Settings', { answers })
  expect(await stored()).toMatch(/Brandhoff.*vosskamp.*refresh/)
  for (const button of buttons) {
    await press(button)
  }
  expect(app.currentRoute()?.name).toBe('Welcome')
  expect(await stored()).not.toMatch(/Brandhoff|vosskamp|refresh/)
})

it('wipes a cache that has outlived its session at the next start', async () => {
  await renderApp('Notifications', { answers })
  expect(await stored()).toContain('Brandhoff')
  screen.unmount()
  await Promise.all([wipeDeviceState(), keychain.removeItem('mietfluss.tokens')])
  await startApp()
  expect(await stored()).not.toContain('Brandhoff')
})

it('does not fall back to an older profile after a restart', async () => {
  const app = await renderApp('Onboarding', { user: { onboarded: false } })
  await settle(3000)
  screen.unmount()
  await rememberUser(owner)
  app.answers.getUser = noAnswer
  await startApp()
  await settle(4000)
  expect(screen.getByRole('tab', { name: 'Portfolio' })).toBeOnTheScreen()
})
