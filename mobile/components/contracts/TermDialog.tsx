import { monthOf } from '@mietfluss/core/calendar'
import { broken, Term } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, ConfirmDialog, SelectField } from '@/components'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useToday } from '@/hooks/useToday'
import { t } from '@/lang/i18n'
import type { ContractValues } from '@/utils/contractForm'
import { amountFields, brokenAmountRules, startingMonths, termOf, withTerm } from '@/utils/contractTerms'
import { AmountFields } from './AmountFields'

interface TermDialogProps {
  values: ContractValues
  /** Undefined for a new one. */
  term?: Term
  onChange: (history: Term[]) => void
  onClose: () => void
}

export const TermDialog = ({ values, term, onChange, onClose }: TermDialogProps): ReactNode => {
  const { type, history, intervalMonths } = values
  const others = history.filter(({ from }) => from !== term?.from)
  const firstMonth = history[0]?.from ?? monthOf(values.startDate)
  const { usual, options } = startingMonths(firstMonth, monthOf(useToday()))

  const schema = Term.superRefine((typed, context) => {
    brokenAmountRules(type, typed).forEach(({ rule, path }) => context.addIssue({ code: 'custom', path, ...broken(rule) }))
    if (others.some(({ from }) => from === typed.from)) {
      context.addIssue({ code: 'custom', path: ['from'], message: t('contracts.terms.taken') })
    }
  })
  const form = useSchemaForm(schema, { from: term?.from ?? usual, ...amountFields(type, term ?? values) })

  return (
    <ConfirmDialog
      title={t(term ? 'contracts.terms.edit' : 'contracts.terms.add')}
      confirmLabel={t('contracts.terms.apply')}
      onConfirm={form.handleSubmit((typed) => onChange(withTerm(others, termOf(type, typed.from, typed))))}
      onCancel={onClose}
    >
      <FormProvider {...form}>
        {term?.from !== firstMonth && <SelectField control={form.control} name="from" label={t('contracts.terms.month')} options={options} />}
        <AmountFields type={type} monthly={intervalMonths === 1} before={term} />
      </FormProvider>
      {term && others.length > 0 && (
        <Button compact mode="text" color="error" icon="trash-can-outline" label={t('contracts.terms.remove')} onPress={() => onChange(others)} />
      )}
    </ConfirmDialog>
  )
}
