import type { CashFlow } from '@mietfluss/types'
import { memo, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { BarChart, type stackDataItem } from 'react-native-gifted-charts'
import { space, useTheme } from '@/theme'
import { axisLabel, scaleOf } from '@/utils/chart'
import { amountsOf, FLOWS } from '@/utils/slices'
import { useSliceColors } from './SliceIcon'

const PLOT_HEIGHT = 180
const BAR_SHARE = 14 / 24
const ROUND_ENDS = {
  income: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  expenses: { borderBottomLeftRadius: 4, borderBottomRightRadius: 4 },
}
/** The library draws a button of its own around the bars, which the Tab key must not stop at. */
const UNREACHABLE = Platform.OS === 'web' ? { inert: true } : {}

interface StackedBarsProps {
  months: CashFlow['months']
  axisWidth: number
  plotWidth: number
}

/** Only the picture: income above the line, and expenses below. */
export const StackedBars = memo(({ months, axisWidth, plotWidth }: StackedBarsProps): ReactNode => {
  const { colors, fonts } = useTheme()
  const sliceColors = useSliceColors()
  const { stepCents, above, below } = scaleOf(months)
  const stepHeight = PLOT_HEIGHT / (above + below)
  const column = plotWidth / months.length
  const gap = column * (1 - BAR_SHARE)

  const bars = months.map((totals): stackDataItem => {
    const stacks = FLOWS.flatMap((flow) => amountsOf(totals, flow).map(({ slice, cents }, index, all) =>
      ({ value: cents, color: sliceColors[slice], ...(index === all.length - 1 && ROUND_ENDS[flow]) })))
    return { stacks: stacks.length > 0 ? stacks : [{ value: 0 }] }
  })
  // In place of `initialSpacing`, which a browser applies twice.
  const indent: stackDataItem = { stacks: [{ value: 0, barWidth: gap / 2 }], spacing: 0 }

  return (
    <View aria-hidden style={styles.picture} {...UNREACHABLE}>
      <BarChart
        stackData={[indent, ...bars]}
        width={plotWidth}
        height={above * stepHeight}
        barWidth={column - gap}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        stepHeight={stepHeight}
        stepValue={stepCents}
        noOfSections={above}
        maxValue={above * stepCents}
        noOfSectionsBelowXAxis={below}
        mostNegativeValue={-below * stepCents}
        formatYLabel={(cents) => axisLabel(Number(cents))}
        yAxisLabelWidth={axisWidth}
        yAxisLabelContainerStyle={styles.axisLabel}
        yAxisTextStyle={{ ...fonts.labelSmall, color: colors.onSurfaceVariant }}
        yAxisThickness={0}
        xAxisColor={colors.outline}
        rulesType="solid"
        rulesColor={colors.outlineVariant}
        allowFontScaling={false}
        disableScroll
        disablePress
      />
    </View>
  )
})

const styles = StyleSheet.create({
  picture: { height: PLOT_HEIGHT + 20, overflow: 'hidden', pointerEvents: 'none' },
  axisLabel: { justifyContent: 'flex-end', paddingRight: space.xs },
})
