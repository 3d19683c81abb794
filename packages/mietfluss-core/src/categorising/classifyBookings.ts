import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { groupBy, memoiseLatest, type Some } from '../collections'
import { type Entry, type Evidence, NO_VERDICT, type Verdict } from '../entry'
import type { Profile, Sign } from '../evidence/profiles'
import type { Place } from '../properties/places'
import { CODE_WORDS } from '../vocabulary/codes'
import { PARTY_WORDS } from '../vocabulary/parties'
import { choiceReader, type Chosen } from './choices'
import { type Clue, isPrivate, LETTING_CLUES, type Nature, PRIVATE_CLUES, SMALL_AMOUNT_CENTS } from './clues'
import { createLikenessReader, restoreRuleLikenesses } from './likeness'

const CLUES_BY_FIRST_SIGN = groupBy(
  (Object.entries({ ...PRIVATE_CLUES, ...LETTING_CLUES }) as [Nature, Clue[]][])
    .flatMap(([nature, clues]) => clues.map(([weight, ...signs]) => ({ nature, weight, signs }))),
  ({ signs }) => signs[0],
)

const CHOSEN_NATURES: Partial<Record<Category, Nature>> = { rent: 'rent', maintenance_fee: 'fee', interest: 'loan', principal: 'loan' }

const sourceOf = (sign: Sign): CategoryReason => (sign in PARTY_WORDS ? 'payee' : sign in CODE_WORDS ? 'purpose_code' : 'keyword')

/** The heaviest clue decides. */
const findVerdict = (profile: Profile, place: Place | null, isSmallAmount: boolean): Verdict => {
  const signs = [...profile.signs.keys()]
  if (place) {
    signs.push('atAddress')
  }
  if (place?.properties.length) {
    signs.push('atProperty')
  }
  const hasSign = (sign: Sign): boolean => (sign === 'smallAmount' ? isSmallAmount : signs.includes(sign))
  let verdict = NO_VERDICT
  for (const sign of signs) {
    const evidence = (profile.signs.has(sign) ? profile.signs.get(sign) : place?.label) ?? null
    for (const { nature, weight, signs: requiredSigns } of CLUES_BY_FIRST_SIGN.get(sign) ?? []) {
      if (weight > verdict.weight && requiredSigns.every(hasSign)) {
        verdict = { nature, weight, reason: isPrivate(nature) ? nature : sourceOf(sign), evidence }
      }
    }
  }
  return verdict
}

const classifyProfileGroup = (group: Some<Entry>): void => {
  const { profile } = group[0]
  const readLikeness = createLikenessReader(profile)
  const getSmallAmountVerdict = memoiseLatest((place: Place | null) => findVerdict(profile, place, true))
  const getLargeAmountVerdict = memoiseLatest((place: Place | null) => findVerdict(profile, place, false))
  for (const entry of group) {
    entry.likeness = entry.booking.accountId === null ? null : readLikeness(entry)
    entry.verdict = entry.cents < SMALL_AMOUNT_CENTS ? getSmallAmountVerdict(entry.place) : getLargeAmountVerdict(entry.place)
  }
}

const applyChoice = (entry: Entry, chosen: Chosen): void => {
  const nature = chosen.category && CHOSEN_NATURES[chosen.category.value]
  entry.chosen = chosen
  entry.verdict = nature ? { nature, weight: 100, reason: 'chosen', evidence: null } : entry.verdict
}

/** Classifies each booking by its own signs. An owner's choice of rent, fee or loan overrides the signs. */
export const classifyBookings = (books: Books, { entries, profileGroups }: Evidence): void => {
  const readChoice = choiceReader(books)
  profileGroups.forEach(classifyProfileGroup)
  restoreRuleLikenesses(books, entries)
  entries.forEach((entry) => applyChoice(entry, readChoice(entry.booking, entry.likeness)))
}
