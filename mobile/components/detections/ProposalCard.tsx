import type { Proposal } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, ButtonRow, Card, Text } from '@/components'
import { useWrite } from '@/hooks/useWrite'
import { formatDay, formatMoney, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { ContractHeading } from './ContractHeading'

const sentenceOf = (proposal: Proposal): string => (proposal.kind === 'end'
  ? t('detections.proposal.end', { day: formatDay(proposal.endDate) })
  : t('detections.proposal.amount', {
      month: formatMonth(proposal.term.from),
      amount: formatMoney(proposal.amountCents),
      previous: formatMoney(proposal.previousCents),
    }))

interface ProposalCardProps {
  proposal: Proposal
}

export const ProposalCard = ({ proposal }: ProposalCardProps): ReactNode => {
  const { id, kind, contractType, counterparty } = proposal
  const accept = useWrite(() => api.acceptProposal({ params: { id } }), { success: t('contracts.saved') })
  const decline = useWrite(() => api.dismissProposal({ params: { id } }))
  return (
    <Card aria-label={counterparty}>
      <ContractHeading type={contractType} name={counterparty} cents={kind === 'amount' ? proposal.amountCents : undefined} />
      <Text>{sentenceOf(proposal)}</Text>
      <ButtonRow>
        <Button compact mode="outlined" label={t('detections.proposal.decline')} busy={decline.busy} onPress={decline.run} />
        <Button compact label={t(`detections.proposal.accept.${kind}`)} busy={accept.busy} onPress={accept.run} />
      </ButtonRow>
    </Card>
  )
}
