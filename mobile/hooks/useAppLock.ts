import { useCallback, useEffect, useRef, useState } from 'react'
import { AppState, Keyboard } from 'react-native'
import { t } from '@/lang/i18n'
import { authenticateOwner } from '@/services/biometrics'
import { changeDeviceState, deviceState } from '@/services/deviceState'
import { toast } from '@/utils/toast'

interface AppLock {
  locked: boolean
  /** Also true while the app is only behind something, such as the app switcher. */
  covered: boolean
  unlock: () => Promise<void>
}

/** Resolves to true if the app may unlock. Removing the device passcode requires that passcode, so it counts as authentication. */
const authoriseUnlock = async (): Promise<boolean> => {
  const outcome = await authenticateOwner()
  if (outcome === 'noPasscode') {
    await changeDeviceState({ appLock: false })
    toast.info(t('settings.lock.disabled'))
    return true
  }
  return outcome === 'authenticated'
}

/** With the lock turned on, the app starts locked and locks whenever it is left. Coming back asks the phone once. */
export const useAppLock = (): AppLock => {
  const [locked, setLocked] = useState(deviceState().appLock)
  const [behind, setBehind] = useState(false)
  const asking = useRef(false)

  const unlock = useCallback((): Promise<void> => {
    asking.current = true
    return authoriseUnlock().then((isAuthorised) => setLocked(!isAuthorised)).finally(() => {
      asking.current = false
    })
  }, [])

  useEffect(() => {
    let left = deviceState().appLock
    const follow = (state: string): void => {
      // The phone's own prompt puts the app behind it, which is not leaving.
      const watched = deviceState().appLock && !asking.current
      setBehind(watched && state !== 'active')
      if (watched && state === 'background') {
        left = true
        Keyboard.dismiss()
        setLocked(true)
      } else if (left && state === 'active') {
        left = false
        void unlock()
      }
    }
    follow(AppState.currentState)
    const subscription = AppState.addEventListener('change', follow)
    return () => subscription.remove()
  }, [unlock])

  return { locked, covered: locked || behind, unlock }
}
