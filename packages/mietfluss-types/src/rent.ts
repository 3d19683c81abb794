import { z } from 'zod'
import { Cents, Day, Id, Month, PageQuery, pageOf } from './common'
import { RENT_STATUSES } from './constants'

export const RentStatus = z.enum(RENT_STATUSES)
export type RentStatus = z.infer<typeof RentStatus>

export const RentPayment = z.object({
  transactionId: Id,
  bookingDate: Day,
  counterparty: z.string().nullable(),
  remittance: z.string(),
  /** The part of the booking that counts for this month; negative for a return. */
  amountCents: Cents,
  /** Linked by the owner. */
  linked: z.boolean(),
})
export type RentPayment = z.infer<typeof RentPayment>

export const RentPeriod = z.object({
  id: Id,
  contractId: Id,
  propertyId: Id.nullable(),
  tenant: z.string(),
  unit: z.string().nullable(),
  month: Month,
  dueDate: Day,
  /** The last day of grace. */
  deadline: Day,
  expectedCents: Cents,
  paidCents: Cents,
  status: RentStatus,
  /** What bank data shows to be missing after the deadline. */
  arrearsCents: Cents,
  /** Set where the rent may have come before the bank data begins: the first day that it covers. */
  dataFrom: Day.nullable(),
  /** Set where the deadline has passed but the bank data ends before it: the last day that it covers. */
  dataUntil: Day.nullable(),
  transactionIds: z.array(Id),
  payments: z.array(RentPayment),
  /** Marked as paid by hand. */
  manual: z.boolean(),
})
export type RentPeriod = z.infer<typeof RentPeriod>

export const RentSummary = z.object({ expectedCents: Cents, paidCents: Cents, counts: z.record(RentStatus, z.int()) })
export type RentSummary = z.infer<typeof RentSummary>

/** Without `month`, the current one. */
export const RentQuery = PageQuery.extend({ month: Month.optional() })
export type RentQuery = z.infer<typeof RentQuery>
export const RentBoard = pageOf(RentPeriod).extend({
  summary: RentSummary,
  byProperty: z.record(Id, RentSummary),
  /** Periods of earlier months that are still in arrears, oldest first. */
  earlierOpen: z.array(RentPeriod),
})
export type RentBoard = z.infer<typeof RentBoard>

/** `transactionIds` replaces the owner's links. False and an empty list undo. */
export const RentPeriodChange = z.object({ manual: z.boolean(), transactionIds: z.array(Id).max(50) }).partial()
export type RentPeriodChange = z.infer<typeof RentPeriodChange>

export const RentCandidate = RentPayment.extend({
  likely: z.boolean(),
  /** The months of other periods that it pays now, which linking it may reopen. */
  paysMonths: z.array(Month),
  /** The other period that the owner has linked it to, with all of that period's links. Sending them back undoes a move. */
  linkedPeriod: z.object({ id: Id, transactionIds: z.array(Id) }).nullable(),
})
export type RentCandidate = z.infer<typeof RentCandidate>

export const LeaseAccount = z.object({
  contractId: Id,
  /** Newest first. */
  periods: z.array(RentPeriod),
  dueCents: Cents,
  paidCents: Cents,
  arrearsCents: Cents,
  creditCents: Cents,
})
export type LeaseAccount = z.infer<typeof LeaseAccount>
