import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ImportStatementScreen = (): ReactNode => <Layout title={t('statements.title')} />
