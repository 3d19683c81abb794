import type { ReactNode } from 'react'
import { ErrorState } from '@/components'
import { ReadingLayout } from '@/components/banks/ReadingLayout'
import { Headline } from '@/components/banks/ReadingView'
import { useConsentReturn } from '@/hooks/useConsentReturn'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { hasStatus, messageOf } from '@/services/ApiError'

export const ConsentReturnScreen = ({ route, navigation }: ScreenProps<'ConsentReturn'>): ReactNode => {
  const { error, refetch } = useConsentReturn(route.params ?? {})
  const retry = (): unknown => (hasStatus(error, 400, 404) ? navigation.popTo('ConnectBank') : refetch())
  return (
    <ReadingLayout title={t('banks.title')}>
      {error
        ? <ErrorState title={t('banks.consent.failed')} message={messageOf(error)} onRetry={retry} />
        : <Headline text={t('banks.consent.finishing')} />}
    </ReadingLayout>
  )
}
