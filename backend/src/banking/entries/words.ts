const IRREGULAR_WHITESPACE = /[^\S ]|\p{Cc}| {2}/u

/** Without padding, line breaks and control characters. */
export const tidy = (text: string): string => (IRREGULAR_WHITESPACE.test(text) ? text.replace(/[\s\p{Cc}]+/gu, ' ') : text).trim()

/** The words of a text, spelt so that "Rößner", "ROESSNER" and "Rossner" agree. */
export const plainWords = (text: string): string[] =>
  text.toLowerCase().normalize('NFD').replace(/\p{M}|(?<=[aou])e/gu, '').replaceAll('ß', 'ss').match(/[\p{L}\d]+/gu) ?? []

/** True for the values that banks put in a mandatory field that has no content. */
export const isPlaceholder = (text: string): boolean => /^(?:NOT ?PROVIDED|NONREF|NICHT ANGEGEBEN|NULL|N\/A|-+)$/i.test(text)

/** Returns the value after the first occurrence of each of `labels` in `tokens`, the result of splitting a text at captured labels. */
export const getLabelledValues = (tokens: string[], ...labels: string[]): string[] =>
  labels.filter((label) => tokens.includes(label)).map((label) => tokens[tokens.indexOf(label) + 1] ?? '')

/** Half of a character that `maxLength` cuts through becomes U+FFFD, since strict JSON parsers reject a lone surrogate. */
export const truncateText = (text: string, maxLength: number): string => (text.length > maxLength ? text.slice(0, maxLength).toWellFormed() : text)
