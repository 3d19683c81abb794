import { addMonths, monthsBetween, yearOf } from '@mietfluss/core/calendar'
import type { Totals } from '@mietfluss/types'
import { formatMoney, formatMonth, formatNumber } from '@/lang/format'
import { t } from '@/lang/i18n'
import { amountsOf, FLOWS, type Slice, SLICES } from './slices'

const MOST_STEPS = 6
const AXIS_CHARACTER_WIDTH = 8
const STEPS_IN_CENTS = Array.from({ length: 13 }, (_, power) => [100, 200, 300, 500].map((cents) => cents * 10 ** power)).flat()

/** The value between two grid lines, and how many such steps lie above and below zero. */
interface Scale {
  stepCents: number
  above: number
  below: number
}

const EMPTY_SCALE: Scale = { stepCents: 50_000, above: 2, below: 1 }

/** The finest round scale that holds every month. */
export const scaleOf = (months: Pick<Totals, 'incomeCents' | 'expensesCents'>[]): Scale => {
  const highest = Math.max(0, ...months.map(({ incomeCents }) => incomeCents))
  const deepest = Math.max(0, ...months.map(({ expensesCents }) => -expensesCents))
  const fitting = STEPS_IN_CENTS
    .map((stepCents) => ({ stepCents, above: Math.ceil(highest / stepCents) || 1, below: Math.ceil(deepest / stepCents) || 1 }))
    .find(({ above, below }) => above + below <= MOST_STEPS)
  return fitting && highest + deepest > 0 ? fitting : EMPTY_SCALE
}

const UNITS = [{ name: 'millions', cents: 100_000_000 }, { name: 'thousands', cents: 100_000 }] as const

/** `€500`, `−€1.5k`, `€2m`. Hermes has no compact notation. */
export const axisLabel = (cents: number): string => {
  const unit = UNITS.find((each) => Math.abs(cents) >= each.cents) ?? { name: 'euros', cents: 100 } as const
  return (cents < 0 ? '−' : '') + t(`portfolio.chart.${unit.name}`, { number: formatNumber(Math.abs(cents) / unit.cents) })
}

/** The chart goes back twelve months at a time, so that its bars stay put when one of them is tapped. */
export const lastChartMonth = (month: string, currentMonth: string): string =>
  month > currentMonth ? month : addMonths(currentMonth, -12 * Math.floor(monthsBetween(month, currentMonth) / 12))

/** `Jan – Dec 2026`, or `Mar 2025 – Feb 2026`. */
export const chartSpan = (lastMonth: string): string => {
  const first = addMonths(lastMonth, -11)
  return `${formatMonth(first, yearOf(first) === yearOf(lastMonth) ? 'abbreviation' : 'short')} – ${formatMonth(lastMonth, 'short')}`
}

/** The slices that have a bar, in three columns where their names leave the room, else in two. */
export const legendOf = (months: Totals[], cramped: boolean): Slice[][] => {
  const present = new Set(months.flatMap((totals) => FLOWS.flatMap((flow) => amountsOf(totals, flow))).map(({ slice }) => slice))
  const listed = SLICES.filter((slice) => present.has(slice))
  const rows = Math.ceil(listed.length / (cramped || listed.length > 6 || present.has('unsplit_loan') ? 2 : 3))
  return listed.flatMap((_, index) => (index % rows === 0 ? [listed.slice(index, index + rows)] : []))
}

/** Room for the longest label of the axis. */
export const axisWidthOf = ({ stepCents, above, below }: Scale): number => {
  const labels = Array.from({ length: above + below + 1 }, (_, line) => axisLabel((line - below) * stepCents))
  return AXIS_CHARACTER_WIDTH * (1 + Math.max(...labels.map((label) => label.replace(/[\s.,]/g, '').length)))
}

/** What a screen reader says for a month's bar. */
export const monthInWords = ({ month, incomeCents, expensesCents, netCents }: Totals & { month: string }): string =>
  t('portfolio.chart.month', {
    month: formatMonth(month),
    income: formatMoney(incomeCents),
    expenses: formatMoney(Math.abs(expensesCents)),
    net: formatMoney(netCents, { signed: true }),
  })
