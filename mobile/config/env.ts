import Constants from 'expo-constants'
import { Platform } from 'react-native'

export const APP_VERSION = Constants.expoConfig?.version ?? ''
export const APP_ID = Platform.OS === 'ios' ? Constants.expoConfig?.ios?.bundleIdentifier : Constants.expoConfig?.android?.package

/** The backend's address. The web build is served by its backend; a release on a phone never sends a token in the clear. */
export const apiUrl = (): string => {
  if (Platform.OS === 'web') {
    return window.location.origin
  }
  const url = process.env.EXPO_PUBLIC_API_URL ?? ''
  if (!(__DEV__ ? /^https?:\/\//i : /^https:\/\//i).test(url)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https address of the backend.')
  }
  return url
}
