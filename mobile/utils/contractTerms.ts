import { addMonths, monthRange } from '@mietfluss/core/calendar'
import { totalOf } from '@mietfluss/core/terms'
import { AMOUNT_FIELDS, type Amounts, brokenContractRules, type BrokenRule, type ContractType, type Term } from '@mietfluss/types'
import { formatMoney, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'

/** A stepped rent can be agreed years ahead. */
const MONTHS_OFFERED_AHEAD = 60

const NO_AMOUNTS: Amounts = {
  baseRentCents: null, utilitiesCents: null, installmentCents: null, interestCents: null, principalCents: null, amountCents: null,
}

const ownAmounts = (type: ContractType, given: Partial<Amounts>): Partial<Amounts> =>
  Object.fromEntries(AMOUNT_FIELDS[type].map((field) => [field, given[field] ?? null]))

/** Every amount field of a form, with those of other types empty. */
export const amountFields = (type: ContractType, given: Partial<Amounts>): Amounts => ({ ...NO_AMOUNTS, ...ownAmounts(type, given) })

export const termOf = (type: ContractType, from: string, given: Partial<Amounts>): Term => ({ from, ...ownAmounts(type, given) })

/** The whole amount as another type's, undivided. */
export const retyped = (from: ContractType, to: ContractType, amounts: Partial<Amounts>): Amounts =>
  ({ ...NO_AMOUNTS, [AMOUNT_FIELDS[to][0]]: totalOf(from, amounts) || null })

/** An unknown amount (null) is not equal to 0. */
export const hasEqualAmounts = (type: ContractType, a: Partial<Amounts>, b: Partial<Amounts>): boolean =>
  AMOUNT_FIELDS[type].every((field) => (a[field] ?? null) === (b[field] ?? null))

/** Whether the amount is divided, into base rent and utilities or into interest and principal. */
export const isDivided = (type: ContractType, amounts: Partial<Amounts>): boolean => AMOUNT_FIELDS[type].slice(1).some((field) => amounts[field])

/** Oldest first. A term takes the place of one that starts in the same month. */
export const withTerm = (terms: Term[], term: Term): Term[] =>
  [...terms.filter(({ from }) => from < term.from), term, ...terms.filter(({ from }) => from > term.from)]

/** The months after one in which a new amount can start, and the likeliest of them. */
export const startingMonths = (after: string, thisMonth: string): { usual: string, options: { value: string, label: string }[] } => {
  const first = addMonths(after, 1)
  const usual = first > thisMonth ? first : thisMonth
  return { usual, options: monthRange(first, addMonths(usual, MONTHS_OFFERED_AHEAD)).map((value) => ({ value, label: formatMonth(value) })) }
}

export const divisionOf = (type: ContractType, amounts: Partial<Amounts>): string | undefined => {
  const money = (field: keyof Amounts): string => formatMoney(amounts[field] ?? 0)
  if (type === 'maintenance_fee') {
    return undefined
  }
  return t(isDivided(type, amounts) ? `contracts.terms.${type}` : 'contracts.terms.unsplit', {
    base: money('baseRentCents'), utilities: money('utilitiesCents'), interest: money('interestCents'), principal: money('principalCents'),
  })
}

/** The contract's rules, as far as they concern one set of amounts. */
export const brokenAmountRules = (type: ContractType, amounts: Partial<Amounts>): BrokenRule[] =>
  brokenContractRules({ type, startDate: '', ...ownAmounts(type, amounts) })

interface PartsMismatch {
  sentence: string
  /** The principal with which the typed interest would add up. */
  fittingPrincipalCents?: number
}

/** Set while a loan's parts do not add up. An empty instalment or an unreadable figure has a message of its own. */
export const partsMismatchOf = (amounts: Partial<Amounts>): PartsMismatch | undefined => {
  const [instalment, interest, principal] = [amounts.installmentCents ?? NaN, amounts.interestCents ?? 0, amounts.principalCents ?? 0]
  const missing = instalment - interest - principal
  if (Number.isNaN(missing) || !brokenAmountRules('loan', amounts).some(({ rule }) => rule === 'loanParts')) {
    return undefined
  }
  const figures = { instalment, interest, principal, sum: interest + principal, difference: Math.abs(missing) }
  const worded = Object.fromEntries(Object.entries(figures).map(([name, cents]) => [name, formatMoney(cents)]))
  return {
    sentence: t(missing > 0 ? 'contracts.parts.short' : 'contracts.parts.over', worded),
    fittingPrincipalCents: interest > 0 && interest <= instalment ? instalment - interest : undefined,
  }
}

/** The base rent that keeps the total as it was, when utilities are typed for the first time. */
export const fittingBaseRent = (amounts: Partial<Amounts>, before: Partial<Amounts>): number | undefined => {
  const [utilities, total] = [amounts.utilitiesCents ?? 0, totalOf('lease', before)]
  const moved = !isDivided('lease', before) && totalOf('lease', amounts) !== total
  return moved && utilities > 0 && utilities < total ? total - utilities : undefined
}
