/**
 * As `[...text.matchAll(pattern)]`, which copies `pattern` on every call and often compiles it again.
 * `pattern` must have the `g` flag and must not match the empty string.
 */
export const listMatches = (pattern: RegExp, text: string): RegExpExecArray[] => {
  const matches: RegExpExecArray[] = []
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match)
  }
  return matches
}
