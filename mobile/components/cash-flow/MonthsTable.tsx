import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Text, Touchable } from '@/components'
import { formatMoney, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { layout, radius, size, space, useTheme } from '@/theme'
import { monthInWords } from '@/utils/chart'
import { FLOWS } from '@/utils/slices'
import type { MonthsProps } from './MonthsChart'

/** The chart as text, newest month first. */
export const MonthsTable = ({ months, selected, onSelect }: MonthsProps): ReactNode => {
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label={t('common.month')}>
      {[...months].reverse().map((totals) => (
        <Touchable
          key={totals.month}
          role="radio"
          aria-checked={totals.month === selected}
          aria-label={monthInWords(totals)}
          onPress={() => onSelect(totals.month)}
          style={[styles.row, totals.month === selected && { backgroundColor: colors.primaryContainer }]}
        >
          <View style={layout.spread}>
            <Text variant="titleSmall">{formatMonth(totals.month)}</Text>
            <Amount cents={totals.netCents} signed variant="titleSmall" />
          </View>
          <View style={layout.spread}>
            {FLOWS.map((flow) => (
              <Text key={flow} variant="bodySmall" muted tabular>
                {t(`portfolio.${flow}`)} {formatMoney(totals[`${flow}Cents`], { signed: true })}
              </Text>
            ))}
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, marginHorizontal: -space.sm, padding: space.sm, borderRadius: radius.control },
})
