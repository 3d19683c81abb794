import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { t } from '@/lang/i18n'
import { labelOf } from '../pickers/OptionList'
import { OptionPicker } from '../pickers/OptionPicker'
import type { OptionPickerProps, OptionValue } from '../pickers/types'
import { Field, FieldFace, FieldLabel, type FieldProps, pickedFieldStyle, type Remarks } from './Field'

type SelectProps<Value extends OptionValue> = Remarks & Omit<OptionPickerProps<Value>, 'children' | 'style' | 'hitSlop'>

/** A select that belongs to no form. */
export const Select = <Value extends OptionValue>({ hint, error, ...picker }: SelectProps<Value>): ReactNode => (
  <Field hint={hint} error={error}>
    <OptionPicker style={pickedFieldStyle} {...picker}>
      <FieldFace text={labelOf(picker)} placeholder={t('common.choose')} icon="menu-down" invalid={Boolean(error)} />
    </OptionPicker>
    <FieldLabel label={picker.label} invalid={Boolean(error)} />
  </Field>
)

type SelectFieldProps<Values extends FieldValues, Checked> = FieldProps<Values, Checked> & Omit<SelectProps<OptionValue>, 'value' | 'onChange'>

export const SelectField = <Values extends FieldValues, Checked>({ control, name, ...props }: SelectFieldProps<Values, Checked>): ReactNode => {
  const { field, fieldState } = useController({ control, name })
  return <Select<OptionValue> value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
}
