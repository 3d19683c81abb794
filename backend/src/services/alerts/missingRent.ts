import { addMonths, monthOf } from '@mietfluss/core/calendar'
import type { RentPeriod } from '@mietfluss/types'
import type { MissingRentFacts } from '../../models/Alert'
import type { LockedBooks } from '../books/lockBooks'
import { raiseAlert } from './raiseAlert'

/** A debit can be returned for eight weeks. Older arrears show on the Rent Board, but are no news. */
const NEWS_MONTHS = 2

const returnCount = ({ payments }: RentPeriod): number => payments.filter(({ amountCents }) => amountCents < 0).length

/**
 * An earlier month is news only if the owner was still waiting for it, or a payment for it has just come back.
 * So a new lease, a corrected amount or older history raises nothing for the past.
 */
const isNews = async (books: LockedBooks, period: RentPeriod, thisMonth: string): Promise<boolean> => {
  if (period.month === thisMonth || period.month < addMonths(thisMonth, -NEWS_MONTHS)) {
    return period.month === thisMonth
  }
  const before = (await books.rentPeriods.findOne({ key: period.id }))?.value
  if (!before || before.arrearsCents > 0 || before.dataFrom) {
    return false
  }
  if (before.status === 'paid') {
    return returnCount(period) > returnCount(before)
  }
  const { enteredOn } = await books.contracts.get({ _id: period.contractId })
  return monthOf(period.deadline) >= monthOf(enteredOn)
}

const factsOf = async (books: LockedBooks, period: RentPeriod): Promise<MissingRentFacts> => {
  const { contractId, propertyId, tenant, month, dueDate, expectedCents, arrearsCents } = period
  const property = propertyId ? await books.properties.findOne({ _id: propertyId }) : null
  return { type: 'missing_rent', contractId, tenant, property: property?.name ?? null, month, dueDate, expectedCents, openCents: arrearsCents }
}

/** Brings the missing-rent alerts in line with the newly derived `periodsInArrears`. It must run before the stored periods are replaced. */
export const alertMissingRent = async (books: LockedBooks, periodsInArrears: RentPeriod[], contracts: { id: string }[]): Promise<void> => {
  const unalerted = new Map(periodsInArrears.map((period) => [period.id, period]))
  const contractIds = new Set(contracts.map(({ id }) => id))
  for (const { _id, refId, facts, settled } of await books.alerts.find({ 'facts.type': 'missing_rent' })) {
    const { contractId, openCents } = facts as MissingRentFacts
    const period = unalerted.get(refId)
    unalerted.delete(refId)
    if (!contractIds.has(contractId)) {
      await books.alerts.remove({ _id })
    } else if (period && (settled || period.arrearsCents !== openCents)) {
      await books.alerts.updateMany({ _id }, { $set: { settled: false, facts: await factsOf(books, period) } })
    } else if (!period && !settled) {
      await books.alerts.updateMany({ _id }, { $set: { settled: true } })
    }
  }

  const thisMonth = monthOf(books.context.clock.today())
  for (const period of unalerted.values()) {
    if (period.arrearsCents > 0 && await isNews(books, period, thisMonth)) {
      await raiseAlert(books, { refId: period.id, facts: await factsOf(books, period) })
    }
  }
}
