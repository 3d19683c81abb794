import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { groupBy } from '../collections'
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

const assignVerdicts = (profileGroup: Entry[]): void => {
  let latestSmall: Entry | undefined
  let latestLarge: Entry | undefined
  for (const entry of profileGroup) {
    const isSmallAmount = entry.cents < SMALL_AMOUNT_CENTS
    const latest = isSmallAmount ? latestSmall : latestLarge
    entry.verdict = latest && latest.place === entry.place ? latest.verdict : findVerdict(entry.profile, entry.place, isSmallAmount)
    if (isSmallAmount) {
      latestSmall = entry
    } else {
      latestLarge = entry
    }
  }
}

/** Classifies each booking by its own signs. An owner's choice of rent, fee or loan overrides the signs. */
export const classifyBookings = (books: Books, { profileGroups }: Evidence): void => {
  const readChoice = choiceReader(books)
  const applyChoice = (entry: Entry): void => {
    entry.chosen = readChoice(entry.booking, entry.likeness)
    const nature = entry.chosen.category && CHOSEN_NATURES[entry.chosen.category.value]
    if (nature) {
      entry.verdict = { nature, weight: 100, reason: 'chosen', evidence: null }
    }
  }
  for (const group of profileGroups) {
    assignVerdicts(group)
    assignLikeness(group)
    group.forEach(applyChoice)
  }
}
