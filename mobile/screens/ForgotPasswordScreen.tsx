import type { ReactNode } from 'react'
import { PasswordByCode } from '@/components/auth/PasswordByCode'
import { t } from '@/lang/i18n'
import { startSession } from '@/services/session'

export const ForgotPasswordScreen = (): ReactNode => <PasswordByCode title={t('auth.forgot.title')} onDone={startSession} />
