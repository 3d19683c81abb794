import { dayAt } from '@mietfluss/core/calendar'
import { isExists } from 'date-fns/isExists'

const ISO_DAY = /^(\d{4})-?(\d\d)-?(\d\d)(?!\d)/
const GERMAN_DAY = /^(\d\d?)\.(\d\d?)\.(\d{4})$/
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/

const twoDigits = (number: number): string => String(number).padStart(2, '0')

/** Days up to the 28th exist in every month, which saves the slow `isExists`. */
const isValidDate = (year: number, month: number, day: number): boolean =>
  month >= 1 && month <= 12 && day >= 1 && (day <= 28 || isExists(year, month - 1, day))

/** Null if there is no such day, or it is a stand-in for "none", such as 0001-01-01 or 9999-12-31. */
export const dayFrom = (year: number, month: number, day: number): string | null =>
  year > 1970 && year < 2100 && isValidDate(year, month, day) ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : null

/** The day that a bank's system wrote. An instant counts for its day in Berlin. */
export const readDay = (written: string | undefined): string | null => {
  const text = written?.trim() ?? ''
  const [year, month, day] = ISO_DAY.exec(text)?.slice(1) ?? GERMAN_DAY.exec(text)?.slice(1).reverse() ?? []
  const named = dayFrom(Number(year), Number(month), Number(day))
  const instant = named && INSTANT.test(text) ? Date.parse(text) : NaN
  return Number.isNaN(instant) ? named : dayAt(new Date(instant))
}

export const fullYear = (year: number): number => (year >= 100 ? year : year + (year > 70 ? 1900 : 2000))

/** Returns the year in which `month` is nearest to `referenceDay`, for booking dates that come without a year. */
export const getNearestYear = (referenceDay: string, month: number): number =>
  Number(referenceDay.slice(0, 4)) + Math.round((Number(referenceDay.slice(5, 7)) - month) / 12)
