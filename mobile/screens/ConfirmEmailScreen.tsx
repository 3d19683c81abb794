import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ConfirmEmailScreen = (): ReactNode => <Layout title={t('notifications.title')} />
