import type { ContractType, Findings } from '@mietfluss/types'
import type { Owner } from '../database/Owner'

export const NO_FINDINGS: Findings = { accounts: 0, transactions: 0, categorised: 0, leases: 0, loans: 0, maintenanceFees: 0 }

/** What the stored books hold for some accounts. Contracts count whether saved or only suggested. */
export const findingsOf = async (owner: Owner, accountIds: string[]): Promise<Findings> => {
  const accountId = { $in: accountIds }
  const [transactions, categorised, contractIds] = await Promise.all([
    owner.transactions.count({ accountId }),
    owner.transactions.count({ accountId, 'filing.category': { $ne: 'unassigned' } }),
    owner.transactions.distinct('filing.contractId', { accountId }),
  ])
  const count = async (type: ContractType): Promise<number> =>
    await owner.contracts.count({ _id: { $in: contractIds }, type })
    + await owner.suggestions.count({ key: { $in: contractIds }, 'value.type': type })
  const [leases, loans, maintenanceFees] = await Promise.all([count('lease'), count('loan'), count('maintenance_fee')])
  return { accounts: accountIds.length, transactions, categorised, leases, loans, maintenanceFees }
}
