import { act, screen } from '@testing-library/react-native'
import { authenticateAsync } from 'expo-local-authentication'
import { AppState, Platform } from 'react-native'
import { changeDeviceState, deviceState } from '@/services/deviceState'
import { prepareDevice, press, renderApp, settle, startApp } from './support/renderApp'

const emitAppStates = async (...states: string[]) => {
  for (const state of states) {
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)))
    await settle()
  }
}

describe('the app lock', () => {
  it('locks when the app is left, and asks once on coming back', async () => {
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true }).mockResolvedValueOnce({ success: false })
    await renderApp('Settings')
    await press(/App lock/, 'switch')
    await emitAppStates('inactive', 'background', 'active', 'inactive', 'active')
    expect(screen.getByText('Mietfluss is locked')).toBeOnTheScreen()
    expect(authenticateAsync).toHaveBeenCalledTimes(2)

    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true })
    await press('Unlock')
    expect(screen.queryByText('Mietfluss is locked')).not.toBeOnTheScreen()
  })

  it('is closed after a cold start', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false })
    await prepareDevice()
    await changeDeviceState({ appLock: true })
    await startApp()
    expect(screen.getByText('Mietfluss is locked')).toBeOnTheScreen()
  })
})

describe('unlocking after an authentication error', () => {
  const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled'
  const NO_BIOMETRICS_ERROR = Platform.OS === 'ios' ? 'not_enrolled' : 'not_available'

  const unlockWithError = async (error: string) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' })
    await prepareDevice()
    await changeDeviceState({ appLock: true })
    await startApp()
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error })
    await press('Unlock')
  }

  it('unlocks if the device has no passcode', async () => {
    await unlockWithError(NO_PASSCODE_ERROR)
    expect(screen.queryByText('Mietfluss is locked')).not.toBeOnTheScreen()
  })

  it('disables the lock with a message if the device has no passcode', async () => {
    await unlockWithError(NO_PASSCODE_ERROR)
    expect(deviceState().appLock).toBe(false)
    expect(screen.getByText(/The app lock is off/)).toBeOnTheScreen()
  })

  it.each(['lockout', NO_BIOMETRICS_ERROR])('stays locked after %s', async (error) => {
    await unlockWithError(error)
    expect(screen.getByText('Mietfluss is locked')).toBeOnTheScreen()
  })
})
