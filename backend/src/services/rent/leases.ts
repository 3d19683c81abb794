import type { SavedContract } from '@mietfluss/core'
import { leaseAccountOf } from '@mietfluss/core/rent/overview'
import type { LeaseAccount } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { ContractRow } from '../../models/Contract'
import { deriveIfStale } from '../books/changeBooks'

const asLease = (row: ContractRow): SavedContract => ({ ...row, id: row._id })

export const getLease = async (owner: Owner, id: string): Promise<SavedContract> =>
  asLease(await owner.contracts.get({ _id: id, type: 'lease' }))

export const listLeases = async (owner: Owner): Promise<SavedContract[]> => (await owner.contracts.find({ type: 'lease' })).map(asLease)

export const getLeaseAccount = async (owner: Owner, id: string): Promise<LeaseAccount> => {
  await getLease(owner, id)
  await deriveIfStale(owner)
  const [rows, head] = await Promise.all([owner.rentPeriods.find({ 'value.contractId': id }), owner.head.findOne()])
  const creditCents = head?.summary?.credits.find(({ contractId }) => contractId === id)?.creditCents ?? 0
  return leaseAccountOf(id, rows.map(({ value }) => value), creditCents, owner.context.clock.today())
}
