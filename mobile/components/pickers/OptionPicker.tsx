import type { Picker } from '@react-native-picker/picker'
import { type ReactNode, useRef, useState } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { useTheme } from '@/theme'
import { Touchable } from '../Touchable'
import { labelOf, OptionList } from './OptionList'
import { PickerSheet } from './PickerSheet'
import type { OptionPickerProps, OptionValue } from './types'

/** Android shows its own dialog. iOS has only a wheel, which gets a sheet, and counts once "Done" is tapped. */
export const OptionPicker = <Value extends OptionValue>({ label, options, value, onChange, children, ...props }: OptionPickerProps<Value>): ReactNode => {
  const { colors } = useTheme()
  const dialog = useRef<Picker<string>>(null)
  const [wheel, setWheel] = useState<{ value: Value } | null>(null)

  const open = (): void => {
    Keyboard.dismiss()
    if (Platform.OS === 'android') {
      dialog.current?.focus()
    } else {
      setWheel({ value })
    }
  }

  return (
    <>
      <Touchable role="combobox" aria-label={label} aria-valuetext={labelOf({ options, value })} onPress={open} {...props}>
        {children}
        {Platform.OS === 'android' && (
          <View aria-hidden style={styles.unseen}>
            <OptionList ref={dialog} prompt={label} options={options} value={value} onChange={onChange} />
          </View>
        )}
      </Touchable>
      {wheel && (
        <PickerSheet title={label} onClose={() => setWheel(null)} onDone={() => wheel.value !== value && onChange(wheel.value)}>
          <OptionList options={options} value={wheel.value} onChange={(turned) => setWheel({ value: turned })} itemStyle={{ color: colors.onSurface }} />
        </PickerSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' } })
