import { parseTypedAmount } from '@mietfluss/core/money'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { formatMoney, formatNumber } from '@/lang/format'
import { t } from '@/lang/i18n'
import { Input, type TextFieldProps } from './TextField'

interface Notation {
  /** Null for a text that is no figure. */
  parse: (typed: string) => number | null
  format: (value: number) => string
  unreadable: string
}

/** The form holds a number: null while the field is empty, and NaN, which no schema accepts, while it is unreadable. */
const FigureField = <Values extends FieldValues, Checked>({
  control, name, parse, format, unreadable, ...props
}: TextFieldProps<Values, Checked> & Notation): ReactNode => {
  const { field: { ref, value, onChange, onBlur }, fieldState: { error } } = useController({ control, name })
  const [typed, setTyped] = useState<string | null>(null)
  const read = (text: string): number | null => (text.trim() === '' ? null : parse(text) ?? NaN)
  const formatted = Number.isFinite(value) ? format(value) : ''

  return (
    <Input
      ref={ref}
      value={typed !== null && Object.is(read(typed), value) ? typed : formatted}
      onChangeText={(text) => {
        setTyped(text)
        onChange(read(text))
      }}
      onBlur={() => {
        setTyped(Number.isNaN(value) ? typed : null)
        onBlur()
      }}
      error={error && (Number.isNaN(value) ? unreadable : error.message)}
      selectTextOnFocus
      {...props}
    />
  )
}

/** Holds cents, typed as `1.234,56`, `1234.56` or `950 €`. */
export const AmountField = <Values extends FieldValues, Checked>(props: TextFieldProps<Values, Checked>): ReactNode =>
  <FigureField inputMode="decimal" parse={parseTypedAmount} format={formatMoney} unreadable={t('common.notAnAmount')} {...props} />

const parseNumber = (typed: string): number | null =>
  /^\s*(\d+[.,]?\d*|[.,]\d+)\s*%?\s*$/.test(typed) ? Number.parseFloat(typed.replace(',', '.')) : null

const formatRate = (percent: number): string => formatNumber(percent / 100, { style: 'percent', minimumFractionDigits: 2, maximumFractionDigits: 4 })

/** Holds a whole number or, with `percent`, a rate such as 2.4. */
export const NumberField = <Values extends FieldValues, Checked>({ percent, ...props }: TextFieldProps<Values, Checked> & { percent?: boolean }): ReactNode => (
  <FigureField
    inputMode={percent ? 'decimal' : 'numeric'}
    parse={parseNumber}
    format={percent ? formatRate : String}
    unreadable={t('common.notANumber')}
    {...props}
  />
)
