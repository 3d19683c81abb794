import { PasswordChange } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, Layout, PasswordField, Text } from '@/components'
import { NewPasswordField } from '@/components/auth/fields'
import { PasswordByCode } from '@/components/auth/PasswordByCode'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { useUser } from '@/hooks/useDeviceState'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useChangePasswordRequest } from '@/hooks/usePasswordRequests'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { startSession } from '@/services/session'

export const ChangePasswordScreen = (): ReactNode => {
  const closeScreen = useCloseScreen()
  const { email, hasPassword } = useUser()
  const form = useSchemaForm(PasswordChange, { currentPassword: '', password: '' })
  const change = useWrite(useChangePasswordRequest(), {
    form,
    refresh: false,
    success: t('auth.newPassword.saved'),
    onDone: closeScreen,
  })
  const submit = form.handleSubmit(change.run)
  useLeaveGuard(form)

  if (!hasPassword) {
    return <PasswordByCode title={t('auth.newPassword.set')} email={email} onDone={(session) => startSession(session).then(closeScreen)} />
  }
  return (
    <Layout title={t('auth.newPassword.change')} plain footer={<Button label={t('auth.newPassword.submit')} busy={change.busy} onPress={submit} />}>
      <Text variant="bodyLarge" muted>{t('auth.newPassword.intro')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.newPassword.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submit} />
    </Layout>
  )
}
