import { NewPassword } from '@mietfluss/types'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { PasswordField, TextField, type TextFieldProps } from '@/components'
import { t } from '@/lang/i18n'

type Props<Values extends FieldValues, Checked> = Omit<TextFieldProps<Values, Checked>, 'label'> & { label?: string }

/** Marked as the user name, which is what password managers look for. */
export const EmailField = <Values extends FieldValues, Checked>(props: Props<Values, Checked>): ReactNode =>
  <TextField label={t('auth.email')} inputMode="email" autoComplete="username" autoCapitalize="none" autoCorrect={false} {...props} />

export const NewPasswordField = <Values extends FieldValues, Checked>(props: Props<Values, Checked>): ReactNode => (
  <PasswordField
    label={t('auth.newPassword.label')}
    hint={t('auth.passwordHint', { length: Number(NewPassword.minLength) })}
    autoComplete="new-password"
    enterKeyHint="done"
    {...props}
  />
)

export const CodeField = <Values extends FieldValues, Checked>(props: Props<Values, Checked>): ReactNode =>
  <TextField label={t('auth.code.label')} inputMode="numeric" autoComplete="one-time-code" autoFocus {...props} />
