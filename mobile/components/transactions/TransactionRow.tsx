import type { Property, Transaction } from '@mietfluss/types'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Chip, Divider, Icon, Text, Touchable } from '@/components'
import { FigureLine } from '@/components/cash-flow/FigureLine'
import { SliceChip } from '@/components/cash-flow/SliceIcon'
import { formatDay, formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { type TransactionFilters, useNavigation } from '@/navigation/routes'
import { layout, radius, space, useTheme } from '@/theme'
import { propertyNameOf } from '@/utils/propertyWords'
import { sliceName, slicesIn } from '@/utils/slices'
import { partyName } from '@/utils/transactionFeed'
import { filterParts, sumParts } from '@/utils/transactionParts'

interface TransactionRowProps {
  transaction: Transaction
  /** Of a split booking, only the parts that match are shown and counted. */
  filters: TransactionFilters
  properties: Property[]
  /** A day's rows together look like one card. */
  first: boolean
  last: boolean
}

export const TransactionRow = memo(({ transaction, filters, properties, first, last }: TransactionRowProps): ReactNode => {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const { id, bookingDate, amountCents, currency, splitKnown, sample } = transaction
  const parts = filterParts(transaction, filters)
  const cents = sumParts(parts)
  const slices = slicesIn({ parts, splitKnown })
  const name = partyName(transaction)
  const property = propertyNameOf(parts.map(({ propertyId }) => propertyId), properties)
  const money = (value: number): string => formatMoney(value, { signed: true, currency })
  const whole = cents !== amountCents && t('transactions.partOf', { amount: money(amountCents) })
  const toReview = transaction.toReview && !filters.toReview && t('transactions.filter.toReview')
  const spoken = [name, money(cents), whole, formatDay(bookingDate), ...slices.map(sliceName), property, toReview, sample && t('common.sample')]
  const card = { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
  const amount = (
    <>
      <Amount cents={cents} currency={currency} signed />
      {whole && <Text variant="bodySmall" muted tabular>{whole}</Text>}
    </>
  )

  return (
    <View style={[styles.frame, first ? styles.first : styles.later, last && styles.last, card]}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TransactionDetail', { id })}
        style={styles.row}
      >
        <FigureLine figure={amount}><Text variant="titleSmall" numberOfLines={2}>{name}</Text></FigureLine>
        <View style={styles.bottom}>
          {slices.map((slice, index) => <SliceChip key={index} slice={slice} />)}
          {toReview && <Chip tone="warning" label={toReview} />}
          <View style={styles.property}>
            {sample && <Icon name="flask-outline" size={14} />}
            <Text variant="bodySmall" muted numberOfLines={1} style={layout.shrink}>{property}</Text>
          </View>
        </View>
      </Touchable>
      {!last && <Divider inset />}
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.lg, borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  // As tall as a first row with its border: FlashList overlooks a difference of one pixel, which would leave a seam.
  later: { paddingTop: 1 },
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 9 },
  bottom: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  property: { flexGrow: 1, flexShrink: 1, flexBasis: 90, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
})
