import { z } from 'zod'
import { Amount, Day, Iban, Id, Month, optionalText, PageQuery, text } from './common'
import { AMOUNT_FIELDS, CONTRACT_TYPES } from './constants'
import { broken, type InputRule } from './messages'

export const ContractType = z.enum(CONTRACT_TYPES)
export type ContractType = z.infer<typeof ContractType>
export const ContractStatus = z.enum(['suggested', 'active', 'dismissed', 'ended'])
export const LoanSplit = z.enum(['printed', 'stored', 'annuity'])
export type LoanSplit = z.infer<typeof LoanSplit>

export const Amounts = z.object({
  baseRentCents: Amount.nullable(),
  utilitiesCents: Amount.nullable(),
  installmentCents: Amount.nullable(),
  interestCents: Amount.nullable(),
  principalCents: Amount.nullable(),
  amountCents: Amount.nullable(),
})
export type Amounts = z.infer<typeof Amounts>

export const Term = Amounts.partial().extend({ from: Month })
export type Term = z.infer<typeof Term>

export const ContractChange = Amounts.extend({
  type: ContractType,
  /** Without `endDate`, `ended` ends the contract today and `active` takes a past end back. */
  status: ContractStatus,
  propertyId: Id.nullable(),
  unit: optionalText(60),
  counterparty: text(140),
  counterpartyIban: Iban.nullable(),
  interestRatePct: z.number().min(0).max(30).nullable(),
  split: LoanSplit.nullable(),
  intervalMonths: z.literal([1, 3, 6, 12]),
  terms: z.array(Term).min(1).max(240),
  dueDay: z.int().refine((day) => day >= 1 && day <= 28, broken('dueDay')).meta({ minimum: 1, maximum: 28 }),
  graceDays: z.int().min(0).max(60),
  startDate: Day,
  endDate: Day.nullable(),
}).partial()
export type ContractChange = z.infer<typeof ContractChange>

const loanPartsAddUp = ({ installmentCents, interestCents = null, principalCents = null }: Partial<Amounts>): boolean =>
  (interestCents === null && principalCents === null) || (interestCents ?? 0) + (principalCents ?? 0) === installmentCents

export interface BrokenRule {
  rule: InputRule
  path: (string | number)[]
}

/** The rules between a contract's fields. A change is laid over the stored contract, and the result must keep them. */
export const brokenContractRules = (contract: Omit<ContractChange, 'intervalMonths'> & { type: ContractType, startDate: string }): BrokenRule[] => {
  const found: BrokenRule[] = []
  const { type, terms, startDate, endDate } = contract
  const [total] = AMOUNT_FIELDS[type]
  for (const [index, amounts] of (terms ?? [contract]).entries()) {
    const at = terms ? ['terms', index] : []
    if ((amounts[total] ?? null) === null) {
      found.push({ rule: 'required', path: [...at, total] })
    } else if (type === 'loan' && !loanPartsAddUp(amounts)) {
      found.push({ rule: 'loanParts', path: [...at, 'principalCents'] })
    }
  }
  if (terms?.some((term, index) => term.from <= (terms[index - 1]?.from ?? ''))) {
    found.push({ rule: 'termOrder', path: ['terms'] })
  }
  if (endDate && endDate < startDate) {
    found.push({ rule: 'endBeforeStart', path: ['endDate'] })
  }
  // A term without parts, such as that of an accepted proposal, stays unsplit beside the annuity's other terms.
  const hasParts = (terms ?? [contract]).some(({ interestCents = null }) => interestCents !== null)
  if (type === 'loan' && contract.split === 'annuity' && (!contract.interestRatePct || !hasParts)) {
    found.push({ rule: 'annuityNeedsRate', path: ['interestRatePct'] })
  }
  return found
}

export const ContractInput = ContractChange.required({ type: true, counterparty: true, dueDay: true, startDate: true })
  .superRefine((contract, context) => {
    for (const { rule, path } of brokenContractRules(contract)) {
      context.addIssue({ code: 'custom', path, ...broken(rule) })
    }
  })
export type ContractInput = z.infer<typeof ContractInput>

export const Contract = Amounts.extend({
  id: Id,
  userId: Id,
  type: ContractType,
  status: ContractStatus,
  propertyId: Id.nullable(),
  unit: z.string().nullable(),
  counterparty: z.string(),
  counterpartyIban: z.string().nullable(),
  /** The whole amount of one period, for every type. */
  amountCents: Amount,
  interestRatePct: z.number().nullable(),
  /** Null for a loan that is not split yet, and for the other types. */
  split: LoanSplit.nullable(),
  intervalMonths: z.int(),
  terms: z.array(Term),
  dueDay: z.int(),
  graceDays: z.int(),
  startDate: Day,
  endDate: Day.nullable(),
  /** Whether it was accepted from a sample bank's bookings. Absent on a suggestion. */
  sample: z.boolean().optional(),
})
export type Contract = z.infer<typeof Contract>

export const ContractQuery = PageQuery.extend({ propertyId: Id.optional() })
