import type { BankAccount, Books, OwnedProperty } from '../books'
import { CONVINCING, HINT, isPrivate, type Nature } from '../categorising/clues'
import { type Entry, shows, showsAny } from '../categorising/weigh'
import { bestOf, countOf, distinct, groupBy, indexBy, memoised, mostly, sole } from '../collections'
import { MAX_PARKING_CENTS } from '../detection/separate'
import type { Series } from '../detection/series'
import { sameUnit, type Unit } from '../evidence/units'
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
  /** Each flat that the owner has listed has a tenant who names its address. */
  isFullyLet: boolean
  /** The address of all that is let, if there is just one. */
  onlyPlace: Place | null
  /** Whether the owner has listed this unit, or a tenant names it. */
  isLetUnit: (unit: Unit | null) => boolean
  unitsOf: (property: OwnedProperty) => ListedUnit[]
}

interface HomeSigns {
  scoreOf: (there: Entry[]) => number
  paysRent: boolean
  rentIsAccountedFor: boolean
}

const PRIVATE_LIFE = new Set<Nature>(['household', 'income', 'consumer_credit', 'own_home'])
const MIN_LETTING_BOOKINGS = 5
const SURELY_HOME = 4
const LIVED_IN = 3
/** A staircase's light costs less. */
const HOUSEHOLD_ELECTRICITY_CENTS = 3500

/** Taxes, transfers and bank fees are on both kinds of account, and count for neither. */
const isUsedForLetting = (account: BankAccount, entries: Entry[]): boolean => {
  const letting = countOf(entries, ({ verdict }) => !isPrivate(verdict.nature) && verdict.weight >= HINT)
  const living = countOf(entries, (entry) => PRIVATE_LIFE.has(entry.verdict.nature) && !showsAny(entry, ['municipality', 'diyStore']))
  const tolerated = LETTING_ACCOUNT_NAME.test(fold(account.name)) ? 0.3 : 0.08
  return letting >= MIN_LETTING_BOOKINGS && living <= letting * tolerated && entries.some(({ verdict }) => verdict.nature === 'rent')
}

const isOwnersBill = (entry: Entry): boolean =>
  entry.verdict.nature === 'loan' || entry.verdict.nature === 'fee' || (entry.verdict.nature === 'cost' && shows(entry, 'buildingCost'))

const isHouseholdElectricity = (entry: Entry): boolean =>
  shows(entry, 'electricity') && !shows(entry, 'landlordCost') && entry.cents >= HOUSEHOLD_ELECTRICITY_CENTS

/** Above zero speaks for the owner's home, below for a let property. */
const homeliness = (entries: Entry[], isLetting: Surroundings['isLetting']): number => {
  const any = (holds: (entry: Entry) => boolean): number => Number(entries.some(holds))
  return 12 * any(({ verdict }) => verdict.nature === 'own_home' && verdict.weight > 90)
    + 10 * Number(countOf(entries, ({ verdict }) => verdict.nature === 'own_home') > 1)
    + 4 * any((entry) => showsAny(entry, ['residence', 'private']))
    + 2 * any(isHouseholdElectricity)
    + any((entry) => showsAny(entry, ['supply', 'supplier']))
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

/**
 * An address that is no property is the owner's home if the signs are strong. If they are faint or missing, it is the home, or probably
 * so, only where no other home is known and all the rent comes from elsewhere.
 */
const useReader = (books: Books, entries: Entry[], { scoreOf, paysRent, rentIsAccountedFor }: HomeSigns): Surroundings['useOf'] => {
  const byPlace = groupBy(entries, ({ place }) => place)
  const scores = new Map([...byPlace].flatMap(([place, there]) => (place.properties.length === 0 ? [[place, scoreOf(there)]] : [])))
  const surelyHomes = [...scores.keys()].filter((place) => (scores.get(place) ?? 0) >= SURELY_HOME)
  const homeIsKnown = books.homes.length > 0 || surelyHomes.length > 0 || paysRent
  // An owner may pay the rent of a child's flat too, so only one home with electricity rules out another.
  const livesElsewhere = books.homes.length > 0 || surelyHomes.some((place) => byPlace.get(place)?.some(isHouseholdElectricity))
  const likeliest = bestOf([...scores.keys()].filter((place) => !surelyHomes.includes(place)), (place) => scores.get(place) ?? 0)

  return memoised((place) => {
    if (!place) {
      return null
    }
    const score = scores.get(place) ?? -Infinity
    if (score >= SURELY_HOME || (place.calledHome && place.properties.every(({ deleted }) => deleted))) {
      return 'home'
    }
    if (score < 0) {
      return 'let'
    }
    if (!byPlace.get(place)?.some(isOwnersBill)) {
      return score > 0 ? 'home' : 'probably home'
    }
    if (score < LIVED_IN ? homeIsKnown || !rentIsAccountedFor : livesElsewhere) {
      return 'probably let'
    }
    return sole(likeliest) === place ? 'home' : likeliest.length === 1 ? 'probably let' : 'probably home'
  })
}

export const survey = (books: Books, entries: Entry[], series: Series[]): Surroundings => {
  const lettingAccounts = new Set([...groupBy(entries, ({ account }) => account)].filter((used) => isUsedForLetting(...used)).map(([account]) => account))
  const isLetting: Surroundings['isLetting'] = (account) => account !== null && lettingAccounts.has(account)
  const unitsOf = memoised(listedUnitsOf)
  const leases = series.filter(({ type, totals }) => type === 'lease' && totals.size > 1)
  const rented = new Set(leases.map(({ place }) => place))
  const paysRent = countOf(entries, (entry) => entry.verdict.nature === 'own_home' && shows(entry, 'rent') && entry.cents > MAX_PARKING_CENTS) > 1

  const live = books.properties.filter(({ deleted }) => !deleted)
  const flatCount = (property: OwnedProperty): number => Math.max(1, countOf(unitsOf(property), ({ parking }) => !parking))
  const flats = leases.filter(({ parking, place, entries: [{ verdict }] }) => !parking && (place ? place.properties.length > 0 : verdict.weight >= CONVINCING))
  const rentIsAccountedFor = leases.length > 0
    && (flats.every(({ place }) => place) || (live.every(addressOf) && mostAtOnce(flats) <= sumOf(live, flatCount)))
  const tenantsOf = indexBy(flats, ({ place }) => place?.properties ?? [])

  const scoreOf = (there: Entry[]): number => homeliness(there, isLetting) - 3 * Number(there.some(({ place }) => rented.has(place)))
  const useOf = useReader(books, entries, { scoreOf, paysRent, rentIsAccountedFor })
  const letUnits = [...live.flatMap(unitsOf), ...leases]
  const ownsHome = entries.some((entry) => shows(entry, 'ownHome') || (isOwnersBill(entry) && useOf(entry.place)?.endsWith('home')))
  return {
    useOf,
    isLetting,
    unitsOf,
    onlyPlace: live.length > 1 ? null : sole(distinct(entries.map(({ place }) => place)).filter((place) => useOf(place)?.endsWith('let'))),
    isLetUnit: memoised((unit) => letUnits.some((other) => sameUnit(other.unit, unit))),
    home: ownsHome ? 'owned' : paysRent ? 'rented' : 'unknown',
    isFullyLet: live.length > 0 && live.every((property) => mostAtOnce(tenantsOf.get(property) ?? []) >= flatCount(property)),
  }
}
