import { Readable } from 'node:stream'
import { mergeRanges } from '@mietfluss/core/calendar'
import type { ReportFiling } from '@mietfluss/core/report/ReportBooks'
import { reportDays } from '@mietfluss/core/report/tenDayRule'
import type { Owner } from '../database/Owner'
import { buildPartFilter } from '../models/storedFiling'
import type { ReportRequest, ReportRow } from '../workers/reportTasks'
import { namedProperty } from './references'

const FILING_PROJECTION: Record<keyof ReportFiling, 1 | object> = {
  category: 1, propertyId: 1, contractId: 1, parts: 1, splitKnown: 1, repair: 1, toReview: 1, role: 1, rentMonths: 1, reason: { split: 1 },
}
const ROW_PROJECTION: Record<keyof ReportRow, 1 | object> = {
  _id: 1, accountId: 1, bookingDate: 1, amountCents: 1, counterparty: 1, remittance: 1, mandateId: 1, creditorId: 1, filing: FILING_PROJECTION,
}

/** Loads the transactions that can count for `year` and either belong to the property, or to any if `propertyId` is null, or need review. */
const loadTransactions = (owner: Owner, year: number, propertyId: string | null): Promise<ReportRequest['transactions']> => {
  const { from, to } = reportDays(year)
  return Readable.from(owner.transactions.streamBson({
    bookingDate: { $gte: from, $lte: to },
    $or: [buildPartFilter({ propertyId: propertyId ?? { $type: 'string' } }), { 'filing.toReview': true }],
  }, ROW_PROJECTION)).toArray()
}

export const loadReportRequest = async (owner: Owner, year: number, propertyId: string | null = null): Promise<ReportRequest> => {
  const [transactions, accounts, properties, contracts, suggestions] = await Promise.all([
    loadTransactions(owner, year, propertyId),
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
  return { books, transactions, year, propertyId }
}
