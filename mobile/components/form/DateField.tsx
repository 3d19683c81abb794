import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useToday } from '@/hooks/useToday'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { IconButton } from '../IconButton'
import { DayPicker } from '../pickers/DayPicker'
import { Field, FieldFace, FieldLabel, type FieldProps, pickedFieldStyle } from './Field'

interface DateFieldProps<Values extends FieldValues, Checked> extends FieldProps<Values, Checked> {
  label: string
  /** Can be cleared, to null. */
  optional?: boolean
}

/** Holds a day as `YYYY-MM-DD`. */
export const DateField = <Values extends FieldValues, Checked>({ control, name, label, optional }: DateFieldProps<Values, Checked>): ReactNode => {
  const { field: { value, onChange }, fieldState: { error } } = useController({ control, name })
  const today = useToday()
  const day: string | null = value || null
  const clearable = optional && day !== null
  return (
    <Field error={error?.message}>
      <DayPicker label={label} value={day} today={today} onChange={onChange} style={pickedFieldStyle}>
        <FieldFace
          text={day ? formatDay(day) : undefined}
          placeholder={t(optional ? 'common.none' : 'common.choose')}
          icon={clearable ? undefined : 'calendar-blank-outline'}
          invalid={Boolean(error)}
        />
      </DayPicker>
      <FieldLabel label={label} invalid={Boolean(error)} />
      {clearable && <IconButton icon="close" label={t('common.clear', { label })} onPress={() => onChange(null)} style={styles.clear} />}
    </Field>
  )
}

const styles = StyleSheet.create({ clear: { position: 'absolute', top: 9, right: 0 } })
