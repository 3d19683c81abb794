import type { BookingChoice } from '@mietfluss/core'
import { doSharesAddUp } from '@mietfluss/core/parts'
import { hasRentShare } from '@mietfluss/core/rent/rentShares'
import type { ManualEntry, TransactionChange } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import { onlyOwnEntries } from '../../lang/errors'
import { createId } from '../../utils/createId'
import type { StoredBooking } from '../../models/TransactionBlock'
import { ApiError, invalid, notFound } from '../../utils/ApiError'
import { changeBooks, type OpenBooks } from '../books/changeBooks'
import { createOnce, type Idempotency } from '../idempotency'
import { namedProperty, requireContract } from '../references'
import { unlinkFromRent } from '../rent/rentPeriods'
import { makeRule } from './rules'

const FACTS = ['bookingDate', 'amountCents', 'counterparty', 'remittance'] as const

const getBooking = async (books: OpenBooks, id: string): Promise<StoredBooking> => {
  const booking = await books.bookings.get(id)
  if (!booking) {
    throw notFound()
  }
  return booking
}

const withFacts = (booking: StoredBooking, change: TransactionChange): StoredBooking => {
  const changed = FACTS.filter((fact) => change[fact] !== undefined && (change[fact] ?? '') !== (booking[fact] ?? ''))
  if (booking.accountId && changed.length > 0) {
    throw invalid(Object.fromEntries(changed.map((fact) => [fact, 'bankFact'])))
  }
  return { ...booking, ...Object.fromEntries(changed.map((fact) => [fact, change[fact] ?? ''])) }
}

const choiceIn = ({ bookingDate, amountCents, counterparty, remittance, shares, applyToSimilar, reset, ...choice }: TransactionChange): BookingChoice => choice

/** Choosing one category or property for a divided booking joins it again. An entry by hand has nothing automatic to go back to. */
const choiceAfter = ({ choice, accountId }: StoredBooking, change: TransactionChange): BookingChoice | undefined => {
  const { shares: formerShares, ...former } = (change.reset && accountId ? undefined : choice) ?? {}
  const joins = change.reset || change.category !== undefined || change.propertyId !== undefined
  const shares = change.shares === undefined && !joins ? formerShares : change.shares
  const next = { ...former, ...choiceIn(change), ...shares && { shares } }
  return Object.keys(next).length > 0 ? next : undefined
}

const putChanged = async (books: OpenBooks, booking: StoredBooking, change: TransactionChange): Promise<void> => {
  for (const propertyId of new Set([change, ...change.shares ?? []].map((chosen) => chosen.propertyId))) {
    await namedProperty(books, propertyId)
  }
  await requireContract(books, change.contractId)
  const changed = { ...withFacts(booking, change), choice: choiceAfter(booking, change) }
  if (changed.choice?.shares && !doSharesAddUp(changed.choice.shares, changed.amountCents)) {
    throw invalid({ [change.shares ? 'shares' : 'amountCents']: 'sharesSum' })
  }
  books.bookings.put(changed)
}

export const changeTransaction = (owner: Owner, id: string, change: TransactionChange): Promise<void> =>
  changeBooks(owner, async (books) => {
    await putChanged(books, await getBooking(books, id), change)
    const { reset, contractId, shares, category = 'rent' } = change
    if (reset || category !== 'rent' || (shares && !hasRentShare(shares))) {
      await unlinkFromRent(books, [id])
    } else if (contractId !== undefined) {
      await unlinkFromRent(books, [id], contractId)
    }
    if (change.applyToSimilar) {
      await makeRule(books, await getBooking(books, id))
    }
  })

/** Returns the new transaction's id. */
export const enterTransaction = (owner: Owner, entry: ManualEntry, idempotency?: Idempotency): Promise<string> =>
  createOnce(owner, idempotency, async (books) => {
    const id = createId()
    const { bookingDate, amountCents, counterparty } = entry
    const facts = { bookingDate, amountCents, counterparty, counterpartyIban: null, remittance: '' }
    await putChanged(books, { id, accountId: null, sources: [], ...facts }, entry)
    return { _id: id }
  })

export const deleteEntry = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    if ((await getBooking(books, id)).accountId) {
      throw new ApiError(400, 'bank_booking', onlyOwnEntries)
    }
    books.bookings.remove(id)
  })
