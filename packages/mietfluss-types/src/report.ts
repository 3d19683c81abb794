import { z } from 'zod'
import { Cents, Day, Id, Month } from './common'
import { REPORT_GROUPS, REPORT_SECTIONS } from './constants'

export const ReportGroup = z.enum(REPORT_GROUPS)
export type ReportGroup = z.infer<typeof ReportGroup>

export const ReportSection = z.enum(REPORT_SECTIONS)
export type ReportSection = z.infer<typeof ReportSection>

export const ReportLine = z.object({
  transactionId: Id,
  bookingDate: Day,
  counterparty: z.string().nullable(),
  remittance: z.string(),
  propertyId: Id,
  group: ReportGroup,
  amountCents: Cents,
  /** The year that it counts for, which the ten-day rule can make differ from that of its date. */
  taxYear: z.int(),
  /** Interest or principal that the bank did not print. */
  estimated: z.boolean(),
  sample: z.boolean(),
})
export type ReportLine = z.infer<typeof ReportLine>

export const YearlyReport = z.object({
  year: z.int(),
  /** Null for the portfolio. */
  propertyId: Id.nullable(),
  incomeCents: Cents,
  expensesCents: Cents,
  /** Income less expenses, before depreciation. */
  surplusCents: Cents,
  groups: z.array(z.object({
    group: ReportGroup,
    section: ReportSection,
    totalCents: Cents,
    lines: z.array(ReportLine),
  })),
  properties: z.array(z.object({ propertyId: Id, name: z.string(), incomeCents: Cents, expensesCents: Cents, surplusCents: Cents })),
  /** Paid in a neighbouring year and counted here. */
  movedIn: z.array(ReportLine),
  /** Paid in this year and counted in a neighbouring one. */
  movedOut: z.array(ReportLine),
  /** surplus + apart − movedIn + movedOut = cashFlow. */
  reconciliation: z.object({ apartCents: Cents, movedInCents: Cents, movedOutCents: Cents, cashFlowCents: Cents }),
  monthsWithoutData: z.array(Month),
  estimatedInterestCents: Cents,
  /** Rent that counts wholly as base rent, because no lease says how much of it is utilities. */
  unsplitRentCents: Cents,
  toReview: z.object({ count: z.int(), netCents: Cents }),
  sample: z.boolean(),
})
export type YearlyReport = z.infer<typeof YearlyReport>

export const ReportParams = z.object({ year: z.coerce.number<number>().int().min(1901).max(2198) })
export const ReportQuery = z.object({ propertyId: Id.optional() })
