import type { Part, Term } from '@mietfluss/types'
import { addMonths } from '../calendar'
import { sumOf } from '../money'
import { termIn, totalOf } from '../terms'

/** A payment may be for the month before or after its own, under another term. */
const MONTH_OFFSETS = [-1, 0, 1]

export const hasRentShare = (shares: Part[]): boolean => shares.some(({ category }) => category === 'rent')

/** The full rent of as many months as `rentCents` holds base rents. A share of exactly one full rent already includes the prepayment. */
const getMaxPaymentCents = (term: Term, rentCents: number): number => {
  const totalCents = totalOf('lease', term)
  return rentCents === totalCents || !term.baseRentCents ? rentCents : Math.ceil(rentCents / term.baseRentCents) * totalCents
}

/**
 * The signed amount of a divided booking that pays rent around `month`: its `rent` shares, plus its `utilities` shares as far as
 * they can be the prepayment. An excess, or a `utilities` share of the opposite sign, is a settlement.
 */
export const sumRentShares = (shares: Part[], terms: Term[], month: string): number => {
  const signedRentCents = sumOf(shares, ({ category, amountCents }) => (category === 'rent' ? amountCents : 0))
  const sign = Math.sign(signedRentCents)
  const rentCents = Math.abs(signedRentCents)
  const utilitiesCents = sumOf(shares, ({ category, amountCents }) => (category === 'utilities' ? Math.max(0, sign * amountCents) : 0))
  const maxCents = Math.max(...MONTH_OFFSETS.map((offset) => getMaxPaymentCents(termIn(terms, addMonths(month, offset)), rentCents)))
  return sign * Math.min(rentCents + utilitiesCents, maxCents)
}
