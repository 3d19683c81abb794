import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const DetectionsScreen = (): ReactNode => <Layout title={t('detections.title')} />
