import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const SettingsScreen = (): ReactNode => <Layout title={t('settings.title')} />
