import type { Property } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Layout, Loaded } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

interface WithPropertyProps {
  id: string
  children: (property: Property) => ReactNode
}

/** Stands in for a screen until its property is known, and when it has been deleted. */
export const WithProperty = ({ id, children }: WithPropertyProps): ReactNode => {
  const navigation = useNavigation()
  const query = useProperties()
  const property = query.data?.find((each) => each.id === id)

  return property ? children(property) : (
    <Layout title={t('properties.title')}>
      <Loaded queries={[query]}>
        {() => (query.isFetching ? <CardsSkeleton /> : (
          <EmptyState icon="home-remove-outline" tone="neutral" title={t('properties.gone.title')} message={t('properties.gone.message')}>
            <Button mode="tonal" label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        ))}
      </Loaded>
    </Layout>
  )
}
