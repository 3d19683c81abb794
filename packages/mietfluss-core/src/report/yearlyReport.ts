import { REPORT_GROUPS, type ReportGroup, type ReportLine, type ReportSection, type Term, type YearlyReport } from '@mietfluss/types'
import { mergeRanges, monthOf, yearOf } from '../calendar'
import { totalByMonth } from '../cash-flow/totals'
import { groupBy } from '../collections'
import { sumOf } from '../money'
import { termIn } from '../terms'
import { monthsWithoutData } from './monthsWithoutData'
import type { ReportBooks } from './ReportBooks'
import { buildReportLines } from './reportLines'

const SECTIONS: Record<ReportGroup, ReportSection> = {
  base_rent: 'income',
  utilities: 'income',
  interest: 'expenses',
  repairs: 'expenses',
  operating_costs: 'expenses',
  maintenance_fees: 'expenses',
  principal: 'apart',
  unsplit_loan: 'apart',
  other: 'apart',
  unassigned: 'apart',
}

const totalOf = (lines: ReportLine[], section?: ReportSection): number =>
  sumOf(lines, ({ group, amountCents }) => (!section || SECTIONS[group] === section ? amountCents : 0))

const resultOf = (lines: ReportLine[]): Pick<YearlyReport, 'incomeCents' | 'expensesCents' | 'surplusCents'> => {
  const [incomeCents, expensesCents] = [totalOf(lines, 'income'), totalOf(lines, 'expenses')]
  return { incomeCents, expensesCents, surplusCents: incomeCents + expensesCents }
}

/** Every account that the year's lines come from must cover it. Without such an account, any may. */
const missingMonths = ({ accounts, filed, today }: ReportBooks, lines: ReportLine[], year: number): string[] => {
  const listed = new Set(lines.map(({ transactionId }) => transactionId))
  const usedIds = new Set(filed.filter(({ booking }) => listed.has(booking.id)).map(({ booking }) => booking.accountId))
  const used = accounts.filter(({ id }) => usedIds.has(id)).map(({ coverage }) => coverage)
  return monthsWithoutData(used.length > 0 ? used : [mergeRanges(accounts.flatMap(({ coverage }) => coverage))], year, today)
}

const unsplitRentOf = ({ contracts, filed }: ReportBooks, baseRent: ReportLine[]): number => {
  const terms = new Map<string | null, Term[]>(contracts.map((contract) => [contract.id, contract.terms]))
  const split = new Set(filed.filter(({ booking, filing }) => {
    const own = terms.get(filing.contractId)
    return filing.parts.length > 1 || (own && typeof termIn(own, monthOf(booking.bookingDate)).utilitiesCents === 'number')
  }).map(({ booking }) => booking.id))
  return totalOf(baseRent.filter(({ transactionId }) => !split.has(transactionId)))
}

const inEuros = (books: ReportBooks): ReportBooks => {
  const foreign = new Set<string | null>(books.accounts.filter(({ currency }) => currency !== 'EUR').map(({ id }) => id))
  return {
    ...books,
    accounts: books.accounts.filter(({ id }) => !foreign.has(id)),
    filed: books.filed.filter(({ booking }) => !foreign.has(booking.accountId)),
  }
}

/** A year's figures as the tax form Anlage V groups them, for one property or, with null, for all. */
export const yearlyReport = (allBooks: ReportBooks, year: number, propertyId: string | null): YearlyReport => {
  const books = inEuros(allBooks)
  const isShown = (id: string | null): boolean => (propertyId ? id === propertyId : id !== null)
  const lines = buildReportLines(books).filter((line) => isShown(line.propertyId))
  const counted = lines.filter(({ taxYear }) => taxYear === year)
  const movedIn = counted.filter(({ bookingDate }) => yearOf(bookingDate) !== year)
  const movedOut = lines.filter(({ bookingDate, taxYear }) => yearOf(bookingDate) === year && taxYear !== year)
  const byGroup = groupBy(counted, (line) => line.group)
  const byProperty = groupBy(counted, (line) => line.propertyId)
  const ofYear = books.filed.filter(({ booking }) => yearOf(booking.bookingDate) === year)
  const cashFlow = totalByMonth({ accounts: books.accounts, bookings: ofYear.map(({ booking }) => booking) }, ofYear.map(({ filing }) => filing))
  // A booking without a property may turn out to be this one's.
  const toReview = ofYear.filter(({ filing }) => filing.toReview && (filing.propertyId === null || isShown(filing.propertyId)))

  return {
    year,
    propertyId,
    ...resultOf(counted),
    groups: REPORT_GROUPS.map((group) => {
      const own = byGroup.get(group) ?? []
      return { group, section: SECTIONS[group], totalCents: totalOf(own), lines: own }
    }),
    properties: books.properties.filter(({ id }) => isShown(id))
      .map(({ id, name }) => ({ propertyId: id, name, ...resultOf(byProperty.get(id) ?? []) })),
    movedIn,
    movedOut,
    reconciliation: {
      apartCents: totalOf(counted, 'apart'),
      movedInCents: totalOf(movedIn),
      movedOutCents: totalOf(movedOut),
      cashFlowCents: sumOf(cashFlow, (totals) => (isShown(totals.propertyId) ? totals.netCents : 0)),
    },
    monthsWithoutData: missingMonths(books, counted, year),
    estimatedInterestCents: totalOf(counted.filter(({ group, estimated }) => group === 'interest' && estimated)),
    unsplitRentCents: unsplitRentOf(books, byGroup.get('base_rent') ?? []),
    toReview: { count: toReview.length, netCents: sumOf(toReview, ({ booking }) => booking.amountCents) },
    sample: [...counted, ...movedOut].some(({ sample }) => sample),
  }
}
