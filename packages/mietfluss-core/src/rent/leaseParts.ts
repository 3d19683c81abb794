import type { Part, Term } from '@mietfluss/types'
import { shareOf } from '../money'
import { termIn, totalOf } from '../terms'

/** Divides a lease payment in the ratio of base rent to utilities that holds in the month it pays. */
export const leaseParts = (terms: Term[], month: string, amountCents: number): Part[] => {
  const term = termIn(terms, month)
  const utilitiesCents = shareOf(amountCents, term.utilitiesCents ?? 0, totalOf('lease', term))
  const rent: Part = { category: 'rent', amountCents: amountCents - utilitiesCents }
  const utilities: Part = { category: 'utilities', amountCents: utilitiesCents }
  return utilitiesCents === 0 ? [rent] : [rent, utilities].filter((part) => part.amountCents !== 0)
}
