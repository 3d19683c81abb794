import type { User } from '@mietfluss/types'
import { useSyncExternalStore } from 'react'
import { type DeviceState, deviceState, onDeviceStateChange } from '@/services/deviceState'

export const useDeviceState = (): DeviceState => useSyncExternalStore(onDeviceStateChange, deviceState)

/** The owner, on a screen that exists only after signing in. */
export const useUser = (): User => {
  const { user } = useDeviceState()
  if (!user) {
    throw new Error('Nobody is signed in')
  }
  return user
}
