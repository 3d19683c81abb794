import { mergeRanges } from '@mietfluss/core/calendar'
import type { Owner } from '../database/Owner'
import { buildReportFilter } from '../reports/reportFilter'
import type { ReportRequest } from '../workers/reportTasks'
import { findBlocks } from './blocks/queries'
import { namedProperty } from './references'

export const loadReportRequest = async (owner: Owner, year: number, propertyId: string | null = null): Promise<ReportRequest> => {
  const [blocks, accounts, properties, contracts, suggestions] = await Promise.all([
    findBlocks(owner, buildReportFilter(year, propertyId)),
    owner.accounts.find(),
    owner.properties.find({ deleted: false }, { sort: { _id: 1 } }),
    owner.contracts.find({}, { projection: { acceptedBookingIds: 0 } }),
    owner.suggestions.find({}, { projection: { 'value.transactionIds': 0 } }),
    namedProperty(owner, propertyId),
  ])
  const books = {
    today: owner.context.clock.today(),
    accounts: accounts.map((account) => ({ ...account, id: account._id, coverage: mergeRanges(account.coverage) })),
    properties: properties.map(({ _id, name }) => ({ id: _id, name })),
    contracts: [...contracts.map((contract) => ({ ...contract, id: contract._id })), ...suggestions.map(({ value }) => value)],
  }
  return { books, blocks, year, propertyId }
}
