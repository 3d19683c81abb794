import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { commonest, groupBy, memoised } from '../collections'
import type { Evidence, Profile, Sign } from '../evidence/readEvidence'
import type { Locations, Place } from '../properties/places'
import { CODE_WORDS } from '../vocabulary/codes'
import { PARTY_WORDS } from '../vocabulary/parties'
import { type Chosen, choiceReader } from './choices'
import { type Clue, CONVINCING, HINT, isPrivate, LETTING_CLUES, type Nature, PRIVATE_CLUES } from './clues'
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
  likeness: string | null
  chosen: Chosen
}

export const shows = (entry: Evidence, sign: Sign): boolean => entry.profile.signs.has(sign)
export const showsAny = (entry: Evidence, signs: Sign[]): boolean => signs.some((sign) => shows(entry, sign))
export const isForeign = ({ account }: Evidence): boolean => account !== null && account.currency !== 'EUR'

const NO_VERDICT: Verdict = { nature: 'unknown', weight: 0, reason: 'no_evidence', evidence: null }

const CLUES_BY_FIRST_SIGN = groupBy(
  (Object.entries({ ...PRIVATE_CLUES, ...LETTING_CLUES }) as [Nature, Clue[]][])
    .flatMap(([nature, clues]) => clues.map(([weight, ...signs]) => ({ nature, weight, signs }))),
  ({ signs }) => signs[0],
)

const CHOSEN_NATURES: Partial<Record<Category, Nature>> = { rent: 'rent', maintenance_fee: 'fee', interest: 'loan', principal: 'loan' }

const sourceOf = (sign: Sign): CategoryReason => (sign in PARTY_WORDS ? 'payee' : sign in CODE_WORDS ? 'purpose_code' : 'keyword')

/** The heaviest clue decides. */
const verdictOn = (signs: Profile['signs']): Verdict => {
  let verdict = NO_VERDICT
  for (const [sign, evidence] of signs) {
    for (const { nature, weight, signs: needed } of CLUES_BY_FIRST_SIGN.get(sign) ?? []) {
      if (weight > verdict.weight && needed.every((other) => signs.has(other))) {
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

/** Whether a booking is of the nature that most of its payer's are, though it does not say so. */
const follows = (entry: Entry, usual: Nature, isOnlyPrivate: boolean): boolean => {
  const { nature, weight } = entry.verdict
  if (usual === 'cost') {
    return (weight < CONVINCING || nature === 'settlement') && showsAny(entry, ['credit', 'refund', 'returned', 'invoice'])
  }
  if (usual === 'own_home' && !entry.place && showsAny(entry, ['utilities', 'statement', 'rent'])) {
    return !isPrivate(nature) && !entry.chosen.category
  }
  return nature === 'unknown' && isOnlyPrivate && !entry.place && usual !== 'deposit'
}

/** Money from one who sends bills is a refund, a settlement with the owner's own landlord is private, and so is an employer's silent transfer. */
const followPayers = (entries: Entry[]): void => {
  for (const ofPayer of groupBy(entries, (entry) => (shows(entry, 'nameless') ? null : entry.payer)).values()) {
    const nature = commonest(ofPayer, ({ verdict }) => verdict.nature) ?? 'unknown'
    const odd = ofPayer.filter(({ verdict }) => verdict.nature !== nature)
    const isOnlyPrivate = isPrivate(nature) && odd.every(({ verdict }) => verdict.nature === 'unknown' || isPrivate(verdict.nature))
    for (const entry of odd.filter((other) => odd.length * 2 < ofPayer.length && follows(other, nature, isOnlyPrivate))) {
      entry.verdict = { nature, weight: HINT, reason: isPrivate(nature) ? nature : 'payee', evidence: entry.booking.counterparty }
    }
  }
}

/** Weighs each booking's signs. An owner who calls something rent, a fee or a loan lets it be detected as that. */
export const classifyBookings = (books: Books, all: Evidence[], locations: Locations): Entry[] => {
  const choiceFor = choiceReader(books)
  const likenessOf = likenessReader()
  const verdictsAt = memoised((place: Place | null) => memoised((profile: Profile) => verdictOn(place ? signsAt(place, profile) : profile.signs)))

  const entries = all.map((evidence): Entry => {
    const { booking, index, account, profile, payer, references, cents, date } = evidence
    const { place = null, reference: placedBy = null } = locations[index] ?? {}
    const likeness = booking.accountId === null ? null : likenessOf(evidence)
    const chosen = choiceFor(booking, likeness)
    const chosenNature = chosen.category && CHOSEN_NATURES[chosen.category.value]
    const verdict: Verdict = chosenNature
      ? { nature: chosenNature, weight: 100, reason: 'chosen', evidence: null }
      : verdictsAt(place)(profile)
    return { booking, index, account, profile, payer, references, cents, date, place, placedBy, verdict, likeness, chosen }
  })
  followPayers(entries)
  return entries
}
