import type { Part, Term } from '@mietfluss/types'
import { shareOf } from '../money'
import { termIn, totalOf } from '../terms'

/** The utilities' share of a lease payment, by the terms of the month that it pays. */
export const getUtilitiesCents = (terms: Term[], month: string, amountCents: number): number => {
  const term = termIn(terms, month)
  return shareOf(amountCents, term.utilitiesCents ?? 0, totalOf('lease', term))
}

export const toLeaseParts = (amountCents: number, utilitiesCents: number): Part[] => {
  const rent: Part = { category: 'rent', amountCents: amountCents - utilitiesCents }
  if (utilitiesCents === 0) {
    return [rent]
  }
  const utilities: Part = { category: 'utilities', amountCents: utilitiesCents }
  return rent.amountCents === 0 ? [utilities] : [rent, utilities]
}
