import { CONVINCING } from '../categorising/clues'
import { showsAny } from '../entry'
import { countOf, hasSeveralValues, lastOf, weighIf } from '../collections'
import { isFirstName } from '../evidence/firstNames'
import { NAMED, scoreNameMatch, sameName, shareSurname } from '../evidence/parties'
import type { Sign } from '../evidence/profiles'
import { sameUnit, unitsDiffer } from '../evidence/units'
import { namesOnePart } from '../loans/printedParts'
import { countFlats, unitsMatching } from '../properties/dwellings'
import type { OwnerContext } from '../properties/ownerContext'
import type { Place } from '../properties/places'
import { hasRentHint } from './occupancy'
import { closeness, MAX_PARKING_CENTS } from './separate'
import { often, type Series, sharedPeriods } from './series'

/** An affinity of this weight joins two series regardless of their other matches. */
export const CERTAIN = 10

/** Less than this is hardly a flat's whole rent. */
const SMALL_RENT_CENTS = 35_000
/** The minimum ratio between a rent and its successor, or between two flatmates' shares. */
const SIMILAR_RENT = 0.8
/** Settlements that are booked at most this many months apart are for the same year. */
const SETTLEMENT_WINDOW_MONTHS = 3

export const areDifferentLocations = <Place>(a: Place | null, b: Place | null): boolean => a !== null && b !== null && a !== b

/** The owner's listed units decide. Without any, numbered rooms in the texts do. */
const isLetByRoom = (a: Series, b: Series, { listUnitsAt }: OwnerContext): boolean => {
  const listed = listUnitsAt(a.place ?? b.place)
  return listed.length > 0 ? listed.some(({ room }) => room) : [a, b].some(({ unit }) => unit?.room)
}

/** `series` has no address, and names a listed unit that the property at `place` does not have. */
const namesUnitElsewhere = (series: Series, place: Place | null, { isListedFlat, listUnitsAt }: OwnerContext): boolean =>
  !series.place && series.unit !== null && place !== null && listUnitsAt(place).length > 0
  && unitsMatching(listUnitsAt(place), series.unit, false).length === 0 && isListedFlat(series.unit)

export const areIncompatible = (a: Series, b: Series, ownerContext: OwnerContext): boolean =>
  areDifferentLocations(a.place, b.place) || namesUnitElsewhere(a, b.place, ownerContext) || namesUnitElsewhere(b, a.place, ownerContext)
  || unitsDiffer(a.unit?.room && !isLetByRoom(a, b, ownerContext) ? { ...a.unit, room: undefined } : a.unit, b.unit)

const startsSoonAfter = (later: Series, earlier: Series, months: number): boolean =>
  later.first > earlier.first && later.first >= earlier.last && later.first - earlier.last <= months

const scoreAmountContinuity = (later: Series, earlier: Series): number => Math.max(
  closeness(later.entries[0].cents, lastOf(earlier.entries).cents),
  closeness(later.totals.get(later.first) ?? 0, earlier.totals.get(earlier.last) ?? 0),
)

/** Whether two tenants' payments are for one flat, going by the units that they name and those that the owner has listed. */
const isSameFlat = (a: Series, b: Series, { unitsOf, onlyPlace }: OwnerContext): boolean => {
  const place = a.place ?? onlyPlace
  if (!place || place !== (b.place ?? onlyPlace) || a.parking) {
    return false
  }
  const listed = place.properties.flatMap(unitsOf)
  if (listed.some(({ parking }) => parking) && [a, b].some(({ usualCents, unit }) => !unit && usualCents * 2 <= MAX_PARKING_CENTS)) {
    return false
  }
  if (a.place && b.place && countFlats(listed) === 1) {
    return true
  }
  const isExact = ({ unit }: Series): boolean => Boolean(unit?.number ?? unit?.side ?? unit?.room) || unitsMatching(listed, unit, false).length === 1
  return sameUnit(a.unit, b.unit) && isExact(a) && isExact(b)
}

