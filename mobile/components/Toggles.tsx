import type { ReactNode } from 'react'
import { Platform, StyleSheet, Switch, View } from 'react-native'
import { brand, layout, radius, size, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Row, type RowProps } from './Row'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SwitchMarkProps {
  on: boolean
}

/** iOS has a switch of this shape. Elsewhere React Native offers only the thin one of old Androids, so it is drawn. */
const SwitchMark = ({ on }: SwitchMarkProps): ReactNode => {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.untouchable}>
      {Platform.OS === 'ios' ? <Switch value={on} trackColor={{ true: colors.primary }} ios_backgroundColor={colors.outline} /> : (
        <View style={[styles.track, { backgroundColor: on ? colors.primary : colors.outline, alignItems: on ? 'flex-end' : 'flex-start' }]}>
          <View style={[styles.thumb, { backgroundColor: on ? colors.onPrimary : brand.white }]} />
        </View>
      )}
    </View>
  )
}

export interface ToggleProps {
  label: string
  detail?: string
  value: boolean
  disabled?: boolean
  onChange: (value: boolean) => unknown
}

/** A line of a `RowCard`, all of which is the switch. */
export const SwitchRow = ({ label, value, onChange, ...row }: ToggleProps & Pick<RowProps, 'icon' | 'style'>): ReactNode =>
  <Row role="switch" aria-checked={value} title={label} chevron={false} right={<SwitchMark on={value} />} onPress={() => onChange(!value)} {...row} />

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const

const markedLine = (role: keyof typeof MARKS) => ({ label, detail, value, disabled, onChange }: ToggleProps): ReactNode => (
  <Touchable role={role} aria-checked={value} disabled={disabled} onPress={() => onChange(role === 'radio' || !value)} style={styles.line}>
    <Icon name={MARKS[role][value ? 'on' : 'off']} size={24} color={value && !disabled ? 'primary' : 'outline'} />
    <View style={layout.fill}>
      <Text muted={disabled}>{label}</Text>
      {detail ? <Text variant="bodySmall" muted>{detail}</Text> : null}
    </View>
  </Touchable>
)

export const Checkbox = markedLine('checkbox')
export const Radio = markedLine('radio')

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: size.touch, paddingVertical: space.xs, borderRadius: radius.control },
})
