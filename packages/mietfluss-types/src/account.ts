import { z } from 'zod'
import { Cents, Day, DayRange, Id, Instant } from './common'
import { ProblemNotice } from './connection'

export const Account = z.object({
  id: Id,
  userId: Id,
  /** Null for an account known from statements only, or kept after its connection was removed. */
  connectionId: Id.nullable(),
  bankName: z.string().nullable(),
  ibanMasked: z.string(),
  name: z.string(),
  /** An account in another currency than EUR is left out of all totals. */
  currency: z.string(),
  balanceCents: Cents.nullable(),
  propertyId: Id.nullable(),
  sample: z.boolean(),
  lastSyncAt: Instant.nullable(),
  dataFrom: Day.nullable(),
  dataUntil: Day.nullable(),
  /** Days between those two that no sync or statement has covered. */
  gaps: z.array(DayRange),
  /** Entries that the last sync could not read. */
  unreadableCount: z.int(),
  problem: ProblemNotice.nullable(),
})
export type Account = z.infer<typeof Account>

export const AccountChange = z.object({ propertyId: Id.nullable() }).partial()
