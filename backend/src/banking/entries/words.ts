/** Without padding, line breaks and control characters. */
export const tidy = (text: string): string => text.replace(/[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu, ' ').trim()

/** The words of a text, spelt so that "Rößner", "ROESSNER" and "Rossner" agree. */
export const plainWords = (text: string): string[] =>
  text.toLowerCase().normalize('NFD').replace(/\p{M}|(?<=[aou])e/gu, '').replaceAll('ß', 'ss').match(/[\p{L}\d]+/gu) ?? []