/** An office's two series are one tenant's if they agree on whom they are for. */
const isSameClient = (a: Series, b: Series): boolean => {
  const isSubsetEitherWay = (one: string[], other: string[]): boolean => one.every((token) => other.includes(token)) || other.every((token) => one.includes(token))
  const identified = (a.names.length > 0 && b.names.length > 0) || (a.references.length > 0 && b.references.length > 0) || sameUnit(a.unit, b.unit)
  return isSubsetEitherWay(a.names, b.names) && (a.names.length > 0 || isSubsetEitherWay(a.references, b.references)) && (identified || a.usualCents === b.usualCents)
}

/** Prepayments sent apart, and odd sums, are no rent of their own. */
const isSupplement = (series: Series): boolean =>
  (often(series, 'utilities') && !often(series, 'rent')) || countOf([...series.totals.values()], (cents) => cents === series.usualCents) < 2

/** Two series of one payer: a change of text, or one rent in several transfers. */
const scoreSamePayer = (a: Series, b: Series, { listUnitsAt }: OwnerContext): number => {
  const continues = sharedPeriods(a, b) < 2 && (a.party.isPerson || isSameClient(a, b) || (a.usualCents === b.usualCents && !often(a, 'welfare')))
  const paysRiseSeparately = a.first > b.first && a.entries[0].profile === b.entries[0].profile && !listUnitsAt(b.place).some(({ parking }) => parking)
  const isOneHousehold = often(a, 'welfare') && a.references.length > 0 && a.references.join() === b.references.join()
    && a.names.some((name) => b.names.includes(name)) && a.names.every((name) => b.names.includes(name) || isFirstName(name))
  return continues || isOneHousehold || (a.party.isPerson && (isSupplement(a) || paysRiseSeparately)) ? 8 + closeness(a.usualCents, b.usualCents) : 0
}

/** How fully the text of either series names the payer of the other. */
const scoreNaming = (a: Series, b: Series): number =>
  Math.max(b.party.isPerson ? scoreNameMatch(a.names, b.party) : 0, a.party.isPerson ? scoreNameMatch(b.names, a.party) : 0)

const countSharedNames = (a: Series, b: Series): number => countOf(a.names, (name) => b.names.includes(name))
const countShowing = (pair: Series[], sign: Sign): number => countOf(pair, (series) => often(series, sign))
const hasAnyClue = ({ entries }: Series): boolean => entries.some(({ verdict }) => verdict.weight > 0)

/** "Miete Tom" from Tom Berg distinguishes his part from someone else's. */
const signsWithFirstName = ({ entries, party }: Series): boolean =>
  scoreNameMatch(lastOf(entries).profile.wording.words, party) === NAMED.byFirstName && party.isPerson

const namesRoomOrShare = ({ entries }: Series): boolean => entries.some((entry) => showsAny(entry, ['room', 'share']))

/** A lease has one settlement a year. Halves of it differ by at most one cent. */
const haveSeparateSettlements = (a: Series, b: Series): boolean =>
  a.settlements.some((one) => b.settlements.some((other) =>
    Math.abs(one.date.month - other.date.month) <= SETTLEMENT_WINDOW_MONTHS && Math.abs(one.cents - other.cents) > 1))

/** A partner who starts to pay a part lowers the other part. A neighbour who moves in does not. */
const startsIndependently = (later: Series, earlier: Series): boolean => {
  const centsBefore = earlier.totals.get(later.first - 2)
  return centsBefore !== undefined && centsBefore === earlier.totals.get(later.first + 1)
}

