import { countOf } from '../collections'
import type { TextTopic } from '../vocabulary'
import { NAME_FILLERS, PARTY_WORDS } from '../vocabulary/parties'
import { type StreetMention, findStreets } from './addresses'
import { isFirstName } from './firstNames'
import { createLexicon } from './lexicon'
import { omitStreetWords, topicsIn } from './wording'
import { isLetters, listed, type Word, splitWords } from './words'

export type PartyTopic = keyof typeof PARTY_WORDS

/** What a name says. */
export interface Party {
  topics: Map<PartyTopic, string>
  /** Folded, and without titles, initials and legal forms. */
  words: string[]
  initials: string[]
  surnames: string[]
  /** The same for its words in any order; empty for no name. */
  key: string
  streets: StreetMention[]
  /** Nothing says that it is a firm or an office. */
  isPerson: boolean
}

const partyTopicsIn = createLexicon(PARTY_WORDS)
const FILLERS = new Set(listed(NAME_FILLERS))
const TITLES = new Set(['ing', 'mag', 'dr', 'di', 'dipl'])
/** Followed by a street, these name an owners' association: "EG Uferweg 18". */
const ASSOCIATION_PREFIXES = new Set(listed('eg, gde, gwe, gem, gemeinschaft, eigentümer'))
/** These are surnames too. */
const PERSONAL_TOPICS = new Set<PartyTopic>(['trade', 'shop', 'supplier'])
/** A firm is often named after what it bills for. */
const NAMED_AFTER: Partial<Record<TextTopic, PartyTopic>> = {
  repair: 'trade', upkeep: 'upkeepFirm', landlordCost: 'landlordService', consumerCredit: 'consumerLender', mortgage: 'mortgageLender',
}
const MIN_LETTERS_OF_TRADE = 8
const MIN_LETTERS_OF_CUT_WORD = 4

const topicsOf = (words: Word[], isPlainName: boolean): Party['topics'] => {
  const { topics } = partyTopicsIn(words)
  for (const [subject, spelled] of topicsIn(words.filter(({ folded }) => folded.length >= MIN_LETTERS_OF_TRADE)).topics) {
    if (NAMED_AFTER[subject]) {
      topics.set(NAMED_AFTER[subject], spelled)
    }
  }
  // "Ing. Franz Kreis" is neither a bank nor a district.
  return isPlainName && !topics.has('firm') ? new Map([...topics].filter(([topic, { length }]) => PERSONAL_TOPICS.has(topic) || length >= MIN_LETTERS_OF_TRADE)) : topics
}

export const readParty = (name: string): Party => {
  const all = splitWords(name)
  const streets = findStreets(name, all)
  const letters = all.filter(isLetters).map((word) => word.folded)
  const words = letters.filter((word) => word.length > 1 && !FILLERS.has(word))
  const numbers = streets.flatMap(({ number }) => (number ? [`${number.from}${number.letter}`] : []))
  const others = words.filter((word) => !isFirstName(word))
  const hasBothNames = others.length > 0 && others.length < words.length
  const hasTitle = words.length === 2 && TITLES.has(letters[0] ?? '')
  const topics = topicsOf(omitStreetWords(all, streets), hasTitle || (hasBothNames && others.length === 1))
  if (topics.size > 0 && others.length > 2 && !hasBothNames && !topics.has('firm')) {
    topics.set('firm', name)
  }
  if (ASSOCIATION_PREFIXES.has(letters[0] ?? '') && streets.some(({ looks }) => looks === 'street')) {
    topics.set('association', name)
  }
  return {
    topics,
    words,
    initials: letters.filter((word) => word.length === 1),
    surnames: hasBothNames ? others : name.includes(',') ? words.slice(0, 1) : words.slice(-1),
    key: [...words, ...numbers].sort().join(' '),
    streets,
    isPerson: words.length > 0 && [...topics.keys()].every((topic) => PERSONAL_TOPICS.has(topic)),
  }
}

/** The name has neither a known first name nor an initial. */
export const isTradeName = ({ words, initials }: Party): boolean => words.length > 0 && initials.length === 0 && !words.some(isFirstName)

/** Whether all of one name is in the other: "M. Held" and the cut "Held Mirj" are in "Mirjam und Tom Held". */
const isPartOf = (part: Party, whole: Party): boolean => {
  const isCut = (word: string): boolean =>
    word === part.words.at(-1) && word.length >= MIN_LETTERS_OF_CUT_WORD && !isFirstName(word) && whole.words.some((full) => full.startsWith(word))
  const isInitial = (initial: string): boolean => whole.words.some((word) => word.startsWith(initial) && !part.words.includes(word))
  return part.words.length > 0 && part.words.every((word) => whole.words.includes(word) || isCut(word)) && (part.words.length > 1 || part.initials.some(isInitial))
}

export const sameName = (a: Party, b: Party): boolean => (a.key !== '' && a.key === b.key) || isPartOf(a, b) || isPartOf(b, a)

export const shareSurname = (a: Party, b: Party): boolean =>
  a.isPerson && b.isPerson && (a.surnames.some((name) => b.words.includes(name)) || b.surnames.some((name) => a.words.includes(name)))

/** How fully some words name a party. */
export const NAMED = { byFirstName: 1, bySurname: 2, inFull: 3 }

export const scoreNameMatch = (names: string[], { words, surnames }: Party): number => {
  const wordCount = names.length > 0 ? countOf(words, (word) => names.includes(word)) : 0
  return wordCount > 0 ? Math.min(NAMED.inFull, wordCount + Number(surnames.some((surname) => names.includes(surname)))) : 0
}
