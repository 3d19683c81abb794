import type { OwnedProperty } from '../books'
import { indexBy, memoised, sole } from '../collections'
import type { Profile } from '../evidence/profiles'
import { readWording } from '../evidence/wording'
import { isLetters, splitWords } from '../evidence/words'

/** The property that a booking calls by a word of its name, and the one whose town it names. */
export interface Called {
  byName: OwnedProperty | null
  byTown: OwnedProperty | null
}

const MIN_LETTERS = 4

/** A property that was deleted and entered again is the new one. */
export const preferLive = (properties: OwnedProperty[]): OwnedProperty[] =>
  properties.some(({ deleted }) => !deleted) ? properties.filter(({ deleted }) => !deleted) : properties

const listLetterWords = (text: string): string[] => splitWords(text).filter(isLetters).map(({ folded }) => folded)

const readTown = (city: string | null): string | null => listLetterWords(city ?? '').find((word) => word !== 'bad' && word.length > 2) ?? null

/** "Schwabing" and "Mietshaus" tell which property is meant; "Wohnung" and "Haus" do not. */
const isTelling = (word: string): boolean => {
  const { topics } = readWording(word)
  return word.length >= MIN_LETTERS && (topics.size === 0 || (topics.has('letting') && !word.includes('woh')))
}

export const nicknameReader = (properties: OwnedProperty[]): ((profile: Profile) => Called) => {
  const getTown = memoised(readTown)
  const isTellingWord = memoised(isTelling)
  const byName = indexBy(properties, ({ name, city }) => listLetterWords(name).filter((word) => word !== getTown(city) && isTellingWord(word)))
  const byTown = indexBy(properties, ({ city }) => [getTown(city)])
  const find = (index: typeof byName, words: string[]): OwnedProperty | null =>
    sole(words.filter((word) => index.has(word)).map((word) => sole(preferLive(index.get(word) ?? []))))

  return memoised((profile) => {
    const words = profile.isCardPayment ? [] : profile.wording.words.filter((word) => !profile.party.words.includes(word))
    // A tax office is named after the town or district that it is responsible for.
    const allWords = profile.signs.has('municipality') ? [...words, ...profile.party.words] : words
    return { byName: find(byName, allWords), byTown: find(byTown, allWords) }
  })
}
