import type { ReactNode } from 'react'
import { Layout, OwnerActions, SearchField } from '@/components'
import { NoTransactions } from '@/components/transactions/NoTransactions'
import { TransactionFeed } from '@/components/transactions/TransactionFeed'
import { TransactionFilterBar } from '@/components/transactions/TransactionFilterBar'
import { useTransactionFilters } from '@/hooks/useTransactionFilters'
import { useTransactions } from '@/hooks/useTransactions'
import { t } from '@/lang/i18n'

export const TransactionsScreen = (): ReactNode => {
  const { filters, clearings, change, search, clear } = useTransactionFilters()
  return (
    <Layout
      title={t('transactions.title')}
      leading="logo"
      actions={<OwnerActions />}
      bar={<SearchField key={clearings} placeholder={t('transactions.search')} onSearch={search} />}
      scroll={false}
    >
      <TransactionFeed
        pages={useTransactions(filters)}
        filters={filters}
        header={<TransactionFilterBar filters={filters} onChange={change} />}
        empty={<NoTransactions filters={filters} onClear={clear} />}
      />
    </Layout>
  )
}
