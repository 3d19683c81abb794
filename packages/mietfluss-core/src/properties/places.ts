import type { Books, OwnedProperty } from '../books'
import { addTo, distinct, groupBy, memoised, sole, type Some } from '../collections'
import { type HouseNumber, overlap, presentable, type StreetMention, toStreetKey, typedStreet } from '../evidence/addresses'
import type { Evidence, Profile, Sign } from '../evidence/readEvidence'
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

/** Where a booking is, and the reference that says so if it does not name the address itself. */
interface Location {
  place: Place
  reference: string | null
}

/** By a booking's index. */
export type Locations = (Location | null)[]

type Streets = Record<'byName' | 'byBeginning' | 'byNumber', Map<string | number | undefined, Some<Place>>>

/** So many letters of a street's name do not occur by chance. */
const TELLING_LETTERS = 7
const MIN_LETTERS_OF_NAME = 5
const MAX_NUMBER_DISTANCE_IN_COMPLEX = 6
const NAMED_AFTER_HOUSE: Sign[] = ['association', 'manager', 'fee', 'charge']
const SURE_ENDING = /.{5}(str|weg|allee)$/
const ENDINGS_LEFT_OUT = ['', 'str', 'weg', 'g', 'allee', 'pl']

const placeOn = (places: Place[], number: HouseNumber | null): Place | null => {
  const near = places.filter((place) => !number || !place.number || overlap(place.number, number))
  return sole(near) ?? sole(near.filter((place) => place.number?.from === number?.to && place.number?.letter === number?.letter))
    ?? (number ? sole(near.filter((place) => place.properties.length > 0)) : null)
}

/** The keys under which a mention may be listed: people leave the ending out, and banks cut and glue words. */
const listSpellings = ({ street, number, looks, previous, words }: StreetMention): string[] => {
  const unglued = looks === 'street' ? Array.from({ length: street.length - TELLING_LETTERS - 3 }, (_, cut) => street.slice(cut + 4)) : []
  if (number) {
    return looks === 'term' ? [street] : [previous + street, ...ENDINGS_LEFT_OUT.map((ending) => street + ending), ...unglued]
  }
  return looks === 'street' || words.length > 1 || street.length >= TELLING_LETTERS ? [previous + street, street, ...unglued] : []
}

/** A street that is cut, abbreviated or misspelt is known by its beginning, with the very house number or a full stop. */
const lookUp = ({ byName, byBeginning, byNumber }: Streets, mention: StreetMention): Place | null => {
  const { street, number, looks, abbreviated } = mention
  const named = byName.get(listSpellings(mention).find((spelling) => byName.has(spelling)) ?? '')
  if (named || looks === 'term') {
    return placeOn(named ?? [], number)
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
const mentionsOf = (profile: Profile): StreetMention[] => {
  const { signs, wording, party, principal } = profile
  const inName = NAMED_AFTER_HOUSE.some((sign) => signs.has(sign)) ? [...principal.streets, ...party.streets] : []
  return profile.isCardPayment ? [] : [...wording.streets, ...inName]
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
  const uses = profiles.flatMap((profile) => mentionsOf(profile).map((mention) => ({ mention, profile })))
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
  for (const { mention } of uses.filter(({ profile }) => profile.signs.has('out'))) {
    if (mention.looks === 'street' && SURE_ENDING.test(mention.street) && !streets.byName.has(mention.street) && !lookUp(streets, mention)) {
      enter(streets, mention)
    }
  }
}

/**
 * Gives a booking without an address that of its payer's other bookings with the same tax, customer or loan number. A mandate
 * counts only where no such number recurs, since one mandate can cover several houses.
 */
const spreadByReference = (ofPayer: Evidence[], locations: Locations): void => {
  const seen = new Map<string, { count: number, places: Set<Place> }>()
  for (const evidence of ofPayer) {
    const place = locations[evidence.index]?.place
    for (const reference of distinct([...evidence.references, evidence.booking.mandateId])) {
      const { count, places } = seen.get(reference) ?? { count: 0, places: new Set<Place>() }
      seen.set(reference, { count: count + 1, places: place ? places.add(place) : places })
    }
  }
  for (const evidence of ofPayer.filter(({ index }) => !locations[index])) {
    const recurring = evidence.references.filter((reference) => (seen.get(reference)?.count ?? 0) > 1)
    const telling = (recurring.length > 0 ? recurring : distinct([evidence.booking.mandateId])).filter((reference) => seen.get(reference)?.places.size === 1)
    const place = sole(telling.flatMap((reference) => [...seen.get(reference)?.places ?? []]))
    if (place) {
      locations[evidence.index] = { place, reference: telling[0] ?? null }
    }
  }
}

/** Finds the address of each booking that has one. */
export const resolveAddresses = (books: Books, all: Evidence[]): Locations => {
  const streets = enteredStreets(books)
  discoverStreets(streets, distinct(all.map(({ profile }) => profile)))
  const namedBy = memoised((profile: Profile): Location | null => {
    const mentions = mentionsOf(profile)
    const mentioned = distinct(mentions.map((mention) => lookUp(streets, mention) ?? lookUpCut(streets, mention) ?? lookUpComplex(streets, mention)))
    const places = mentioned.length === 0 && mentions.length > 0 ? lookUpSplit(streets, profile.wording.words) : mentioned
    const place = sole(places) ?? sole(places.filter(({ properties }) => properties.length > 0))
    return place && { place, reference: null }
  })

  const locations: Locations = all.map(() => null)
  for (const { index, profile } of all) {
    locations[index] = namedBy(profile)
  }
  for (const ofPayer of groupBy(all, ({ payer }) => payer).values()) {
    if (ofPayer.some(({ index }) => locations[index]) && ofPayer.some(({ index }) => !locations[index])) {
      spreadByReference(ofPayer, locations)
    }
  }
  return locations
}
