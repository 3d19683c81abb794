import type { ContractType } from '@mietfluss/types'
import { type Entry, shows, showsAny } from '../entry'
import { bestOf, countOf, distinct, flatMap, groupBy, lastOf, mostly, type Some } from '../collections'
import { sumOf } from '../money'
import type { Link } from './links'
import { closeness } from './separate'

/** What was paid for one period. */
export interface Paid {
  period: number
  cents: number
  entries: Entry[]
}

/** A stretch of periods with one agreed amount. */
export interface Level {
  from: number
  cents: number
  /** The periods in which just that was paid. */
  paid: Some<Paid>
}

/** A rent does not rise by more than this at once, so a larger sum holds arrears. */
const MAX_RENT_RISE = 1.25
const MAX_PERIODS_OF_DETOUR = 6

/** A payment that was returned and made again counts once. */
const paidByPeriod = (links: Link[]): Paid[] => {
  const standing: Link[] = []
  const undone = new Set<Link>()
  for (const link of links) {
    if (link.role === 'regular') {
      standing.push(link)
    } else if (link.role === 'return') {
      distinct([standing.slice(-6).findLast(({ entry }) => entry.cents === link.entry.cents)]).forEach((taken) => undone.add(taken))
    }
  }
  return [...groupBy(standing, ({ period }) => period).values()].sort((a, b) => a[0].period - b[0].period).map((all) => {
    const kept = all.length > 1 ? all.filter((link) => !undone.has(link)) : all
    const entries = (kept.length > 0 ? kept : [all[0]]).map(({ entry }) => entry)
    return { period: all[0].period, entries, cents: sumOf(entries, ({ cents }) => cents) }
  })
}

const levelsIn = (paid: Paid[]): Level[] => {
  const levels: Level[] = []
  for (const one of paid) {
    const level = levels.at(-1)
    if (level?.cents === one.cents) {
      level.paid.push(one)
    } else {
      levels.push({ from: one.period, cents: one.cents, paid: [one] })
    }
  }
  return levels
}

const payerCount = ({ entries }: Paid): number => distinct(entries.map(({ payer }) => payer)).length
const isRemarked = ({ entries }: Paid): boolean => entries.some((entry) => showsAny(entry, ['irregular', 'statement', 'instalment']) && !shows(entry, 'rise'))

/** A new amount seen only once counts if it is the latest, and looks like a rise and not like a slip. */
const isFreshChange = (latest: Paid, before: Level, type: ContractType): boolean =>
  countOf(latest.entries, (entry) => !shows(entry, 'rise')) <= lastOf(before.paid).entries.length && (type === 'lease'
    ? latest.cents > before.cents && latest.cents <= before.cents * MAX_RENT_RISE && !isRemarked(latest) && latest.period === lastOf(before.paid).period + 1
    : closeness(latest.cents, before.cents) > (type === 'loan' ? 0.5 : 0.7) && latest.entries.length === lastOf(before.paid).entries.length)

/** Short payments, arrears paid off in instalments, and a flatmate who has stopped paying are no new rent. */
const isDetour = (level: Level, before: Level | undefined, after: Level | undefined): boolean => {
  if (!before) {
    return false
  }
  const isBrief = level.paid.length <= MAX_PERIODS_OF_DETOUR
  const fallsShort = level.cents < before.cents && (payerCount(lastOf(level.paid)) < payerCount(lastOf(before.paid)) || (isBrief && level.cents * MAX_RENT_RISE < before.cents))
  return fallsShort || (isBrief && after?.cents === before.cents) || (mostly(level.paid, isRemarked) && !mostly(before.paid, isRemarked))
}

/** Where no amount repeats, the period that has all payers, no double payment, no remark and the fewest bookings must do. */
const plainest = (paid: Paid[], type: ContractType): Paid[] => {
  const amounts = new Set(paid.flatMap(({ entries }) => entries.map(({ cents }) => cents)))
  const merits: ((one: Paid) => number)[] = [
    payerCount,
    ({ cents }) => (amounts.has(cents / 2) || amounts.has(cents / 3) ? 1 : 2),
    (one) => (isRemarked(one) ? 1 : 2),
    ({ entries }) => 1 / entries.length,
    ({ cents, period }) => (type === 'lease' && paid.length <= 4 ? cents : period),
  ]
  return merits.reduce((best, merit) => bestOf(best, merit), paid)
}

/** The agreed amounts over time, as far as the payments show them. */
export const levelsOf = (links: Link[], type: ContractType): Level[] => {
  const paid = paidByPeriod(links)
  const repeated = paid.filter((one, index) => paid.slice(Math.max(0, index - 3), index + 4).some((other) => other !== one && other.cents === one.cents))
  const seen = levelsIn(repeated.length > 0 ? repeated : plainest(paid, type))
  const levels = type === 'lease'
    ? levelsIn(flatMap(seen.filter((level, index) => !isDetour(level, seen[index - 1], seen[index + 1])), (level) => level.paid))
    : seen

  const [first, last] = [levels[0], levels.at(-1)]
  if (!first || !last) {
    return []
  }
  first.from = paid[0]?.period ?? first.from
  const fresh = paid.slice(-2).findLast((one) => one.period > lastOf(last.paid).period && one.cents !== last.cents && isFreshChange(one, last, type))
  if (fresh) {
    levels.push({ from: fresh.period, cents: fresh.cents, paid: [fresh] })
  }
  // Rent is agreed by the month, even where it is paid by the quarter.
  const isQuarterly = type === 'lease' && paid.length > 1 && paid.every(({ period }) => (period - first.from) % 3 === 0)
  return isQuarterly ? levels.map((level) => ({ ...level, cents: Math.floor(level.cents / 3) })) : levels
}
