import { countOf } from '../collections'
import { NAME_FILLERS, PARTY_WORDS } from '../vocabulary/parties'
import { type StreetMention, streetsIn } from './addresses'
import { lexiconOf } from './lexicon'
import { outsideStreets } from './wording'
import { isLetters, listed, wordsOf } from './words'

export type PartyTopic = keyof typeof PARTY_WORDS

/** What a name says. */
export interface Party {
  topics: Map<PartyTopic, string>
  /** Folded, and without titles, initials and legal forms. */
  words: string[]
  initials: string[]
  /** The same for its words in any order; empty for no name. */
  key: string
  streets: StreetMention[]
}

const partyTopicsIn = lexiconOf(PARTY_WORDS)
const FILLERS = new Set(listed(NAME_FILLERS))
/** Trades and shops are left out, as they are surnames too. */
const PERSONAL_TOPICS = new Set<PartyTopic>(['trade', 'shop', 'supplier'])
const MIN_LETTERS_OF_CUT_WORD = 4

export const readParty = (name: string): Party => {
  const all = wordsOf(name)
  const streets = streetsIn(name, all)
  const letters = all.filter(isLetters).map((word) => word.folded)
  const words = letters.filter((word) => word.length > 1 && !FILLERS.has(word))
  const numbers = streets.flatMap(({ number }) => (number ? [`${number.from}${number.letter}`] : []))
  return {
    topics: partyTopicsIn(outsideStreets(all, streets)).topics,
    words,
    initials: letters.filter((word) => word.length === 1),
    key: [...words, ...numbers].sort().join(' '),
    streets,
  }
}

export const isPerson = (party: Party): boolean => party.words.length > 0 && [...party.topics.keys()].every((topic) => PERSONAL_TOPICS.has(topic))

/** Whether all of one name is in the other: "M. Held" and the cut "Held Mirj" are in "Mirjam und Tom Held". */
const isPartOf = (part: Party, whole: Party): boolean => {
  const holds = (word: string): boolean =>
    whole.words.includes(word) || (word === part.words.at(-1) && word.length >= MIN_LETTERS_OF_CUT_WORD && whole.words.some((full) => full.startsWith(word)))
  const initials = countOf(part.initials, (initial) => whole.words.some((word) => word.startsWith(initial) && !part.words.includes(word)))
  return part.words.length > 0 && part.words.length + initials > 1 && part.words.every(holds)
}

export const sameName = (a: Party, b: Party): boolean => (a.key !== '' && a.key === b.key) || isPartOf(a, b) || isPartOf(b, a)

/** Names come in either order, so a shared word counts if it ends one of them. */
export const shareSurname = (a: Party, b: Party): boolean =>
  isPerson(a) && isPerson(b) && (b.words.includes(a.words.at(-1) ?? '') || a.words.includes(b.words.at(-1) ?? ''))
