import { SignIn } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { z } from 'zod'
import { Button, Layout, Link, Logo, PasswordField, Text } from '@/components'
import { EmailField } from '@/components/auth/fields'
import { ProviderButtons } from '@/components/auth/ProviderButtons'
import { signsIn } from '@/hooks/useOwner'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { api } from '@/services/api'
import { space } from '@/theme'

const Claim = (): ReactNode => (
  <View style={styles.claim}>
    <View style={styles.brand}>
      <Logo size={48} inverted />
      <Text variant="headlineSmall" color="onAppBar" maxFontSizeMultiplier={1.5}>Mietfluss</Text>
    </View>
    <Text role="heading" variant="headlineSmall" color="onAppBar" maxFontSizeMultiplier={1.5}>{t('auth.headline')}</Text>
    <Text variant="bodyLarge" color="onAppBarMuted">{t('auth.subline')}</Text>
  </View>
)

export const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>): ReactNode => {
  const form = useSchemaForm(SignIn, { email: '', password: '' })
  const signIn = useWrite((body: z.input<typeof SignIn>) => api.signIn({ body }), { ...signsIn, form })
  const submit = form.handleSubmit(signIn.run)
  return (
    <Layout title={t('auth.signIn')} headerless plain hero={<Claim />}>
      <View style={styles.form}>
        <EmailField control={form.control} name="email" enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <View style={styles.forgot}>
          <Link label={t('auth.forgot.title')} onPress={() => navigation.navigate('ForgotPassword')} />
        </View>
        <Button label={t('auth.signIn')} busy={signIn.busy} onPress={submit} />
        <ProviderButtons />
        <View style={styles.signUp}>
          <Text muted>{t('auth.newHere')}</Text>
          <Link label={t('auth.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
        </View>
      </View>
    </Layout>
  )
}

const styles = StyleSheet.create({
  claim: { gap: space.sm, maxWidth: 320, paddingHorizontal: space.sm, paddingTop: space.xl, paddingBottom: space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.lg },
  form: { flexGrow: 1, gap: space.md, padding: space.sm },
  forgot: { flexDirection: 'row', justifyContent: 'flex-end', marginBottom: space.xs },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: 'auto',
    paddingTop: space.lg,
  },
})
