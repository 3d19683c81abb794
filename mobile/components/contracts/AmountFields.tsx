import { type Amounts, type ContractType, ruleMessage } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { AmountField, FieldRow, Notice } from '@/components'
import { formatMoney } from '@/lang/format'
import { language, t } from '@/lang/i18n'
import { partsMismatchOf } from '@/utils/contractTerms'
import { LeaseTotal } from './LeaseTotal'

interface AmountFieldsProps {
  type: ContractType
  monthly: boolean
  /** The amounts as they were, if there were any. */
  before?: Partial<Amounts>
}

const LoanAmounts = ({ monthly }: Pick<AmountFieldsProps, 'monthly'>): ReactNode => {
  const { control, setValue } = useFormContext<Amounts>()
  const mismatch = partsMismatchOf(useWatch({ control }))
  const fitting = mismatch?.fittingPrincipalCents
  return (
    <>
      <AmountField control={control} name="installmentCents" label={t(monthly ? 'contracts.monthlyInstalment' : 'contracts.instalment')} />
      <FieldRow>
        <AmountField control={control} name="interestCents" label={t('contracts.interest')} invalid={Boolean(mismatch)} />
        <AmountField control={control} name="principalCents" label={t('contracts.principal')} invalid={Boolean(mismatch)} />
      </FieldRow>
      {mismatch && (
        <Notice
          tone="error"
          title={ruleMessage('loanParts', language())}
          message={mismatch.sentence}
          action={fitting === undefined ? undefined : {
            label: t('contracts.parts.setPrincipal', { amount: formatMoney(fitting) }),
            onPress: () => setValue('principalCents', fitting, { shouldDirty: true, shouldValidate: true }),
          }}
        />
      )}
    </>
  )
}

/** The amounts of one term, in whichever form provides them: the contract's own, or that of an earlier term. */
export const AmountFields = ({ type, monthly, before }: AmountFieldsProps): ReactNode => {
  const { control } = useFormContext<Amounts>()
  switch (type) {
    case 'lease':
      return (
        <>
          <FieldRow>
            <AmountField control={control} name="baseRentCents" label={t('contracts.baseRent')} />
            <AmountField control={control} name="utilitiesCents" label={t('contracts.utilities')} hint={t('contracts.utilitiesHint')} />
          </FieldRow>
          <LeaseTotal before={before} />
        </>
      )
    case 'loan':
      return <LoanAmounts monthly={monthly} />
    case 'maintenance_fee':
      return <AmountField control={control} name="amountCents" label={t(monthly ? 'contracts.monthlyAmount' : 'contracts.amount')} />
  }
}
