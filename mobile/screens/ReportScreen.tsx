import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ReportScreen = (): ReactNode => <Layout title={t('report.title')} />
