import { monthOf } from '@mietfluss/core/calendar'
import { runsIn } from '@mietfluss/core/rent/period'
import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Notice } from '@/components'
import { useAccounts, useContracts, useDetections } from '@/hooks/useBooks'
import { useToday } from '@/hooks/useToday'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

interface MoreLeasesProps {
  month: string
  /** No rent is due in this month. */
  empty: boolean
  onThisMonth: () => void
}

/** The end of the Rent Board, or all of an empty one: the ways to the leases that are not on it yet. */
export const MoreLeases = ({ month, empty, onThisMonth }: MoreLeasesProps): ReactNode => {
  const navigation = useNavigation()
  const thisMonth = monthOf(useToday())
  const leases = useContracts().data?.filter(({ type }) => type === 'lease') ?? []
  const noBank = useAccounts().data?.length === 0
  const count = useDetections().data?.filter((detection) => detection.type === 'lease' && runsIn(detection, month)).length ?? 0
  const review = { label: t('rent.review'), onPress: () => navigation.navigate('Detections') }
  const add = <Button mode="tonal" icon="plus" label={t('rent.addLease')} onPress={() => navigation.navigate('ContractForm', { type: 'lease' })} />

  // A lease that was just saved is listed sooner than its rent, which may wait for a sync.
  if (empty && leases.some((lease) => runsIn(lease, month))) {
    return <CardsSkeleton count={1} />
  }
  if (empty && leases.length === 0) {
    return (
      <EmptyState icon="key-variant" title={t('rent.empty.title')} message={count > 0 ? t('rent.waiting', { count }) : t('rent.empty.message')}>
        {count > 0 && <Button icon="text-box-search-outline" {...review} />}
        {noBank && <Button icon="bank-outline" label={t('banks.title')} onPress={() => navigation.navigate('ConnectBank')} />}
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
      {count > 0 && <Notice icon="text-box-search-outline" message={t('rent.waiting', { count })} action={review} />}
      {add}
    </>
  )
}
