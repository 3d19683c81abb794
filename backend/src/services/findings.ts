import { countOf } from '@mietfluss/core/collections'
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
  const [contracts, suggestions] = await Promise.all([
    owner.contracts.find({ _id: { $in: contractIds } }, { projection: { type: 1 } }),
    owner.suggestions.find({ key: { $in: contractIds } }, { projection: { 'value.type': 1 } }),
  ])
  const contractTypes = [...contracts.map(({ type }) => type), ...suggestions.map(({ value }) => value.type)]
  const countContracts = (contractType: ContractType): number => countOf(contractTypes, (type) => type === contractType)
  return {
    accounts: accountIds.length,
    transactions,
    categorised,
    leases: countContracts('lease'),
    loans: countContracts('loan'),
    maintenanceFees: countContracts('maintenance_fee'),
  }
}
