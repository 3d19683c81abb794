import { type ReactNode, useState } from 'react'
import { EmptyState, Layout, Loaded, SearchField, Text } from '@/components'
import { Candidates } from '@/components/rent/Candidates'
import { useRentBoard } from '@/hooks/useBooks'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { itemOf } from '@/utils/itemOf'
import { openAmountOf } from '@/utils/rent'

export const LinkPaymentScreen = ({ route: { params: { periodId, month } } }: ScreenProps<'LinkPayment'>): ReactNode => {
  const [search, setSearch] = useState('')
  const { data: board, error, fetchStatus } = useRentBoard(month)
  return (
    <Layout title={t('rent.link')} leading="close" bar={<SearchField placeholder={t('rent.candidates.search')} onSearch={setSearch} />}>
      <Loaded queries={[itemOf({ data: board?.items, error, fetchStatus }, periodId)]}>
        {(period) => (period ? (
          <>
            <Text muted><Text variant="titleSmall">{period.tenant}</Text> · {formatMonth(month)} · {openAmountOf(period)}</Text>
            <Candidates period={period} search={search} />
          </>
        ) : (
          <EmptyState
            icon="calendar-remove-outline"
            tone="neutral"
            title={t('rent.candidates.gone.title')}
            message={t('rent.candidates.gone.message')}
          />
        ))}
      </Loaded>
    </Layout>
  )
}
