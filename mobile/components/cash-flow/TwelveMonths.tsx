import { monthOf } from '@mietfluss/core/calendar'
import type { CashFlow } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Text } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { useToday } from '@/hooks/useToday'
import { t } from '@/lang/i18n'
import { layout, space } from '@/theme'
import { chartSpan, legendOf } from '@/utils/chart'
import { sliceName } from '@/utils/slices'
import { MonthsChart, type MonthsProps } from './MonthsChart'
import { MonthsTable } from './MonthsTable'
import { SliceIcon } from './SliceIcon'

interface TwelveMonthsProps extends Omit<MonthsProps, 'months'> {
  cashFlow: CashFlow
  /** Without a legend and with a quiet title, where the category totals follow. */
  brief?: boolean
}

export const TwelveMonths = ({ cashFlow: { month: lastMonth, months }, brief, ...selection }: TwelveMonthsProps): ReactNode => {
  const [asTable, setAsTable] = useState(false)
  const title = t(lastMonth === monthOf(useToday()) ? 'portfolio.chart.title' : 'portfolio.chart.otherTitle')
  const cramped = useCramped(380)
  const legend = brief || asTable ? [] : legendOf(months, cramped)

  return (
    <View style={styles.block}>
      <View style={layout.row}>
        <View style={[layout.spread, layout.fill]}>
          <Text role="heading" aria-level={2} variant={brief ? 'labelMedium' : 'titleMedium'} muted={brief}>{title}</Text>
          <Text variant="bodySmall" muted>{chartSpan(lastMonth)}</Text>
        </View>
        <IconButton
          label={t(asTable ? 'portfolio.chart.showChart' : 'portfolio.chart.showTable')}
          onPress={() => setAsTable(!asTable)}
          style={styles.toggle}
        >
          <Icon name={asTable ? 'chart-bar' : 'format-list-bulleted'} color="primary" />
        </IconButton>
      </View>
      {asTable ? <MonthsTable months={months} {...selection} /> : <MonthsChart months={months} {...selection} />}
      {legend.length > 0 && (
        <View style={styles.legend}>
          {legend.map((slices, index) => (
            <View key={index} style={styles.column}>
              {slices.map((slice) => (
                <View key={slice} style={styles.key}>
                  <SliceIcon slice={slice} size={16} />
                  <Text variant="bodySmall" muted style={layout.shrink}>{sliceName(slice)}</Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  toggle: { margin: -14, marginLeft: -space.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 6, marginVertical: space.xs },
  column: { flexGrow: 1, maxWidth: '100%', gap: 6 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
