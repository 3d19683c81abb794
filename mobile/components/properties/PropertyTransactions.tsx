import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState, Link } from '@/components'
import { TransactionFeed } from '@/components/transactions/TransactionFeed'
import { useTransactions } from '@/hooks/useTransactions'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { space } from '@/theme'

interface PropertyTransactionsProps {
  propertyId: string
}

export const PropertyTransactions = ({ propertyId }: PropertyTransactionsProps): ReactNode => {
  const navigation = useNavigation()
  const filters = useMemo(() => ({ propertyId }), [propertyId])
  return (
    <TransactionFeed
      pages={useTransactions(filters)}
      filters={filters}
      header={(
        <View style={styles.header}>
          <Link icon="plus" label={t('transactions.entry.addTitle')} onPress={() => navigation.navigate('TransactionForm', { propertyId })} />
        </View>
      )}
      empty={<EmptyState icon="swap-horizontal" title={t('transactions.empty.title')} message={t('transactions.empty.propertyMessage')} />}
    />
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingTop: space.md },
})
