import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { DetectionsInbox } from '@/components/detections/DetectionsInbox'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { t } from '@/lang/i18n'

export const DetectionsScreen = (): ReactNode => (
  <Layout title={t('detections.title')} refreshable>
    <DetectionsInbox onEmptied={useCloseScreen()} />
  </Layout>
)
