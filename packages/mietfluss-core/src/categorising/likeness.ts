import type { BookingFacts, Books } from '../books'
import { isPresent, memoiseLatest } from '../collections'
import { type Entry, hasAnySign, haveSameReferences } from '../entry'
import { presentable, type StreetMention } from '../evidence/addresses'
import { digitsOf, findSpelledReference, OBJECT_NUMBER } from '../evidence/numbers'
import { createBookingParser, type Profile, type Sign } from '../evidence/profiles'
import { REFERENCE_LABELS } from '../vocabulary/codes'

interface Narrowing {
  key: string
  getLabel: () => string
}

/** Payments that are unlike the same party's regular ones. */
const OCCASIONS: Sign[] = ['deposit', 'levy', 'specialRepayment', 'statement']
const PERSONAL_OCCASIONS: Sign[] = [...OCCASIONS, 'parking']
/** Parties whose first long number names the file, even without a label. */
const KEEPS_FILES: Sign[] = ['municipality', 'welfare', 'loan', 'mortgage']
/** The capture includes a decimal part, so that `findSpelledReference` rejects an amount. */
const LABELLED = new RegExp(String.raw`\b(?:${REFERENCE_LABELS.join('|')})[ .-]*(?:nr|nummer)?[ .:]*([a-z]{0,3}-?\d[\d./ -]*(?:,\d)?)`, 'i')

const findFileNumber = ({ remittance }: BookingFacts, profile: Profile): Narrowing | null => {
  const labelled = LABELLED.exec(remittance)?.[1]
  const number = (labelled && findSpelledReference(labelled)) ?? (hasAnySign(profile, KEEPS_FILES) ? findSpelledReference(remittance) : undefined)
  const object = OBJECT_NUMBER.exec(remittance)?.[0]
  const label = number && object ? `${number} ${object}` : number ?? object
  return label ? { key: digitsOf(label), getLabel: () => label } : null
}

const isFullAddress = ({ looks, number }: StreetMention): boolean => looks === 'street' && number !== null

const findAddress = ({ wording, principal }: Profile): Narrowing | null => {
  const named = wording.streets.find(isFullAddress) ?? principal.streets.find(isFullAddress)
  return named ? { key: `${named.street} ${named.number?.from}`, getLabel: () => presentable(named.spelled) } : null
}

const findOccasion = ({ signs }: Profile, among: Sign[]): Narrowing | null => {
  const key = among.find((sign) => signs.has(sign))
  return key ? { key, getLabel: () => signs.get(key) ?? key } : null
}

const findFlatNumber = ({ signs, wording: { unit } }: Profile): Narrowing | null =>
  unit?.number && (signs.has('fee') || signs.has('association')) ? { key: unit.number, getLabel: () => `${signs.get('dwelling') ?? '#'} ${unit.number}` } : null

const isPersonalCredit = ({ signs }: Profile): boolean => signs.has('person') && signs.has('in')

/** What tells a party's bookings apart. People word their transfers anew each month, so of theirs only the subject counts. */
const listSubjects = (profile: Profile): Narrowing[] => {
  if (profile.isCardPayment) {
    return []
  }
  const subjects = isPersonalCredit(profile)
    ? [findOccasion(profile, PERSONAL_OCCASIONS)]
    : [findOccasion(profile, OCCASIONS), findAddress(profile), findFlatNumber(profile)]
  return subjects.filter(isPresent)
}

/** What tells the bookings of one profile apart: a file number, or without an address the mandate. */
const findReference = (booking: BookingFacts, profile: Profile): Narrowing | null => {
  if (profile.isCardPayment || isPersonalCredit(profile)) {
    return null
  }
  const { mandateId } = booking
  return findFileNumber(booking, profile) ?? (mandateId && !findAddress(profile) ? { key: mandateId, getLabel: () => mandateId } : null)
}

const haveSameNumbers = (a: Entry, b: Entry): boolean => a.booking.mandateId === b.booking.mandateId && haveSameReferences(a, b)

const createLikenessBuilder = (profile: Profile): ((booking: BookingFacts) => string | null) => {
  const { party, iban, wording, signs } = profile
  // Shops share their card processor's IBAN. Where the bank names nobody, its text's first words stand in.
  const partyKey = (profile.isCardPayment ? null : iban) ?? (party.key || wording.words.slice(0, 2).join(' '))
  const subjectKeys = listSubjects(profile).map(({ key }) => key)
  return (booking) => {
    const referenceKey = findReference(booking, profile)?.key
    const keys = referenceKey ? [...subjectKeys, referenceKey] : subjectKeys
    return partyKey || keys.length > 0 ? `${signs.has('out') ? '-' : '+'}${partyKey}|${keys.join('|')}` : null
  }
}

/** Returns a function that gives an entry with `profile` the key that similar bookings share. An owner's rule stores it, so it follows from the booking alone. */
export const createLikenessReader = (profile: Profile): ((entry: Entry) => string | null) => {
  const buildLikeness = createLikenessBuilder(profile)
  return memoiseLatest(({ booking }) => buildLikeness(booking), haveSameNumbers)
}

/** Returns a function that computes the likeness of any booking. It caches the names and texts that it has parsed. */
export const createLikenessParser = (): ((booking: BookingFacts) => string | null) => {
  const parseBooking = createBookingParser()
  return (booking) => createLikenessBuilder(parseBooking(booking).profile)(booking)
}

/** Gives a rule's likeness to each entry that had it as `formerLikeness` and to all similar entries, unless they have a rule of their own. */
export const restoreRuleLikenesses = ({ rules }: Books, entries: Entry[]): void => {
  if (rules.length === 0) {
    return
  }
  const ruleLikenesses = new Set(rules.map(({ likeness }) => likeness))
  const formerByCurrent = new Map<string | null, string>()
  for (const { likeness, booking: { formerLikeness } } of entries) {
    if (formerLikeness && likeness && ruleLikenesses.has(formerLikeness) && !ruleLikenesses.has(likeness)) {
      formerByCurrent.set(likeness, formerLikeness)
    }
  }
  for (const entry of entries) {
    entry.likeness = formerByCurrent.get(entry.likeness) ?? entry.likeness
  }
}

/** What a booking must share, beside its counterparty, to be similar: a reference, an address or a subject. */
export const likenessReference = (booking: BookingFacts): string | null => {
  const { profile } = createBookingParser()(booking)
  return [...listSubjects(profile), findReference(booking, profile)].filter(isPresent).map(({ getLabel }) => getLabel()).join(', ') || null
}
