import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ChangePasswordScreen = (): ReactNode => <Layout title={t('settings.title')} />
