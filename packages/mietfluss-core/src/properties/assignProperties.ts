import type { PropertyReason } from '@mietfluss/types'
import type { BankAccount, Books, OwnedProperty } from '../books'
import { CONVINCING, isPrivate } from '../categorising/clues'
import { type Entry, shows } from '../categorising/weigh'
import { commonest, countOf, distinct, groupBy, indexBy, memoised, sole } from '../collections'
import { type Agreement, entriesOf, isWorded } from '../detection/agreements'
import { isCardPayment, type Profile } from '../evidence/readEvidence'
import { sameUnit, type Unit } from '../evidence/units'
import { readWording } from '../evidence/wording'
import { unitOfLabel } from './dwellings'
import { addressOf, type Place } from './places'
import { mostAtOnce, type Surroundings } from './surroundings'

export interface Assignment {
  property: OwnedProperty | null
  reason: PropertyReason
}

export interface Assigner {
  chosen: (propertyId: string | null, reason: PropertyReason) => Assignment
  ofAgreement: (agreement: Agreement) => Assignment
  /** For a booking without a contract. Only one that `isLetting` may fall to a property for want of another. */
  ofEntry: (entry: Entry, isLetting: boolean) => Assignment
}

export const NO_PROPERTY: Assignment = { property: null, reason: 'unknown' }

const assigned = (property: OwnedProperty | null | undefined, reason: PropertyReason): Assignment | null =>
  property ? (property.deleted ? { property: null, reason: 'deleted' } : { property, reason }) : null

/** A property that was deleted and entered again is the new one. */
const preferLive = (properties: OwnedProperty[]): OwnedProperty[] =>
  properties.some(({ deleted }) => !deleted) ? properties.filter(({ deleted }) => !deleted) : properties

const namesOf = (text: string | null): string[] => readWording(text ?? '').names.map(({ folded }) => folded).filter((word) => word.length > 3)

