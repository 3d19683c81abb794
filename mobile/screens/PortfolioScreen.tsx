import type { ReactNode } from 'react'
import { Layout, OwnerActions } from '@/components'
import { t } from '@/lang/i18n'

export const PortfolioScreen = (): ReactNode => <Layout title={t('portfolio.title')} leading="logo" actions={<OwnerActions />} />
