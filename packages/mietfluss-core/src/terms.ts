import type { Amounts, ContractType, Term } from '@mietfluss/types'

/** The term in force in a month. The first one also holds before its own month. */
export const termIn = (terms: Term[], month: string): Term =>
  terms.reduce((inForce, term) => (term.from <= month ? term : inForce))

/** The whole amount of one period. */
export const totalOf = (type: ContractType, amounts: Partial<Amounts>): number => {
  switch (type) {
    case 'lease':
      return (amounts.baseRentCents ?? 0) + (amounts.utilitiesCents ?? 0)
    case 'loan':
      return amounts.installmentCents ?? 0
    case 'maintenance_fee':
      return amounts.amountCents ?? 0
  }
}
