import { groupBy } from '../collections'
import { OFTEN_MISSPELT, TEXT_WORDS, type TextTopic } from '../vocabulary'
import { type StreetMention, findStreets } from './addresses'
import { isFirstName } from './firstNames'
import { type Found, createLexicon } from './lexicon'
import { type Unit, unitIn } from './units'
import { isLetters, isOneSlipFrom, listed, type Word, splitWords } from './words'

/** What a text says, leaving aside its dates, amounts and references. */
export interface Wording {
  topics: Map<TextTopic | 'year', string>
  /** Words that the vocabulary does not know, such as people's names. */
  names: Word[]
  streets: StreetMention[]
  unit: Unit | null
  /** All of them, folded. */
  words: string[]
}

export const topicsIn = createLexicon(TEXT_WORDS)
const MISSPELT_BY_INITIAL = groupBy(listed(OFTEN_MISSPELT), (word) => word[0])

/** Banks' texts are far shorter. What goes on beyond this is boilerplate. */
const MAX_LETTERS_READ = 500
/** Without a number after it, "re" means "rechts". */
const INVOICE_NUMBER = /\bre[ .:-]*(?:nr|v|[\d#])/i
const COMPOUND_STREET = /\p{L}{5}(?:weg|allee|gasse)$/iu
const ORDINAL_HALF = /\b(?:[12]\.|erste|zweite|first|second) ?(?:h(?:ä|ae|a)lfte|half)/i
const FRACTION = /(?<![\d/]|teil |rate |part )(?:1\/[234](?![\d/])|50 ?%|½)/i
/** A date, a time, a sum or a number; or a code such as "5R1UC2" or "OG/000695901". */
const FIGURE = /\b[A-Z]{2}\/\d{6,}|(?:\b[A-Z]{1,3})?\d+(?:[A-Z]{1,4}\d+){2,}[A-Z]*|\d[\d.,:/-]+\d/g
const HOUSE_NUMBER_OR_YEAR = /^(?!(?:(?:0\d|1[0-2])[/-]|\d-)(?:2[3-9]|3\d)$)(?:\d{1,3}(?:-\d{1,3})?(?:\/\d{1,2}){0,3}|00\d\d|20\d\d(?:\/(?:20)?[2-9]\d)?)$/

const maskFigure = (figure: string): string => (HOUSE_NUMBER_OR_YEAR.test(figure) ? figure : '#')

/** The text with "#" for each date, amount and reference, so that a standing order is read once and not every month. */
export const toGist = (remittance: string): string => remittance.slice(0, MAX_LETTERS_READ).replace(FIGURE, maskFigure)

const isCertainStreet = ({ looks, number, street, spelled }: StreetMention): boolean =>
  looks === 'street' && (number !== null || street.endsWith('str') || COMPOUND_STREET.test(spelled))

/** A street's name is no evidence: "Wasserturmstraße" is not about water. */
export const omitStreetWords = (words: Word[], streets: StreetMention[]): Word[] => {
  const certain = streets.filter(isCertainStreet)
  return certain.length > 0 ? words.filter((word) => !certain.some((street) => street.words.includes(word))) : words
}

const findCorrection = ({ folded }: Word): string | undefined =>
  MISSPELT_BY_INITIAL.get(folded.charAt(0))?.findLast((expected) => isOneSlipFrom(folded, expected) && !isFirstName(folded))

const findTopicsDespiteTypos = (words: Word[]): Found<TextTopic> => {
  const found = topicsIn(words)
  const misspelt = found.others.filter(findCorrection)
  const correctWord = (word: Word): Word => ({ spelled: word.spelled, folded: findCorrection(word) ?? word.folded, at: word.at })
  return misspelt.length > 0 ? topicsIn(words.map((word) => (misspelt.includes(word) ? correctWord(word) : word))) : found
}

export const readWording = (gist: string): Wording => {
  const words = splitWords(gist)
  const streets = findStreets(gist, words)
  const found = findTopicsDespiteTypos(omitStreetWords(words, streets))
  const topics: Wording['topics'] = found.topics
  const year = words.find(({ folded }) => folded.length === 4 && folded.startsWith('20'))
  if (year && !topics.has('month')) {
    topics.set('year', year.spelled)
  }
  if (topics.get('invoice')?.toLowerCase() === 're' && !INVOICE_NUMBER.test(gist)) {
    topics.delete('invoice')
  }
  const baseRent = topics.get('baseRent')
  if (baseRent && topics.has('utilities') && !topics.has('rent')) {
    topics.set('rent', baseRent)
  }
  const fraction = FRACTION.exec(gist)?.[0]
  if (fraction && !topics.has('irregular')) {
    topics.set('share', fraction)
  }
  if (topics.has('share') && ORDINAL_HALF.test(gist)) {
    topics.set('halfMonth', topics.get('share') ?? '')
    topics.delete('share')
  }
  streets.forEach((street) => {
    // "Grundmiete 1" is no address, although the vocabulary lists only a part of the word.
    if (street.looks === 'name' && !found.others.some((word) => word === street.words.at(-1))) {
      street.looks = 'term'
    }
  })
  return {
    topics,
    names: found.others.filter((word) => isLetters(word) && word.folded.length > 2),
    streets,
    unit: topics.has('dwelling') || topics.has('parking') || gist.includes('/') ? unitIn(gist, words) : null,
    words: words.filter(isLetters).map((word) => word.folded),
  }
}
