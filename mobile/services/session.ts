import type { Session, User } from '@mietfluss/types'
import { Platform } from 'react-native'
import { changeDeviceState, deviceState, loadDeviceState, wipeDeviceState } from './deviceState'
import { keychain } from './keychain'
import { wipeCache } from './queryClient'

export type Tokens = Omit<Session, 'user'>

const KEY = 'mietfluss.tokens'

export const readTokens = async (): Promise<Tokens | null> => JSON.parse((await keychain.getItem(KEY)) ?? 'null')

export const storeTokens = ({ accessToken, refreshToken }: Tokens): Promise<void> =>
  keychain.setItem(KEY, JSON.stringify({ accessToken, refreshToken }))

export const startSession = async (session: Session): Promise<void> => {
  if (deviceState().user?.id !== session.user.id) {
    await wipeCache()
  }
  await storeTokens(session)
  await changeDeviceState({ user: session.user })
}

/** Keeps the profile up to date. An answer that arrives after its owner has signed out is dropped. */
export const rememberUser = async (user: User): Promise<void> => {
  if (deviceState().user?.id === user.id) {
    await changeDeviceState({ user })
  }
}

/** Leaves nothing of the owner on the device, which leads back to Welcome. */
export const endSession = async (): Promise<void> => {
  await Promise.all([wipeDeviceState(), keychain.removeItem(KEY)])
  await wipeCache()
}

/** A browser's tabs share one session, so a tab starts afresh when another signs in or out. */
const followOtherTab = async (): Promise<void> => {
  const ownerId = deviceState().user?.id
  await loadDeviceState()
  if (deviceState().user?.id !== ownerId) {
    await wipeCache()
    window.location.reload()
  }
}

/** Anything less than a whole session is wiped: iOS keeps the keychain when an app is deleted, and leaves it out of a backup. */
export const restoreSession = async (): Promise<void> => {
  const [tokens] = await Promise.all([readTokens(), loadDeviceState()])
  if (!tokens || !deviceState().user) {
    await endSession()
  }
  if (Platform.OS === 'web') {
    window.addEventListener('storage', followOtherTab)
  }
}
