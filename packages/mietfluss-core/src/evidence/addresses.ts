import { TEXT_WORDS } from '../vocabulary'
import { STREET_ENDINGS, STREET_LINKS, STREET_OPENERS } from '../vocabulary/addresses'
import { wholeWordsOf } from './lexicon'
import { endOf, fold, inTitleCase, isLetters, listed, type Word, wordsOf } from './words'

/** "12a", or the range "12-14". */
export interface HouseNumber {
  from: number
  to: number
  letter: string
}

/** A word that may be a street. Whether it is one, the owner's properties and the other bookings tell. */
export interface StreetMention {
  /** The last word of its name, with the shortest form of its ending: "marxstr". */
  street: string
  number: HouseNumber | null
  /** `street` has a street's ending or opener, `term` is in the vocabulary, and `name` is neither. */
  looks: 'street' | 'name' | 'term'
  abbreviated: boolean
  /** Its number ends the text, or has more digits behind a space. */
  mayBeCut: boolean
  /** The word before it, which a line break may have cut off. */
  previous: string
  /** The whole address, and its words. */
  spelled: string
  words: Word[]
}

const SHORT_ENDINGS = new Map(STREET_ENDINGS.flatMap((forms) => forms.map((form) => [fold(form), fold(forms[1] ?? forms[0])])))
const ENDING = new RegExp(`^(.{3,}?)(${[...SHORT_ENDINGS.keys()].join('|')})$`)
const OPENERS = new Set(listed(STREET_OPENERS))
const LINKS = new Set(listed(STREET_LINKS))
const TERMS = wholeWordsOf(TEXT_WORDS)
const NOT_A_SQUARE = /(stell|park|liege|arbeits|kita|garagen)pl$/
/** What makes the number before it a quantity, an amount or an ordinal. */
const QUANTITY_SUFFIX = String.raw`\d|[.,]\d|,-| ?€|\. ?(?:og|stock|etage|quartal|vj|halbjahr)| ?(?:monate|wochen|raten|qm|personen)\b`
const HOUSE_NUMBER = new RegExp(
  String.raw`[.,]? ?(?:nr\.? ?)?([1-9]\d{0,2})(?: ?([a-h])(?![\p{L}.]|/o))?(?: ?[-+] ?([1-9]\d{0,2})(?![\d.]))?(?!${QUANTITY_SUFFIX})`,
  'iuy',
)

const houseNumberAfter = (text: string, word: Word): { number: HouseNumber, end: number } | null => {
  HOUSE_NUMBER.lastIndex = endOf(word)
  const [, from, letter = '', to = from] = HOUSE_NUMBER.exec(text) ?? []
  const number = { from: Number(from), to: Math.max(Number(from), Number(to)), letter: letter.toLowerCase() }
  return from ? { number, end: HOUSE_NUMBER.lastIndex } : null
}

/** Walks back over the words that belong to a street's name: "Karl-Marx-", "An der Alten". */
const firstWordOf = (text: string, words: Word[], last: number): number => {
  const before = (index: number): string => words[index - 1]?.folded ?? ''
  let first = last
  while (text[(words[first]?.at ?? 0) - 1] === '-' && before(first) >= 'a' && !TERMS.has(before(first))) {
    first -= 1
  }
  let linked = first
  while (LINKS.has(before(linked))) {
    linked -= 1
  }
  if (OPENERS.has(before(linked))) {
    return linked - 1
  }
  return linked < first && !TERMS.has(before(first)) ? first - 1 : first
}

/** A folded word with its street ending abbreviated, as in `StreetMention.street`. */
export const toStreetKey = (word: string): string => word.replace(ENDING, (_, stem: string, ending: string) => stem + SHORT_ENDINGS.get(ending))

const mentionAt = (text: string, words: Word[], word: Word, index: number): StreetMention => {
  const isTerm = TERMS.has(word.folded)
  const next = words[index + 1]
  const nextIsAcronym = next?.spelled === 'WEG' && /\p{Ll}/u.test(word.spelled)
  const apart = next && !isTerm && !nextIsAcronym && next.folded !== 'stiege' ? SHORT_ENDINGS.get(next.folded) : undefined
  const [, stem = word.folded, ending = ''] = apart ? [] : ENDING.exec(word.folded) ?? []
  const street = stem + (apart ?? SHORT_ENDINGS.get(ending) ?? '')
  const lastWord = apart && next ? next : word
  const house = houseNumberAfter(text, lastWord)
  const held = words.slice(firstWordOf(text, words, index), index + (apart ? 2 : 1))
  const abbreviated = text[endOf(lastWord)] === '.'
  const hasEnding = apart !== undefined || (ending === 'g' ? stem.length > 4 && abbreviated : ending !== '')
  const looksLikeStreet = hasEnding || (house !== null && held.length > 1 && OPENERS.has(held[0]?.folded ?? ''))
  return {
    street,
    number: house?.number ?? null,
    looks: isTerm || NOT_A_SQUARE.test(street) ? 'term' : looksLikeStreet ? 'street' : 'name',
    abbreviated,
    mayBeCut: house !== null && /^(?: \d|-?$)/.test(text.slice(house.end)),
    previous: words[index - 1]?.folded ?? '',
    spelled: text.slice(held[0]?.at, house?.end ?? endOf(lastWord)),
    words: held,
  }
}

export const streetsIn = (text: string, words: Word[]): StreetMention[] =>
  words
    .flatMap((word, index) => (isLetters(word) && word.folded.length > 2 ? [mentionAt(text, words, word, index)] : []))
    .filter((mention, index, all) => all[index - 1]?.words.at(-1) !== mention.words.at(-1) && (mention.number || mention.looks !== 'term'))

/** Reads a street as an owner has typed it into a form. */
export const typedStreet = (typed: string): StreetMention | null => {
  const mentions = streetsIn(typed, wordsOf(typed))
  const numbered = mentions.filter((mention) => mention.number)
  const candidates = numbered.length > 0 ? numbered : mentions.reverse()
  return candidates.find((mention) => mention.looks === 'street') ?? candidates[0] ?? null
}

export const overlap = (a: HouseNumber, b: HouseNumber): boolean =>
  a.from <= b.to && b.from <= a.to && (!a.letter || !b.letter || a.letter === b.letter)

/** "LINDENSTR.12" becomes "Lindenstraße 12". */
export const presentable = (address: string): string =>
  inTitleCase(address)
    .replace(/g\.(?= ?\d)/, 'gasse')
    .replace(/(p)l\.(?= ?\d)/i, '$1latz')
    .replace(/[.,]? ?(?:nr\.? ?)?(?=\d)/i, ' ')
    .replace(/(s)tr(?:asse)?(?= \d|$)/i, '$1traße')
    .replace(/ De([rnm]) /, ' de$1 ')