/** One payer replaces another, permanently or for some months. */
const scorePayerChange = (a: Series, b: Series): number => {
  const earlier = a.first <= b.first ? a : b
  const later = earlier === a ? b : a
  const follows = startsSoonAfter(later, earlier, 2)
  const alternate = a.usualCents === b.usualCents && sharedPeriods(a, b) === 0
  if (!follows && !alternate && later.totals.size > 1) {
    return 0
  }
  const amountCloseness = follows ? scoreAmountContinuity(later, earlier) : 0
  const paysSameRent = amountCloseness === 1 || (alternate && a.first < b.last && b.first < a.last)
  const isConsecutive = startsSoonAfter(later, earlier, 1)
  const samePlace = a.place !== null && a.place === b.place
  const named = scoreNaming(a, b)
  const shareName = a.party.words.some((word) => b.party.words.includes(word))
  return Math.max(
    weighIf(5 + named, paysSameRent && named >= NAMED.bySurname),
    weighIf(6, paysSameRent && shareName),
    weighIf(6, amountCloseness > 0 && (sameName(a.party, b.party) || named === NAMED.inFull)),
    weighIf(6, named === NAMED.inFull && later.totals.size === 1),
    weighIf(6, isConsecutive && samePlace && shareSurname(a.party, b.party)),
    weighIf(6, alternate && a.references.some((reference) => reference.length > 5 && b.references.includes(reference))),
    weighIf(3, paysSameRent && named > 0 && [a, b].every(hasAnyClue)),
    weighIf(3, isConsecutive && samePlace && amountCloseness > SIMILAR_RENT && (named > 0 || (shareName && a.party.isPerson))),
  )
}

/** Scores whether `a` pays a part of the same rent as `b`. */
const scoreCoPayers = (a: Series, b: Series, ownerContext: OwnerContext): number => {
  const shared = sharedPeriods(a, b)
  // One month in common may be a change of tenant.
  const together = lastOf(a.entries).account === lastOf(b.entries).account
    && (shared > 1 || (shared === 1 && (a.totals.size === 1 ? a.last < b.last : b.totals.size === 1 && b.last < a.last)))
  const sharerCount = countShowing([a, b], 'share')
  const officeCount = countShowing([a, b], 'welfare')
  const roomCount = countShowing([a, b], 'room')
  const named = scoreNaming(a, b)
  const haveSameFlat = together && isSameFlat(a, b, ownerContext)
  const haveSameSurname = together && shareSurname(a.party, b.party)
  const haveJointName = together && ownerContext.findJointNames(a.party).some((joint) => ownerContext.findJointNames(b.party).includes(joint))
  // Each weight below requires one of these, and most pairs have none.
  if (sharerCount + officeCount + roomCount + named === 0 && !haveSameFlat && !haveSameSurname && !haveJointName) {
    return 0
  }
  const equal = a.usualCents === b.usualCents
  const hasSimilarAmount = closeness(a.usualCents, b.usualCents) > SIMILAR_RENT
  const samePlace = a.place !== null && a.place === b.place
  const worded = [a, b].every(hasAnyClue)
  const sharedNameCount = countSharedNames(a, b)
  const mayShareFlat = !isLetByRoom(a, b, ownerContext)
  const { surplusPayerCount } = ownerContext
  const hasSurplusPayers = (surplusPayerCount ?? 0) > 0
  const mayLackOwnFlat = surplusPayerCount === null || hasSurplusPayers || ![a, b].every((series) => hasRentHint([series]))
  const looksLikeHalves = equal && !haveSeparateSettlements(a, b) && !startsIndependently(a, b) && !startsIndependently(b, a)
  const looksLikeParts = !a.parking && mayLackOwnFlat && (looksLikeHalves || (!equal && Math.min(a.usualCents, b.usualCents) < SMALL_RENT_CENTS))
  const isOnlyFlat = countFlats(ownerContext.listUnitsAt(null)) === 1
  const isFlatmate = (series: Series): boolean =>
    namesRoomOrShare(series) || ((ownerContext.isFullyLet || isOnlyFlat) && !series.place && !series.unit && worded)
  const areFlatmates = (sharerCount > 0 || (hasSurplusPayers && roomCount > 0)) && officeCount === 0
    && hasSimilarAmount && [a, b].every(isFlatmate)
  const mayBeFlatmate = sharerCount > 0 && (namesRoomOrShare(a) || (mayLackOwnFlat && hasSimilarAmount))

  return Math.max(
    weighIf(CERTAIN, mayShareFlat && haveSameFlat),
    weighIf(CERTAIN, mayShareFlat && shared > 0 && sharerCount === 2 && samePlace && officeCount === 0),
    weighIf(5 + named, named >= NAMED.bySurname && (together || officeCount > 0 || (worded && shared > 0))),
    weighIf(7, haveJointName),
    weighIf(6, officeCount === 2 && sharedNameCount > 0),
    weighIf(5, haveSameSurname && (named > 0 || sharedNameCount > 0 || sharerCount > 0 || looksLikeParts)),
    weighIf(4, mayShareFlat && together && sharerCount > 0 && (equal || sameUnit(a.unit, b.unit))),
    weighIf(3, together && worded && named > 0),
    weighIf(2, mayShareFlat && together && ((shared > 1 && sharerCount === 2) || areFlatmates)),
    weighIf(2, mayShareFlat && mayLackOwnFlat && together && sharerCount > 0 && [a, b].every((series) => often(series, 'share') || signsWithFirstName(series))),
    weighIf(1, together && shared > 1 && sharerCount > 0 && officeCount > 0 && a.names.length + b.names.length === 0),
    weighIf(1, together && shared > 1 && officeCount === 0 && mayShareFlat && samePlace && mayBeFlatmate),
  )
}

