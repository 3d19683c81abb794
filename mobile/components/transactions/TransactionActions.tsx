import type { ReactNode } from 'react'
import { Row, RowCard } from '@/components'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { isDivided } from '@/utils/shares'
import type { EditingProps } from './TransactionChoices'

export const TransactionActions = ({ transaction, editing: { reset, join } }: EditingProps): ReactNode => {
  const navigation = useNavigation()
  const { id, currency, amountCents, chosen, ruleId } = transaction
  const divided = isDivided(transaction)
  const divisible = currency === 'EUR' && amountCents !== 0

  return Boolean(divisible || chosen || ruleId) && (
    <RowCard>
      {divisible && (
        <Row
          icon="call-split"
          title={t(divided ? 'transactions.detail.editParts' : 'transactions.detail.divide')}
          detail={divided ? undefined : t('transactions.detail.divideDetail')}
          onPress={() => navigation.navigate('DivideTransaction', { id })}
        />
      )}
      {divided && <Row icon="call-merge" title={t('transactions.detail.join')} chevron={false} busy={join.busy} onPress={join.run} />}
      {ruleId && (
        <Row
          icon="auto-fix"
          title={t('transactions.detail.rule')}
          detail={t('transactions.detail.ruleDetail')}
          onPress={() => navigation.navigate('Rules')}
        />
      )}
      {chosen && (
        <Row
          icon="restore"
          title={t('transactions.detail.reset')}
          detail={t('transactions.detail.resetDetail')}
          chevron={false}
          busy={reset.busy}
          onPress={reset.run}
        />
      )}
    </RowCard>
  )
}
