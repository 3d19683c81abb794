import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCramped } from '@/hooks/useCramped'
import { radius, size, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import type { Option } from './pickers/types'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SegmentsProps<Value extends string> {
  /** What a screen reader says. */
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Unlike Paper's segments, these are as wide as their labels need, and go below each other with large text. */
export const Segments = <Value extends string>({ label, options, value: chosen, onChange }: SegmentsProps<Value>): ReactNode => {
  const { colors } = useTheme()
  const frame = { borderColor: colors.outline, backgroundColor: colors.outline }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.frame, frame, !useCramped(300) && styles.sideBySide]}>
      {options.map(({ value, label: name }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => value === chosen || onChange(value)}
          style={[styles.segment, { backgroundColor: value === chosen ? colors.primaryContainer : colors.surface }]}
        >
          {value === chosen && <Icon name="check" size={18} color="primary" />}
          <Text variant="titleSmall" color={value === chosen ? 'primary' : 'onSurface'}>{name}</Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 1, borderWidth: 1, borderRadius: radius.control, overflow: 'hidden', marginBottom: space.xs },
  sideBySide: { flexDirection: 'row' },
  segment: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs, minHeight: size.touch, paddingHorizontal: space.sm },
})
