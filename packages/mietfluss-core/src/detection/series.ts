import { ContractType } from '@mietfluss/types'
import { isPrivate } from '../categorising/clues'
import { type Entry, isForeign, shows, showsAny } from '../categorising/classifyBookings'
import { commonest, concatenated, countOf, groupBy, indexBy, isSome, lastOf, mostly, sole, type Some } from '../collections'
import type { Party } from '../evidence/parties'
import type { Sign } from '../evidence/readEvidence'
import { type Unit, UNIT_FIELDS } from '../evidence/units'
import { sumOf } from '../money'
import type { Place } from '../properties/places'
import { type Payment, paymentsOf, periodsOf } from './periods'
import { isExtra, isReturned, isUnrelatedPayment, NATURE_OF, runsForward } from './roles'
import { isParking, namesIn, separate } from './separate'

/** One counterparty's regular payments for one thing. */
export interface Series {
  type: ContractType
  entries: Some<Entry>
  payments: Payment[]
  /** The sum paid for each period. */
  totals: Map<number, number>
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
}

/** What a payer's bookings outside the series, such as a deposit or a settlement, show about it. */
type PayerFacts = Pick<Series, 'place' | 'unit' | 'settlements'>

const NO_PAYER_FACTS: PayerFacts = { place: null, unit: null, settlements: [] }

export const entriesOf = (series: Series[]): Entry[] => concatenated(series.map(({ entries }) => entries))

/** True of at least a third of its bookings. */
export const often = ({ entries }: Series, sign: Sign): boolean => countOf(entries, (entry) => shows(entry, sign)) * 3 >= entries.length

export const sharedPeriods = (a: Series, b: Series): number => countOf([...a.totals.keys()], (period) => b.totals.has(period))

export const commonUnit = (units: (Unit | null)[]): Unit | null =>
  units.some((unit) => unit) ? Object.fromEntries(UNIT_FIELDS.map((field) => [field, commonest(units, (unit) => unit?.[field]) ?? undefined])) : null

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
  const periods = periodsOf(payments)
  const totals = new Map([...groupBy(payments, ({ period }) => period)].map(([period, paid]) => [period, sumOf(paid, ({ entry }) => entry.cents)]))
  const { payer, profile: { party } } = lastOf(entries)
  return {
    type,
    entries,
    payments,
    totals,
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
  }
}

/** Money that comes in may be rent unless it says otherwise. So is "Nebenkosten" that comes in month after month. */
const isRegularPayment = (entry: Entry, type: ContractType): boolean => {
  const { nature } = entry.verdict
  const isOwnersReturnedDebit = type === 'lease' && isReturned(entry) && !showsAny(entry, ['person', 'rent'])
  if (!runsForward(entry, type) || isPrivate(nature) || isOwnersReturnedDebit) {
    return false
  }
  if (type === 'lease' && entry.isRecurring && shows(entry, 'utilities') && !showsAny(entry, ['statement', 'backPayment'])) {
    return true
  }
  return (nature === NATURE_OF[type] || (nature === 'unknown' && type === 'lease' && !shows(entry, 'nameless'))) && !isExtra(entry, type)
}

/** A series may be a single booking: that can still be a contract's second payer, or its newest. */
export const buildSeries = (entries: Entry[]): Series[] =>
  [...groupBy(entries, (entry) => (entry.account && !isForeign(entry) && entry.cents > 0 ? entry.payer : null)).values()].flatMap((payerEntries) =>
    ContractType.options.flatMap((type) => {
      const candidates = payerEntries.filter((entry) => isRegularPayment(entry, type))
      const regular = mostly(candidates, ({ verdict }) => verdict.nature === 'rent') ? candidates.filter((entry) => !isUnrelatedPayment(entry)) : candidates
      if (!isSome(regular)) {
        return []
      }
      const facts = showsAny(regular[0], ['person', 'association']) && type !== 'loan' ? readPayerFacts(payerEntries, type) : NO_PAYER_FACTS
      const groups = separate(regular, type)
      if (groups.length === 1) {
        return [createSeries(regular, type, facts)]
      }
      // A garage beside one flat is at that flat's address.
      return groups.map((group) => createSeries(group, type, { ...NO_PAYER_FACTS, place: groups.length === 2 && mostly(group, isParking) ? facts.place : null }))
    }))
