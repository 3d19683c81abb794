import { useNavigation } from '@/navigation/routes'
import { changeDeviceState, type OnboardingStep } from '@/services/deviceState'
import { useDeviceState } from './useDeviceState'

interface Onboarding {
  active: boolean
  step: OnboardingStep
  /** Shows a step, from whichever screen onboarding has led to. */
  goTo: (step: OnboardingStep) => void
}

/** The step is kept on the device, so it survives a visit to the bank's page and a restart. */
export const useOnboarding = (): Onboarding => {
  const navigation = useNavigation()
  const { user, onboardingStep } = useDeviceState()
  return {
    active: user?.onboarded === false,
    step: onboardingStep,
    goTo: (step) => {
      void changeDeviceState({ onboardingStep: step })
      navigation.popTo('Onboarding')
    },
  }
}
