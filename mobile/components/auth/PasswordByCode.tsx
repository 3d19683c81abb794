import { ForgotPassword, PasswordReset, type Session } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import type { z } from 'zod'
import { Button, IconTile, Intro, Layout, Text } from '@/components'
import { useResetPasswordRequest } from '@/hooks/usePasswordRequests'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { CodeField, EmailField, NewPasswordField } from './fields'

const sendCode = (body: z.input<typeof ForgotPassword>): Promise<unknown> => api.forgotPassword({ body })

interface AddressStepProps {
  title: string
  email?: string
  onSent: (email: string) => void
}

const AddressStep = ({ title, email, onSent }: AddressStepProps): ReactNode => {
  const form = useSchemaForm(ForgotPassword, { email: email ?? '' })
  const send = useWrite(sendCode, { form, refresh: false, onDone: (_, sent) => onSent(sent.email) })
  const submit = form.handleSubmit(send.run)
  return (
    <Layout title={title} plain footer={<Button label={t('auth.code.send')} busy={send.busy} onPress={submit} />}>
      <Intro headline={t('auth.forgot.headline')} text={t('auth.forgot.intro')}><IconTile icon="lock-reset" size={72} round /></Intro>
      <EmailField control={form.control} name="email" readOnly={Boolean(email)} enterKeyHint="send" onSubmitEditing={submit} />
    </Layout>
  )
}

interface PasswordByCodeProps {
  title: string
  /** The address, where the owner is signed in. */
  email?: string
  onDone: (session: Session) => unknown
}

const PasswordStep = ({ title, email, onDone }: Required<PasswordByCodeProps>): ReactNode => {
  const form = useSchemaForm(PasswordReset, { email, code: '', password: '' })
  const resend = useWrite(sendCode, { refresh: false, success: t('auth.code.resent') })
  const reset = useWrite(useResetPasswordRequest(), {
    form,
    refresh: false,
    success: t('auth.newPassword.saved'),
    onDone,
  })
  const submit = form.handleSubmit(reset.run)
  return (
    <Layout title={title} plain footer={<Button label={t('auth.newPassword.submit')} busy={reset.busy} onPress={submit} />}>
      <Text variant="bodyLarge" muted>{t('auth.forgot.sent', { email })}</Text>
      <CodeField control={form.control} name="code" />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <Button mode="text" label={t('auth.code.resend')} busy={resend.busy} onPress={() => resend.run({ email })} />
    </Layout>
  )
}

/** Sets a password without the old one, by a code that is mailed. */
export const PasswordByCode = ({ title, email, onDone }: PasswordByCodeProps): ReactNode => {
  const [sentTo, setSentTo] = useState<string | null>(null)
  return sentTo ? <PasswordStep title={title} email={sentTo} onDone={onDone} /> : <AddressStep title={title} email={email} onSent={setSentTo} />
}
