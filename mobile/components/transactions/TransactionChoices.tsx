import type { ReactNode } from 'react'
import { Card, Checkbox, Select } from '@/components'
import { usePropertyOptions } from '@/hooks/usePropertyOptions'
import type { TransactionEdits } from '@/hooks/useTransactionEdits'
import type { KnownTransaction } from '@/hooks/useTransactions'
import { t } from '@/lang/i18n'
import { counted } from '@/utils/reading'
import { explainProperty } from '@/utils/reasons'
import { sliceName, slicesIn } from '@/utils/slices'
import { choicesAfter } from '@/utils/transactionChoices'
import { categoryOptions, contractOptions } from './options'

export interface EditingProps {
  transaction: KnownTransaction
  editing: TransactionEdits
}

export const TransactionChoices = ({ transaction, editing }: EditingProps): ReactNode => {
  const { edits, choices, contracts, pick, applyToSimilar, setApplyToSimilar } = editing
  const { currency, similarCount = null } = transaction
  const propertyOptions = usePropertyOptions()
  const canStaySplit = choicesAfter(transaction, { contractId: edits.contractId }, contracts).category === null
  const splitName = edits.contractId ? t('transactions.detail.fromContract') : slicesIn(transaction).map(sliceName).join(' + ')

  return (
    <Card>
      <Select
        label={t('transactions.filter.category')}
        options={[...canStaySplit ? [{ value: null, label: splitName }] : [], ...categoryOptions()]}
        value={choices.category}
        onChange={(category) => pick('category', category)}
      />
      {currency === 'EUR' && (
        <>
          <Select
            label={t('common.property')}
            hint={explainProperty(transaction, edits, choices)}
            options={propertyOptions}
            value={choices.propertyId}
            onChange={(id) => pick('propertyId', id)}
          />
          <Select
            label={t('transactions.detail.contract')}
            hint={edits.category && choices.contractId && !edits.contractId ? t('transactions.detail.linkMayEnd') : undefined}
            options={contractOptions(contracts, transaction.contractId)}
            value={choices.contractId}
            onChange={(id) => pick('contractId', id)}
          />
        </>
      )}
      {choices.category === 'operating_cost' && (
        <Checkbox
          label={t('transactions.detail.repair')}
          detail={t('transactions.detail.repairDetail')}
          value={choices.repair}
          onChange={(repair) => pick('repair', repair)}
        />
      )}
      {similarCount !== null && (
        <Checkbox
          label={similarCount > 0 ? t('transactions.detail.applyToSimilar', counted(similarCount)) : t('transactions.detail.applyToFuture')}
          value={applyToSimilar}
          onChange={setApplyToSimilar}
        />
      )}
    </Card>
  )
}
