import type { ReactNode } from 'react'
import { Layout, OwnerActions } from '@/components'
import { t } from '@/lang/i18n'

export const AccountsScreen = (): ReactNode => <Layout title={t('accounts.title')} leading="logo" actions={<OwnerActions />} />
