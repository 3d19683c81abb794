import { monthOf } from '@mietfluss/core/calendar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Link, type Option, PillPicker, TogglePill } from '@/components'
import { useAccounts } from '@/hooks/useBooks'
import { useCashFlow } from '@/hooks/useCashFlow'
import { usePropertyOptions } from '@/hooks/usePropertyOptions'
import { useToday } from '@/hooks/useToday'
import { dotted, formatMonth, formatNumber } from '@/lang/format'
import { t } from '@/lang/i18n'
import { type TransactionFilters, useNavigation } from '@/navigation/routes'
import { space } from '@/theme'
import { filtersForSlice, sliceName, sliceOfFilters, SLICES } from '@/utils/slices'
import { accountName, filterMonths } from '@/utils/transactionFeed'

interface FilterProps<Value extends string> {
  label: string
  /** The name of the option that lifts the filter. */
  all: string
  options: Option<Value>[]
  value?: Value
  /** In place of the chosen option's label. */
  text?: string
  onChange: (value?: Value) => void
}

const Filter = <Value extends string>({ label, all, options, value, text, onChange }: FilterProps<Value>): ReactNode => (
  <PillPicker<Value | undefined>
    label={label}
    options={[{ value: undefined, label: all }, ...options]}
    value={value}
    text={value ? text : label}
    look={value ? 'selected' : 'outlined'}
    onChange={onChange}
  />
)

interface TransactionFilterBarProps {
  filters: TransactionFilters
  onChange: (change: TransactionFilters) => void
}

export const TransactionFilterBar = ({ filters, onChange }: TransactionFilterBarProps): ReactNode => {
  const navigation = useNavigation()
  const today = useToday()
  const propertyOptions = usePropertyOptions().map(({ value, label }) => ({ value: value ?? 'none', label }))
  const { data: accounts = [] } = useAccounts()
  const toReviewCount = useCashFlow(monthOf(today)).data?.toReviewCount ?? 0

  return (
    <View style={styles.bar}>
      <Filter
        label={t('common.month')}
        all={t('transactions.filter.allMonths')}
        options={filterMonths(accounts, today).map((month) => ({ value: month, label: formatMonth(month) }))}
        value={filters.month}
        text={filters.month && formatMonth(filters.month, 'short')}
        onChange={(month) => onChange({ month })}
      />
      <Filter
        label={t('common.property')}
        all={t('transactions.filter.allTransactions')}
        options={[{ value: 'any', label: t('properties.all') }, ...propertyOptions]}
        value={filters.propertyId}
        onChange={(propertyId) => onChange({ propertyId })}
      />
      <Filter
        label={t('transactions.filter.category')}
        all={t('transactions.filter.allCategories')}
        options={SLICES.map((slice) => ({ value: slice, label: sliceName(slice) }))}
        value={sliceOfFilters(filters)}
        onChange={(slice) => onChange(filtersForSlice(slice))}
      />
      <Filter
        label={t('transactions.filter.account')}
        all={t('transactions.filter.allAccounts')}
        options={accounts.map((account) => ({ value: account.id, label: accountName(account) }))}
        value={filters.accountId}
        onChange={(accountId) => onChange({ accountId })}
      />
      <TogglePill
        label={dotted(t('transactions.filter.toReview'), toReviewCount > 0 && formatNumber(toReviewCount))}
        selected={Boolean(filters.toReview)}
        onPress={() => onChange({ toReview: filters.toReview ? undefined : 'true' })}
      />
      <View style={styles.links}>
        <Link label={t('rules.title')} onPress={() => navigation.navigate('Rules')} />
        <Link icon="plus" label={t('transactions.entry.add')} onPress={() => navigation.navigate('TransactionForm')} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.sm,
  },
  links: { flexDirection: 'row', flexShrink: 1, gap: space.lg, marginLeft: 'auto' },
})
