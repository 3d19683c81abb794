import { CONVINCING } from '../categorising/clues'
import { showsAny } from '../categorising/classifyBookings'
import { countOf, type Ground, lastOf } from '../collections'
import { isPerson, NAMED, naming, shareSurname } from '../evidence/parties'
import { sameUnit, unitsDiffer } from '../evidence/units'
import { namesOnePart } from '../loans/printedParts'
import { unitsMatching } from '../properties/dwellings'
import type { OwnerContext } from '../properties/ownerContext'
import { closeness, MAX_PARKING_CENTS } from './separate'
import { often, type Series, sharedPeriods } from './series'

/** A kinship of this weight joins two series whatever else they resemble. */
export const CERTAIN = 10

/** Less than this is hardly a flat's whole rent. */
const SMALL_RENT_CENTS = 35_000

export const placesDiffer = <Place>(a: Place | null, b: Place | null): boolean => a !== null && b !== null && a !== b

export const contradict = (a: Series, b: Series): boolean => placesDiffer(a.place, b.place) || unitsDiffer(a.unit, b.unit)

const follows = (later: Series, earlier: Series, months: number): boolean =>
  later.first > earlier.first && later.first >= earlier.last && later.first - earlier.last <= months

const handsOverAmount = (later: Series, earlier: Series): number => closeness(later.entries[0].cents, lastOf(earlier.entries).cents)

/** Whether two tenants' payments are for one flat, going by the units that they name and those that the owner has listed. */
const inOneFlat = (a: Series, b: Series, { unitsOf, onlyPlace }: OwnerContext): boolean => {
  const place = a.place ?? onlyPlace
  if (!place || place !== (b.place ?? onlyPlace) || a.parking) {
    return false
  }
  const listed = place.properties.flatMap(unitsOf)
  if (listed.some(({ parking }) => parking) && [a, b].some(({ usualCents, unit }) => !unit && usualCents * 2 <= MAX_PARKING_CENTS)) {
    return false
  }
  if (a.place && b.place && countOf(listed, ({ parking }) => !parking) === 1) {
    return true
  }
  const isExact = ({ unit }: Series): boolean => Boolean(unit?.number ?? unit?.side ?? unit?.room) || unitsMatching(listed, unit, false).length === 1
  return sameUnit(a.unit, b.unit) && isExact(a) && isExact(b)
}

/** An office's two series are one tenant's if they agree on whom they are for. */
const oneClient = (a: Series, b: Series): boolean => {
  const agree = (one: string[], other: string[]): boolean => one.every((token) => other.includes(token)) || other.every((token) => one.includes(token))
  const identified = (a.names.length > 0 && b.names.length > 0) || (a.references.length > 0 && b.references.length > 0) || sameUnit(a.unit, b.unit)
  return agree(a.names, b.names) && (a.names.length > 0 || agree(a.references, b.references)) && (identified || a.usualCents === b.usualCents)
}

/** Prepayments sent apart, and odd sums, are no rent of their own. */
const isSupplement = (series: Series): boolean =>
  (often(series, 'utilities') && !often(series, 'rent')) || countOf([...series.totals.values()], (cents) => cents === series.usualCents) < 2

