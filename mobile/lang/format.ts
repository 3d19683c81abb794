import { daysBetween } from '@mietfluss/core/calendar'
import { format } from 'date-fns/format'
import { de } from 'date-fns/locale/de'
import { enGB } from 'date-fns/locale/en-GB'
import { parseISO } from 'date-fns/parseISO'
import { language, t } from './i18n'

const LOCALES = { de, en: enGB }

const DATE_STYLES = {
  medium: { en: 'd MMM yyyy', de: 'dd.MM.yyyy' },
  short: { en: 'd MMM', de: 'd. MMM' },
  dayMonth: { en: 'd MMMM', de: 'd. MMMM' },
  weekday: { en: 'EEEE, d MMMM', de: 'EEEE, d. MMMM' },
  full: { en: 'EEE, d MMMM yyyy', de: 'EEE, d. MMMM yyyy' },
}
const MONTH_STYLES = { long: 'LLLL yyyy', short: 'LLL yyyy', name: 'LLLL', abbreviation: 'LLL', letter: 'LLLLL' }

const numberFormats = new Map<string, Intl.NumberFormat>()

/** Formats are kept, because making one is slow on Hermes. */
export const formatNumber = (value: number, options: Intl.NumberFormatOptions = {}): string => {
  const key = language() + JSON.stringify(options)
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(LOCALES[language()].code, options)
  numberFormats.set(key, numberFormat)
  return numberFormat.format(value)
}

/** `€1,234.56` or `1.234,56 €`, with a true minus sign. `signed` adds the plus. */
export const formatMoney = (cents: number, { signed = false, currency = 'EUR' } = {}): string => {
  const plus = signed && cents > 0 ? '+' : ''
  return (cents < 0 ? '−' : plus) + formatNumber(Math.abs(cents) / 100, { style: 'currency', currency })
}

export const formatPercent = (percent: number, digits = 0): string =>
  formatNumber(percent / 100, { style: 'percent', minimumFractionDigits: digits, maximumFractionDigits: digits })

const formatIso = (iso: string, pattern: string): string => format(parseISO(iso), pattern, { locale: LOCALES[language()] })

export const formatDay = (day: string, style: keyof typeof DATE_STYLES = 'medium'): string => formatIso(day, DATE_STYLES[style][language()])

export const formatMonth = (month: string, style: keyof typeof MONTH_STYLES = 'long'): string => formatIso(month, MONTH_STYLES[style])

/** The day of a date by the phone's clock. */
export const localDay = (date: Date): string => format(date, 'yyyy-MM-dd')

/** `today`, `yesterday`, `4 Dec`, or the whole date in another year. */
export const formatRecentDay = (dayOrInstant: string, today: string): string => {
  const day = localDay(parseISO(dayOrInstant))
  const near = [t('common.today'), t('common.yesterday')][daysBetween(day, today)]
  return near ?? formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium')
}

/** `today, 09:58` */
export const formatInstant = (instant: string, today: string): string => `${formatRecentDay(instant, today)}, ${formatIso(instant, 'HH:mm')}`

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)

/** Joins the facts that are there with a middle dot. */
export const dotted = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ')
