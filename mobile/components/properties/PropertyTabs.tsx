import type { Property } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, Touchable } from '@/components'
import { dotted } from '@/lang/format'
import { t } from '@/lang/i18n'
import { size, space, useTheme } from '@/theme'
import { addressLine } from '@/utils/propertyWords'

const TABS = ['cashFlow', 'contracts', 'transactions'] as const
export type PropertyTab = (typeof TABS)[number]

/** This stays on the screen, so it must leave room for the page when text is large. */
const MAX_TEXT_SCALE = 1.3

interface PropertyTabsProps {
  property: Property
  tab: PropertyTab
  onTab: (tab: PropertyTab) => void
}

/** The blue band below a property's name: its address and units, and the three tabs. */
export const PropertyTabs = ({ property, tab, onTab }: PropertyTabsProps): ReactNode => {
  const { colors } = useTheme()
  return (
    <>
      <View style={styles.facts}>
        {[addressLine(property), dotted(...property.units)].filter(Boolean).map((line, index) => (
          <Text key={index} variant="bodySmall" color="onAppBarMuted" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>{line}</Text>
        ))}
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((each) => (
          <Touchable key={each} role="tab" aria-selected={each === tab} ink="onAppBar" onPress={() => onTab(each)} style={styles.tab}>
            <Text variant="titleSmall" color={each === tab ? 'onAppBar' : 'onAppBarMuted'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {t(`properties.tabs.${each}`)}
            </Text>
            {each === tab && <View style={[styles.indicator, { backgroundColor: colors.appBarAccent }]} />}
          </Touchable>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  facts: { marginTop: -space.sm, paddingLeft: size.touch + space.sm, paddingRight: space.lg, pointerEvents: 'none' },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: '28%', minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', left: space.lg, right: space.lg, bottom: 0, height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
})