const leaseKinship = (a: Series, b: Series, ownerContext: OwnerContext): number => {
  const shared = sharedPeriods(a, b)
  if (a.payer === b.payer) {
    const continues = shared < 2 && (isPerson(a.party) || oneClient(a, b) || (a.usualCents === b.usualCents && !often(a, 'welfare')))
    return continues || (isPerson(a.party) && isSupplement(a)) ? 8 + closeness(a.usualCents, b.usualCents) : 0
  }
  // One month in common may be a change of tenant.
  const together = lastOf(a.entries).account === lastOf(b.entries).account
    && (shared > 1 || (shared === 1 && (a.totals.size === 1 ? a.last < b.last : b.totals.size === 1 && b.last < a.last)))
  const takesOver = [[a, b], [b, a]].some(([later = a, earlier = b]) => follows(later, earlier, 2) && handsOverAmount(later, earlier) === 1)
  const equal = a.usualCents === b.usualCents
  const standsIn = takesOver || (equal && shared === 0 && a.first < b.last && b.first < a.last)
  const worded = [a, b].every(({ entries }) => entries.some(({ verdict }) => verdict.weight > 0))
  const sharers = Number(often(a, 'share')) + Number(often(b, 'share'))
  const offices = Number(often(a, 'welfare')) + Number(often(b, 'welfare'))
  const named = Math.max(isPerson(b.party) ? naming(a.names, b.party) : 0, isPerson(a.party) ? naming(b.names, a.party) : 0)
  const namedByBoth = countOf(a.names, (name) => b.names.includes(name))
  const related = shareSurname(a.party, b.party)
  const listed = (a.place ?? b.place ?? ownerContext.onlyPlace)?.properties.flatMap(ownerContext.unitsOf) ?? []
  const letByRoom = [a, b, ...listed].some(({ unit }) => unit?.room)
  const isFlatmate = (series: Series): boolean =>
    series.entries.some((entry) => showsAny(entry, ['room', 'share'])) || (ownerContext.isFullyLet && !series.place && !series.unit && worded)

  const grounds: Ground[] = [
    [CERTAIN, !letByRoom && together && inOneFlat(a, b, ownerContext)],
    [CERTAIN, !letByRoom && shared > 0 && sharers === 2 && a.place !== null && a.place === b.place && !offices],
    [5 + named, named >= NAMED.bySurname && (together || standsIn || offices > 0 || (worded && shared > 0))],
    [6, standsIn && (related || a.party.words.some((word) => isPerson(a.party) && b.party.words.includes(word)))],
    [6, equal && shared === 0 && a.references.some((reference) => reference.length > 5 && b.references.includes(reference))],
    [6, offices === 2 && namedByBoth > 0],
    [5, related && together && (named > 0 || namedByBoth > 0 || equal || sharers > 0 || Math.min(a.usualCents, b.usualCents) < SMALL_RENT_CENTS)],
    [4, !letByRoom && together && sharers > 0 && (equal || sameUnit(a.unit, b.unit))],
    [3, worded && named > 0 && (together || standsIn)],
    [2, !letByRoom && together && shared > 1 && sharers === 2],
    [2, !letByRoom && together && sharers > 0 && !offices && closeness(a.usualCents, b.usualCents) > 0.8 && [a, b].every(isFlatmate)],
    [1, together && shared > 1 && sharers > 0 && (offices > 0 ? a.names.length + b.names.length === 0 : !letByRoom && a.place !== null && a.place === b.place)],
  ]
  return Math.max(...grounds.map(([weight, holds]) => (holds ? weight : 0)))
}

/** A loan or fee carries on under a new name or IBAN when the manager changes, or the bank merges. */
const successorKinship = (later: Series, earlier: Series): number => {
  const sameReference = later.references.length > 0 && later.references.every((reference) => earlier.references.includes(reference))
  const samePlace = later.place !== null && later.place === earlier.place
  const samePayer = later.payer === earlier.payer
  const otherReference = later.references.length > 0 && earlier.references.length > 0 && !sameReference
  const [part, otherPart] = [later, earlier].map(({ entries }) => namesOnePart(entries[0]))
  if (later.type === 'loan' && part && otherPart && part !== otherPart && (sameReference || (samePayer && !otherReference))) {
    return 5
  }
  const amount = handsOverAmount(later, earlier)
  const continues = later.type === 'loan'
    ? sameReference || amount === 1 || (samePayer && !otherReference)
    : samePlace || samePayer || (amount > 0.75 && later.entries[0].verdict.weight >= CONVINCING)
  return continues && follows(later, earlier, 4) ? 1 + amount + Number(samePlace) + 2 * Number(sameReference || sameUnit(later.unit, earlier.unit)) : 0
}

/** How strongly the bookings say that two series are one contract; 0 for not at all. */
export const kinship = (a: Series, b: Series, ownerContext: OwnerContext): number => {
  const onlyOneIsParking = a.parking !== b.parking && (a.payer !== b.payer || closeness(a.usualCents, b.usualCents) < 0.7)
  if (a === b || a.type !== b.type || onlyOneIsParking || contradict(a, b)) {
    return 0
  }
  return a.type === 'lease' ? leaseKinship(a, b, ownerContext) : successorKinship(a, b)
}
