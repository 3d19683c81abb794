import { TZDate } from '@date-fns/tz'
import type { DayRange } from '@mietfluss/types'
import { lightFormat } from 'date-fns/lightFormat'
import { listRange, memoised } from './collections'

export const TIME_ZONE = 'Europe/Berlin'
const DAY_MS = 86_400_000
const MIN_DAYS_IN_MONTH = 28
const ZERO_CODE = '0'.charCodeAt(0)

/** The day in Berlin at an instant. */
export const dayAt = (instant: Date): string => lightFormat(new TZDate(instant, TIME_ZONE), 'yyyy-MM-dd')

/** As `Number(text.slice(index, index + 2))`, without allocating a string. */
const parseTwoDigits = (text: string, index: number): number => (text.charCodeAt(index) - ZERO_CODE) * 10 + text.charCodeAt(index + 1) - ZERO_CODE

export const yearOf = (dayOrMonth: string): number => parseTwoDigits(dayOrMonth, 0) * 100 + parseTwoDigits(dayOrMonth, 2)
export const monthOf = (day: string): string => day.slice(0, 7)
export const dayOfMonth = (day: string): number => parseTwoDigits(day, 8)
const monthIndex = (dayOrMonth: string): number => parseTwoDigits(dayOrMonth, 5) - 1

/** The instant at which a day begins in Berlin. */
export const startOfDay = (day: string): Date => new Date(new TZDate(yearOf(day), monthIndex(day), dayOfMonth(day), TIME_ZONE).getTime())

/** Days since 1970, for loops that compare many dates. */
export const dayNumber = (day: string): number => Math.round(Date.UTC(yearOf(day), monthIndex(day), dayOfMonth(day)) / DAY_MS)
export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from)

export const addDays = (day: string, days: number): string => {
  const shiftedDay = dayOfMonth(day) + days
  const isInSameMonth = shiftedDay >= 1 && shiftedDay <= MIN_DAYS_IN_MONTH
  return isInSameMonth ? dayIn(monthOf(day), shiftedDay) : new Date((dayNumber(day) + days) * DAY_MS).toISOString().slice(0, 10)
}

/** Months since the year 0. */
export const monthNumber = (dayOrMonth: string): number => yearOf(dayOrMonth) * 12 + monthIndex(dayOrMonth)
export const monthFromNumber = memoised((number: number): string => `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`)
export const monthsBetween = (from: string, to: string): number => monthNumber(to) - monthNumber(from)
export const addMonths = (month: string, months: number): string => monthFromNumber(monthNumber(month) + months)

/** Both ends included; empty if `to` is before `from`. */
export const monthRange = (from: string, to: string): string[] => listRange(monthNumber(from), monthNumber(to)).map(monthFromNumber)

export const daysInMonth = (month: string): number =>
  Math.round((Date.UTC(yearOf(month), monthIndex(month) + 1) - Date.UTC(yearOf(month), monthIndex(month))) / DAY_MS)
export const dayIn = (month: string, day: number): string => `${month}-${String(day).padStart(2, '0')}`
export const lastDayOf = (month: string): string => dayIn(month, daysInMonth(month))

/** Sorts ranges, and joins those that touch or overlap. */
export const mergeRanges = (ranges: DayRange[]): DayRange[] => {
  const merged: DayRange[] = []
  for (const { from, to } of [...ranges].sort((a, b) => daysBetween(b.from, a.from))) {
    const last = merged.at(-1)
    if (!last || daysBetween(last.to, from) > 1) {
      merged.push({ from, to })
    } else if (to > last.to) {
      last.to = to
    }
  }
  return merged
}

/** The days between merged ranges. */
export const gapsBetween = (merged: DayRange[]): DayRange[] =>
  merged.flatMap(({ to }, index) => {
    const next = merged[index + 1]
    return next ? [{ from: addDays(to, 1), to: addDays(next.from, -1) }] : []
  })
