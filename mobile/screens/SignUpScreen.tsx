import { SignUp } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, Intro, Layout, Logo, Notice } from '@/components'
import { EmailField, NewPasswordField } from '@/components/auth/fields'
import { signsIn } from '@/hooks/useOwner'
import { useSignUpRequest } from '@/hooks/usePasswordRequests'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'

export const SignUpScreen = ({ navigation }: ScreenProps<'SignUp'>): ReactNode => {
  const form = useSchemaForm(SignUp, { email: '', password: '' })
  const signUp = useWrite(useSignUpRequest(), { ...signsIn, form })
  const submit = form.handleSubmit(signUp.run)
  return (
    <Layout title={t('auth.signUp.title')} plain footer={<Button label={t('auth.signUp.submit')} busy={signUp.busy} onPress={submit} />}>
      <Intro headline={t('auth.signUp.headline')} text={t('auth.signUp.intro')}><Logo size={72} /></Intro>
      <EmailField control={form.control} name="email" enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} name="password" label={t('auth.password')} onSubmitEditing={submit} />
      <Notice
        icon="shield-lock-outline"
        message={t('auth.signUp.privacy')}
        action={{ label: t('auth.signUp.readPrivacy'), trailingIcon: 'chevron-right', onPress: () => navigation.navigate('Privacy') }}
      />
    </Layout>
  )
}
