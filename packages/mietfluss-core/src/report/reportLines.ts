import type { Category, Part, ReportGroup, ReportLine } from '@mietfluss/types'
import type { ContractFacts } from '../books'
import { yearOf } from '../calendar'
import { flatMap } from '../collections'
import type { Filing } from '../derived'
import { shareOf } from '../money'
import { getPartPropertyId } from '../parts'
import type { ReportBooks } from './ReportBooks'
import { movedShare } from './tenDayRule'

const GROUPS: Record<Category, ReportGroup> = {
  rent: 'base_rent',
  utilities: 'utilities',
  interest: 'interest',
  operating_cost: 'operating_costs',
  maintenance_fee: 'maintenance_fees',
  principal: 'principal',
  other: 'other',
  unassigned: 'unassigned',
}

const groupOf = ({ category, repair }: Part, filing: Filing): ReportGroup => {
  if (category === 'interest' && !filing.splitKnown) {
    return 'unsplit_loan'
  }
  return category === 'operating_cost' && (repair ?? filing.repair) ? 'repairs' : GROUPS[category]
}

/** A line for each part that belongs to a property, or two where only some of it counts for the neighbouring year. */
export const buildReportLines = ({ accounts, contracts, filed }: ReportBooks): ReportLine[] => {
  const contractsById = new Map<string | null, ContractFacts>(contracts.map((contract) => [contract.id, contract]))
  const sampleAccountIds = new Set<string | null>(accounts.filter(({ sample }) => sample).map(({ id }) => id))

  return flatMap(filed, ({ booking, filing }) => {
    const { id: transactionId, bookingDate, counterparty, remittance } = booking
    const moved = movedShare(booking, filing, contractsById.get(filing.contractId))
    const estimated = filing.reason.split === 'stored' || filing.reason.split === 'annuity'
    const sample = sampleAccountIds.has(booking.accountId)
    return flatMap(filing.parts, (part) => {
      const propertyId = getPartPropertyId(part, filing)
      if (!propertyId) {
        return []
      }
      const buildLine = (taxYear: number, amountCents: number): ReportLine =>
        ({ propertyId, group: groupOf(part, filing), transactionId, bookingDate, counterparty, remittance, estimated, sample, taxYear, amountCents })
      const movedCents = shareOf(part.amountCents, Math.abs(moved.cents), Math.abs(booking.amountCents))
      return [buildLine(yearOf(bookingDate), part.amountCents - movedCents), buildLine(moved.taxYear, movedCents)].filter((line) => line.amountCents !== 0)
    })
  }).sort((a, b) => a.bookingDate.localeCompare(b.bookingDate) || a.transactionId.localeCompare(b.transactionId))
}
