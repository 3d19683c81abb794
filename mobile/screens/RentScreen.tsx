import type { ReactNode } from 'react'
import { Layout, OwnerActions } from '@/components'
import { t } from '@/lang/i18n'

export const RentScreen = (): ReactNode => <Layout title={t('rent.title')} leading="logo" actions={<OwnerActions />} />
