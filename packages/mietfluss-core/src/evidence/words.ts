/** A word or a number of a text. */
export interface Word {
  spelled: string
  folded: string
  /** Where it begins in the text. */
  at: number
}

const UNACCENTED: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd' }

const withoutAccents = (text: string): string => text.normalize('NFD').replace(/[\p{M}ßıłøđ]/gu, (letter) => UNACCENTED[letter] ?? '')

/** One spelling for all that banks make of a word: "Müller", "MUELLER" and "Muller" all give "muller". */
export const fold = (text: string): string => {
  const lower = text.toLowerCase()
  return /[^ -~]|[aou]e/.test(lower) ? withoutAccents(lower).replace(/([aou])e+/g, '$1') : lower
}

/** Two words that a line break has glued together, as in "GuthabenJahresabrechnung", part at the capital. */
const WORD = /\p{L}*?\p{Ll}{3}(?=\p{Lu}\p{Ll})|[\p{L}\p{M}]+|\d+|#/gu

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({ 0: spelled, index: at }) => ({ spelled, folded: fold(spelled), at }))

export const isNumber = (word: Word | undefined): boolean => word !== undefined && word.folded >= '0' && word.folded < ':'
export const isLetters = (word: Word): boolean => word.folded >= 'a'
export const endOf = (word: Word): number => word.at + word.spelled.length

/** The entries of a vocabulary's comma-separated list. */
export const listed = (list: string): string[] => list.split(',').map((entry) => fold(entry.trim()))

export const isOneSlipFrom = (typed: string, word: string): boolean => {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) {
    return false
  }
  const at = [...word].findIndex((letter, index) => letter !== typed[index])
  const [rest, right] = [typed.slice(at), word.slice(at)]
  return at < 0 || [rest, rest.slice(1)].includes(right.slice(1)) || [rest.slice(1), `${rest[1]}${rest[0]}${rest.slice(2)}`].includes(right)
}

/** Ranks spellings of one text. Umlauts rank above mixed case, because `inTitleCase` can restore only the case. */
export const rankSpelling = (text: string): number =>
  3 * Number(/[äöü]/i.test(text)) + Number(text.includes('ß')) + Number(/\p{Lu}\p{Ll}/u.test(text))

/** Gives capitals their place in a text that has only capitals, or none. */
export const inTitleCase = (text: string): string =>
  /\p{Lu}\p{Ll}/u.test(text) ? text : text.toLowerCase().replace(/(?<![\p{L}\d])\p{L}/gu, (letter) => letter.toUpperCase())
