/** The first letters of the first two words, or the first two letters of a single one. */
export const initialsOf = (name: string): string => {
  const [first = [], second] = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => [...word])
  return (second ? [first[0], second[0]] : first.slice(0, 2)).join('').toUpperCase()
}
