import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { Toasts } from '@/components/Toasts'

const SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' })
const HIDE_EVENT = Platform.select({ ios: 'keyboardWillHide', android: 'keyboardDidHide' })
const AREA_BOTTOM = 700
const KEYBOARD_TOP = 500
const FOOTER_HEIGHT = 76

const renderWithKeyboard = async () => {
  render(<Toasts />)
  fireEvent(screen.root, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: AREA_BOTTOM } } })
  await act(async () => DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates: { screenY: KEYBOARD_TOP, height: 276 } }))
}

it('shows toasts above the keyboard and the footer', async () => {
  await renderWithKeyboard()
  expect(screen.root).toHaveStyle({ paddingBottom: AREA_BOTTOM - KEYBOARD_TOP + FOOTER_HEIGHT })
})

it('moves toasts back down when the keyboard closes', async () => {
  await renderWithKeyboard()
  await act(async () => DeviceEventEmitter.emit(HIDE_EVENT, {}))
  expect(screen.root).toHaveStyle({ paddingBottom: 0 })
})
