import { monthOf } from '@mietfluss/core/calendar'
import { Month } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { CardsSkeleton, Layout, Loaded, OwnerActions } from '@/components'
import { MoreLeases } from '@/components/rent/MoreLeases'
import { RentHero } from '@/components/rent/RentHero'
import { RentList } from '@/components/rent/RentList'
import { useContracts, useRentBoard } from '@/hooks/useBooks'
import { useToday } from '@/hooks/useToday'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { TabProps } from '@/navigation/routes'
import { countUnlistedLeases } from '@/utils/rent'

export const RentScreen = ({ route, navigation }: TabProps<'Rent'>): ReactNode => {
  const month = Month.catch(monthOf(useToday())).parse(route.params?.month)
  const board = useRentBoard(month)
  const contracts = useContracts()
  const unlistedCount = countUnlistedLeases(contracts.data ?? [], board.data?.items ?? [], month)
  const isComplete = contracts.data !== undefined && unlistedCount === 0
  const show = (chosen?: string): void => navigation.setParams({ month: chosen })
  return (
    <Layout
      title={t('rent.title')}
      leading="logo"
      actions={<OwnerActions />}
      hero={<RentHero month={month} onMonth={show} summary={board.data?.summary} isComplete={isComplete} />}
      scrolledSubtitle={formatMonth(month)}
      refreshable
    >
      <Loaded queries={[board, contracts]} skeleton={<CardsSkeleton count={4} />}>
        {(loaded) => (
          <>
            <RentList board={loaded} month={month} />
            <MoreLeases month={month} board={board} unlistedCount={unlistedCount} onThisMonth={show} />
          </>
        )}
      </Loaded>
    </Layout>
  )
}
