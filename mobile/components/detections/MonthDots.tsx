import type { Detection } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components'
import { useToday } from '@/hooks/useToday'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { radius, space, useTheme } from '@/theme'
import { monthDotsOf } from '@/utils/detections'

interface MonthDotsProps {
  detection: Detection
}

export const MonthDots = ({ detection }: MonthDotsProps): ReactNode => {
  const { colors } = useTheme()
  const dots = monthDotsOf(detection, useToday())
  const months = dots.flatMap(({ month, matched }) => (matched ? formatMonth(month, 'name') : [])).join(', ')
  return (
    <View role="img" aria-label={t('detections.matchedMonths', { months })} style={styles.months}>
      {dots.map(({ month, matched }) => (
        <View key={month} aria-hidden style={styles.month}>
          <View style={[styles.dot, matched ? { backgroundColor: colors.primary } : { borderWidth: 1, borderColor: colors.outline }]} />
          <Text variant="bodySmall" muted maxFontSizeMultiplier={1.4}>{formatMonth(month, 'letter')}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  month: { alignItems: 'center', gap: space.xs, minWidth: 14 },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
})
