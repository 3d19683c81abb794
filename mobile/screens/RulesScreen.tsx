import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const RulesScreen = (): ReactNode => <Layout title={t('rules.title')} />
