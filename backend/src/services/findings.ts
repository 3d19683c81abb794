import { sumOf } from '@mietfluss/core/money'
import type { ContractType, Findings } from '@mietfluss/types'
import type { Owner } from '../database/Owner'

export const NO_FINDINGS: Findings = { accounts: 0, transactions: 0, categorised: 0, leases: 0, loans: 0, maintenanceFees: 0 }

/** What the stored books hold for some accounts. Contracts count whether saved or only suggested. */
export const findingsOf = async (owner: Owner, accountIds: string[]): Promise<Findings> => {
  const head = await owner.head.findOne({}, { projection: { 'summary.accounts': 1 } })
  const statistics = head?.summary?.accounts.filter(({ accountId }) => accountIds.includes(accountId)) ?? []
  const transactions = sumOf(statistics, ({ transactionCount }) => transactionCount)
  const categorised = sumOf(statistics, ({ categorisedCount }) => categorisedCount)
  const contractIds = statistics.flatMap((account) => account.contractIds)
  const count = async (type: ContractType): Promise<number> =>
    await owner.contracts.count({ _id: { $in: contractIds }, type })
    + await owner.suggestions.count({ key: { $in: contractIds }, 'value.type': type })
  const [leases, loans, maintenanceFees] = await Promise.all([count('lease'), count('loan'), count('maintenance_fee')])
  return { accounts: accountIds.length, transactions, categorised, leases, loans, maintenanceFees }
}
