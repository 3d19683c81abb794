import { isSome } from '@mietfluss/core/collections'
import type { Contract, RentPeriod } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, EmptyState, SectionTitle, Unfolding } from '@/components'
import { useReminder } from '@/hooks/useReminder'
import { useToday } from '@/hooks/useToday'
import { formatDay, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { inArrears, lacksBankData } from '@/utils/rent'
import { NoBankData } from './NoBankData'
import { PeriodCard } from './PeriodCard'

const cardsOf = (periods: RentPeriod[]): ReactNode =>
  periods.map((period) => <PeriodCard key={period.id} period={period} title={formatMonth(period.month)} />)

interface LeaseMonthsProps {
  lease: Contract
  periods: RentPeriod[]
}

export const LeaseMonths = ({ lease, periods }: LeaseMonthsProps): ReactNode => {
  const remind = useReminder()
  const today = useToday()
  if (lacksBankData(lease, periods, today)) {
    return <NoBankData message={t('rent.noData.lease')} />
  }

  const open = periods.filter(inArrears)
  const others = periods.filter((period) => !inArrears(period))
  return periods.length === 0 ? (
    <EmptyState
      icon="calendar-start-outline"
      title={t('rent.account.empty.title')}
      message={t('rent.account.empty.message', { day: formatDay(lease.startDate) })}
    />
  ) : (
    <>
      {isSome(open) && (
        <>
          <Button icon="share-variant-outline" label={t('rent.reminder.action')} onPress={() => remind(open)} />
          <SectionTitle title={t('rent.account.open')} />
          <Unfolding items={open}>{cardsOf}</Unfolding>
        </>
      )}
      {others.length > 0 && <SectionTitle title={t(open.length > 0 ? 'rent.account.others' : 'rent.account.months')} />}
      <Unfolding items={others}>{cardsOf}</Unfolding>
    </>
  )
}
