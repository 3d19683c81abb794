import { CONVINCING, HINT } from '../categorising/clues'
import { type Entry, shows, showsAny } from '../entry'
import { countOf, distinct, type Some } from '../collections'
import { isFirstName } from '../evidence/firstNames'
import { isTradeName } from '../evidence/parties'
import type { Sign } from '../evidence/profiles'
import type { Place } from '../properties/places'
import type { OwnerContext } from '../properties/ownerContext'
import { hasRentHint, type Occupancy } from './occupancy'
import { closeness, MAX_PARKING_CENTS } from './separate'
import { entriesOf, often, type Series } from './series'

/** What only the owner can tell about a suggestion. */
export interface Doubt {
  question: 'home_or_property' | 'is_it_letting'
  /** It is more likely private than not, so its bookings count for nothing until the owner has answered. */
  leansPrivate: boolean
}

const SIGNS_OF_MORTGAGE: Sign[] = ['mortgage', 'mortgageLender', 'buildingSociety', 'owner', 'nameless', 'dwelling', 'letting', 'repair']
/** Below this, more loans are for a car or a kitchen than for a flat. */
const SMALL_INSTALMENT_CENTS = 35_000
/** A word of this length is more likely a compound noun than a name. */
const MIN_COMPOUND_LENGTH = 12
/** In a loan's text, a shorter unknown word is probably an abbreviation. */
const MIN_PURPOSE_LENGTH = 7
const MIN_UNIQUE_AMOUNTS_TO_DOUBT = 3
const MIN_UNIQUE_AMOUNTS_TO_REJECT = 5

export const isWorded = (series: Series[]): boolean => {
  const entries = entriesOf(series)
  return countOf(entries, ({ verdict }) => verdict.weight >= CONVINCING) * 4 >= entries.length
}

const namesProperty = (entry: Entry, { calledBy }: OwnerContext): boolean =>
  shows(entry, 'letting') || calledBy(entry.profile).byName !== null || calledBy(entry.profile).byTown !== null

/** Every text of the series has an unknown word of at least `minLength` letters that is not a person, a street or a property. */
const statesUnknownPurpose = ({ names, entries }: { names: string[], entries: Entry[] }, minLength: number, ownerContext: OwnerContext): boolean =>
  names.some(({ length }) => length >= minLength) && !names.some(isFirstName)
  && !entries.some((entry) => entry.profile.wording.streets.some(({ looks }) => looks === 'street') || namesProperty(entry, ownerContext))

/** Whether at least `minCount` bookings exist and no amount occurs twice. */
const hasOnlyUniqueAmounts = (entries: Entry[], minCount: number): boolean =>
  entries.length >= minCount && distinct(entries.map(({ cents }) => cents)).length === entries.length

/** Whether a doubtful income series could be the rent of a unit that has no other tenant. A rent repeats its amount. */
export const couldFillVacancy = (series: Series[], occupancy: Occupancy): boolean =>
  occupancy === 'vacancy' && !hasOnlyUniqueAmounts(entriesOf(series), MIN_UNIQUE_AMOUNTS_TO_REJECT)

/** For an income series without a word of letting. A person's unknown word may be a surname, so it counts only for a small amount. */
const isUnlikeRent = (series: Series, ownerContext: OwnerContext): boolean => {
  const { entries, party, usualCents } = series
  const isSmallOrFromFirm = usualCents <= MAX_PARKING_CENTS || !party.isPerson
  const namesNumberedUnit = entries.some(({ profile }) => profile.wording.streets.some(({ number, looks }) => number && looks !== 'term'))
  const repaysDebt = entries.every((entry) => showsAny(entry, ['instalment', 'irregular']) && shows(entry, 'person'))
  return hasOnlyUniqueAmounts(entries, MIN_UNIQUE_AMOUNTS_TO_DOUBT) || repaysDebt
    || (isSmallOrFromFirm && !namesNumberedUnit && statesUnknownPurpose(series, 1, ownerContext))
    || (isTradeName(party) && statesUnknownPurpose(series, MIN_COMPOUND_LENGTH, ownerContext))
}

/** A partner's or subtenant's contribution to the rent that the owner pays. */
export const sharesOwnRent = ([only, second]: Some<Series>, { ownRentCents, isFullyLet }: OwnerContext): boolean => {
  if (only.type !== 'lease' || second || only.place || only.unit || ownRentCents === null) {
    return false
  }
  const isPartnersHalf = (often(only, 'share') || often(only, 'relative')) && closeness(only.usualCents * 2, ownRentCents) >= 0.9
  return often(only, 'sublet') || isPartnersHalf || (isFullyLet && only.usualCents * 2 === ownRentCents)
}

export const findDoubt = (series: Some<Series>, place: Place | null, occupancy: Occupancy, ownerContext: OwnerContext): Doubt | null => {
  const { useOf, isLetting, isPersonal, mayPayForHome, locatedLoans, ownRentCents } = ownerContext
  const [{ type, usualCents }] = series
  const [use, entries] = [useOf(place), entriesOf(series)]
  if (use === 'probably home' || use === 'probably let') {
    return { question: 'home_or_property', leansPrivate: use === 'probably home' }
  }
  if (use === 'let' || entries.some((entry) => isLetting(entry.account) || entry.account?.propertyId || entry.chosen.category)) {
    return null
  }
  const [{ account }] = series[0].entries
  const amidPrivateLife = isPersonal(account)
  if (type !== 'lease' && amidPrivateLife && mayPayForHome(series[0]) && !entries.some((entry) => namesProperty(entry, ownerContext))) {
    return { question: 'is_it_letting', leansPrivate: true }
  }
  if (type === 'loan' && amidPrivateLife && !entries.some((entry) => showsAny(entry, SIGNS_OF_MORTGAGE))) {
    const printsParts = entries.some((entry) => shows(entry, 'interest') && shows(entry, 'principal'))
    const mortgage = locatedLoans.get(series[0].payer)
    const names = series[0].names.filter((name) => mortgage && !mortgage.names.includes(name))
    const financesSomethingElse = statesUnknownPurpose({ names, entries }, MIN_PURPOSE_LENGTH, ownerContext)
    return { question: 'is_it_letting', leansPrivate: financesSomethingElse || (usualCents < SMALL_INSTALMENT_CENTS && !printsParts) }
  }
  // A property manager's debit without a keyword may be the owner's own rent, unless another payee gets that.
  if (type === 'maintenance_fee' && entries.every(({ verdict }) => verdict.weight <= HINT)) {
    return { question: 'is_it_letting', leansPrivate: amidPrivateLife && ownRentCents === null }
  }
  if (hasRentHint(series) || isWorded(series)) {
    return null
  }
  const leansPrivate = type === 'lease' && (amidPrivateLife || occupancy !== 'vacancy')
    && series.every((one) => isUnlikeRent(one, ownerContext) || (occupancy === 'full' && (one.names.length > 0 || !one.party.isPerson || often(one, 'share'))))
  return { question: 'is_it_letting', leansPrivate }
}