/** Makes the functions that find a booking's or a contract's property. When in doubt, they find none. */
export const propertyAssigner = (books: Books, entries: Entry[], agreements: Agreement[], surroundings: Surroundings): Assigner => {
  const { useOf, unitsOf, isLetting } = surroundings
  const byId = new Map<string | null | undefined, OwnedProperty>(books.properties.map((property) => [property.id, property]))
  const chosen: Assigner['chosen'] = (propertyId, reason) => assigned(byId.get(propertyId), reason) ?? { property: null, reason }
  const suggestionChoices = new Map(books.suggestionChoices.map(({ bookingId, propertyId }) => [bookingId, propertyId]))
  const givenTo = memoised(({ saved, series }: Agreement) => ({
    propertyId: saved
      ? saved.propertyId ?? undefined
      : entriesOf(series).map(({ booking }) => suggestionChoices.get(booking.id)).findLast((id) => id !== undefined),
  }))

  // A property entered without an address takes that of the contracts which the owner gives it.
  const lacksAddress = memoised((property: OwnedProperty) => !addressOf(property))
  const atPlace = groupBy(agreements, ({ place }) => place)
  const propertiesAt = memoised((place: Place) => preferLive(place.properties.length > 0
    ? place.properties
    : distinct((atPlace.get(place) ?? []).map((agreement) => byId.get(givenTo(agreement).propertyId)))))

  const lettingEntries = entries.filter(({ verdict, place }) =>
    !isPrivate(verdict.nature) && (verdict.weight >= CONVINCING || useOf(place) === 'let') && useOf(place) !== 'home' && useOf(place) !== 'probably home')
  const placesOf = (scope: Entry[]): Place[] => distinct(scope.map(({ place }) => place))
  const allAreEntered = placesOf(lettingEntries).every((place) => propertiesAt(place).length > 0)

  /** Whether some bookings and contracts could all be one property's. More addresses, tenants or associations show a second one. */
  const couldAllBe = (property: OwnedProperty, scope: Entry[], contracts: Agreement[]): boolean => {
    const places = placesOf(scope)
    const others = places.filter((place) => !propertiesAt(place).includes(property))
    const flats = countOf(unitsOf(property), ({ parking }) => !parking)
    const atOnce = (type: Agreement['type']): number =>
      mostAtOnce(contracts.filter((other) => other.type === type && !other.parking && other.series.length > 0 && isWorded(other.series)))
    const allAreGiven = contracts.every((other) => givenTo(other).propertyId === property.id)
    return (others.length === 0 || (places.length === 1 && lacksAddress(property) && others.every((place) => propertiesAt(place).length === 0)))
      && (allAreGiven || ((flats === 0 || atOnce('lease') <= flats) && atOnce('maintenance_fee') <= Math.max(flats, 1)))
  }

  const isReplaced = (property: OwnedProperty): boolean => property.deleted
    && books.properties.some((other) => !other.deleted && other.street === property.street && (property.street !== null || other.name === property.name))
  const lettingContracts = agreements.filter(({ place }) => useOf(place) !== 'probably home')
  const only = sole(books.properties.filter((property) => !isReplaced(property)))
  const onlyProperty = only && couldAllBe(only, lettingEntries, lettingContracts) ? only : null

  /** An account for letting on which everything that has a property has the same one. */
  const impliedBy = memoised((account: BankAccount | null): OwnedProperty | null => {
    const scope = lettingEntries.filter((entry) => entry.account === account)
    const contracts = lettingContracts.filter(({ series }) => series.some((one) => one.entries[0].account === account))
    const property = sole([...placesOf(scope).flatMap(propertiesAt), ...contracts.map((contract) => byId.get(givenTo(contract).propertyId))])
    const hasOtherAccounts = lettingContracts.length > contracts.length
    return isLetting(account) && hasOtherAccounts && property && couldAllBe(property, scope, contracts) ? property : null
  })

  const withUnit = (properties: OwnedProperty[], unit: Unit | null): OwnedProperty | null =>
    unit && sole(properties.filter((property) => unitsWithName(property).some((listed) => sameUnit(listed, unit))))
  const unitsWithName = memoised((property: OwnedProperty) => [unitOfLabel(property.name), ...unitsOf(property).map(({ unit }) => unit)])

  const byName = indexBy(books.properties, ({ name, city }) => [...namesOf(name), ...namesOf(city).slice(0, 1)])
  /** A word of one property's name, or its town, as long as no property is missing that it could be too. */
  const hintedBy = memoised((profile: Profile): OwnedProperty | null => {
    const words = [...profile.wording.names.map(({ folded }) => folded), ...profile.signs.has('municipality') ? profile.party.words : []]
    const property = sole(words.map((word) => sole(preferLive(byName.get(word) ?? []))))
    return allAreEntered && !isCardPayment(profile) && books.properties.length > 1 ? property : null
  })
  const listUnits = allAreEntered && books.properties.length > 1 && books.properties.every(({ units }) => units.length > 0)

  const find = (scope: Entry[], place: Place | null, unit: Unit | null, mayFall: boolean): Assignment => {
    const here = place ? propertiesAt(place) : []
    const hinted = mayFall || here.length > 1 ? sole(scope.map(({ profile }) => hintedBy(profile))) : null
    const account = commonest(scope, (entry) => entry.account)
    const ofAccount = byId.get(account?.propertyId)
    if (here.length > 0) {
      const property = sole(here) ?? withUnit(here, unit) ?? here.find((one) => one === hinted || one === ofAccount)
      return assigned(property, scope.every(({ placedBy }) => placedBy) ? 'reference' : 'address') ?? NO_PROPERTY
    }
    const fits = (property: OwnedProperty | null | undefined): OwnedProperty | null => (property && (!place || lacksAddress(property)) ? property : null)
    return assigned(fits(hinted), 'address')
      ?? assigned(fits(ofAccount), 'account')
      ?? assigned(mayFall && listUnits && !scope.some((entry) => shows(entry, 'repair') && !unit?.number) ? fits(withUnit(books.properties, unit)) : null, 'reference')
      ?? assigned(mayFall ? fits(onlyProperty) : null, 'only_property')
      ?? assigned(mayFall ? fits(impliedBy(account)) : null, 'account')
      ?? NO_PROPERTY
  }

  return {
    chosen,
    ofAgreement: memoised((agreement) => {
      const { propertyId } = givenTo(agreement)
      return propertyId === undefined ? find(entriesOf(agreement.series), agreement.place, agreement.unit, true) : chosen(propertyId, 'contract')
    }),
    ofEntry: (entry, mayFall) => find([entry], entry.place, entry.profile.wording.unit, mayFall),
  }
}
