import { ContractType } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, Touchable } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { t } from '@/lang/i18n'
import { radius, size, space, useTheme } from '@/theme'

interface TypeSwitchProps {
  value: ContractType
  onChange: (type: ContractType) => void
}

/** Unlike Paper's segments, these are as wide as their labels need, and go below each other with large text. */
export const TypeSwitch = ({ value, onChange }: TypeSwitchProps): ReactNode => {
  const { colors } = useTheme()
  const frame = { borderColor: colors.outline, backgroundColor: colors.outline }
  return (
    <View role="radiogroup" aria-label={t('contracts.type')} style={[styles.frame, frame, !useCramped(300) && styles.sideBySide]}>
      {ContractType.options.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => type === value || onChange(type)}
          style={[styles.segment, { backgroundColor: type === value ? colors.primaryContainer : colors.surface }]}
        >
          {type === value && <Icon name="check" size={18} color="primary" />}
          <Text variant="titleSmall" color={type === value ? 'primary' : 'onSurface'}>{t(`common.contractType.${type}`)}</Text>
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
