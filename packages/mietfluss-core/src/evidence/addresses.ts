import { TEXT_WORDS } from '../vocabulary'
import { STREET_ENDINGS, STREET_LINKS, STREET_OPENERS, STREET_PREFIXES } from '../vocabulary/addresses'
import { wholeWordsOf } from './lexicon'
import { endOf, fold, inTitleCase, isLetters, listed, type Word, splitWords } from './words'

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
const ENDING = new RegExp(`^.{3,}?(${[...SHORT_ENDINGS.keys()].join('|')})$`)
const OPENERS = new Set(listed(STREET_OPENERS))
const LINKS = new Set(listed(STREET_LINKS))
const PREFIXES = new Set(listed(STREET_PREFIXES))
const TERMS = wholeWordsOf(TEXT_WORDS)
const NOT_A_SQUARE = /(stell|park|liege|arbeits|kita|garagen)pl$/
/** What makes the number before it a quantity, an amount or an ordinal. */
const QUANTITY_SUFFIX = String.raw`\d|[.,]\d|,-| ?€|\. ?(?:og|stock|etage|quartal|vj|halbjahr)| ?(?:monate|wochen|raten|qm|personen)\b`
const HOUSE_NUMBER = new RegExp(
  String.raw`[.,]? ?(?:nr\.? ?)?([1-9]\d{0,2})(?: ?([a-h])(?![\p{L}.]|/o))?(?: ?[-+] ?([1-9]\d{0,2})(?![\d.]))?(?!${QUANTITY_SUFFIX})`,
  'iuy',
)

const parseHouseNumber = (text: string, word: Word): { number: HouseNumber, end: number } | null => {
  HOUSE_NUMBER.lastIndex = endOf(word)
  const match = HOUSE_NUMBER.exec(text)
  if (!match) {
    return null
  }
  const from = Number(match[1])
  return { number: { from, to: Math.max(from, Number(match[3] ?? from)), letter: match[2]?.toLowerCase() ?? '' }, end: HOUSE_NUMBER.lastIndex }
}

const getPreviousWord = (words: Word[], index: number): string => (index > 0 ? words[index - 1]?.folded ?? '' : '')

/** Walks back over the words that belong to a street's name: "Karl-Marx-", "An der Alten". */
const firstWordOf = (text: string, words: Word[], last: number): number => {
  const before = (index: number): string => getPreviousWord(words, index)
  let first = last
  while (first > 0 && text[(words[first]?.at ?? 0) - 1] === '-' && before(first) >= 'a' && !TERMS.has(before(first))) {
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

const followsStreetPrefix = (words: Word[], index: number): boolean => PREFIXES.has(`${getPreviousWord(words, index - 1)} ${getPreviousWord(words, index)}`)

/** The longest street ending of a folded word, or '' for none. */
const findEnding = (word: string): string => ENDING.exec(word)?.[1] ?? ''

const abbreviateEnding = (word: string, ending: string): string => (ending ? word.slice(0, -ending.length) + SHORT_ENDINGS.get(ending) : word)

/** A folded word with its street ending abbreviated, as in `StreetMention.street`. */
export const toStreetKey = (word: string): string => abbreviateEnding(word, findEnding(word))

/** Null for a term without a house number. */
const readMention = (text: string, words: Word[], word: Word, index: number): StreetMention | null => {
  const isTerm = TERMS.has(word.folded)
  const next = words[index + 1]
  const nextIsAcronym = next?.spelled === 'WEG' && /\p{Ll}/u.test(word.spelled)
  const apart = next && !isTerm && !nextIsAcronym && next.folded !== 'stiege' ? SHORT_ENDINGS.get(next.folded) : undefined
  const lastWord = apart && next ? next : word
  const house = parseHouseNumber(text, lastWord)
  if (isTerm && !house) {
    return null
  }
  const ending = apart ? '' : findEnding(word.folded)
  const street = apart ? word.folded + apart : abbreviateEnding(word.folded, ending)
  const hasPrefix = house !== null && followsStreetPrefix(words, index)
  const held = words.slice(hasPrefix ? index - 2 : firstWordOf(text, words, index), index + (apart ? 2 : 1))
  const abbreviated = text.startsWith('.', endOf(lastWord))
  const hasEnding = apart !== undefined || (ending === 'g' ? word.folded.length > 5 && abbreviated : ending !== '')
  const looksLikeStreet = hasEnding || hasPrefix || (house !== null && held.length > 1 && OPENERS.has(held[0]?.folded ?? ''))
  return {
    street,
    number: house?.number ?? null,
    looks: isTerm || NOT_A_SQUARE.test(street) ? 'term' : looksLikeStreet ? 'street' : 'name',
    abbreviated,
    mayBeCut: house !== null && /^(?: \d|-?$)/.test(text.slice(house.end)),
    previous: getPreviousWord(words, index),
    spelled: text.slice(held[0]?.at, house?.end ?? endOf(lastWord)),
    words: held,
  }
}

export const findStreets = (text: string, words: Word[]): StreetMention[] => {
  const mentions: StreetMention[] = []
  let previousLastWord: Word | undefined
  words.forEach((word, index) => {
    const mention = isLetters(word) && word.folded.length > 2 ? readMention(text, words, word, index) : null
    // An ending that is written apart belongs to the previous mention.
    const lastWord = mention?.words.at(-1)
    if (mention && lastWord !== previousLastWord && (mention.number || mention.looks !== 'term')) {
      mentions.push(mention)
    }
    previousLastWord = lastWord
  })
  return mentions
}

/** Reads a street as an owner has typed it into a form. */
export const typedStreet = (typed: string): StreetMention | null => {
  const mentions = findStreets(typed, splitWords(typed))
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
    .replace(/ De([rnms]) /, ' de$1 ')
