import type { ContractType } from '@mietfluss/types'
import type { Books, SavedContract } from '../books'
import type { Entry } from '../entry'
import { HINT } from '../categorising/clues'
import { commonest, countOf, distinct, flatMap, isSome, lastOf, mostly, type Some } from '../collections'
import { type Party, readParty } from '../evidence/parties'
import type { Unit } from '../evidence/units'
import type { Place } from '../properties/places'
import type { OwnerContext } from '../properties/ownerContext'
import { type Claim, claimSeries } from './claims'
import { couldFillVacancy, type Doubt, findDoubt, isWorded, sharesOwnRent } from './doubts'
import { idFrom } from './ids'
import { joinSeries } from './joinSeries'
import { createOccupancyResolver } from './occupancy'
import { intervalOf, periodsOf } from './periods'
import { closeness } from './separate'
import { commonUnit, entriesOf, type Series } from './series'

/** A saved contract or one to be suggested, with the series that pay it. */
export interface Agreement {
  id: string
  type: ContractType
  saved: SavedContract | null
  series: Series[]
  /** The people who pay it, and whom the owner has named. */
  people: Party[]
  place: Place | null
  unit: Unit | null
  parking: boolean
  /** The first and last period paid. */
  first: number
  last: number
  doubt: Doubt | null
}

export interface Detected {
  agreements: Agreement[]
  /** The bookings of series that would be suggested, had the owner not dismissed them. */
  dismissed: Set<Entry>
  /** The bookings of series that pay for the owner's own home. */
  atHome: Set<Entry>
  /** The bookings of income series that state a purpose other than letting while no unit lacks a tenant. They are left for review. */
  unrelated: Set<Entry>
}

/** 28 to 35 days, with room for weekends, holidays and February. */
const MONTH_APART = { from: 24, to: 39 }
const SIMILAR_AMOUNT = 0.95

const comesMonthly = (entries: Entry[]): boolean => {
  const steps = countOf([...entries.entries()], ([index, { date, cents }]) => entries.slice(Math.max(0, index - 3), index).some((before) =>
    date.month !== before.date.month && date.day - before.date.day >= MONTH_APART.from && date.day - before.date.day <= MONTH_APART.to
    && closeness(cents, before.cents) >= SIMILAR_AMOUNT))
  return steps > 0 && steps * 4 >= entries.length
}

/** Payments that say what they are need only recur. Others must keep both the month and the amount. */
const isContract = (series: Some<Series>): boolean => {
  const [{ type, usualCents }] = series
  const interval = intervalOf(periodsOf(flatMap(series, ({ payments }) => payments))) ?? Infinity
  const entries = entriesOf(series)
  const isHinted = (): boolean => mostly(entries, ({ verdict, cents }) => verdict.weight > 0 && cents === usualCents)
    || (entries.every(({ verdict }) => verdict.nature === 'rent') && entries.some(({ verdict }) => verdict.weight >= HINT))
  const recurs = isWorded(series) ? interval <= (type === 'lease' ? 3 : 12) : interval <= 3 && isHinted()
  return recurs || comesMonthly(entries.sort((a, b) => a.date.day - b.date.day))
}

/** Dismissal holds for the counterparty, but for those of its suggestions that were in the inbox already. */
const createDismissalMatcher = ({ dismissals }: Books): ((series: Some<Series>) => boolean) => {
  const dismissedIds = new Set(dismissals.flatMap(({ bookingIds }) => bookingIds))
  const counterparties = dismissals.map(({ counterparty, counterpartyIban, sparedBookingIds }) =>
    ({ key: readParty(counterparty).key, counterpartyIban, spared: new Set(sparedBookingIds) }))
  return (series) => {
    const ids = dismissals.length > 0 ? entriesOf(series).map(({ booking }) => booking.id) : []
    const payers = series.map(({ entries }) => lastOf(entries).profile)
    return ids.some((id) => dismissedIds.has(id)) || counterparties.some(({ key, counterpartyIban, spared }) =>
      payers.every(({ iban, party }) => (iban !== null && iban === counterpartyIban) || (key !== '' && party.key === key)) && !ids.some((id) => spared.has(id)))
  }
}

const createAgreement = (id: string, type: ContractType, series: Series[], claim?: Claim): Agreement => ({
  id,
  type,
  saved: claim?.contract ?? null,
  series,
  people: distinct([claim?.party, ...series.map(({ party }) => party).filter(({ isPerson }) => isPerson)]),
  place: commonest(series, ({ place }) => place),
  unit: commonUnit(series.map(({ unit }) => unit)) ?? claim?.unit ?? null,
  parking: series.some(({ parking }) => parking),
  first: series.reduce((first, other) => Math.min(first, other.first), Infinity),
  last: series.reduce((last, other) => Math.max(last, other.last), -Infinity),
  doubt: null,
})

/** A suggestion is known by its oldest booking, which no later sync changes. */
const suggestionId = (series: Some<Series>, taken: Set<string>): string => {
  const oldest = series.map(({ entries }) => entries[0]).reduce((a, b) => (b.date.day < a.date.day ? b : a))
  let id = idFrom('suggestion', oldest.booking.id)
  while (taken.has(id)) {
    id = idFrom('suggestion', id)
  }
  return id
}

/** Joins series into contracts, lets the saved ones take theirs, and keeps of the rest what is worth suggesting. */
export const detectContracts = (books: Books, all: Series[], ownerContext: OwnerContext): Detected => {
  const joinedSeries = joinSeries(all, ownerContext)
  const resolveOccupancy = createOccupancyResolver(books.properties, joinedSeries)
  const { claims, unclaimed } = claimSeries(books, joinedSeries, ownerContext)
  const agreements = claims.map((claim) => createAgreement(claim.contract.id, claim.contract.type, claim.series, claim))
  const [dismissed, atHome, unrelated] = [new Set<Entry>(), new Set<Entry>(), new Set<Entry>()]
  const isDismissed = createDismissalMatcher(books)
  const takenIds = new Set([...books.contracts, ...books.dismissals].map(({ id }) => id))

  for (const series of unclaimed.filter(isSome).filter(isContract)) {
    const agreement = createAgreement(suggestionId(series, takenIds), series[0].type, series)
    const occupancy = resolveOccupancy(series)
    const doubt = findDoubt(series, agreement.place, occupancy, ownerContext)
    if (ownerContext.useOf(agreement.place) === 'home' || sharesOwnRent(series, ownerContext)) {
      entriesOf(series).forEach((entry) => atHome.add(entry))
    } else if (isDismissed(series)) {
      entriesOf(series).forEach((entry) => dismissed.add(entry))
    } else if (agreement.type === 'lease' && !agreement.place && doubt?.leansPrivate && !couldFillVacancy(series, occupancy)) {
      entriesOf(series).forEach((entry) => unrelated.add(entry))
    } else {
      agreement.doubt = doubt
      agreements.push(agreement)
    }
  }
  return { agreements, dismissed, atHome, unrelated }
}
