import { loanPartsFrom } from '@mietfluss/core/loans/annuity'
import { Amount, ContractChange } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { AmountField, Button, ConfirmDialog, Notice, NumberField } from '@/components'
import type { ContractForm } from '@/hooks/useContractForm'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { t } from '@/lang/i18n'
import { divisionOf } from '@/utils/contractTerms'

const LoanFigures = z.object({
  installmentCents: Amount,
  interestRatePct: ContractChange.shape.interestRatePct.unwrap().unwrap(),
  remainingDebtCents: Amount,
})

const WorkOutDialog = ({ values, fill, onClose }: ContractForm & { onClose: () => void }): ReactNode => {
  const { intervalMonths = 1 } = values
  const { control, handleSubmit } = useSchemaForm(LoanFigures, {
    installmentCents: values.installmentCents ?? undefined,
    interestRatePct: values.interestRatePct ?? undefined,
  })
  const { data: figures } = LoanFigures.safeParse(useWatch({ control }))

  const takeOver = handleSubmit((loan) => {
    const { installmentCents, interestRatePct } = loan
    fill({ installmentCents, interestRatePct, ...loanPartsFrom({ ...loan, intervalMonths }), split: interestRatePct > 0 ? 'annuity' : 'stored' })
    onClose()
  })

  return (
    <ConfirmDialog
      title={t('contracts.workOut.title')}
      message={t('contracts.workOut.message')}
      confirmLabel={t('contracts.terms.apply')}
      onConfirm={takeOver}
      onCancel={onClose}
    >
      <AmountField control={control} name="installmentCents" label={t('contracts.instalment')} />
      <NumberField percent control={control} name="interestRatePct" label={t('contracts.rate')} />
      <AmountField control={control} name="remainingDebtCents" label={t('contracts.workOut.debt')} />
      {figures && <Notice icon="calculator-variant-outline" message={divisionOf('loan', loanPartsFrom({ ...figures, intervalMonths }))} />}
    </ConfirmDialog>
  )
}

/** Parts that the bank does not print are never guessed: they are typed, or follow from the rate and the remaining debt. */
export const WorkOutParts = (contract: ContractForm): ReactNode => {
  const [open, setOpen] = useState(false)
  const { split } = contract.values
  const action = { label: t('contracts.workOut.action'), onPress: () => setOpen(true) }
  return split !== 'printed' && (
    <>
      {split
        ? <Button compact mode="text" icon="calculator-variant-outline" {...action} />
        : <Notice message={t('contracts.split.unknown')} action={action} />}
      {open && <WorkOutDialog {...contract} onClose={() => setOpen(false)} />}
    </>
  )
}
