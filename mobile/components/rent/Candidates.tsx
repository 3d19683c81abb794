import type { RentCandidate, RentPeriod } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { AmountRow, Button, EmptyState, Loaded, Remark, RowSection, Unfolding } from '@/components'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { useList } from '@/hooks/useRead'
import { useRentChange } from '@/hooks/useRentChange'
import { dotted, formatDay, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { candidatesMatching } from '@/utils/rent'

interface CandidatesProps {
  period: RentPeriod
  search: string
}

export const Candidates = ({ period, search }: CandidatesProps): ReactNode => {
  const { link, mark } = useRentChange(period, useCloseScreen())
  const candidates = useList('listRentCandidates', { params: { id: period.id } }, { meta: { passing: true } })
  const matching = candidatesMatching(candidates.data ?? [], search)
  const likely = matching.filter((candidate) => candidate.likely)

  const renderRow = (candidate: RentCandidate): ReactNode => (
    <AmountRow
      key={candidate.transactionId}
      title={candidate.counterparty ?? t('rent.candidates.unnamed')}
      detail={dotted(formatDay(candidate.bookingDate), candidate.remittance)}
      cents={candidate.amountCents}
      signed
      chevron={false}
      disabled={link.busy}
      busy={link.input?.transactionId === candidate.transactionId}
      onPress={() => link.run(candidate)}
    >
      {candidate.paysMonths.length > 0 && (
        <Remark
          icon="link-variant"
          tone="warning"
          text={t('rent.candidates.pays', { months: candidate.paysMonths.map((month) => formatMonth(month)).join(', ') })}
        />
      )}
    </AmountRow>
  )

  return (
    <Loaded queries={[candidates]}>
      {() => (matching.length === 0 ? (
        <EmptyState icon="link-variant-off" tone="neutral" title={t('rent.candidates.none.title')} message={t('rent.candidates.none.message')}>
          {period.status !== 'paid' && <Button mode="tonal" icon="check" label={t('rent.markPaid')} busy={mark.busy} onPress={mark.run} />}
        </EmptyState>
      ) : (
        <>
          <RowSection title={t('rent.candidates.likely')}>{likely.map(renderRow)}</RowSection>
          <Unfolding items={matching.filter((candidate) => !candidate.likely)}>
            {(shown) => <RowSection title={t(likely.length > 0 ? 'rent.candidates.others' : 'rent.candidates.all')}>{shown.map(renderRow)}</RowSection>}
          </Unfolding>
        </>
      ))}
    </Loaded>
  )
}
