import { plainWords } from '../entries/words'
import type { ReadBooking } from '../ReadBooking'

/** A booking's words, in a spelling that is the same in every format. `name` and `text` have no spaces, since formats wrap differently. */
export interface Wording {
  facts: ReadBooking
  name: string
  nameWords: string[]
  text: string
  textWords: string[]
  /** Every place where a format may put the party. */
  whole: string
}

const SAY_NOTHING = new Set(['gmbh', 'mbh', 'und', 'der', 'die', 'von', 'fur', 'weg', 'visa', 'sagt', 'danke', 'herr', 'frau'])
const MAX_WORDS = 30

export const wordingOf = (facts: ReadBooking): Wording => {
  const nameWords = plainWords(facts.counterparty ?? '')
  const textWords = plainWords(facts.remittance)
  const name = nameWords.join('')
  const text = textWords.join('')
  const telling = nameWords.filter((word) => word.length > 2 && !SAY_NOTHING.has(word))
  return {
    facts,
    name,
    nameWords: telling.length > 0 ? telling : nameWords,
    text,
    textWords: textWords.slice(0, MAX_WORDS),
    whole: name + text + plainWords(facts.ultimateParty ?? '').join(''),
  }
}

const shareFound = (words: string[], within: string): number => words.filter((word) => within.includes(word)).length / (words.length || 1)
const bothGiven = (a: Wording, b: Wording, fact: keyof ReadBooking): boolean => Boolean(a.facts[fact] && b.facts[fact])
export const agreeIn = (a: Wording, b: Wording, fact: keyof ReadBooking): boolean => bothGiven(a, b, fact) && a.facts[fact] === b.facts[fact]
export const differIn = (a: Wording, b: Wording, fact: keyof ReadBooking): boolean => bothGiven(a, b, fact) && a.facts[fact] !== b.facts[fact]

const isNamedIn = (a: Wording, b: Wording): boolean => shareFound(a.nameWords, b.name) >= 0.5 || shareFound(a.nameWords, b.whole) === 1

/** Names get cut, reordered, prefixed and moved into the text. */
export const namesAgree = (a: Wording, b: Wording): boolean => isNamedIn(a, b) || isNamedIn(b, a)

/** One text says all that the other says. */
export const textsAgree = (a: Wording, b: Wording): boolean => a.whole.includes(b.text) || b.whole.includes(a.text)

/** Nothing says that the parties are two. One IBAN under two names is no proof: DKB has one for all card payments. */
export const mayBeOneParty = (a: Wording, b: Wording): boolean =>
  (!differIn(a, b, 'counterpartyIban') || (a.name !== '' && a.name === b.name && textsAgree(a, b))) && (!a.name || !b.name || namesAgree(a, b))

/** A text with a time or a long number in it belongs to one payment, whatever name each format gives the payee. */
export const shareTellingText = (a: Wording, b: Wording): boolean => textsAgree(a, b) && /\d{8}/.test(a.text) && /\d{8}/.test(b.text)

/** Ranks the candidates for a booking. */
export const likeness = (a: Wording, b: Wording): number =>
  4 * Number(agreeIn(a, b, 'endToEndId'))
  + 2 * (Number(agreeIn(a, b, 'counterpartyIban')) + Number(agreeIn(a, b, 'mandateId')))
  + Number(agreeIn(a, b, 'bankId')) / 2
  + shareFound(a.nameWords, b.whole) + shareFound(b.nameWords, a.whole)
  + shareFound(a.textWords, b.whole) + shareFound(b.textWords, a.whole)
