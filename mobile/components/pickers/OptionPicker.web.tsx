import type { ReactNode } from 'react'
import { useTheme } from '@/theme'
import { FocusRing, unseenControl } from './FocusRing'
import { OptionList } from './OptionList'
import type { OptionPickerProps, OptionValue } from './types'

export const OptionPicker = <Value extends OptionValue>({ label, hitSlop, style, children, ...list }: OptionPickerProps<Value>): ReactNode => {
  const { colors } = useTheme()
  const menu = { color: colors.onSurface, backgroundColor: colors.surface }
  return (
    <FocusRing style={style} face={children}>
      <OptionList aria-label={label} style={[unseenControl(hitSlop), menu]} {...list} />
    </FocusRing>
  )
}
