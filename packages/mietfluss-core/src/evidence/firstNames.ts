import { NAME_WORDS } from '../vocabulary/firstNames'
import { listed } from './words'

const FIRST_NAMES = new Set(listed(NAME_WORDS.firstName))

/** `word` must be folded. */
export const isFirstName = (word: string): boolean => FIRST_NAMES.has(word)
