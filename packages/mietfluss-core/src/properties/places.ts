import type { Books, OwnedProperty } from '../books'
import { addTo, distinct, flatMap, groupBy, indexBy, isPresent, memoised, sole, type Some } from '../collections'
import { type Entry, type Evidence, hasAnySign } from '../entry'
import { type HouseNumber, overlap, presentable, type StreetMention, toStreetKey, typedStreet } from '../evidence/addresses'
import type { Profile, Sign } from '../evidence/profiles'
import { fold, isOneSlipFrom, rankSpelling } from '../evidence/words'

/** An address that the owner has entered, or that bookings name. */
export interface Place {
  label: string
  street: string
  number: HouseNumber | null
  /** Several, where the owner has entered the flats of one house apart. */
  properties: OwnedProperty[]
  /** The owner has called it their home. */
  calledHome: boolean
}

type Streets = Record<'byName' | 'byBeginning' | 'byNumber', Map<string | number | undefined, Some<Place>>>

/** So many letters of a street's name do not occur by chance. */
const TELLING_LETTERS = 7
const MIN_LETTERS_OF_NAME = 5
const MIN_LETTERS_OF_GLUED_WORD = 4
const MAX_NUMBER_DISTANCE_IN_COMPLEX = 6
const NAMED_AFTER_HOUSE: Sign[] = ['association', 'manager', 'fee', 'charge']
const SURE_ENDING = /.{5}(str|weg|allee)$/
const ENDINGS_LEFT_OUT = ['str', 'weg', 'g', 'allee', 'pl']

const placeOn = (places: Place[], number: HouseNumber | null): Place | null => {
  const near = places.filter((place) => !number || !place.number || overlap(place.number, number))
  return sole(near) ?? sole(near.filter((place) => place.number?.from === number?.to && place.number?.letter === number?.letter))
    ?? (number ? sole(near.filter((place) => place.properties.length > 0)) : null)
}

/** The places on the mentioned street. People leave the ending out, and banks cut and glue words. */
const findByName = ({ byName }: Streets, { street, number, looks, previous, words }: StreetMention): Place[] | undefined => {
  if (number && looks === 'term') {
    return byName.get(street)
  }
  if (!number && looks !== 'street' && words.length < 2 && street.length < TELLING_LETTERS) {
    return undefined
  }
  let places = byName.get(previous + street) ?? byName.get(street)
  for (const ending of number ? ENDINGS_LEFT_OUT : []) {
    places ??= byName.get(street + ending)
  }
  for (let start = MIN_LETTERS_OF_GLUED_WORD; looks === 'street' && start <= street.length - TELLING_LETTERS; start += 1) {
    places ??= byName.get(street.slice(start))
  }
  return places
}

/** A street that is cut, abbreviated or misspelt is known by its beginning, with the very house number or a full stop. */
const lookUp = (streets: Streets, mention: StreetMention): Place | null => {
  const { byBeginning, byNumber } = streets
  const { street, number, looks, abbreviated } = mention
  const named = findByName(streets, mention)
  if (named || looks === 'term') {
    return named ? placeOn(named, number) : null
  }
  const beginning = street.slice(0, TELLING_LETTERS)
  const isMisspelt = (place: Place): boolean => street.length > TELLING_LETTERS && isOneSlipFrom(street, place.street)
  return number
    ? sole(byNumber.get(number.from)?.filter((place) => place.street.slice(0, TELLING_LETTERS) === beginning || isMisspelt(place)) ?? [])
    : sole(byBeginning.get(beginning)?.filter((place) => (abbreviated && place.street.startsWith(street)) || isMisspelt(place)) ?? [])
}

const enter = ({ byName, byBeginning, byNumber }: Streets, { street, number, spelled }: StreetMention): Place => {
  const known = byName.get(street)?.find((place) => place.number?.from === number?.from && place.number?.letter === number?.letter)
  const place = known ?? { label: presentable(spelled), street, number, properties: [], calledHome: false }
  if (!known) {
    addTo(byName, street, place)
    addTo(byNumber, number?.from, place)
    addTo(byBeginning, street.slice(0, TELLING_LETTERS), place)
  }
  return place
}

/** A property's street; or its name, which for many owners is the address. */
export const addressOf = ({ street, name }: OwnedProperty): StreetMention | null => {
  const typed = typedStreet(street ?? name)
  return street || typed?.looks === 'street' ? typed : null
}

const enteredStreets = ({ properties, homes }: Books): Streets => {
  const streets: Streets = { byName: new Map(), byBeginning: new Map(), byNumber: new Map() }
  for (const property of properties) {
    const address = addressOf(property)
    if (address) {
      enter(streets, address).properties.push(property)
    }
  }
  for (const address of distinct(homes.map(typedStreet))) {
    enter(streets, address).calledHome = true
  }
  return streets
}

/** An association is named after its house. Any other party's address, like that on a card slip, is its own. */
const listMentions = (profile: Profile): StreetMention[] => {
  const { wording, party, principal } = profile
  if (profile.isCardPayment) {
    return []
  }
  return hasAnySign(profile, NAMED_AFTER_HOUSE) ? wording.streets.concat(principal.streets, party.streets) : wording.streets
}

/** The mention with the most words becomes the label of an address; the spelling breaks ties. */
const rankMention = ({ spelled, words }: StreetMention): number => 6 * words.length + rankSpelling(spelled)

