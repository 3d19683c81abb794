import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { DetectionsInbox } from '@/components/detections/DetectionsInbox'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'

export const DetectionsScreen = ({ navigation }: ScreenProps<'Detections'>): ReactNode => (
  <Layout title={t('detections.title')} refreshable>
    <DetectionsInbox onEmptied={() => navigation.isFocused() && navigation.goBack()} />
  </Layout>
)
