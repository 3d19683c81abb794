import type { ContractType } from '@mietfluss/types'
import { type Entry, shows, showsAny } from '../entry'
import { commonest, countOf, distinct, flatMap, groupBy, hasSeveralValues, indexBy, lastOf, mostly, type Some } from '../collections'
import { isFirstName } from '../evidence/firstNames'
import { namesOnePart } from '../loans/printedParts'
import { sumOf } from '../money'
import { paymentsOf } from './periods'

type Group = Some<Entry>

/** Something by which one payer's bookings can differ. */
interface Mark {
  of: (entries: Entry[]) => (entry: Entry) => unknown
  /** When two values mean two contracts: at once, if both recur, or only if they run side by side. */
  separates: 'always' | 'recurring' | 'side by side'
  appliesTo?: (entry: Entry, type: ContractType) => boolean
}

export const MAX_PARKING_CENTS = 25_000
/** More contracts than this on one IBAN cannot be told apart by their amounts alone. */
const MAX_LANES = 24

/** "Miete inkl. Garage" is a flat's rent. */
export const isParking = (entry: Entry): boolean => shows(entry, 'parking') && entry.cents <= MAX_PARKING_CENTS / (shows(entry, 'dwelling') ? 2 : 1)

const recurs = (entries: Group): boolean => lastOf(entries).date.day - entries[0].date.day >= 20

/** Of the recurring words or numbers that a booking has, the one that fewest others share. */
const createRarestTokenFinder = (tokensOf: (entry: Entry) => string[]) => (entries: Entry[]) => {
  const index = indexBy(entries, tokensOf)
  return (entry: Entry): string | undefined => {
    let rarestToken: string | undefined
    let minCount = Infinity
    for (const token of tokensOf(entry)) {
      const sharing = index.get(token)
      if (sharing && sharing.length < minCount && recurs(sharing)) {
        rarestToken = token
        minCount = sharing.length
      }
    }
    return rarestToken
  }
}

export const namesIn = ({ profile }: Entry): string[] => profile.names

const beneficiary = (entries: Entry[]) => {
  const recurringName = createRarestTokenFinder(namesIn)(entries)
  return (entry: Entry): string | undefined => recurringName(entry) ?? namesIn(entry)[0]
}

/** An office, a firm or a bank can have many contracts behind one IBAN without saying so. A tenant's transfers are one rent. */
const servesMany = (entry: Entry, type: ContractType): boolean => type !== 'lease' || !shows(entry, 'person')

/** A small second transfer that is neither a prepayment nor a top-up is for a garage, even if it does not say so. */
const sideRent = (entries: Entry[]) => {
  const limit = Math.min(MAX_PARKING_CENTS, (commonest(entries, ({ cents }) => (cents > MAX_PARKING_CENTS ? cents : null)) ?? 0) / 5)
  return (entry: Entry): boolean => entry.cents <= limit && !showsAny(entry, ['utilities', 'supply', 'prepayment', 'rise', 'irregular', 'instalment'])
}

const childNamedIn = ({ profile: { names, party } }: Entry): string | undefined => names.find((name) => isFirstName(name) && !party.words.includes(name))

const MARKS: Mark[] = [
  { of: () => isParking, separates: 'always' },
  { of: () => (entry) => entry.place, separates: 'always', appliesTo: servesMany },
  { of: () => (entry) => entry.place, separates: 'recurring' },
  { of: () => (entry) => entry.profile.wording.unit?.number, separates: 'recurring' },
  { of: () => (entry) => entry.profile.wording.unit?.floor, separates: 'side by side' },
  { of: () => (entry) => entry.profile.wording.unit?.room, separates: 'side by side' },
  { of: () => (entry) => entry.profile.wording.unit?.side, separates: 'side by side' },
  { of: () => (entry) => entry.profile.wording.unit?.parking, separates: 'side by side' },
  { of: () => (entry) => shows(entry, 'commercialUnit'), separates: 'side by side', appliesTo: (entry, type) => !servesMany(entry, type) },
  { of: sideRent, separates: 'side by side', appliesTo: (entry, type) => !servesMany(entry, type) },
  { of: () => (entry) => entry.profile.principal.key || null, separates: 'side by side' },
  { of: () => childNamedIn, separates: 'side by side' },
  { of: beneficiary, separates: 'always', appliesTo: (entry) => shows(entry, 'welfare') },
  { of: createRarestTokenFinder((entry) => entry.references), separates: 'recurring', appliesTo: servesMany },
  { of: createRarestTokenFinder(namesIn), separates: 'recurring', appliesTo: servesMany },
  { of: () => (entry) => entry.booking.mandateId, separates: 'side by side' },
  { of: () => (entry) => entry.profile.iban, separates: 'side by side', appliesTo: servesMany },
]

