import type { Findings } from '@mietfluss/types'
import type { PropsWithChildren, ReactNode } from 'react'
import { Button, Layout, StepBar } from '@/components'
import { useDetections } from '@/hooks/useBooks'
import { useOnboarding } from '@/hooks/useOnboarding'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { contractsIn } from '@/utils/reading'

const NextButton = (findings: Findings): ReactNode => {
  const navigation = useNavigation()
  const onboarding = useOnboarding()
  const { data: suggestions = [], isFetching } = useDetections()
  if (onboarding.active) {
    return <Button label={t('onboarding.nextProperty')} onPress={() => onboarding.goTo('property')} />
  }
  const review = (): void => {
    navigation.popTo('Tabs', { screen: 'Portfolio' })
    navigation.navigate('Detections')
  }
  return contractsIn(findings) > 0 && suggestions.length > 0
    ? <Button label={t('banks.sync.review')} onPress={review} />
    : <Button label={t('common.done')} busy={isFetching} onPress={() => navigation.popTo('Tabs', { screen: 'Accounts' })} />
}

interface ReadingLayoutProps extends PropsWithChildren {
  title: string
  /** Set once it has finished. */
  findings?: Findings
  /** Shown until then. */
  footer?: ReactNode
}

/** The frame of a first sync or an import, which is part of onboarding's first step while that lasts. */
export const ReadingLayout = ({ title, findings, footer, children }: ReadingLayoutProps): ReactNode => {
  const { active } = useOnboarding()
  return (
    <Layout
      title={title}
      leading={active && findings ? 'logo' : 'back'}
      bar={active && <StepBar step="bank" done={findings ? ['bank'] : []} />}
      footer={findings ? <NextButton {...findings} /> : footer}
    >
      {children}
    </Layout>
  )
}
