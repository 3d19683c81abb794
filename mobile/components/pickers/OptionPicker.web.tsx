import type { ReactNode } from 'react'
import { useTheme } from '@/theme'
import { FocusRing, unseenControl } from './FocusRing'
import { OptionList } from './OptionList'
import type { OptionPickerProps, OptionValue } from './types'

export const OptionPicker = <Value extends OptionValue>({ label, disabled, hitSlop, style, children, ...list }: OptionPickerProps<Value>): ReactNode => {
  const { colors } = useTheme()
  const menu = { color: colors.onSurface, backgroundColor: colors.surface }
  return (
    <FocusRing style={style} face={children}>
      <OptionList aria-label={label} enabled={!disabled} style={[unseenControl(hitSlop), menu]} {...list} />
    </FocusRing>
  )
}
