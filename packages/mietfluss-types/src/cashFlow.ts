import { z } from 'zod'
import { Cents, Id, Month } from './common'
import { Category } from './transaction'

/** All figures are signed. Income is the money that came in, expenses the money that left, and `byCategory` adds up to `netCents`. */
export const Totals = z.object({
  incomeCents: Cents,
  expensesCents: Cents,
  netCents: Cents,
  byCategory: z.record(Category, Cents),
  /** What came in, by category; the rest of `byCategory` is expenses. */
  incomeByCategory: z.record(Category, Cents),
  /** The part of `byCategory.interest` that is whole instalments, shown as "loan, not yet split". */
  unsplitLoanCents: Cents,
  /** Likewise of `incomeByCategory.interest`: such instalments that came back. */
  unsplitLoanIncomeCents: Cents,
  count: z.int(),
})
export type Totals = z.infer<typeof Totals>

export const CashFlowQuery = z.object({ month: Month.optional(), propertyId: Id.optional() })
export type CashFlowQuery = z.infer<typeof CashFlowQuery>

export const CashFlow = Totals.extend({
  month: Month,
  /** The twelve months up to `month`, oldest first. */
  months: z.array(Totals.extend({ month: Month })),
  /** The properties with a transaction in `month`. */
  properties: z.array(Totals.extend({ propertyId: Id })),
  /** The month's transactions without a property, which are in no total. */
  withoutProperty: Totals,
  /** Transactions of any month that wait for review. */
  toReviewCount: z.int(),
  /** Currencies of the accounts that are left out. */
  otherCurrencies: z.array(z.string()),
  /** Whether the books hold bookings of a sample bank. */
  sample: z.boolean(),
})
export type CashFlow = z.infer<typeof CashFlow>
