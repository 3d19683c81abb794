import type { PropertyReason } from '@mietfluss/types'
import type { BankAccount, Books, OwnedProperty } from '../books'
import { CONVINCING } from '../categorising/clues'
import { type Entry, mayBeLetting } from '../entry'
import { commonest, distinct, groupBy, indexBy, memoised, sole } from '../collections'
import type { Agreement } from '../detection/agreements'
import { isWorded } from '../detection/doubts'
import { mostAtOnce } from '../detection/periods'
import { entriesOf } from '../detection/series'
import { sameUnit, serialiseUnit, type Unit } from '../evidence/units'
import { countFlats, unitOfLabel } from './dwellings'
import { preferLive } from './nicknames'
import { addressOf, type Place } from './places'
import type { OwnerContext } from './ownerContext'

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

/** Makes the functions that find a booking's or a contract's property. When in doubt, they find none. */
export const createPropertyAssigner = (books: Books, entries: Entry[], agreements: Agreement[], ownerContext: OwnerContext): Assigner => {
  const { useOf, unitsOf, isLetting, calledBy } = ownerContext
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

  const lettingEntries = entries.filter(mayBeLetting).filter(({ verdict, place }) =>
    (verdict.weight >= CONVINCING || useOf(place) === 'let') && useOf(place) !== 'home' && useOf(place) !== 'probably home')
  const placesOf = (scope: Entry[]): Place[] => distinct(scope.map(({ place }) => place))
  const allAreEntered = placesOf(lettingEntries).every((place) => propertiesAt(place).length > 0)

  /** Whether some bookings and contracts could all be one property's. More addresses, tenants or associations show a second one. */
  const couldAllBe = (property: OwnedProperty, scope: Entry[], contracts: Agreement[]): boolean => {
    const places = placesOf(scope)
    const others = places.filter((place) => !propertiesAt(place).includes(property))
    const flats = countFlats(unitsOf(property))
    const fitIn = (type: Agreement['type'], room: number): boolean => {
      const ofType = contracts.filter((other) => other.type === type && !other.parking && other.series.length > 0 && isWorded(other.series))
      return ofType.every((other) => other.place || givenTo(other).propertyId === property.id) || mostAtOnce(ofType) <= room
    }
    return (others.length === 0 || (places.length === 1 && lacksAddress(property) && others.every((place) => propertiesAt(place).length === 0)))
      && fitIn('lease', flats || Infinity) && fitIn('maintenance_fee', flats || 1)
  }

  const isReplaced = (property: OwnedProperty): boolean => property.deleted
    && books.properties.some((other) => !other.deleted && other.street === property.street && (property.street !== null || other.name === property.name))
  const lettingContracts = agreements.filter(({ doubt }) => !doubt?.leansPrivate)
  const only = sole(books.properties.filter((property) => !isReplaced(property)))
  const onlyProperty = only && couldAllBe(only, lettingEntries, lettingContracts) ? only : null

  const entriesByAccount = groupBy(lettingEntries, ({ account }) => (isLetting(account) ? account : null))
  const contractsByAccount = indexBy(lettingContracts, ({ series }) => series.map((one) => one.entries[0].account))
  /** An account for letting on which everything that has a property has the same one. */
  const impliedBy = memoised((account: BankAccount): OwnedProperty | null => {
    const scope = entriesByAccount.get(account) ?? []
    const contracts = contractsByAccount.get(account) ?? []
    const property = sole([...placesOf(scope).flatMap(propertiesAt), ...contracts.map((contract) => byId.get(givenTo(contract).propertyId))])
    const hasOtherAccounts = lettingContracts.length > contracts.length
    return isLetting(account) && hasOtherAccounts && property && couldAllBe(property, scope, contracts) ? property : null
  })

  const withUnit = (properties: OwnedProperty[], unit: Unit | null): OwnedProperty | null =>
    unit && sole(properties.filter((property) => unitsWithName(property).some((listed) => sameUnit(listed, unit))))
  const unitsWithName = memoised((property: OwnedProperty) => [unitOfLabel(property.name), ...unitsOf(property).map(({ unit }) => unit)])
  const findByUnit = memoised((unit: Unit) => withUnit(books.properties, unit), serialiseUnit)

  // A town or a unit's number singles out a property only if none is missing that could have it too.
  const canTellApart = allAreEntered && books.properties.length > 1
  const unitsAreListed = canTellApart && books.properties.every(({ units }) => units.length > 0)
  const hintedBy = ({ profile }: Entry): OwnedProperty | null => calledBy(profile).byName ?? (canTellApart ? calledBy(profile).byTown : null)

  const find = (scope: Entry[], account: BankAccount | null, place: Place | null, unit: Unit | null, mayFall: boolean): Assignment => {
    const here = place ? propertiesAt(place) : []
    const hinted = (mayFall && here.length === 0) || here.length > 1 ? sole(scope.map(hintedBy)) : null
    const ofAccount = byId.get(account?.propertyId ?? '')
    if (here.length > 0) {
      const property = sole(here) ?? withUnit(here, unit) ?? here.find((one) => one === hinted || one === ofAccount)
      return assigned(property, scope.every(({ placedBy }) => placedBy) ? 'reference' : 'address') ?? NO_PROPERTY
    }
    const fits = (property: OwnedProperty | null | undefined): OwnedProperty | null => (property && (!place || lacksAddress(property)) ? property : null)
    return assigned(fits(hinted), 'address')
      ?? assigned(fits(ofAccount), 'account')
      ?? assigned(mayFall && unitsAreListed ? fits(unit && findByUnit(unit)) : null, 'reference')
      ?? assigned(mayFall ? fits(onlyProperty) : null, 'only_property')
      ?? assigned(mayFall && account ? fits(impliedBy(account)) : null, 'account')
      ?? NO_PROPERTY
  }

  /** A second fee to one association, for a flat that the owner has not listed, may be for their own. */
  const isForUnlistedFlat = ({ type, unit, place }: Agreement, property: OwnedProperty): boolean =>
    type === 'maintenance_fee' && place !== null && unit?.number !== undefined && !withUnit([property], unit)
    && (atPlace.get(place) ?? []).some((other) => other.type === type && withUnit([property], other.unit))

  return {
    chosen,
    ofAgreement: memoised((agreement) => {
      const { propertyId } = givenTo(agreement)
      if (propertyId !== undefined) {
        return chosen(propertyId, 'contract')
      }
      const scope = entriesOf(agreement.series)
      const found = find(scope, commonest(scope, ({ account }) => account), agreement.place, agreement.unit, !agreement.doubt?.leansPrivate)
      return found.property && isForUnlistedFlat(agreement, found.property) ? NO_PROPERTY : found
    }),
    ofEntry: (entry, mayFall) => find([entry], entry.account, entry.place, entry.profile.wording.unit, mayFall),
  }
}
