import type { ReactNode } from 'react'
import { Button } from '@/components'
import { BankStep } from '@/components/onboarding/BankStep'
import { PropertyStep } from '@/components/onboarding/PropertyStep'
import { StepLayout } from '@/components/onboarding/StepLayout'
import { useOnboarding } from '@/hooks/useOnboarding'
import { changeUser } from '@/hooks/useOwner'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'

export const OnboardingScreen = (): ReactNode => {
  const { step, goTo } = useOnboarding()
  const finish = useWrite(() => changeUser({ onboarded: true }))
  switch (step) {
    case 'bank':
      return <BankStep onNext={() => goTo('property')} />
    case 'property':
      return <PropertyStep onNext={() => goTo('review')} />
    case 'review':
      return (
        <StepLayout step="review" onNext={finish.run} footer={<Button label={t('onboarding.finish')} busy={finish.busy} onPress={finish.run} />}>
        </StepLayout>
      )
  }
}
