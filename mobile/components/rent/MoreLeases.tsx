import { monthOf } from '@mietfluss/core/calendar'
import { runsIn } from '@mietfluss/core/rent/period'
import type { RentBoard } from '@mietfluss/types'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Notice, QueryFallback } from '@/components'
import { useAccounts, useContracts, useDetections } from '@/hooks/useBooks'
import { useToday } from '@/hooks/useToday'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { NoBankData } from './NoBankData'

interface MoreLeasesProps {
  month: string
  board: UseQueryResult<RentBoard>
  /** The number of leases that run in `month` but have no period in `board`. */
  unlistedCount: number
  onThisMonth: () => void
}

/** The end of the Rent Board, or all of an empty one: the ways to the leases that are not on it yet. */
export const MoreLeases = ({ month, board, unlistedCount, onThisMonth }: MoreLeasesProps): ReactNode => {
  const navigation = useNavigation()
  const thisMonth = monthOf(useToday())
  const empty = board.data?.items.length === 0
  const leases = useContracts().data?.filter(({ type }) => type === 'lease') ?? []
  const noBank = useAccounts().data?.length === 0
  const count = useDetections().data?.filter((detection) => detection.type === 'lease' && runsIn(detection, month)).length ?? 0
  const review = { label: t('rent.review'), onPress: () => navigation.navigate('Detections') }
  const add = <Button mode="tonal" icon="plus" label={t('rent.addLease')} onPress={() => navigation.navigate('ContractForm', { type: 'lease' })} />
  const connectBank = { label: t('banks.title'), onPress: () => navigation.navigate('ConnectBank') }
  const importStatement = { label: t('statements.title'), onPress: () => navigation.navigate('ImportStatement') }
  // A newly saved lease loads before its rent period, so the cached board is outdated until its refetch succeeds.
  const mayBeOutdated = board.fetchStatus !== 'idle' || board.isError

  if (empty && unlistedCount > 0 && mayBeOutdated) {
    return <QueryFallback error={board.error} skeleton={<CardsSkeleton count={1} />} />
  }
  if (empty && unlistedCount > 0) {
    return <NoBankData message={t('rent.noData.message', { month: formatMonth(month) })} />
  }
  if (empty && leases.length === 0) {
    return (
      <EmptyState icon="key-variant" title={t('rent.empty.title')} message={count > 0 ? t('rent.waiting', { count }) : t('rent.empty.message')}>
        {count > 0 && <Button icon="text-box-search-outline" {...review} />}
        {noBank && <Button icon="bank-outline" {...connectBank} />}
        {add}
      </EmptyState>
    )
  }
  return (
    <>
      {empty && (
        <EmptyState
          icon="calendar-blank-outline"
          tone="neutral"
          title={t('rent.empty.month')}
          message={t('rent.empty.monthMessage', { month: formatMonth(month) })}
        >
          {month !== thisMonth && <Button label={t('rent.empty.thisMonth')} onPress={onThisMonth} />}
        </EmptyState>
      )}
      {unlistedCount > 0 && !mayBeOutdated && (
        <Notice tone="neutral" icon="calendar-question" message={t('rent.noData.unlisted', { count: unlistedCount })} action={importStatement} />
      )}
      {count > 0 && <Notice icon="text-box-search-outline" message={t('rent.waiting', { count })} action={review} />}
      {add}
    </>
  )
}
