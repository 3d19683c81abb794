import type { Property } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, EmptyState, Layout, Loaded } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { itemOf } from '@/utils/itemOf'

interface WithPropertyProps {
  id: string
  children: (property: Property) => ReactNode
}

/** Stands in for a screen until its property is known, and when it has been deleted. */
export const WithProperty = ({ id, children }: WithPropertyProps): ReactNode => {
  const navigation = useNavigation()
  const query = itemOf(useProperties(), id)

  return query.data ? children(query.data) : (
    <Layout title={t('properties.title')}>
      <Loaded queries={[query]}>
        {() => (
          <EmptyState icon="home-remove-outline" tone="neutral" title={t('properties.gone.title')} message={t('properties.gone.message')}>
            <Button mode="tonal" label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </Loaded>
    </Layout>
  )
}
