import { dayIn, monthOf } from '@mietfluss/core/calendar'
import { termIn, totalOf } from '@mietfluss/core/terms'
import { Amounts, type Contract, ContractChange, ContractInput, ContractType, Day, DEFAULT_GRACE_DAYS, type Detection, Term } from '@mietfluss/types'
import { z } from 'zod'
import type { StackParams } from '@/navigation/routes'
import { amountFields, isDivided, retyped, hasEqualAmounts, termOf, withTerm } from './contractTerms'
import { suggestedPropertyOf } from './detections'

/** Unless agreed otherwise, rent is due by the third working day. */
const USUAL_DUE_DAY = 3

/** The amount fields show the term in force; `history` holds all terms as they were before those fields were typed in. */
export const ContractValues = ContractInput.safeExtend({ history: z.array(Term) })
export type ContractValues = z.infer<typeof ContractValues>

/** A saved contract or a suggestion. */
export type ContractSource = Contract | Detection

export const isDetection = (source?: ContractSource): source is Detection => source !== undefined && 'transactionIds' in source

export const initialValues = (source: ContractSource | undefined, given: StackParams['ContractForm'], today: string): ContractValues => {
  const type = source?.type ?? ContractType.catch('lease').parse(given?.type)
  return {
    type,
    counterparty: source?.counterparty ?? '',
    counterpartyIban: source?.counterpartyIban ?? null,
    propertyId: isDetection(source) ? suggestedPropertyOf(source) : (source ?? given)?.propertyId ?? null,
    unit: source?.unit ?? null,
    ...amountFields(type, source ?? {}),
    // A printed loan's own parts are newer than those of its term.
    history: source ? withTerm(source.terms, termOf(type, termIn(source.terms, monthOf(today)).from, source)) : [],
    interestRatePct: source?.interestRatePct ?? null,
    split: source?.split ?? null,
    intervalMonths: ContractChange.shape.intervalMonths.catch(undefined).parse(source?.intervalMonths ?? 1),
    dueDay: source?.dueDay ?? USUAL_DUE_DAY,
    graceDays: source?.graceDays ?? DEFAULT_GRACE_DAYS,
    startDate: source?.startDate ?? dayIn(monthOf(today), 1),
    endDate: Day.safeParse(given?.endDate).data ?? source?.endDate ?? null,
  }
}

export const termInForce = ({ history }: Pick<ContractValues, 'history'>, today: string): Term | undefined =>
  (history.length > 0 ? termIn(history, monthOf(today)) : undefined)

/** The amounts carry over to another type, now and in the past. */
export const withType = (values: ContractValues, type: ContractType, initial: ContractValues): Partial<ContractValues> => {
  const hidden = { interestRatePct: initial.interestRatePct, graceDays: initial.graceDays }
  if (type === initial.type && initial.history.length > 0) {
    return { type, ...hidden, ...amountFields(type, initial), history: initial.history, split: initial.split }
  }
  const history = values.history.map((term) => termOf(type, term.from, retyped(values.type, type, term)))
  return { type, ...hidden, ...retyped(values.type, type, values), history, split: null }
}

/** The terms with the typed amounts in them: from a month on or, without one, in place of the term in force alone. */
const termsOf = (values: ContractValues, today: string, from?: string): Term[] =>
  withTerm(values.history, termOf(values.type, from ?? termInForce(values, today)?.from ?? monthOf(values.startDate), values))

/** After an edit of the history, the fields show the term that is in force now, unless that is still the one being typed over. */
export const withHistory = (values: ContractValues, history: Term[], today: string): Partial<ContractValues> => {
  const inForce = termIn(history, monthOf(today))
  return { history, ...(inForce !== termInForce(values, today) && amountFields(values.type, inForce)) }
}

/** What else changes when the owner edits a field. */
export const followUp = (field: string | undefined, values: ContractValues, today: string): Partial<ContractValues> => {
  const { split, installmentCents } = values
  if (field === 'propertyId') {
    return { unit: null }
  }
  if (field === 'interestCents' || field === 'principalCents') {
    const typedSplit = split === 'annuity' ? split : 'stored'
    return { split: isDivided('loan', values) ? typedSplit : null }
  }
  if (field === 'installmentCents' && split === 'printed') {
    // Printed parts belong to the instalment that they were printed for.
    const printed = termInForce(values, today)
    const { interestCents, principalCents } = amountFields('loan', printed && printed.installmentCents === installmentCents ? printed : {})
    return { interestCents, principalCents }
  }
  return {}
}

/** Whether saving would rewrite past months, so that the owner must be asked. Dividing an amount for the first time does not. */
export const mayRewritePast = (values: ContractValues, source: ContractSource | undefined, today: string): boolean => {
  const { type } = values
  const before = termInForce(values, today)
  if (!before || hasEqualAmounts(type, before, values) || values.startDate > today) {
    return false
  }
  return totalOf(type, before) !== totalOf(type, values) || (!isDetection(source) && isDivided(type, before))
}

/** The history as it will be saved. Typed amounts join it at once, unless they are unreadable or must be asked about. */
export const listedTerms = (values: ContractValues, source: ContractSource | undefined, today: string): Term[] =>
  (mayRewritePast(values, source, today) || !Amounts.safeParse(values).success ? values.history : termsOf(values, today))

/**
 * Amounts go only as whole `terms`, because amount fields alone would replace the history. A saved contract's terms are not
 * sent at all unless the owner has touched them, so that a change made elsewhere meanwhile is kept.
 */
export const changeOf = (values: ContractValues, saved: ContractValues | undefined, today: string, from?: string): ContractInput => {
  const { baseRentCents, utilitiesCents, installmentCents, interestCents, principalCents, amountCents, history, ...facts } = values
  const { type, split } = facts
  const terms = termsOf(values, today, from)
  const untouched = type === saved?.type && split === saved.split && terms.length === saved.history.length
    && saved.history.every((term, index) => term.from === terms[index]?.from && hasEqualAmounts(type, term, terms[index]))
  return untouched ? facts : { ...facts, terms }
}
