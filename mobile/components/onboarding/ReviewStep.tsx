import type { ReactNode } from 'react'
import { Button } from '@/components'
import { DetectionsInbox } from '@/components/detections/DetectionsInbox'
import { useDetections } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { StepLayout, type StepProps } from './StepLayout'

interface ReviewStepProps extends StepProps {
  busy: boolean
}

/** While suggestions wait, accepting them is the main action, and leaving is the quieter one. */
export const ReviewStep = ({ busy, onNext }: ReviewStepProps): ReactNode => {
  const mode = useDetections().data?.length ? 'tonal' : 'contained'
  return (
    <StepLayout step="review" onNext={onNext} footer={<Button mode={mode} label={t('onboarding.finish')} busy={busy} onPress={onNext} />}>
      <DetectionsInbox onEmptied={onNext} />
    </StepLayout>
  )
}
