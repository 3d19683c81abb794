import { mergeRanges } from '@mietfluss/core/calendar'
import { reportDays } from '@mietfluss/core/report/tenDayRule'
import type { Owner } from '../database/Owner'
import { packListAsync } from '../utils/packedList'
import type { ReportRequest } from '../workers/reportTasks'
import { namedProperty } from './references'

export const loadReportRequest = async (owner: Owner, year: number, propertyId: string | null = null): Promise<ReportRequest> => {
  const { from, to } = reportDays(year)
  const [transactions, accounts, properties, contracts, suggestions] = await Promise.all([
    packListAsync(owner.transactions.stream(
      { bookingDate: { $gte: from, $lte: to }, $or: [{ 'filing.parts.propertyId': { $type: 'string' } }, { 'filing.toReview': true }] },
      { projection: { searchText: 0, filingDigest: 0, sources: 0 } },
    )),
    owner.accounts.find(),
    owner.properties.find({ deleted: false }, { sort: { _id: 1 } }),
    owner.contracts.find({}, { projection: { acceptedBookingIds: 0 } }),
    owner.suggestions.find(),
    namedProperty(owner, propertyId),
  ])
  const books = {
    today: owner.context.clock.today(),
    accounts: accounts.map((account) => ({ ...account, id: account._id, coverage: mergeRanges(account.coverage) })),
    properties: properties.map(({ _id, name }) => ({ id: _id, name })),
    contracts: [...contracts.map((contract) => ({ ...contract, id: contract._id })), ...suggestions.map(({ value }) => value)],
  }
  return { books, transactions, year, propertyId }
}
