import { parseTypedAmount } from '../money'

/** A sum of money in a text, with the text between it and its neighbours. */
export interface Figure {
  cents: number
  /** Written with two decimals, so it is no count or date. */
  hasCents: boolean
  before: string
  after: string
}

const LONG_NUMBER = /\d[\d./-]{2,40}\d(?!\d|,\d)/g
const DAY = String.raw`\d\d?[./](?:20\d\d|\d\d?(?:[./](?:(?:20)?\d\d)?)?)`
const MONTH = String.raw`(?:0?[1-9]|1[0-2])[./-]?20\d\d`
const DATE = new RegExp(String.raw`^(?:${DAY}(?:-${DAY})?|(?:\d\d?-)?${MONTH}|20\d\d[./-]?[01]\d(?:[./-]?[0-3]\d)?|20\d\d(?:[/-](?:20)?\d\d)?|[01]\d[23]\d)$`)
const FOUR_DIGITS = /(?:\d\D*){4}/
const MAX_PIECES = 61

export const digitsOf = (text: string): string => (/\D/.test(text) ? text.replace(/\D/g, '') : text)

const isReference = (number: string): boolean => !DATE.test(number) && FOUR_DIGITS.test(number)

/** The first number in a text that may name a loan, a customer or a tax file, as it is spelled. */
export const findSpelledReference = (text: string): string | undefined => text.match(LONG_NUMBER)?.find(isReference)

/** A town numbers the houses of one taxpayer: "FAD 20417 Obj. 2". */
export const OBJECT_NUMBER = /\bobj(?:ekt)?[ .-]*(?:nr[ .:]*)?0*(\d{1,3})\b/i

/** The digits of each reference in a text. */
export const findReferences = (text: string): string[] => {
  const references = text.match(LONG_NUMBER)?.filter(isReference).map(digitsOf) ?? []
  const object = OBJECT_NUMBER.exec(text)?.[1]
  return object ? [...references, `${references[0] ?? ''}/${object}`] : references
}

export const figuresIn = (text: string): Figure[] => {
  const pieces = text.split(/(\d+(?:[.,]\d+)*)/, MAX_PIECES)
  const figures: Figure[] = []
  for (let index = 1; index < pieces.length; index += 2) {
    const figure = pieces[index] ?? ''
    const after = pieces[index + 1] ?? ''
    const cents = /^\s*(?:%|proz|v\.h)/i.test(after) ? null : parseTypedAmount(figure)
    if (cents !== null) {
      figures.push({ cents, hasCents: /,\d\d$|\d{3}\.\d\d$/.test(figure), before: pieces[index - 1] ?? '', after })
    }
  }
  return figures
}
