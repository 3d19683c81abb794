import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const LinkPaymentScreen = (): ReactNode => <Layout title={t('rent.title')} />
