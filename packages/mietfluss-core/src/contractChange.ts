import { AMOUNT_FIELDS, type Amounts, type ContractChange, type ContractType, type LoanSplit, type Term } from '@mietfluss/types'
import type { ContractFacts, SavedContract } from './books'
import { monthOf } from './calendar'
import type { PrintedParts } from './derived'
import { buildPartsMonths, haveSameParts } from './loans/partsMonths'
import { termIn } from './terms'

type Printed = Omit<PrintedParts, 'contractId'> | undefined
export type ContractDraft = Omit<ContractFacts, 'id'> & Pick<SavedContract, 'partsMonth' | 'partsMonthsByTerm'>

/** Those of a type's amount fields that are given, null included. */
const amountsOf = (type: ContractType, given: Partial<Amounts>): Partial<Amounts> =>
  Object.fromEntries(AMOUNT_FIELDS[type].filter((field) => given[field] !== undefined).map((field) => [field, given[field]]))

/** The amounts in force today. Where the bank prints a loan's parts, they follow the latest. */
export const currentAmounts = ({ type, terms, split }: Omit<ContractFacts, 'id'>, today: string, printed?: Printed): Partial<Amounts> => {
  const amounts = amountsOf(type, termIn(terms, monthOf(today)))
  const follows = split === 'printed' && printed && printed.interestCents + printed.principalCents === amounts.installmentCents
  return follows ? { ...amounts, interestCents: printed.interestCents, principalCents: printed.principalCents } : amounts
}

const hasParts = ({ interestCents, principalCents }: Partial<Amounts>): boolean => (interestCents ?? principalCents ?? null) !== null

const completeTerm = (type: ContractType, { from, ...given }: Term): Term => {
  const amounts = amountsOf(type, given)
  return {
    from,
    ...amounts,
    // utilitiesCents null means unknown, and 0 means none: the yearly report warns only about null.
    ...type === 'lease' && { utilitiesCents: amounts.utilitiesCents ?? null },
    ...hasParts(amounts) && { interestCents: amounts.interestCents ?? 0, principalCents: amounts.principalCents ?? 0 },
  }
}

const termsAfter = (contract: ContractDraft, change: ContractChange, shown: Partial<Amounts>): Term[] => {
  const { type = contract.type, startDate = contract.startDate } = change
  const typed = amountsOf(type, change)
  if (change.terms || (type === contract.type && Object.keys(typed).length === 0)) {
    return change.terms ?? contract.terms
  }
  // Printed parts belong to the instalment that they were printed for, so a new instalment does not inherit them.
  const kept = contract.split === 'printed' && !hasParts(typed) ? { installmentCents: shown.installmentCents } : shown
  return [{ from: monthOf(startDate), ...kept, ...typed }]
}

const splitAfter = (split: LoanSplit | null, terms: Term[], partsTyped: boolean): LoanSplit | null => {
  if (partsTyped) {
    return 'stored'
  }
  if (terms.some(hasParts)) {
    return split ?? 'stored'
  }
  return split === 'stored' ? null : split
}

const endAfter = ({ endDate }: ContractDraft, change: ContractChange, today: string): string | null => {
  if (change.endDate !== undefined) {
    return change.endDate
  }
  if (hasEnded({ endDate }, today)) {
    return change.status === 'active' ? null : endDate
  }
  return change.status === 'ended' ? today : endDate
}

export const hasEnded = ({ endDate }: Pick<ContractFacts, 'endDate'>, today: string): boolean => endDate !== null && endDate <= today

/** The contract with the owner's change laid over it. Amounts sent without `terms` replace all terms. */
export const changedContract = (contract: ContractDraft, change: ContractChange, today: string, printed?: Printed): ContractDraft => {
  const merged = { ...contract, ...change }
  const { type, propertyId, counterparty, counterpartyIban, dueDay, graceDays, startDate } = merged
  const month = monthOf(today)
  const shown = currentAmounts(contract, today, printed)
  const terms = termsAfter(contract, change, shown).map((term) => completeTerm(type, term))
  const inForce = termIn(terms, month)
  const newParts = hasParts(inForce) && !haveSameParts(inForce, shown) && !haveSameParts(inForce, termIn(contract.terms, month))
  // Switching to `stored` would rewrite the months of an annuity's other terms.
  const keepsSplit = change.split !== undefined || (contract.split === 'annuity' && terms.length > 1)
  const keepsUnit = type === 'lease' && (change.unit !== undefined || propertyId === contract.propertyId)
  return {
    type,
    propertyId,
    unit: keepsUnit ? merged.unit : null,
    counterparty,
    counterpartyIban,
    terms,
    interestRatePct: type === 'loan' ? merged.interestRatePct : null,
    split: type === 'loan' ? splitAfter(merged.split, terms, newParts && !keepsSplit) : null,
    partsMonth: contract.partsMonth,
    ...type === 'loan' && { partsMonthsByTerm: buildPartsMonths(contract, terms, month) },
    intervalMonths: type === 'lease' ? 1 : merged.intervalMonths,
    dueDay,
    graceDays,
    startDate,
    endDate: endAfter(contract, change, today),
  }
}
