import { TEXT_WORDS, type TextTopic } from '../vocabulary'
import { type StreetMention, streetsIn } from './addresses'
import { lexiconOf } from './lexicon'
import { type Unit, unitIn } from './units'
import { isLetters, isNumber, type Word, wordsOf } from './words'

/** What a text says, leaving aside its dates, amounts and references. */
export interface Wording {
  topics: Map<TextTopic | 'year', string>
  /** Words that the vocabulary does not know, such as people's names. */
  names: Word[]
  streets: StreetMention[]
  unit: Unit | null
  /** Its first two words. */
  subject: string
}

export const topicsIn = lexiconOf(TEXT_WORDS)

/** Banks' texts are far shorter. What goes on beyond this is boilerplate. */
const MAX_LETTERS_READ = 500
const FIGURE = /\d[\d.,/-]+\d/g
const HOUSE_NUMBER_OR_YEAR = /^(?!(?:0\d|1[0-2])\/[23]\d$)(?:\d{1,3}(?:-\d{1,3})?(?:\/\d{1,2}){0,3}|20\d\d(?:\/(?:20)?[2-9]\d)?)$/

/** The text with "#" for each date, amount and reference, so that a standing order is read once and not every month. */
export const gistOf = (text: string): string =>
  text.slice(0, MAX_LETTERS_READ).replace(FIGURE, (figure) => (HOUSE_NUMBER_OR_YEAR.test(figure) ? figure : '#'))

/** A street's name is no evidence: "Wasserturmstraße" is not about water. */
export const outsideStreets = (words: Word[], streets: StreetMention[]): Word[] => {
  const named = streets.filter(({ looks, number, street }) => looks === 'street' && (number || street.endsWith('str'))).flatMap((street) => street.words)
  return words.filter((word) => !named.includes(word))
}

export const readWording = (gist: string): Wording => {
  const words = wordsOf(gist)
  const streets = streetsIn(gist, words)
  const found = topicsIn(outsideStreets(words, streets))
  const topics: Wording['topics'] = found.topics
  const year = words.find((word) => isNumber(word) && word.folded.length === 4)
  if (year && !topics.has('month')) {
    topics.set('year', year.spelled)
  }
  return {
    topics,
    names: found.others.filter((word) => isLetters(word) && word.folded.length > 2),
    streets,
    unit: topics.has('dwelling') || topics.has('parking') || gist.includes('/') ? unitIn(gist, words) : null,
    subject: words.filter(isLetters).slice(0, 2).map((word) => word.folded).join(' '),
  }
}
