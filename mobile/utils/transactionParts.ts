import { sumOf } from '@mietfluss/core/money'
import type { Part, Transaction } from '@mietfluss/types'
import type { TransactionFilters } from '@/navigation/routes'

type PartWithProperty = Part & { propertyId: string | null }

const PROPERTY_PREDICATES: Record<string, (id: string | null) => boolean> = { any: (id) => id !== null, none: (id) => id === null }

/** Returns the parts of `transaction` that match the property, category and flow filters. */
export const filterParts = (transaction: Transaction, { propertyId, category, flow }: TransactionFilters = {}): PartWithProperty[] =>
  transaction.parts
    .map((part) => ({ propertyId: transaction.propertyId, ...part }))
    .filter((part) => !propertyId || (PROPERTY_PREDICATES[propertyId]?.(part.propertyId) ?? part.propertyId === propertyId))
    .filter((part) => !category || part.category === category)
    .filter((part) => !flow || (flow === 'income' ? part.amountCents > 0 : part.amountCents < 0))

export const sumParts = (parts: Pick<Part, 'amountCents'>[]): number => sumOf(parts, ({ amountCents }) => amountCents)

/** Sums EUR transactions only, as every total does. Returns null if `transactions` contains none. */
export const sumFilteredParts = (transactions: Transaction[], filters: TransactionFilters): number | null => {
  const euroTransactions = transactions.filter(({ currency }) => currency === 'EUR')
  return euroTransactions.length > 0 ? sumOf(euroTransactions, (transaction) => sumParts(filterParts(transaction, filters))) : null
}
