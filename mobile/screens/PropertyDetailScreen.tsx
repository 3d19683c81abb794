import { monthOf } from '@mietfluss/core/calendar'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { HeaderAction, Layout } from '@/components'
import { PropertyCashFlow } from '@/components/properties/PropertyCashFlow'
import { PropertyContracts } from '@/components/properties/PropertyContracts'
import { type PropertyTab, PropertyTabs } from '@/components/properties/PropertyTabs'
import { PropertyTransactions } from '@/components/properties/PropertyTransactions'
import { WithProperty } from '@/components/properties/WithProperty'
import { useToday } from '@/hooks/useToday'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'

export const PropertyDetailScreen = ({ route, navigation }: ScreenProps<'PropertyDetail'>): ReactNode => {
  const today = useToday()
  const { id, month = monthOf(today) } = route.params
  const [tab, setTab] = useState<PropertyTab>('cashFlow')

  return (
    <WithProperty id={id}>
      {(property) => (
        <Layout
          title={property.name}
          actions={(
            <HeaderAction
              icon="pencil-outline"
              label={t('properties.form.editTitle')}
              onPress={() => navigation.navigate('PropertyForm', { id })}
            />
          )}
          bar={<PropertyTabs property={property} tab={tab} onTab={setTab} />}
          barStyle={styles.bar}
          pageKey={tab}
          scroll={tab !== 'transactions'}
          refreshable
        >
          {tab === 'cashFlow' && <PropertyCashFlow propertyId={id} month={month} onMonth={(picked) => navigation.setParams({ month: picked })} />}
          {tab === 'contracts' && <PropertyContracts property={property} />}
          {tab === 'transactions' && <PropertyTransactions propertyId={id} />}
        </Layout>
      )}
    </WithProperty>
  )
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 } })
