export type DecimalMark = '.' | ','

/** Groups of thousands must be whole, and only zeros may follow the cents: anything else would be a guess. */
const FIGURES: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)(\d{0,15}|[1-9]\d{0,2}(?:[,']\d{3}){1,3})(?:\.(\d{0,2})0*)?$/,
  ',': /^([+-]?)(\d{0,15}|[1-9]\d{0,2}(?:[.']\d{3}){1,3})(?:,(\d{0,2})(?:00+)?)?$/,
}

/** Keeps sums over any number of bookings exact. */
const MAX_CENTS = 1e11

const withinRange = (cents: number): number | null => (Math.abs(cents) <= MAX_CENTS ? cents || 0 : null)

/** The exact cents of a figure whose decimal mark is known; null if it is no such figure. */
export const centsOfFigure = (figure: string, decimalMark: DecimalMark): number | null => {
  const [, sign, whole = '', fraction = ''] = FIGURES[decimalMark].exec(figure.replace(/\s/g, '').replace(/[−–]/, '-')) ?? []
  return whole || fraction ? withinRange(Number(sign + whole.replace(/\D/g, '') + fraction.padEnd(2, '0'))) : null
}

/** The exact cents of an amount that a bank's system wrote as a number or a string; null if it is unreadable. */
export const readAmount = (amount: unknown): number | null => {
  if (typeof amount === 'number') {
    const cents = Math.round(amount * 100)
    return Math.abs(amount * 100 - cents) < 0.01 ? withinRange(cents) : null
  }
  return typeof amount === 'string' ? centsOfFigure(amount, amount.lastIndexOf(',') > amount.lastIndexOf('.') ? ',' : '.') : null
}

/** ISO 20022's indicator overrides the sign of the amount. */
export const signedBy = (cents: number, indicator: string | undefined): number => {
  switch (indicator?.trim().toUpperCase()) {
    case 'DBIT':
    case 'DEBIT':
      return 0 - Math.abs(cents)
    case 'CRDT':
    case 'CREDIT':
      return Math.abs(cents)
    default:
      return cents
  }
}
