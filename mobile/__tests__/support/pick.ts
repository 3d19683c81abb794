import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { OptionList } from '@/components/pickers/OptionList'
import { press, settle } from './renderApp'

/** Chooses an option by its label: in Android's dialog, or on the wheel of iOS. */
export const pick = async (label: string, option: string) => {
  const field = screen.getByRole('combobox', { name: label })
  await press(label, 'combobox')
  const list = (Platform.OS === 'ios' ? screen : within(field)).UNSAFE_getByType(OptionList)
  act(() => void list.props.onChange(list.props.options.find((offered) => offered.label === option).value))
  screen.queryAllByRole('button', { name: 'Done' }).forEach((done) => fireEvent.press(done))
  await settle()
}
