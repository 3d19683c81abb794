import type { RentBoard, RentStatus } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Icon, Text } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { layout, radius, space, statuses, tones, useTheme } from '@/theme'

const ORDER: RentStatus[] = ['paid', 'expected', 'partial', 'overdue']

interface RentSummaryCardProps {
  /** Absent while it loads. The card keeps its size, so that the chart below does not move under a finger. */
  board?: RentBoard
  onPress: () => void
}

export const RentSummaryCard = ({ board, onPress }: RentSummaryCardProps): ReactNode => {
  const { colors } = useTheme()
  const cramped = useCramped(350)
  // An empty board may lack bank data, so its zero counts are not shown.
  const summary = board && board.summary.expectedCents > 0 ? board.summary : undefined
  return (
    <Card dense onPress={onPress} style={styles.card}>
      <View style={styles.head}>
        <View style={[layout.spread, layout.fill]}>
          <Text variant="titleMedium">{t('portfolio.rent.title')}</Text>
          {summary && (
            <Text variant="bodySmall" muted tabular>
              {t('portfolio.rent.collected', { paid: formatMoney(summary.paidCents), expected: formatMoney(summary.expectedCents) })}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" />
      </View>
      <View style={styles.tiles}>
        {ORDER.map((status) => {
          const count = summary?.counts[status]
          const { color, tint } = tones[count ? statuses[status].tone : 'neutral']
          return (
            <View key={status} style={[styles.tile, cramped && styles.halfTile, { backgroundColor: colors[tint] }]}>
              <View style={styles.count}>
                <Icon name={statuses[status].icon} size={16} color={color} />
                <Text variant="titleLarge" color={color} tabular>{count ?? '–'}</Text>
              </View>
              <Text variant="labelMedium" color={color} align="center">{t(`common.status.${status}`)}</Text>
            </View>
          )
        })}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: 0, alignItems: 'center', paddingVertical: 7, borderRadius: radius.control },
  halfTile: { flexBasis: '40%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
})
