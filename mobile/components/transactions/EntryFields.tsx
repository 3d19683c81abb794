import type { ReactNode } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { AmountField, CheckboxField, DateField, FieldRow, Segments, SelectField, TextField } from '@/components'
import { usePropertyOptions } from '@/hooks/usePropertyOptions'
import { useLinkableContracts } from '@/hooks/useTransactions'
import { t } from '@/lang/i18n'
import type { EntryValues } from '@/utils/manualEntry'
import type { Flow } from '@/utils/slices'
import { categoryOptions, contractOptions } from './options'

const USUAL_CATEGORY = { income: 'rent', expenses: 'operating_cost' } as const

interface EntryFieldsProps {
  form: UseFormReturn<EntryValues>
  /** A divided payment has its categories and properties in its parts. */
  divided: boolean
}

export const EntryFields = ({ form: { control, setValue }, divided }: EntryFieldsProps): ReactNode => {
  const [flow, category, contractId = null] = useWatch({ control, name: ['flow', 'category', 'contractId'] })
  const propertyOptions = usePropertyOptions()
  const contracts = contractOptions(useLinkableContracts(), contractId)

  const turn = (next: Flow): void => {
    setValue('flow', next, { shouldDirty: true })
    if (!divided && category === USUAL_CATEGORY[flow]) {
      setValue('category', USUAL_CATEGORY[next], { shouldDirty: true })
    }
  }

  return (
    <>
      <Segments
        label={t('transactions.entry.direction')}
        value={flow}
        onChange={turn}
        options={[{ value: 'expenses', label: t('transactions.entry.expense') }, { value: 'income', label: t('transactions.entry.income') }]}
      />
      <FieldRow>
        <AmountField control={control} name="amountCents" label={t('transactions.entry.amount')} />
        <DateField control={control} name="bookingDate" label={t('transactions.entry.date')} />
      </FieldRow>
      <TextField
        control={control}
        name="counterparty"
        label={t(flow === 'income' ? 'transactions.entry.receivedFrom' : 'transactions.entry.paidTo')}
        autoCapitalize="words"
      />
      <TextField control={control} name="remittance" label={t('transactions.entry.reference')} />
      {!divided && (
        <>
          <SelectField control={control} name="category" label={t('transactions.filter.category')} options={categoryOptions()} />
          <SelectField control={control} name="propertyId" label={t('common.property')} options={propertyOptions} />
          {contracts.length > 1 && (
            <SelectField
              control={control}
              name="contractId"
              label={t('transactions.detail.contract')}
              options={contracts}
            />
          )}
          {category === 'operating_cost' && (
            <CheckboxField
              control={control}
              name="repair"
              label={t('transactions.detail.repair')}
              detail={t('transactions.detail.repairDetail')}
            />
          )}
        </>
      )}
    </>
  )
}
