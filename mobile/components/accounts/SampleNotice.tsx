import type { ReactNode } from 'react'
import { Notice } from '@/components'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useSample } from '@/hooks/useSample'
import { t } from '@/lang/i18n'

export const SampleNotice = (): ReactNode => {
  const { present, remove } = useSample(t('accounts.sample.removed'))

  const askToRemove = useAskFirst({
    title: t('accounts.sample.question'),
    message: t('accounts.sample.removeDetail'),
    confirmLabel: t('accounts.remove.confirm'),
  }, remove.run)

  return present && (
    <Notice
      tone="neutral"
      icon="flask-outline"
      message={t('accounts.sample.notice')}
      action={{ label: t('accounts.sample.remove'), disabled: remove.busy, onPress: askToRemove }}
    />
  )
}
