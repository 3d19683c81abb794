import type { Bank } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Loaded, Row, RowCard, RowSection } from '@/components'
import { usePagedList } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { BankRow } from './BankRow'

interface BankListProps {
  query: string
  /** The bank whose consent is being started. */
  busyId?: string
  onChoose: (bank: Bank) => unknown
  onImport: () => unknown
}

export const BankList = ({ query, busyId, onChoose, onImport }: BankListProps): ReactNode => {
  const found = usePagedList('listBanks', { query: { query } }, { meta: { passing: true } })
  return (
    <Loaded queries={[found]} skeleton={<CardsSkeleton count={6} />}>
      {(banks) => (banks.length === 0 ? (
        <EmptyState icon="bank-off-outline" tone="neutral" title={t('banks.none.title')} message={t('banks.none.message')}>
          <Button mode="tonal" icon="file-upload-outline" label={t('statements.title')} onPress={onImport} />
        </EmptyState>
      ) : (
        <>
          <RowSection title={t(query ? 'banks.matching' : 'banks.all')}>
            {banks.map((bank) => (
              <BankRow key={bank.id} bank={bank} busy={busyId === bank.id} disabled={busyId !== undefined} onPress={() => onChoose(bank)} />
            ))}
          </RowSection>
          {found.hasNextPage && <Button mode="text" label={t('common.showMore')} busy={found.isFetchingNextPage} onPress={found.fetchNextPage} />}
          <RowCard>
            <Row icon="file-upload-outline" title={t('banks.notListed.title')} detail={t('banks.notListed.detail')} onPress={onImport} />
          </RowCard>
        </>
      ))}
    </Loaded>
  )
}
