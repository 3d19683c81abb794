import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Bone, Card, CardsSkeleton, Loaded, MonthPicker, RowCard, Text, Touchable } from '@/components'
import { CategoryTotals } from '@/components/cash-flow/CategoryTotals'
import { TwelveMonths } from '@/components/cash-flow/TwelveMonths'
import { ReportLink } from '@/components/report/ReportLink'
import { useTwelveMonths } from '@/hooks/useCashFlow'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, size, space } from '@/theme'

interface PropertyCashFlowProps {
  propertyId: string
  month: string
  onMonth: (month: string) => void
}

export const PropertyCashFlow = ({ propertyId, month, onMonth }: PropertyCashFlowProps): ReactNode => {
  const navigation = useNavigation()
  const { query, totals } = useTwelveMonths(month, propertyId)

  return (
    <>
      <Card style={styles.card}>
        <View style={layout.spread}>
          {totals ? (
            <Touchable onPress={() => navigation.navigate('TransactionList', { month, propertyId })} style={styles.net}>
              <Text variant="bodySmall" muted>{t('portfolio.netCashFlow')}</Text>
              <Amount cents={totals.netCents} signed variant="headlineSmall" />
            </Touchable>
          ) : <Bone width={110} height={size.touch} />}
          <MonthPicker onSurface month={month} onChange={onMonth} />
        </View>
        {query.data && <TwelveMonths brief cashFlow={query.data} selected={month} onSelect={onMonth} />}
      </Card>
      <Loaded queries={[query]} skeleton={<CardsSkeleton count={2} body={120} />}>
        {() => (totals?.count
          ? <CategoryTotals totals={totals} scope={{ month, propertyId }} />
          : <Card><Text muted align="center">{t('properties.quietMonth', { month: formatMonth(month) })}</Text></Card>)}
      </Loaded>
      <RowCard><ReportLink propertyId={propertyId} /></RowCard>
    </>
  )
}

const styles = StyleSheet.create({ card: { paddingBottom: space.md }, net: { borderRadius: space.xs } })
