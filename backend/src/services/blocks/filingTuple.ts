import type { Filing } from '@mietfluss/core'

const isUndivided = ({ category, parts }: Filing, amountCents: number): boolean => parts.length === 1
  && parts.every((part) => part.category === category && part.amountCents === amountCents && part.propertyId === undefined && part.repair === undefined)

/**
 * The stored form of a filing, without field names. `amountCents` is the booking's amount.
 * The order of the items is part of the data format.
 */
export const toFilingTuple = (filing: Filing, amountCents: number) => [
  filing.category, filing.categorySource, filing.propertyId, filing.contractId, filing.role, filing.ruleId, filing.likeness,
  filing.splitKnown, filing.repair, filing.toReview,
  [filing.reason.category, filing.reason.evidence, filing.reason.property, filing.reason.split],
  isUndivided(filing, amountCents) ? null : filing.parts,
  filing.rentMonths ?? null,
] as const

export type FilingTuple = ReturnType<typeof toFilingTuple>

export const fromFilingTuple = (tuple: FilingTuple, amountCents: number): Filing => {
  const [category, categorySource, propertyId, contractId, role, ruleId, likeness, splitKnown, repair, toReview, reason, parts, rentMonths] = tuple
  const [categoryReason, evidence, property, split] = reason
  // `satisfies` makes a new optional field of `Filing` a type error here.
  return {
    category, categorySource, propertyId, contractId, role, ruleId, likeness, splitKnown, repair, toReview,
    reason: { category: categoryReason, evidence, property, split },
    parts: parts ?? [{ category, amountCents }],
    rentMonths: rentMonths ?? undefined,
  } satisfies Record<keyof Filing, unknown>
}
