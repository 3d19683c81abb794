import { z } from 'zod'
import { Cents, Day, Id, Instant, Month, optionalText, PageQuery, searchText, SignedAmount, text } from './common'
import { CATEGORIES } from './constants'

export const Category = z.enum(CATEGORIES)
export type Category = z.infer<typeof Category>

export const Part = z.object({
  category: Category,
  amountCents: Cents,
  /** Only on the parts of a booking that the owner has divided; other parts belong to the transaction's property. */
  propertyId: Id.nullable().optional(),
  repair: z.boolean().optional(),
})
export type Part = z.infer<typeof Part>

export const MAX_SHARE_COUNT = 50

/** One piece of a booking that the owner divides over properties or categories. */
export const Share = z.object({ category: Category, amountCents: SignedAmount, propertyId: Id.nullable(), repair: z.boolean().optional() })
export type Share = z.infer<typeof Share>

export const CategoryReason = z.enum([
  'chosen', 'divided', 'entered', 'rule', 'linked',
  'contract_iban', 'contract_name', 'contract_text', 'contract_amount', 'contract_return', 'settlement',
  'keyword', 'payee', 'purpose_code', 'series', 'letting_account',
  'income', 'household', 'own_home', 'own_transfer', 'deposit', 'bank_charge', 'consumer_credit', 'loan_payout', 'purchase',
  'dismissed', 'foreign_currency', 'doubtful', 'no_evidence',
])
export type CategoryReason = z.infer<typeof CategoryReason>

export const PropertyReason = z.enum(['chosen', 'rule', 'contract', 'address', 'reference', 'account', 'only_property', 'private', 'deleted', 'unknown'])
export type PropertyReason = z.infer<typeof PropertyReason>

/** How a booking came by its parts. `named` is a loan booking that names only interest or only repayment. */
export const SplitReason = z.enum(['lease_ratio', 'printed', 'named', 'stored', 'annuity', 'unknown'])
export type SplitReason = z.infer<typeof SplitReason>

export const Reason = z.object({
  category: CategoryReason,
  /** The word, address or reference that decided, where one did. */
  evidence: z.string().nullable(),
  property: PropertyReason,
  split: SplitReason.nullable(),
})
export type Reason = z.infer<typeof Reason>

export const Transaction = z.object({
  id: Id,
  userId: Id,
  /** Null for an entry by hand. */
  accountId: Id.nullable(),
  providerTxId: z.string(),
  bookingDate: Day,
  amountCents: Cents,
  currency: z.string(),
  /** Null where the bank names nobody. */
  counterparty: z.string().nullable(),
  counterpartyIban: z.string().nullable(),
  remittance: z.string(),
  category: Category,
  categorySource: z.enum(['auto', 'user']),
  propertyId: Id.nullable(),
  /** A saved contract or a suggestion. */
  contractId: Id.nullable(),
  parts: z.array(Part),
  /** False for a loan instalment whose interest and principal nobody has given yet. */
  splitKnown: z.boolean(),
  /** An operating cost that the yearly report lists under repairs. */
  repair: z.boolean(),
  toReview: z.boolean(),
  reason: Reason,
  sample: z.boolean(),
})
export type Transaction = z.infer<typeof Transaction>

export const TransactionDetail = Transaction.extend({
  /** Whether the owner has chosen anything that "reset to automatic" would take back. */
  chosen: z.boolean(),
  /** The owner's rule that applies to it. */
  ruleId: Id.nullable(),
  /** How many other bookings a rule made from this one would reach; null where none can be made. */
  similarCount: z.int().nullable(),
})
export type TransactionDetail = z.infer<typeof TransactionDetail>

export const TransactionQuery = PageQuery.extend({
  month: Month.optional(),
  /** A property's id, `any` for those with a property, or `none` for those without. */
  propertyId: Id.optional(),
  /** Matches a transaction that has a part in this category. */
  category: Category.optional(),
  accountId: Id.optional(),
  contractId: Id.optional(),
  flow: z.enum(['income', 'expenses']).optional(),
  toReview: z.literal('true').optional(),
  splitKnown: z.enum(['true', 'false']).optional(),
  /** Words of the name or text, or an amount. */
  search: searchText.optional(),
})
export type TransactionQuery = z.infer<typeof TransactionQuery>

export const ManualEntry = z.object({
  bookingDate: Day,
  amountCents: SignedAmount,
  counterparty: text(140),
  remittance: optionalText(500).optional(),
  category: Category,
  propertyId: Id.nullable().optional(),
  contractId: Id.nullable().optional(),
  repair: z.boolean().optional(),
})
export type ManualEntry = z.infer<typeof ManualEntry>

/** Date, amount, counterparty and text can be changed only on an entry by hand. */
export const TransactionChange = ManualEntry.extend({
  /** They must add up to the amount. Null joins the booking again. */
  shares: z.array(Share).min(2).max(MAX_SHARE_COUNT).nullable(),
  /** Also makes a rule of this change, for similar and future bookings. */
  applyToSimilar: z.boolean(),
  /** Takes back all earlier choices. */
  reset: z.boolean(),
}).partial()
export type TransactionChange = z.infer<typeof TransactionChange>

export const Rule = z.object({
  id: Id,
  counterparty: z.string().nullable(),
  /** What else a booking must share, such as a mandate or an address. */
  reference: z.string().nullable(),
  incoming: z.boolean(),
  category: Category.optional(),
  propertyId: Id.nullable().optional(),
  contractId: Id.nullable().optional(),
  repair: z.boolean().optional(),
  transactionCount: z.int(),
  createdAt: Instant,
})
export type Rule = z.infer<typeof Rule>
