import { LoanSplit } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Radio, SectionTitle } from '@/components'
import type { ContractForm } from '@/hooks/useContractForm'
import { t } from '@/lang/i18n'
import { isDivided } from '@/utils/contractTerms'

export const SplitChoice = ({ values, fill }: ContractForm): ReactNode => {
  const hasParts = isDivided('loan', values)
  const possible = { printed: true, stored: hasParts, annuity: hasParts && Boolean(values.interestRatePct) }
  return (
    <>
      <SectionTitle title={t('contracts.split.title')} />
      <View role="radiogroup" aria-label={t('contracts.split.title')}>
        {LoanSplit.options.map((split) => (
          <Radio
            key={split}
            label={t(`contracts.split.${split}`)}
            detail={t(`contracts.split.${split}Detail`)}
            value={values.split === split}
            disabled={!possible[split]}
            onChange={() => fill({ split })}
          />
        ))}
      </View>
    </>
  )
}
