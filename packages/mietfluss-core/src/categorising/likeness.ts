import type { BookingFacts } from '../books'
import { haveSameItems } from '../collections'
import type { Entry } from '../entry'
import { presentable, type StreetMention } from '../evidence/addresses'
import { digitsOf, OBJECT_NUMBER, spelledReferencesIn } from '../evidence/numbers'
import { createProfileReader, type Profile, type Sign } from '../evidence/profiles'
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
const LABELLED = new RegExp(String.raw`\b(?:${REFERENCE_LABELS.join('|')})[ .-]*(?:nr|nummer)?[ .:]*([a-z]{0,3}-?\d[\d./ -]*)`, 'i')

const fileNumber = ({ remittance }: BookingFacts, { signs }: Profile): Narrowing | null => {
  const labelled = LABELLED.exec(remittance)?.[1]
  const number = (labelled && spelledReferencesIn(labelled)[0]) ?? (KEEPS_FILES.some((sign) => signs.has(sign)) ? spelledReferencesIn(remittance)[0] : undefined)
  const object = OBJECT_NUMBER.exec(remittance)?.[0]
  const label = number && object ? `${number} ${object}` : number ?? object
  return label ? { key: digitsOf(label), getLabel: () => label } : null
}

const isFullAddress = ({ looks, number }: StreetMention): boolean => looks === 'street' && number !== null

const address = ({ wording, principal }: Profile): Narrowing | null => {
  const named = wording.streets.find(isFullAddress) ?? principal.streets.find(isFullAddress)
  return named ? { key: `${named.street} ${named.number?.from}`, getLabel: () => presentable(named.spelled) } : null
}

const word = ({ signs }: Profile, among: Sign[]): Narrowing | null => {
  const key = among.find((sign) => signs.has(sign))
  return key ? { key, getLabel: () => signs.get(key) ?? key } : null
}

const flat = ({ signs, wording: { unit } }: Profile): Narrowing | null =>
  unit?.number && (signs.has('fee') || signs.has('association')) ? { key: unit.number, getLabel: () => `${signs.get('dwelling') ?? '#'} ${unit.number}` } : null

/** What tells a party's bookings apart. People word their transfers anew each month, so of theirs only the subject counts. */
const narrowingsOf = (booking: BookingFacts, profile: Profile): Narrowing[] => {
  if (profile.isCardPayment) {
    return []
  }
  if (profile.signs.has('person') && profile.signs.has('in')) {
    return [word(profile, PERSONAL_OCCASIONS)].filter((narrowing) => narrowing !== null)
  }
  const { mandateId } = booking
  const house = address(profile)
  const number = fileNumber(booking, profile)
  const mandate = mandateId && !house && !number ? { key: mandateId, getLabel: () => mandateId } : null
  return [word(profile, OCCASIONS), house, flat(profile), number, mandate].filter((narrowing) => narrowing !== null)
}

const likenessOf = (booking: BookingFacts, profile: Profile): string | null => {
  const { party, iban, wording } = profile
  // Shops share their card processor's IBAN. Where the bank names nobody, its text's first words stand in.
  const who = (profile.isCardPayment ? null : iban) ?? (party.key || wording.words.slice(0, 2).join(' '))
  const keys = narrowingsOf(booking, profile).map(({ key }) => key)
  return who || keys.length > 0 ? `${booking.amountCents < 0 ? '-' : '+'}${who}|${keys.join('|')}` : null
}

/** Gives the entries of one profile the key that similar bookings share. An owner's rule stores it, so it follows from the booking alone. */
export const assignLikeness = (profileGroup: Entry[]): void => {
  let previous: Entry | undefined
  for (const entry of profileGroup) {
    const { booking, profile, references } = entry
    if (booking.accountId !== null) {
      entry.likeness = previous && (profile.isCardPayment || (haveSameItems(previous.references, references) && previous.booking.mandateId === booking.mandateId))
        ? previous.likeness
        : likenessOf(booking, profile)
      previous = entry
    }
  }
}

/** What a booking must share, beside its counterparty, to be similar: a reference, an address or a subject. */
export const likenessReference = (booking: BookingFacts): string | null =>
  narrowingsOf(booking, createProfileReader()(booking)).map(({ getLabel }) => getLabel()).join(', ') || null
