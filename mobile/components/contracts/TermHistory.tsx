import { totalOf } from '@mietfluss/core/terms'
import type { Term } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { AmountRow, Icon, Row, RowSection } from '@/components'
import type { ContractForm } from '@/hooks/useContractForm'
import { useToday } from '@/hooks/useToday'
import { dotted, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { listedTerms, termInForce, withHistory } from '@/utils/contractForm'
import { divisionOf } from '@/utils/contractTerms'
import { TermDialog } from './TermDialog'

export const TermHistory = ({ source, values, fill }: ContractForm): ReactNode => {
  const { type, history } = values
  const today = useToday()
  const [edited, setEdited] = useState<{ term?: Term }>()
  // The dialog edits the terms as listed, which include the amounts typed in the form.
  const listedValues = { ...values, history: listedTerms(values, source, today) }

  const titleOf = ({ from }: Term, index: number): string => dotted(
    index === 0 ? t('contracts.terms.first') : t('contracts.terms.from', { month: formatMonth(from, 'short') }),
    history.length > 1 && from === termInForce(values, today)?.from && t('contracts.terms.current'),
  )

  const change = (changed: Term[]): void => {
    fill(withHistory(listedValues, changed, today))
    setEdited(undefined)
  }

  return history.length > 0 && (
    <>
      <RowSection title={t('contracts.terms.title')}>
        {listedValues.history.map((term, index) => (
          <AmountRow
            key={term.from}
            title={titleOf(term, index)}
            detail={divisionOf(type, term)}
            cents={totalOf(type, term)}
            onPress={() => setEdited({ term })}
          />
        ))}
        <Row left={<Icon name="plus" color="primary" />} title={t('contracts.terms.add')} chevron={false} onPress={() => setEdited({})} />
      </RowSection>
      {edited && <TermDialog values={listedValues} term={edited.term} onChange={change} onClose={() => setEdited(undefined)} />}
    </>
  )
}
