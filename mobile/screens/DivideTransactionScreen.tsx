import { MAX_SHARE_COUNT, type Transaction } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { Button, ButtonRow, Layout, Text } from '@/components'
import { ShareCard } from '@/components/transactions/ShareCard'
import { TransactionHero } from '@/components/transactions/TransactionHero'
import { WithTransaction } from '@/components/transactions/WithTransaction'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { api } from '@/services/api'
import { blankShare, Division, divisionOf, evenAmounts, fittingAmount, restInWords, restOf, withSignOf } from '@/utils/shares'

interface DivisionFormProps {
  transaction: Transaction
}

const DivisionForm = ({ transaction }: DivisionFormProps): ReactNode => {
  const closeScreen = useCloseScreen()
  const form = useSchemaForm(Division, divisionOf(transaction))
  const { control, setValue } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'shares' })
  const typed = useWatch({ control, name: 'shares' })
  const restCents = restOf(transaction, typed)
  const rest = restInWords(restCents)
  useLeaveGuard(form)

  const save = useWrite(
    ({ shares }: Division) => api.changeTransaction({ params: { id: transaction.id }, body: { shares: withSignOf(transaction, shares) } }),
    { form, success: t('common.saved'), onDone: closeScreen },
  )
  const setAmount = (cents: number, index: number): void =>
    setValue(`shares.${index}.amountCents`, cents, { shouldDirty: true, shouldValidate: true })

  return (
    <Layout
      leading="close"
      title={t('transactions.divide.title')}
      hero={<TransactionHero transaction={transaction} />}
      footer={(
        <>
          <Text aria-live="polite" variant="titleSmall" color={rest.color} align="center">{rest.text}</Text>
          <Button label={t('common.save')} disabled={restCents !== 0} busy={save.busy} onPress={form.handleSubmit(save.run)} />
        </>
      )}
    >
      <ButtonRow>
        <Button
          compact
          mode="outlined"
          icon="scale-balance"
          label={t('transactions.divide.evenly')}
          onPress={() => evenAmounts(transaction, fields.length).forEach(setAmount)}
        />
        <Button
          compact
          mode="outlined"
          icon="plus"
          label={t('transactions.divide.add')}
          disabled={fields.length >= MAX_SHARE_COUNT}
          onPress={() => append(blankShare(transaction))}
        />
      </ButtonRow>
      {fields.map(({ id }, index) => (
        <ShareCard
          key={id}
          control={control}
          index={index}
          fittingCents={fittingAmount(transaction, typed, index)}
          onAmount={(cents) => setAmount(cents, index)}
          onRemove={fields.length > 2 ? () => remove(index) : undefined}
        />
      ))}
    </Layout>
  )
}

export const DivideTransactionScreen = ({ route }: ScreenProps<'DivideTransaction'>): ReactNode => (
  <WithTransaction id={route.params.id} leading="close" title={t('transactions.divide.title')}>
    {(transaction) => <DivisionForm transaction={transaction} />}
  </WithTransaction>
)
