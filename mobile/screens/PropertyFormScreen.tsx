import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const PropertyFormScreen = (): ReactNode => <Layout title={t('properties.title')} />
