import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const LeaseAccountScreen = (): ReactNode => <Layout title={t('rent.title')} />
