import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { groupBy, type Some } from '../collections'
import { type Entry, type Evidence, NO_VERDICT, type Verdict } from '../entry'
import type { Profile, Sign } from '../evidence/profiles'
import type { Place } from '../properties/places'
import { CODE_WORDS } from '../vocabulary/codes'
import { PARTY_WORDS } from '../vocabulary/parties'
import { choiceReader } from './choices'
import { type Clue, isPrivate, LETTING_CLUES, type Nature, PRIVATE_CLUES, SMALL_AMOUNT_CENTS } from './clues'
import { assignLikeness } from './likeness'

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

const assignVerdicts = (profileGroup: Some<Entry>): void => {
  const latestBySize: Record<'small' | 'large', Entry | null> = { small: null, large: null }
  for (const entry of profileGroup) {
    const size = entry.cents < SMALL_AMOUNT_CENTS ? 'small' : 'large'
    const latest = latestBySize[size]
    entry.verdict = latest && latest.place === entry.place ? latest.verdict : findVerdict(entry.profile, entry.place, size === 'small')
    latestBySize[size] = entry
  }
}

/** Classifies each booking by its own signs. An owner's choice of rent, fee or loan overrides the signs. */
export const classifyBookings = (books: Books, { entries, profileGroups }: Evidence): void => {
  for (const group of profileGroups) {
    assignVerdicts(group)
    assignLikeness(group)
  }
  const readChoice = choiceReader(books)
  entries.forEach((entry) => {
    entry.chosen = readChoice(entry.booking, entry.likeness)
    const nature = entry.chosen.category && CHOSEN_NATURES[entry.chosen.category.value]
    if (nature) {
      entry.verdict = { nature, weight: 100, reason: 'chosen', evidence: null }
    }
  })
}
