import type { Language } from '@mietfluss/types'

/** One text in every language. */
export type Wording = Record<Language, string>

export const inEachLanguage = (word: (language: Language) => string): Wording => ({ de: word('de'), en: word('en') })
