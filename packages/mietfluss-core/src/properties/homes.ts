import type { BankAccount, Books, OwnedProperty } from '../books'
import { type Entry, type Evidence, shows, showsAny } from '../entry'
import { bestOf, commonest, countOf, groupBy, indexBy, memoised, mostly, sole, sumWeights, weighIf } from '../collections'
import { hasRentHint } from '../detection/occupancy'
import { mostAtOnce } from '../detection/periods'
import { MAX_PARKING_CENTS } from '../detection/separate'
import { often, type Series } from '../detection/series'
import type { Sign } from '../evidence/profiles'
import { sumOf } from '../money'
import { countFlats } from './dwellings'
import type { OwnerContext } from './ownerContext'
import { addressOf, type Place } from './places'

/** Where the bookings only lean one way, the owner is asked. */
export type PlaceUse = 'let' | 'home' | 'probably let' | 'probably home'

export interface Homes {
  useOf: (place: Place | null) => PlaceUse | null
  /** The addresses that are let, or probably let. */
  letPlaces: Place[]
  /** What the owner pays in rent for their own home, if they do. */
  ownRentCents: number | null
  /** Whether a bill that only owners get, and that names no address, could be for the owner's home. */
  couldBeHomes: (entry: Entry) => boolean
  /** Whether a loan or fee without an address is more likely for the owner's home than for a let property. */
  mayPayForHome: (series: Series) => boolean
  /** Whether a bill is the owner's own, in a house that they both let and live in. */
  isOwnFlats: (entry: Entry) => boolean
}

const ONLY_WHEN_LET: Sign[] = ['landlordCost', 'letting', 'commonElectricity']
const STATED_HOME = 12
const SURELY_HOME = 4
const LIVED_IN = 3
/** A staircase's light costs less. */
const HOUSEHOLD_ELECTRICITY_CENTS = 3500

const isOwnersBill = (entry: Entry): boolean =>
  entry.verdict.nature === 'loan' || entry.verdict.nature === 'fee' || (entry.verdict.nature === 'cost' && shows(entry, 'buildingCost'))

const isOwnRent = (entry: Entry): boolean => entry.verdict.nature === 'own_home' && shows(entry, 'rent') && entry.cents > MAX_PARKING_CENTS

/** Rent for business premises or a child's student room does not show that the owner lives in a rented home. */
const isRentForHome = (entry: Entry): boolean => isOwnRent(entry) && !showsAny(entry, ['commercialUnit', 'studentHousing'])

const isHouseholdElectricity = (entry: Entry): boolean =>
  (shows(entry, 'electricity') || (shows(entry, 'supplier') && shows(entry, 'household')))
  && !showsAny(entry, ONLY_WHEN_LET) && entry.cents >= HOUSEHOLD_ELECTRICITY_CENTS

/** Above zero speaks for the owner's home, below for a let property. */
const scoreHomeEvidence = (entries: Entry[], hasTenant: boolean, isLetting: (account: BankAccount | null) => boolean): number => sumWeights(
  weighIf(20, countOf(entries, isOwnRent) > 1),
  weighIf(STATED_HOME, entries.some((entry) => shows(entry, 'ownHome'))),
  weighIf(4, entries.some((entry) => showsAny(entry, ['residence', 'private']))),
  weighIf(2, entries.some(isHouseholdElectricity)),
  weighIf(1, entries.some((entry) => showsAny(entry, ['supply', 'supplier']) || (shows(entry, 'prepayment') && entry.verdict.nature === 'unknown'))),
  weighIf(-3, hasTenant),
  weighIf(-4, entries.some((entry) => entry.verdict.nature === 'cost' && showsAny(entry, ONLY_WHEN_LET) && !shows(entry, 'insurer'))),
  weighIf(-6, mostly(entries, ({ account }) => isLetting(account))),
  weighIf(-9, entries.some((entry) => entry.verdict.nature === 'rent' && shows(entry, 'in'))),
)

/** A flatmate without an address shares a flat that another series accounts for. */
const occupiesFlat = (lease: Series): boolean =>
  !lease.parking && hasRentHint([lease]) && (lease.place !== null || !(often(lease, 'room') || often(lease, 'share')))

