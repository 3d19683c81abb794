import type { RentBoard } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AmountRow, Icon, Link, RowSection, SectionTitle, Unfolding } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import { useReminder } from '@/hooks/useReminder'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, space } from '@/theme'
import { arrearsByLease, formatBoardLocation, inArrears } from '@/utils/rent'
import { PeriodCard } from './PeriodCard'

interface RentListProps {
  board: RentBoard
  month: string
}

export const RentList = ({ board: { items, earlierOpen }, month }: RentListProps): ReactNode => {
  const navigation = useNavigation()
  const { data: properties } = useProperties()
  const remind = useReminder()
  const openAccount = (contractId: string): void => navigation.navigate('LeaseAccount', { contractId })
  return (
    <>
      <RowSection title={t('rent.earlier.title')}>
        {arrearsByLease(earlierOpen).map(({ contractId, tenant, months, cents }) => (
          <AmountRow
            key={contractId}
            left={<Icon name="alert-circle" color="error" />}
            title={tenant}
            detail={months}
            cents={cents}
            color="error"
            onPress={() => openAccount(contractId)}
          />
        ))}
      </RowSection>
      {earlierOpen.length > 0 && <SectionTitle title={formatMonth(month)} />}
      <Unfolding items={items}>
        {(shown) => shown.map((period) => (
          <PeriodCard key={period.id} period={period} title={period.tenant} place={formatBoardLocation(period, items.length, properties)}>
            <View style={[layout.spread, styles.links]}>
              <Link icon="book-open-outline" label={t('rent.account.title')} onPress={() => openAccount(period.contractId)} />
              {inArrears(period) && (
                <Link
                  icon="share-variant-outline"
                  label={t('rent.reminder.action')}
                  onPress={() => remind([period, ...earlierOpen.filter(({ contractId }) => contractId === period.contractId)])}
                />
              )}
            </View>
          </PeriodCard>
        ))}
      </Unfolding>
    </>
  )
}

const styles = StyleSheet.create({ links: { rowGap: space.xl } })
