import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { Checkbox, type ToggleProps } from '../Toggles'
import type { FieldProps } from './Field'

type CheckboxFieldProps<Values extends FieldValues, Checked> = FieldProps<Values, Checked> & Omit<ToggleProps, 'value' | 'onChange'>

export const CheckboxField = <Values extends FieldValues, Checked>({ control, name, ...props }: CheckboxFieldProps<Values, Checked>): ReactNode => {
  const { field } = useController({ control, name })
  return <Checkbox value={Boolean(field.value)} onChange={field.onChange} {...props} />
}
