import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { groupBy, memoised } from '../collections'
import type { Evidence, Profile, Sign } from '../evidence/readEvidence'
import type { Locations, Place } from '../properties/places'
import { CODE_WORDS } from '../vocabulary/codes'
import { PARTY_WORDS } from '../vocabulary/parties'
import { type Chosen, choiceReader } from './choices'
import { type Clue, isPrivate, LETTING_CLUES, type Nature, PRIVATE_CLUES, SMALL_AMOUNT_CENTS } from './clues'
import { likenessReader } from './likeness'

/** What a booking is, going by its own signs. */
export interface Verdict {
  nature: Nature
  weight: number
  reason: CategoryReason
  evidence: string | null
}

/** A booking with all that is known of it before contracts are looked for. */
export interface Entry extends Evidence {
  place: Place | null
  /** The reference that gave it its place. */
  placedBy: string | null
  verdict: Verdict
  /** Its payer has the same signed amount or the same text about a month earlier or later. Set by `refineByPayer`. */
  isRecurring: boolean
  likeness: string | null
  chosen: Chosen
}

export const shows = (entry: Evidence, sign: Sign): boolean => entry.profile.signs.has(sign)
export const showsAny = (entry: Evidence, signs: Sign[]): boolean => signs.some((sign) => shows(entry, sign))
export const isForeign = ({ account }: Evidence): boolean => account !== null && account.currency !== 'EUR'

export const NO_VERDICT: Verdict = { nature: 'unknown', weight: 0, reason: 'no_evidence', evidence: null }

const CLUES_BY_FIRST_SIGN = groupBy(
  (Object.entries({ ...PRIVATE_CLUES, ...LETTING_CLUES }) as [Nature, Clue[]][])
    .flatMap(([nature, clues]) => clues.map(([weight, ...signs]) => ({ nature, weight, signs }))),
  ({ signs }) => signs[0],
)

const CHOSEN_NATURES: Partial<Record<Category, Nature>> = { rent: 'rent', maintenance_fee: 'fee', interest: 'loan', principal: 'loan' }

const sourceOf = (sign: Sign): CategoryReason => (sign in PARTY_WORDS ? 'payee' : sign in CODE_WORDS ? 'purpose_code' : 'keyword')

/** The heaviest clue decides. */
const findVerdict = (signs: Profile['signs'], isSmallAmount: boolean): Verdict => {
  let verdict = NO_VERDICT
  for (const [sign, evidence] of signs) {
    for (const { nature, weight, signs: needed } of CLUES_BY_FIRST_SIGN.get(sign) ?? []) {
      if (weight > verdict.weight && needed.every((other) => (other === 'smallAmount' ? isSmallAmount : signs.has(other)))) {
        verdict = { nature, weight, reason: isPrivate(nature) ? nature : sourceOf(sign), evidence }
      }
    }
  }
  return verdict
}

const signsAt = (place: Place, { signs }: Profile): Profile['signs'] => {
  const placed = new Map(signs).set('atAddress', place.label)
  return place.properties.length > 0 ? placed.set('atProperty', place.label) : placed
}

/** Classifies each booking by its own signs. An owner's choice of rent, fee or loan overrides the signs. */
export const classifyBookings = (books: Books, all: Evidence[], locations: Locations): Entry[] => {
  const choiceFor = choiceReader(books)
  const likenessOf = likenessReader()
  const getVerdict = memoised((isSmallAmount: boolean) => memoised((place: Place | null) =>
    memoised((profile: Profile) => findVerdict(place ? signsAt(place, profile) : profile.signs, isSmallAmount))))

  return all.map((evidence): Entry => {
    const { booking, index, account, profile, payer, references, cents, date } = evidence
    const { place = null, reference: placedBy = null } = locations[index] ?? {}
    const likeness = booking.accountId === null ? null : likenessOf(evidence)
    const chosen = choiceFor(booking, likeness)
    const chosenNature = chosen.category && CHOSEN_NATURES[chosen.category.value]
    const verdict: Verdict = chosenNature
      ? { nature: chosenNature, weight: 100, reason: 'chosen', evidence: null }
      : getVerdict(cents < SMALL_AMOUNT_CENTS)(place)(profile)
    return { booking, index, account, profile, payer, references, cents, date, place, placedBy, verdict, isRecurring: false, likeness, chosen }
  })
}
