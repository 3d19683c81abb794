import type { BankAccount, Books, OwnedProperty } from '../books'
import { CONVINCING, isPrivate, type Nature } from '../categorising/clues'
import { type Entry, shows, showsAny } from '../categorising/weigh'
import { bestOf, countOf, distinct, groupBy, memoised, mostly, sole } from '../collections'
import type { Series } from '../detection/series'
import { fold } from '../evidence/words'
import { sumOf } from '../money'
import { LETTING_ACCOUNT_NAME } from '../vocabulary/codes'
import { type ListedUnit, listedUnitsOf } from './dwellings'
import { addressOf, type Place } from './places'

/** Where the bookings only lean one way, the owner is asked. */
export type PlaceUse = 'let' | 'home' | 'probably let' | 'probably home'

/** What the books as a whole tell about the owner. */
export interface Surroundings {
  useOf: (place: Place | null) => PlaceUse | null
  /** Accounts that are used almost only for letting. */
  isLetting: (account: BankAccount | null) => boolean
  /** Whether the owner pays rent for their home, or has bills for one that they own. */
  home: 'rented' | 'owned' | 'unknown'
  unitsOf: (property: OwnedProperty) => ListedUnit[]
}

const PRIVATE_LIFE = new Set<Nature>(['household', 'income', 'consumer_credit', 'own_home'])
const MIN_LETTING_BOOKINGS = 5

/** Taxes, transfers and bank fees are on both kinds of account, and count for neither. */
const isUsedForLetting = (account: BankAccount, entries: Entry[]): boolean => {
  const letting = countOf(entries, ({ verdict }) => !isPrivate(verdict.nature) && verdict.weight >= 30)
  const living = countOf(entries, (entry) => PRIVATE_LIFE.has(entry.verdict.nature) && !showsAny(entry, ['municipality', 'diyStore']))
  const tolerated = LETTING_ACCOUNT_NAME.test(fold(account.name)) ? 0.3 : 0.08
  return letting >= MIN_LETTING_BOOKINGS && living <= letting * tolerated && entries.some(({ verdict }) => verdict.nature === 'rent')
}

const isOwnersBill = (entry: Entry): boolean =>
  entry.verdict.nature === 'loan' || entry.verdict.nature === 'fee' || (entry.verdict.nature === 'cost' && shows(entry, 'buildingCost'))

/** Above zero speaks for the owner's home, below for a let property. */
const homeliness = (entries: Entry[], isLetting: Surroundings['isLetting']): number => {
  const any = (holds: (entry: Entry) => boolean): number => Number(entries.some(holds))
  return 12 * any(({ verdict }) => verdict.nature === 'own_home' && verdict.weight > 90)
    + 10 * Number(countOf(entries, ({ verdict }) => verdict.nature === 'own_home') > 1)
    + 4 * any((entry) => showsAny(entry, ['residence', 'private']))
    + 2 * any((entry) => shows(entry, 'supply') && !shows(entry, 'landlordCost'))
    - 4 * any((entry) => showsAny(entry, ['landlordCost', 'letting']))
    - 6 * Number(mostly(entries, ({ account }) => isLetting(account)))
    - 9 * any((entry) => entry.verdict.nature === 'rent' && shows(entry, 'in'))
}

/** How many flats are let at the same time, at most. */
export const mostAtOnce = (leases: { first: number, last: number }[]): number => {
  const changes = leases.flatMap(({ first, last }) => (first < last ? [{ at: first + 0.5, by: 1 }, { at: last, by: -1 }] : []))
  let running = 0
  return changes.sort((a, b) => a.at - b.at).reduce((most, { by }) => Math.max(most, running += by), 0)
}

export const survey = (books: Books, entries: Entry[], series: Series[]): Surroundings => {
  const lettingAccounts = new Set([...groupBy(entries, ({ account }) => account)].filter((used) => isUsedForLetting(...used)).map(([account]) => account))
  const isLetting: Surroundings['isLetting'] = (account) => account !== null && lettingAccounts.has(account)
  const unitsOf = memoised(listedUnitsOf)
  const leases = series.filter(({ type, totals }) => type === 'lease' && totals.size > 1)
  const rented = new Set(leases.map(({ place }) => place))

  const byPlace = groupBy(entries, ({ place }) => place)
  const open = [...byPlace.keys()].filter((place) => place.properties.length === 0 && !place.calledHome)
  const scoreOf = memoised((place: Place) => homeliness(byPlace.get(place) ?? [], isLetting) - 3 * Number(rented.has(place)))
  const paysRent = countOf(entries, (entry) => entry.verdict.nature === 'own_home' && shows(entry, 'rent') && entry.cents > 25_000) > 1
  // An energy bill alone makes a home only of the one address that has the most to show.
  const likeliestHome = books.homes.length > 0 ? null : sole(bestOf(open, scoreOf))
  const homes = new Set(distinct([likeliestHome, ...open.filter((place) => scoreOf(place) >= 4)]))
  const isHome = (place: Place): boolean => homes.has(place) || (place.calledHome && place.properties.every(({ deleted }) => deleted))

  // If the properties entered account for all the rent, and no home is known, another address is likely to be the home.
  const live = books.properties.filter(({ deleted }) => !deleted)
  const flats = leases.filter(({ parking, place, entries: [{ verdict }] }) => !parking && (place ? place.properties.length > 0 : verdict.weight >= CONVINCING))
  const rentIsAccountedFor = flats.every(({ place }) => place) || mostAtOnce(flats) <= sumOf(live, (property) => Math.max(1, property.units.length))
  const seeksHome = homes.size + books.homes.length === 0 && !paysRent && flats.length > 0 && live.every(addressOf) && rentIsAccountedFor

  const useOf = memoised((place: Place | null): PlaceUse | null => {
    if (!place) {
      return null
    }
    if (isHome(place)) {
      return 'home'
    }
    if (place.properties.length > 0 || scoreOf(place) < 0) {
      return 'let'
    }
    return seeksHome ? 'probably home' : 'probably let'
  })
  const ownsHome = entries.some((entry) => shows(entry, 'ownHome') || (entry.place && isHome(entry.place) && isOwnersBill(entry)))
  return { useOf, isLetting, unitsOf, home: ownsHome ? 'owned' : paysRent ? 'rented' : 'unknown' }
}
