import type { ReactNode } from 'react'
import { Button, EmptyState, Loaded } from '@/components'
import { FirstSync } from '@/components/banks/FirstSync'
import { ReadingLayout } from '@/components/banks/ReadingLayout'
import { Headline } from '@/components/banks/ReadingView'
import { useConnections } from '@/hooks/useBooks'
import { useOnboarding } from '@/hooks/useOnboarding'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { itemOf } from '@/utils/itemOf'
import { syncFailureOf } from '@/utils/reading'

export const FirstSyncScreen = ({ route, navigation }: ScreenProps<'FirstSync'>): ReactNode => {
  const onboarding = useOnboarding()
  const query = itemOf(useConnections(), route.params.connectionId)
  const failed = Boolean(query.data && syncFailureOf(query.data))
  const leave = (): void => (onboarding.active ? onboarding.goTo('property') : navigation.popTo('Tabs', { screen: 'Accounts' }))

  return (
    <ReadingLayout
      title={t('banks.sync.title')}
      findings={failed || query.data?.syncing ? undefined : query.data?.findings}
      footer={query.data && <Button mode="text" label={t(failed ? 'banks.sync.later' : 'banks.sync.background')} onPress={leave} />}
    >
      <Loaded queries={[query]} skeleton={<Headline text={t('banks.sync.running')} />}>
        {(connection) => (connection ? <FirstSync connection={connection} /> : (
          <EmptyState icon="link-variant-off" tone="neutral" title={t('banks.sync.gone.title')} message={t('banks.sync.gone.message')}>
            <Button label={t('banks.title')} onPress={() => navigation.popTo('ConnectBank')} />
          </EmptyState>
        ))}
      </Loaded>
    </ReadingLayout>
  )
}
