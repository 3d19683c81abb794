import type { ReactNode } from 'react'
import { Layout } from '@/components'
import { t } from '@/lang/i18n'

export const OnboardingScreen = (): ReactNode => <Layout title={t('banks.title')} />
