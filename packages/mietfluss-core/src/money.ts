/** Throws on a fraction, so that no float ever passes for money. */
const wholeCents = (cents: number): number => {
  if (!Number.isSafeInteger(cents)) {
    throw new RangeError('An amount is not a whole number of cents')
  }
  return cents || 0
}

export const sumOf = <Item>(items: Iterable<Item>, centsOf: (item: Item) => number): number => {
  let sum = 0
  for (const item of items) {
    sum += centsOf(item)
  }
  return wholeCents(sum)
}

/** `cents` × `part` / `whole`, rounded half away from zero, so that a return mirrors its payment. */
export const shareOf = (cents: number, part: number, whole: number): number =>
  whole === 0 ? 0 : wholeCents(Math.sign(cents) * Math.round((Math.abs(cents) * part) / whole))

const TYPED_AMOUNT = /^([+-]?)(\d*|[1-9]\d{0,2}([.,'])\d{3}(?:\3\d{3})*)(?:([.,])(\d{0,2}|-{1,2}))?$/

/** Reads an amount as people type it: `1.234,56`, `1234.56`, `1,234`, `950 €`, `950,-`. Null if it is none. */
export const parseTypedAmount = (typed: string): number | null => {
  const match = TYPED_AMOUNT.exec(typed.replace(/€|euro?|\s/gi, '').replace(/[−–]/g, '-'))
  if (!match) {
    return null
  }
  const [, sign, whole = '', groupMark, decimalMark, fraction = ''] = match
  if (!/\d/.test(whole + fraction) || (groupMark && groupMark === decimalMark)) {
    return null
  }
  const cents = Number(sign + whole.replace(/\D/g, '') + fraction.replace(/-/g, '').padEnd(2, '0'))
  return Number.isSafeInteger(cents) ? wholeCents(cents) : null
}
