import type { ReactNode } from 'react'
import { Button, EmptyState } from '@/components'
import { t } from '@/lang/i18n'
import { type TransactionFilters, useNavigation } from '@/navigation/routes'

interface NoTransactionsProps {
  filters: TransactionFilters
  /** Where the owner has set the filters, and can lift them. */
  onClear?: () => void
}

export const NoTransactions = ({ filters: { toReview, ...others }, onClear }: NoTransactionsProps): ReactNode => {
  const navigation = useNavigation()
  const clear = onClear && <Button mode="tonal" label={t('transactions.filter.clear')} onPress={onClear} />

  if (Object.values(others).some(Boolean)) {
    return clear
      ? (
          <EmptyState icon="magnify" title={t('transactions.empty.noMatchTitle')} message={t('transactions.empty.noMatchMessage')}>
            {clear}
          </EmptyState>
        )
      : <EmptyState icon="swap-horizontal" title={t('transactions.empty.noneTitle')} message={t('transactions.empty.noneMessage')} />
  }
  if (toReview) {
    return (
      <EmptyState
        icon="check-all"
        tone="positive"
        title={t('transactions.empty.reviewedTitle')}
        message={t('transactions.empty.reviewedMessage')}
      >
        {clear}
      </EmptyState>
    )
  }
  return (
    <EmptyState icon="swap-horizontal" title={t('transactions.empty.title')} message={t('transactions.empty.message')}>
      <Button icon="bank-outline" label={t('portfolio.connectBank')} onPress={() => navigation.navigate('ConnectBank')} />
      <Button
        mode="tonal"
        icon="file-upload-outline"
        label={t('transactions.empty.import')}
        onPress={() => navigation.navigate('ImportStatement')}
      />
    </EmptyState>
  )
}