const runSideBySide = (groups: Group[]): boolean =>
  countOf([...indexBy(groups, (group) => group.map(({ date }) => date.month)).values()], ({ length }) => length > 1) > 1

export const closeness = (a: number, b: number): number => Math.min(a, b) / Math.max(a, b, 1)

/** Bookings without the mark join the group that has their amount. The others stay together, to be joined or attached later. */
const separateBy = (entries: Group, mark: Mark): Group[] => {
  const getValue = mark.of(entries)
  if (!hasSeveralValues(entries, getValue)) {
    return [entries]
  }
  const groups = [...groupBy(entries, getValue).values()].filter((group) => mark.separates === 'always' || recurs(group))
  if (groups.length < 2 || (mark.separates === 'side by side' && !runSideBySide(groups))) {
    return [entries]
  }
  if (sumOf(groups, ({ length }) => length) === entries.length) {
    return groups
  }
  const marked = new Map(groups.flatMap((group) => group.map((entry) => [entry, group])))
  const byAmount = indexBy(groups, (group) => group.map(({ cents }) => cents))
  const withAmountOf = ({ cents }: Entry): Group | undefined => (byAmount.get(cents)?.length === 1 ? byAmount.get(cents)?.[0] : undefined)
  return [...groupBy(entries, (entry) => marked.get(entry) ?? withAmountOf(entry) ?? entries).values()]
}

/** Where nothing else differs and there are several bookings month after month, each amount is followed through time. */
const separateByAmount = (entries: Group, type: ContractType): Group[] => {
  const periods = [...groupBy(paymentsOf(entries, type), ({ period }) => period).values()]
  const [first, last] = [periods.findIndex(({ length }) => length > 1), periods.findLastIndex(({ length }) => length > 1)]
  if (first === last || !mostly(periods.slice(first, last + 1), ({ length }) => length > 1) || periods.some(({ length }) => length > MAX_LANES)) {
    return [entries]
  }
  const lanes: Group[] = []
  for (const payments of periods) {
    const waiting = new Set(payments.map(({ entry }) => entry))
    const free = new Set(lanes)
    const fits = flatMap(lanes, (lane) => payments.map(({ entry }) => ({ lane, entry, fit: closeness(lastOf(lane).cents, entry.cents) })))
    for (const { lane, entry } of fits.sort((a, b) => b.fit - a.fit)) {
      if (free.has(lane) && waiting.delete(entry)) {
        free.delete(lane)
        lane.push(entry)
      }
    }
    lanes.push(...[...waiting].map((entry): Group => [entry]))
  }
  return lanes
}

/** Interest and repayment, base rent and prepayment, or the halves of a rent may be booked separately. */
const isBookedInParts = (entries: Group, type: ContractType): boolean => {
  if (type !== 'loan') {
    return type === 'lease' && entries.some((entry) => shows(entry, 'halfMonth') || (shows(entry, 'utilities') && !shows(entry, 'rent')))
  }
  return new Set(entries.map(namesOnePart)).size > 1 && mostly(entries, (entry) => namesOnePart(entry) !== null)
}

/** Divides one payer's regular bookings into those of each contract. */
export const separateByContract = (entries: Group, type: ContractType): Group[] => {
  // Groups run side by side only if at least two months have more than one booking.
  const mayRunSideBySide = distinct(entries.map(({ date }) => date.month)).length < entries.length - 1
  const marks = MARKS.filter((mark) => (mayRunSideBySide || mark.separates !== 'side by side') && (mark.appliesTo?.(entries[0], type) ?? true))
  // Depth first, so that a group's entries stay in the processor's cache while the remaining marks are applied.
  const separateFrom = (group: Group, markIndex: number): Group[] => {
    const mark = marks[markIndex]
    if (mark) {
      return group.length > 1 ? flatMap(separateBy(group, mark), (part) => separateFrom(part, markIndex + 1)) : [group]
    }
    return servesMany(group[0], type) && !isBookedInParts(group, type) ? separateByAmount(group, type) : [group]
  }
  return separateFrom(entries, 0)
}