/** A loan or fee carries on under a new name or IBAN when the manager changes, or the bank merges. */
const scoreSuccessor = (later: Series, earlier: Series): number => {
  const sameReference = later.references.length > 0 && later.references.every((reference) => earlier.references.includes(reference))
  const samePlace = later.place !== null && later.place === earlier.place
  const samePayer = later.payer === earlier.payer
  const otherReference = later.references.length > 0 && earlier.references.length > 0 && !sameReference
  if (later.type === 'loan' && (sameReference || (samePayer && !otherReference)) && hasSeveralValues([later, earlier], ({ entries }) => namesOnePart(entries[0]))) {
    return 5
  }
  if (later.type === 'maintenance_fee' && samePayer && often(later, 'reserve') && !often(earlier, 'reserve') && later.usualCents < earlier.usualCents) {
    return 5
  }
  const amount = scoreAmountContinuity(later, earlier)
  const continues = later.type === 'loan'
    ? sameReference || amount === 1 || (samePayer && !otherReference)
    : samePlace || samePayer || (amount > 0.75 && later.entries[0].verdict.weight >= CONVINCING)
  if (!continues || !startsSoonAfter(later, earlier, 4)) {
    return 0
  }
  // A new manager often keeps the flat's number as the suffix of its reference.
  const sharesSuffix = later.references.some((one) => earlier.references.some((other) => one.endsWith(other) || other.endsWith(one)))
  return 1 + amount + Number(samePlace) + (sameReference || sameUnit(later.unit, earlier.unit) ? 2 : Number(sharesSuffix))
}

/** How strongly the bookings say that two series are one contract; 0 for not at all. */
export const scoreAffinity = (a: Series, b: Series, ownerContext: OwnerContext): number => {
  const onlyOneIsParking = a.parking !== b.parking && (a.payer !== b.payer || closeness(a.usualCents, b.usualCents) < 0.7)
  if (a === b || a.type !== b.type || onlyOneIsParking || areIncompatible(a, b, ownerContext)) {
    return 0
  }
  if (a.type !== 'lease') {
    return scoreSuccessor(a, b)
  }
  return a.payer === b.payer ? scoreSamePayer(a, b, ownerContext) : Math.max(scorePayerChange(a, b), scoreCoPayers(a, b, ownerContext))
}
