import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePropertyOptions } from '@/hooks/usePropertyOptions'
import { t } from '@/lang/i18n'
import { type ColorName, type IconName, layout, radius, size, slopFor, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { labelOf } from './pickers/OptionList'
import { OptionPicker } from './pickers/OptionPicker'
import type { OptionPickerProps, OptionValue } from './pickers/types'
import { Text } from './Text'
import { Touchable } from './Touchable'

const LOOKS = {
  filled: { ink: 'onSurface', fill: 'surfaceVariant', border: 'surfaceVariant' },
  outlined: { ink: 'onSurface', fill: 'surface', border: 'outlineVariant' },
  selected: { ink: 'primary', fill: 'primaryContainer', border: 'primaryContainer' },
  onAppBar: { ink: 'onAppBar', fill: 'appBarInset', border: 'appBarInset' },
} satisfies Record<string, Record<string, ColorName>>

interface PillPickerProps<Value extends OptionValue> extends Omit<OptionPickerProps<Value>, 'children'> {
  /** In place of the chosen option's label. */
  text?: string
  icon?: IconName
  look?: keyof typeof LOOKS
}

/** A pill that opens a picker. As a filter it is `outlined`, and `selected` while it filters. */
export const PillPicker = <Value extends OptionValue>({ text, icon, look = 'filled', style, ...picker }: PillPickerProps<Value>): ReactNode => {
  const { colors } = useTheme()
  const { ink, fill, border } = LOOKS[look]
  return (
    <OptionPicker
      hitSlop={slopFor(size.filter)}
      style={[styles.pill, styles.picker, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...picker}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text aria-hidden variant="labelMedium" color={ink} numberOfLines={1} style={layout.shrink}>{text ?? labelOf(picker) ?? picker.label}</Text>
      <View style={styles.caret}><Icon name="menu-down" size={18} color={ink} /></View>
    </OptionPicker>
  )
}

interface TogglePillProps {
  label: string
  selected: boolean
  onPress: () => unknown
}

export const TogglePill = ({ label, selected, onPress }: TogglePillProps): ReactNode => {
  const { colors } = useTheme()
  const { ink, fill, border } = LOOKS[selected ? 'selected' : 'outlined']
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      hitSlop={slopFor(size.filter)}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {selected && <Icon name="check" size={16} color={ink} />}
      <Text variant="labelMedium" color={ink}>{label}</Text>
    </Touchable>
  )
}

interface PropertyPillProps extends Pick<OptionPickerProps<string | null>, 'value' | 'onChange'> {
  /** Tells a screen reader whose property this is. */
  label?: string
}

export const PropertyPill = ({ label = t('common.property'), ...picker }: PropertyPillProps): ReactNode =>
  <PillPicker label={label} icon="home-outline" options={usePropertyOptions()} {...picker} />

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.filter,
    paddingLeft: 10,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  caret: { marginLeft: -space.xs },
  picker: { flexShrink: 1, maxWidth: '100%', paddingRight: space.xs },
})
