import type { ReactNode } from 'react'
import { Layout, OwnerActions } from '@/components'
import { t } from '@/lang/i18n'

export const TransactionsScreen = (): ReactNode => <Layout title={t('transactions.title')} leading="logo" actions={<OwnerActions />} />
