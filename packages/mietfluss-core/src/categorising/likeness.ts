import type { BookingFacts } from '../books'
import { presentable } from '../evidence/addresses'
import { digitsOf, OBJECT_NUMBER, spelledReferencesIn } from '../evidence/numbers'
import { type Evidence, type Profile, profileReader, type Sign } from '../evidence/readEvidence'
import { REFERENCE_LABELS } from '../vocabulary/codes'

interface Narrowing {
  key: string
  label: string
}

/** Payments that are unlike the same party's regular ones. */
const OCCASIONS: Sign[] = ['deposit', 'levy', 'specialRepayment', 'statement']
/** Parties whose first long number names the file, even without a label. */
const KEEPS_FILES: Sign[] = ['municipality', 'welfare', 'loan', 'mortgage']
const LABELLED = new RegExp(String.raw`\b(?:${REFERENCE_LABELS.join('|')})[ .-]*(?:nr|nummer)?[ .:]*([a-z]{0,3}-?\d[\d./ -]*)`, 'i')

const fileNumber = ({ remittance }: BookingFacts, { signs }: Profile): Narrowing | null => {
  const [labelled] = spelledReferencesIn(LABELLED.exec(remittance)?.[1] ?? '')
  const number = labelled ?? (KEEPS_FILES.some((sign) => signs.has(sign)) ? spelledReferencesIn(remittance)[0] : undefined)
  const [object] = OBJECT_NUMBER.exec(remittance) ?? []
  const label = [number, object].join(' ').trim()
  return label ? { key: digitsOf(label), label } : null
}

const address = ({ wording, principal }: Profile): Narrowing | null => {
  const named = [...wording.streets, ...principal.streets].find(({ looks, number }) => looks === 'street' && number)
  return named ? { key: `${named.street} ${named.number?.from}`, label: presentable(named.spelled) } : null
}

const word = ({ signs }: Profile, among: Sign[]): Narrowing | null => {
  const key = among.find((sign) => signs.has(sign))
  return key ? { key, label: signs.get(key) ?? key } : null
}

const flat = ({ signs, wording: { unit } }: Profile): Narrowing | null =>
  unit?.number && (signs.has('fee') || signs.has('association')) ? { key: unit.number, label: `${signs.get('dwelling') ?? '#'} ${unit.number}` } : null

/** What tells a party's bookings apart. People word their transfers anew each month, so of theirs only the subject counts. */
const narrowingsOf = (booking: BookingFacts, profile: Profile): Narrowing[] => {
  if (profile.isCardPayment) {
    return []
  }
  if (profile.signs.has('person') && profile.signs.has('in')) {
    return [word(profile, [...OCCASIONS, 'parking'])].filter((narrowing) => narrowing !== null)
  }
  const [house, number] = [address(profile), fileNumber(booking, profile)]
  const mandate = booking.mandateId && !house && !number ? { key: booking.mandateId, label: booking.mandateId } : null
  return [word(profile, OCCASIONS), house, flat(profile), number, mandate].filter((narrowing) => narrowing !== null)
}

const likenessOf = (booking: BookingFacts, profile: Profile): string | null => {
  const { party, iban, wording } = profile
  // Shops share their card processor's IBAN. Where the bank names nobody, its text's first words stand in.
  const who = (profile.isCardPayment ? null : iban) ?? (party.key || wording.words.slice(0, 2).join(' '))
  const keys = narrowingsOf(booking, profile).map(({ key }) => key)
  return who || keys.length > 0 ? `${booking.amountCents < 0 ? '-' : '+'}${who}|${keys.join('|')}` : null
}

/** Makes the function that gives the key which similar bookings share. An owner's rule stores it, so it follows from the booking alone. */
export const likenessReader = (): ((evidence: Evidence) => string | null) => {
  const latest = new Map<Profile, { numbers: string, likeness: string | null }>()
  return ({ booking, profile, references }) => {
    const numbers = profile.isCardPayment ? '' : `${references.join()} ${booking.mandateId}`
    let known = latest.get(profile)
    if (known?.numbers !== numbers) {
      known = { numbers, likeness: likenessOf(booking, profile) }
      latest.set(profile, known)
    }
    return known.likeness
  }
}

/** What a booking must share, beside its counterparty, to be similar: a reference, an address or a subject. */
export const likenessReference = (booking: BookingFacts): string | null =>
  narrowingsOf(booking, profileReader()(booking)).map(({ label }) => label).join(', ') || null
