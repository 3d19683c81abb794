import type { ReactNode } from 'react'
import { BankStep } from '@/components/onboarding/BankStep'
import { PropertyStep } from '@/components/onboarding/PropertyStep'
import { ReviewStep } from '@/components/onboarding/ReviewStep'
import { useOnboarding } from '@/hooks/useOnboarding'
import { changeUser } from '@/hooks/useOwner'
import { useWrite } from '@/hooks/useWrite'

export const OnboardingScreen = (): ReactNode => {
  const { step, goTo } = useOnboarding()
  const finish = useWrite(() => changeUser({ onboarded: true }))
  switch (step) {
    case 'bank':
      return <BankStep onNext={() => goTo('property')} />
    case 'property':
      return <PropertyStep onNext={() => goTo('review')} />
    case 'review':
      return <ReviewStep busy={finish.busy} onNext={finish.run} />
  }
}
