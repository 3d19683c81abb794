import { addMonths } from '@mietfluss/core/calendar'
import { distinct } from '@mietfluss/core/collections'
import { rankRentCandidates } from '@mietfluss/core/rent/candidates'
import { runsIn, splitRentPeriodId, unpaidPeriod } from '@mietfluss/core/rent/period'
import { Month, type RentCandidate, type RentPeriod, type RentPeriodChange } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import { onlyEuroRent } from '../../lang/rent'
import type { StoredTransaction } from '../../models/TransactionBlock'
import { invalidFields, notFound } from '../../utils/ApiError'
import { matchMonth } from '../blocks/filters'
import { findTransactions, listMonths } from '../blocks/queries'
import { changeBooks, type OpenBooks } from '../books/changeBooks'
import { getLease } from './leases'

/** Candidates are the first so many incoming bookings from two months before the period on. */
export const MAX_CANDIDATES = 1000

const getRentPeriod = async (owner: Owner, id: string): Promise<RentPeriod> => {
  const { contractId, month } = splitRentPeriodId(id)
  const lease = await getLease(owner, contractId)
  if (!Month.safeParse(month).success || !runsIn(lease, month)) {
    throw notFound()
  }
  return (await owner.rentPeriods.findOne({ key: id }))?.value ?? unpaidPeriod(lease, month)
}

const foreignAccountIds = async (owner: Owner): Promise<(string | null)[]> =>
  (await owner.accounts.find({ currency: { $ne: 'EUR' } })).map(({ _id }) => _id)

const requireLinkable = async (books: OpenBooks, transactionIds: string[]): Promise<void> => {
  const foreign = await foreignAccountIds(books)
  for (const id of transactionIds) {
    const booking = await books.bookings.get(id)
    if (!booking) {
      throw notFound()
    }
    if (foreign.includes(booking.accountId)) {
      throw invalidFields({ transactionIds: onlyEuroRent })
    }
  }
}

/** Takes transactions off the periods that the owner had linked them to, except those of `keptLeaseId`. */
export const unlinkFromRent = async (books: OpenBooks, transactionIds: string[], keptLeaseId?: string | null): Promise<void> => {
  const linked = { transactionIds: { $in: transactionIds } }
  await books.rentChoices.updateMany({ ...linked, ...keptLeaseId && { contractId: { $ne: keptLeaseId } } }, { $pull: linked })
}

/** A transaction is linked to one period at most, so linking it here moves it. */
export const changeRentPeriod = async (owner: Owner, id: string, change: RentPeriodChange): Promise<RentPeriod> => {
  await changeBooks(owner, async (books) => {
    const { contractId, month } = await getRentPeriod(books, id)
    const before = await books.rentChoices.findOne({ contractId, month })
    const { manual = before?.manual ?? false, transactionIds = before?.transactionIds ?? [] } = change
    await requireLinkable(books, change.transactionIds ?? [])
    await unlinkFromRent(books, transactionIds)
    const choice = { manual, transactionIds: distinct(transactionIds) }
    await books.rentChoices.updateOne({ contractId, month }, { $set: choice }, { upsert: true })
    await books.rentChoices.remove({ manual: false, transactionIds: { $size: 0 } })
  })
  return getRentPeriod(owner, id)
}

/** Returns the earliest MAX_CANDIDATES incoming transactions in euros from `firstMonth` on, earliest first. */
const findIncomingTransactions = async (owner: Owner, firstMonth: string): Promise<StoredTransaction[]> => {
  const foreignIds = await foreignAccountIds(owner)
  const transactions: StoredTransaction[] = []
  for (const month of await listMonths(owner, firstMonth)) {
    const monthTransactions = (await findTransactions(owner, matchMonth(month))).reverse()
    const incoming = monthTransactions.filter(({ booking }) => booking.amountCents > 0 && !foreignIds.includes(booking.accountId))
    transactions.push(...incoming.slice(0, MAX_CANDIDATES - transactions.length))
    if (transactions.length === MAX_CANDIDATES) {
      break
    }
  }
  return transactions
}

export const listRentCandidates = async (owner: Owner, id: string): Promise<RentCandidate[]> => {
  const period = await getRentPeriod(owner, id)
  const transactions = await findIncomingTransactions(owner, addMonths(period.month, -2))
  const linkedPeriods = (await owner.rentPeriods.find({ 'value.payments.linked': true })).map(({ value }) => value)
  return rankRentCandidates(period, transactions, linkedPeriods)
}
