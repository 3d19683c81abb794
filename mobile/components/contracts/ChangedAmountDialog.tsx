import { monthOf } from '@mietfluss/core/calendar'
import { termIn, totalOf } from '@mietfluss/core/terms'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { ConfirmDialog, Radio, Select } from '@/components'
import { useToday } from '@/hooks/useToday'
import { formatMoney, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { ContractValues } from '@/utils/contractForm'
import { startingMonths } from '@/utils/contractTerms'

interface ChangedAmountDialogProps {
  values: ContractValues
  /** Told the month from which the amount applies, or none for a correction. */
  onAnswer: (from?: string) => unknown
  onCancel: () => void
}

/** Starts on the answer that leaves the past as it was. */
export const ChangedAmountDialog = ({ values, onAnswer, onCancel }: ChangedAmountDialogProps): ReactNode => {
  const thisMonth = monthOf(useToday())
  const term = termIn(values.history, thisMonth)
  const { usual, options } = startingMonths(term.from, values.endDate && values.endDate < thisMonth ? monthOf(values.endDate) : thisMonth)
  const [answer, setAnswer] = useState<'later' | 'correction'>(term.from < thisMonth ? 'later' : 'correction')
  const [from, setFrom] = useState(usual)
  const [before, after] = [formatMoney(totalOf(values.type, term)), formatMoney(totalOf(values.type, values))]

  return (
    <ConfirmDialog
      title={t('contracts.changed.title')}
      message={t(before === after ? 'contracts.changed.parts' : 'contracts.changed.total', { before, after })}
      confirmLabel={t('common.save')}
      onConfirm={() => onAnswer(answer === 'later' ? from : undefined)}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label={t('contracts.changed.title')}>
        {(['correction', 'later'] as const).map((choice) => (
          <Radio
            key={choice}
            label={t(`contracts.changed.${choice}`)}
            detail={t(`contracts.changed.${choice}Detail`, { month: formatMonth(term.from) })}
            value={answer === choice}
            onChange={() => setAnswer(choice)}
          />
        ))}
      </View>
      {answer === 'later' && <Select label={t('contracts.terms.month')} options={options} value={from} onChange={setFrom} />}
    </ConfirmDialog>
  )
}
