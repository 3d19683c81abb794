import type { CashFlow } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, Touchable } from '@/components'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { radius, size, space, useTheme } from '@/theme'
import { axisWidthOf, monthInWords, scaleOf } from '@/utils/chart'
import { StackedBars } from './StackedBars'

const LETTER_SIZE = 20
/** The page's gutter, and the card's padding and border, on both sides. */
const AROUND_CHART = 2 * (2 * space.lg + 1)

export interface MonthsProps {
  months: CashFlow['months']
  selected: string
  onSelect: (month: string) => void
}

/** Each month's whole column is a button that also says its figures, so a month without bars can be chosen and heard too. */
export const MonthsChart = ({ months, selected, onSelect }: MonthsProps): ReactNode => {
  const { colors } = useTheme()
  const axisWidth = axisWidthOf(scaleOf(months))
  const plotWidth = Math.min(useWindowDimensions().width, size.column) - AROUND_CHART - axisWidth

  return (
    <View style={styles.chart}>
      <StackedBars months={months} axisWidth={axisWidth} plotWidth={plotWidth} />
      <View role="radiogroup" aria-label={t('portfolio.chart.picture')} style={[styles.columns, { left: axisWidth, width: plotWidth }]}>
        {months.map((totals) => {
          const chosen = totals.month === selected
          return (
            <Touchable
              key={totals.month}
              role="radio"
              aria-checked={chosen}
              aria-label={monthInWords(totals)}
              ink="primary"
              onPress={() => onSelect(totals.month)}
              style={styles.column}
            >
              <View style={[styles.letter, chosen && { backgroundColor: colors.primary }]}>
                <Text variant={chosen ? 'labelMedium' : 'labelSmall'} color={chosen ? 'onPrimary' : 'onSurfaceVariant'} allowFontScaling={false}>
                  {formatMonth(totals.month, 'letter')}
                </Text>
              </View>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { paddingBottom: LETTER_SIZE - space.xs },
  columns: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: space.xs },
  letter: {
    width: '100%',
    maxWidth: LETTER_SIZE,
    aspectRatio: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
})
