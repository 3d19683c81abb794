import { EmailConfirmation } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import type { z } from 'zod'
import { Button, IconTile, Intro, Layout } from '@/components'
import { CodeField } from '@/components/auth/fields'
import { useUser } from '@/hooks/useDeviceState'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { api } from '@/services/api'
import { rememberUser } from '@/services/session'

export const ConfirmEmailScreen = ({ navigation }: ScreenProps<'ConfirmEmail'>): ReactNode => {
  const { email, emailConfirmed } = useUser()
  const [sent, setSent] = useState(false)
  const form = useSchemaForm(EmailConfirmation, { code: '' })
  const send = useWrite(() => api.sendEmailCode(), { refresh: false, success: sent ? t('auth.code.resent') : undefined, onDone: () => setSent(true) })
  const confirm = useWrite((body: z.input<typeof EmailConfirmation>) => api.confirmEmail({ body }), { form, refresh: false, onDone: rememberUser })
  const submit = form.handleSubmit(confirm.run)
  const title = t('notifications.confirmEmail.title')

  if (emailConfirmed) {
    return (
      <Layout title={title} plain footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <Intro headline={t('notifications.confirmEmail.doneHeadline')} text={t('notifications.confirmEmail.done', { email })}>
          <IconTile icon="check-bold" tone="positive" size={72} round />
        </Intro>
      </Layout>
    )
  }
  if (!sent) {
    return (
      <Layout title={title} plain footer={<Button label={t('auth.code.send')} busy={send.busy} onPress={send.run} />}>
        <Intro headline={t('notifications.confirmEmail.headline')} text={t('notifications.confirmEmail.intro', { email })}>
          <IconTile icon="email-outline" size={72} round />
        </Intro>
      </Layout>
    )
  }
  return (
    <Layout title={title} plain footer={<Button label={t('notifications.confirmEmail.submit')} busy={confirm.busy} onPress={submit} />}>
      <Intro headline={t('notifications.confirmEmail.sentHeadline')} text={t('notifications.confirmEmail.sent', { email })}>
        <IconTile icon="email-fast-outline" size={72} round />
      </Intro>
      <CodeField control={form.control} name="code" onSubmitEditing={submit} />
      <Button mode="text" label={t('auth.code.resend')} busy={send.busy} onPress={send.run} />
    </Layout>
  )
}
