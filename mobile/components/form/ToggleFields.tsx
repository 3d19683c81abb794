import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { Checkbox, SwitchRow, type ToggleProps } from '../Toggles'
import type { FieldProps } from './Field'

type ToggleFieldProps<Values extends FieldValues, Checked> = FieldProps<Values, Checked> & Omit<ToggleProps, 'value' | 'onChange'>

export const CheckboxField = <Values extends FieldValues, Checked>({ control, name, ...props }: ToggleFieldProps<Values, Checked>): ReactNode => {
  const { field } = useController({ control, name })
  return <Checkbox value={Boolean(field.value)} onChange={field.onChange} {...props} />
}

export const SwitchField = <Values extends FieldValues, Checked>({ control, name, ...props }: ToggleFieldProps<Values, Checked>): ReactNode => {
  const { field } = useController({ control, name })
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} style={styles.flush} {...props} />
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } })
