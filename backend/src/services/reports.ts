import { mergeRanges } from '@mietfluss/core/calendar'
import { reportDays } from '@mietfluss/core/report/tenDayRule'
import { yearlyReport } from '@mietfluss/core/report/yearlyReport'
import type { YearlyReport } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import { namedProperty } from './references'

export const getReport = async (owner: Owner, year: number, propertyId: string | null = null): Promise<YearlyReport> => {
  const { from, to } = reportDays(year)
  const [rows, accounts, properties, contracts, suggestions] = await Promise.all([
    owner.transactions.find(
      { bookingDate: { $gte: from, $lte: to }, $or: [{ 'filing.parts.propertyId': { $type: 'string' } }, { 'filing.toReview': true }] },
      { projection: { searchText: 0 } },
    ),
    owner.accounts.find(),
    owner.properties.find({ deleted: false }, { sort: { _id: 1 } }),
    owner.contracts.find(),
    owner.suggestions.find(),
    namedProperty(owner, propertyId),
  ])
  return yearlyReport({
    today: owner.context.clock.today(),
    accounts: accounts.map((account) => ({ ...account, id: account._id, coverage: mergeRanges(account.coverage) })),
    properties: properties.map(({ _id, name }) => ({ id: _id, name })),
    contracts: [...contracts.map((contract) => ({ ...contract, id: contract._id })), ...suggestions.map(({ value }) => value)],
    filed: rows.map((row) => ({ booking: { ...row, id: row._id }, filing: row.filing })),
  }, year, propertyId)
}
