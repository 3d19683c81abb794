import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const ContractFormScreen = (): ReactNode => <Layout title={t('contracts.title')} />
