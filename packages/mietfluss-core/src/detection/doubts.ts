import { CONVINCING } from '../categorising/clues'
import { shows, showsAny } from '../categorising/classifyBookings'
import { countOf, distinct, type Some } from '../collections'
import { isFirstName } from '../evidence/firstNames'
import { isPerson, isTradeName } from '../evidence/parties'
import type { Sign } from '../evidence/readEvidence'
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

export const isWorded = (series: Series[]): boolean => {
  const entries = entriesOf(series)
  return countOf(entries, ({ verdict }) => verdict.weight >= CONVINCING) * 4 >= entries.length
}

/** Every text of the series has an unknown word of at least `minLength` letters that is not a person, a street or a property. */
const statesUnknownPurpose = ({ names, entries }: Series, minLength: number, { calledBy }: OwnerContext): boolean =>
  names.some(({ length }) => length >= minLength) && !names.some(isFirstName) && !entries.some(({ profile }) =>
    profile.wording.streets.some(({ looks }) => looks === 'street') || calledBy(profile).byName || calledBy(profile).byTown)

/** For an income series without a word of letting. A person's unknown word may be a surname, so it counts only for a small amount. */
const isUnlikeRent = (series: Series, ownerContext: OwnerContext): boolean => {
  const { entries, party, usualCents } = series
  const hasVaryingAmounts = entries.length > 2 && distinct(entries.map(({ cents }) => cents)).length === entries.length
  const isSmallOrFromFirm = usualCents <= MAX_PARKING_CENTS || !isPerson(party)
  const namesNumberedUnit = entries.some(({ profile }) => profile.wording.streets.some(({ number, looks }) => number && looks !== 'term'))
  const repaysDebt = entries.every((entry) => showsAny(entry, ['instalment', 'irregular']) && shows(entry, 'person'))
  return hasVaryingAmounts || repaysDebt
    || (isSmallOrFromFirm && !namesNumberedUnit && statesUnknownPurpose(series, 1, ownerContext))
    || (isTradeName(party) && statesUnknownPurpose(series, MIN_COMPOUND_LENGTH, ownerContext))
}

/** A partner's half of the rent that the owner pays. */
export const sharesOwnRent = ([only, second]: Some<Series>, { ownRentCents }: OwnerContext): boolean =>
  only.type === 'lease' && !second && !only.place && !only.unit && (often(only, 'share') || often(only, 'relative'))
  && closeness(only.usualCents * 2, ownRentCents ?? 0) >= 0.9

export const findDoubt = (series: Some<Series>, place: Place | null, occupancy: Occupancy, ownerContext: OwnerContext): Doubt | null => {
  const { useOf, isLetting, isPersonal, mayPayForHome, hasLoanWithAddress } = ownerContext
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
  if (type !== 'lease' && amidPrivateLife && mayPayForHome(account) && !entries.some((entry) => shows(entry, 'letting'))) {
    return { question: 'is_it_letting', leansPrivate: true }
  }
  if (type === 'loan' && amidPrivateLife && !entries.some((entry) => showsAny(entry, SIGNS_OF_MORTGAGE))) {
    const printsParts = entries.some((entry) => shows(entry, 'interest') && shows(entry, 'principal'))
    const financesSomethingElse = hasLoanWithAddress && statesUnknownPurpose(series[0], MIN_COMPOUND_LENGTH, ownerContext)
    return { question: 'is_it_letting', leansPrivate: financesSomethingElse || (usualCents < SMALL_INSTALMENT_CENTS && !printsParts) }
  }
  if (hasRentHint(series) || isWorded(series)) {
    return null
  }
  const leansPrivate = type === 'lease' && (amidPrivateLife || occupancy !== 'vacancy')
    && series.every((one) => isUnlikeRent(one, ownerContext) || (occupancy === 'full' && one.names.length > 0))
  return { question: 'is_it_letting', leansPrivate }
}
