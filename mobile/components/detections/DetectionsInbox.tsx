import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Loaded, SectionTitle, Text, Unfolding } from '@/components'
import { useAccounts, useContracts, useDetections, useProperties } from '@/hooks/useBooks'
import { useList } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { DetectionCard } from './DetectionCard'
import { DismissedList } from './DismissedList'
import { ProposalCard } from './ProposalCard'
import { QuickSetup } from './QuickSetup'
import { WithoutProperty } from './WithoutProperty'

const NothingToReview = (): ReactNode => {
  const navigation = useNavigation()
  const count = useContracts().data?.length ?? 0
  const noBank = useAccounts().data?.length === 0
  return (
    <EmptyState
      icon={count > 0 ? 'check-bold' : 'text-box-search-outline'}
      tone={count > 0 ? 'positive' : 'primary'}
      title={count > 0 ? t('detections.empty.done', { count }) : t('detections.empty.title')}
      message={t(noBank ? 'detections.empty.noBank' : 'detections.empty.message')}
    >
      {noBank && <Button icon="bank-outline" label={t('banks.title')} onPress={() => navigation.navigate('ConnectBank')} />}
      <Button mode="tonal" icon="plus" label={t('detections.empty.add')} onPress={() => navigation.navigate('ContractForm')} />
    </EmptyState>
  )
}

interface DetectionsInboxProps {
  /** "Accept all" has left nothing to review. */
  onEmptied?: () => void
}

export const DetectionsInbox = ({ onEmptied }: DetectionsInboxProps): ReactNode => (
  <Loaded queries={[useDetections(), useList('listProposals'), useProperties()]} skeleton={<CardsSkeleton body={120} />}>
    {(detections, proposals) => (
      <>
        {proposals.length > 0 && <SectionTitle title={t('detections.proposal.title')} />}
        {proposals.map((proposal) => <ProposalCard key={proposal.id} proposal={proposal} />)}
        {detections.length > 0 && (
          <Text muted><Text variant="titleSmall">{t('detections.found', { count: detections.length })}</Text> {t('detections.dots')}</Text>
        )}
        <QuickSetup detections={detections} onEmptied={proposals.length === 0 ? onEmptied : undefined} />
        <Unfolding items={detections}>{(shown) => shown.map((detection) => <DetectionCard key={detection.id} detection={detection} />)}</Unfolding>
        <WithoutProperty />
        {detections.length + proposals.length === 0 && <NothingToReview />}
        <DismissedList />
      </>
    )}
  </Loaded>
)
