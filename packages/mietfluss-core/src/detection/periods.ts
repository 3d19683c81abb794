import type { ContractType } from '@mietfluss/types'
import { monthNumber } from '../calendar'
import { type Entry, shows } from '../entry'
import { bestOf, commonest, distinct, groupBy, mostly, type Some } from '../collections'
import { mentionsIn, monthsMeant } from '../rent/monthMentions'
import { AHEAD_FROM_DAY } from '../rent/period'

/** A regular payment, and the number of the month that it seems to be for. The Rent Board allocates rent exactly. */
export interface Payment {
  entry: Entry
  period: number
}

const DAYS_IN_CYCLE = 30
const DAYS_OF_LEEWAY = 4
const INTERVALS = [1, 3, 6, 12]

const daysApart = (a: number, b: number): number => Math.min(Math.abs(a - b), Math.abs(DAYS_IN_CYCLE - Math.abs(a - b)))

/** The median on a circle, since a payment due on the 30th often comes on the 1st. */
export const findUsualDay = (entries: Some<Entry>): number => {
  const dayGroups = [...groupBy(entries, ({ date }) => date.dayOfMonth).values()]
  const getDay = (group: Some<Entry>): number => group[0].date.dayOfMonth
  const scoreDay = (day: number): number => dayGroups.reduce((score, group) => score + group.length * (DAYS_IN_CYCLE - daysApart(day, getDay(group))), 0)
  return bestOf(dayGroups.map(getDay), scoreDay)[0] ?? getDay(entries)
}

const namedMonth = ({ booking, date }: Entry): number | null => {
  const months = monthsMeant(mentionsIn(booking.remittance), booking.bookingDate).map(monthNumber)
  return months.find((month) => month === date.month) ?? months.find((month) => month >= date.month - 3 && month <= date.month + 1) ?? null
}

/** The month of the due day that a booking is a little early or up to three weeks late for. */
const nearestMonth = ({ date }: Entry, usualDay: number): number => {
  const late = date.dayOfMonth - usualDay
  return date.month + (late < -15 ? -1 : late > 21 ? 1 : 0)
}

export const paymentsOf = (entries: Some<Entry>, type: ContractType): Payment[] => {
  const usualDay = findUsualDay(entries)
  if (type !== 'lease') {
    return entries.map((entry) => ({ entry, period: nearestMonth(entry, usualDay) }))
  }
  const ahead = usualDay >= AHEAD_FROM_DAY && !mostly(entries.slice(-3), (entry) => namedMonth(entry) === entry.date.month)
  return entries.map((entry, index) => {
    const before = index > 0 ? entries[index - 1] : undefined
    const isRoutine = daysApart(entry.date.dayOfMonth, usualDay) <= DAYS_OF_LEEWAY && (entry.cents === before?.cents || entry.profile === before?.profile)
    // A month that a standing order repeats unchanged means nothing.
    const isTelling = !isRoutine && (shows(entry, 'month') || /\d[./-]\d/.test(entry.booking.remittance))
      && ![before, entries[index + 1]].some((other) => other?.booking.remittance === entry.booking.remittance)
    return { entry, period: (isTelling ? namedMonth(entry) : null) ?? nearestMonth(entry, usualDay) + Number(ahead) }
  })
}

export const periodsOf = (payments: Payment[]): number[] => distinct(payments.map(({ period }) => period)).sort((a, b) => a - b)

/** Null where the payments keep no rhythm that a contract can have. */
export const intervalOf = (periods: number[]): number | null => {
  const gaps = periods.slice(1).map((period, index) => period - (periods[index] ?? period))
  return commonest(gaps, (gap) => (gap === 2 ? 1 : INTERVALS.find((interval) => interval === gap)))
}

/** How many run side by side, at most. One month in common does not count, as that may be a change of tenant. */
export const mostAtOnce = (spans: { first: number, last: number }[]): number => {
  const changes = spans.flatMap(({ first, last }) => (first < last ? [{ at: first + 0.5, by: 1 }, { at: last, by: -1 }] : []))
  let [running, most] = [0, 0]
  for (const { by } of changes.sort((a, b) => a.at - b.at)) {
    running += by
    most = Math.max(most, running)
  }
  return most
}
