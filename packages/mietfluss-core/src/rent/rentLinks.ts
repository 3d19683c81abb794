import type { Books, SavedContract } from '../books'
import { runsIn } from './period'

export interface RentLink {
  lease: SavedContract
  month: string
}

/** The owner's links by booking id. A link is inactive while its month is outside its lease, or its contract is not a lease. */
export const indexRentLinks = ({ contracts, rentChoices }: Books): Map<string, RentLink> => {
  const contractsById = new Map(contracts.map((contract) => [contract.id, contract]))
  return new Map(rentChoices.flatMap(({ contractId, month, transactionIds }) => {
    const lease = contractsById.get(contractId)
    return lease?.type === 'lease' && runsIn(lease, month) ? transactionIds.map((id) => [id, { lease, month }] as const) : []
  }))
}
