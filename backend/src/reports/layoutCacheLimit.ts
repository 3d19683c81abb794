/** A cached character takes about 150 bytes. */
const MAX_CACHED_CHARACTERS = 250_000

/**
 * PDFKit caches the layout of every distinct word until the document ends, and bookings can have a unique reference each.
 * The returned function says whether a text may use that cache: always until `maxCharacterCount` is reached,
 * and afterwards only if all of its words are cached already.
 */
export const createLayoutCacheLimit = (maxCharacterCount = MAX_CACHED_CHARACTERS): ((text: string) => boolean) => {
  const cachedWords = new Set<string>()
  let characterCount = 0
  return (text) => {
    const newWords = text.split(' ').filter((word) => !cachedWords.has(word))
    if (characterCount >= maxCharacterCount) {
      return newWords.length === 0
    }
    for (const word of newWords) {
      cachedWords.add(word)
      characterCount += word.length
    }
    return true
  }
}