/** Whether every flat's tenant names an entered property, or fits into a listed unit that no other tenant occupies. */
const doTenantsFitProperties = (properties: OwnedProperty[], leases: Series[], unitsOf: OwnerContext['unitsOf']): boolean => {
  const flatLeases = leases.filter(occupiesFlat)
  const leasesByProperty = indexBy(flatLeases, ({ place }) => place?.properties ?? [])
  const freeUnitCount = sumOf(properties, (property) =>
    Math.max(0, countFlats(unitsOf(property)) - mostAtOnce(leasesByProperty.get(property) ?? [])))
  return flatLeases.length > 0 && flatLeases.every(({ place }) => !place || place.properties.length > 0)
    && mostAtOnce(flatLeases.filter(({ place }) => !place)) <= freeUnitCount
}

/** The payees that collect property tax, but not on any of `homes`. Their other bills are for a property in another town. */
const findOtherTaxAuthorities = (profileGroups: Evidence['profileGroups'], homes: Place[]): Set<string> => {
  const taxEntries = profileGroups.filter(([entry]) => shows(entry, 'propertyTax')).flat()
  const homePlaces = new Set<Place | null>(homes)
  const homeAuthorities = new Set(taxEntries.filter(({ place }) => homePlaces.has(place)).map(({ payer }) => payer))
  return new Set(taxEntries.map(({ payer }) => payer).filter((payer) => !homeAuthorities.has(payer)))
}