/** "WEG Uferweg 1", cut from "WEG Uferweg 18". */
const lookUpCut = ({ byName }: Streets, { street, number, mayBeCut }: StreetMention): Place | null =>
  mayBeCut && number ? sole((byName.get(street) ?? []).filter((place) => String(place.number?.from).startsWith(String(number.from)))) : null

/** An owners' association is often named after another house number of its complex than the owner's. */
const lookUpComplex = ({ byName }: Streets, { street, number }: StreetMention): Place | null =>
  sole((byName.get(street) ?? []).filter((place) =>
    place.properties.length > 0 && Math.abs((place.number?.from ?? Infinity) - (number?.from ?? 0)) <= MAX_NUMBER_DISTANCE_IN_COMPLEX))

/** Finds a street whose name a line break has split anywhere: "Ufers tr.". */
const lookUpSplit = ({ byName }: Streets, words: string[]): Place[] =>
  distinct(words.slice(1).map((word, index) => sole(byName.get(toStreetKey(fold(words[index] + word))) ?? [])))

/** A word with a number is an address if it looks like one, or if two counterparties write it. The fullest spellings are entered first. */
const discoverStreets = (streets: Streets, profiles: Profile[]): void => {
  const uses = flatMap(profiles, (profile) => listMentions(profile).map((mention) => ({ mention, profile })))
  const countParties = (group: typeof uses = []): number => distinct(group.map(({ profile }) => profile.party.key)).length
  const usesByWord = groupBy(uses, ({ mention }) => mention.street)
  const countPartiesUsing = memoised((word: string) => countParties(usesByWord.get(word)))
  const usesByAddress = groupBy(uses, ({ mention: { street, number, looks } }) =>
    (number && looks !== 'term' ? `${street} ${number.from}${number.letter} ${number.to}` : null))
  const addresses = [...usesByAddress.values()].flatMap((group) => {
    const mention = group.map((use) => use.mention).reduce((best, other) => (rankMention(other) > rankMention(best) ? other : best))
    const partyCount = countParties(group)
    // A word that most parties write without this number is a label or a bank's boilerplate.
    const isStreetName = partyCount > (mention.street.length < MIN_LETTERS_OF_NAME ? 2 : 1) && partyCount * 2 >= countPartiesUsing(mention.street)
    const isAssociationName = group.every((use) => !use.profile.wording.streets.includes(use.mention))
    return isStreetName || group.some((use) => use.mention.looks === 'street') ? [{ mention, isShared: partyCount > 1, isAssociationName }] : []
  })
  const fullness = ({ street, number }: StreetMention): number => (number?.from === number?.to ? `${street}${number?.from}`.length : 0)
  // "10" is entered before "10a" and "10b", which then count as parts of it.
  const countLetters = ({ number }: StreetMention): number => number?.letter.length ?? 0
  addresses.sort((a, b) => fullness(b.mention) - fullness(a.mention) || countLetters(a.mention) - countLetters(b.mention))
  for (const { mention, isShared, isAssociationName } of addresses) {
    if (!lookUp(streets, mention) && (isShared || !lookUpCut(streets, mention)) && !(isAssociationName && lookUpComplex(streets, mention))) {
      enter(streets, mention)
    }
  }
  // A bill for a street that nobody gives a number for is still not for the houses that are known.
  for (const { mention } of uses.filter((use) => use.mention.looks === 'street' && use.profile.signs.has('out'))) {
    if (SURE_ENDING.test(mention.street) && !streets.byName.has(mention.street) && !lookUp(streets, mention)) {
      enter(streets, mention)
    }
  }
}

/**
 * Gives a booking without an address that of its payer's other bookings with the same tax, customer or loan number. A mandate
 * counts only where no such number recurs, since one mandate can cover several houses.
 */
const spreadByReference = (payerEntries: Entry[]): void => {
  const entriesByReference = indexBy(payerEntries, ({ references, booking }) => [...references, booking.mandateId])
  const placesByReference = new Map<string, Place | null>()
  entriesByReference.forEach((entries, reference) => placesByReference.set(reference, sole(entries.map(({ place }) => place))))
  for (const entry of payerEntries.filter(({ place }) => !place)) {
    const recurring = entry.references.filter((reference) => (entriesByReference.get(reference)?.length ?? 0) > 1)
    const telling = (recurring.length > 0 ? recurring : [entry.booking.mandateId].filter(isPresent)).filter((reference) => placesByReference.get(reference))
    entry.place = sole(telling.map((reference) => placesByReference.get(reference)))
    entry.placedBy = entry.place ? telling[0] ?? null : null
  }
}

const findNamedPlace = (streets: Streets, profile: Profile): Place | null => {
  const mentions = listMentions(profile)
  if (mentions.length === 0) {
    return null
  }
  const mentioned = distinct(mentions.map((mention) => lookUp(streets, mention) ?? lookUpCut(streets, mention) ?? lookUpComplex(streets, mention)))
  const places = mentioned.length === 0 ? lookUpSplit(streets, profile.wording.words) : mentioned
  return sole(places) ?? sole(places.filter(({ properties }) => properties.length > 0))
}

/** Sets the address of each entry that has one. */
export const resolveAddresses = (books: Books, { profiles, profileGroups, payerGroups }: Evidence): void => {
  const streets = enteredStreets(books)
  discoverStreets(streets, profiles)
  for (const group of profileGroups) {
    const place = findNamedPlace(streets, group[0].profile)
    for (const entry of place ? group : []) {
      entry.place = place
    }
  }
  payerGroups.filter((group) => group.some(({ place }) => place) && group.some(({ place }) => !place)).forEach(spreadByReference)
}
