import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export type OptionValue = string | number | null | undefined

export interface Option<Value extends OptionValue> {
  value: Value
  label: string
}

/** A picker has no look of its own: it lays the platform's control behind a tap on its children. */
interface PickerProps {
  /** What a screen reader says, and the picker's title. */
  label: string
  hitSlop?: number
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export interface OptionPickerProps<Value extends OptionValue> extends PickerProps {
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => unknown
}

export interface DayPickerProps extends PickerProps {
  value: string | null
  /** Where the calendar opens while there is no value. */
  today: string
  onChange: (day: string) => void
}
