import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns/parseISO'
import { type ReactNode, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { formatDay, localDay } from '@/lang/format'
import { language, t } from '@/lang/i18n'
import { useTheme } from '@/theme'
import { Touchable } from '../Touchable'
import { PickerSheet } from './PickerSheet'
import type { DayPickerProps } from './types'

export const DayPicker = ({ label, value, today, onChange, children, ...props }: DayPickerProps): ReactNode => {
  const { colors } = useTheme()
  const [marked, setMarked] = useState<Date | null>(null)

  const open = (): void => {
    const start = parseISO(value ?? today)
    Keyboard.dismiss()
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ mode: 'date', value: start, firstDayOfWeek: 1, onValueChange: (_, date) => onChange(localDay(date)) })
    } else {
      setMarked(start)
    }
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value ? formatDay(value) : t('common.none')} onPress={open} {...props}>{children}</Touchable>
      {marked && (
        <PickerSheet title={label} onClose={() => setMarked(null)} onDone={() => onChange(localDay(marked))}>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={language()}
            accentColor={colors.primary}
            value={marked}
            onValueChange={(_, date) => setMarked(date)}
          />
        </PickerSheet>
      )}
    </>
  )
}
