import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

/** Tells the query cache when the phone has a network, and when the app is in front. */
export const watchConnectivity = (): void => {
  // Left on, NetInfo would call a server of Google's every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  onlineManager.setEventListener((setOnline) => NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)))
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
}
