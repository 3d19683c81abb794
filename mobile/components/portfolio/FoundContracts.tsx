import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, IconTile, Text, Touchable } from '@/components'
import { useCramped, useRoomForIcon } from '@/hooks/useCramped'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius, space, useTheme } from '@/theme'

interface FoundContractsProps {
  found: number
  /** Proposed changes to saved contracts, which wait in the same inbox. */
  changes?: number
}

export const FoundContracts = ({ found, changes = 0 }: FoundContractsProps): ReactNode => {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const withAction = !useCramped(370)
  const withIcon = useRoomForIcon()
  return found + changes > 0 && (
    <Touchable
      ink="primary"
      onPress={() => navigation.navigate('Detections')}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      {withIcon && <IconTile icon="text-box-search-outline" solid />}
      <View style={layout.fill}>
        <Text variant="titleMedium">{t(found > 0 ? 'portfolio.found.title' : 'portfolio.found.changes', { count: found || changes })}</Text>
        <Text variant="bodySmall" muted>{t('portfolio.found.detail')}</Text>
      </View>
      <View style={styles.action}>
        {withAction && <Text variant="titleSmall" color="primary">{t('portfolio.found.review')}</Text>}
        <Icon name="chevron-right" color="primary" />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg, paddingRight: 10, borderRadius: radius.card },
  action: { flexDirection: 'row', alignItems: 'center' },
})
