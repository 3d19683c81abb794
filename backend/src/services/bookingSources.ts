import { mergeRanges } from '@mietfluss/core/calendar'
import { distinct } from '@mietfluss/core/collections'
import type { DayRange } from '@mietfluss/types'
import type { ReadAccount } from '../banking/ReadBooking'
import type { AccountRow } from '../models/Account'
import type { StoredBooking } from '../models/TransactionBlock'
import { dropAccounts } from './accounts'
import type { OpenBooks } from './books/changeBooks'
import type { LockedBooks } from './books/lockBooks'

export const lastCoveredDay = (ranges: DayRange[]): string => ranges.reduce((last, { to }) => (to > last ? to : last), '')

/** Finds an account by IBAN and currency, or without an IBAN by bank, name and currency. Makes it if it is new. */
export const openAccount = async (books: LockedBooks, account: ReadAccount & Pick<AccountRow, 'bankName' | 'sample'>): Promise<AccountRow> => {
  const { iban, currency, bankName, ownerName, balanceCents, sample } = account
  const name = account.name ?? bankName ?? `•••• ${iban?.slice(-4)}`
  return await books.accounts.findOne(iban ? { iban, currency } : { iban, bankName, name, currency })
    ?? books.accounts.insert({
      iban, currency, bankName, name, ownerName, balanceCents, sample,
      connectionId: null, propertyId: null, coverage: [], lastSyncAt: null, unreadableCount: 0, problem: null,
    })
}

/** Returns the account's coverage after a connection or a file (the `source`) has supplied the days of `covers`. */
export const extendCoverage = ({ coverage }: AccountRow, source: string, covers: DayRange[]): AccountRow['coverage'] => {
  const sourceRanges = mergeRanges([...coverage.filter((range) => range.source === source), ...covers]).map((range) => ({ ...range, source }))
  return [...coverage.filter((range) => range.source !== source), ...sourceRanges]
}

/** `nextSource` is a later import that has `booking` too. A booking that is left without a source is removed. */
const removeBookingSource = ({ bookings }: OpenBooks, booking: StoredBooking, source: string, nextSource: string | undefined): void => {
  const sources = distinct([...booking.sources, nextSource]).filter((other) => other !== source)
  if (sources.length > 0) {
    bookings.put({ ...booking, sources })
  } else {
    bookings.remove(booking.id)
  }
}

/**
 * Removes what only `source` supplied to the accounts in `accountIds`: bookings, covered days, and unconnected accounts
 * that are left empty. Returns the number of removed bookings.
 */
export const withdrawSource = async (books: OpenBooks, source: string, accountIds: string[]): Promise<number> => {
  const otherImports = await books.imports.find({ source: { $ne: source }, known: { $gt: 0 } })
  const heirs = new Map(otherImports.flatMap((other) => other.knownIds.map((id) => [id, other.source] as const)))
  const nonEmptyAccountIds = new Set<string | null>()
  let removed = 0
  for await (const booking of books.bookings.streamByAccounts(accountIds)) {
    if (booking.sources.includes(source)) {
      removeBookingSource(books, booking, source, heirs.get(booking.id))
    }
    if (books.bookings.isRemoved(booking.id)) {
      removed += 1
    } else {
      nonEmptyAccountIds.add(booking.accountId)
    }
  }
  for (const { _id, connectionId, coverage } of await books.accounts.find({ _id: { $in: accountIds } })) {
    if (connectionId || nonEmptyAccountIds.has(_id)) {
      const left = coverage.filter((range) => range.source !== source)
      const gaveBalance = lastCoveredDay(left) < lastCoveredDay(coverage)
      await books.accounts.updateMany({ _id }, { $set: { coverage: left, ...gaveBalance && !connectionId && { balanceCents: null } } })
    } else {
      await dropAccounts(books, [_id])
    }
  }
  return removed
}
