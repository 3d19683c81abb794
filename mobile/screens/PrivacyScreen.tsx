import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const PrivacyScreen = (): ReactNode => <Layout title={t('privacy.title')} />
