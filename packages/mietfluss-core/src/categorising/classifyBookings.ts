import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { groupBy, memoiseLatest } from '../collections'
import { type Evidence, NO_VERDICT, type Verdict } from '../entry'
import type { Profile, Sign } from '../evidence/profiles'
import type { Place } from '../properties/places'
import { CODE_WORDS } from '../vocabulary/codes'
import { PARTY_WORDS } from '../vocabulary/parties'
import { choiceReader } from './choices'
import { type Clue, isPrivate, LETTING_CLUES, type Nature, PRIVATE_CLUES, SMALL_AMOUNT_CENTS } from './clues'
import { createLikenessReader } from './likeness'

const CLUES_BY_FIRST_SIGN = groupBy(
  (Object.entries({ ...PRIVATE_CLUES, ...LETTING_CLUES }) as [Nature, Clue[]][])
    .flatMap(([nature, clues]) => clues.map(([weight, ...signs]) => ({ nature, weight, signs }))),
  ({ signs }) => signs[0],
)

const CHOSEN_NATURES: Partial<Record<Category, Nature>> = { rent: 'rent', maintenance_fee: 'fee', interest: 'loan', principal: 'loan' }

const sourceOf = (sign: Sign): CategoryReason => (sign in PARTY_WORDS ? 'payee' : sign in CODE_WORDS ? 'purpose_code' : 'keyword')

/** The heaviest clue decides. */
const findVerdict = ({ signs }: Profile, place: Place | null, isSmallAmount: boolean): Verdict => {
  const hasSign = (sign: Sign): boolean => {
    switch (sign) {
      case 'smallAmount':
        return isSmallAmount
      case 'atAddress':
        return place !== null
      case 'atProperty':
        return place !== null && place.properties.length > 0
      default:
        return signs.has(sign)
    }
  }
  let verdict = NO_VERDICT
  const applyClues = (evidence: string | null, firstSign: Sign): void => {
    for (const { nature, weight, signs: needed } of CLUES_BY_FIRST_SIGN.get(firstSign) ?? []) {
      if (weight > verdict.weight && needed.every(hasSign)) {
        verdict = { nature, weight, reason: isPrivate(nature) ? nature : sourceOf(firstSign), evidence }
      }
    }
  }
  signs.forEach(applyClues)
  if (place) {
    applyClues(place.label, 'atAddress')
    applyClues(place.label, 'atProperty')
  }
  return verdict
}

/** Classifies each booking by its own signs. An owner's choice of rent, fee or loan overrides the signs. */
export const classifyBookings = (books: Books, { profileGroups }: Evidence): void => {
  const readChoice = choiceReader(books)
  profileGroups.forEach((group) => {
    const { profile } = group[0]
    const readLikeness = createLikenessReader(profile)
    const getSmallAmountVerdict = memoiseLatest((place: Place | null) => findVerdict(profile, place, true))
    const getLargeAmountVerdict = memoiseLatest((place: Place | null) => findVerdict(profile, place, false))
    for (const entry of group) {
      const { booking, cents, place } = entry
      entry.likeness = booking.accountId === null ? null : readLikeness(entry)
      entry.chosen = readChoice(booking, entry.likeness)
      const nature = entry.chosen.category && CHOSEN_NATURES[entry.chosen.category.value]
      const getVerdict = cents < SMALL_AMOUNT_CENTS ? getSmallAmountVerdict : getLargeAmountVerdict
      entry.verdict = nature ? { nature, weight: 100, reason: 'chosen', evidence: null } : getVerdict(place)
    }
  })
}
