import { t } from '@/lang/i18n'

const INTERVALS = [[1, 'month'], [3, 'quarter'], [6, 'halfYear'], [12, 'year']] as const

export const intervalOptions = (): { value: number, label: string }[] =>
  INTERVALS.map(([value, name]) => ({ value, label: t(`contracts.every.${name}`) }))

export const intervalName = (months: number): string | undefined => intervalOptions().find(({ value }) => value === months)?.label
