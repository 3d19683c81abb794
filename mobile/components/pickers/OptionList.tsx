import { Picker, type PickerProps } from '@react-native-picker/picker'
import type { ReactNode, Ref } from 'react'
import { t } from '@/lang/i18n'
import type { OptionPickerProps, OptionValue } from './types'

type OptionListProps<Value extends OptionValue> = PickerProps<string> & Pick<OptionPickerProps<Value>, 'options' | 'value' | 'onChange'> & {
  ref?: Ref<Picker<string>>
}

const keyOf = (value: OptionValue): string => String(value ?? '')

export const labelOf = <Value extends OptionValue>({ options, value }: Pick<OptionPickerProps<Value>, 'options' | 'value'>): string | undefined =>
  options.find((option) => keyOf(option.value) === keyOf(value))?.label

/** The platform's picker knows only strings, and always has one selected. */
export const OptionList = <Value extends OptionValue>({ options, value, onChange, ...props }: OptionListProps<Value>): ReactNode => {
  const pick = (key: string): void => {
    const picked = options.find((option) => keyOf(option.value) === key)
    if (picked && key !== keyOf(value)) {
      onChange(picked.value)
    }
  }
  const listed = labelOf({ options, value }) === undefined ? [{ value, label: t('common.choose') }, ...options] : options
  return (
    <Picker selectedValue={keyOf(value)} onValueChange={pick} {...props}>
      {listed.map((option) => <Picker.Item key={keyOf(option.value)} value={keyOf(option.value)} label={option.label} />)}
    </Picker>
  )
}
