import type { Totals } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, RowCard, Text, Touchable } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { type TransactionFilters, useNavigation } from '@/navigation/routes'
import { layout, radius, size, space } from '@/theme'
import { amountsOf, filtersForSlice, FLOWS, type SliceAmount, sliceName } from '@/utils/slices'
import { FigureLine } from './FigureLine'
import { SliceIcon, useSliceColors } from './SliceIcon'

const BAR = { width: 64, height: 8 }
const DIGIT_WIDTH = 8.5
const WIDTH_BESIDE_AMOUNT = 295

interface CategoryTotalsProps {
  totals: Totals
  /** The month and property that the totals are of. */
  scope: TransactionFilters
}

/** A card for income and one for expenses, in which every figure opens its transactions. */
export const CategoryTotals = ({ totals, scope }: CategoryTotalsProps): ReactNode => {
  const navigation = useNavigation()
  const sliceColors = useSliceColors()
  const cards = FLOWS.map((flow) => ({ flow, amounts: amountsOf(totals, flow) })).filter(({ amounts }) => amounts.length > 0)
  const largest = Math.max(0, ...cards.flatMap(({ amounts }) => amounts.map(({ cents }) => Math.abs(cents))))
  const amountWidth = formatMoney(-largest).length * DIGIT_WIDTH
  const withBars = !useCramped(WIDTH_BESIDE_AMOUNT + amountWidth)
  const open = (filters: TransactionFilters): void => navigation.navigate('TransactionList', { ...scope, ...filters })

  const figureOf = ({ slice, cents }: SliceAmount): ReactNode => (
    <View style={layout.row}>
      {withBars && (
        <View style={BAR}>
          <View style={[styles.bar, { width: (BAR.width * Math.abs(cents)) / largest, backgroundColor: sliceColors[slice] }]} />
        </View>
      )}
      <Amount cents={cents} signed variant="bodyMedium" color="onSurface" align="right" style={withBars && { minWidth: amountWidth }} />
    </View>
  )

  return cards.map(({ flow, amounts }) => (
    <RowCard key={flow} aria-label={t(`portfolio.${flow}`)}>
      <Touchable onPress={() => open({ flow })} style={[styles.row, layout.spread]}>
        <Text variant="titleMedium">{t(`portfolio.${flow}`)}</Text>
        <Amount cents={totals[`${flow}Cents`]} signed />
      </Touchable>
      <View>
        {amounts.map(({ slice, cents }) => (
          <Touchable key={slice} onPress={() => open({ flow, ...filtersForSlice(slice) })} style={[layout.row, styles.row]}>
            <SliceIcon slice={slice} />
            <FigureLine figure={figureOf({ slice, cents })} style={layout.fill}><Text>{sliceName(slice)}</Text></FigureLine>
          </Touchable>
        ))}
      </View>
    </RowCard>
  ))
}

const styles = StyleSheet.create({
  row: { alignContent: 'center', minHeight: size.touch, paddingHorizontal: space.lg, paddingVertical: space.xs },
  bar: { height: BAR.height, minWidth: BAR.height, borderRadius: radius.pill },
})
