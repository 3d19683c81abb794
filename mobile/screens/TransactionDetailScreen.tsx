import type { ReactNode } from 'react'
import { Button, HeaderAction, Layout } from '@/components'
import { TransactionActions } from '@/components/transactions/TransactionActions'
import { TransactionChoices } from '@/components/transactions/TransactionChoices'
import { TransactionHero } from '@/components/transactions/TransactionHero'
import { TransactionParts } from '@/components/transactions/TransactionParts'
import { WithTransaction } from '@/components/transactions/WithTransaction'
import { useTransactionEdits } from '@/hooks/useTransactionEdits'
import type { KnownTransaction } from '@/hooks/useTransactions'
import { t } from '@/lang/i18n'
import { type ScreenProps, useNavigation } from '@/navigation/routes'
import { isDivided } from '@/utils/shares'

interface DetailProps {
  transaction: KnownTransaction
}

const Detail = ({ transaction }: DetailProps): ReactNode => {
  const navigation = useNavigation()
  const editing = useTransactionEdits(transaction)
  const { id, accountId } = transaction
  const whole = !isDivided(transaction)

  return (
    <Layout
      title={t('transactions.detail.title')}
      actions={accountId === null && (
        <HeaderAction
          icon="pencil-outline"
          label={t('transactions.entry.editTitle')}
          onPress={() => navigation.navigate('TransactionForm', { id })}
        />
      )}
      hero={<TransactionHero transaction={transaction} />}
      footer={whole && <Button label={t('common.save')} busy={editing.saving} onPress={editing.save} />}
    >
      <TransactionParts transaction={transaction} />
      {whole && <TransactionChoices transaction={transaction} editing={editing} />}
      <TransactionActions transaction={transaction} editing={editing} />
    </Layout>
  )
}

/** Dividing a transaction replaces its fields, and with them what was picked there and not saved. */
export const TransactionDetailScreen = ({ route: { params: { id } } }: ScreenProps<'TransactionDetail'>): ReactNode => (
  <WithTransaction key={id} id={id} title={t('transactions.detail.title')}>
    {(transaction) => <Detail key={String(isDivided(transaction))} transaction={transaction} />}
  </WithTransaction>
)
