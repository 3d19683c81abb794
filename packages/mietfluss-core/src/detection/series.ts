import { CONTRACT_TYPES, type ContractType } from '@mietfluss/types'
import { type Entry, mayBeLetting, shows, showsAny } from '../entry'
import { commonest, countOf, flatMap, groupBy, indexBy, isSome, lastOf, memoised, mostly, sole, type Some } from '../collections'
import type { Party } from '../evidence/parties'
import type { Sign } from '../evidence/profiles'
import type { Unit } from '../evidence/units'
import type { Place } from '../properties/places'
import { type Payment, paymentsOf } from './periods'
import { isExtra, isReturned, isUnrelatedPayment, NATURE_OF, runsForward } from './roles'
import { isParking, namesIn, separateByContract } from './separate'

/** One counterparty's regular payments for one thing. */
export interface Series {
  type: ContractType
  entries: Some<Entry>
  payments: Payment[]
  /** The sum paid for each period. */
  totals: Map<number, number>
  /** The keys of `totals`, in ascending order. */
  periods: number[]
  first: number
  last: number
  usualCents: number
  payer: string
  party: Party
  place: Place | null
  unit: Unit | null
  parking: boolean
  /** What its texts usually hold: other people's names, and references. */
  names: string[]
  references: string[]
  /** The payer's utility settlements. */
  settlements: Entry[]
  /** The number of its bookings that have a sign. */
  countSign: (sign: Sign) => number
}

/** What a payer's bookings outside the series, such as a deposit or a settlement, show about it. */
type PayerFacts = Pick<Series, 'place' | 'unit' | 'settlements'>

const NO_PAYER_FACTS: PayerFacts = { place: null, unit: null, settlements: [] }

export const entriesOf = (series: Series[]): Entry[] => flatMap(series, ({ entries }) => entries)

/** True of at least a third of its bookings. */
export const often = ({ entries, countSign }: Series, sign: Sign): boolean => countSign(sign) * 3 >= entries.length

export const sharedPeriods = (a: Series, b: Series): number => countOf(a.periods, (period) => b.totals.has(period))

export const commonUnit = (units: (Unit | null)[]): Unit | null => {
  const named = units.filter((unit) => unit !== null)
  const findCommonest = (field: keyof Unit): string | undefined => commonest(named, (unit) => unit[field]) ?? undefined
  if (named.length === 0) {
    return null
  }
  return sole(named) ?? {
    number: findCommonest('number'),
    floor: findCommonest('floor'),
    side: findCommonest('side'),
    room: findCommonest('room'),
    parking: findCommonest('parking'),
  }
}

const usualTokens = (entries: Entry[], tokensOf: (entry: Entry) => string[]): string[] =>
  [...indexBy(entries, tokensOf)].filter(([, { length }]) => length * 2 > entries.length).map(([token]) => token)

const readPayerFacts = (payerEntries: Entry[], type: ContractType): PayerFacts => {
  const oneOffs = type === 'lease' ? payerEntries.filter(({ isRecurring }) => !isRecurring) : []
  const deposits = oneOffs.filter((entry) => shows(entry, 'deposit'))
  const settlements = oneOffs.filter((entry) => !shows(entry, 'deposit') && isExtra(entry, type))
  return {
    place: sole(payerEntries.map(({ place }) => place)),
    unit: commonUnit([...deposits, ...settlements].map(({ profile }) => profile.wording.unit)),
    settlements,
  }
}

const createSeries = (entries: Some<Entry>, type: ContractType, payerFacts: PayerFacts): Series => {
  const payments = paymentsOf(entries, type)
  const totals = new Map<number, number>()
  payments.forEach(({ entry, period }) => totals.set(period, (totals.get(period) ?? 0) + entry.cents))
  const periods = [...totals.keys()].sort((a, b) => a - b)
  const { payer, profile: { party } } = lastOf(entries)
  return {
    type,
    entries,
    payments,
    totals,
    periods,
    first: periods[0] ?? 0,
    last: periods.at(-1) ?? 0,
    usualCents: commonest([...totals.values()], (cents) => cents) ?? 0,
    payer,
    party,
    place: commonest(entries, ({ place }) => place) ?? payerFacts.place,
    unit: commonUnit(entries.map(({ profile }) => profile.wording.unit)) ?? payerFacts.unit,
    parking: mostly(entries, isParking),
    names: usualTokens(entries, namesIn).filter((name) => !party.words.includes(name)),
    references: usualTokens(entries, ({ references }) => references),
    settlements: payerFacts.settlements,
    countSign: memoised((sign) => countOf(entries, (entry) => shows(entry, sign))),
  }
}

const isOwnersReturnedDebit = (entry: Entry): boolean => isReturned(entry) && !showsAny(entry, ['person', 'rent'])

/** Money that comes in may be rent unless it says otherwise. So is "Nebenkosten" that comes in month after month. */
const isRegularPayment = (entry: Entry, type: ContractType): boolean => {
  const { nature } = entry.verdict
  if (type !== 'lease') {
    return nature === NATURE_OF[type] && runsForward(entry, type) && !isExtra(entry, type)
  }
  if (!runsForward(entry, type) || isOwnersReturnedDebit(entry)) {
    return false
  }
  if (entry.isRecurring && shows(entry, 'utilities') && !showsAny(entry, ['statement', 'backPayment'])) {
    return true
  }
  return (nature === 'rent' || (nature === 'unknown' && !shows(entry, 'nameless'))) && !isExtra(entry, type)
}

const buildSeriesOfType = (type: ContractType, candidates: Entry[], payerEntries: Entry[]): Series[] => {
  const regular = mostly(candidates, ({ verdict }) => verdict.nature === 'rent') ? candidates.filter((entry) => !isUnrelatedPayment(entry)) : candidates
  if (!isSome(regular)) {
    return []
  }
  const facts = showsAny(regular[0], ['person', 'association']) && type !== 'loan' ? readPayerFacts(payerEntries, type) : NO_PAYER_FACTS
  const groups = separateByContract(regular, type)
  if (groups.length === 1) {
    return [createSeries(regular, type, facts)]
  }
  // A garage beside one flat is at that flat's address.
  return groups.map((group) => createSeries(group, type, { ...NO_PAYER_FACTS, place: groups.length === 2 && mostly(group, isParking) ? facts.place : null }))
}

const getSeriesPayer = ({ account, isForeign, cents, payer }: Entry): string | null => (account && !isForeign && cents > 0 ? payer : null)

/** A series may be a single booking: that can still be a contract's second payer, or its newest. */
export const buildSeries = (entries: Entry[]): Series[] =>
  flatMap([...groupBy(entries, getSeriesPayer).values()], (payerEntries) => {
    const nonPrivate = payerEntries.filter(mayBeLetting)
    return flatMap(CONTRACT_TYPES, (type) => buildSeriesOfType(type, nonPrivate.filter((entry) => isRegularPayment(entry, type)), payerEntries))
  })
