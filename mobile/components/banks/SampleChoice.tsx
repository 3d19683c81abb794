import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Notice, Radio } from '@/components'
import { t } from '@/lang/i18n'

interface SampleChoiceProps {
  remove: boolean
  onChange: (remove: boolean) => void
}

/** Asked before real data joins a sample bank's. */
export const SampleChoice = ({ remove, onChange }: SampleChoiceProps): ReactNode => (
  <>
    <Notice icon="flask-outline" message={t('accounts.sample.joining')} />
    <View role="radiogroup" aria-label={t('accounts.sample.question')}>
      <Radio label={t('accounts.sample.remove')} detail={t('accounts.sample.removeDetail')} value={remove} onChange={() => onChange(true)} />
      <Radio label={t('accounts.sample.keep')} detail={t('accounts.sample.keepDetail')} value={!remove} onChange={() => onChange(false)} />
    </View>
  </>
)
