import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ForgotPasswordScreen = (): ReactNode => <Layout title={t('auth.title')} />
