import type { ReactNode } from 'react'
import { FocusRing, unseenControl } from './FocusRing'
import type { DayPickerProps } from './types'

export const DayPicker = ({ label, value, onChange, style, children }: DayPickerProps): ReactNode => (
  <FocusRing style={style} face={children}>
    <input
      type="date"
      aria-label={label}
      max="2199-12-31"
      value={value ?? ''}
      onChange={({ target }) => target.value && onChange(target.value)}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      style={{ ...unseenControl(), boxSizing: 'border-box', colorScheme: 'light dark' }}
    />
  </FocusRing>
)
