import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ConnectBankScreen = (): ReactNode => <Layout title={t('banks.title')} />
