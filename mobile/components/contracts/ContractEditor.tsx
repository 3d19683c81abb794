import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, Layout, Notice } from '@/components'
import { useContractForm } from '@/hooks/useContractForm'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { StackParams } from '@/navigation/routes'
import { type ContractSource, isDetection } from '@/utils/contractForm'
import { partsMismatchOf } from '@/utils/contractTerms'
import { ChangedAmountDialog } from './ChangedAmountDialog'
import { ContractActions } from './ContractActions'
import { ContractFields } from './ContractFields'
import { TermHistory } from './TermHistory'

interface ContractEditorProps {
  title: string
  /** Undefined for a new contract. */
  source?: ContractSource
  given: StackParams['ContractForm']
}

export const ContractEditor = ({ title, source, given }: ContractEditorProps): ReactNode => {
  const contract = useContractForm(source, given)
  const { form, values, submit, saving, question } = contract
  return (
    <Layout
      title={title}
      leading="close"
      plain
      footer={<Button label={t('common.save')} disabled={partsMismatchOf(values) !== undefined} busy={saving} onPress={submit} />}
    >
      {source?.status === 'ended' && source.endDate && (
        <Notice tone="neutral" icon="calendar-remove-outline" message={t('contracts.end.notice', { day: formatDay(source.endDate) })} />
      )}
      <FormProvider {...form}>
        <ContractFields {...contract} />
      </FormProvider>
      <TermHistory {...contract} />
      {source && !isDetection(source) && <ContractActions {...contract} saved={source} />}
      {question && <ChangedAmountDialog values={values} {...question} />}
    </Layout>
  )
}
