import { sumOf } from '@mietfluss/core/money'

export interface Payment {
  /** The JSON object or XML element with the payment's parties, text and references. */
  details: unknown
  amountCents: number
}

/** Splits a batch entry into its `items` if their amounts add up to `totalCents`. Otherwise it stays one payment without details. */
export const splitBatch = (items: unknown[], totalCents: number, readCents: (item: unknown) => number | null): Payment[] => {
  if (items.length < 2) {
    return [{ details: items[0], amountCents: totalCents }]
  }
  const payments = items.flatMap((details) => {
    const amountCents = readCents(details)
    return amountCents === null ? [] : [{ details, amountCents }]
  })
  const matchesTotal = payments.length === items.length && sumOf(payments, ({ amountCents }) => amountCents) === totalCents
  return matchesTotal ? payments : [{ details: undefined, amountCents: totalCents }]
}
