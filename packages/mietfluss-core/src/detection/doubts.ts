import { CONVINCING, HINT } from '../categorising/clues'
import { shows, showsAny } from '../categorising/classifyBookings'
import { countOf, type Some } from '../collections'
import { isFirstName } from '../evidence/parties'
import type { Sign } from '../evidence/readEvidence'
import type { Place } from '../properties/places'
import type { OwnerContext } from '../properties/ownerContext'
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

export const isWorded = (series: Series[]): boolean => {
  const entries = entriesOf(series)
  return countOf(entries, ({ verdict }) => verdict.weight >= CONVINCING) * 4 >= entries.length
}

/** A firm, or someone who sends a small sum, says each time what it is for, and that is no word of letting, no name and no numbered unit. */
const paysForSomethingElse = (series: Series): boolean =>
  (often(series, 'firm') || series.usualCents <= MAX_PARKING_CENTS) && series.names.length > 0 && !series.names.some(isFirstName)
  && !series.entries.some(({ profile }) => profile.wording.streets.some(({ number }) => number))

/** A partner's half of the rent that the owner pays. */
export const sharesOwnRent = ([only, second]: Some<Series>, { ownRentCents }: OwnerContext): boolean =>
  only.type === 'lease' && !second && !only.place && !only.unit && (often(only, 'share') || often(only, 'relative'))
  && closeness(only.usualCents * 2, ownRentCents ?? 0) >= 0.9

export const doubtAbout = (series: Some<Series>, place: Place | null, { useOf, isLetting, isPersonal, mayPayForHome }: OwnerContext): Doubt | null => {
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
    return { question: 'is_it_letting', leansPrivate: usualCents < SMALL_INSTALMENT_CENTS && !printsParts }
  }
  const isHinted = type === 'lease' && entries.some(({ verdict }) => verdict.weight >= HINT)
  return isHinted || isWorded(series) ? null : { question: 'is_it_letting', leansPrivate: amidPrivateLife && type === 'lease' && series.every(paysForSomethingElse) }
}
