import { expect } from '@playwright/test'
import { getButton, type Scope } from './locators'

/** Formats a non-zero amount as the English locale of the app does, without using the app's formatter. */
export const formatEuros = (cents: number) =>
  `${cents < 0 ? '−' : '+'}€${(Math.abs(cents) / 100).toLocaleString('en-GB', { minimumFractionDigits: 2 })}`

/** Parses the first signed amount in `text`. */
export const parseCents = (text: string) => Number(text.match(/[+−]€[\d,.]+\d/)[0].replace('−', '-').replace(/[€,.]/g, ''))

export const getAmountButton = (scope: Scope, label: string) => getButton(scope, new RegExp(`^${label} [+−]?€`)).first()

/** Asserts the amount of each labelled button, for example `{ Rent: 80_000 }`. */
export const expectAmounts = async (scope: Scope, centsByLabel: Record<string, number>) => {
  for (const [label, cents] of Object.entries(centsByLabel)) {
    await expect(getAmountButton(scope, label)).toHaveAccessibleName(`${label} ${formatEuros(cents)}`)
  }
}
