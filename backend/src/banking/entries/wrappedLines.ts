import { tidy } from './words'

/** The line widths of MT940 and of SEPA. */
const NARROW = 27
const WIDE = 35
/** The maximum length of one unstructured remittance element, in camt and XS2A. */
const ELEMENT_WIDTH = 140
const NUMBER_WIDTH = 2
const WIDTHS = [ELEMENT_WIDTH, WIDE, NARROW]
/** Some banks count a line's number into its width. */
const NUMBERED_WIDTHS = WIDTHS.flatMap((width) => [width, width - NUMBER_WIDTH])

const isFull = (length: number): boolean => length === NARROW || length === WIDE

/** The letters on either side of a cut, as `before|after`. */
const seamOf = (before: string, after = ''): string => `${before.slice(-3)}|${after.slice(0, 3)}`

/** Banks trim their lines, so a cut that fell just before a space can only be told from what stands on either side. */
const BETWEEN_WORDS = /[\p{Ll}\d.:]\|\p{Lu}\p{Ll}|\p{L}\p{Ll}[.,:]?\|(?:\d|\p{Lu}{2})|[,€]\|\p{L}|,\d\d\|[\p{L}\d]|\d\|\p{Ll}{3}/u
const INSIDE_A_FIGURE = /\d[.,/]\d?\|\d|\d\|[.,/]\d/

const countsUp = (lines: string[]): boolean => lines.every((line, index) => line.startsWith(String(index + 1).padStart(NUMBER_WIDTH, '0')))

/** comdirect sends `01…02…` as one string. */
const splitNumbered = (text: string): string[] =>
  [WIDE, NARROW]
    .map((width): string[] => text.match(new RegExp(`.{1,${width + NUMBER_WIDTH}}`, 'g')) ?? [])
    .find((lines) => lines.length > 1 && countsUp(lines)) ?? [text]

/** Null unless the lines are numbered. "01/2026" and "01.12." begin a text, and are no line numbers. */
const withoutNumbers = (given: string[]): string[] | null => {
  const [first = ''] = given
  if (!/^01(?![./-]\d)/.test(first)) {
    return null
  }
  const lines = given.length === 1 ? splitNumbered(first) : given
  const fillsALine = lines.some((line) => isFull(line.length - NUMBER_WIDTH))
  const gluedToAWord = /^01\p{L}{2}/u.test(first)
  const numbered = lines.length > 1 ? countsUp(lines) && (fillsALine || gluedToAWord) : fillsALine && gluedToAWord
  return numbered ? lines.map((line) => line.slice(NUMBER_WIDTH)) : null
}

/** Joins the lines of a text. A full line continues without a space; any other line ended where its writer ended it. */
export const joinLines = (given: string[]): string => {
  const unnumbered = withoutNumbers(given)
  const lines = unnumbered ?? given
  const widths = unnumbered ? NUMBERED_WIDTHS : WIDTHS
  const width = widths.find((candidate) => lines.some(({ length }) => length === candidate)) ?? WIDE
  let joined = ''
  let lostSpaces = 0
  for (const [index, line] of lines.entries()) {
    const next = lines[index + 1] ?? ''
    const full = line.length + lostSpaces === width
    const nextRunsOn = next.length === width - 1 && INSIDE_A_FIGURE.test(seamOf(next, lines[index + 2]))
    lostSpaces = full && next.length !== width && (nextRunsOn || BETWEEN_WORDS.test(seamOf(line, next))) ? 1 : 0
    joined += full && !lostSpaces ? line : `${line} `
  }
  return joined
}

/** Removes the spaces that a bank inserted at fixed `widths`. Stops at the first wrap position that has no space. */
export const removeWrapSpaces = (text: string, widths = { first: WIDE, rest: WIDE }): string => {
  let result = ''
  let rest = text.trim()
  for (let width = widths.first; rest.length > width; width = widths.rest) {
    const line = rest.slice(0, width)
    rest = rest.slice(width)
    if (!line.endsWith(' ') && !rest.startsWith(' ')) {
      return tidy(result + line + rest)
    }
    if (rest.startsWith(' ') && !BETWEEN_WORDS.test(seamOf(line, rest.slice(1)))) {
      rest = rest.slice(1)
    }
    result += line
  }
  return tidy(result + rest)
}
