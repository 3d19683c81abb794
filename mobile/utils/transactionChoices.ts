import type { Category, Contract, Transaction, TransactionChange } from '@mietfluss/types'
import { slicesIn } from './slices'

/** What the fields of Transaction Detail show. The category is null while it is a split, or is left to a contract. */
export interface Choices {
  category: Category | null
  propertyId: string | null
  contractId: string | null
  repair: boolean
}

/** The fields that the owner has touched. */
export type Edits = Partial<Choices>

const OWNERS_REASONS = ['chosen', 'entered']

const soleCategory = (transaction: Transaction): Category | null =>
  slicesIn(transaction).length === 1 && transaction.splitKnown ? transaction.category : null

/** The fields as they will be after saving: a contract brings its category and property, and what is private loses an automatic property. */
export const choicesAfter = (transaction: Transaction, edits: Edits, contracts: Contract[]): Choices => {
  const { reason, propertyId, contractId, repair } = transaction
  const linked = contracts.find(({ id }) => id === edits.contractId)
  const keepsProperty = OWNERS_REASONS.includes(reason.property)
  const turnsPrivate = edits.category === 'other' && reason.property !== 'rule'
  return {
    category: linked && !OWNERS_REASONS.includes(reason.category) ? null : soleCategory(transaction),
    propertyId: keepsProperty ? propertyId : linked?.propertyId ?? (turnsPrivate ? null : propertyId),
    contractId,
    repair,
    ...edits,
  }
}

/** Picking what a field would show anyway takes its edit back, so that the field stays automatic. */
export const withPick = <Field extends keyof Choices>(
  transaction: Transaction, edits: Edits, contracts: Contract[], field: Field, value: Choices[Field],
): Edits => {
  const { [field]: earlier, ...others } = edits
  return choicesAfter(transaction, others, contracts)[field] === value ? others : { ...others, [field]: value }
}

/** Only what was edited, since whatever is sent becomes the owner's choice. A rule made without any edit confirms what is shown. */
export const changeOf = (transaction: Transaction, edits: Edits, applyToSimilar: boolean): TransactionChange => {
  const confirmed = {
    category: soleCategory(transaction),
    propertyId: transaction.propertyId ?? undefined,
    contractId: transaction.contractId ?? undefined,
  }
  const { category, repair, ...links }: Edits = applyToSimilar && Object.keys(edits).length === 0 ? confirmed : edits
  return {
    ...links,
    category: category ?? undefined,
    repair: (category ?? transaction.category) === 'operating_cost' ? repair : undefined,
    applyToSimilar: applyToSimilar || undefined,
  }
}
