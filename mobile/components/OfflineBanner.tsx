import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatInstant, localDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { queryClient } from '@/services/queryClient'
import { layout, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

/** By the phone's clock, which stamped the cache and is the only one there is while offline. */
const ageOfData = (): string => {
  const loadedAt = Math.max(0, ...queryClient.getQueryCache().findAll({ predicate: ({ meta }) => !meta?.passing }).map(({ state }) => state.dataUpdatedAt))
  return loadedAt ? t('common.offline.since', { time: formatInstant(new Date(loadedAt).toISOString(), localDay(new Date())) }) : ''
}

export const OfflineBanner = (): ReactNode => (
  <View role="status" style={{ backgroundColor: useTheme().colors.inverseSurface }}>
    <View style={[layout.column, layout.row, styles.banner]}>
      <Icon name="cloud-off-outline" size={18} color="inverseOnSurface" />
      <Text color="inverseOnSurface" style={layout.fill}>
        <Text variant="titleSmall" color="inverseOnSurface">{t('common.offline.banner')}</Text> {ageOfData()}
      </Text>
    </View>
  </View>
)

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingVertical: 10 } })
