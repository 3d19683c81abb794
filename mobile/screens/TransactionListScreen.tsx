import type { ReactNode } from 'react'
import { Bone, HeroAmount, Layout, Text } from '@/components'
import { NoTransactions } from '@/components/transactions/NoTransactions'
import { TransactionFeed } from '@/components/transactions/TransactionFeed'
import { useAccounts, useProperties } from '@/hooks/useBooks'
import { useFigureTransactions, useLinkableContracts } from '@/hooks/useTransactions'
import { dotted, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { ScreenProps, TransactionFilters } from '@/navigation/routes'
import { counted } from '@/utils/reading'
import { accountName, figureName } from '@/utils/transactionFeed'
import { sumFilteredParts } from '@/utils/transactionParts'

const NO_FILTERS: TransactionFilters = {}

/** The transactions that add up to a figure. */
export const TransactionListScreen = ({ route: { params: filters = NO_FILTERS } }: ScreenProps<'TransactionList'>): ReactNode => {
  const pages = useFigureTransactions(filters)
  const property = useProperties().data?.find(({ id }) => id === filters.propertyId)
  const account = useAccounts().data?.find(({ id }) => id === filters.accountId)
  const contract = useLinkableContracts().find(({ id }) => id === filters.contractId)
  // An account's sum would pass for its balance, and that of open questions means nothing.
  const summed = !filters.accountId && !filters.toReview
  const all = summed && !pages.hasNextPage ? pages.data : undefined
  const sumCents = all ? sumFilteredParts(all, filters) : null

  return (
    <Layout
      title={figureName(filters)}
      subtitle={dotted(filters.month && formatMonth(filters.month), property?.name, contract?.counterparty, account && accountName(account))}
      hero={all && sumCents !== null ? (
        <>
          <HeroAmount cents={sumCents} signed />
          <Text variant="bodySmall" color="onAppBarMuted">{t('transactions.sumOf', counted(all.length))}</Text>
        </>
      ) : summed && pages.isLoading && <Bone width={200} height={64} color="appBarInset" />}
      scroll={false}
    >
      <TransactionFeed pages={pages} filters={filters} empty={<NoTransactions filters={filters} />} />
    </Layout>
  )
}
