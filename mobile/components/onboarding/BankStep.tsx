import { CONSENT_DAYS, RENEWAL_NOTICE_DAYS } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, Intro, Notice, Point, RowSection } from '@/components'
import { useAccounts } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { Bridge } from './Bridge'
import { StepLayout, type StepProps } from './StepLayout'

const POINTS = [['readOnly', 'eye-outline'], ['limited', 'calendar-clock-outline'], ['noLogin', 'shield-lock-outline']] as const
const FIGURES = { days: CONSENT_DAYS, notice: RENEWAL_NOTICE_DAYS }

export const BankStep = ({ onNext }: StepProps): ReactNode => {
  const navigation = useNavigation()
  const count = useAccounts().data?.length ?? 0
  const chooseBank = (): void => navigation.navigate('ConnectBank')
  const footer = count > 0
    ? <Button label={t('onboarding.nextProperty')} onPress={onNext} />
    : <Button label={t('onboarding.bank.choose')} onPress={chooseBank} />

  return (
    <StepLayout step="bank" onNext={onNext} footer={footer}>
      <Intro headline={t('onboarding.bank.headline')} text={t('onboarding.bank.intro')}>
        <Bridge from="bank-outline" through="lock" />
      </Intro>
      {count > 0 && (
        <Notice tone="positive" message={t('onboarding.bank.added', { count })} action={{ label: t('onboarding.bank.another'), onPress: chooseBank }} />
      )}
      <RowSection title={t('onboarding.bank.meaning')}>
        {POINTS.map(([point, icon]) => (
          <Point key={point} icon={icon} title={t(`onboarding.bank.${point}.title`, FIGURES)} text={t(`onboarding.bank.${point}.text`, FIGURES)} />
        ))}
      </RowSection>
    </StepLayout>
  )
}
