import type { PropsWithChildren, ReactNode } from 'react'
import { HeaderAction, Layout, StepBar } from '@/components'
import { useAccounts, useProperties } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { ONBOARDING_STEPS, type OnboardingStep } from '@/services/deviceState'

export interface StepProps {
  /** Leaves the step, whether it was done or skipped. */
  onNext: () => unknown
}

interface StepLayoutProps extends StepProps, PropsWithChildren {
  step: OnboardingStep
  footer: ReactNode
}

export const StepLayout = ({ step, onNext, ...page }: StepLayoutProps): ReactNode => {
  const made = { bank: useAccounts().data?.length, property: useProperties().data?.length, review: 0 }
  return (
    <Layout
      title={t('onboarding.step', { number: ONBOARDING_STEPS.indexOf(step) + 1, total: ONBOARDING_STEPS.length })}
      leading="logo"
      actions={<HeaderAction label={t('onboarding.skip')} onPress={onNext} />}
      bar={<StepBar step={step} done={ONBOARDING_STEPS.filter((name) => made[name])} />}
      {...page}
    />
  )
}
