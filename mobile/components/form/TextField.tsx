import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { t } from '@/lang/i18n'
import { radius, size, useTheme } from '@/theme'
import { Field, type FieldProps, type Remarks } from './Field'

export interface InputProps extends Remarks, Omit<TextInputProps, 'error' | 'label'> {
  label: string
  /** A red border without a message, where a notice explains several fields at once. */
  invalid?: boolean
}

/** A text field that belongs to no form. */
export const Input = ({ label, hint, error, invalid, style, ...props }: InputProps): ReactNode => (
  <Field hint={hint} error={invalid ? undefined : error}>
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      aria-invalid={invalid || Boolean(error)}
      accessibilityHint={error ?? hint}
      error={invalid || Boolean(error)}
      // The default, `blurAndSubmit`, starts closing the keyboard before the next field gets the focus.
      submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
      outlineStyle={styles.outline}
      style={[!props.multiline && styles.line, { backgroundColor: useTheme().colors.surface }, style]}
      {...props}
    />
  </Field>
)

export type TextFieldProps<Values extends FieldValues, Checked> = FieldProps<Values, Checked> & InputProps

export const TextField = <Values extends FieldValues, Checked>({ control, name, ...props }: TextFieldProps<Values, Checked>): ReactNode => {
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })
  return <Input ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={fieldState.error?.message} {...props} />
}

export const PasswordField = <Values extends FieldValues, Checked>(props: TextFieldProps<Values, Checked>): ReactNode => {
  const [shown, setShown] = useState(false)
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      right={(
        <TextInput.Icon
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          forceTextInputFocus={false}
          onPress={() => setShown(!shown)}
        />
      )}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  // Paper draws the outline 2 dp taller than it is told.
  line: { height: size.control - 2 },
})
