import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const TransactionListScreen = (): ReactNode => <Layout title={t('transactions.title')} />
