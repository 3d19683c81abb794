/** A word or a number of a text. */
export interface Word {
  spelled: string
  folded: string
  /** Where it begins in the text. */
  at: number
}

export const FIRST_LETTER_CODE = 'a'.charCodeAt(0)
const NON_ASCII = /[^ -~]/gu
/** The letters that do not decompose, and the most frequent ones that do. */
const UNACCENTED: Record<string, string> = { ä: 'a', ö: 'o', ü: 'u', ß: 'ss', ı: 'i', ł: 'l', ø: 'o', ǿ: 'o', đ: 'd' }

const removeAccent = (letter: string): string => UNACCENTED[letter] ?? letter.normalize('NFD').replace(/\p{M}/gu, '')

/** One spelling for all that banks make of a word: "Müller", "MUELLER" and "Muller" all give "muller". */
export const fold = (text: string): string => {
  const lower = text.toLowerCase()
  return /[^ -~]|[aou]e/.test(lower) ? lower.replace(NON_ASCII, removeAccent).replace(/(?<=[aou])e+/g, '') : lower
}

/** Two words that a line break has glued together, as in "GuthabenJahresabrechnung", part at the capital. */
const WORD = /\p{L}+?(?=\p{Lu}\p{Ll})(?<=\p{Ll}{3})|[\p{L}\p{M}]+|\d+|#/gu

export const splitWords = (text: string): Word[] => {
  const words: Word[] = []
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    words.push({ spelled: match[0], folded: fold(match[0]), at: match.index })
  }
  return words
}

export const isLetters = ({ folded }: Word): boolean => folded.charCodeAt(0) >= FIRST_LETTER_CODE
export const endOf = (word: Word): number => word.at + word.spelled.length

/** The entries of a vocabulary's comma-separated list. */
export const listed = (list: string): string[] => list.split(',').map((entry) => fold(entry.trim()))

export const isOneSlipFrom = (typed: string, word: string): boolean => {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) {
    return false
  }
  let index = 0
  while (index < word.length && typed[index] === word[index]) {
    index += 1
  }
  const actual = typed.slice(index)
  const expected = word.slice(index)
  // A letter is missing, wrong, added, or swapped with the next.
  return actual === expected.slice(1) || actual.slice(1) === expected.slice(1) || actual.slice(1) === expected
    || (actual[0] === expected[1] && actual[1] === expected[0] && actual.slice(2) === expected.slice(2))
}

// Module constants, because esbuild turns a literal with `\p` into a `new RegExp` call.
const MIXED_CASE = /\p{Lu}\p{Ll}/u
const INITIAL_LETTER = /(?<![\p{L}\d])\p{L}/gu

/** Ranks spellings of one text. Umlauts rank above mixed case, because `inTitleCase` can restore only the case. */
export const rankSpelling = (text: string): number =>
  3 * Number(/[äöü]/i.test(text)) + Number(text.includes('ß')) + Number(MIXED_CASE.test(text))

/** Gives capitals their place in a text that has only capitals, or none. */
export const inTitleCase = (text: string): string =>
  MIXED_CASE.test(text) ? text : text.toLowerCase().replace(INITIAL_LETTER, (letter) => letter.toUpperCase())
