import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, Touchable } from '@/components'
import { useDeviceState } from '@/hooks/useDeviceState'
import { t } from '@/lang/i18n'
import { type IconName, layout, radius, space, useTheme } from '@/theme'
import type { TabParams } from './routes'

const ICONS: Record<keyof TabParams, { selected: IconName, idle: IconName }> = {
  Portfolio: { selected: 'chart-box', idle: 'chart-box-outline' },
  Rent: { selected: 'calendar-check', idle: 'calendar-check-outline' },
  Transactions: { selected: 'swap-horizontal-circle', idle: 'swap-horizontal-circle-outline' },
  Accounts: { selected: 'bank', idle: 'bank-outline' },
}

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const { colors } = useTheme()
  // Re-renders the labels when the language changes.
  useDeviceState()
  return (
    <View role="navigation" style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams
          const selected = index === state.index
          const color = selected ? 'primary' : 'onSurfaceVariant'
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
            navigation.navigate(name, route.params)
          }
          return (
            <Touchable key={route.key} role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
              <View style={[styles.indicator, { backgroundColor: selected ? colors.primaryContainer : 'transparent' }]}>
                <Icon name={ICONS[name][selected ? 'selected' : 'idle']} size={24} color={color} />
              </View>
              <Text variant={selected ? 'labelMedium' : 'bodySmall'} color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm, borderRadius: radius.card },
  indicator: { width: 64, height: 32, borderRadius: radius.card, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
})
