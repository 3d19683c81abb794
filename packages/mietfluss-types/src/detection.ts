import { z } from 'zod'
import { Amount, Day, Id, Month, PageQuery } from './common'
import { Contract, ContractType, Term } from './contract'

export const Detection = Contract.extend({
  transactionIds: z.array(Id),
  /** The months in which it has a booking. */
  months: z.array(Month),
  /** An address that its bookings name and that is no property yet. */
  address: z.string().nullable(),
  /** What the bookings cannot tell. A suggestion without a question is clear. */
  question: z.enum(['home_or_property', 'ended_or_arrears', 'is_it_letting']).nullable(),
})
export type Detection = z.infer<typeof Detection>

export const DetectionQuery = PageQuery.extend({ status: z.enum(['suggested', 'dismissed']).default('suggested') })
export const DetectionChange = z.object({ propertyId: Id.nullable() })
export const DetectionIds = z.object({ ids: z.array(Id).min(1).max(500) })

const ProposalBase = z.object({ id: Id, contractId: Id, contractType: ContractType, counterparty: z.string() })

/** A change to a saved contract that its bookings suggest. */
export const Proposal = z.discriminatedUnion('kind', [
  ProposalBase.extend({ kind: z.literal('amount'), term: Term, previousCents: Amount, amountCents: Amount }),
  ProposalBase.extend({ kind: z.literal('end'), endDate: Day }),
])
export type Proposal = z.infer<typeof Proposal>
