import type { User } from '@mietfluss/types'
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '@/App'
import { Providers } from '@/context/Providers'
import { useDeviceState } from '@/hooks/useDeviceState'
import type { StackParams, TabParams } from '@/navigation/routes'
import { homeOf, Screens } from '@/navigation/Screens'
import { WhileSignedIn } from '@/navigation/WhileSignedIn'
import { queryClient } from '@/services/queryClient'
import { endSession, startSession } from '@/services/session'
import { type Answers, fakeApi, owner } from './fakeApi'

const TABS = ['Portfolio', 'Rent', 'Transactions', 'Accounts']

interface Setting {
  params?: object
  answers?: Answers
  /** Changes to the signed-in owner, or null for nobody. */
  user?: Partial<User> | null
}

/** Lets requests, debounces and animations run. */
export const settle = async (ms = 500) => {
  for (let round = 0; round < 5; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(ms / 5))
  }
}

export const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }))
  await settle()
}

export const type = (label: string, text: string) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

export const setOnline = (online: boolean) => act(async () => onlineManager.setOnline(online))

/** A fresh device with a fake API behind it. */
export const prepareDevice = async ({ answers, user: changes = {} }: Setting = {}) => {
  const user = changes && { ...owner, ...changes }
  onlineManager.setOnline(true)
  queryClient.clear()
  await endSession()
  if (user) {
    await startSession({ accessToken: 'access', refreshToken: 'refresh', user: { ...user } })
  }
  return { user, ...fakeApi({ ...(user && { getUser: () => ({ ...user }), changeUser: ({ body }) => ({ ...Object.assign(user, body) }) }), ...answers }) }
}

/** Starts the app as a phone does, from what is stored on the device. */
export const startApp = async () => {
  queryClient.clear()
  render(<App />)
  await settle()
}

const Background = () => useDeviceState().user && <WhileSignedIn />

/** Opens a screen in the whole app, and waits until it has loaded. */
export const renderApp = async (name: keyof StackParams | keyof TabParams, setting: Setting = {}) => {
  const { user, ...api } = await prepareDevice(setting)
  const navigation = createNavigationContainerRef<StackParams>()
  const route = { name, params: setting.params }
  const stack = name === homeOf(user) ? [route] : [{ name: homeOf(user) }, route]
  render(
    <Providers>
      <NavigationContainer ref={navigation} initialState={{ routes: TABS.includes(name) ? [{ name: 'Tabs', state: { routes: [route] } }] : stack }}>
        <Screens />
        <Background />
      </NavigationContainer>
    </Providers>,
  )
  await settle()
  return { ...api, navigation, currentRoute: () => navigation.getCurrentRoute() }
}