/** Tells the owner's home from what they let. They live somewhere: until that is found, an address without rent is likely to be it. */
export const findHomes = (
  books: Books,
  { entries, profiles, profileGroups }: Evidence,
  series: Series[],
  { isLetting, unitsOf }: Pick<OwnerContext, 'isLetting' | 'unitsOf'>,
): Homes => {
  const leases = series.filter(({ type }) => type === 'lease')
  const byPlace = groupBy(entries, ({ place }) => place)
  const anyAt = (place: Place, holds: (entry: Entry) => boolean): boolean => byPlace.get(place)?.some(holds) ?? false
  const rented = new Set(leases.map(({ place }) => place))
  const scoreOf = memoised((place: Place) => (place.properties.length > 0 ? -Infinity : scoreHomeEvidence(byPlace.get(place) ?? [], rented.has(place), isLetting)))
  const places = [...byPlace.keys()]
  const ownRents = entries.filter(isRentForHome)
  const ownRentCents = ownRents.length > 1 ? commonest(ownRents, ({ cents }) => cents) : null

  const sureHomes = places.filter((place) => scoreOf(place) >= SURELY_HOME)
  // An owner may pay the rent of a child's flat too, so only one home with electricity rules out another.
  const livesElsewhere = books.homes.length > 0 || sureHomes.some((place) => anyAt(place, isHouseholdElectricity))
  const homeIsKnown = livesElsewhere || sureHomes.length > 0 || ownRentCents !== null
  // Each property without an address could be at any address that is not entered, until a let one accounts for it.
  const evidentLetPlaces = places.filter((place) => scoreOf(place) < 0)
  const areAllLocated = countOf(books.properties, (property) => !addressOf(property)) <= countOf(evidentLetPlaces, ({ properties }) => properties.length === 0)
  const letsElsewhere = leases.length > 0 && areAllLocated && (books.properties.length > 0 || evidentLetPlaces.length > 0)
  const hasUnlocatedTenant = leases.some((lease) => !lease.place && occupiesFlat(lease))
  const areAllTenantsAtProperties = letsElsewhere && doTenantsFitProperties(books.properties, leases, unitsOf)
  const likeliest = sole(bestOf(places.filter((place) => scoreOf(place) < SURELY_HOME), scoreOf))
  /** An owner who rents their home may pay the electricity and internet of a flat that they let with bills included. */
  const mayBeLetInclusive = (place: Place): boolean =>
    scoreOf(place) < STATED_HOME && ownRentCents !== null && hasUnlocatedTenant && !areAllTenantsAtProperties && anyAt(place, isOwnersBill)

  const inferUse = memoised((place: Place): PlaceUse => {
    const score = scoreOf(place)
    if (place.calledHome && place.properties.every(({ deleted }) => deleted)) {
      return 'home'
    }
    if (score >= SURELY_HOME) {
      return mayBeLetInclusive(place) ? 'probably home' : 'home'
    }
    if (score < 0) {
      return 'let'
    }
    if (!anyAt(place, isOwnersBill)) {
      return score > 0 ? 'home' : 'probably home'
    }
    if (areAllTenantsAtProperties) {
      return score > 0 && !(livesElsewhere && score < LIVED_IN) ? 'home' : 'probably home'
    }
    if (place !== likeliest) {
      return likeliest || homeIsKnown || !letsElsewhere ? 'probably let' : 'probably home'
    }
    // Rent that the owner pays does not rule out the likeliest address: it may be for a workshop or a child's flat.
    if (livesElsewhere || (score < LIVED_IN && !letsElsewhere)) {
      return 'probably let'
    }
    return score >= LIVED_IN || !hasUnlocatedTenant ? 'home' : 'probably home'
  })
  const useOf: Homes['useOf'] = (place) => place && inferUse(place)

  const livesAt = memoised((place: Place) => place.calledHome || anyAt(place, (entry) =>
    shows(entry, 'ownHome') || (shows(entry, 'residence') && shows(entry, 'privateBill')) || (shows(entry, 'commonElectricity') && !isLetting(entry.account))))

  const [homes, allLet] = [places.filter((place) => useOf(place)?.endsWith('home')), places.filter((place) => useOf(place)?.endsWith('let'))]
  const ownsHome = profiles.some(({ signs }) => signs.has('ownHome')) || homes.some((place) => anyAt(place, isOwnersBill))
  const mayOwnHome = ownsHome || ownRentCents === null
  const keepsLettingApart = leases.length > 0 && leases.every(({ entries: [{ account }] }) => isLetting(account))
  // A house is taxed once. A flat's water, waste and insurance are in its maintenance fee.
  const isTaxed = memoised((place: Place) => anyAt(place, (entry) => shows(entry, 'propertyTax')))
  const areAllSeen = leases.length > 0 && !rented.has(null)
  const allLetAreTaxed = areAllSeen && allLet.every(isTaxed)
  const allLetAreFlats = areAllSeen && allLet.every((place) => anyAt(place, ({ verdict }) => verdict.nature === 'fee'))
  const otherTaxAuthorities = homes.some(isTaxed) ? findOtherTaxAuthorities(profileGroups, homes) : new Set<string>()

  const locatedByType = groupBy(series, ({ type, place }) => place && type)
  /** Every let address has its loan or fee already and the home has none. A smaller loan could still be a second mortgage. */
  const isSurplus = ({ type, usualCents, parking }: Series): boolean => {
    if (!areAllTenantsAtProperties || allLet.length < books.properties.length) {
      return false
    }
    const located = locatedByType.get(type) ?? []
    const coveredPlaces = new Set(located.map(({ place }) => place))
    const exceedsNeed = type === 'loan'
      ? located.every((loan) => loan.usualCents < usualCents)
      : !parking && mostAtOnce(located) >= countFlats(books.properties.flatMap(unitsOf))
    return exceedsNeed && allLet.every((place) => coveredPlaces.has(place)) && !homes.some((place) => coveredPlaces.has(place))
  }

  return {
    useOf,
    letPlaces: allLet,
    ownRentCents,
    couldBeHomes: (entry) => {
      if (shows(entry, 'propertyTax')) {
        return mayOwnHome && !homes.some(isTaxed) && (ownsHome || keepsLettingApart || allLetAreTaxed)
      }
      return !otherTaxAuthorities.has(entry.payer) && (ownsHome || (mayOwnHome && (keepsLettingApart || allLetAreFlats)))
    },
    mayPayForHome: (candidate) => mayOwnHome && !isLetting(candidate.entries[0].account) && (keepsLettingApart || isSurplus(candidate)),
    isOwnFlats: (entry) => entry.place !== null && isHouseholdElectricity(entry) && !entry.profile.wording.unit && !shows(entry, 'buildingCost') && livesAt(entry.place),
  }
}
