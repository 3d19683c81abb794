import type { DayRange } from '@mietfluss/types'
import { dayIn, daysInMonth, monthRange } from '../calendar'

const BANK_HOLIDAYS = ['01-01', '05-01', '12-24', '12-25', '12-26', '12-31']

const isBankDay = (day: string): boolean => new Date(day).getUTCDay() % 6 !== 0 && !BANK_HOLIDAYS.includes(day.slice(5))

/** The months of a year in which one of the coverages misses a past day on which banks book. */
export const monthsWithoutData = (coverages: DayRange[][], year: number, today: string): string[] => {
  const isMissing = (day: string): boolean =>
    day < today && isBankDay(day) && coverages.some((coverage) => !coverage.some(({ from, to }) => from <= day && day <= to))
  return monthRange(`${year}-01`, `${year}-12`)
    .filter((month) => Array.from({ length: daysInMonth(month) }, (_, index) => dayIn(month, index + 1)).some(isMissing))
}
